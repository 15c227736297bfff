import { DAYS_PER_WEEK } from './amounts';
import type { Measure } from './stock';
import { toSearchKey } from '../text/normalization';

/** A unit's spellings, without accents, and its size in the unit that the field asks for. */
type UnitFactor = readonly [pattern: RegExp, factor: number];

const QUANTITY_PATTERN =
  /^(?:ca\.?|cirka|about)? ?(sek)? ?(?:(\d+) ?[x×*] ?)?(\d*[.,]?\d+) ?([a-z]*|:-)\.?$/;
const PACK_PATTERN =
  /^(?:st|styck(?:en)?|pcs|burk(?:ar)?|(?:tin|can|jar|pack|packet|bottle|tube)s?|paket|pkt|forp|flask(?:a|or)|tub(?:er)?)$/;

function getVolumeFactors(litres: number): UnitFactor[] {
  return [
    [/^(?:l|ltr|liters?|litres?)$/, 1 / litres],
    [/^dl$/, 0.1 / litres],
    [/^cl$/, 0.01 / litres],
    [/^ml$/, 0.001 / litres],
  ];
}

function getUnitFactors({ unit, pack }: Measure): UnitFactor[] {
  if (pack) {
    return [
      [PACK_PATTERN, 1],
      [/^(?:g|gr|grams?)$/, 1 / pack.grams],
      [/^(?:kg|kilos?)$/, 1000 / pack.grams],
      ...(pack.litres ? getVolumeFactors(pack.litres) : []),
    ];
  }
  if (unit === 'litres') return getVolumeFactors(1);
  if (unit === 'kronor') return [[/^(?:kr|kronor|sek|:-)$/, 1]];
  if (unit === 'sets') return [[/^(?:st|sets?|pers|person(?:er|s)?|people)$/, 1]];
  return [
    [/^(?:d|dygn|dag(?:ar)?|days?)$/, 1],
    [/^(?:v|veck(?:a|or)|weeks?)$/, DAYS_PER_WEEK],
  ];
}

/**
 * Parses text such as "40", "40,5", "40 l" or "4 x 10 liter" to a number in the unit of `measure`.
 * Null when the text is no amount of that kind.
 */
export function parseQuantity(text: string, measure: Measure): number | null {
  const groupSeparator =
    measure.unit === 'kronor' ? /(\d)[ .,](?=\d{3}(?!\d))/g : /(\d) (?=\d{3}(?!\d))/g;
  const match = QUANTITY_PATTERN.exec(toSearchKey(text).replace(groupSeparator, '$1'));
  if (!match) return null;
  const [, leadingUnit, multiplier = 1, numberText = '', trailingUnit] = match;
  // "1,500" is 1.5 in Swedish and 1500 in English.
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(numberText)) return null;

  const unitText = leadingUnit ?? trailingUnit;
  const factor = unitText
    ? getUnitFactors(measure).find(([pattern]) => pattern.test(unitText))?.[1]
    : 1;
  if (factor === undefined) return null;
  const quantity = Number(multiplier) * Number(numberText.replace(',', '.')) * factor;
  return Math.round(quantity * 100) / 100;
}
