import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { ScreenTitle } from '../layout/ScreenTitle';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Typography } from '../ui/Typography';

/** Above this, "Strömavbrott" breaks mid-word on a narrow phone. */
const MAX_TITLE_SCALE = 1.6;

interface PageHeaderProps {
  icon: IconName;
  title: string;
  summary?: string;
  children?: ReactNode;
}

/** The title on a tinted header card. */
export function PageTitle({ children }: { children: string }) {
  const colors = useColors();
  return (
    <ScreenTitle maxFontSizeMultiplier={MAX_TITLE_SCALE} color={colors.tones.info.text}>
      {children}
    </ScreenTitle>
  );
}

/** The tinted card at the top of the advice and list screens. */
export function PageHeader({ icon, title, summary, children }: PageHeaderProps) {
  return (
    <Card tone="info">
      <View style={styles.titleRow}>
        <IconCircle name={icon} isSolid />
        <PageTitle>{title}</PageTitle>
      </View>
      {summary && <Typography>{summary}</Typography>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A long title moves below the icon and takes the full width.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.sm,
  },
});
