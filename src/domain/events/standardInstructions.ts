// The app's own English for the three instructions that most VMAs give.
import type { VmaMessage } from './vmaMessage';

const ISSUER =
  '(?:räddningsledaren|räddningstjänsten|polisen|polismyndigheten|trafikverket|länsstyrelsen|kommunen)';
const ACTIVE_PATTERN = new RegExp(`^${ISSUER} uppmanar (.+?) att (.+?)[.!]?$`, 'i');
const PASSIVE_PATTERN = /^(.+?) uppmanas att (.+?)[.!]?$/i;

const AUDIENCE_PATTERN =
  /^(?:(alla|allmänheten|personer)|(?:alla )?(boende)|(trafikanter))(?: i (.+))?$/i;
const PLACE_NAME = '[A-ZÅÄÖ][a-zåäöé]+';
const PLACE_LIST_PATTERN = new RegExp(`^${PLACE_NAME}(?:(?:, | och )${PLACE_NAME})*$`);

const ACTIONS = [
  {
    pattern: /^gå in(?:omhus)? och stänga dörrar, fönster och ventilation$/i,
    english: 'go indoors and close doors, windows and ventilation',
  },
  {
    pattern: /^(?:hålla sig|stanna) (?:inne|inomhus) och (?:hålla sig )?borta från fönster$/i,
    english: 'stay indoors and away from windows',
  },
  {
    pattern:
      /^(?:inte (?:be)?ge sig ut (?:på vägarna|i (?:väg)?trafiken)|hålla sig borta från vägarna)$/i,
    english: 'stay off the roads',
  },
];

/** Words by which another sentence could limit, reverse or add to the instruction. */
const QUALIFIER_PATTERN =
  /(?:^|\s)(?:inte|ej|utom|undantag\S*|endast|bara|om|vid behov|ska|bör|måste|önskar|ombeds|undvik|utrym\S*|lämna|håll|stanna|sök|gå|ta|respektera)(?=[\s.,:!]|$)/i;

function translateAudience(text: string): string | null {
  const [match, everyone, residents, , place] = AUDIENCE_PATTERN.exec(text) ?? [];
  if (!match) return null;
  const subject = everyone ? 'Everyone' : residents ? 'Residents' : 'Road users';
  if (!place) return subject;
  if (place.toLowerCase() === 'området') return `${subject} in the area`;
  return PLACE_LIST_PATTERN.test(place)
    ? `${subject} in ${place.replace(/ och /g, ' and ')}`
    : null;
}

function translateSentence(sentence: string): string | null {
  const [, audienceText = '', actionText = ''] =
    ACTIVE_PATTERN.exec(sentence) ?? PASSIVE_PATTERN.exec(sentence) ?? [];
  const audience = translateAudience(audienceText);
  const action = ACTIONS.find(({ pattern }) => pattern.test(actionText));
  return audience && action ? `${audience}: ${action.english}.` : null;
}

/** Null unless the issuer's whole instruction is exactly a standard one. */
export function translateStandardInstruction({
  instructions,
  otherSentences,
}: VmaMessage): string | null {
  const translations = instructions.map(translateSentence);
  const isQualified = otherSentences.some((sentence) => QUALIFIER_PATTERN.test(sentence));
  return isQualified || translations.includes(null) ? null : translations.join(' ') || null;
}
