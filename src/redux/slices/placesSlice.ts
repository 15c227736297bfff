import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { type FollowedPlace, MAX_FOLLOWED_PLACES } from '@/domain/places/userArea';
import { createListField, timestampSchema } from '@/domain/schemas/fieldSchemas';
import type { Timestamp } from '@/domain/time/timestamps';

import { createStoredObject, municipalityCodeSchema } from '../storedSchemas';

export const placesSchema = createStoredObject({
  /** The municipalities of the last position fix. The position itself is never stored. */
  lastKnownCodes: createListField(municipalityCodeSchema),
  lastKnownAt: timestampSchema.nullable().catch(null),
  followedPlaces: createListField(
    z.object({
      municipalityCode: municipalityCodeSchema,
      label: z.string().catch(''),
      notify: z.boolean().catch(true),
    }),
  ),
});

export const placesSlice = createSlice({
  name: 'places',
  initialState: placesSchema.parse(undefined),
  reducers: {
    setLastKnownArea(
      places,
      { payload }: PayloadAction<{ codes: string[]; time: Timestamp | null }>,
    ) {
      const { codes, time } = payload;
      places.lastKnownAt = time;
      if (codes.join() !== places.lastKnownCodes.join()) places.lastKnownCodes = codes;
    },
    saveFollowedPlace({ followedPlaces }, { payload: place }: PayloadAction<FollowedPlace>) {
      const index = followedPlaces.findIndex(
        ({ municipalityCode }) => municipalityCode === place.municipalityCode,
      );
      if (index >= 0) followedPlaces[index] = place;
      else if (followedPlaces.length < MAX_FOLLOWED_PLACES) followedPlaces.push(place);
    },
    removeFollowedPlace(places, { payload: code }: PayloadAction<string>) {
      places.followedPlaces = places.followedPlaces.filter(
        ({ municipalityCode }) => municipalityCode !== code,
      );
    },
  },
});

export const { setLastKnownArea, saveFollowedPlace, removeFollowedPlace } = placesSlice.actions;
