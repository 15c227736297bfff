import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { StackScreen } from '@/components/layout/ScrollScreen';
import { Card, RowCard } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { WebLinkRow } from '@/components/ui/WebLinkRow';
import { useTranslator } from '@/hooks/useTranslator';

const TOPICS = ['location', 'storage', 'sources', 'map'] as const;

export function PrivacyScreen() {
  const { t } = useTranslator();
  return (
    <StackScreen>
      <ScreenTitle>{t('settings.privacy.title')}</ScreenTitle>
      {TOPICS.map((topic) => (
        <Card key={topic}>
          <Typography variant="subheading" headingLevel={2}>
            {t(`settings.privacy.${topic}Title`)}
          </Typography>
          <Typography>{t(`settings.privacy.${topic}Text`)}</Typography>
        </Card>
      ))}
      <RowCard>
        <WebLinkRow
          url="https://policies.google.com/privacy"
          title={t('settings.privacy.mapPolicy')}
        />
      </RowCard>
    </StackScreen>
  );
}
