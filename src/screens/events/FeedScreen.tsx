import { CommonActions, useNavigation, useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import { EmptyFeedMessage } from '@/components/events/EmptyFeedMessage';
import { EventList } from '@/components/events/EventList';
import { MarkAllReadButton, PoliceRegionField } from '@/components/events/FeedControls';
import { PillGroup } from '@/components/form/PillGroup';
import { SearchField } from '@/components/form/SearchField';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { TitleRow } from '@/components/layout/TitleRow';
import { SourceErrors } from '@/components/status/SourceErrors';
import { MessageCard } from '@/components/ui/MessageCard';
import type { FeedItem } from '@/domain/events/ranking';
import { FEED_SEGMENTS, parseFeedSegment, SEGMENT_SOURCE_IDS } from '@/domain/events/segments';
import { useFeedItems } from '@/hooks/events/useFeed';
import { useOwnCountyCode, usePoliceItems } from '@/hooks/events/usePoliceRegion';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting } from '@/hooks/useUserData';
import { getSearchText, searchFeed } from '@/i18n/feedSearch';
import { mapInTimeSlices } from '@/services/async/timeSlicing';

export interface FeedParams {
  segment?: string;
  /** Overrides the chosen police region until the user picks one. */
  isForOwnCounty?: boolean;
  /** A new value starts the screen over, without an earlier search. */
  openedAt?: number;
}

function Feed({ params }: { params: FeedParams }) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const segment = parseFeedSegment(params.segment);
  const sourceIds = SEGMENT_SOURCE_IDS[segment];

  const sourceItems = useFeedItems(sourceIds);
  const [chosenRegionCode, setChosenRegionCode] = useSetting('policeRegion');
  const ownCountyCode = useOwnCountyCode();
  const regionCode = params.isForOwnCounty ? null : chosenRegionCode;
  const policeItems = usePoliceItems(regionCode ?? ownCountyCode);
  const segmentItems = segment === 'police' ? policeItems : sourceItems;
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const items = useMemo(
    () => (query ? searchFeed(segmentItems, query) : segmentItems),
    [segmentItems, query],
  );

  const listRef = useRef<FlatList<FeedItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [segment]);

  const setParams = (changes: FeedParams) => navigation.dispatch(CommonActions.setParams(changes));
  function changeRegion(code: string | null): void {
    setChosenRegionCode(code);
    setParams({ isForOwnCounty: undefined });
  }

  const emptyMessage = query ? (
    <MessageCard icon="search" text={t('events.feed.noMatches', { query })} />
  ) : (
    <EmptyFeedMessage
      sourceIds={sourceIds}
      areaCodes={segment === 'police' ? [regionCode ?? ownCountyCode] : undefined}
      emptyText={t(`events.empty.${segment}`)}
    />
  );
  return (
    <EventList
      ref={listRef}
      items={items}
      emptyMessage={emptyMessage}
      hasGroupHeadings={segment === 'all'}
      header={
        <>
          <TitleRow>
            <ScreenTitle>{t('common.tabs.Feed')}</ScreenTitle>
            <MarkAllReadButton items={items} />
          </TitleRow>
          <SearchField
            label={t('events.feed.search')}
            value={searchText}
            onChangeText={setSearchText}
            onFocus={() => void mapInTimeSlices(segmentItems, ({ event }) => getSearchText(event))}
          />
          <PillGroup
            role="tab"
            label={t('events.feed.segmentsLabel')}
            options={FEED_SEGMENTS}
            value={segment === 'crisis' ? ['vma', 'news'] : segment}
            getOptionLabel={(option) => t(`events.segments.${option}`)}
            onChange={(option) => setParams({ segment: option })}
          />
          {segment === 'police' && (
            <PoliceRegionField regionCode={regionCode} onChange={changeRegion} />
          )}
          <SourceErrors sourceIds={sourceIds} />
        </>
      }
    />
  );
}

export function FeedScreen({ route: { params = {} } }: { route: { params?: FeedParams } }) {
  return <Feed key={params.openedAt} params={params} />;
}
