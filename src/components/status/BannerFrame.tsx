import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import type { Action } from '../ui/Button';
import { useCardStyle } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Touchable } from '../ui/Touchable';
import { WholeWordText } from '../ui/WholeWordText';

/** With less room than this, scaled by the text size, the title moves below the icon. */
const MIN_TITLE_WIDTH = 150;
const MIN_REGULAR_WIDTH = 360;

interface BannerFrameProps {
  tone: Tone;
  icon: IconName;
  title: string;
  /** Under the title, beside the icon. */
  subtitle?: string;
  /** Makes the banner a button; the label is all that a screen reader says of it. */
  action?: Action;
  /** Controls of its own, below the part that `action` covers. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function BannerFrame(props: BannerFrameProps) {
  const { tone, icon, title, subtitle, action, footer, children, testID = 'status-banner' } = props;
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < MIN_REGULAR_WIDTH;
  const cardStyle = useCardStyle(tone);
  const content = (
    <>
      <View style={styles.header}>
        <IconCircle name={icon} size={isNarrow ? 28 : 48} tone={tone} isSolid />
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <WholeWordText
            variant={isNarrow ? 'subheading' : 'heading'}
            color={colors.tones[tone].text}
          >
            {title}
          </WholeWordText>
          {subtitle && <WholeWordText variant="caption">{subtitle}</WholeWordText>}
        </View>
      </View>
      {children}
      {action && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={16} color={colors.tones[tone].text} />
        </View>
      )}
    </>
  );
  return (
    <View testID={testID} style={[cardStyle, styles.frame]}>
      {action ? (
        <Touchable {...action} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, gap: 0 },
  content: { padding: SPACE.lg, paddingVertical: SPACE.md, gap: SPACE.sm },
  footer: { padding: SPACE.lg, paddingTop: 0, gap: SPACE.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  // In the padding, so that it takes no width from the text.
  chevron: { position: 'absolute', top: 0, right: 1, bottom: 0, justifyContent: 'center' },
  titles: { flexGrow: 1, flexShrink: 1 },
});
