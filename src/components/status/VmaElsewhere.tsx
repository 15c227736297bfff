import { useNavigation } from '@react-navigation/native';

import { useFeedItems } from '@/hooks/events/useFeed';
import { useTranslator } from '@/hooks/useTranslator';
import { getDisplayText, getEventLabel } from '@/i18n/eventText';

import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const MAX_ROW_COUNT = 3;

export function VmaElsewhere() {
  const navigation = useNavigation();
  const translator = useTranslator();
  const items = useFeedItems(['vma']).filter((item) => !item.isEnded && !item.affectsUser);
  if (items.length === 0) return null;

  return (
    <RowCard>
      {items.slice(0, MAX_ROW_COUNT).map(({ event }) => (
        <ListRow
          key={event.id}
          icon="megaphone"
          tone="neutral"
          title={translator.t('status.vmaElsewhere', {
            label: getEventLabel(event, translator),
            area: getDisplayText(event, translator).areaLabel,
          })}
          onPress={() => navigation.navigate('EventDetail', { id: event.id })}
        />
      ))}
    </RowCard>
  );
}
