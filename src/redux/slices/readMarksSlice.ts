import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReadMarks } from '@/domain/events/unread';
import { timestampSchema } from '@/domain/schemas/fieldSchemas';

import { createStoredRecord } from '../storedSchemas';

/** Marks outlive their events, so the oldest are dropped past this count. */
const MAX_READ_MARKS = 2000;

export const readMarksSchema = createStoredRecord(timestampSchema);

export const readMarksSlice = createSlice({
  name: 'readMarks',
  initialState: readMarksSchema.parse(undefined),
  reducers: {
    addReadMarks(readMarks, { payload: newMarks }: PayloadAction<ReadMarks>) {
      const olderMarks = Object.entries(readMarks).filter(([eventId]) => !(eventId in newMarks));
      return Object.fromEntries(
        [...olderMarks, ...Object.entries(newMarks)].slice(-MAX_READ_MARKS),
      );
    },
  },
});

export const { addReadMarks } = readMarksSlice.actions;
