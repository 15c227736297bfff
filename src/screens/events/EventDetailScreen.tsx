import { type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { EventActions } from '@/components/events/EventActions';
import { EventFacts } from '@/components/events/EventFacts';
import { EventHelp } from '@/components/events/EventHelp';
import { EventLinks } from '@/components/events/EventLinks';
import { EventMessage } from '@/components/events/EventMessage';
import { EventTimeline } from '@/components/events/EventTimeline';
import { MissingEvent } from '@/components/events/MissingEvent';
import { VmaTopics } from '@/components/events/VmaTopics';
import { StackScreen } from '@/components/layout/ScrollScreen';
import { EventMiniMap } from '@/components/map/EventMiniMap';
import { EventAdvice } from '@/components/prepare/EventAdvice';
import { Button } from '@/components/ui/Button';
import { canPrepareFor } from '@/domain/events/lifecycle';
import type { FeedItem } from '@/domain/events/ranking';
import { isWarningSource } from '@/domain/events/sourcePolicies';
import { useFeedItem } from '@/hooks/events/useFeed';
import { useIsUnread, useMarkAsRead } from '@/hooks/events/useUnread';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useTranslator } from '@/hooks/useTranslator';

/** An update that arrives while the screen is covered or the app is closed stays unread. */
function useMarkAsReadWhileVisible(item: FeedItem): void {
  const markAsRead = useMarkAsRead();
  const isUnread = useIsUnread(item);
  const isFocused = useIsFocused();
  useForegroundEffect(
    useCallback(() => {
      if (isUnread && isFocused) markAsRead([item]);
    }, [isUnread, isFocused, markAsRead, item]),
  );
}

function EventDetail({ item }: { item: FeedItem }) {
  const { event } = item;
  const navigation = useNavigation();
  const { t } = useTranslator();
  const isVmaInForce = event.kind === 'vma' && !event.isTest && !item.isEnded;
  useMarkAsReadWhileVisible(item);
  const showsHelp = isWarningSource(event.source) || event.kind === 'news' || !item.isRoutine;

  return (
    <StackScreen testID="event-detail" footer={<EventActions item={item} />}>
      <EventMessage item={item} />
      {canPrepareFor(item) && (
        <Button
          label={t('events.beforeItStarts')}
          onPress={() => navigation.navigate('BeforeItStarts', { id: event.id })}
        />
      )}
      {isVmaInForce && <VmaTopics />}
      <EventLinks event={event} />
      <EventAdvice item={item} />
      {showsHelp && <EventHelp event={event} />}
      <EventFacts item={item} />
      <EventMiniMap item={item} />
      <EventTimeline item={item} />
    </StackScreen>
  );
}

export function EventDetailScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const item = useFeedItem(id);
  return item ? (
    <EventDetail key={id} item={item} />
  ) : (
    <StackScreen>
      <MissingEvent eventId={id} />
    </StackScreen>
  );
}
