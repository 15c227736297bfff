import type { EventContent } from '@/domain/events/event';
import type { Shape } from '@/domain/places/geometry';
import { COUNTRY_CODE, expandAreaCodes, findCounty } from '@/domain/places/municipalities';
import { type PlaceType, resolvePlaceName } from '@/domain/places/placeNames';

import { readShapes, simplifyShapes } from '../shapeReader';
import type { CrisisArea } from './crisisSchemas';

const SHAPE_TOLERANCE_DEGREES = 0.0005;

function getPlaceType({ type }: CrisisArea): PlaceType {
  const key = type.toLowerCase();
  return key === 'county' || key === 'municipality' ? key : 'unspecified';
}

function readAreaShapes(area: CrisisArea): Shape[] {
  const shapes = readShapes(area.geometryinformation.geometry);
  // A country's or county's coordinate is its centre, which is not the event's position.
  if (shapes.length > 0 || area.type.toLowerCase() !== 'poi') return shapes;
  return readShapes({ type: 'Point', coordinates: area.coordinate.split(/[, ]+/).map(Number) });
}

export function readCrisisAreas(
  areas: readonly CrisisArea[],
  kind: 'vma' | 'news',
): Pick<EventContent, 'areas' | 'areaLabel' | 'shapes'> {
  // Local items have listed Sweden too, so the country counts only when it stands alone.
  const localAreas = areas
    .map((area) => ({ ...area, codes: resolvePlaceName(area.description, getPlaceType(area)) }))
    .filter(({ codes }) => !codes.includes(COUNTRY_CODE));
  const codes = localAreas.flatMap((area) => area.codes);

  const isNationwide = areas.length > 0 && localAreas.length === 0;
  const hasUnknownArea = areas.length === 0 || localAreas.some((area) => area.codes.length === 0);
  const isUnplacedVma = kind === 'vma' && hasUnknownArea && !codes.some(findCounty);

  return {
    areas: expandAreaCodes(isNationwide || isUnplacedVma ? [COUNTRY_CODE] : codes),
    areaLabel: [...new Set(localAreas.map((area) => area.description))].filter(Boolean).join(', '),
    shapes: simplifyShapes(localAreas.flatMap(readAreaShapes), SHAPE_TOLERANCE_DEGREES),
  };
}
