import { useTranslator } from '@/hooks/useTranslator';
import { useSetting } from '@/hooks/useUserData';
import { LANGUAGE_OPTIONS, THEME_OPTIONS } from '@/redux/slices/settingsSlice';

import { SelectField } from '../form/SelectField';
import { Section } from '../layout/Section';
import { RowCard } from '../ui/Card';

export function AppearanceSettings() {
  const { t } = useTranslator();
  const [theme, setTheme] = useSetting('theme');
  const [language, setLanguage] = useSetting('language');
  return (
    <Section title={t('settings.appearance')}>
      <RowCard>
        <SelectField
          label={t('settings.theme')}
          options={THEME_OPTIONS}
          value={theme}
          getOptionLabel={(option) => t(`settings.themes.${option}`)}
          onChange={setTheme}
        />
        <SelectField
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          getOptionLabel={(option) => t(`settings.languages.${option}`)}
          onChange={setLanguage}
        />
      </RowCard>
    </Section>
  );
}
