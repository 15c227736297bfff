export const settings = {
  area: 'Your area',
  appearance: 'Appearance',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languages: { system: 'System', sv: 'Svenska', en: 'English' },
  about: 'About Varsko',
  version: 'Version {{version}}',
  independence:
    'Varsko is an independent app. The data is official, but no authority runs or endorses the app.',
  clear: {
    action: 'Clear local data',
    title: 'Clear all local data?',
    message:
      'Your settings, places, checklists, household plan and saved events are deleted from this phone. This cannot be undone.',
    confirm: 'Clear everything',
  },
  sources: {
    title: 'Sources and licences',
    crisis: 'VMA and crisis news. Open data, used with the source named.',
    weather: 'Weather warnings, shown unchanged under SMHI’s terms for warnings.',
    traffic: 'Traffic and road conditions. CC0.',
    police: 'Police events. Open data from Polismyndigheten.',
    shelters: 'The shelter register. Open data.',
    boundaries: 'Municipality boundaries. CC0.',
    codes: 'Names and codes of municipalities and counties.',
    towns: 'Names and positions of towns, selected and corrected by us. CC BY 4.0.',
    font: 'Typeface. SIL Open Font License 1.1.',
    icons: 'Icons. MIT License.',
  },
  privacy: {
    title: 'Privacy',
    mapPolicy: 'Google’s privacy policy',
  },
};
