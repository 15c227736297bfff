import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinSentences } from '@/domain/text/normalization';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { useCardStyle } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface SubjectCardProps {
  icon: IconName;
  title: string;
  summary: string;
  /** What a screen reader says in place of `children`. */
  spokenStatus?: string;
  onPress(): void;
  children?: ReactNode;
}

/** A card that opens a guide or a subject of the library. */
export function SubjectCard({
  icon,
  title,
  summary,
  spokenStatus,
  onPress,
  children,
}: SubjectCardProps) {
  const colors = useColors();
  return (
    <Touchable
      label={joinSentences([title, spokenStatus, summary])}
      onPress={onPress}
      style={useCardStyle()}
    >
      <View style={styles.header}>
        <View style={styles.texts}>
          <Typography variant="subheading" color={colors.primary}>
            {title}
          </Typography>
          <Typography variant="caption" isMuted>
            {summary}
          </Typography>
        </View>
        <IconCircle name={icon} />
      </View>
      {children && <View aria-hidden>{children}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACE.sm },
  texts: { flex: 1 },
});
