import type { Event } from './event';
import type { FeedItem } from './ranking';
import {
  compactAreaCodes,
  COUNTIES,
  COUNTRY_CODE,
  getMunicipalityName,
} from '../places/municipalities';
import { toSearchKey } from '../text/normalization';

/** Searchable names by area code. A county also answers to its municipalities' names. */
const areaSearchKeys = new Map<string, string>([[COUNTRY_CODE, 'hela sverige all of sweden']]);
for (const county of COUNTIES) {
  const countyKey = toSearchKey(county.name);
  const municipalityKeys = county.municipalityCodes.map((code) => {
    const key = toSearchKey(getMunicipalityName(code));
    areaSearchKeys.set(code, `${key} ${countyKey}`);
    return key;
  });
  areaSearchKeys.set(county.code, [countyKey, ...municipalityKeys].join(' '));
}

/** "E 4" and "E4" are one road. */
const toRoadKey = (text: string) => toSearchKey(text).replace(/\be[ -](?=\d)/g, 'e');

/** A number matches only as a whole word, so that E4 does not find E45. */
function createTermMatcher(term: string): (text: string) => boolean {
  if (!/^e?\d+$/.test(term)) return (text) => text.includes(term);
  const pattern = new RegExp(`\\b${term}\\b`);
  return (text) => pattern.test(text);
}

/** `getTypeNames` gives the words for an event's type, which users search by too. */
export function createFeedSearch(getTypeNames: (event: Event) => string) {
  const searchTextCache = new WeakMap<Event, string>();

  /** Cached per event, so calling it ahead of time makes the first keystroke fast. */
  function getSearchText(event: Event): string {
    let searchText = searchTextCache.get(event);
    if (searchText === undefined) {
      const texts = [event, event.english].map((text) =>
        text ? `${text.headline} ${text.body} ${text.areaLabel}` : '',
      );
      const areaKeys = compactAreaCodes(event.areas).map((code) => areaSearchKeys.get(code));
      searchText = `${toRoadKey([...texts, getTypeNames(event)].join(' '))} ${areaKeys.join(' ')}`;
      searchTextCache.set(event, searchText);
    }
    return searchText;
  }

  /** Keeps the items whose type, headline, text or area contains every word of `query`. */
  function searchFeed(items: readonly FeedItem[], query: string): readonly FeedItem[] {
    const matchers = toRoadKey(query)
      .split(/[\s,]+/)
      .filter(Boolean)
      .map(createTermMatcher);
    return items.filter(({ event }) => matchers.every((isMatch) => isMatch(getSearchText(event))));
  }

  return { getSearchText, searchFeed };
}
