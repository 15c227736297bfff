import { MAP_PRIVACY_URL, PRIVACY_POLICY } from '@/content/privacyPolicy';
import type { Language } from '@/domain/text/language';
import { getTranslator } from '@/i18n/translator';

const TITLES = { sv: 'Integritetspolicy för Varsko', en: 'Privacy policy for Varsko' };

export const getPolicyPath = (language: Language) => `store/privacy-policy.${language}.md`;

export function renderPolicyPage(language: Language): string {
  const blocks = [
    `# ${TITLES[language]}`,
    ...PRIVACY_POLICY.flatMap(({ title, text }) => [`## ${title[language]}`, text[language]]),
    `[${getTranslator(language).t('settings.privacy.mapPolicy')}](${MAP_PRIVACY_URL})`,
  ];
  return `${blocks.join('\n\n')}\n`;
}
