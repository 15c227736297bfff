import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { ChecklistItem } from '@/domain/prepare/checklist';
import type { ChecklistRow } from '@/hooks/prepare/useChecklistRows';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { ChecklistItemRow } from './ChecklistItemRow';
import { VirtualList } from '../layout/VirtualList';
import { Typography } from '../ui/Typography';

/** Keeps a guide's bundled items mounted, so that a screen reader can step through all of them. */
const MIN_MOUNTED_ROW_COUNT = 32;
/** Enough rows below the highlighted one to centre it. */
const TRAILING_ROW_COUNT = 6;
const SCROLL_RETRY_DELAY_MS = 50;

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

export function Checklist({
  rows,
  header,
  footer,
  highlightedId,
  isFiltered,
  onEditItem,
}: ChecklistProps) {
  const { t } = useTranslator();
  const listRef = useRef<FlatList<ChecklistRow>>(null);
  const highlightedIndex = rows.findIndex((row) => getRowKey(row) === highlightedId);

  const scrollToHighlight = useLatestCallback(() => {
    if (highlightedIndex < 0) return;
    listRef.current?.scrollToIndex({ index: highlightedIndex, viewPosition: 0.5, animated: false });
  });
  // Delayed, because the list can scroll only to a row that has been laid out.
  const scheduleScroll = useCallback(
    () => void setTimeout(scrollToHighlight, SCROLL_RETRY_DELAY_MS),
    [scrollToHighlight],
  );
  useEffect(scheduleScroll, [scheduleScroll, highlightedId]);

  const renderRow = useCallback(
    ({ item: row }: { item: ChecklistRow }) =>
      typeof row === 'string' ? (
        <Typography variant="subheading" role="heading" style={styles.heading}>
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
      renderItem={renderRow}
      initialNumToRender={Math.max(MIN_MOUNTED_ROW_COUNT, highlightedIndex + TRAILING_ROW_COUNT)}
      onScrollToIndexFailed={scheduleScroll}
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
