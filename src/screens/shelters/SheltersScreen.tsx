import { useState } from 'react';

import { PillGroup } from '@/components/form/PillGroup';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { TitleRow } from '@/components/layout/TitleRow';
import { InteractiveMap } from '@/components/map/InteractiveMap';
import { MapHeader } from '@/components/map/MapHeader';
import {
  MapOriginHint,
  MissingRegister,
  ShelterAdvice,
} from '@/components/shelters/RegisterNotices';
import { ShelterList } from '@/components/shelters/ShelterList';
import { Notice } from '@/components/ui/Notice';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useMapView } from '@/hooks/map/useMapView';
import { usePositionFollowing } from '@/hooks/places/usePosition';
import { useShelterState } from '@/hooks/shelters/useShelters';
import { useTranslator } from '@/hooks/useTranslator';

const VIEWS = ['list', 'map'] as const;
const RADIUS_METERS = { home: 1500, position: 400 };

export function SheltersScreen() {
  const { t } = useTranslator();
  const { MapView, onLoadError, notice } = useMapView();
  const { register } = useShelterState();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const selectionState = useMapSelection({ register });
  usePositionFollowing();

  function changeView(newView: typeof view): void {
    setView(newView);
    selectionState.setSelection(null);
  }

  const header = (
    <>
      <TitleRow>
        <ScreenTitle>{t('common.tabs.Shelters')}</ScreenTitle>
      </TitleRow>
      <PillGroup
        role="radio"
        label={t('shelters.viewsLabel')}
        options={VIEWS}
        value={view}
        getOptionLabel={(option) => t(`shelters.views.${option}`)}
        onChange={changeView}
      />
      {view === 'map' && !MapView && <Notice tone="neutral" {...notice} />}
    </>
  );

  if (view === 'list' || !MapView) return <ShelterList header={header} />;
  return (
    <>
      <MapHeader>
        {header}
        {register ? <ShelterAdvice /> : <MissingRegister />}
        {register && <MapOriginHint />}
      </MapHeader>
      <InteractiveMap
        MapView={MapView}
        register={register}
        selectionState={selectionState}
        radiusMeters={RADIUS_METERS}
        onLoadError={onLoadError}
      />
    </>
  );
}
