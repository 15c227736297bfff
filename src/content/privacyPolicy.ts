import type { LocalizedText } from '@/domain/prepare/localizedText';

export const MAP_PRIVACY_URL = 'https://policies.google.com/privacy';

/** Shown in the app. `scripts/release/generatePrivacyPolicy.ts` writes the stores' copy from it. */
export const PRIVACY_POLICY: readonly { title: LocalizedText; text: LocalizedText }[] = [
  {
    title: { sv: 'Inget konto', en: 'No account' },
    text: {
      sv: 'Varsko har inget konto, ingen egen server, ingen reklam och ingen egen statistikinsamling. Appen skickar inget om dig till sin utgivare.',
      en: 'Varsko has no account, no advertising, and no server or analytics of its own. The app sends nothing about you to its publisher.',
    },
  },
  {
    title: { sv: 'Din plats', en: 'Your location' },
    text: {
      sv: 'Den används bara när appen är öppen och varken skickas eller sparas. Telefonen minns bara kommunen och tidpunkten, för kontroller i bakgrunden. Du kan stänga av plats i Inställningar.',
      en: 'It is used only while the app is open and is never sent or saved. The phone remembers just the municipality and the time, for background checks. You can turn location off in Settings.',
    },
  },
  {
    title: { sv: 'Det du fyller i', en: 'What you enter' },
    text: {
      sv: 'Platser, checklistor, uppgifter om hushållet, planen och kontakterna sparas i telefonen och ingår inte i säkerhetskopior i molnet. De raderas när du väljer ”Radera lokala data” eller tar bort appen.',
      en: 'Places, checklists, household details, the plan and its contacts are kept on the phone and left out of cloud backups. They are deleted when you choose “Clear local data” or remove the app.',
    },
  },
  {
    title: { sv: 'En kopia som du sparar', en: 'A copy that you save' },
    text: {
      sv: '”Spara en kopia” skriver det du har fyllt i till en fil, även kontakternas namn och telefonnummer. Filen är inte krypterad. Du väljer var den sparas, och i en molnmapp lämnar den telefonen. Den finns kvar tills du själv tar bort den.',
      en: '“Save a copy” writes what you have entered to a file, including your contacts’ names and phone numbers. The file is not encrypted. You choose where it goes, and in a cloud folder it leaves the phone. It remains until you delete it yourself.',
    },
  },
  {
    title: { sv: 'Det du skickar', en: 'What you send' },
    text: {
      sv: '”Jag är okej” öppnar ett färdigt sms till de kontakter du väljer. Det innehåller ingen position, och du skickar det själv. Det du delar eller skriver ut går till den app du väljer. ”Vägbeskrivning” ger kartappen bara skyddsrummets koordinater.',
      en: '“I’m OK” opens a ready text message to the contacts you choose. It holds no position, and you send it yourself. What you share or print goes to the app you pick. “Directions” gives the maps app only the shelter’s coordinates.',
    },
  },
  {
    title: { sv: 'Myndigheterna', en: 'The authorities' },
    text: {
      sv: 'Varsko hämtar uppgifter för hela landet och sorterar i telefonen. Källorna är Krisinformation.se, SMHI, Trafikverket, Polisen och Myndigheten för civilt försvar, vars adresser till skyddsrum ligger hos Esri. Som alla webbplatser ser de din IP-adress.',
      en: 'Varsko asks each source for the whole country and filters on the phone. The sources are Krisinformation.se, SMHI, Trafikverket, the police and Myndigheten för civilt försvar, whose shelter addresses are hosted by Esri. Like any website, they see your IP address.',
    },
  },
  {
    title: { sv: 'Webbsidor i appen', en: 'Web pages in the app' },
    text: {
      sv: 'En sida som du öppnar ser ett vanligt besök och har egna villkor. Dess kakor och lagrade data raderas när du stänger den.',
      en: 'A page that you open sees an ordinary visit and has its own terms. Its cookies and stored data are deleted when you close it.',
    },
  },
  {
    title: { sv: 'Kartan', en: 'The map' },
    text: {
      sv: 'Google ritar kartorna, även den på en händelses sida. Google får då området du tittar på, din IP-adress, en identifierare och uppgifter om telefonen, kartans användning och krascher. En karta öppnas på din hemkommun, en händelse eller hela Sverige, och går till din position först när du trycker på ”Min plats”.',
      en: 'Google draws the maps, including the one on an event’s page. Google then receives the area you view, your IP address, an identifier, and data on the phone, map use and crashes. A map opens on your home municipality, an event or all of Sweden, and goes to your position only when you tap “My location”.',
    },
  },
  {
    title: { sv: 'Frågor', en: 'Questions' },
    text: {
      sv: 'Utgivarens kontaktuppgifter finns på appens sida i App Store och Google Play. Klagomål om personuppgifter kan du lämna till Integritetsskyddsmyndigheten (IMY).',
      en: 'The publisher’s contact details are on the app’s page in the App Store and Google Play. You can take a complaint about personal data to the Swedish Authority for Privacy Protection (IMY).',
    },
  },
];
