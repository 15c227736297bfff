import type { MunicipalityLocator } from '@/domain/places/locator';
import type { ShelterRegister } from '@/domain/shelters/register';

import { fetchShelterAddresses, type ShelterAddress } from './arcgisAddresses';
import { fetchShelterList } from './inspireList';
import { packShelters } from './packShelters';
import { mapInTimeSlices } from '../async/timeSlicing';
import type { RequestSender } from '../http/httpClient';
import { type SourceError, toSourceError } from '../http/sourceError';

interface DownloadOptions {
  sendRequest: RequestSender;
  locator: MunicipalityLocator;
  /** Supplies the addresses that the address layer fails to. */
  previousRegister: ShelterRegister | null;
}

async function collectAddresses(
  register: ShelterRegister | null,
): Promise<Map<string, ShelterAddress>> {
  if (!register) return new Map();
  const shelters = await mapInTimeSlices(register.listIndexes(null, Infinity), register.getShelter);
  return new Map(shelters.map((shelter) => [shelter.id, shelter]));
}

/** Downloads and packs the whole country. Rejects unless the list is complete and plausible. */
export async function downloadRegister({
  sendRequest,
  locator,
  previousRegister,
}: DownloadOptions) {
  const listedShelters = await fetchShelterList(sendRequest);

  let addressError = null as SourceError | null;
  const addresses = await fetchShelterAddresses(sendRequest).catch((error: unknown) => {
    addressError = toSourceError(error);
    return new Map<string, ShelterAddress>();
  });
  const isAddressMissing = listedShelters.some(({ id }) => !addresses.has(id));
  const previousAddresses = await collectAddresses(isAddressMissing ? previousRegister : null);

  const shelters = await mapInTimeSlices(listedShelters, (shelter) => {
    const known = addresses.get(shelter.id) ?? previousAddresses.get(shelter.id);
    return {
      ...shelter,
      address: known?.address || shelter.address,
      municipalityCode: known?.municipalityCode || (locator.findAtPosition(shelter)[0] ?? ''),
    };
  });
  return { pack: await packShelters(shelters, Date.now()), addressError };
}
