// Merges the data of two phones. Every rule is symmetric, so that both phones reach the same result.
import isEqual from 'fast-deep-equal';

import {
  buildPrepareData,
  type Entry,
  type EntryKind,
  type EntryTable,
  type PrepareData,
  readEntries,
} from './entries';

const ABSENT_ENTRY = { value: undefined, editTime: 0 };

/** Format 1 stored no edit times, so two phones can hold different values of the same age. */
function breakTie<Kind extends EntryKind>(id: string, a: Entry<Kind>, b: Entry<Kind>): Entry<Kind> {
  if (a.value === undefined) return b;
  if (b.value === undefined || isEqual(a.value, b.value)) return a;
  const [lower, higher] = JSON.stringify(a.value) < JSON.stringify(b.value) ? [a, b] : [b, a];
  const isFreeText = typeof a.value === 'string' && id !== 'radioFrequency' && id !== 'homeKind';
  if (!isFreeText) return higher;
  return { value: `${lower.value} / ${higher.value}`, editTime: a.editTime + 1 } as Entry<Kind>;
}

function mergeTables<Kind extends EntryKind>(
  local: EntryTable<Kind>,
  incoming: EntryTable<Kind>,
  retainedIds: ReadonlySet<string>,
): EntryTable<Kind> {
  function mergeEntry(id: string): Entry<Kind> {
    const a = local.get(id) ?? ABSENT_ENTRY;
    const b = incoming.get(id) ?? ABSENT_ENTRY;
    if (a.editTime === b.editTime) return breakTie(id, a, b);
    if (a.editTime > b.editTime) return a;
    // Retaining is a later edit than the deletion, so it reaches the other phone too.
    return retainedIds.has(id) ? { ...a, editTime: b.editTime + 1 } : b;
  }

  const listLiveIds = (table: EntryTable<Kind>) =>
    [...table]
      .filter(([id, { value }]) => value !== undefined && mergeEntry(id).value !== undefined)
      .map(([id]) => id);
  // The longer list sets the order.
  const orderedIds = [listLiveIds(local), listLiveIds(incoming)]
    .sort((a, b) => b.length - a.length || (a.join() < b.join() ? -1 : 1))
    .flat();
  const ids = new Set([...orderedIds, ...local.keys(), ...incoming.keys()]);
  return new Map([...ids].map((id) => [id, mergeEntry(id)]));
}

/**
 * The later edit of each entry wins, and a deletion is an edit. The own items and contacts in
 * `retainedIds` stay as they are on this phone although `incoming` has deleted them.
 */
export function mergePrepareData(
  local: PrepareData,
  incoming: PrepareData,
  retainedIds: readonly string[] = [],
): PrepareData {
  const retainedIdSet = new Set(retainedIds);
  return buildPrepareData((kind) =>
    mergeTables(readEntries(local, kind), readEntries(incoming, kind), retainedIdSet),
  );
}

/** The own items and contacts of `local` that `incoming` has deleted since their last edit. */
export function findDeletions(
  local: PrepareData,
  incoming: PrepareData,
): { id: string; name: string }[] {
  const listNames = ({ ownItems, contacts }: PrepareData) => [
    ...ownItems.map(({ id, title }) => ({ id, name: title })),
    ...contacts,
  ];
  const remainingIds = new Set(listNames(mergePrepareData(local, incoming)).map(({ id }) => id));
  return listNames(local).filter(({ id }) => !remainingIds.has(id));
}

/** Undoes the merge that turned `before` into `after`. Entries edited since then stay. */
export function revertMerge(
  current: PrepareData,
  before: PrepareData,
  after: PrepareData,
): PrepareData {
  return buildPrepareData((kind) => {
    const mergedEntries = readEntries(after, kind);
    const laterEdits = [...readEntries(current, kind)].filter(
      ([id, entry]) => !isEqual(entry, mergedEntries.get(id)),
    );
    return new Map([...readEntries(before, kind), ...laterEdits]);
  });
}
