// Search words that belong to no single piece of advice.
import type { LocalizedText } from '@/domain/prepare/localizedText';
import type { PlanField } from '@/domain/prepare/plan';

/** A query with one of these must not lead with advice to stay inside. */
export const INDOOR_WORDS: LocalizedText = {
  sv: 'inne, inomhus, hemma, hus, villa, lägenhet, bostad, stuga, husvagn, rum, kök, sovrum, vardagsrum, badrum, hall, källare, garage, trapphus',
  en: 'inside, indoors, home, house, flat, apartment, building, cabin, caravan, room, kitchen, bedroom, bathroom, hall, basement, cellar, attic, garage, stairwell',
};

export const POSITION_KEYWORDS: LocalizedText = {
  sv: 'koordinater, position, GPS, min plats, var är jag, var jag befinner',
  en: 'coordinates, position, GPS, location, where am I',
};

export const PLAN_KEYWORDS: LocalizedText = {
  sv: 'plan, krisplan, familjeplan, kontakter, anhöriga, telefonlista, skriva ut, får inte tag, nå familjen',
  en: 'plan, emergency plan, family plan, contacts, emergency contacts, relatives, print, cannot get hold, reach family',
};

export const PLAN_FIELD_KEYWORDS: Partial<Record<PlanField, LocalizedText>> = {
  meetingPlace: {
    sv: 'mötesplats, samlingsplats, återsamling, träffas, mötas, ses',
    en: 'meeting place, meeting point, meet, assembly point',
  },
  fireStation: { sv: 'brandstation', en: 'fire station' },
  safetyPoint: { sv: 'trygghetspunkt', en: 'safety point' },
  radioFrequency: { sv: 'frekvens, P4', en: 'frequency, P4' },
};

export const TOOL_KEYWORDS = {
  days: {
    sv: 'hur länge räcker, hur många dagar, hur många dygn',
    en: 'how many days, supplies last',
  },
  review: {
    sv: 'genomgång, utgånget, gått ut, utgångsdatum',
    en: 'review, expired, expiry, overdue',
  },
  copy: {
    sv: 'kopia, säkerhetskopia, ny telefon, ny mobil, byta telefon, exportera, importera, synka',
    en: 'copy, backup, new phone, change phone, export, import, restore, sync',
  },
} satisfies Record<string, LocalizedText>;
export type ToolId = keyof typeof TOOL_KEYWORDS;
