import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedItem } from '@/domain/events/ranking';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { getEventTone } from '../events/EventChips';
import { getEventIcon } from '../events/eventIcons';
import { SeverityShape } from '../events/SeverityShape';
import { ShelterSign } from '../shelters/ShelterSign';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

/** The position's is small, since it lies on top of the others. */
export const MARKER_SIZES = { item: 56, selection: 64, position: 20 };
const SHAPE_SIZES = { info: 34, moderate: 42, severe: 44, extreme: 38 };

function MarkerFrame({ children }: { children: ReactNode }) {
  // Android draws a marker from its native view, which must not be optimised away.
  return (
    <View collapsable={false} style={styles.frame}>
      {children}
    </View>
  );
}

function CountText({ count, color }: { count: number; color: string }) {
  return (
    <Typography variant="captionStrong" color={color} allowFontScaling={false}>
      {count < 1000 ? count : '999+'}
    </Typography>
  );
}

/** One event's icon, or a cluster's count, on the shape of the highest severity. */
export function EventMarkerView({ item, count }: { item: FeedItem; count: number }) {
  const colors = useColors();
  const { severity } = item.event;
  const size = SHAPE_SIZES[severity];
  return (
    <MarkerFrame>
      <SeverityShape severity={severity} size={size + 4} color={colors.card} isFilled />
      <View style={styles.layer}>
        <SeverityShape
          severity={severity}
          size={size}
          color={colors.tones[getEventTone(item)].text}
          isFilled
        />
      </View>
      <View style={[styles.layer, severity === 'moderate' && styles.triangleContent]}>
        {count > 1 ? (
          <CountText count={count} color={colors.inverseText} />
        ) : (
          <Icon name={getEventIcon(item.event)} size={17} color={colors.inverseText} />
        )}
      </View>
    </MarkerFrame>
  );
}

export function ShelterMarkerView({
  count,
  isRestricted,
}: {
  count: number;
  isRestricted: boolean;
}) {
  const { card, controlBorder, text } = useColors();
  return (
    <MarkerFrame>
      {count > 1 ? (
        <View
          style={[styles.shelterCluster, { backgroundColor: card, borderColor: controlBorder }]}
        >
          <ShelterSign size={13} />
          <CountText count={count} color={text} />
        </View>
      ) : (
        <ShelterSign size={26} isRestricted={isRestricted} />
      )}
    </MarkerFrame>
  );
}

export type IndicatorType = 'position' | 'selection';

/** The dot at the user's position, or the ring behind a selected marker. */
export function IndicatorView({ type }: { type: IndicatorType }) {
  const { primary, card } = useColors();
  const size = MARKER_SIZES[type];
  const [backgroundColor, borderColor] =
    type === 'position' ? [primary, card] : ['transparent', primary];
  return (
    <View
      collapsable={false}
      style={[styles.circle, { width: size, height: size, backgroundColor, borderColor }]}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    width: MARKER_SIZES.item,
    height: MARKER_SIZES.item,
    alignItems: 'center',
    justifyContent: 'center',
  },
  layer: { position: 'absolute' },
  triangleContent: { paddingTop: 14 },
  shelterCluster: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 3,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
  circle: { borderWidth: 3, borderRadius: RADIUS.round },
});
