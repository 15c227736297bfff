import type { CalendarDate } from '@/domain/prepare/calendarDate';
import { createUntranslatedText, type LocalizedText } from '@/domain/prepare/localizedText';

/** When the content was last compared with its sources. */
export const COMPILATION_DATE: CalendarDate = '2027-01-07';

export const ADVICE_SOURCES = {
  mcf: { sv: 'Myndigheten för civilt försvar', en: 'MCF (the civil defence agency)' },
  krisinformation: createUntranslatedText('Krisinformation.se'),
  sosAlarm: createUntranslatedText('SOS Alarm'),
  healthcareGuide: createUntranslatedText('1177'),
  informationsverige: createUntranslatedText('Informationsverige.se'),
  government: { sv: 'regeringen', en: 'the Government' },
  parliament: { sv: 'riksdagen', en: 'the Riksdag' },
  foodAgency: { sv: 'Livsmedelsverket', en: 'the Swedish Food Agency' },
  healthBoard: { sv: 'Socialstyrelsen', en: 'the National Board of Health and Welfare' },
  publicHealthAgency: { sv: 'Folkhälsomyndigheten', en: 'the Public Health Agency' },
  energyAgency: { sv: 'Energimyndigheten', en: 'the Swedish Energy Agency' },
  electricalSafetyBoard: { sv: 'Elsäkerhetsverket', en: 'the Electrical Safety Board' },
  radiationAuthority: { sv: 'Strålsäkerhetsmyndigheten', en: 'the Radiation Safety Authority' },
  poisonsCentre: { sv: 'Giftinformationscentralen', en: 'the Poisons Information Centre' },
  countyBoards: { sv: 'länsstyrelserna', en: 'the county administrative boards' },
  municipalities: { sv: 'kommuner', en: 'municipalities' },
  rescueServices: { sv: 'räddningstjänster', en: 'fire and rescue services' },
  utilities: { sv: 'kommunala energibolag', en: 'municipal energy companies' },
  redCross: { sv: 'Svenska Röda Korset', en: 'the Swedish Red Cross' },
} satisfies Record<string, LocalizedText>;
export type AdviceSource = keyof typeof ADVICE_SOURCES;

const createPortalUrl = (path: string) =>
  createUntranslatedText(`https://www.krisinformation.se/${path}`);

export const OFFICIAL_PAGES = {
  portal: createPortalUrl(''),
  homePreparedness: createUntranslatedText(
    'https://www.mcf.se/sv/rad-till-privatpersoner/hemberedskap---preppa-for-en-vecka/',
  ),
  brochure: {
    sv: 'https://www.mcf.se/sv/rad-till-privatpersoner/broschyren-om-krisen-eller-kriget-kommer/',
    en: 'https://www.mcf.se/en/advice-for-individuals/the-brochure-in-case-of-crisis-or-war/',
  },
  storm: createPortalUrl('forbered-dig/storm/'),
  flooding: createPortalUrl('forbered-dig/oversvamning/'),
  powerCut: createPortalUrl('forbered-dig/stromavbrott/'),
  heightenedAlert: createPortalUrl('forbered-dig/hojd-beredskap-och-krig/'),
  shelters: createPortalUrl('forbered-dig/skyddsrum-utrymning-och-varningssystem/skyddsrum/'),
  bleeding: createPortalUrl('forbered-dig/vid-personskador/att-stoppa-en-blodning/'),
  radioFrequencies: createPortalUrl(
    'detta-gor-samhallet/sveriges-radio/alla-frekvenser-for-sveriges-radio-p4/',
  ),
} satisfies Record<string, LocalizedText>;
export type OfficialPage = keyof typeof OFFICIAL_PAGES;
