import type { LocalizedText } from '@/domain/prepare/localizedText';
import type { SignalPattern } from '@/domain/prepare/sirens';

import type { Advice } from './types';

export interface Signal {
  id: 'vma' | 'emergency-alarm' | 'air-raid' | 'all-clear';
  name: LocalizedText;
  pattern: SignalPattern;
  /** The pattern in words. */
  sound: LocalizedText;
  meaning: LocalizedText;
  points: readonly LocalizedText[];
}

export const SIGNALS: readonly Signal[] = [
  {
    id: 'vma',
    name: { sv: 'Viktigt meddelande (VMA)', en: 'Important announcement (VMA)' },
    pattern: { toneSeconds: 7, silenceSeconds: 14, totalSeconds: 120 },
    sound: {
      sv: '7 sekunders ton och 14 sekunders tystnad, 6 gånger på 2 minuter.',
      en: 'A 7-second tone and 14 seconds of silence, 6 times in 2 minutes.',
    },
    meaning: {
      sv: 'Omedelbar fara för liv eller hälsa.',
      en: 'Life or health is in immediate danger.',
    },
    points: [
      {
        sv: 'Har du inte fått andra instruktioner: gå in och stäng dörrar, fönster och om möjligt ventilationen. Lyssna på P4.',
        en: 'Unless you have been told otherwise, go inside and close doors, windows and, if you can, the ventilation. Listen to P4.',
      },
      {
        sv: 'Ring inte 112 för att få information. Ring 113\u00a013.',
        en: 'Do not call 112 for information. Call 113\u00a013.',
      },
    ],
  },
  {
    id: 'emergency-alarm',
    name: { sv: 'Beredskapslarm', en: 'Emergency alarm' },
    pattern: { toneSeconds: 30, silenceSeconds: 15, totalSeconds: 300 },
    sound: {
      sv: '30 sekunders ton och 15 sekunders tystnad, om och om igen i 5 minuter.',
      en: 'A 30-second tone and 15 seconds of silence, over and over for 5 minutes.',
    },
    meaning: {
      sv: 'Krig eller omedelbar krigsfara. Högsta beredskap råder.',
      en: 'Sweden is at war or in imminent danger of it. The highest alert applies.',
    },
    points: [
      {
        sv: 'Gå in och lyssna på P4. Har du värnplikt eller civilplikt tar du dig genast till platsen i din krigsplaceringsorder. Är du krigsplacerad på jobbet följer du arbetsgivarens besked.',
        en: 'Go inside and listen to P4. If you are in military or civilian service, leave now for the place named in your posting order. If your posting is at work, do as your employer says.',
      },
    ],
  },
  {
    id: 'air-raid',
    name: { sv: 'Flyglarm', en: 'Air raid warning' },
    pattern: { toneSeconds: 2, silenceSeconds: 2, totalSeconds: 60 },
    sound: {
      sv: 'Korta stötar, 2 sekunders ton och 2 sekunders tystnad, i 1 minut.',
      en: 'Short blasts, 2 seconds on and 2 seconds off, for 1 minute.',
    },
    meaning: { sv: 'Ett luftangrepp hotar.', en: 'There is a threat of attack from the air.' },
    points: [
      {
        sv: 'Sök genast skydd i närmaste skyddsrum, källare eller annat skyddande utrymme.',
        en: 'Head straight for the closest shelter, cellar or other place that gives cover.',
      },
    ],
  },
  {
    id: 'all-clear',
    name: { sv: 'Faran över', en: 'All clear' },
    pattern: { toneSeconds: 30, silenceSeconds: 0, totalSeconds: 30 },
    sound: {
      sv: 'En sammanhängande ton i 30 sekunder.',
      en: 'A single steady tone for 30 seconds.',
    },
    meaning: { sv: 'Det är inte längre någon fara.', en: 'There is no longer any danger.' },
    points: [],
  },
];

export const SIREN_ADVICE: Advice = {
  keywords: {
    sv: 'siren, signal, larm, alarm, Hesa Fredrik, tyfon, tuta, tjuter, ljuder, utomhusvarning, beredskapslarm, faran över, test måndag, högt ljud, vad låter, låter ute',
    en: 'siren, signal, alarm, Hesa Fredrik, horn, hooter, wailing, emergency alarm, all clear, test Monday, noise, loud sound',
  },
  sources: [
    'mcf',
    'krisinformation',
    'sosAlarm',
    'parliament',
    'municipalities',
    'brochureSummaries',
  ],
  page: 'sirens',
  points: [
    {
      sv: 'Sirenerna, som kallas Hesa Fredrik, testas klockan 15.00 den första helgfria måndagen i mars, juni, september och december. Först hörs Viktigt meddelande och klockan 15.05 Faran över.',
      en: 'The sirens, known as Hesa Fredrik, are tested at 15:00 in March, June, September and December, on the first Monday that is a working day. The VMA signal comes first, then the all clear at 15:05.',
    },
    {
      sv: 'På många platser finns ingen siren. Du kan också få varningar i apparna från Krisinformation, SOS Alarm, Sveriges Radio och SVT.',
      en: 'In many areas there is no siren. You can also be warned by the apps from Krisinformation, SOS Alarm, Sveriges Radio and SVT.',
    },
  ],
};
