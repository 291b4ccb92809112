import L from 'leaflet';
import once from 'lodash/once';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Palette } from '~/lib/theme/palette';

interface Ring {
  /** In pixels at zoom 0. */
  points: L.Point[];
  bounds: L.Bounds;
}

const landRings = once((): Ring[] => {
  // Loaded with require because TypeScript would type-check all 3.6 MB of an imported JSON file.
  const world = require('world-atlas/countries-10m.json') as Topology<{ land: GeometryCollection }>;
  const polygons = feature(world, world.objects.land).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates : [],
  );
  return polygons.flat().map(ring => {
    // Unwrapped at the antimeridian, or a band would cross the map.
    let last = ring[0]?.[0] ?? 0;
    const points = ring.map(([lon = 0, lat = 0]) => {
      last = lon + 360 * Math.round((last - lon) / 360);
      return L.CRS.EPSG3857.latLngToPoint(L.latLng(lat, last), 0);
    });
    return { points, bounds: L.bounds(points) };
  });
});

/** Tiles of land drawn from Natural Earth's coastlines, so that the map needs no network. */
export function coastlineLayer({ land, shore }: Palette): L.Layer {
  class Coastline extends L.GridLayer {
    protected override createTile({ x, y, z }: L.Coords): HTMLElement {
      const size = 256 * devicePixelRatio;
      const tile = Object.assign(document.createElement('canvas'), { width: size, height: size });
      const pen = tile.getContext('2d');
      if (!pen) return tile;
      const span = 256 / 2 ** z;
      const view = L.bounds([x * span, y * span], [(x + 1) * span, (y + 1) * span]);
      for (const { points } of landRings().filter(({ bounds }) => bounds.intersects(view))) {
        points.forEach((point, index) =>
          pen[index ? 'lineTo' : 'moveTo'](
            (point.x / span - x) * size,
            (point.y / span - y) * size,
          ),
        );
      }
      Object.assign(pen, { fillStyle: land, strokeStyle: shore, lineWidth: devicePixelRatio });
      pen.fill();
      pen.stroke();
      return tile;
    }
  }
  return new Coastline();
}
