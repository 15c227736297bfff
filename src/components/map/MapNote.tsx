import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { Icon, type IconName } from '../ui/Icon';
import { Typography } from '../ui/Typography';

interface MapNoteProps {
  icon: IconName;
  text: string;
  /** An action at the right. */
  children?: ReactNode;
}

/** A line about what the map shows. It is smaller than a notice, to leave room for the map. */
export function MapNote({ icon, text, children }: MapNoteProps) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} />
      <Typography variant="caption" style={styles.text}>
        {text}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1 },
});
