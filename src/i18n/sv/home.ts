import type { home as english } from '../en/home';

export const home: typeof english = {
  siren: 'Jag hör en siren',
  powerCut: 'Strömavbrott',
  sirenTest: {
    title: 'Sirenerna testas i dag klockan 15.00',
    text: 'Du behöver inte göra något vid testet. Hör du en siren vid någon annan tid är det på riktigt.',
    besideVma: 'Det VMA som gäller nu är på riktigt och ingår inte i testet.',
  },
  sirenScreen: {
    notPublished:
      'Ett VMA kanske inte har publicerats här än. Lita på sirenen och lyssna på Sveriges Radio P4.',
    readVma: 'Läs VMA för ditt område',
    airRaid: 'Korta, täta stötar? Ta skydd genast.',
    longTones: 'Långa toner med pauser',
    whichSignal: 'Vilken signal är det?',
  },
  outage: {
    radio: 'Din P4-frekvens: {{frequency}}',
    safetyPoint: 'Din trygghetspunkt: {{place}}',
    plan: 'Hushållets plan',
    planText: 'Radiofrekvens, trygghetspunkt, mötesplats och kontakter',
  },
};
