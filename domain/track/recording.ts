import type { Position } from '../geo';
import { Refusal } from '../refusal';
import type { Span } from '../session';
import type { TrackInfo } from './stats';

/** Admits 4 hours at 10 Hz, or 41 hours at 1 Hz. */
export const MAX_SAMPLE_COUNT = 150_000;

/** One record of a watch. A value that the watch did not record is null. */
export interface Sample {
  t: number;
  lat: number | null;
  lon: number | null;
  speedMps: number | null;
  heartRate: number | null;
}

/** A sample that has a position. */
export type Fix = Sample & Position;

export interface Recording {
  samples: Sample[];
  /** The sport and the activity name as the source gives them. Used to infer the discipline. */
  description: string;
  deviceName: string | null;
}

function keepIfWithin(value: number | null | undefined, min: number, max: number): number | null {
  return typeof value === 'number' && value >= min && value <= max ? value : null;
}

/** Replaces sentinel values with null: position 0,0, a negative speed and a heart rate of 0. */
export function createSample({
  t,
  lat,
  lon,
  speedMps,
  heartRate,
}: Partial<Sample> & { t: number }): Sample {
  const validLat = keepIfWithin(lat, -90, 90);
  const validLon = keepIfWithin(lon, -180, 180);
  const hasPosition = validLat !== null && validLon !== null && (validLat !== 0 || validLon !== 0);
  return {
    t,
    lat: hasPosition ? validLat : null,
    lon: hasPosition ? validLon : null,
    speedMps: keepIfWithin(speedMps, 0, 1000),
    heartRate: keepIfWithin(heartRate, 1, 254),
  };
}

export function assertSampleCount(sampleCount: number): void {
  if (sampleCount > MAX_SAMPLE_COUNT)
    throw new Refusal(`This file has more than ${MAX_SAMPLE_COUNT.toLocaleString('en')} points.`);
}

/** Returns the samples that have a position, in time order, with one per timestamp. */
export function getFixes(samples: readonly Sample[]): Fix[] {
  const fixes = samples
    .filter((sample): sample is Fix => sample.lat !== null)
    .sort((a, b) => a.t - b.t);
  return fixes.filter((fix, index) => index === 0 || fix.t !== fixes[index - 1]?.t);
}

/** An untrimmed end keeps the heart rate samples from before the first or after the last fix. */
export function trimSamples(
  samples: readonly Sample[],
  { start, end }: Span,
  { recordedStart, recordedEnd }: TrackInfo,
): Sample[] {
  return samples.filter(
    ({ t }) => (t >= start || start <= recordedStart) && (t <= end || end >= recordedEnd),
  );
}
