import { z } from 'zod';
import type { Discipline } from '../discipline';
import type { Position, Region } from '../geo';
import type { Spot } from './spot';

// Slices of longitude that hold about as many spots each. Stored packs depend on these edges.
const PACK_EDGES = [-60, 8, 34, 120];

export const PACK_IDS = [...PACK_EDGES.keys(), PACK_EDGES.length].map(String);

export function packIdOf({ lon }: Pick<Position, 'lon'>): string {
  return String(PACK_EDGES.filter(edge => lon >= edge).length);
}

/** Includes a margin around `region`, which may cross the antimeridian. */
export function getPackIdsInRegion({ lon, lonSpan }: Region): string[] {
  const halfSpan = lonSpan * 0.7;
  return PACK_IDS.filter((_, index) => {
    const west = PACK_EDGES[index - 1] ?? -180;
    const east = PACK_EDGES[index] ?? 180;
    return [lon - 360, lon, lon + 360].some(
      center => center + halfSpan >= west && center - halfSpan <= east,
    );
  });
}

/** `spotPacks/{packId}`. The rows are one JSON string, which is far cheaper to send than maps. */
export const spotPackSchema = z.object({ version: z.number(), rows: z.string() });
export type SpotPack = z.infer<typeof spotPackSchema>;

/** Each pack's version, so that a phone fetches only the packs that changed. */
export const PACK_INDEX_PATH = 'spotPacks/index';
export const packIndexSchema = z.object({ versions: z.record(z.string(), z.number()) });

type Row = [
  id: string,
  name: string,
  lat: number,
  lon: number,
  near: string,
  country: string,
  countryName: string,
  timeZone: string,
  disciplines: Discipline[],
  tier: Spot['tier'],
  mergedInto: string | null,
];

export function packSpots(spots: Spot[]): string {
  return JSON.stringify(
    spots.map((s): Row => [
      s.id,
      s.name,
      s.lat,
      s.lon,
      s.near,
      s.country,
      s.countryName,
      s.timeZone,
      s.disciplines,
      s.tier,
      s.mergedInto,
    ]),
  );
}

/** Only the server writes packs, from validated spots, so thousands of rows go unchecked here. */
export function unpackSpots(rows: string): Spot[] {
  return (JSON.parse(rows) as Row[]).map(
    ([
      id,
      name,
      lat,
      lon,
      near,
      country,
      countryName,
      timeZone,
      disciplines,
      tier,
      mergedInto,
    ]) => ({
      id,
      name,
      lat,
      lon,
      near,
      country,
      countryName,
      timeZone,
      disciplines,
      tier,
      mergedInto,
    }),
  );
}
