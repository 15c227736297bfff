import type { ItemDefinition } from '../types';

const FLAT_FUEL_LIMITS = {
  sv: 'I en lägenhet får en behållare rymma högst 5 liter gasol eller 10 liter brandfarlig vätska. Inget bränsle får stå i vinds- eller källarförråd.',
  en: 'In a flat, a container may hold at most 5 litres of LPG or 10 litres of flammable liquid. No fuel may be kept in an attic or cellar store.',
};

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
      sv: `Ved-, fotogen- eller gasolkamin med bränsle. Följ anvisningarna. ${FLAT_FUEL_LIMITS.sv}`,
      en: `A wood stove, or a paraffin or LPG heater, with fuel. Follow its instructions. ${FLAT_FUEL_LIMITS.en}`,
    },
    variants: {
      flat: {
        title: { sv: 'Ett sätt att hålla ett rum varmt', en: 'A way to keep one room warm' },
        hint: {
          sv: `Välj ett rum med få fönster, och ha filtar och mattor till det. En kamin kräver ventilation. ${FLAT_FUEL_LIMITS.sv}`,
          en: `Pick a room with few windows, and have blankets and rugs for it. A heater needs ventilation. ${FLAT_FUEL_LIMITS.en}`,
        },
      },
      house: {
        hint: {
          sv: 'Sotad vedkamin, eller fotogen- eller gasolkamin, med bränsle. Följ anvisningarna. Inomhus får en dunk rymma högst 10 liter. Förvara inget bränsle på vinden och ingen gasol i källaren.',
          en: 'A swept wood stove, or a paraffin or LPG heater, with fuel. Follow its instructions. Indoors, a can may hold at most 10 litres. Keep no fuel in the attic and no LPG in the cellar.',
        },
      },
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
    variants: {
      flat: {
        hint: {
          sv: `För att laga mat och koka vatten, helst utomhus. ${FLAT_FUEL_LIMITS.sv}`,
          en: `For hot meals and boiling water, ideally outdoors. ${FLAT_FUEL_LIMITS.en}`,
        },
      },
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
    parts: [
      {
        id: 'smoke-alarm',
        title: { sv: 'Brandvarnare', en: 'Smoke alarm' },
        hint: {
          sv: 'Minst en per våning. Testa den en gång i månaden.',
          en: 'At least one on each floor. Test it once a month.',
        },
      },
      {
        id: 'fire-extinguisher',
        title: { sv: 'Brandsläckare', en: 'Fire extinguisher' },
        hint: {
          sv: '6 kg pulver, helst vid ytterdörren.',
          en: '6 kg of powder, ideally by the front door.',
        },
      },
    ],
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
