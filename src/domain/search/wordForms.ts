// All words here are search keys: lower case, without accents or apostrophes.
import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { stemmer as stemSwedish } from '@orama/stemmers/swedish';

import type { Language } from '../text/language';
import { toSearchKey } from '../text/normalization';

/** Digits and the letters of any script, since own items can be in any language. */
const WORD_PATTERN = /[a-z\d\u00df-\u1fff\u3040-\ud7ff]+/g;
/** The stem of every negation, so that "no power" and "without power" are the same phrase. */
const NEGATION_STEM = '!';

const toWordSet = (text: string) => new Set(text.split(/\s+/));

const NEGATIONS: Record<Language, Set<string>> = {
  sv: toWordSet('ej inga ingen inget inte utan'),
  en: toWordSet('arent cannot cant didnt doesnt dont isnt no not without wont'),
};

/** Question words, pronouns and the verbs of asking. They count only inside a keyword. */
const STOP_WORDS: Record<Language, Set<string>> = {
  sv: toWordSet(`alla ar att av bara behover behovs betyder blev bli blir blivit bor da dar de dem den
    denna deras det detta dig din ditt dom du efter eller en ett fa far fatt fick finns for fran
    fungerar funkar ga gar gor gora ha hade han hans har hej hela helt hemma henne hennes hit hitta
    hittar hittat hjalp hon honom hos hur i in innebar jag just kan kanske kommer kopa lange man
    maste med men mig min mina mitt mot mycket nagon nagot nan nar nu och om oss pa rad sa sig sin
    ska skall skulle snalla som ta tar till tips tror under upp ut vad var vara varfor vart vem vet vi
    vid vilka vilken vilket vill`),
  en: toWordSet(`a about advice after am an and any anyone are at be been being but buy by can could did do
    does doing during find for from get go going got had has have he help her here hes him his how i
    if im in into is it its ive just know long lot lots many me mean means much must my need now of
    off on or our out please she shes should so some somebody someone something still take that the
    their them there theres they think this tips to too under up us use very was we were what whats
    when where wheres which who why will with would you your`),
};

/** Interchangeable words, so that a keyword phrase needs only one of them. */
const SYNONYM_GROUPS: Record<Language, string[]> = {
  sv: [
    'mobil telefon mobiltelefon',
    'fungerar funkar',
    'bebis spadbarn baby nyfodd',
    'barn son dotter',
  ],
  en: [
    'phone cellphone',
    'baby infant newborn',
    'child children kid toddler son daughter',
    'flat apartment',
    'cellar basement',
    'tap faucet',
  ],
};

/** Digit groups are joined, so that "113 13" and "11313" are the same word. */
export function splitWords(text: string): string[] {
  return (
    toSearchKey(text)
      .replace(/['’`´]/g, '')
      .replace(/(\d) (?=\d)/g, '$1')
      .match(WORD_PATTERN) ?? []
  );
}

export function isStopWord(word: string, language: Language): boolean {
  return STOP_WORDS[language].has(word) || NEGATIONS[language].has(word);
}

function removeInflection(word: string, language: Language): string {
  if (NEGATIONS[language].has(word)) return NEGATION_STEM;
  // Marked, so that "vad" is not the stem of "väder".
  if (STOP_WORDS[language].has(word)) return `=${word}`;
  if (language === 'en') return stemEnglish(word);
  // Snowball misreads these endings.
  const baseForm = word
    .replace(/(...(?:[aeo]n|et))(?:e[nrt]|erna)$/, '$1') // "sirenen" and "explosioner"
    .replace(/(..[^h])et$|(...[ao])n$/, '$1$2'); // "larmet" and "radion"
  return stemSwedish(baseForm)
    .replace(/mm$/, 'm') // "skyddsrummet" and "skyddsrum"
    .replace(/ttn$/, 'tt') // "vattnet" and "vatten"
    .replace(/(...)el$/, '$1l'); // "nyckel" and "nycklar"
}

function mapSynonymStems(language: Language): Map<string, string> {
  return new Map(
    SYNONYM_GROUPS[language].flatMap((group) =>
      group.split(' ').map((word) => [removeInflection(word, language), group]),
    ),
  );
}

const SYNONYM_STEMS = { sv: mapSynonymStems('sv'), en: mapSynonymStems('en') };

/** Equal for a word's inflections and synonyms. */
export function getStem(word: string, language: Language): string {
  const stem = removeInflection(word, language);
  return SYNONYM_STEMS[language].get(stem) ?? stem;
}
