import type { Coordinate } from '@/domain/places/geometry';

import { formatSwedishIsoTime } from './swedishTime';

// MessageType, MessageTypeValue, MessageCode, MessageCodeValue, IconId
// prettier-ignore
const DEVIATION_CODES = {
  accident: ['Olycka', 'Accident', 'Olycka', 'accident', 'roadAccident'],
  roadwork: ['Vägarbete', 'MaintenanceWorks', 'Vägarbete', 'roadworks', 'roadwork'],
  closure: ['Trafikmeddelande', 'RoadOrCarriagewayOrLaneManagement', 'Vägen avstängd', 'roadClosed', 'roadClosed'],
  fallenTrees: ['Hinder', 'EnvironmentalObstruction', 'Nedfallna träd', 'fallenTrees', 'trafficMessage'],
  animals: ['Hinder', 'AnimalPresenceObstruction', 'Djur på vägen', 'animalsOnTheRoad', 'trafficMessage'],
  equipmentFault: ['Trafikmeddelande', 'EquipmentOrSystemFault', 'Ur funktion', 'notWorking', 'trafficMessage'],
  ferryOnTime: ['Färjor', 'TransitInformation', 'Färja', 'ferry', 'ferryDepartureOnSchedule'],
  ferryCancelled: ['Färjor', 'TransitInformation', 'Färja', 'ferry', 'ferryServiceNotOperating'],
  notice: ['Viktig trafikinformation', '', 'Viktig trafikinformation', '', 'emergencyInformation'],
  speedLimit: ['Restriktion', 'SpeedManagement', 'Hastighetsbegränsning', 'speedRestrictionInOperation', 'trafficMessage'],
} as const;

export type DeviationType = keyof typeof DEVIATION_CODES;

interface DeviationOptions {
  type: DeviationType;
  startTime?: number;
  endTime?: number;
  isSuspended?: boolean;
}

interface RoadOptions {
  id: string;
  time: number;
  location: string;
  counties: readonly number[];
  path: readonly Coordinate[];
}

interface SituationOptions extends RoadOptions {
  road: string;
  message: string;
  deviations: readonly DeviationOptions[];
}

const formatWkt = (type: string, path: readonly Coordinate[]) => ({
  WGS84: `${type} (${path.map((vertex) => vertex.join(' ')).join(', ')})`,
});

/** A Situation 1.6 object as Trafikverket sends it. */
export function buildSituation(options: SituationOptions) {
  const { id, time, path } = options;
  const deviations = options.deviations.map(({ type, startTime, endTime, isSuspended }, index) => {
    const [MessageType, MessageTypeValue, MessageCode, MessageCodeValue, IconId] =
      DEVIATION_CODES[type];
    return {
      Id: `SE_STA_TRISSID_${index + 1}_${id}`,
      ...{ MessageType, MessageTypeValue, MessageCode, MessageCodeValue, IconId },
      Message: options.message,
      RoadNumber: options.road,
      LocationDescriptor: options.location,
      CountyNo: options.counties,
      CreationTime: formatSwedishIsoTime(time),
      VersionTime: formatSwedishIsoTime(time),
      StartTime: formatSwedishIsoTime(startTime ?? time),
      EndTime: endTime === undefined ? undefined : formatSwedishIsoTime(endTime),
      ValidUntilFurtherNotice: endTime === undefined || undefined,
      Suspended: isSuspended,
      Geometry: {
        Point: path.length > 0 ? formatWkt('POINT', path.slice(0, 1)) : undefined,
        Line: path.length > 1 ? formatWkt('LINESTRING', path) : undefined,
      },
    };
  });
  return { Id: id, CountryCode: 'SE', Deleted: false, Deviation: deviations };
}

const CONDITION_TEXTS = {
  1: 'Normalt',
  2: 'Besvärligt (risk för)',
  3: 'Mycket besvärligt',
  4: 'Is- och snövägbana',
} as const;

interface RoadConditionOptions extends RoadOptions {
  code: keyof typeof CONDITION_TEXTS;
  surface: string;
  warnings?: readonly string[];
}

/** A RoadCondition 1.3 object as Trafikverket sends it. */
export function buildRoadCondition(options: RoadConditionOptions) {
  return {
    Id: options.id,
    Deleted: false,
    ConditionCode: options.code,
    ConditionText: CONDITION_TEXTS[options.code],
    ConditionInfo: [options.surface],
    Warning: options.warnings,
    LocationText: options.location,
    CountyNo: options.counties,
    Geometry: formatWkt('LINESTRING', options.path),
    StartTime: formatSwedishIsoTime(options.time),
    ModifiedTime: new Date(options.time).toISOString(),
  };
}
