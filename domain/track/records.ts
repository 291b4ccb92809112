import { SECOND } from '../time';
import { fromKnots } from '../units';
import type { Segment, TrackPoint } from './segments';

export interface Run {
  from: TrackPoint;
  to: TrackPoint;
}

export function getRunSpeedMps(from: TrackPoint, to: TrackPoint): number {
  return ((to.odometerM - from.odometerM) * SECOND) / (to.t - from.t);
}

/**
 * Returns the best average speed over the shortest runs of whole steps that span at least
 * `minSpan` of `measure`, or null if no segment is long enough.
 */
export function findBestSpeedMps(
  segments: readonly Segment[],
  measure: (point: TrackPoint) => number,
  minSpan: number,
): number | null {
  let bestSpeedMps = -1;
  for (const segment of segments) {
    let endIndex = 0;
    for (const from of segment) {
      let to = segment[endIndex];
      while (to && measure(to) - measure(from) < minSpan) to = segment[++endIndex];
      if (!to) break;
      bestSpeedMps = Math.max(bestSpeedMps, getRunSpeedMps(from, to));
    }
  }
  return bestSpeedMps < 0 ? null : bestSpeedMps;
}

const MIN_MOVING_MPS = fromKnots(2, 'ms');

/** Returns the average speed over the steps of 2 kn or more. */
export function getMovingSpeedMps(segments: readonly Segment[]): number | null {
  let distanceM = 0;
  let durationMs = 0;
  for (const segment of segments) {
    let previous: TrackPoint | undefined;
    for (const point of segment) {
      if (previous && point.speedMps >= MIN_MOVING_MPS) {
        distanceM += point.odometerM - previous.odometerM;
        durationMs += point.t - previous.t;
      }
      previous = point;
    }
  }
  return durationMs ? (distanceM * SECOND) / durationMs : null;
}
