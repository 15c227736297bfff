import { FlatList, StyleSheet, View } from 'react-native';

import { useFeedItem } from '@/hooks/events/useFeed';
import { useTranslator } from '@/hooks/useTranslator';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import type { SelectedEntry } from './mapScene';
import { EventRow } from '../events/EventRow';
import { ShelterRow } from '../shelters/ShelterRow';
import { IconButton } from '../ui/IconButton';
import { Typography } from '../ui/Typography';

function SelectedEvent({ eventId }: { eventId: string }) {
  const item = useFeedItem(eventId);
  return item && <EventRow item={item} />;
}

interface SelectionCardProps {
  entries: readonly SelectedEntry[];
  onClose(): void;
}

/** The card at the foot of the map: the tapped thing, or a list of those on the same point. */
export function SelectionCard({ entries, onClose }: SelectionCardProps) {
  const { t } = useTranslator();
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.page, boxShadow: colors.shadow }]}>
      <View style={styles.header}>
        <Typography variant="label" isMuted style={styles.title}>
          {entries.length > 1
            ? t('map.samePoint', { pointCount: entries.length })
            : t('map.selected')}
        </Typography>
        <IconButton icon="close" label={t('common.close')} color={colors.text} onPress={onClose} />
      </View>
      <FlatList
        data={entries}
        initialNumToRender={4}
        contentContainerStyle={styles.list}
        renderItem={({ item }) =>
          'shelter' in item ? (
            <ShelterRow shelter={item.shelter} />
          ) : (
            <SelectedEvent eventId={item.eventId} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { maxHeight: '65%', margin: SPACE.sm, borderRadius: RADIUS.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  title: { flex: 1 },
  list: { gap: SPACE.sm, padding: SPACE.sm, paddingTop: 0 },
});
