import type { transfer as english } from '../en/transfer';

export const transfer: typeof english = {
  title: 'Dela och flytta',
  summary: 'En kopia till en partners telefon, eller till en ny',
  intro:
    'Varsko har inget konto och ingen säkerhetskopia i molnet. Spara en kopia, skicka filen som du vill och öppna den i den andra telefonen.',
  save: 'Spara en kopia',
  saveText:
    'En fil med dina checklistor, planen, platser och inställningar. Den innehåller dina kontakter och deras telefonnummer, och alla som har filen kan läsa den.',
  saved: 'Sparad som {{name}}',
  open: 'Öppna en kopia',
  openText:
    'Du ser först vad som skulle ändras. Det som bara finns i den här telefonen blir kvar, och där båda har ändrat gäller den senaste ändringen.',
  restoreText: 'Ny telefon? Ta med checklistor, plan, platser och inställningar.',
  merged: 'Kopian har lagts till i den här telefonen.',
  refused: 'Inget har ändrats',
  problems: {
    notOurs: 'Filen är inte en kopia från Varsko. Leta efter ett namn som börjar med ”varsko”.',
    damaged: 'Kopian är skadad. Spara en ny i den andra telefonen.',
    newerVersion: 'Kopian kommer från en nyare version av Varsko. Uppdatera appen och försök igen.',
    tooLarge: 'Filen är över 5 MB, vilket är för stort för en kopia från Varsko.',
    tooMuchData:
      'Kopian innehåller mer än Varsko kan spara utöver det som finns här. Ta först bort några saker eller långa anteckningar.',
    unreadable: 'Filen gick inte att läsa. Ladda ner den till telefonen och försök igen.',
  },
  preview: {
    title: 'Det här skulle ändras',
    added: 'Nytt i den här telefonen',
    changed: 'Ändras av kopian',
    previous: 'Nu: {{text}}',
    next: 'Blir: {{text}}',
    ticked: 'Avbockad',
    notTicked: 'Inte avbockad',
    deleted: 'Borttaget i den andra telefonen',
    applyDeletions: 'Ta bort här också',
    willKeep: 'Du behåller: {{names}}',
    willDelete: 'Tas bort: {{names}}',
    cleared: 'Töms',
    settings: 'Platser och inställningar',
    nothingNewTitle: 'Inget nytt',
    nothingNew:
      'Den här telefonen har redan allt som finns i kopian, eller en senare ändring av det.',
    merge: 'Slå ihop',
    restore: 'Återställ',
  },
};
