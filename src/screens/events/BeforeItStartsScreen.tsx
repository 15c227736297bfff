import type { StaticScreenProps } from '@react-navigation/native';

import { EventRow } from '@/components/events/EventRow';
import { HazardPreparation } from '@/components/events/HazardPreparation';
import { MissingEvent } from '@/components/events/MissingEvent';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { StackScreen } from '@/components/layout/ScrollScreen';
import { useFeedItem } from '@/hooks/events/useFeed';
import { useTranslator } from '@/hooks/useTranslator';

export function BeforeItStartsScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslator();
  const item = useFeedItem(route.params.id);
  return (
    <StackScreen>
      {item ? (
        <>
          <ScreenTitle>{t('events.beforeItStarts')}</ScreenTitle>
          <EventRow item={item} />
          {!item.isEnded && <HazardPreparation item={item} />}
        </>
      ) : (
        <MissingEvent eventId={route.params.id} />
      )}
    </StackScreen>
  );
}
