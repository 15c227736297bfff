import { NotificationSettings } from '@/components/alerts/NotificationSettings';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { ScrollContent } from '@/components/layout/ScrollScreen';
import { TitleRow } from '@/components/layout/TitleRow';
import { AreaSettings } from '@/components/places/AreaSettings';
import { AboutSettings } from '@/components/settings/AboutSettings';
import { AppearanceSettings } from '@/components/settings/AppearanceSettings';
import { useTranslator } from '@/hooks/useTranslator';

export function SettingsScreen() {
  const { t } = useTranslator();
  return (
    <ScrollContent>
      <TitleRow>
        <ScreenTitle>{t('common.tabs.Settings')}</ScreenTitle>
      </TitleRow>
      <AreaSettings />
      <NotificationSettings />
      <AppearanceSettings />
      <AboutSettings />
    </ScrollContent>
  );
}
