import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { StackScreen } from '@/components/layout/ScrollScreen';
import { RowCard } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { WebLinkRow } from '@/components/ui/WebLinkRow';
import { PUBLISHERS } from '@/domain/events/publishers';
import { useTranslator } from '@/hooks/useTranslator';

const CREDITS = [
  { subject: 'crisis', ...PUBLISHERS.crisis },
  { subject: 'weather', ...PUBLISHERS.weather },
  { subject: 'traffic', ...PUBLISHERS.traffic },
  { subject: 'police', ...PUBLISHERS.police },
  {
    subject: 'shelters',
    name: 'Myndigheten för civilt försvar',
    homepageUrl: 'https://www.mcf.se',
  },
  { subject: 'boundaries', name: 'Lantmäteriet', homepageUrl: 'https://www.lantmateriet.se' },
  { subject: 'codes', name: 'SCB', homepageUrl: 'https://www.scb.se' },
  { subject: 'towns', name: 'GeoNames', homepageUrl: 'https://www.geonames.org' },
  { subject: 'font', name: 'Google Sans', homepageUrl: 'https://openfontlicense.org' },
  { subject: 'icons', name: 'Ionicons', homepageUrl: 'https://ionic.io/ionicons' },
] as const;

export function SourcesScreen() {
  const { t } = useTranslator();
  return (
    <StackScreen>
      <ScreenTitle>{t('settings.sources.title')}</ScreenTitle>
      <Typography isMuted>{t('settings.independence')}</Typography>
      <RowCard>
        {CREDITS.map(({ subject, name, homepageUrl }) => (
          <WebLinkRow
            key={subject}
            url={homepageUrl}
            title={name}
            subtitle={t(`settings.sources.${subject}`)}
          />
        ))}
      </RowCard>
    </StackScreen>
  );
}
