import { type ReactElement, useState } from 'react';

import { useTranslator } from '@/hooks/useTranslator';

import { Section } from '../layout/Section';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';

const PAGE_SIZE = 20;

interface PagedRowsProps<Entry> {
  title: string;
  entries: readonly Entry[];
  firstPageSize?: number;
  /** Must set a `key`. */
  renderRow(entry: Entry): ReactElement;
}

/** A section that shows its first few rows, and more on request. Empty, it renders nothing. */
export function PagedRows<Entry>({
  title,
  entries,
  firstPageSize = 5,
  renderRow,
}: PagedRowsProps<Entry>) {
  const { t } = useTranslator();
  const [rowCount, setRowCount] = useState(firstPageSize);
  const remainder = entries.length - rowCount;
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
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
    </Section>
  );
}
