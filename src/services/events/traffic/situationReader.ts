import isEqual from 'fast-deep-equal';

import type { Classification, EventPhase, IncomingEvent } from '@/domain/events/event';
import { createIncomingEvent } from '@/domain/events/incomingEvent';
import type { MunicipalityLocator } from '@/domain/places/locator';
import type { Timestamp } from '@/domain/time/timestamps';

import {
  type CategorizedDeviation,
  categorizeDeviation,
  classifySituation,
} from './situationClassification';
import { type Deviation, parseSituation, salvageDeviations } from './situationSchema';
import { findTrafficAreas, readWktShapes, TRAFFIC_PAGE_URL } from './trafficAreas';

/** Sorts before every timestamp; stands for a deviation without a start time. */
const UNKNOWN_START = '';

function isRelevant({ Suspended, IconId }: Deviation): boolean {
  return !Suspended && IconId.toLowerCase() !== 'ferrydepartureonschedule';
}

function getEndTime(deviation: Deviation): Timestamp | null {
  return deviation.ValidUntilFurtherNotice ? null : deviation.EndTime;
}

function isActiveAt(deviation: Deviation, time: Timestamp): boolean {
  const endTime = getEndTime(deviation);
  return (deviation.StartTime ?? UNKNOWN_START) <= time && (endTime === null || time < endTime);
}

function sortTimes(times: readonly (Timestamp | null)[]): Timestamp[] {
  return [...new Set(times)].filter((time) => time !== null).sort();
}

/**
 * Deviations start and end without the situation being sent again, so the classification is
 * worked out in advance for every time at which one does.
 */
function buildPhases(
  deviations: readonly CategorizedDeviation[],
  allDeviations: readonly CategorizedDeviation[],
): EventPhase[] {
  const times = deviations.flatMap((entry) => [
    entry.StartTime ?? UNKNOWN_START,
    getEndTime(entry),
  ]);
  let previous: Classification | null = null;
  return sortTimes(times).flatMap((startsAt) => {
    const activeDeviations = deviations.filter((deviation) => isActiveAt(deviation, startsAt));
    const classification = classifySituation(activeDeviations, allDeviations);
    if (isEqual(classification, previous)) return [];
    previous = classification;
    return { startsAt, classification };
  });
}

/** The counties of an otherwise unreadable situation, or null. */
export function readSituationCounties(rawItem: unknown): string[] | null {
  const deviations = salvageDeviations(rawItem);
  const countyCodes = deviations.flatMap(({ CountyNo }) => CountyNo);
  return countyCodes.length > 0 ? countyCodes : null;
}

/** Null for a situation that has nothing to report. */
export function readSituation(
  rawItem: unknown,
  locator: MunicipalityLocator,
): IncomingEvent | null {
  const situation = parseSituation(rawItem);
  // Every field is optional in the service's schema, the situation's own id included.
  const id = situation.Id ?? situation.Deviation?.[0]?.Id;
  if (!id) throw new Error('Situation has neither Id nor Deviation.Id');

  const allDeviations = (situation.Deviation ?? []).map(categorizeDeviation);
  const deviations = allDeviations.filter(isRelevant);
  const [firstPhase, ...laterPhases] = buildPhases(deviations, allDeviations);
  if (!firstPhase?.classification) return null;
  const finalPause = laterPhases.at(-1)?.classification === null ? laterPhases.pop() : undefined;

  const wktTexts = deviations.flatMap(({ Geometry }) => Geometry);
  const shapes = [...new Set(wktTexts)].flatMap(readWktShapes);
  const countyCodes = deviations.flatMap(({ CountyNo }) => CountyNo);
  // An important notice concerns its counties, wherever its marker stands.
  const isRegional =
    countyCodes.length > 0 &&
    deviations.some(({ MessageType }) => MessageType.toLowerCase() === 'viktig trafikinformation');

  return createIncomingEvent({
    id: `traffic-${id}`,
    source: 'traffic',
    issuedAt:
      sortTimes(deviations.map((entry) => entry.CreationTime ?? entry.StartTime))[0] ?? null,
    updatedAt: sortTimes(deviations.map(({ VersionTime }) => VersionTime)).at(-1) ?? null,
    startsAt: firstPhase.startsAt === UNKNOWN_START ? null : firstPhase.startsAt,
    expiresAt: finalPause?.startsAt ?? null,
    laterPhases,
    areas: findTrafficAreas(isRegional ? [] : shapes, countyCodes, locator),
    shapes,
    url: TRAFFIC_PAGE_URL,
    ...firstPhase.classification,
  });
}
