import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { RowCard } from './Card';
import { Typography } from './Typography';

interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: string | null;
}

export function FactList({ facts }: { facts: readonly Fact[] }) {
  return (
    <RowCard>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <Typography isMuted style={styles.label}>
              {label}
            </Typography>
            <Typography variant="label" selectable style={styles.value}>
              {value}
            </Typography>
          </View>
        ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, paddingVertical: SPACE.md },
  label: { minWidth: 114 },
  value: { flexGrow: 1, flexShrink: 1, flexBasis: 128 },
});
