import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useUnreadItems } from '@/hooks/events/useUnread';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { useTranslator } from '@/hooks/useTranslator';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import type { TabParamList } from './routes';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home', unselected: 'home-outline' },
  Feed: { selected: 'newspaper', unselected: 'newspaper-outline' },
  Map: { selected: 'map', unselected: 'map-outline' },
  Shelters: { selected: 'business', unselected: 'business-outline' },
  Prepare: { selected: 'checkbox', unselected: 'checkbox-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

// The widths that six Swedish labels need in one row, at the default text size.
const MIN_REGULAR_WIDTH = 375;
const MIN_COMPACT_WIDTH = 320;
const MAX_BADGE_COUNT = 99;

type TabLayout = 'regular' | 'compact' | 'twoRows';

function useTabLayout(): TabLayout {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale >= MIN_REGULAR_WIDTH) return 'regular';
  return width / fontScale >= MIN_COMPACT_WIDTH ? 'compact' : 'twoRows';
}

interface TabProps {
  name: TabName;
  isSelected: boolean;
  layout: TabLayout;
  badgeCount: number;
  onPress(): void;
}

function Tab({ name, isSelected, layout, badgeCount, onPress }: TabProps) {
  const { t } = useTranslator();
  const colors = useColors();
  const color = isSelected ? colors.action : colors.mutedText;
  const label = t(`common.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={badgeCount > 0 ? t('common.tabWithUnread', { tab: label, count: badgeCount }) : label}
      onPress={onPress}
      style={[styles.tab, layout === 'twoRows' && styles.wideTab]}
    >
      <View>
        <Icon
          name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
          size={24}
          color={color}
        />
        {badgeCount > 0 && (
          <View aria-hidden style={[styles.badge, { backgroundColor: colors.tones.extreme.text }]}>
            <Typography variant="captionStrong" color={colors.inverseText} allowFontScaling={false}>
              {Math.min(badgeCount, MAX_BADGE_COUNT)}
            </Typography>
          </View>
        )}
      </View>
      <Typography
        variant="captionStrong"
        color={color}
        style={layout !== 'regular' && styles.compactLabel}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const unreadCount = useUnreadItems().length;
  const layout = useTabLayout();
  if (useIsKeyboardOpen()) return null;

  const surface = { backgroundColor: colors.card, boxShadow: colors.shadow };
  const margins = {
    marginHorizontal: layout === 'compact' ? SPACE.xs : SPACE.sm,
    marginBottom: Math.max(insets.bottom, SPACE.sm),
  };
  return (
    <View role="tablist" style={[styles.bar, surface, margins]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          layout={layout}
          badgeCount={route.name === 'Feed' ? unreadCount : 0}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name, route.params);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: SPACE.xs,
    paddingHorizontal: 2,
    borderRadius: RADIUS.sheet,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  wideTab: { minWidth: '33%' },
  compactLabel: { fontSize: 11, letterSpacing: -0.3 },
  badge: {
    position: 'absolute',
    top: -5,
    left: 14,
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: RADIUS.round,
  },
});
