import type { PhoneNumber } from './types';

export const EMERGENCY_NUMBER = '112';

export const PHONE_NUMBERS: readonly PhoneNumber[] = [
  {
    number: EMERGENCY_NUMBER,
    purpose: {
      sv: 'Nödnummer. Bara vid akut fara för liv, egendom eller miljö.',
      en: 'Emergencies only: life, property or the environment is in immediate danger.',
    },
  },
  {
    number: '113 13',
    purpose: {
      sv: 'Få eller lämna information om en större olycka eller kris.',
      en: 'Get or give information about a major accident or crisis.',
    },
  },
  {
    number: '114 14',
    purpose: {
      sv: 'Polisen, för ärenden som inte är akuta.',
      en: 'The police, for matters that are not urgent.',
    },
  },
  {
    number: '1177',
    purpose: {
      sv: 'Sjukvårdsrådgivning dygnet runt, när det inte är akut.',
      en: 'Medical advice day and night, unless it is an emergency.',
    },
  },
];
