import type { Shape } from '../places/geometry';
import type { Timestamp } from '../time/timestamps';

/** The endpoints that are polled, each with its own cache and health. VMA is always first. */
export const SOURCE_IDS = ['vma', 'weather', 'news', 'traffic', 'roadCondition', 'police'] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

export const EVENT_KINDS = [
  'vma',
  'news',
  'weatherWarning',
  'closure',
  'accident',
  'disruption',
  'roadwork',
  'roadCondition',
  'policeEvent',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** In ascending order. */
export const SEVERITIES = ['info', 'moderate', 'severe', 'extreme'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const WEATHER_LEVELS = ['message', 'yellow', 'orange', 'red'] as const;
export type WeatherLevel = (typeof WEATHER_LEVELS)[number];

export const SEVERITY_BY_LEVEL: Record<WeatherLevel, Severity> = {
  message: 'info',
  yellow: 'moderate',
  orange: 'severe',
  red: 'extreme',
};

export const HAZARDS = ['wind', 'rain', 'snow', 'slippery', 'wildfire', 'heat', 'other'] as const;
export type Hazard = (typeof HAZARDS)[number];

export interface EventText {
  headline: string;
  body: string;
  /** The source's own lead or summary, which the body holds too. Empty when it gives none. */
  summary: string;
  /** The source's own name for the area. Empty when it gives none. */
  areaLabel: string;
}

export interface EventLink {
  text: string;
  url: string;
}

export interface WeatherDetail {
  /** Null when SMHI sends a level that this version does not know. */
  level: WeatherLevel | null;
  hazards: readonly Hazard[];
  /** SMHI's event code, which is finer than `hazards`. */
  code: string;
  isAtSea: boolean;
}

/** The fields that depend on which parts of a traffic situation are in force. */
export interface Classification {
  kind: EventKind;
  severity: Severity;
  headline: string;
  body: string;
  /** Routine events are listed but never take the banner. */
  isRoutine: boolean;
  isFerryCancelled: boolean;
}

/** A scheduled change of classification. A null classification is a pause. */
export interface EventPhase {
  startsAt: Timestamp;
  classification: Classification | null;
}

/** What a source states about an event. The inherited text is Swedish. */
export interface EventContent extends EventText, Classification {
  /** Prefixed with the source id. */
  id: string;
  source: SourceId;
  english: EventText | null;
  /** The issuer, when it differs from the source's publisher. */
  sender: string;
  isTest: boolean;
  startsAt: Timestamp | null;
  expiresAt: Timestamp | null;
  /** Sorted municipality codes. */
  areas: readonly string[];
  /** Further municipalities that a VMA may concern, since its area is not stated clearly. */
  uncertainAreas: readonly string[];
  countyCode: string | null;
  /** The parts of the event's geometry. Empty when it has none. */
  shapes: readonly Shape[];
  /** True when the position is the municipality's seat and not the scene. */
  isApproximate: boolean;
  /** True for roads in normal condition, which are drawn but not listed. */
  isMapOnly: boolean;
  url: string | null;
  links: readonly EventLink[];
  weather: WeatherDetail | null;
  laterPhases: readonly EventPhase[];
}

/** A reader's output. The merge fills in times that the source did not give. */
export interface IncomingEvent extends EventContent {
  issuedAt: Timestamp | null;
  updatedAt: Timestamp | null;
}

export type Wording = Pick<EventText, 'headline' | 'body'>;

export interface EarlierWording extends Wording {
  english: Wording | null;
  /** When this wording was issued. */
  updatedAt: Timestamp;
}

export interface PreviousVersion extends Wording {
  english: Wording | null;
  areaLabel: string;
  areas: readonly string[];
  replacedAt: Timestamp;
}

export interface Event extends EventContent {
  issuedAt: Timestamp;
  /** Later than `sourceUpdatedAt` when the source changed the content but not the time. */
  updatedAt: Timestamp;
  sourceUpdatedAt: Timestamp;
  status: 'active' | 'updated' | 'ended';
  /** When the source withdrew the event. Expiry is derived from `expiresAt` instead. */
  endedAt: Timestamp | null;
  /** The first of the consecutive complete responses that did not list the event. */
  missingSince: Timestamp | null;
  /** Oldest first. */
  earlierWordings: readonly EarlierWording[];
  /** For a VMA whose wording or area has changed: the version before the latest such change. */
  previousVersion: PreviousVersion | null;
  /** Set while the event is known only from a push message. */
  pushedAt: Timestamp | null;
}

export type RequiredEventFields = 'id' | 'source' | 'kind' | 'severity' | 'headline' | 'areas';

export const OPTIONAL_FIELD_DEFAULTS: Omit<IncomingEvent, RequiredEventFields> = {
  body: '',
  summary: '',
  areaLabel: '',
  uncertainAreas: [],
  english: null,
  sender: '',
  isTest: false,
  isRoutine: false,
  isFerryCancelled: false,
  issuedAt: null,
  updatedAt: null,
  startsAt: null,
  expiresAt: null,
  countyCode: null,
  shapes: [],
  isApproximate: false,
  isMapOnly: false,
  url: null,
  links: [],
  weather: null,
  laterPhases: [],
};

export const INITIAL_LIFECYCLE: Omit<Event, keyof IncomingEvent | 'sourceUpdatedAt'> = {
  status: 'active',
  endedAt: null,
  missingSince: null,
  earlierWordings: [],
  previousVersion: null,
  pushedAt: null,
};

export function getSeverityRank(severity: Severity): number {
  return SEVERITIES.indexOf(severity);
}

export function findSourceId(eventId: string): SourceId | undefined {
  return SOURCE_IDS.find((sourceId) => eventId.startsWith(`${sourceId}-`));
}
