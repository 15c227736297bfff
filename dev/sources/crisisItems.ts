import { formatSwedishIsoTime } from './swedishTime';

interface CrisisItemOptions {
  id: string;
  time: number;
  updatedTime?: number;
  headline: string;
  preamble?: string;
  body?: string;
  areas: readonly string[];
  sender?: string;
  isTest?: boolean;
  links?: readonly { text: string; url: string }[];
}

function getAreaType(name: string): string {
  if (name === 'Sverige') return 'Country';
  if (name.endsWith(' län')) return 'County';
  return name.endsWith(' kommun') ? 'Municipality' : 'PoI';
}

/** A VMA or news item as Krisinformation.se sends it. */
export function buildCrisisItem(options: CrisisItemOptions) {
  return {
    identifier: options.id,
    published: formatSwedishIsoTime(options.time),
    updated: formatSwedishIsoTime(options.updatedTime ?? options.time),
    headline: options.headline,
    preamble: options.preamble ?? '',
    bodyText: options.body ?? '',
    links: options.links ?? [],
    bodyLinks: [],
    area: options.areas.map((description) => ({
      type: getAreaType(description),
      description,
      coordinate: null,
      coordinateObject: null,
    })),
    web: 'https://www.krisinformation.se/aktuellt/nyheter/',
    senderName: options.sender ?? '',
    isTest: options.isTest ?? false,
  };
}
