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
    locationTitle: 'Your location',
    locationText:
      'It is used only while the app is open and is never sent or saved. The phone remembers just the municipality, for background checks.',
    sourcesTitle: 'The authorities',
    sourcesText:
      'Varsko asks each source for the whole country and filters on the phone. Like any website, a source sees your IP address.',
    mapTitle: 'The map',
    mapText:
      'Google draws the map and sees the area you view. A map opens on your home municipality, an event or all of Sweden, and goes to your position only when you tap “My location”.',
    mapPolicy: 'Google’s privacy policy',
    storageTitle: 'What you enter',
    storageText:
      'Places, checklists and your household plan stay on this phone and are left out of cloud backups. They leave it only in a copy, text or print-out that you make yourself. There is no account, advertising or analytics.',
  },
};
