import { FlatList, StyleSheet, View } from 'react-native';

import { MAX_CARD_FRACTION } from '@/domain/map/camera';
import type { MapSelectionState } from '@/hooks/map/useMapSelection';
import { useTranslator } from '@/hooks/useTranslator';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { EventRow } from '../events/EventRow';
import { ShelterRow } from '../shelters/ShelterRow';
import { IconButton } from '../ui/IconButton';
import { Typography } from '../ui/Typography';

const HEADER_HEIGHT = 60;
const ROW_HEIGHT = 140;
/** Google's terms require its logo, at the foot of the map, to stay visible. */
const LOGO_CLEARANCE = 36;

/** An estimate at the default text size, so that the map can pan as the card opens. */
export function estimateCardHeight(entryCount: number): number {
  return HEADER_HEIGHT + entryCount * ROW_HEIGHT + LOGO_CLEARANCE;
}

/** The card at the foot of the map: the tapped thing, or a list of those on the same point. */
export function SelectionCard({ selection, entries, setSelection }: MapSelectionState) {
  const { t } = useTranslator();
  const colors = useColors();
  if (!selection) return null;

  const title =
    entries.length > 1 ? t('map.samePoint', { pointCount: entries.length }) : t('map.selected');
  return (
    <View style={styles.container}>
      <View style={[styles.card, { backgroundColor: colors.page, boxShadow: colors.shadow }]}>
        <View style={styles.header}>
          <Typography variant="label" isMuted style={styles.title}>
            {selection.type === 'unplaced' ? t('map.unplacedTitle') : title}
          </Typography>
          <IconButton
            icon="close"
            label={t('common.close')}
            color={colors.text}
            onPress={() => setSelection(null)}
          />
        </View>
        <FlatList
          data={entries}
          keyExtractor={(entry) => ('event' in entry ? entry.event.id : entry.id)}
          initialNumToRender={4}
          contentContainerStyle={styles.list}
          renderItem={({ item }) =>
            'event' in item ? <EventRow item={item} /> : <ShelterRow shelter={item} />
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    maxHeight: `${MAX_CARD_FRACTION * 100}%`,
    paddingHorizontal: SPACE.sm,
    paddingBottom: LOGO_CLEARANCE,
    pointerEvents: 'box-none',
  },
  card: { flexShrink: 1, borderRadius: RADIUS.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  title: { flex: 1 },
  list: { gap: SPACE.sm, padding: SPACE.sm, paddingTop: 0 },
});
