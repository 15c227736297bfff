// The household's data as entries: the smallest parts that are edited, and so merged, on their own.
import isEqual from 'fast-deep-equal';

import {
  type ChecklistData,
  EMPTY_DETAILS,
  type ItemDetails,
  type OwnItem,
  type Tick,
} from './checklist';
import { DEFAULT_HOUSEHOLD } from './household';
import { type Contact, EMPTY_PLAN, type Plan } from './plan';

interface EntryValues {
  household: unknown;
  tick: Tick;
  quantity: number;
  note: string;
  date: Omit<ItemDetails, 'note'>;
  ownItem: OwnItem;
  plan: unknown;
  contact: Contact;
}
export type EntryKind = keyof EntryValues;

export interface PrepareData extends ChecklistData {
  ownItems: OwnItem[];
  plan: Plan;
  contacts: Contact[];
  /** When each entry was last changed or removed, in epoch milliseconds, by kind and id. */
  editTimes: Record<EntryKind, Record<string, number>>;
}

export interface Entry<Kind extends EntryKind> {
  /** Undefined when the entry was removed or has its default value. */
  value: EntryValues[Kind] | undefined;
  /** Zero when unknown. */
  editTime: number;
}
export type EntryTable<Kind extends EntryKind> = Map<string, Entry<Kind>>;

interface EntrySource<Value> {
  field: keyof PrepareData;
  listValues(data: PrepareData): [id: string, value: Value][];
}

function listChangedFields(values: object, defaults: object): [string, unknown][] {
  const defaultValues = new Map(Object.entries(defaults));
  return Object.entries(values).filter(([name, value]) => value !== defaultValues.get(name));
}

const ENTRY_SOURCES: { [Kind in EntryKind]: EntrySource<EntryValues[Kind]> } = {
  household: {
    field: 'household',
    listValues: ({ household }) => listChangedFields(household, DEFAULT_HOUSEHOLD),
  },
  tick: { field: 'ticks', listValues: ({ ticks }) => Object.entries(ticks) },
  quantity: { field: 'quantities', listValues: ({ quantities }) => Object.entries(quantities) },
  note: {
    field: 'details',
    listValues: ({ details }) =>
      Object.entries(details).flatMap(([id, { note }]) => (note ? [[id, note]] : [])),
  },
  date: {
    field: 'details',
    listValues: ({ details }) =>
      Object.entries(details).flatMap(([id, { date, dateKind }]) =>
        date ? [[id, { date, dateKind }]] : [],
      ),
  },
  ownItem: {
    field: 'ownItems',
    listValues: ({ ownItems }) => ownItems.map((item) => [item.id, item]),
  },
  plan: { field: 'plan', listValues: ({ plan }) => listChangedFields(plan, EMPTY_PLAN) },
  contact: {
    field: 'contacts',
    listValues: ({ contacts }) => contacts.map((contact) => [contact.id, contact]),
  },
};

const ENTRY_KINDS = Object.keys(ENTRY_SOURCES) as EntryKind[];

/** In the order of `data`, followed by the removed entries. */
export function readEntries<Kind extends EntryKind>(
  data: PrepareData,
  kind: Kind,
): EntryTable<Kind> {
  const table: EntryTable<Kind> = new Map();
  for (const [id, value] of ENTRY_SOURCES[kind].listValues(data)) {
    table.set(id, { value, editTime: 0 });
  }
  for (const [id, editTime] of Object.entries(data.editTimes[kind])) {
    table.set(id, { value: table.get(id)?.value, editTime });
  }
  return table;
}

/** The inverse of `readEntries`. */
export function buildPrepareData(
  getTable: <Kind extends EntryKind>(kind: Kind) => EntryTable<Kind>,
): PrepareData {
  const editTimes = {} as PrepareData['editTimes'];
  function collectValues<Kind extends EntryKind>(kind: Kind): Map<string, EntryValues[Kind]> {
    const entries = [...getTable(kind)];
    editTimes[kind] = Object.fromEntries(
      entries.flatMap(([id, { editTime }]) => (editTime > 0 ? [[id, editTime]] : [])),
    );
    return new Map(
      entries.flatMap(([id, { value }]) => (value === undefined ? [] : [[id, value]])),
    );
  }

  const notes = collectValues('note');
  const dates = collectValues('date');
  const details = [...notes.keys(), ...dates.keys()].map((id): [string, ItemDetails] => [
    id,
    { ...EMPTY_DETAILS, ...dates.get(id), note: notes.get(id) ?? '' },
  ]);
  return {
    household: { ...DEFAULT_HOUSEHOLD, ...Object.fromEntries(collectValues('household')) },
    ticks: Object.fromEntries(collectValues('tick')),
    quantities: Object.fromEntries(collectValues('quantity')),
    details: Object.fromEntries(details),
    ownItems: [...collectValues('ownItem').values()],
    plan: { ...EMPTY_PLAN, ...Object.fromEntries(collectValues('plan')) },
    contacts: [...collectValues('contact').values()],
    editTimes,
  };
}

function findChangedIds(previous: PrepareData, next: PrepareData, kind: EntryKind): string[] {
  const { field, listValues } = ENTRY_SOURCES[kind];
  if (previous[field] === next[field]) return [];
  const previousValues = new Map<string, unknown>(listValues(previous));
  const nextValues = new Map<string, unknown>(listValues(next));
  return [...new Set([...previousValues.keys(), ...nextValues.keys()])].filter(
    (id) => !isEqual(previousValues.get(id), nextValues.get(id)),
  );
}

/** Returns `next` with `now` as the edit time of each entry that differs from `previous`. */
export function recordEditTimes(
  previous: PrepareData,
  next: PrepareData,
  now: number,
): PrepareData {
  const editTimes = { ...next.editTimes };
  for (const kind of ENTRY_KINDS) {
    const times = editTimes[kind];
    // An edit is always later than the one it replaces, even if that came from a fast clock.
    const newTimes = findChangedIds(previous, next, kind).map((id) => [
      id,
      Math.max(now, (times[id] ?? 0) + 1),
    ]);
    if (newTimes.length > 0) editTimes[kind] = { ...times, ...Object.fromEntries(newTimes) };
  }
  return { ...next, editTimes };
}
