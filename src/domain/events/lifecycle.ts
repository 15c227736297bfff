import type { Event, EventPhase } from './event';
import { DAY_MS } from '../time/durations';

const ENDED_VISIBILITY_MS = DAY_MS;
const NEWS_RELEVANCE_MS = DAY_MS;

/** When the event ended or will end, in epoch milliseconds; Infinity until further notice. */
export function getEndTime(event: Event): number {
  const withdrawalTime = event.endedAt ? Date.parse(event.endedAt) : Infinity;
  return Math.min(withdrawalTime, event.expiresAt ? Date.parse(event.expiresAt) : Infinity);
}

export function hasEnded(event: Event, now: number): boolean {
  return event.status === 'ended' || getEndTime(event) <= now;
}

/** When the event leaves the feed. Police events are reports that age out; they never "end". */
export function getRemovalTime(event: Event): number {
  return getEndTime(event) + (event.source === 'police' ? 0 : ENDED_VISIBILITY_MS);
}

/** An event as it stands at one instant. */
export interface EventState {
  /** Carries the classification in force. */
  event: Event;
  isVisible: boolean;
  isEnded: boolean;
  isRoutine: boolean;
  /** The state is the same for every instant in [validFrom, validUntil). */
  validFrom: number;
  validUntil: number;
}

export function getEventState(event: Event, now: number): EventState {
  let validFrom = -Infinity;
  let validUntil = Infinity;
  const hasPassed = (time: number): boolean => {
    if (time <= now) validFrom = Math.max(validFrom, time);
    else validUntil = Math.min(validUntil, time);
    return time <= now;
  };

  let phase: EventPhase | undefined;
  for (const candidate of event.laterPhases) {
    if (hasPassed(Date.parse(candidate.startsAt))) phase = candidate;
  }

  // A weather warning matters before it starts; planned traffic does not.
  const startTime =
    event.source !== 'weather' && event.startsAt ? Date.parse(event.startsAt) : null;
  const endTime = getEndTime(event);
  const hasStarted = startTime === null || (hasPassed(startTime) && startTime < endTime);
  const isEnded = hasPassed(endTime) || event.status === 'ended';
  const isRemoved = isEnded && hasPassed(getRemovalTime(event));
  const isOldNews =
    event.kind === 'news' && hasPassed(Date.parse(event.updatedAt) + NEWS_RELEVANCE_MS);

  return {
    event: phase?.classification ? { ...event, ...phase.classification } : event,
    isVisible: hasStarted && !isRemoved && phase?.classification !== null,
    isEnded,
    isRoutine: isOldNews || (phase?.classification ?? event).isRoutine,
    validFrom,
    validUntil,
  };
}
