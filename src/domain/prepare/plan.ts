import { collapseWhitespace } from '../text/normalization';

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

export interface Contact {
  id: string;
  name: string;
  phoneNumber: string;
}

const FM_BAND_MHZ = { min: 87.5, max: 108 };
/** From a short code such as 112 to the longest international number. */
const PHONE_DIGIT_COUNT = { min: 3, max: 15 };

/** Parses text such as "102,5" or "FM 102.5 MHz" to "102.5". Null outside the FM band. */
export function parseRadioFrequency(text: string): string | null {
  const numberText = text.replace(/\s|fm|mhz/gi, '').replace(',', '.');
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
      .replace(/[\u2010-\u2015]/g, '-')
      // The trunk prefix in "+46 (0)70" must not be dialled.
      .replace(/^(\s*(?:\+|00)\d{1,3})\s*\(0\)/, '$1 '),
  );
  const digitCount = phoneNumber.replace(/\D/g, '').length;
  const hasValidLength = digitCount >= PHONE_DIGIT_COUNT.min && digitCount <= PHONE_DIGIT_COUNT.max;
  return hasValidLength && /^\(?\+?[\d ().-]+$/.test(phoneNumber) ? phoneNumber : null;
}
