import { File, Paths } from 'expo-file-system';
import { getCurrentPositionAsync, getForegroundPermissionsAsync } from 'expo-location';

import { packShelters } from '@/services/shelters/packShelters';
import { SHELTERS_FILE_NAME } from '@/services/storage/fileService';

import { CODES, START_TIME } from './items';

export const [SOUTH_SHELTER, NORTH_SHELTER] = [
  { id: '100001-7', address: 'Södra vägen 1', lat: 59.72, lon: 17.4 },
  { id: '100002-5', address: 'Norra vägen 2', lat: 59.99, lon: 17.4 },
].map((fields) => ({
  ...fields,
  municipalityCode: CODES.uppsala,
  capacity: 60,
  isRestricted: false,
}));

let shelterPack;
// Packing yields to timers, so it must finish before the first test installs fake ones.
beforeAll(async () => {
  shelterPack = await packShelters([SOUTH_SHELTER, NORTH_SHELTER], START_TIME);
});

/** Leaves only a register of the two shelters on disk, where release 1.0.0 stored it. */
export async function storeShelters() {
  for (const file of [...Paths.document.list(), ...Paths.cache.list()]) file.delete();
  new File(Paths.document, SHELTERS_FILE_NAME).write(new Uint8Array(shelterPack));
}

export const toLatLng = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export function moveDevice(position) {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync.mockResolvedValue({ coords: toLatLng(position) });
}
