import { combineSlices, createAction, type Reducer } from '@reduxjs/toolkit';

import { placesSchema, placesSlice } from './slices/placesSlice';
import { prepareReducer, prepareSchema } from './slices/prepareSlice';
import { readMarksSchema, readMarksSlice } from './slices/readMarksSlice';
import { settingsSchema, settingsSlice } from './slices/settingsSlice';
import { createStoredObject } from './storedSchemas';

const combinedReducer = combineSlices(settingsSlice, placesSlice, readMarksSlice, {
  prepare: prepareReducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

const rootSchema = createStoredObject({
  settings: settingsSchema,
  places: placesSchema,
  readMarks: readMarksSchema,
  prepare: prepareSchema,
});

export function parseRootState(stored: unknown): RootState {
  return rootSchema.parse(stored);
}

export const resetUserData = createAction('resetUserData');
/** Replaces whole slices, without recording edit times. */
export const replaceUserData = createAction<Partial<RootState>>('replaceUserData');

export const rootReducer: Reducer<RootState> = (state, action) => {
  if (replaceUserData.match(action))
    return { ...combinedReducer(state, action), ...action.payload };
  return combinedReducer(resetUserData.match(action) ? undefined : state, action);
};
