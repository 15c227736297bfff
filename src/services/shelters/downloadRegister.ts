import type { MunicipalityLocator } from '@/domain/places/locator';
import type { ShelterRegister } from '@/domain/shelters/register';
import type { Shelter } from '@/domain/shelters/shelter';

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

function unpackShelters(register: ShelterRegister): Promise<Shelter[]> {
  return mapInTimeSlices(register.listIndexes(null, Infinity), register.getShelter);
}

async function collectAddresses(
  register: ShelterRegister | null,
): Promise<Map<string, ShelterAddress>> {
  if (!register) return new Map();
  return new Map((await unpackShelters(register)).map((shelter) => [shelter.id, shelter]));
}

function applyAddress(shelter: Shelter, known: ShelterAddress | undefined): Shelter {
  return {
    ...shelter,
    address: known?.address || shelter.address,
    municipalityCode: known?.municipalityCode || shelter.municipalityCode,
  };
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

  const shelters = await mapInTimeSlices(listedShelters, (listedShelter) => {
    const { id } = listedShelter;
    const shelter = applyAddress(listedShelter, addresses.get(id) ?? previousAddresses.get(id));
    shelter.municipalityCode ||= locator.findAtPosition(shelter)[0] ?? '';
    return shelter;
  });
  return { pack: await packShelters(shelters, Date.now()), addressError };
}

/** Downloads only the addresses and packs `register` with them. Its `dataTime` is unchanged. */
export async function downloadAddresses(
  sendRequest: RequestSender,
  register: ShelterRegister,
): Promise<ArrayBuffer> {
  const addresses = await fetchShelterAddresses(sendRequest);
  const shelters = await mapInTimeSlices(await unpackShelters(register), (shelter) =>
    applyAddress(shelter, addresses.get(shelter.id)),
  );
  return packShelters(shelters, register.dataTime);
}
