import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { selectHomeItems } from '@/domain/events/homeSelection';
import type { FeedItem } from '@/domain/events/ranking';
import { SEGMENT_SOURCE_IDS } from '@/domain/events/segments';
import { isWarningSource } from '@/domain/events/sourcePolicies';
import { findCounty } from '@/domain/places/municipalities';
import { useFeedItems } from '@/hooks/events/useFeed';
import { useOwnCountyCode, usePoliceItems } from '@/hooks/events/usePoliceRegion';
import { useUserArea } from '@/hooks/places/useUserArea';
import { useIsNetworkDown, useSourceHealth } from '@/hooks/status/useSourceStatus';
import { useTranslator } from '@/hooks/useTranslator';

import { EventRow } from './EventRow';
import { Section } from '../layout/Section';
import { SourceErrors } from '../status/SourceErrors';
import { RowCard } from '../ui/Card';
import { Typography } from '../ui/Typography';

type Segment = 'crisis' | 'weather' | 'traffic' | 'police';

interface TopEventsProps {
  segment: Segment;
  title: string;
  items: readonly FeedItem[];
  /** The default is the whole country. */
  areaCodes?: readonly string[];
  /** Opens the feed on the user's own county, whichever the picker has. */
  isForOwnCounty?: boolean;
}

function TopEvents({ segment, title, items, areaCodes, isForOwnCounty }: TopEventsProps) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { localCodes } = useUserArea();
  const sourceIds = SEGMENT_SOURCE_IDS[segment];
  const health = useSourceHealth(sourceIds, areaCodes);
  const rows = useMemo(() => selectHomeItems(items, localCodes), [items, localCodes]);
  // The banner reports on the warning sources, and on a network that fails for all.
  const flaggedIds = useIsNetworkDown() ? [] : sourceIds.filter((id) => !isWarningSource(id));
  const isFlagged = useSourceHealth(flaggedIds, areaCodes) === 'unavailable';

  const emptyTexts = {
    fresh: t(items[0]?.isEnded === false ? 'events.empty.nearby' : `events.empty.${segment}`),
    checking: t('status.checking'),
    unavailable: t('events.empty.notKnown'),
  };

  return (
    <Section
      title={title}
      action={{
        label: t('common.viewAll'),
        spokenLabel: t('common.viewAllOf', { section: title }),
        onPress: () =>
          navigation.navigate('Tabs', {
            screen: 'Feed',
            params: { segment, isForOwnCounty, openedAt: Date.now() },
          }),
      }}
    >
      {isFlagged && <SourceErrors sourceIds={flaggedIds} />}
      {rows.length > 0 && (
        <RowCard>
          {rows.map((item) => (
            <EventRow key={item.event.id} item={item} isCompact />
          ))}
        </RowCard>
      )}
      {rows.length === 0 && !isFlagged && <Typography isMuted>{emptyTexts[health]}</Typography>}
    </Section>
  );
}

export function EventSection({ segment }: { segment: Exclude<Segment, 'police'> }) {
  const { t } = useTranslator();
  const items = useFeedItems(SEGMENT_SOURCE_IDS[segment]);
  return <TopEvents segment={segment} title={t(`events.sections.${segment}`)} items={items} />;
}

export function PoliceSection() {
  const { t } = useTranslator();
  const countyCode = useOwnCountyCode();
  const items = usePoliceItems(countyCode);
  const county = findCounty(countyCode)?.name;
  const title = county ? t('events.sections.policeIn', { county }) : t('events.sections.police');
  return (
    <TopEvents
      segment="police"
      title={title}
      items={items}
      areaCodes={[countyCode]}
      isForOwnCounty
    />
  );
}
