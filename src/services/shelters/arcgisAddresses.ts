import { z } from 'zod/v3';

import { isMunicipalityCode } from '@/domain/places/municipalities';
import { resolvePlaceName } from '@/domain/places/placeNames';
import type { Shelter } from '@/domain/shelters/shelter';

import { cleanRegisterText, MAX_SHELTER_COUNT, MIN_SHELTER_COUNT } from './inspireList';
import { mapInTimeSlices } from '../async/timeSlicing';
import { parseJsonBody, type RequestSender } from '../http/httpClient';
import { SourceError } from '../http/sourceError';

const QUERY_URL =
  'https://services6.arcgis.com/NThLsKaeOKhGxBBE/arcgis/rest/services/Skyddsrum_220225/FeatureServer/1/query' +
  '?where=1%3D1&outFields=Skyddsrumsnr,Gatuadress,Kommunnamn&returnGeometry=false' +
  '&orderByFields=Skyddsrumsnr&f=json&resultRecordCount=2000';

export type ShelterAddress = Pick<Shelter, 'address' | 'municipalityCode'>;

// Errors arrive with HTTP 200 and no `features`.
const pageSchema = z.object({
  features: z.custom<({ attributes?: Record<string, unknown> } | null)[]>(Array.isArray),
  exceededTransferLimit: z.boolean().optional(),
});

/** Street addresses and municipalities by shelter number. */
export async function fetchShelterAddresses(
  sendRequest: RequestSender,
): Promise<Map<string, ShelterAddress>> {
  const addressesById = new Map<string, ShelterAddress>();
  const codesByName = new Map<unknown, string>();

  function getMunicipalityCode(name: unknown): string {
    const code =
      codesByName.get(name) ??
      resolvePlaceName(cleanRegisterText(name), 'municipality').find(isMunicipalityCode) ??
      '';
    codesByName.set(name, code);
    return code;
  }

  for (let offset = 0; offset <= MAX_SHELTER_COUNT;) {
    const { body } = await sendRequest(`${QUERY_URL}&resultOffset=${offset}`);
    const { features, exceededTransferLimit } = pageSchema.parse(parseJsonBody(body));
    await mapInTimeSlices(features, (feature) => {
      const { Skyddsrumsnr, Gatuadress, Kommunnamn } = feature?.attributes ?? {};
      addressesById.set(cleanRegisterText(Skyddsrumsnr), {
        address: cleanRegisterText(Gatuadress),
        municipalityCode: getMunicipalityCode(Kommunnamn),
      });
    });
    if (!exceededTransferLimit || features.length === 0) {
      if (addressesById.size >= MIN_SHELTER_COUNT) return addressesById;
      throw new SourceError('incomplete', `Implausible address count=${addressesById.size}`);
    }
    offset += features.length;
  }
  throw new SourceError('tooLarge', `The address layer exceeds limit=${MAX_SHELTER_COUNT}`);
}
