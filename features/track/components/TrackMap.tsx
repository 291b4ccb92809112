import { useMemo, type ReactNode } from 'react';
import type { Position, Region } from '~/domain/geo';
import { decodePath, type PathPoint, type TrackPreview } from '~/domain/track/preview';
import { usePalette } from '~/hooks/usePalette';
import { PALETTES, windColor, type Palette } from '~/lib/theme/palette';
import { useServices, type MapLine } from '~/services';

const MIN_SPAN_DEG = 0.002;
const REGION_PADDING = 1.25;

function getBoundingRegion(points: readonly Position[]): Region {
  const firstLon = points[0]?.lon ?? 0;
  const latitudes = points.map(({ lat }) => lat);
  // Unwrapped, for a track that crosses the antimeridian.
  const longitudes = points.map(({ lon }) => lon + 360 * Math.round((firstLon - lon) / 360));
  const getCenter = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const getSpan = (values: number[]): number =>
    Math.max(MIN_SPAN_DEG, (Math.max(...values) - Math.min(...values)) * REGION_PADDING);
  return {
    lat: getCenter(latitudes),
    lon: getCenter(longitudes),
    latSpan: getSpan(latitudes),
    lonSpan: getSpan(longitudes),
  };
}

function buildLines(path: PathPoint[], alphaPath: PathPoint[], palette: Palette): MapLine[] {
  const getSpeedColors = (points: PathPoint[]): string[] =>
    points.map(({ speedKn }) => windColor(speedKn));
  const lines = [
    // The outline keeps the light speed colors visible on a light map.
    { key: 'outline', points: path, colors: path.map(() => PALETTES.dark.water), width: 3.5 },
    { key: 'path', points: path, colors: getSpeedColors(path), width: 2 },
    {
      key: 'alphaOutline',
      points: alphaPath,
      colors: alphaPath.map(() => palette.foreground),
      width: 8,
    },
    { key: 'alpha', points: alphaPath, colors: getSpeedColors(alphaPath), width: 3 },
  ];
  return lines.filter(({ points }) => points.length > 1);
}

/** Fills its parent. */
export function TrackMap({
  preview,
  still,
}: {
  preview: TrackPreview;
  still?: boolean;
}): ReactNode {
  const { MapView } = useServices();
  const palette = usePalette();
  const path = useMemo(() => decodePath(preview.path), [preview.path]);
  const lines = useMemo(
    () => buildLines(path, decodePath(preview.alphaPath), palette),
    [path, preview.alphaPath, palette],
  );
  const region = getBoundingRegion(path);
  // The key refits the map after a trim.
  return (
    <MapView
      key={Object.values(region).join()}
      still={still}
      initialRegion={region}
      lines={lines}
    />
  );
}
