import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  titles: {
    issued: '{{label}}: {{places}}',
    updated: 'Uppdatering – {{label}}: {{places}}',
    ended: 'Gäller inte längre – {{label}}: {{places}}',
    partlyEnded: 'En varning har upphört, men en annan gäller fortfarande: {{places}}',
  },
  channels: { vma: 'VMA', weather: 'Vädervarningar', quiet: 'Tysta meddelanden' },
  limits:
    'När Varsko är stängd bestämmer telefonen när appen får kontrollera: inte oftare än var 15:e minut, och kontroller kan bli sena eller utebli. Utomhuslarmet, Sveriges Radio P4 och SE-Alert gäller alltid i första hand.',
  settings: {
    title: 'Notiser',
    denied: 'Notiser är avstängda för Varsko, så appen kan inte varna dig.',
    undetermined: 'Varsko kan inte varna dig förrän du tillåter notiser.',
    allow: 'Tillåt notiser',
    vma: 'VMA',
    vmaText: 'Viktigt meddelande till allmänheten. Rekommenderas alltid.',
    push: 'Pushmeddelanden',
    pushStates: {
      pending: 'Registrerar…',
      registered: 'Registrerad',
      unregistered: 'Inte registrerad, eftersom alla notiser är avstängda',
      failed: 'Registreringen misslyckades. Varsko försöker igen vid nästa start.',
    },
    weatherLevel: 'Vädervarningar',
    thresholds: { orange: 'Orange och röd', red: 'Bara röd', off: 'Av' },
    hazards: {
      wind: 'Vind',
      rain: 'Regn',
      snow: 'Snö',
      slippery: 'Halka',
      wildfire: 'Brandrisk',
      heat: 'Höga temperaturer',
      other: 'Övrigt, till exempel översvämning',
    },
  },
  selfCheck: {
    title: 'Blir jag varnad?',
    subtitle: 'Kontrollera att varningar kan nå dig',
    passed: 'OK',
    failed: 'Behöver ses över',
    permission: 'Tillåtelse att visa notiser',
    permissionGranted: 'Varsko får visa notiser.',
    channelsBlocked: 'Avstängt i telefonens inställningar: {{channels}}.',
    vma: 'Notiser om VMA',
    vmaOn: 'Påslagna.',
    vmaOff: 'Avstängda, så du får ingen notis vid ett VMA.',
    turnOn: 'Slå på',
    areas: 'Bevakade områden',
    noAreas:
      'Inget eget område. Du får alla VMA i Sverige, men inga vädervarningar för platsen där du är.',
    background: 'Kontroller i bakgrunden',
    backgroundAllowed: 'Tillåtna och igång.',
    backgroundUnconfirmed:
      'Inte bekräftat. Se i telefonens inställningar att Varsko får köras i bakgrunden.',
    backgroundBlocked: 'Inte tillåtna, så Varsko kan bara varna dig när appen är öppen.',
    lastCheck: 'Senaste kontroll i bakgrunden',
    noCheck: 'Ingen än.',
    lastCheckRemedy:
      'Låt Varsko ligga i bakgrunden i stället för att stänga appen, och undanta den från batterisparläget.',
    sources: 'Senaste lyckade hämtning',
    checkNow: 'Kontrollera nu',
    shareLog: 'Dela felloggen',
    shareLogText:
      'Tekniska fel sedan appen startade. Den innehåller varken din plats eller något du har skrivit.',
    sendTest: 'Skicka en testnotis',
    testSent: 'Skickad. Om du inte hörde den, kontrollera volymen och Stör ej.',
    notificationTitle: 'TEST: notis från Varsko',
    notificationBody: 'Det här är ingen varning. Ett riktigt VMA kommer på samma sätt.',
  },
};
