import { z } from 'zod';
import { formatGarminDevice } from '~/domain/garmin';
import type { Span } from '~/domain/session';
import { SECOND } from '~/domain/time';
import {
  createSample,
  MAX_SAMPLE_COUNT,
  type Recording,
  type Sample,
} from '~/domain/track/recording';

const WIND_SPORT_TYPE = /^(WINDSURFING|KITEBOARDING|WIND_KITE_SURFING)(_V2)?$/;
/** Types that riders use for wind sports when their watch has no better one. */
const AMBIGUOUS_SPORT_TYPE = /^(SAILING|SURFING|OTHER|WATER_SPORTS)(_V2)?$/;

const optionalNumberSchema = z.number().nullish().catch(null);

const garminSampleSchema = z.object({
  startTimeInSeconds: z.number().positive(),
  latitudeInDegree: optionalNumberSchema,
  longitudeInDegree: optionalNumberSchema,
  speedMetersPerSecond: optionalNumberSchema,
  heartRate: optionalNumberSchema,
});

const activityDetailSchema = z.object({
  userId: z.string(),
  activityId: z.union([z.string(), z.number()]),
  summary: z.object({
    activityType: z.string().catch('OTHER'),
    activityName: z.string().catch(''),
    deviceName: z.string().catch(''),
    startTimeInSeconds: optionalNumberSchema,
    durationInSeconds: optionalNumberSchema,
  }),
  samples: z.array(z.unknown()).catch([]),
});

export interface GarminActivity extends Recording, Span {
  garminUserId: string;
  externalId: string;
  /** True if the activity counts only when it overlaps a presence. */
  requiresPresence: boolean;
}

function parseSample(item: unknown): Sample[] {
  const sample = garminSampleSchema.safeParse(item).data;
  if (!sample) return [];
  const {
    latitudeInDegree: lat,
    longitudeInDegree: lon,
    speedMetersPerSecond: speedMps,
    heartRate,
  } = sample;
  return [
    createSample({
      t: Math.round(sample.startTimeInSeconds * SECOND),
      lat,
      lon,
      speedMps,
      heartRate,
    }),
  ];
}

/** Parses one `activityDetails` item. Returns null if it is malformed or cannot be a wind sport. */
export function parseActivity(item: unknown): GarminActivity | null {
  const detail = activityDetailSchema.safeParse(item).data;
  if (!detail) return null;
  const { activityType, activityName, deviceName, startTimeInSeconds, durationInSeconds } =
    detail.summary;
  const requiresPresence = AMBIGUOUS_SPORT_TYPE.test(activityType);
  if (!requiresPresence && !WIND_SPORT_TYPE.test(activityType)) return null;

  const samples = detail.samples.slice(0, MAX_SAMPLE_COUNT).flatMap(parseSample);
  const start = startTimeInSeconds ? Math.round(startTimeInSeconds * SECOND) : samples[0]?.t;
  const end =
    start && durationInSeconds ? start + Math.round(durationInSeconds * SECOND) : samples.at(-1)?.t;
  if (!start || !end || end <= start) return null;
  return {
    garminUserId: detail.userId,
    externalId: `garmin-${detail.activityId}`,
    requiresPresence,
    start,
    end,
    samples,
    description: `${activityType} ${activityName}`,
    deviceName: formatGarminDevice(deviceName),
  };
}
