import type { Classification } from '@/domain/events/event';

import { normalizeParagraphs } from '../plainText';
import type { Deviation } from './situationSchema';

interface Category extends Pick<Classification, 'kind' | 'severity'> {
  /** Lower-case values of the message type, message code or icon that select this category. */
  markers: readonly string[];
}

const CLOSURE: Category = { kind: 'closure', severity: 'severe', markers: ['roadclosed'] };
const ACCIDENT: Category = {
  kind: 'accident',
  severity: 'moderate',
  markers: ['accident', 'roadaccident', 'olycka'],
};
const IMPORTANT_NOTICE: Category = {
  kind: 'disruption',
  severity: 'moderate',
  markers: ['viktig trafikinformation', 'emergencyinformation'],
};
const OBSTRUCTION: Category = { kind: 'disruption', severity: 'moderate', markers: ['hinder'] };
const ROADWORK: Category = {
  kind: 'roadwork',
  severity: 'info',
  markers: ['roadwork', 'maintenanceworks', 'constructionworks', 'vägarbete'],
};
/** Queues, lane closures, cancelled ferries and types that this version does not know. */
const OTHER: Category = { kind: 'disruption', severity: 'moderate', markers: [] };
/** Speed and weight limits and signed diversions, which can stand for years. */
const RESTRICTION: Category = {
  kind: 'disruption',
  severity: 'info',
  markers: ['restriktion', 'speedmanagement', 'reroutingmanagement'],
};

/** In order of precedence. */
const CATEGORIES = [CLOSURE, IMPORTANT_NOTICE, ACCIDENT, OBSTRUCTION, ROADWORK, OTHER, RESTRICTION];
const ALERT_CATEGORIES = [CLOSURE, IMPORTANT_NOTICE, ACCIDENT];
/** A closure beside one of these is not planned, even within roadworks. */
const INCIDENT_CATEGORIES = [IMPORTANT_NOTICE, ACCIDENT, OBSTRUCTION];

export interface CategorizedDeviation extends Deviation {
  category: Category;
}

export function categorizeDeviation(deviation: Deviation): CategorizedDeviation {
  const { MessageCodeValue, MessageTypeValue, MessageType, IconId } = deviation;
  const values = [MessageCodeValue, MessageTypeValue, MessageType, IconId].map((value) =>
    value.toLowerCase(),
  );
  const category = CATEGORIES.find(({ markers }) => markers.some((name) => values.includes(name)));
  return { ...deviation, category: category ?? OTHER };
}

/** Classifies a situation by the deviations in force at one time. Null when none is. */
export function classifySituation(
  activeDeviations: readonly CategorizedDeviation[],
  allDeviations: readonly CategorizedDeviation[],
): Classification | null {
  const [primary] = [...activeDeviations].sort(
    (a, b) => CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category),
  );
  if (!primary) return null;

  const { kind, severity } = primary.category;
  const isPlannedClosure =
    primary.category === CLOSURE &&
    allDeviations.some(({ category }) => category === ROADWORK) &&
    !activeDeviations.some(({ category }) => INCIDENT_CATEGORIES.includes(category));
  const label = primary.MessageCode || primary.MessageType;
  const subject = primary.Header || primary.RoadNumber || primary.RoadName;
  const paragraphs = [
    ...activeDeviations.map(({ Message }) => normalizeParagraphs(Message)),
    ...activeDeviations.flatMap((entry) => [entry.LocationDescriptor, entry.TemporaryLimit]),
  ];

  return {
    kind,
    severity,
    isRoutine: !ALERT_CATEGORIES.includes(primary.category) || isPlannedClosure,
    isFerryCancelled: activeDeviations.some(
      ({ IconId }) => IconId.toLowerCase() === 'ferryservicenotoperating',
    ),
    headline: [label, subject].filter(Boolean).join(': '),
    body: [...new Set(paragraphs)].filter(Boolean).join('\n\n'),
  };
}
