import { z } from 'zod';
import type { Discipline } from '../discipline';
import type { Position } from '../geo';
import type { Spot } from './spot';

// Slices of longitude that hold about as many spots each. Stored packs depend on these edges.
const PACK_EDGES = [-60, 8, 34, 120];

export const PACK_IDS = [...PACK_EDGES.keys(), PACK_EDGES.length].map(String);

export function packIdOf({ lon }: Pick<Position, 'lon'>): string {
  return String(PACK_EDGES.filter(edge => lon >= edge).length);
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
