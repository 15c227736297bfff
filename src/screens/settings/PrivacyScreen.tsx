import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { StackScreen } from '@/components/layout/ScrollScreen';
import { Card, RowCard } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { WebLinkRow } from '@/components/ui/WebLinkRow';
import { MAP_PRIVACY_URL, PRIVACY_POLICY } from '@/content/privacyPolicy';
import { useTranslator } from '@/hooks/useTranslator';

export function PrivacyScreen() {
  const { t, language } = useTranslator();
  return (
    <StackScreen>
      <ScreenTitle>{t('settings.privacy.title')}</ScreenTitle>
      {PRIVACY_POLICY.map(({ title, text }) => (
        <Card key={title.en}>
          <Typography variant="subheading" role="heading">
            {title[language]}
          </Typography>
          <Typography>{text[language]}</Typography>
        </Card>
      ))}
      <RowCard>
        <WebLinkRow url={MAP_PRIVACY_URL} title={t('settings.privacy.mapPolicy')} />
      </RowCard>
    </StackScreen>
  );
}
