import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChecklistItem } from '@/domain/prepare/checklist';
import type { ChecklistRow } from '@/hooks/prepare/useChecklistRows';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { ChecklistItemRow } from './ChecklistItemRow';
import { VirtualList } from '../layout/VirtualList';
import { Typography } from '../ui/Typography';

/** Keeps a guide's bundled items mounted, so that a screen reader can step through all of them. */
const DRAW_DISTANCE = 2000;

interface ChecklistProps {
  rows: readonly ChecklistRow[];
  header: ReactNode;
  footer: ReactNode;
  /** The list scrolls to this item and outlines it. */
  highlightedId: string | undefined;
  isFiltered: boolean;
  /** Must be stable. */
  onEditItem(item: ChecklistItem): void;
}

const getRowKey = (row: ChecklistRow) => (typeof row === 'string' ? `need/${row}` : row.id);
const getRowType = (row: ChecklistRow) => (typeof row === 'string' ? 'heading' : 'item');

export function Checklist({
  rows,
  header,
  footer,
  highlightedId,
  isFiltered,
  onEditItem,
}: ChecklistProps) {
  const { t } = useTranslator();
  const listRef = useRef<FlashListRef<ChecklistRow>>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  const scrollToItem = useEffectEvent((itemId: string) => {
    const index = rows.findIndex((row) => getRowKey(row) === itemId);
    if (index >= 0)
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => {
    if (isLoaded && highlightedId) scrollToItem(highlightedId);
  }, [isLoaded, highlightedId]);

  const renderRow = useCallback(
    ({ item: row }: { item: ChecklistRow }) =>
      typeof row === 'string' ? (
        <Typography variant="subheading" headingLevel={2} style={styles.heading}>
          {t(`prepare.needs.${row}`)}
        </Typography>
      ) : (
        <ChecklistItemRow
          item={row}
          isHighlighted={row.id === highlightedId}
          offersUndo={isFiltered}
          onEdit={onEditItem}
        />
      ),
    [t, highlightedId, isFiltered, onEditItem],
  );

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      drawDistance={DRAW_DISTANCE}
      onLoad={() => setIsLoaded(true)}
      header={header}
      ListFooterComponent={
        <View style={[styles.footer, rows.length > 0 && styles.footerGap]}>{footer}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.sm },
  footer: { gap: SPACE.md },
  footerGap: { paddingTop: SPACE.xl },
});
