import { z } from 'zod';
import { instantSchema } from '../time';

const figureSchema = z.number().nullable().default(null);

/** Top-level session fields that the server computes from the track. */
export const trackStatsSchema = z.object({
  distanceKm: figureSchema,
  topSpeedKn: figureSchema,
  avgSpeedKn: figureSchema,
  alpha500Kn: figureSchema,
  avgHr: figureSchema,
  maxHr: figureSchema,
});
export type TrackStats = z.infer<typeof trackStatsSchema>;

const speedRecordsSchema = z.object({
  best10sKn: figureSchema,
  best500mKn: figureSchema,
  nauticalMileKn: figureSchema,
  racingAlphaKn: figureSchema,
  alphaLengthM: figureSchema,
});
export type SpeedRecords = z.infer<typeof speedRecordsSchema>;

/** The `track` field of a session. */
export const trackInfoSchema = speedRecordsSchema.extend({
  glitchCount: z.number(),
  deviceName: z.string().nullable(),
  /** The untrimmed span. The session's `start` and `end` are the trimmed span. */
  recordedStart: instantSchema,
  recordedEnd: instantSchema,
});
export type TrackInfo = z.infer<typeof trackInfoSchema>;
