import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import type { Action } from '../ui/Button';
import { useCardStyle } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface BannerFrameProps {
  tone: Tone;
  icon: IconName;
  title: string;
  /** Under the title, beside the icon. */
  subtitle?: ReactNode;
  /** Makes the whole banner a button; the label is all that a screen reader says of it. */
  action?: Action;
  children: ReactNode;
}

export function BannerFrame({ tone, icon, title, subtitle, action, children }: BannerFrameProps) {
  const colors = useColors();
  const frameProps = { testID: 'status-banner', style: useCardStyle(tone) };
  const content = (
    <>
      <View style={styles.header}>
        <IconCircle name={icon} size={56} tone={tone} isSolid />
        <View style={styles.titles}>
          <Typography variant="heading" color={colors.tones[tone].text}>
            {title}
          </Typography>
          {subtitle}
        </View>
      </View>
      {children}
    </>
  );
  return action ? (
    <Touchable {...frameProps} {...action}>
      {content}
    </Touchable>
  ) : (
    <View {...frameProps} accessible>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1 },
});
