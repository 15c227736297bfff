import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/theme/metrics';

interface VirtualListProps<Item> extends Omit<FlatListProps<Item>, 'ListHeaderComponent'> {
  ref?: Ref<FlatList<Item>>;
  /** Scrolls with the list, so that large text leaves room for the rows. */
  header: ReactNode;
}

function RowGap() {
  return <View style={styles.gap} />;
}

/** A virtualised page with the same margins as `ScrollContent`. */
export function VirtualList<Item>({ header, ...listProps }: VirtualListProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      // Two screens each way: a fling stops at the last measured row.
      windowSize={5}
      contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: bottom + SPACE.lg }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ItemSeparatorComponent={RowGap}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  gap: { height: SPACE.sm },
});
