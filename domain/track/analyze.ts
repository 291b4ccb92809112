import compact from 'lodash/compact';
import max from 'lodash/max';
import mean from 'lodash/mean';
import { roundTo } from '../number';
import type { Span } from '../session';
import { SECOND } from '../time';
import { toKnots } from '../units';
import { ALPHA_500_LENGTH_M, findAlphaRun, RACING_ALPHA_LENGTH_M } from './alpha';
import { getFixes, type Sample } from './recording';
import { findBestSpeedMps, getMovingSpeedMps, getRunSpeedMps, type Run } from './records';
import { buildSegments, type Segment, type TrackPoint } from './segments';
import type { SpeedRecords, TrackStats } from './stats';

export interface TrackAnalysis extends Span {
  stats: TrackStats;
  records: SpeedRecords;
  glitchCount: number;
  segments: Segment[];
  firstPoint: TrackPoint;
  alphaRun: Run | null;
}

function toRoundedKnots(speedMps: number | null): number | null {
  return speedMps === null ? null : roundTo(toKnots(speedMps, 'ms'), 3);
}

function getRunKnots(run: Run | null): number | null {
  return run && toRoundedKnots(getRunSpeedMps(run.from, run.to));
}

const getTime = ({ t }: TrackPoint): number => t;
const getOdometer = ({ odometerM }: TrackPoint): number => odometerM;

/** Returns null if `samples` has fewer than two usable fixes. */
export function analyzeTrack(samples: readonly Sample[]): TrackAnalysis | null {
  const { segments, glitchCount, distanceM } = buildSegments(getFixes(samples));
  const firstPoint = segments[0]?.[0];
  const lastPoint = segments.at(-1)?.at(-1);
  if (!firstPoint || !lastPoint || firstPoint === lastPoint) return null;

  const heartRates = compact(samples.map(({ heartRate }) => heartRate));
  const alphaRun = findAlphaRun(segments, ALPHA_500_LENGTH_M);
  return {
    start: firstPoint.t,
    end: lastPoint.t,
    stats: {
      distanceKm: roundTo(distanceM / 1000, 3),
      topSpeedKn: toRoundedKnots(findBestSpeedMps(segments, getTime, 2 * SECOND)),
      avgSpeedKn: toRoundedKnots(getMovingSpeedMps(segments)),
      alpha500Kn: getRunKnots(alphaRun),
      avgHr: heartRates.length ? roundTo(mean(heartRates), 1) : null,
      maxHr: max(heartRates) ?? null,
    },
    records: {
      best10sKn: toRoundedKnots(findBestSpeedMps(segments, getTime, 10 * SECOND)),
      best500mKn: toRoundedKnots(findBestSpeedMps(segments, getOdometer, 500)),
      nauticalMileKn: toRoundedKnots(findBestSpeedMps(segments, getOdometer, 1852)),
      racingAlphaKn: getRunKnots(findAlphaRun(segments, RACING_ALPHA_LENGTH_M)),
      alphaLengthM: alphaRun && Math.round(alphaRun.to.odometerM - alphaRun.from.odometerM),
    },
    glitchCount,
    segments,
    firstPoint,
    alphaRun,
  };
}
