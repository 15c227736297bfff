import { collapseWhitespace } from '../text/normalization';
import { toDialString } from '../text/phoneUrl';

export const PLAN_FIELDS = [
  'meetingPlace',
  'backupMeetingPlace',
  'fireStation',
  'safetyPoint',
  'radioFrequency',
  'notes',
] as const;
export type PlanField = (typeof PLAN_FIELDS)[number];

/** A field that is not filled in is the empty string. */
export type Plan = Record<PlanField, string>;

export const EMPTY_PLAN: Plan = {
  meetingPlace: '',
  backupMeetingPlace: '',
  fireStation: '',
  safetyPoint: '',
  radioFrequency: '',
  notes: '',
};

/** The checklist item that filling in a field completes. */
export const PLAN_ITEM_IDS: Partial<Record<PlanField, string>> = {
  meetingPlace: 'meeting-place',
  radioFrequency: 'radio-frequency',
};

export interface Contact {
  id: string;
  name: string;
  phoneNumber: string;
}

const FM_BAND_MHZ = { min: 87.5, max: 108 };
/** From a short code such as 112 to the longest international number. */
const PHONE_DIGIT_COUNT = { min: 3, max: 15 };

/** Parses text such as "102,5" or "P4 102.5 MHz" to "102.5". Null outside the FM band. */
export function parseRadioFrequency(text: string): string | null {
  const numberText = text.replace(/\s|p4|fm|mhz/gi, '').replace(',', '.');
  if (!/^\d{2,3}(?:\.\d{1,2})?$/.test(numberText)) return null;
  const frequency = Number(numberText);
  return frequency >= FM_BAND_MHZ.min && frequency <= FM_BAND_MHZ.max ? String(frequency) : null;
}

/** Keeps the user's own grouping of digits. Null unless `text` is exactly one phone number. */
export function parsePhoneNumber(text: string): string | null {
  const phoneNumber = collapseWhitespace(
    text
      // Numbers copied from an address book carry direction marks and typographic hyphens.
      .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
      .replace(/[\u2010-\u2015]/g, '-'),
  );
  const digitCount = toDialString(phoneNumber).replace('+', '').length;
  const hasValidLength = digitCount >= PHONE_DIGIT_COUNT.min && digitCount <= PHONE_DIGIT_COUNT.max;
  // A slash may follow the area code. Anywhere else it separates two numbers.
  const withoutSlash = phoneNumber.replace(/^((?:(?:\+|00)46 ?(?:\(0\))? ?0?|0)\d{1,3} ?)\//, '$1');
  return hasValidLength && /^\(?\+?[\d ().-]+$/.test(withoutSlash) ? phoneNumber : null;
}
