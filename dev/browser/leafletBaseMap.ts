import 'leaflet/dist/leaflet.css';

import { MUNICIPALITIES } from '@/domain/places/municipalities';
import { divIcon, geoJSON, layerGroup, type Map as LeafletMap, marker } from 'leaflet';

import swedenOutline from './swedenOutline.json';

const LARGE_CITY_CODES = ['0180', '1480', '1280', '2281', '2480', '2584'];
const MIN_ZOOM_FOR_ALL_NAMES = 8;

/** Draws Sweden's outline and town names in place of tiles. Returns the function that undoes it. */
export function addBaseMap(map: LeafletMap, isDark: boolean): () => void {
  const [sea, land, text] = isDark
    ? ['#0D1B2A', '#223246', '#A8B8C8']
    : ['#CFE3F3', '#F3F4EE', '#4A5866'];
  const pane = 'tilePane';
  map.getContainer().style.background = sea ?? '';
  map.getPane(pane)?.setAttribute('aria-hidden', 'true');

  const outline = geoJSON(swedenOutline as GeoJSON.MultiPolygon, {
    pane,
    interactive: false,
    style: { color: text, weight: 0.5, fillColor: land, fillOpacity: 1 },
  }).addTo(map);

  const names = layerGroup().addTo(map);
  function drawNames(): void {
    names.clearLayers();
    const bounds = map.getBounds();
    for (const { code, name, lat, lon } of MUNICIPALITIES) {
      const isShown = map.getZoom() >= MIN_ZOOM_FOR_ALL_NAMES || LARGE_CITY_CODES.includes(code);
      if (!isShown || !bounds.contains([lat, lon])) continue;
      const html = Object.assign(document.createElement('span'), { textContent: name });
      html.style.cssText = `color:${text};white-space:nowrap`;
      const icon = divIcon({ html, className: '', iconAnchor: [20, -14] });
      marker([lat, lon], {
        icon,
        pane,
        interactive: false,
        keyboard: false,
        zIndexOffset: 10_000,
      }).addTo(names);
    }
  }
  map.on('moveend', drawNames).whenReady(drawNames);

  return () => {
    map.off('moveend', drawNames);
    outline.remove();
    names.remove();
  };
}
