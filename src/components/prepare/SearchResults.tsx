import { memo } from 'react';
import { shallowEqual } from 'react-redux';

import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { searchPrepare } from '@/services/prepare/prepareSearch';

import { EmergencyRow } from './EmergencyRow';
import { LibraryLink } from './LibraryLink';
import { PagedRows } from './PagedRows';
import { SearchHitRow } from './SearchHitRow';
import { RowCard } from '../ui/Card';
import { MessageCard } from '../ui/MessageCard';

const FIRST_PAGE_SIZE = 8;

export const SearchResults = memo(function SearchResults({ query }: { query: string }) {
  const { t, language } = useTranslator();
  const hits = useUserData((state) => searchPrepare(query, state, language), shallowEqual);

  if (hits.length === 0) {
    return (
      <>
        <MessageCard icon="search" text={t('prepare.search.noMatches', { query })} />
        <RowCard>
          <EmergencyRow />
        </RowCard>
        <LibraryLink />
      </>
    );
  }
  return (
    <PagedRows
      title={t('prepare.search.results')}
      entries={hits}
      firstPageSize={FIRST_PAGE_SIZE}
      renderRow={(hit) => (
        <SearchHitRow
          key={[hit.kind, hit.id, hit.kind === 'card' && hit.part?.id].join()}
          hit={hit}
        />
      )}
    />
  );
});
