// The file that "Save a copy" writes: the stored document under a marker, less what is this phone's own.
import { FORMAT_VERSION } from './migrations';
import type { RootState } from './rootReducer';
import { parseJsonObject, readUserDocument } from './userDocument';

const FORMAT_MARKER = 'varsko-copy';

export type UserDataCopy = Pick<RootState, 'settings' | 'places' | 'prepare'>;
export type CopyFormatProblem = 'notOurs' | 'damaged' | 'newerVersion';

/** Leaves out the read marks and everything that is derived from the position. */
export function serializeCopy({ settings, places, prepare }: RootState): string {
  return JSON.stringify({
    format: FORMAT_MARKER,
    version: FORMAT_VERSION,
    settings,
    places: { followedPlaces: places.followedPlaces },
    prepare,
  });
}

/** Unlike stored data, a copy with any damage is refused whole. */
export function parseCopy(text: string): UserDataCopy | CopyFormatProblem {
  const json = parseJsonObject(text.trim());
  // The marker comes first, so a truncated copy still has it.
  if (!json) return text.includes(`"${FORMAT_MARKER}"`) ? 'damaged' : 'notOurs';
  const { format, ...document } = json;
  if (format !== FORMAT_MARKER) return 'notOurs';

  const { state, isNewerVersion, isDamaged } = readUserDocument(document);
  if (isNewerVersion) return 'newerVersion';
  return isDamaged || !document.prepare || !document.settings || !document.places
    ? 'damaged'
    : state;
}
