import { getDistanceMeters } from '@/domain/places/geometry';
import type { Shelter, ShelterOrigin } from '@/domain/shelters/shelter';
import type { Language } from '@/domain/text/language';

import type { Translator } from './translator';

/** Metres below 1 km, and kilometres with one decimal above. */
export function formatDistance(meters: number, language: Language): string {
  if (Math.round(meters) < 1000) return `${Math.round(meters)} m`;
  const kilometers = (meters / 1000).toFixed(1);
  return `${language === 'sv' ? kilometers.replace('.', ',') : kilometers} km`;
}

/** Says what the distance is measured from, unless that is the current position. */
export function describeDistance(
  shelter: Shelter,
  { origin, centerName, fixTime }: ShelterOrigin,
  { t, language }: Translator,
): string | null {
  if (!origin) return null;
  const distance = formatDistance(getDistanceMeters(origin, shelter), language);
  if (centerName) return t('shelters.distanceFromCenter', { distance, municipality: centerName });
  return fixTime ? t('shelters.distanceFromStaleFix', { distance, time: fixTime }) : distance;
}

export function getShelterName({ address, id }: Shelter, { t }: Translator): string {
  return address || t('shelters.unnamed', { id });
}

export function describeCapacity({ capacity }: Shelter, { t }: Translator): string {
  return capacity > 0 ? t('shelters.capacity', { count: capacity }) : t('shelters.unknownCapacity');
}
