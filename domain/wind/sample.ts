import minBy from 'lodash/minBy';
import { z } from 'zod';
import { sectorName } from '../compass';
import { instantSchema } from '../time';
import { formatSpeed, speedFigure, type SpeedUnit } from '../units';

/** A higher mean or gust speed from a provider is a transmission error. */
const MAX_REPORTED_WIND_KN = 130;

/** One station reading or one forecast hour. `dirDeg` is the direction the wind comes from. */
export const windSampleSchema = z.object({
  at: instantSchema,
  windKn: z.number().min(0).max(MAX_REPORTED_WIND_KN),
  gustKn: z.number().min(0).max(MAX_REPORTED_WIND_KN).nullable().catch(null),
  dirDeg: z.number().min(0).max(360).nullable().catch(null),
});
export type WindSample = z.infer<typeof windSampleSchema>;

export const measuredWindSchema = windSampleSchema.extend({ source: z.enum(['station', 'model']) });
export type MeasuredWind = z.infer<typeof measuredWindSchema>;

type SampleTuple = [at: number, windKn: number, gustKn: number | null, dirDeg: number | null];

/** Samples are stored as one JSON string, which is smaller on the wire than Firestore maps. */
export function encodeSamples(samples: readonly WindSample[]): string {
  return JSON.stringify(
    samples.map(({ at, windKn, gustKn, dirDeg }): SampleTuple => [at, windKn, gustKn, dirDeg]),
  );
}

export function decodeSamples(json = '[]'): WindSample[] {
  return (JSON.parse(json) as SampleTuple[]).map(([at, windKn, gustKn, dirDeg]) => ({
    at,
    windKn,
    gustKn,
    dirDeg,
  }));
}

/** Returns the sample closest in time to `at`, or null if none is within `toleranceMs`. */
export function findClosestSample(
  samples: readonly WindSample[],
  at: number,
  toleranceMs: number,
): WindSample | null {
  const closest = minBy(samples, sample => Math.abs(sample.at - at));
  return closest && Math.abs(closest.at - at) <= toleranceMs ? closest : null;
}

/** Example: "22 kn from E, gusts 27". */
export function formatWind({ windKn, gustKn, dirDeg }: WindSample, unit: SpeedUnit): string {
  const direction = dirDeg === null ? '' : ` from ${sectorName(dirDeg)}`;
  const gusts = gustKn === null ? '' : `, gusts ${speedFigure(gustKn, unit)}`;
  return formatSpeed(windKn, unit) + direction + gusts;
}
