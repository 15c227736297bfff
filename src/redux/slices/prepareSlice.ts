import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { isCalendarDate } from '@/domain/prepare/calendarDate';
import {
  DATE_KINDS,
  GUIDE_IDS,
  type ItemDetails,
  type OwnItem,
  type Tick,
} from '@/domain/prepare/checklist';
import { type Household, HOUSEHOLD_RANGES, type HouseholdCount } from '@/domain/prepare/household';
import { MAX_CONTACTS, MAX_OWN_ITEMS } from '@/domain/prepare/limits';
import type { Contact, Plan } from '@/domain/prepare/plan';
import { createListField, textField, timestampSchema } from '@/domain/schemas/fieldSchemas';
import { toTimestamp } from '@/domain/time/timestamps';

import { createStoredObject, createStoredRecord } from '../storedSchemas';

/** The prefix keeps these ids apart from those of bundled items. */
export const createOwnItemId = () => `own-${nanoid()}`;
export const createContactId = () => `contact-${nanoid()}`;

function createCountField(name: HouseholdCount) {
  const { min, max } = HOUSEHOLD_RANGES[name];
  return z.number().int().min(min).max(max).catch(min);
}

export const prepareSchema = createStoredObject({
  household: createStoredObject({
    adults: createCountField('adults'),
    children: createCountField('children'),
    infants: createCountField('infants'),
    pets: createCountField('pets'),
    days: createCountField('days'),
    hasRegularMedicine: z.boolean().catch(false),
  }),
  ticks: createStoredRecord(
    z.object({
      checkedAt: timestampSchema
        .refine((timestamp) => !Number.isNaN(Date.parse(timestamp)))
        .catch(() => toTimestamp(Date.now())),
      quantity: z.number().nullable().catch(null),
    }),
  ),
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
});

/** Everything that undoing a deletion puts back. */
interface OwnItemSnapshot {
  item: OwnItem;
  index: number;
  tick: Tick | undefined;
  details: ItemDetails | undefined;
}

function upsertEntry<Entry extends { id: string }>(list: Entry[], entry: Entry, maxLength: number) {
  const index = list.findIndex(({ id }) => id === entry.id);
  if (index >= 0) list[index] = entry;
  else if (list.length < maxLength) list.push(entry);
}

export const prepareSlice = createSlice({
  name: 'prepare',
  initialState: prepareSchema.parse(undefined),
  reducers: {
    updateHousehold({ household }, { payload }: PayloadAction<Partial<Household>>) {
      Object.assign(household, payload);
    },
    setTick({ ticks }, { payload }: PayloadAction<{ itemId: string; tick: Tick | undefined }>) {
      if (payload.tick) ticks[payload.itemId] = payload.tick;
      else delete ticks[payload.itemId];
    },
    clearTicks({ ticks }, { payload: itemIds }: PayloadAction<string[]>) {
      for (const itemId of itemIds) delete ticks[itemId];
    },
    saveItemDetails({ details }, { payload }: PayloadAction<{ itemId: string } & ItemDetails>) {
      const { itemId, ...entry } = payload;
      if (entry.note || entry.date) details[itemId] = entry;
      else delete details[itemId];
    },
    saveOwnItem({ ownItems }, { payload: item }: PayloadAction<OwnItem>) {
      upsertEntry(ownItems, item, MAX_OWN_ITEMS);
    },
    removeOwnItem(state, { payload: itemId }: PayloadAction<string>) {
      state.ownItems = state.ownItems.filter(({ id }) => id !== itemId);
      delete state.ticks[itemId];
      delete state.details[itemId];
    },
    restoreOwnItem(state, { payload }: PayloadAction<OwnItemSnapshot>) {
      const { item, index, tick, details } = payload;
      if (state.ownItems.some(({ id }) => id === item.id)) return;
      state.ownItems.splice(index, 0, item);
      if (tick) state.ticks[item.id] = tick;
      if (details) state.details[item.id] = details;
    },
    updatePlan({ plan }, { payload }: PayloadAction<Partial<Plan>>) {
      Object.assign(plan, payload);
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

export const {
  updateHousehold,
  setTick,
  clearTicks,
  saveItemDetails,
  saveOwnItem,
  removeOwnItem,
  restoreOwnItem,
  updatePlan,
  saveContact,
  removeContact,
  restoreContact,
} = prepareSlice.actions;
