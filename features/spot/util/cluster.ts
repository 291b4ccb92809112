import Supercluster from 'supercluster';
import type { Position, Region } from '~/domain/geo';
import type { Spot } from '~/domain/spot/spot';

const MAX_MARKERS = 150;
const TILE = 256;
/** Markers are drawn this far beyond the view, so that a short pan finds them there. */
const MARGIN = 1.3;

export interface SpotGroup extends Position {
  id: string;
  spots: Spot[];
  /** The view's span at which the group falls apart. */
  splitsAt: number;
}

export type Clusterer = (region: Region, widthPx: number) => SpotGroup[];

export function createClusterer(spots: readonly Spot[]): Clusterer {
  const index = new Supercluster<{ spot: Spot }>({ radius: 52, extent: TILE, maxZoom: 16 }).load(
    spots.map(spot => ({
      type: 'Feature',
      properties: { spot },
      geometry: { type: 'Point', coordinates: [spot.lon, spot.lat] },
    })),
  );

  return ({ lat, lon, latSpan, lonSpan }, widthPx) => {
    const worldSpan = (360 * widthPx) / TILE;
    const [east, north] = [(lonSpan * MARGIN) / 2, (latSpan * MARGIN) / 2];
    const inView = (zoom: number): ReturnType<typeof index.getClusters> =>
      index.getClusters([lon - east, lat - north, lon + east, lat + north], zoom);
    let zoom = Math.floor(Math.log2(worldSpan / lonSpan) + 0.1);
    while (zoom > 0 && inView(zoom).length > MAX_MARKERS) zoom -= 1;

    return inView(zoom).map(({ properties, geometry }) => {
      const [x = 0, y = 0] = geometry.coordinates;
      if (!('cluster_id' in properties))
        return { id: properties.spot.id, lon: x, lat: y, spots: [properties.spot], splitsAt: 0 };
      const id = properties.cluster_id;
      return {
        id: `cluster-${id}`,
        lon: x,
        lat: y,
        spots: index.getLeaves(id, Infinity).map(leaf => leaf.properties.spot),
        splitsAt: worldSpan / 2 ** (index.getClusterExpansionZoom(id) + 1),
      };
    });
  };
}
