import { createSlice, nanoid, type PayloadAction, type Reducer } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { isCalendarDate } from '@/domain/prepare/calendarDate';
import {
  DATE_KINDS,
  EMPTY_DETAILS,
  GUIDE_IDS,
  type ItemDetails,
  type OwnItem,
} from '@/domain/prepare/checklist';
import { type PrepareData, recordEditTimes } from '@/domain/prepare/entries';
import {
  DEFAULT_HOUSEHOLD,
  HOME_KINDS,
  type Household,
  HOUSEHOLD_RANGES,
  type HouseholdCount,
} from '@/domain/prepare/household';
import { createTick, type ItemEdit } from '@/domain/prepare/itemEdits';
import { MAX_CONTACTS, MAX_OWN_ITEMS } from '@/domain/prepare/limits';
import { type Contact, type Plan, PLAN_FIELDS, PLAN_ITEM_IDS } from '@/domain/prepare/plan';
import { createListField, textField, timestampSchema } from '@/domain/schemas/fieldSchemas';
import { toTimestamp } from '@/domain/time/timestamps';

import { getActionTime } from '../actionTime';
import { createStoredObject, createStoredRecord } from '../storedSchemas';

/** The prefix keeps these ids apart from those of bundled items. */
export const createOwnItemId = () => `own-${nanoid()}`;
export const createContactId = () => `contact-${nanoid()}`;

function createCountField(name: HouseholdCount) {
  const { min, max } = HOUSEHOLD_RANGES[name];
  return z.number().int().min(min).max(max).catch(DEFAULT_HOUSEHOLD[name]);
}

const answerField = z.boolean().catch(false);
const quantitySchema = z.number().nonnegative().finite();
const editTimesField = createStoredRecord(z.number().int().positive().safe());

export const prepareSchema = createStoredObject({
  household: createStoredObject({
    adults: createCountField('adults'),
    children: createCountField('children'),
    infants: createCountField('infants'),
    pets: createCountField('pets'),
    days: createCountField('days'),
    homeKind: z.enum(HOME_KINDS).nullable().catch(null),
    hasWell: answerField,
    hasCar: answerField,
    hasRegularMedicine: answerField,
    hasChilledMedicine: answerField,
    hasCareAlarm: answerField,
    hasPoweredAid: answerField,
    isConfirmed: answerField,
  }),
  ticks: createStoredRecord(
    z.object({
      checkedAt: timestampSchema
        .refine((timestamp) => !Number.isNaN(Date.parse(timestamp)))
        .catch(() => toTimestamp(Date.now())),
      quantity: quantitySchema.nullable().catch(null),
    }),
  ),
  quantities: createStoredRecord(quantitySchema),
  details: createStoredRecord(
    z.object({
      note: textField,
      date: z
        .string()
        .refine((text) => isCalendarDate(text))
        .nullable()
        .catch(null),
      dateKind: z.enum(DATE_KINDS).catch('checkBy'),
    }),
  ),
  ownItems: createListField(
    z.object({
      id: z.string().startsWith('own-').catch(createOwnItemId),
      guideId: z.enum(GUIDE_IDS).catch('crisis'),
      title: textField,
    }),
  ),
  plan: createStoredObject({
    meetingPlace: textField,
    backupMeetingPlace: textField,
    fireStation: textField,
    safetyPoint: textField,
    radioFrequency: textField,
    notes: textField,
  }),
  contacts: createListField(
    z.object({ id: z.string().catch(createContactId), name: textField, phoneNumber: textField }),
  ),
  editTimes: createStoredObject({
    household: editTimesField,
    tick: editTimesField,
    quantity: editTimesField,
    note: editTimesField,
    date: editTimesField,
    ownItem: editTimesField,
    plan: editTimesField,
    contact: editTimesField,
  }),
});

/** Everything that undoing a deletion puts back. */
interface OwnItemSnapshot {
  item: OwnItem;
  index: number;
  records: ItemEdit;
}

function upsertEntry<Entry extends { id: string }>(list: Entry[], entry: Entry, maxLength: number) {
  const index = list.findIndex(({ id }) => id === entry.id);
  if (index >= 0) list[index] = entry;
  else if (list.length < maxLength) list.push(entry);
}

/** Undefined leaves the value as it is, and null removes it. */
function updateRecord<Value>(record: Record<string, Value>, id: string, value?: Value | null) {
  if (value === null) delete record[id];
  else if (value !== undefined) record[id] = value;
}

function normalizeDetails(details: ItemDetails): ItemDetails | null {
  if (details.date) return details;
  return details.note ? { ...EMPTY_DETAILS, note: details.note } : null;
}

function applyItemEdit(state: PrepareData, { itemId, tick, quantity, details }: ItemEdit) {
  updateRecord(state.ticks, itemId, tick);
  updateRecord(state.quantities, itemId, quantity);
  updateRecord(state.details, itemId, details && normalizeDetails(details));
}

const initialState: PrepareData = prepareSchema.parse(undefined);

const prepareSlice = createSlice({
  name: 'prepare',
  initialState,
  reducers: {
    updateHousehold({ household }, { payload }: PayloadAction<Partial<Household>>) {
      Object.assign(household, payload);
    },
    editItems(state, { payload: edits }: PayloadAction<ItemEdit[]>) {
      for (const edit of edits) applyItemEdit(state, edit);
    },
    clearTicks({ ticks }, { payload: itemIds }: PayloadAction<string[]>) {
      for (const itemId of itemIds) delete ticks[itemId];
    },
    saveOwnItem({ ownItems }, { payload: item }: PayloadAction<OwnItem>) {
      upsertEntry(ownItems, item, MAX_OWN_ITEMS);
    },
    removeOwnItem(state, { payload: itemId }: PayloadAction<string>) {
      state.ownItems = state.ownItems.filter(({ id }) => id !== itemId);
      applyItemEdit(state, { itemId, tick: null, quantity: null, details: null });
    },
    restoreOwnItem(state, { payload }: PayloadAction<OwnItemSnapshot>) {
      const { item, index, records } = payload;
      if (state.ownItems.some(({ id }) => id === item.id)) return;
      state.ownItems.splice(index, 0, item);
      applyItemEdit(state, records);
    },
    updatePlan({ plan, ticks }, action: PayloadAction<Partial<Plan>>) {
      for (const field of PLAN_FIELDS) {
        const value = action.payload[field];
        if (value === undefined) continue;
        const itemId = PLAN_ITEM_IDS[field];
        if (itemId && value) ticks[itemId] = createTick(null, getActionTime(action));
        else if (itemId && plan[field]) delete ticks[itemId];
        plan[field] = value;
      }
    },
    saveContact({ contacts }, { payload: contact }: PayloadAction<Contact>) {
      upsertEntry(contacts, contact, MAX_CONTACTS);
    },
    removeContact(state, { payload: contactId }: PayloadAction<string>) {
      state.contacts = state.contacts.filter(({ id }) => id !== contactId);
    },
    restoreContact({ contacts }, { payload }: PayloadAction<{ contact: Contact; index: number }>) {
      const { contact, index } = payload;
      if (!contacts.some(({ id }) => id === contact.id)) contacts.splice(index, 0, contact);
    },
  },
});

/** Records the time of every edit, which a merge with another phone's data needs. */
export const prepareReducer: Reducer<PrepareData> = (state = initialState, action) => {
  const nextState = prepareSlice.reducer(state, action);
  return nextState === state ? state : recordEditTimes(state, nextState, getActionTime(action));
};

export const {
  updateHousehold,
  editItems,
  clearTicks,
  saveOwnItem,
  removeOwnItem,
  restoreOwnItem,
  updatePlan,
  saveContact,
  removeContact,
  restoreContact,
} = prepareSlice.actions;
