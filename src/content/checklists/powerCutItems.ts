import type { ItemDefinition } from '../types';

export const POWER_CUT_ITEMS: readonly ItemDefinition[] = [
  {
    id: 'warm-clothes-and-bedding',
    need: 'warmth',
    title: {
      sv: 'Varma kläder, filtar och sovsäckar',
      en: 'Warm clothes, blankets and sleeping bags',
    },
    hint: {
      sv: 'Ylleplagg, mössa, vantar, tjocka sockor och liggunderlag.',
      en: 'Woollens, a hat, mittens, thick socks and a sleeping mat.',
    },
    amountKind: 'perPerson',
    isEssential: true,
  },
  {
    id: 'backup-heater',
    need: 'warmth',
    title: { sv: 'Värmekälla som inte kräver el', en: 'Heating that needs no electricity' },
    hint: {
      sv: 'Ved-, fotogen- eller gasolkamin med bränsle. Följ anvisningarna.',
      en: 'A wood stove, or a paraffin or LPG heater, with fuel. Follow its instructions.',
    },
    hasFlameWarning: true,
  },
  {
    id: 'radio',
    need: 'communication',
    title: { sv: 'Radio med batteri, vev eller solceller', en: 'Battery, wind-up or solar radio' },
    hint: {
      sv: 'Så att du hör P4 när el och internet ligger nere.',
      en: 'So that you can hear P4 when power and internet are down.',
    },
    isEssential: true,
  },
  {
    id: 'power-bank',
    need: 'communication',
    title: { sv: 'Laddad powerbank och billaddare', en: 'Charged power bank and car charger' },
    hint: {
      sv: 'Håller mobilen igång. Ladda fullt när oväder väntas.',
      en: 'Keeps your phone going. Top it up when bad weather is forecast.',
    },
  },
  {
    id: 'torch',
    keywords: { en: 'flashlight' },
    need: 'light',
    title: { sv: 'Ficklampa och pannlampa', en: 'Torch and head torch' },
    hint: {
      sv: 'Ger ljus utan el och utan öppen låga.',
      en: 'Light without mains power or a flame.',
    },
    isEssential: true,
  },
  {
    id: 'spare-batteries',
    need: 'light',
    title: { sv: 'Extra batterier', en: 'Spare batteries' },
    hint: { sv: 'Till både radion och lamporna.', en: 'For both the radio and the torches.' },
  },
  {
    id: 'candles',
    need: 'light',
    title: { sv: 'Stearinljus, värmeljus och tändstickor', en: 'Candles, tea lights and matches' },
    hint: {
      sv: 'Ställ dem glest i brandsäkra hållare, långt från gardiner.',
      en: 'Stand them apart in fireproof holders, far from curtains.',
    },
    hasFlameWarning: true,
  },
  {
    id: 'camping-stove',
    need: 'food',
    title: { sv: 'Stormkök och bränsle', en: 'Camping stove with fuel' },
    hint: {
      sv: 'För att laga mat och koka vatten. Använd det helst utomhus.',
      en: 'For hot meals and boiling water. Best used outdoors.',
    },
    hasFlameWarning: true,
  },
  {
    id: 'fire-protection',
    need: 'safety',
    title: { sv: 'Brandsläckare och brandvarnare', en: 'Fire extinguisher and smoke alarm' },
    hint: {
      sv: 'Ha släckaren till hands och testa att varnaren fungerar.',
      en: 'Have the extinguisher at hand and test the alarm.',
    },
  },
  {
    id: 'help-points',
    keywords: { sv: 'var finns hjälp', en: 'where get help' },
    need: 'safety',
    title: { sv: 'Ta reda på var hjälpen finns', en: 'Find out where to get help' },
    hint: {
      sv: 'Närmaste brandstation, och var kommunen ordnar trygghetspunkt och dricksvatten.',
      en: 'Your nearest fire station, and where the municipality sets up safety points and water.',
    },
    isTask: true,
  },
];
