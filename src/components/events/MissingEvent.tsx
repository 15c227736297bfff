import { useNavigation } from '@react-navigation/native';

import { useEventLookup } from '@/hooks/events/useEventLookup';
import { useTranslator } from '@/hooks/useTranslator';

import { ScreenTitle } from '../layout/ScreenTitle';
import { Button } from '../ui/Button';
import { IconCircle } from '../ui/IconCircle';
import { Typography } from '../ui/Typography';

const TEXT_KEYS = {
  checking: ['status.checking', 'status.checkingText'],
  notFound: ['events.notFound.title', 'events.notFound.message'],
  unknown: ['events.notFound.unknownTitle', 'events.notFound.unknownMessage'],
} as const;

export function MissingEvent({ eventId }: { eventId: string }) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const [titleKey, messageKey] = TEXT_KEYS[useEventLookup(eventId)];
  return (
    <>
      <IconCircle name="search" size={56} />
      <ScreenTitle>{t(titleKey)}</ScreenTitle>
      <Typography variant="lead">{t(messageKey)}</Typography>
      <Button
        label={t('events.notFound.goToFeed')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true })}
      />
    </>
  );
}
