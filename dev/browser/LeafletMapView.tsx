import type { MapMarker, MapOverlay, MapViewProps } from '@/services/map/mapView';
import { divIcon, GeoJSON, Map as LeafletMap, Marker, type Path } from 'leaflet';
import { memo, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import { addBaseMap } from './leafletBaseMap';

type LayerProps = { map: LeafletMap } & Pick<MapViewProps, 'onPress'>;

function DrawnMarker({ map, marker, onPress }: LayerProps & { marker: MapMarker }) {
  const [element] = useState(() => document.createElement('div'));
  const {
    position: { lat, lon },
    label,
    zIndex,
    size,
  } = marker;
  const interactive = onPress !== undefined && !marker.isDecorative;
  const reportPress = useEffectEvent(() => onPress?.(marker.key));

  useEffect(() => {
    const icon = divIcon({ html: element, className: '', iconSize: [size, size] });
    const layer = new Marker([lat, lon], {
      icon,
      interactive,
      keyboard: interactive,
      zIndexOffset: zIndex * 1000,
    })
      .on('click keypress', () => reportPress())
      .addTo(map);
    if (interactive) layer.getElement()?.setAttribute('aria-label', label);
    return () => void layer.remove();
  }, [map, element, lat, lon, label, zIndex, size, interactive]);

  return createPortal(marker.content, element);
}

const DrawnOverlay = memo(function DrawnOverlay({
  map,
  overlay,
  onPress,
}: LayerProps & { overlay: MapOverlay }) {
  const reportPress = useEffectEvent(() => onPress?.(overlay.key));
  useEffect(() => {
    const { shape, label, zIndex, strokeColor, strokeWidth, fillColor } = overlay;
    // Leaflet orders paths only by pane.
    const pane = `overlays-${zIndex}`;
    if (!map.getPane(pane))
      map.createPane(pane, map.getPane('overlayPane')).style.zIndex = String(zIndex);
    const layer = GeoJSON.geometryToLayer(
      { type: 'Feature', geometry: shape, properties: {} },
      { pane, bubblingMouseEvents: false },
    ) as Path;
    layer.setStyle({ color: strokeColor, weight: strokeWidth, fillColor, fillOpacity: 1 });
    layer.on('click', () => reportPress()).addTo(map);
    layer.getElement()?.setAttribute('role', 'img');
    layer.getElement()?.setAttribute('aria-label', label);
    return () => void layer.remove();
  }, [map, overlay]);
  return null;
});

/** Stands in for the phone's map: Leaflet with no tiles, so that it calls no server. */
export function LeafletMapView(props: MapViewProps) {
  const { label, cameraBox, markers, overlays, isDark, onPress, onViewportChange } = props;
  const [map, setMap] = useState<LeafletMap | null>(null);
  const isInteractive = onPress !== undefined;

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const createdMap = new LeafletMap(container, {
        center: [62, 16],
        zoom: 4,
        minZoom: 2,
        maxZoom: 21,
        zoomSnap: 0,
        zoomAnimation: false,
        attributionControl: false,
        zoomControl: isInteractive,
        keyboard: isInteractive,
      });
      const observer = new ResizeObserver(
        () => container.clientWidth > 0 && createdMap.invalidateSize(),
      );
      observer.observe(container);
      setMap(createdMap);
      return () => {
        observer.disconnect();
        createdMap.remove();
      };
    },
    [isInteractive],
  );

  const reportGroundPress = useEffectEvent(() => onPress?.(null));
  const reportViewport = useEffectEvent((movedMap: LeafletMap) => {
    const bounds = movedMap.getBounds();
    onViewportChange?.({
      box: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
      widthPx: movedMap.getSize().x,
    });
  });
  useEffect(() => {
    map?.on('click', () => reportGroundPress()).on('moveend', () => reportViewport(map));
  }, [map]);

  useEffect(() => {
    const [west, south, east, north] = cameraBox;
    map?.fitBounds(
      [
        [south, west],
        [north, east],
      ],
      { animate: false },
    );
  }, [map, cameraBox]);

  useEffect(() => (map ? addBaseMap(map, isDark) : undefined), [map, isDark]);

  return (
    <>
      <div
        ref={attachMap}
        role="region"
        aria-label={label}
        style={{ position: 'absolute', inset: 0, zIndex: 0 }}
      />
      {map &&
        overlays.map((overlay) => (
          <DrawnOverlay key={overlay.key} {...{ map, overlay, onPress }} />
        ))}
      {map &&
        markers.map((marker) => <DrawnMarker key={marker.key} {...{ map, marker, onPress }} />)}
    </>
  );
}
