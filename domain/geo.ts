import { distance } from 'geokdbush';
import { z } from 'zod';

export const METERS_PER_DEGREE = 111_195;

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

/** A map's view: its centre, and how many degrees it spans. */
export interface Region extends Position {
  latSpan: number;
  lonSpan: number;
}

export function distanceKm(from: Position, to: Position): number {
  return distance(from.lon, from.lat, to.lon, to.lat);
}

/** Returns an upper bound on the distance from the center of `region` to its corners. */
export function getRegionRadiusKm({ latSpan, lonSpan }: Region): number {
  return ((Math.hypot(latSpan, lonSpan) / 2) * METERS_PER_DEGREE) / 1000;
}

export function regionAround({ lat, lon }: Position, lonSpan: number): Region {
  return { lat, lon, lonSpan, latSpan: lonSpan * Math.cos((lat * Math.PI) / 180) };
}
