import type { Wording } from './event';
import { collapseWhitespace } from '../text/normalization';
import { splitSentences } from '../text/sentences';

const INSTRUCTION_PATTERN = /\b(?:uppmana[rs]|urg(?:e[sd]?|ing))\b/i;
/** "Viktigt meddelande till allmänheten i Åhus, Skåne län.", which only repeats the type and place. */
const TITLE_PATTERN =
  /^(?:(?:det här är|this is) [^.:]*)?(?:viktigt meddelande till allmänheten|important (?:public announcement|message to the public))(?: (?:i|för|in|for) [^.:!]*)?\.?$/i;
const RADIO_REFERENCE_PATTERN =
  /^(?:för mer information|for more information|lyssna på|listen to)\b.*\bP4\b/i;

export interface VmaMessage {
  /** The sentences that tell people what to do. */
  instructions: string[];
  /** The others, without the repeated title and the closing reference to the radio. */
  otherSentences: string[];
}

export function isInstruction(sentence: string): boolean {
  return INSTRUCTION_PATTERN.test(sentence);
}

/** The distinct sentences of the headline and the body, each on one line. */
function listSentences({ headline, body }: Wording): string[] {
  return [...new Set([headline, body].flatMap(splitSentences).map(collapseWhitespace))];
}

export function parseVmaMessage(wording: Wording): VmaMessage {
  const sentences = listSentences(wording);
  return {
    instructions: sentences.filter(isInstruction),
    otherSentences: sentences.filter(
      (sentence) =>
        !isInstruction(sentence) &&
        !TITLE_PATTERN.test(sentence) &&
        !RADIO_REFERENCE_PATTERN.test(sentence),
    ),
  };
}

export function compareWordings(earlier: Wording, current: Wording) {
  const earlierSentences = new Set(listSentences(earlier));
  const currentSentences = new Set(listSentences(current));
  return {
    addedSentences: [...currentSentences].filter((sentence) => !earlierSentences.has(sentence)),
    removedSentences: [...earlierSentences].filter((sentence) => !currentSentences.has(sentence)),
  };
}
