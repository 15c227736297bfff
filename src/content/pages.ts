import { createUntranslatedText, type LocalizedText } from '@/domain/prepare/localizedText';

const createPortalUrl = (path: string) =>
  createUntranslatedText(`https://www.krisinformation.se/${path}/`);
const createAgencyUrl = (path: string) =>
  createUntranslatedText(`https://www.mcf.se/sv/rad-till-privatpersoner/${path}/`);
const createHomePreparednessUrl = (path: string) =>
  createAgencyUrl(`hemberedskap---preppa-for-en-vecka/${path}`);

/** These predate the portal's restructuring in 2026. No later address is known. */
const UNCONFIRMED_PAGES = {
  attack: createPortalUrl('forbered-dig/rad-vid-attacker-med-dodligt-vald'),
  burns: createPortalUrl('detta-kan-handa/vid-personskador/brannskador'),
  chemicals: createPortalUrl('forbered-dig/kemikalieolyckor'),
  frostbite: createPortalUrl('forbered-dig/vid-personskador/koldskador'),
  fuel: createPortalUrl('detta-kan-handa/hemberedskap/forvaring-av-brandfarliga-varor'),
  heat: createPortalUrl('forbered-dig/hoga-temperaturer'),
  infection: createPortalUrl('forbered-dig/manniskor-och-smitta'),
  wildfire: createPortalUrl('forbered-dig/gras--och-skogsbrand'),
  winterWeather: createPortalUrl('forbered-dig/storm/vinterovader'),
  easySwedish: createPortalUrl('om-krisinformation/lattlast'),
  translatedAttack: createPortalUrl('forbered-dig/terrorism/andra-sprak'),
  translatedNumbers: createPortalUrl('detta-gor-samhallet/viktiga-telefonnummer'),
  translatedSourceChecking: createPortalUrl('detta-gor-samhallet/kallkritik'),
  translatedWildfire: createPortalUrl(
    'forbered-dig/gras--och-skogsbrand/andra-sprakother-languages',
  ),
};

/** The pages that advice links to. Each is about the advice's own subject, never a front page. */
export const ADVICE_PAGES = {
  ...UNCONFIRMED_PAGES,
  brochure: {
    sv: 'https://www.mcf.se/sv/rad-till-privatpersoner/broschyren-om-krisen-eller-kriget-kommer/',
    en: 'https://www.mcf.se/en/advice-for-individuals/the-brochure-in-case-of-crisis-or-war/',
  },
  homePreparedness: createAgencyUrl('hemberedskap---preppa-for-en-vecka'),
  shelters: createAgencyUrl('skyddsrum-utrymning-och-varningssystem'),
  sirens: createAgencyUrl(
    'skyddsrum-utrymning-och-varningssystem/viktigt-meddelande-till-allmanheten-vma-och-andra-varningar/utomhusvarning--hesa-fredrik',
  ),
  extraSupport: createHomePreparednessUrl('extra-stod'),
  hearing: createHomePreparednessUrl('extra-stod/dova-och-horselskadade'),
  mobility: createHomePreparednessUrl('extra-stod/rorelsehindrad'),
  sight: createHomePreparednessUrl('extra-stod/blinda-och-synnedsattning'),
  communication: createHomePreparednessUrl('tillgang-till-kommunikation-i-kris'),
  food: createHomePreparednessUrl('mat/tillgang-till-mat-i-kris'),
  hygiene: createHomePreparednessUrl('vatten/hygien-tvatt-och-toalett'),
  payments: createHomePreparednessUrl('betalningar-och-kontanter-i-kris'),
  pets: createHomePreparednessUrl('beredskap-for-dina-husdjur'),
  warmth: createHomePreparednessUrl('tillgang-till-varme-i-kris'),
  water: createHomePreparednessUrl('vatten/tillgang-till-vatten-i-kris'),
  extremeWeather: createPortalUrl('din-beredskap/rad-vid-kriser/extremvader-och-naturolyckor'),
  flooding: createPortalUrl(
    'din-beredskap/rad-vid-kriser/extremvader-och-naturolyckor/oversvamning',
  ),
  phoneNumbers: createPortalUrl('din-beredskap/skydd-och-hjalp/viktiga-telefonnummer'),
  powerCut: createPortalUrl('din-beredskap/rad-vid-kriser/stromavbrott'),
  radio: createPortalUrl('din-beredskap/kommunikation/sveriges-radios-beredskapsuppdrag'),
  supportLines: createPortalUrl('din-beredskap/stod-vid-oro-och-kris/stodlinjer'),
  vma: createPortalUrl(
    'varningssystem/vma-flyglarm-och-beredskapslarm/viktigt-meddelande-till-allmanheten-sa-funkar-det',
  ),
  bleeding: createUntranslatedText(
    'https://www.rodakorset.se/forsta-hjalpen/forsta-hjalpen-instruktioner/blodning/',
  ),
  choking: createUntranslatedText('https://www.hlr.nu/sa-har-gor-du-vid-luftvagsstopp/'),
  cpr: createUntranslatedText(
    'https://www.rodakorset.se/forsta-hjalpen/forsta-hjalpen-instruktioner/hlr-pa-vuxen/',
  ),
  fire: createUntranslatedText('https://serf.se/din-sakerhet/i-hemmet/om-det-brinner/slack-ratt/'),
  gas: createUntranslatedText(
    'https://www.gastrikeraddningstjanst.se/din-sakerhet/i-hemmet/gasol/',
  ),
  landslides: createUntranslatedText(
    'https://www.rsgbg.se/hem-och-fritid/besvarligt-vader/ras-och-skred/',
  ),
  smokeAlarms: createUntranslatedText(
    'https://www.boverket.se/sv/byggande/sakerhet/brandskydd/brandvarnare/',
  ),
  stroke: createUntranslatedText('https://strokeforbundet.se/akut-testet/'),
  suspiciousObject: createUntranslatedText(
    'https://www.krisinformation.se/en/news/2025/january/the-swedish-police-on-the-recent-exposions-in-residential-areas',
  ),
  hypothermia: createUntranslatedText('https://civil.se/tips-rad/nedkylning/'),
  mountains: createUntranslatedText(
    'https://www.naturvardsverket.se/amnesomraden/friluftsliv/sakerhet-i-fjallen/',
  ),
  nuclearAccident: createUntranslatedText(
    'https://www.stralsakerhetsmyndigheten.se/omraden/beredskap/karnenergiberedskap-vid-karnteknisk-olycka-i-sverige/skyddsatgarder-vid-en-karnkraftsolycka/',
  ),
  nuclearWeapons: createUntranslatedText(
    'https://www.stralsakerhetsmyndigheten.se/omraden/beredskap/fragor-och-svar-karnvapen/',
  ),
  thunder: createUntranslatedText(
    'https://www.elsakerhetsverket.se/privatpersoner/du-ar-ansvarig-for-elen/vid-aska-ras-eller-oversvamning/aska-och-askskydd/att-vara-utomhus-nar-det-askar/',
  ),
  weatherWarnings: createUntranslatedText(
    'https://www.smhi.se/vader/varningar-och-brandrisk/varningar-och-meddelanden/varningar',
  ),
} satisfies Record<string, LocalizedText>;
export type AdvicePage = keyof typeof ADVICE_PAGES;
