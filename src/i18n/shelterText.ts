import type { Shelter } from '@/domain/shelters/shelter';
import type { Language } from '@/domain/text/language';

import type { Translator } from './translator';

/** Metres below 1 km, and kilometres with one decimal above. */
export function formatDistance(meters: number, language: Language): string {
  if (Math.round(meters) < 1000) return `${Math.round(meters)} m`;
  const kilometers = (meters / 1000).toFixed(1);
  return `${language === 'sv' ? kilometers.replace('.', ',') : kilometers} km`;
}

export function getShelterName({ address, id }: Shelter, { t }: Translator): string {
  return address || t('shelters.unnamed', { id });
}

export function describeCapacity({ capacity }: Shelter, { t }: Translator): string {
  return capacity > 0 ? t('shelters.capacity', { count: capacity }) : t('shelters.unknownCapacity');
}
