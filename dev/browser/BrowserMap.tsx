import L from 'leaflet';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { createPortal } from 'react-dom';
import type { Region } from '~/domain/geo';
import { usePalette } from '~/hooks/usePalette';
import type { MapLine, MapMarker, MapViewProps } from '~/services';
import { coastlineLayer } from './coastline';
import 'leaflet/dist/leaflet.css';
import './browser.css';

function show(map: L.Map, { lat, lon, latSpan, lonSpan }: Region): void {
  map.fitBounds(
    [
      [lat - latSpan / 2, lon - lonSpan / 2],
      [lat + latSpan / 2, lon + lonSpan / 2],
    ],
    { animate: false },
  );
}

function regionOf(map: L.Map): Region {
  const bounds = map.getBounds();
  const { lat, lng } = map.getCenter().wrap();
  return {
    lat,
    lon: lng,
    latSpan: bounds.getNorth() - bounds.getSouth(),
    lonSpan: bounds.getEast() - bounds.getWest(),
  };
}

/** Leaflet has no multi-color polyline, so this returns one polyline per color. */
function createPolylines({ points, colors, width }: MapLine): L.Polyline[] {
  const positions = points.map(({ lat, lon }) => L.latLng(lat, lon));
  const indexesByColor = groupBy(range(1, positions.length), index => colors[index]);
  return Object.entries(indexesByColor).map(([color, indexes]) =>
    L.polyline(
      indexes.map(index => positions.slice(index - 1, index + 1)),
      { color, weight: width, interactive: false },
    ),
  );
}

function Pin({ map, marker }: { map: L.Map; marker: MapMarker }): ReactNode {
  const { lat, lon, zIndex = 0, label, onPress, content } = marker;
  const [host] = useState(() => document.createElement('div'));
  useEffect(() => {
    const icon = L.divIcon({ html: host, className: '', iconSize: [0, 0] });
    const placed = L.marker([lat, lon], {
      icon,
      keyboard: false,
      zIndexOffset: zIndex * 1000,
    }).addTo(map);
    return () => void placed.remove();
  }, [map, host, lat, lon, zIndex]);
  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onClick={onPress}
      style={{ position: 'absolute', transform: 'translate(-50%, -50%)' }}
    >
      {content}
    </div>,
    host,
  );
}

/** Stands in for react-native-maps, which has no browser build. */
export function BrowserMap({
  ref,
  initialRegion,
  markers,
  lines,
  still,
  onRegionChange,
}: MapViewProps): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const palette = usePalette();
  const report = useEffectEvent((moved: L.Map) => onRegionChange?.(regionOf(moved)));
  const start = useEffectEvent((created: L.Map) => show(created, initialRegion));
  useImperativeHandle(ref, () => ({ moveTo: region => map && show(map, region) }), [map]);

  useEffect(() => {
    const box = element.current;
    if (!box) return;
    let created: L.Map | undefined;
    // A screen under another has no size, so the map is made when it first shows.
    const observer = new ResizeObserver(() => {
      if (!box.clientWidth) return;
      if (created) return void created.invalidateSize();
      const moves = !still;
      const fresh = L.map(box, {
        zoomControl: false,
        attributionControl: false,
        fadeAnimation: false,
        zoomSnap: 0,
        minZoom: 1,
        maxZoom: 18,
        dragging: moves,
        scrollWheelZoom: moves,
        keyboard: false,
      });
      start(fresh.on('moveend', () => report(fresh)));
      setMap((created = fresh));
    });
    observer.observe(box);
    return () => {
      observer.disconnect();
      created?.remove();
    };
  }, [still]);

  useEffect(() => {
    if (!map) return;
    const drawn = lines?.flatMap(createPolylines);
    // The coastline is too coarse for the scale of a track, which would seem to run over land.
    const layer = (drawn ? L.layerGroup(drawn) : coastlineLayer(palette)).addTo(map);
    return () => void layer.remove();
  }, [map, lines, palette]);

  return (
    <div ref={element} className='browser-map leaflet-container'>
      {map && markers?.map(marker => <Pin key={marker.key} map={map} marker={marker} />)}
    </div>
  );
}
