import type { Position } from '../geo';
import { SECOND } from '../time';
import { findGlitches, hasRecordedSpeed, isJump, MAX_SPEED_MPS } from './glitches';
import { getDistanceM, getEastOffsetM, getNorthOffsetM } from './offset';
import type { Fix } from './recording';

const MAX_STEP_SECONDS = 10;
const MAX_RECORDED_ACCELERATION_MPS2 = 4;
/** Speed derived from positions may rise at this rate and may fall at any rate. */
const MAX_DERIVED_ACCELERATION_MPS2 = 1;

export interface TrackPoint extends Position {
  t: number;
  /** Meters east and north of the track's middle fix. */
  x: number;
  y: number;
  /** Speed over the step that ends at this point. 0 for the first point of a segment. */
  speedMps: number;
  /** `speedMps` integrated from the start of the segment. */
  odometerM: number;
}

/** Consecutive points with no gap or dropped fix between them. No record spans two segments. */
export type Segment = TrackPoint[];

/** Returns the filtered speed of the step from `from` to `to`, or null if the step is unreliable. */
function getStepSpeed(
  from: Fix,
  to: Fix,
  previousSpeedMps: number,
  usesRecordedSpeed: boolean,
): number | null {
  const seconds = (to.t - from.t) / SECOND;
  if (seconds > MAX_STEP_SECONDS) return null;
  if (usesRecordedSpeed && to.speedMps !== null) {
    // Over less than a second, sensor noise alone exceeds the limit.
    const acceleration =
      Math.abs(to.speedMps - (from.speedMps ?? previousSpeedMps)) / Math.max(1, seconds);
    return acceleration > MAX_RECORDED_ACCELERATION_MPS2 ? null : to.speedMps;
  }
  const speedMps = getDistanceM(from, to) / seconds;
  return speedMps > MAX_SPEED_MPS
    ? null
    : Math.min(speedMps, previousSpeedMps + MAX_DERIVED_ACCELERATION_MPS2 * seconds);
}

interface FilteredTrack {
  segments: Segment[];
  glitchCount: number;
  /** Includes the straight line across each gap. */
  distanceM: number;
}

export function buildSegments(fixes: readonly Fix[]): FilteredTrack {
  const usesRecordedSpeed = hasRecordedSpeed(fixes);
  const glitches = findGlitches(fixes, usesRecordedSpeed);
  const origin =
    fixes.find((fix, index) => index * 2 >= fixes.length && !glitches.has(fix)) ??
    fixes.find(fix => !glitches.has(fix));
  const segments: Segment[] = [];
  let previous: Fix | undefined;
  let isAfterGlitch = false;
  let glitchCount = glitches.size;
  let speedMps = 0;
  let distanceM = 0;

  for (const fix of fixes) {
    if (!origin || glitches.has(fix)) {
      isAfterGlitch = true;
      continue;
    }
    let stepSpeed: number | null = null;
    if (previous && isJump(previous, fix, usesRecordedSpeed)) {
      glitchCount += 1;
    } else if (previous) {
      stepSpeed = isAfterGlitch ? null : getStepSpeed(previous, fix, speedMps, usesRecordedSpeed);
      distanceM +=
        usesRecordedSpeed && stepSpeed !== null
          ? (stepSpeed * (fix.t - previous.t)) / SECOND
          : getDistanceM(previous, fix);
    }
    if (stepSpeed === null) segments.push([]);
    speedMps = stepSpeed ?? 0;
    const { t, lat, lon } = fix;
    const segment = segments.at(-1) ?? [];
    const odometerM =
      (segment.at(-1)?.odometerM ?? 0) + (speedMps * (t - (previous?.t ?? t))) / SECOND;
    segment.push({
      t,
      lat,
      lon,
      x: getEastOffsetM(origin, fix),
      y: getNorthOffsetM(origin, fix),
      speedMps,
      odometerM,
    });
    previous = fix;
    isAfterGlitch = false;
  }
  return { segments, glitchCount, distanceM };
}
