import { useNavigation } from '@react-navigation/native';

import { selectVmaNotices } from '@/domain/status/areaStatus';
import { useFeedItems } from '@/hooks/events/useFeed';
import { useNow } from '@/hooks/useClock';
import { useTranslator } from '@/hooks/useTranslator';
import { getDisplayText, getEventLabel } from '@/i18n/eventText';

import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const MAX_ROW_COUNT = 3;

/** One line for each VMA that has recently ended here or is in force elsewhere. */
export function VmaNotices() {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t } = translator;
  const items = selectVmaNotices(useFeedItems(['vma']), useNow());
  const otherCount = items.length - MAX_ROW_COUNT;
  if (items.length === 0) return null;

  return (
    <RowCard>
      {items.slice(0, MAX_ROW_COUNT).map(({ event, isEnded }) => (
        <ListRow
          key={event.id}
          icon="megaphone"
          tone="neutral"
          title={t(isEnded ? 'status.vmaEnded' : 'status.vmaElsewhere', {
            label: getEventLabel(event, translator),
            area: getDisplayText(event, translator).areaLabel,
          })}
          onPress={() => navigation.navigate('EventDetail', { id: event.id })}
        />
      ))}
      {otherCount > 0 && (
        <ListRow
          title={t('status.otherAlerts', { otherCount })}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Feed', params: { segment: 'vma' } })
          }
        />
      )}
    </RowCard>
  );
}
