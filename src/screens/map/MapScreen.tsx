import { useEffect, useMemo, useState } from 'react';

import { EmptyFeedMessage } from '@/components/events/EmptyFeedMessage';
import { EventList } from '@/components/events/EventList';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { TitleRow } from '@/components/layout/TitleRow';
import { InteractiveMap } from '@/components/map/InteractiveMap';
import { MapFilterSheet } from '@/components/map/MapFilterSheet';
import { MapHeader } from '@/components/map/MapHeader';
import { RoadLegend } from '@/components/map/RoadLegend';
import { UnplacedEventsNote } from '@/components/map/UnplacedEventsNote';
import { NearestShelterSection } from '@/components/shelters/NearestShelterSection';
import { SourceErrors } from '@/components/status/SourceErrors';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SOURCE_IDS } from '@/domain/events/event';
import { countActiveFilters, createEventLayer, isRoadItem } from '@/domain/map/eventLayer';
import { useMapItems } from '@/hooks/map/useMapItems';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useMapView } from '@/hooks/map/useMapView';
import { useShelterState } from '@/hooks/shelters/useShelters';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting } from '@/hooks/useUserData';

const RADIUS_METERS = { home: 22_000, position: 6000 };

export function MapScreen() {
  const { t } = useTranslator();
  const { MapView, onLoadError, notice } = useMapView();
  const { register } = useShelterState();
  const [filters] = useSetting('mapFilters');
  const [homeCode] = useSetting('homeMunicipality');
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { loadAllRoads } = useRuntime();
  useEffect(() => {
    if (MapView) void loadAllRoads();
  }, [MapView, loadAllRoads]);
  const items = useMapItems();
  const eventLayer = useMemo(
    () => (MapView ? createEventLayer(items, homeCode) : undefined),
    [MapView, items, homeCode],
  );
  const content = { eventLayer, register: filters.showsShelters ? register : null };
  const selectionState = useMapSelection(content);

  const filterCount = countActiveFilters(filters);
  const header = (
    <>
      <TitleRow>
        <ScreenTitle>{t('common.tabs.Map')}</ScreenTitle>
        <Button
          appearance={filterCount > 0 ? 'filled' : 'outlined'}
          icon="layers-outline"
          label={filterCount > 0 ? t('map.activeFilters', { filterCount }) : t('map.filters')}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </TitleRow>
      <SourceErrors sourceIds={SOURCE_IDS} />
      {!MapView && <Notice tone="neutral" {...notice} />}
    </>
  );

  return (
    <>
      {MapView ? (
        <>
          <MapHeader>
            {header}
            <UnplacedEventsNote
              items={eventLayer?.unplacedItems ?? []}
              onShow={() => selectionState.setSelection({ type: 'unplaced' })}
            />
            {items.some(isRoadItem) && <RoadLegend />}
          </MapHeader>
          <InteractiveMap
            MapView={MapView}
            {...content}
            selectionState={selectionState}
            radiusMeters={RADIUS_METERS}
            onLoadError={onLoadError}
          />
        </>
      ) : (
        <EventList
          items={items}
          header={header}
          emptyMessage={<EmptyFeedMessage sourceIds={SOURCE_IDS} emptyText={t('map.noItems')} />}
          footer={filters.showsShelters ? <NearestShelterSection /> : undefined}
        />
      )}
      {isFilterSheetOpen && <MapFilterSheet onClose={() => setIsFilterSheetOpen(false)} />}
    </>
  );
}
