import { useIsFocused } from '@react-navigation/native';
import { type ComponentType, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { addMargin, getInitialBox, getRevealBox } from '@/domain/map/camera';
import type { Viewport } from '@/domain/map/clustering';
import { type MapContent, type MapSelection, resolveSelection } from '@/domain/map/selection';
import { createBoxAround, type Position } from '@/domain/places/geometry';
import type { MapSelectionState } from '@/hooks/map/useMapSelection';
import { usePositionFollowing } from '@/hooks/places/usePosition';
import { useUserArea } from '@/hooks/places/useUserArea';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting } from '@/hooks/useUserData';
import type { MapViewProps } from '@/services/map/mapView';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { MapCaveats } from './MapCaveats';
import { createSceneBuilder } from './mapScene';
import { MyLocationButton } from './MyLocationButton';
import { estimateCardHeight, SelectionCard } from './SelectionCard';

const MIN_ZOOM_RADIUS_METERS = 10;

interface InteractiveMapProps extends MapContent {
  MapView: ComponentType<MapViewProps>;
  selectionState: MapSelectionState;
  /** How much to show around the home municipality's centre, and around the position. */
  radiusMeters: { home: number; position: number };
  onLoadError(): void;
}

function FramedMap(props: InteractiveMapProps & { homeCode: string | null }) {
  const { MapView, eventLayer, register, selectionState, radiusMeters, homeCode } = props;
  const { selection, setSelection } = selectionState;
  const translator = useTranslator();
  const colors = useColors();
  const { position } = useUserArea();
  const { width, fontScale } = useWindowDimensions();
  usePositionFollowing();
  const [cameraBox, setCameraBox] = useState(() => getInitialBox(homeCode, radiusMeters.home));
  const [viewport, setViewport] = useState<Viewport>({
    box: cameraBox,
    widthPx: width,
  });

  const builder = useMemo(() => createSceneBuilder(colors, translator), [colors, translator]);
  const scene = useMemo(
    () => builder.buildScene({ eventLayer, register }, viewport),
    [builder, eventLayer, register, viewport],
  );
  const { markers, overlays } = useMemo(
    () => builder.addIndicators(scene, selection, position),
    [builder, scene, selection, position],
  );

  function revealSelection(newSelection: MapSelection, markerPosition: Position): void {
    const entryCount = resolveSelection(newSelection, { eventLayer, register }).length;
    const box = getRevealBox(viewport, markerPosition, estimateCardHeight(entryCount) * fontScale);
    if (box) setCameraBox(box);
  }

  const handlePress = useLatestCallback((key: string | null) => {
    const hasKey = (feature: { key: string }) => feature.key === key;
    const marker = markers.find(hasKey);
    const result = (marker ?? overlays.find(hasKey))?.getPressResult();
    setSelection(result?.selection ?? null);
    if (result?.zoomBox) setCameraBox(addMargin(result.zoomBox, MIN_ZOOM_RADIUS_METERS));
    if (marker && result?.selection) revealSelection(result.selection, marker.position);
  });

  return (
    <View style={styles.frame}>
      <MapView
        label={translator.t('common.tabs.Map')}
        cameraBox={cameraBox}
        markers={markers}
        overlays={overlays}
        isDark={colors.scheme === 'dark'}
        onPress={handlePress}
        onViewportChange={setViewport}
        onLoadError={props.onLoadError}
      />
      <MapCaveats omittedRoadCount={scene.omittedRoadCount} />
      <MyLocationButton
        onLocate={(center) => setCameraBox(createBoxAround(center, radiusMeters.position))}
      />
      <SelectionCard {...selectionState} />
    </View>
  );
}

/** Starts over when the home municipality changes. */
export function InteractiveMap(props: InteractiveMapProps) {
  const [homeCode] = useSetting('homeMunicipality');
  const [framedCode, setFramedCode] = useState(homeCode);
  // A hidden map has no size to fit an area to and loads no tiles, so the change waits for focus.
  if (useIsFocused() && framedCode !== homeCode) setFramedCode(homeCode);
  return <FramedMap key={framedCode} {...props} homeCode={framedCode} />;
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
});
