import { lightFormat } from 'date-fns/lightFormat';

import { findDeletions, mergePrepareData, revertMerge } from '@/domain/prepare/merge';
import {
  type CopyFormatProblem,
  parseCopy,
  serializeCopy,
  type UserDataCopy,
} from '@/redux/copyDocument';
import { replaceUserData, type RootState } from '@/redux/rootReducer';
import type { AppStore } from '@/redux/store';

import { createObservable } from '../async/observable';
import { logError } from '../diagnostics/errorLog';
import type { FilePickerService, PickedFile } from '../services';

const MAX_FILE_BYTES = 5_000_000;
/** Android cannot read back a stored value of about 2 MB. */
const MAX_MERGED_BYTES = 1_700_000;

export type CopyProblem = CopyFormatProblem | 'tooLarge' | 'tooMuchData' | 'unreadable';

export interface MergeOptions {
  /** For a new phone. Otherwise places and settings stay this phone's own. */
  restoresSettings: boolean;
  /** Deletes the own items and contacts that the other phone has deleted. */
  appliesDeletions: boolean;
}

interface CompletedMerge {
  before: UserDataCopy;
  after: UserDataCopy;
  restoresSettings: boolean;
}

/** The merge that can be undone. It is kept in memory only. */
export const lastMerge = createObservable<CompletedMerge | null>(null);

/** Resolves to the file's name, or to null when the user cancels. */
export async function saveCopy(
  filePicker: FilePickerService,
  state: RootState,
): Promise<string | null> {
  // With seconds, since iOS refuses a name that is taken.
  const name = `varsko-${lightFormat(Date.now(), 'yyyy-MM-dd-HHmmss')}.json`;
  return (await filePicker.saveFile(name, serializeCopy(state))) ? name : null;
}

/** Never rejects, and changes nothing. */
export async function readCopy(
  file: PickedFile,
  state: RootState,
): Promise<UserDataCopy | CopyProblem> {
  try {
    if (file.size > MAX_FILE_BYTES) return 'tooLarge';
    const copy = parseCopy(await file.text());
    if (typeof copy === 'string') return copy;
    const mergedText = JSON.stringify(mergePrepareData(state.prepare, copy.prepare));
    return new TextEncoder().encode(mergedText).length > MAX_MERGED_BYTES ? 'tooMuchData' : copy;
  } catch (error) {
    logError('Read copy', error);
    return 'unreadable';
  }
}

/** The data as it would be after merging `copy`. */
export function previewMerge(
  local: UserDataCopy,
  copy: UserDataCopy,
  { restoresSettings, appliesDeletions }: MergeOptions,
): UserDataCopy {
  const { settings, places } = local;
  const retainedEntries = appliesDeletions ? [] : findDeletions(local.prepare, copy.prepare);
  const retainedIds = retainedEntries.map(({ id }) => id);
  const prepare = mergePrepareData(local.prepare, copy.prepare, retainedIds);
  if (!restoresSettings) return { settings, places, prepare };
  return {
    // Onboarding goes on, since a new phone has yet to ask for its permissions.
    settings: { ...copy.settings, isOnboarded: settings.isOnboarded },
    places: { ...places, followedPlaces: copy.places.followedPlaces },
    prepare,
  };
}

export function mergeCopy(store: AppStore, copy: UserDataCopy, options: MergeOptions): void {
  const before = store.getState();
  const after = previewMerge(before, copy, options);
  store.dispatch(replaceUserData(after));
  lastMerge.set({ before, after, restoresSettings: options.restoresSettings });
}

export function undoMerge(store: AppStore): void {
  const merge = lastMerge.get();
  if (!merge) return;
  const { settings, places, prepare } = merge.before;
  store.dispatch(
    replaceUserData({
      ...(merge.restoresSettings && { settings, places }),
      prepare: revertMerge(store.getState().prepare, prepare, merge.after.prepare),
    }),
  );
  lastMerge.set(null);
}
