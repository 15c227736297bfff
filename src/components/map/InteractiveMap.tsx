import { type ComponentType, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { addMargin, getInitialBox } from '@/domain/map/camera';
import type { Viewport } from '@/domain/map/clustering';
import type { EventLayer } from '@/domain/map/eventLayer';
import { createBoxAround } from '@/domain/places/geometry';
import type { ShelterRegister } from '@/domain/shelters/register';
import { useLocationSetting } from '@/hooks/places/usePosition';
import { useUserArea } from '@/hooks/places/useUserArea';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting } from '@/hooks/useUserData';
import type { MapViewProps } from '@/services/map/mapView';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { createPositionMarker } from './mapFeatures';
import {
  createOverlayProvider,
  getEventMarkers,
  getShelterMarkers,
  type SelectedEntry,
} from './mapScene';
import { SelectionCard } from './SelectionCard';
import { IconButton } from '../ui/IconButton';
import { showToast } from '../ui/toasts';

const MIN_ZOOM_RADIUS_METERS = 10;

interface InteractiveMapProps {
  MapView: ComponentType<MapViewProps>;
  eventLayer?: EventLayer;
  register: ShelterRegister | null;
  /** How much to show around the home municipality's centre, and around the position. */
  radiusMeters: { home: number; position: number };
  onLoadError(): void;
}

export function InteractiveMap({
  MapView,
  eventLayer,
  register,
  radiusMeters,
  onLoadError,
}: InteractiveMapProps) {
  const translator = useTranslator();
  const { t } = translator;
  const colors = useColors();
  const { position } = useUserArea();
  const { setLocationEnabled } = useLocationSetting();
  const [homeCode] = useSetting('homeMunicipality');
  const [cameraBox, setCameraBox] = useState(() => getInitialBox(homeCode, radiusMeters.home));
  const [viewport, setViewport] = useState<Viewport>({
    box: cameraBox,
    widthPx: useWindowDimensions().width,
  });
  const [selection, setSelection] = useState<SelectedEntry[]>([]);

  const getOverlays = useMemo(
    () => createOverlayProvider(colors, translator),
    [colors, translator],
  );
  const overlays = useMemo(
    () => eventLayer?.getShapeItems(viewport).flatMap(getOverlays) ?? [],
    [eventLayer, viewport, getOverlays],
  );
  const markers = useMemo(() => {
    const eventMarkers = eventLayer ? getEventMarkers(eventLayer, viewport, translator) : [];
    if (!register) return eventMarkers;
    return [...eventMarkers, ...getShelterMarkers(register, eventMarkers, viewport, translator)];
  }, [register, eventLayer, viewport, translator]);

  const handlePress = useLatestCallback((key: string | null) => {
    const result = [...markers, ...overlays]
      .find((feature) => feature.key === key)
      ?.getPressResult();
    setSelection(result && 'entries' in result ? result.entries : []);
    if (result && 'zoomBox' in result)
      setCameraBox(addMargin(result.zoomBox, MIN_ZOOM_RADIUS_METERS));
  });

  async function moveToPosition() {
    // The known position gives an immediate response, and the new fix then corrects it.
    if (position) setCameraBox(createBoxAround(position, radiusMeters.position));
    const fix = await setLocationEnabled(true);
    if (!fix.position) showToast({ text: t('map.noPosition') });
    else if (fix.position !== position)
      setCameraBox(createBoxAround(fix.position, radiusMeters.position));
  }

  return (
    <View style={styles.frame}>
      <MapView
        label={t('common.tabs.Map')}
        cameraBox={cameraBox}
        markers={position ? [...markers, createPositionMarker(position, translator)] : markers}
        overlays={overlays}
        isDark={colors.scheme === 'dark'}
        onPress={handlePress}
        onViewportChange={setViewport}
        onLoadError={onLoadError}
      />
      <IconButton
        icon="locate"
        label={t('map.myLocation')}
        onPress={moveToPosition}
        style={[styles.locationButton, { backgroundColor: colors.card, boxShadow: colors.shadow }]}
      />
      {selection.length > 0 && (
        <SelectionCard entries={selection} onClose={() => setSelection([])} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    marginHorizontal: SPACE.sm,
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  locationButton: {
    position: 'absolute',
    top: SPACE.md,
    right: SPACE.md,
    width: 48,
    height: 48,
    borderRadius: RADIUS.round,
  },
});
