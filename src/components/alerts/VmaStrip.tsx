import { useNavigation } from '@react-navigation/native';

import { truncateText } from '@/domain/text/normalization';
import { useUnreadItems } from '@/hooks/events/useUnread';
import { useTranslator } from '@/hooks/useTranslator';
import { getDisplayText, getEventLabel } from '@/i18n/eventText';

import { getEventTone } from '../events/EventChips';
import { TopStrip } from '../layout/TopStrip';

const MAX_HEADLINE_LENGTH = 70;

/** Shows an unread VMA on screens other than Home until the user has opened it. */
export function VmaStrip() {
  const navigation = useNavigation();
  const translator = useTranslator();
  const item = useUnreadItems().find(({ event }) => event.kind === 'vma');
  if (!item) return null;

  const { event } = item;
  const headline = truncateText(getDisplayText(event, translator).headline, MAX_HEADLINE_LENGTH);
  return (
    <TopStrip
      icon="megaphone"
      tone={getEventTone(item)}
      text={`${getEventLabel(event, translator)}: ${headline}`}
      action={{
        icon: 'chevron-forward',
        onPress: () => navigation.navigate('EventDetail', { id: event.id }),
      }}
    />
  );
}
