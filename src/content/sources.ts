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
  police: { sv: 'Polisen', en: 'the Police' },
  housingBoard: { sv: 'Boverket', en: 'the National Board of Housing' },
  medicinesAgency: { sv: 'Läkemedelsverket', en: 'the Medical Products Agency' },
  regionBlekinge: createUntranslatedText('Region Blekinge'),
  resuscitationCouncil: { sv: 'HLR-rådet', en: 'the Swedish Resuscitation Council' },
  childHealthHandbook: {
    sv: 'Rikshandboken i barnhälsovård',
    en: 'the national handbook of child health care',
  },
  minDoktor: createUntranslatedText('Min Doktor'),
  pharmacy: createUntranslatedText('Apotek Hjärtat'),
  nappyMaker: createUntranslatedText('Libero'),
  insulinSite: createUntranslatedText('Insulin.se'),
  driversPortal: createUntranslatedText('Chaufförsportalen'),
  landlords: { sv: 'bostadsbolag', en: 'housing companies' },
  parentingSites: { sv: 'webbplatser för föräldrar', en: 'parenting sites' },
  independentGuides: { sv: 'fristående guider', en: 'independent guides' },
  brochureSummaries: {
    sv: 'andras sammanfattningar av myndigheternas råd',
    en: 'others’ summaries of official advice',
  },
  foreignAdvice: { sv: 'källor utanför Sverige', en: 'sources outside Sweden' },
  strokeAssociation: { sv: 'Strokeförbundet', en: 'the Swedish Stroke Association' },
  redCross: { sv: 'Svenska Röda Korset', en: 'the Swedish Red Cross' },
} satisfies Record<string, LocalizedText>;
export type AdviceSource = keyof typeof ADVICE_SOURCES;
