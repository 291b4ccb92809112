import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import { distanceKm, positionSchema, type Position } from '../geo';
import { idSchema } from '../id';
import { MINUTE } from '../time';
import { windSampleSchema, type WindSample } from './sample';

export const STATION_SOURCES = ['metar', 'ndbc', 'openWindMap'] as const;
export type StationSource = (typeof STATION_SOURCES)[number];

/** Maximum station-to-spot distance. Many OpenWindMap stations are on mountains. */
export const STATION_RANGE_KM: Record<StationSource, number> = {
  metar: 25,
  ndbc: 25,
  openWindMap: 3,
};

const STALE_AFTER_MS = 30 * MINUTE;

/** A station and its latest reading, as a feed reports it. */
export const stationReportSchema = positionSchema.extend({
  id: idSchema,
  source: z.enum(STATION_SOURCES),
  name: z.string(),
  reading: windSampleSchema,
});
export type StationReport = z.infer<typeof stationReportSchema>;

/** `stationReadings/{stationId}`. `history` is written by `encodeSamples`, oldest first. */
export const stationSchema = stationReportSchema.extend({
  spotIds: z.array(idSchema),
  history: z.string(),
});
export type Station = z.infer<typeof stationSchema>;

export function isStale(reading: WindSample, now: number): boolean {
  return Math.abs(now - reading.at) > STALE_AFTER_MS;
}

/** Returns the nearest station with a fresh reading at `now`, else the nearest stale one. */
export function selectStation<T extends StationReport>(
  stations: readonly T[],
  spot: Position,
  now: number,
): T | null {
  const nearestFirst = sortBy(stations, station => distanceKm(spot, station));
  return nearestFirst.find(({ reading }) => !isStale(reading, now)) ?? nearestFirst[0] ?? null;
}
