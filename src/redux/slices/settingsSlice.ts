import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { WEATHER_THRESHOLDS } from '@/domain/alerts/preferences';
import { EVENT_KINDS, HAZARDS, SEVERITIES } from '@/domain/events/event';
import { COUNTRY_CODE, findCounty } from '@/domain/places/municipalities';
import { createListField } from '@/domain/schemas/fieldSchemas';
import { LANGUAGES } from '@/domain/text/language';

import { createStoredObject, municipalityCodeSchema } from '../storedSchemas';

export const THEME_OPTIONS = ['system', 'light', 'dark'] as const;
export const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

export const settingsSchema = createStoredObject({
  isOnboarded: z.boolean().catch(false),
  homeMunicipality: municipalityCodeSchema.nullable().catch(null),
  useLocation: z.boolean().catch(true),
  theme: z.enum(THEME_OPTIONS).catch('system'),
  language: z.enum(LANGUAGE_OPTIONS).catch('system'),
  notifyVma: z.boolean().catch(true),
  notifyNews: z.boolean().catch(true),
  notifyReview: z.boolean().catch(true),
  notifyWeatherMinLevel: z.enum(WEATHER_THRESHOLDS).catch('orange'),
  notifyHazards: z.array(z.enum(HAZARDS)).catch([...HAZARDS]),
  mapFilters: createStoredObject({
    // Hidden and not shown kinds are stored, so that a kind added later is visible.
    hiddenKinds: createListField(z.enum(EVENT_KINDS)),
    minSeverity: z.enum(SEVERITIES).catch('info'),
    showsShelters: z.boolean().catch(true),
  }),
  /** A county code, the country code, or null for the user's own county. */
  policeRegion: z
    .string()
    .refine((code) => code === COUNTRY_CODE || findCounty(code))
    .nullable()
    .catch(null),
  offersHouseholdQuestions: z.boolean().catch(true),
  /** The contacts that were last chosen for "I'm OK". */
  okRecipientIds: createListField(z.string()),
});

export type Settings = z.output<typeof settingsSchema>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse(undefined),
  reducers: {
    updateSettings: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
});

export const { updateSettings } = settingsSlice.actions;
