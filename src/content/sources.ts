import type { CalendarDate } from '@/domain/prepare/calendarDate';
import { createUntranslatedText, type LocalizedText } from '@/domain/prepare/localizedText';

/** When the content was last compared with its sources. */
export const COMPILATION_DATE: CalendarDate = '2027-01-09';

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
  smhi: createUntranslatedText('SMHI'),
  environmentAgency: { sv: 'Naturvårdsverket', en: 'the Environmental Protection Agency' },
  mountainSafetyCouncil: { sv: 'Fjällsäkerhetsrådet', en: 'the Mountain Safety Council' },
  touristAssociation: { sv: 'Svenska Turistföreningen', en: 'the Swedish Tourist Association' },
  civilDefenceAssociation: { sv: 'Civilförsvarsförbundet', en: 'the Civil Defence Association' },
  careHandbook: { sv: 'Vårdhandboken', en: 'Vårdhandboken (the health service’s handbook)' },
  firstAidTrainers: {
    sv: 'företag som utbildar i första hjälpen',
    en: 'first-aid training companies',
  },
  newsReports: { sv: 'nyhetsmedier', en: 'news reports' },
  redCross: { sv: 'Svenska Röda Korset', en: 'the Swedish Red Cross' },
} satisfies Record<string, LocalizedText>;
export type AdviceSource = keyof typeof ADVICE_SOURCES;
