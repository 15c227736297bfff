import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';

import { EmptyFeedMessage } from '@/components/events/EmptyFeedMessage';
import { EventList } from '@/components/events/EventList';
import { BackBar } from '@/components/layout/BackBar';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { PlaceStatusRow } from '@/components/places/PlaceStatusRow';
import { SourceErrors } from '@/components/status/SourceErrors';
import { RowCard } from '@/components/ui/Card';
import { SOURCE_IDS } from '@/domain/events/event';
import { mayCoverMunicipality } from '@/domain/events/matching';
import type { FeedItem } from '@/domain/events/ranking';
import { getMunicipalityName } from '@/domain/places/municipalities';
import { useAlerts, useFeedItems } from '@/hooks/events/useFeed';
import { useUserArea } from '@/hooks/places/useUserArea';
import { useTranslator } from '@/hooks/useTranslator';

export function PlaceFeedScreen({ route }: StaticScreenProps<{ code: string }>) {
  const { code } = route.params;
  const { t } = useTranslator();
  const place = useUserArea().followedPlaces.find((entry) => entry.municipalityCode === code);
  const alerts = useAlerts();
  const allItems = useFeedItems(SOURCE_IDS);
  // Alerts lead, so that a VMA is not listed below a newer roadwork.
  const items = useMemo(() => {
    const coversPlace = ({ event }: FeedItem) => mayCoverMunicipality(event, code);
    return [...new Set([...alerts.filter(coversPlace), ...allItems.filter(coversPlace)])];
  }, [alerts, allItems, code]);

  return (
    <>
      <BackBar />
      <EventList
        items={items}
        emptyMessage={
          <EmptyFeedMessage
            sourceIds={SOURCE_IDS}
            areaCodes={[code]}
            emptyText={t('events.empty.place')}
          />
        }
        header={
          <>
            <ScreenTitle>{getMunicipalityName(code)}</ScreenTitle>
            {place && (
              <RowCard>
                <PlaceStatusRow place={place} />
              </RowCard>
            )}
            <SourceErrors sourceIds={SOURCE_IDS} />
          </>
        }
      />
    </>
  );
}
