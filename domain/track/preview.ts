import times from 'lodash/times';
import { z } from 'zod';
import type { Position } from '../geo';
import { roundTo } from '../number';
import { toKnots } from '../units';
import type { TrackAnalysis } from './analyze';
import type { TrackPoint } from './segments';

const MAX_PATH_POINT_COUNT = 2000;
const CHART_BUCKET_COUNT = 120;

/** `trackPreviews/{sessionId}`: a downsampled track, so that the phone draws it without analysing it. */
export const trackPreviewSchema = z.object({
  /** Written by `encodePath`. */
  path: z.string(),
  alphaPath: z.string(),
  /** The top speed in each of equal time buckets, over the trimmed and the untrimmed span. */
  speedsKn: z.array(z.number()),
  untrimmedSpeedsKn: z.array(z.number()),
});
export type TrackPreview = z.infer<typeof trackPreviewSchema>;

export interface PathPoint extends Position {
  speedKn: number;
}

type PathTuple = [lat: number, lon: number, speedKn: number];

function encodePath(points: readonly TrackPoint[]): string {
  const stride = Math.ceil(points.length / MAX_PATH_POINT_COUNT);
  const sampled = points.filter((_, index) => index % stride === 0 || index === points.length - 1);
  return JSON.stringify(
    sampled.map(({ lat, lon, speedMps }): PathTuple => [
      roundTo(lat, 5),
      roundTo(lon, 5),
      Math.round(toKnots(speedMps, 'ms')),
    ]),
  );
}

export function decodePath(json: string): PathPoint[] {
  return (JSON.parse(json) as PathTuple[]).map(([lat, lon, speedKn]) => ({ lat, lon, speedKn }));
}

function buildSpeedBuckets({ segments, start, end, stats }: TrackAnalysis): number[] {
  const speedsKn = times(CHART_BUCKET_COUNT, () => 0);
  const getBucketIndex = ({ t }: TrackPoint): number =>
    Math.round(((t - start) / (end - start)) * (CHART_BUCKET_COUNT - 1));
  for (const segment of segments) {
    segment.forEach((point, pointIndex) => {
      const speedKn = roundTo(Math.min(toKnots(point.speedMps, 'ms'), stats.topSpeedKn ?? 0), 1);
      for (
        let index = getBucketIndex(segment[pointIndex - 1] ?? point);
        index <= getBucketIndex(point);
        index++
      ) {
        speedsKn[index] = Math.max(speedsKn[index] ?? 0, speedKn);
      }
    });
  }
  return speedsKn;
}

export function buildTrackPreview(trimmed: TrackAnalysis, untrimmed: TrackAnalysis): TrackPreview {
  const points = trimmed.segments.flat();
  const { alphaRun } = trimmed;
  return {
    path: encodePath(points),
    alphaPath: encodePath(
      alphaRun ? points.filter(({ t }) => t >= alphaRun.from.t && t <= alphaRun.to.t) : [],
    ),
    speedsKn: buildSpeedBuckets(trimmed),
    untrimmedSpeedsKn: buildSpeedBuckets(untrimmed),
  };
}
