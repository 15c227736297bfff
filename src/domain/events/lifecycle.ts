import { type Classification, type Event, getSeverityRank } from './event';
import { SOURCE_POLICIES } from './sourcePolicies';
import { DAY_MS } from '../time/durations';

const ENDED_VISIBILITY_MS = DAY_MS;

/** When the event ended or will end, in epoch milliseconds; Infinity until further notice. */
export function getEndTime(event: Event): number {
  const withdrawalTime = event.endedAt ? Date.parse(event.endedAt) : Infinity;
  return Math.min(withdrawalTime, event.expiresAt ? Date.parse(event.expiresAt) : Infinity);
}

export function hasEnded(event: Event, now: number): boolean {
  return event.status === 'ended' || getEndTime(event) <= now;
}

/** When the event leaves the feed, in epoch milliseconds. */
export function getRemovalTime(event: Event): number {
  const { maxAgeMs } = SOURCE_POLICIES[event.source];
  const ageLimitTime = maxAgeMs === Infinity ? Infinity : Date.parse(event.issuedAt) + maxAgeMs;
  return Math.min(getEndTime(event) + ENDED_VISIBILITY_MS, ageLimitTime);
}

/**
 * The period of one classification of `event`, such as a closure within longer roadworks.
 * `phaseIndex` counts the event's own classification as 0. A more severe phase hides a
 * classification without ending it.
 */
function getPhasePeriod(
  event: Event,
  phaseIndex: number,
  { kind, headline, severity }: Classification,
): Pick<Event, 'startsAt' | 'expiresAt'> {
  const phases = [{ startsAt: event.startsAt, classification: event }, ...event.laterPhases];
  const isInForce = (index: number): boolean => {
    const other = phases[index]?.classification;
    if (!other) return false;
    // Disruptions are of many types, which only their headlines tell apart.
    const isSame = other.kind === kind && (kind !== 'disruption' || other.headline === headline);
    return isSame || getSeverityRank(other.severity) > getSeverityRank(severity);
  };

  let firstIndex = phaseIndex;
  while (isInForce(firstIndex - 1)) firstIndex--;
  let endIndex = phaseIndex + 1;
  while (isInForce(endIndex)) endIndex++;
  return {
    startsAt: phases[firstIndex]?.startsAt ?? null,
    expiresAt: phases[endIndex]?.startsAt ?? event.expiresAt,
  };
}

/** An event as it stands at one instant. */
export interface EventState {
  /** Carries the classification in force, and its period. */
  event: Event;
  isVisible: boolean;
  hasStarted: boolean;
  isEnded: boolean;
  isRoutine: boolean;
  /** The state is the same for every instant in [validFrom, validUntil). */
  validFrom: number;
  validUntil: number;
}

export function getEventState(event: Event, now: number): EventState {
  const { period, alertDurationsMs } = SOURCE_POLICIES[event.source];
  let validFrom = -Infinity;
  let validUntil = Infinity;
  const hasPassed = (time: number): boolean => {
    if (time <= now) validFrom = Math.max(validFrom, time);
    else validUntil = Math.min(validUntil, time);
    return time <= now;
  };

  const startTime = event.startsAt ? Date.parse(event.startsAt) : -Infinity;
  let classification: Classification | null = event;
  let kindStartTime = startTime;
  let phaseIndex = 0;
  for (const phase of event.laterPhases) {
    const phaseStartTime = Date.parse(phase.startsAt);
    if (!hasPassed(phaseStartTime)) break;
    if (phase.classification?.kind !== classification?.kind) kindStartTime = phaseStartTime;
    classification = phase.classification;
    phaseIndex++;
  }
  const current =
    classification && event.laterPhases.length > 0
      ? { ...event, ...classification, ...getPhasePeriod(event, phaseIndex, classification) }
      : event;

  const endTime = getEndTime(event);
  const hasStarted = hasPassed(startTime) && startTime < endTime;
  const isListed = (hasStarted || period === 'forecast') && classification !== null;
  const hasAlertExpired = () =>
    hasPassed(
      Math.max(kindStartTime, Date.parse(event.updatedAt)) +
        (alertDurationsMs[current.kind] ?? Infinity),
    );

  return {
    event: current,
    isVisible: isListed && !hasPassed(getRemovalTime(event)),
    hasStarted,
    isEnded: hasPassed(endTime) || event.status === 'ended',
    isRoutine: current.isRoutine || hasAlertExpired(),
    validFrom,
    validUntil,
  };
}

/** True for an orange or red warning on land that has not started. */
export function canPrepareFor({ event, hasStarted, isEnded, isRoutine }: EventState): boolean {
  const level = event.weather?.level;
  return (level === 'orange' || level === 'red') && !hasStarted && !isEnded && !isRoutine;
}
