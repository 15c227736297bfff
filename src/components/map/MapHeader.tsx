import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { ScrollContent } from '../layout/ScrollScreen';

/** The part above a map. In large text it scrolls, so that the map keeps half the screen. */
export function MapHeader({ children }: { children: ReactNode }) {
  return (
    <ScrollContent style={styles.header} contentContainerStyle={styles.content}>
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 0, maxHeight: '50%' },
  content: { gap: SPACE.md, paddingBottom: SPACE.md },
});
