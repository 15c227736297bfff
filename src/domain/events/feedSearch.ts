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

const searchTextCache = new WeakMap<Event, string>();

/** Cached per event, so calling it ahead of time makes the first keystroke fast. */
export function getSearchText(event: Event): string {
  let searchText = searchTextCache.get(event);
  if (searchText === undefined) {
    const texts = [event, event.english].map((text) =>
      text ? `${text.headline} ${text.body} ${text.areaLabel}` : '',
    );
    const areaKeys = compactAreaCodes(event.areas).map((code) => areaSearchKeys.get(code));
    searchText = `${toSearchKey(texts.join(' '))} ${areaKeys.join(' ')}`;
    searchTextCache.set(event, searchText);
  }
  return searchText;
}

/** Keeps the items whose headline, text or area contains every word of `query`. */
export function searchFeed(items: readonly FeedItem[], query: string): readonly FeedItem[] {
  const terms = toSearchKey(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  return terms.reduce(
    (matches, term) => matches.filter(({ event }) => getSearchText(event).includes(term)),
    items,
  );
}
