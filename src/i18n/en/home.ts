export const home = {
  siren: 'I hear a siren',
  powerCut: 'Power cut',
  sirenTest: {
    title: 'The sirens are tested today at 15:00',
    text: 'You need not act on the test. A siren at any other time is real.',
    besideVma: 'The VMA in force is real, and is not part of the test.',
  },
  sirenScreen: {
    notPublished:
      'A VMA may not be published here yet. Trust the siren, and listen to Sveriges Radio P4.',
    readVma: 'Read the VMA for your area',
    airRaid: 'Short, fast blasts? Take cover at once.',
    longTones: 'Long tones with pauses',
    whichSignal: 'Which signal is it?',
  },
  outage: {
    radio: 'Your P4 frequency: {{frequency}}',
    safetyPoint: 'Your safety point: {{place}}',
    plan: 'Household plan',
    planText: 'Radio frequency, safety point, meeting place and contacts',
  },
};
