import { type ReactElement, useState } from 'react';

import { useTranslator } from '@/hooks/useTranslator';

import { Section } from '../layout/Section';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';

const PAGE_SIZE = 20;

interface PagedCardProps<Entry> {
  entries: readonly Entry[];
  firstPageSize?: number;
  /** Must set a `key`. */
  renderRow(entry: Entry): ReactElement;
}

/** A card that shows its first few rows, and more on request. */
export function PagedCard<Entry>({ entries, firstPageSize = 5, renderRow }: PagedCardProps<Entry>) {
  const { t } = useTranslator();
  const [rowCount, setRowCount] = useState(firstPageSize);
  const remainder = entries.length - rowCount;
  return (
    <RowCard>
      {entries.slice(0, rowCount).map(renderRow)}
      {remainder > 0 && (
        <Button
          appearance="text"
          label={t('prepare.showMore', { remainder })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </RowCard>
  );
}

/** A `PagedCard` as a section. Empty, it renders nothing. */
export function PagedRows<Entry>({
  title,
  ...cardProps
}: PagedCardProps<Entry> & { title: string }) {
  if (cardProps.entries.length === 0) return null;
  return (
    <Section title={title}>
      <PagedCard {...cardProps} />
    </Section>
  );
}
