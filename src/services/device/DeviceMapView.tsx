import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, {
  type LatLng,
  type MapStyleElement,
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import { type BoundingBox, type Coordinate, getBoxCenter } from '@/domain/places/geometry';
import { SECOND_MS } from '@/domain/time/durations';

import { DARK_MAP_STYLE } from './darkMapStyle';
import type { MapMarker, MapOverlay, MapViewProps } from '../map/mapView';

/** The SDK reports no errors, so tiles that have not loaded by now count as failed. */
const LOAD_TIMEOUT_MS = 15 * SECOND_MS;
const MARKER_LAYOUT_DELAY_MS = 500;
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };
const LIGHT_MAP_STYLE: MapStyleElement[] = [];

const toLatLng = ([longitude, latitude]: Coordinate): LatLng => ({ latitude, longitude });

function toRegion(box: BoundingBox): Region {
  const { lat, lon } = getBoxCenter(box);
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: box[3] - box[1],
    longitudeDelta: box[2] - box[0],
  };
}

function toBox({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): BoundingBox {
  const west = longitude - longitudeDelta / 2;
  const south = latitude - latitudeDelta / 2;
  return [west, south, west + longitudeDelta, south + latitudeDelta];
}

type PressProps = Pick<MapViewProps, 'onPress'>;

function DrawnMarker({ marker, onPress }: { marker: MapMarker } & PressProps) {
  // A tracked marker is redrawn every frame, so tracking stops once its content is laid out.
  const [isTracked, setIsTracked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracked(false), MARKER_LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng([marker.position.lon, marker.position.lat])}
      anchor={MARKER_ANCHOR}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.label}
      tracksViewChanges={isTracked}
      stopPropagation
      onPress={() => onPress?.(marker.key)}
    >
      {marker.content}
    </Marker>
  );
}

const DrawnOverlay = memo(function DrawnOverlay({
  overlay,
  onPress,
}: { overlay: MapOverlay } & PressProps) {
  const { key, shape, zIndex, strokeColor, strokeWidth, fillColor } = overlay;
  const sharedProps = {
    zIndex,
    strokeColor,
    strokeWidth,
    tappable: true,
    onPress: () => onPress?.(key),
  };
  if (shape.type === 'LineString') {
    return <Polyline {...sharedProps} coordinates={shape.coordinates.map(toLatLng)} />;
  }
  const [outline = [], ...holes] = shape.coordinates.map((ring) => ring.map(toLatLng));
  return <Polygon {...sharedProps} coordinates={outline} holes={holes} fillColor={fillColor} />;
});

export function DeviceMapView(props: MapViewProps) {
  const { label, cameraBox, markers, overlays, isDark, onPress, onViewportChange } = props;
  const mapRef = useRef<MapView>(null);
  const { width } = useWindowDimensions();
  const [initialBox] = useState(cameraBox);
  const [isLoaded, setIsLoaded] = useState(false);
  const isInteractive = onPress !== undefined;

  useEffect(() => {
    if (cameraBox !== initialBox) mapRef.current?.animateToRegion(toRegion(cameraBox), 0);
  }, [cameraBox, initialBox]);

  const reportLoadError = useEffectEvent(props.onLoadError);
  useEffect(() => {
    if (isLoaded) return undefined;
    const timer = setTimeout(() => reportLoadError(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(initialBox)}
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      zoomControlEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={() => setIsLoaded(true)}
      onPress={({ nativeEvent }) => !nativeEvent.action?.endsWith('-press') && onPress?.(null)}
      onRegionChangeComplete={(region) =>
        onViewportChange?.({ box: toBox(region), widthPx: width })
      }
    >
      {overlays.map((overlay) => (
        <DrawnOverlay key={overlay.key} overlay={overlay} onPress={onPress} />
      ))}
      {markers.map((marker) => (
        <DrawnMarker key={marker.key} marker={marker} onPress={onPress} />
      ))}
    </MapView>
  );
}
