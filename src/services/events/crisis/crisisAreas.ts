import type { EventContent } from '@/domain/events/event';
import { type NamedPlace, parseAreaDescription } from '@/domain/places/areaDescription';
import type { Shape } from '@/domain/places/geometry';
import type { MunicipalityLocator } from '@/domain/places/locator';
import {
  COUNTRY_CODE,
  expandAreaCodes,
  getCountyCode,
  isMunicipalityCode,
} from '@/domain/places/municipalities';
import type { PlaceType } from '@/domain/places/placeNames';

import { readShapes, simplifyShapes } from '../shapeReader';
import type { CrisisArea } from './crisisSchemas';

const SHAPE_TOLERANCE_DEGREES = 0.0005;
const UNKNOWN_PLACE: NamedPlace = { codes: [], locatingCountyCodes: [] };

interface AreaEntry {
  description: string;
  places: NamedPlace[];
  shapes: Shape[];
}

type EventAreas = Pick<EventContent, 'areas' | 'uncertainAreas' | 'areaLabel' | 'shapes'>;

const isUnknown = ({ codes }: NamedPlace) => codes.length === 0;

function getPlaceType({ type }: CrisisArea): PlaceType {
  const key = type.toLowerCase();
  return key === 'county' || key === 'municipality' ? key : 'unspecified';
}

function readAreaShapes(area: CrisisArea, places: readonly NamedPlace[]): Shape[] {
  const shapes = readShapes(area.geometryinformation.geometry);
  if (shapes.length > 0) return shapes;
  // The coordinate of a country, county or municipality is its centre, not the event's position.
  const type = area.type.toLowerCase();
  const isPosition =
    type === 'poi'
      ? places.every(({ codes }) => codes.every(isMunicipalityCode))
      : type !== 'county' && type !== 'country' && places.every(isUnknown);
  const coordinates = area.coordinate.split(/[, ]+/).map(Number);
  return isPosition ? readShapes({ type: 'Point', coordinates }) : [];
}

/** Leaves out Sweden, which local items have listed too. */
export function readLocalEntries(areas: readonly CrisisArea[]): AreaEntry[] {
  return areas.flatMap((area) => {
    const namedPlaces = parseAreaDescription(area.description, getPlaceType(area));
    const places =
      namedPlaces.length > 0
        ? namedPlaces.filter(({ codes }) => !codes.includes(COUNTRY_CODE))
        : [UNKNOWN_PLACE];
    if (places.length === 0) return [];
    return { description: area.description, places, shapes: readAreaShapes(area, places) };
  });
}

function buildEventAreas(
  entries: readonly AreaEntry[],
  codes: readonly string[],
  widenedCodes: readonly string[] = [],
): EventAreas {
  const areas = expandAreaCodes(codes);
  const shapes = entries.flatMap((entry) => entry.shapes);
  return {
    areas,
    uncertainAreas: expandAreaCodes(widenedCodes).filter((code) => !areas.includes(code)),
    areaLabel: [...new Set(entries.map((entry) => entry.description))].filter(Boolean).join(', '),
    shapes: simplifyShapes(shapes, SHAPE_TOLERANCE_DEGREES),
  };
}

export function readNewsAreas(areas: readonly CrisisArea[]): EventAreas {
  const entries = readLocalEntries(areas);
  if (areas.length > 0 && entries.length === 0) return buildEventAreas([], [COUNTRY_CODE]);
  const codes = entries
    .flatMap(({ places }) => places)
    .flatMap((place) => (isUnknown(place) ? place.locatingCountyCodes : place.codes));
  return buildEventAreas(entries, codes);
}

/** A point counts beside a known name too, since a district can share its name with other towns. */
function locatePlaces({ places, shapes }: AreaEntry, locator: MunicipalityLocator | null) {
  const locatingShapes = places.some(isUnknown)
    ? shapes
    : shapes.filter(({ type }) => type === 'Point');
  const codes = locator?.findInShapes(locatingShapes) ?? [];
  if (codes.length === 0) return places;
  return [...places.filter((place) => !isUnknown(place)), { codes, locatingCountyCodes: [] }];
}

/** Where the issuer's area is unclear, `uncertainAreas` widens it so that nobody in it is missed. */
export function readVmaAreas(
  areas: readonly CrisisArea[],
  locator: MunicipalityLocator | null,
): EventAreas {
  const entries = readLocalEntries(areas);
  if (areas.length > 0 && entries.length === 0) return buildEventAreas([], [COUNTRY_CODE]);

  const places = entries.flatMap((entry) => locatePlaces(entry, locator));
  const knownCodes = places.flatMap(({ codes }) => codes);
  // A county beside one of its municipalities may only say where that municipality lies.
  const parentCountyCodes = knownCodes.filter(isMunicipalityCode).map(getCountyCode);
  const certainCodes = knownCodes.filter((code) => !parentCountyCodes.includes(code));

  const unknownPlaces = places.filter(isUnknown);
  const widenedCodes =
    unknownPlaces.length > 0
      ? [
          ...knownCodes.map(getCountyCode),
          ...unknownPlaces.flatMap(({ locatingCountyCodes }) => locatingCountyCodes),
        ]
      : knownCodes;
  return buildEventAreas(
    entries,
    certainCodes,
    widenedCodes.length > 0 ? widenedCodes : [COUNTRY_CODE],
  );
}
