import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  area: 'Ditt område',
  appearance: 'Utseende',
  theme: 'Tema',
  themes: { system: 'Som telefonen', light: 'Ljust', dark: 'Mörkt' },
  language: 'Språk',
  languages: { system: 'Som telefonen', sv: 'Svenska', en: 'English' },
  about: 'Om Varsko',
  version: 'Version {{version}}',
  independence:
    'Varsko är en fristående app. Informationen är officiell, men ingen myndighet driver eller står bakom appen.',
  clear: {
    action: 'Radera lokala data',
    title: 'Vill du radera alla lokala data?',
    message:
      'Dina inställningar, platser, checklistor, hushållets plan och sparade händelser tas bort från telefonen. Det går inte att ångra.',
    confirm: 'Radera allt',
  },
  sources: {
    title: 'Källor och licenser',
    crisis: 'VMA och krisnyheter. Öppna data som får användas när källan anges.',
    weather: 'Vädervarningar, som visas oförändrade enligt SMHI:s villkor för varningar.',
    traffic: 'Trafik och väglag. CC0.',
    police: 'Polishändelser. Öppna data från Polismyndigheten.',
    shelters: 'Skyddsrumsregistret. Öppna data.',
    boundaries: 'Kommungränser. CC0.',
    codes: 'Namn och koder för kommuner och län.',
    towns: 'Orters namn och läge, i vårt urval och med våra rättelser. CC BY 4.0.',
    font: 'Typsnitt. SIL Open Font License 1.1.',
    icons: 'Ikoner. MIT-licens.',
  },
  privacy: {
    title: 'Integritet',
    mapPolicy: 'Googles integritetspolicy',
  },
};
