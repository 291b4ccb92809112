import maxBy from 'lodash/maxBy';
import { SECOND } from '../time';
import { fromKnots } from '../units';
import { getDistanceM } from './offset';
import type { Fix } from './recording';

export const MAX_SPEED_MPS = fromKnots(60, 'ms');

/** A group of fixes that is separated from the track by a jump must last this long to be kept. */
const MIN_GROUP_MS = 10 * SECOND;
/** Position noise that is not a jump, on a track whose speeds do not come from its positions. */
const POSITION_NOISE_M = 50;
/** A fix is a spike if the path through it is this much faster than the path that skips it. */
const SPIKE_EXCESS_MPS = 8;
const SPIKE_MAX_SPAN_MS = 4 * SECOND;

export function hasRecordedSpeed(fixes: readonly Fix[]): boolean {
  const withSpeed = fixes.filter(({ speedMps }) => speedMps !== null);
  return withSpeed.length * 2 > fixes.length && withSpeed.some(({ speedMps }) => speedMps !== 0);
}

/** Returns true if moving from `from` to `to` takes more than 60 kn. */
export function isJump(from: Fix, to: Fix, usesRecordedSpeed: boolean): boolean {
  const maxDistanceM = (MAX_SPEED_MPS * (to.t - from.t)) / SECOND;
  return getDistanceM(from, to) > maxDistanceM + (usesRecordedSpeed ? POSITION_NOISE_M : 0);
}

function getDurationMs(group: Fix[]): number {
  return (group.at(-1)?.t ?? 0) - (group[0]?.t ?? 0);
}

function findDisplacedFixes(fixes: readonly Fix[], usesRecordedSpeed: boolean): Fix[] {
  const groups: Fix[][] = [];
  let previous: Fix | undefined;
  for (const fix of fixes) {
    if (!previous || isJump(previous, fix, usesRecordedSpeed)) groups.push([]);
    groups.at(-1)?.push(fix);
    previous = fix;
  }
  const longestGroup = maxBy(groups, getDurationMs);
  return groups
    .filter(group => group !== longestGroup && getDurationMs(group) < MIN_GROUP_MS)
    .flat();
}

function isSpike(before: Fix | undefined, fix: Fix, after: Fix | undefined): boolean {
  if (!before || !after || after.t - before.t > SPIKE_MAX_SPAN_MS) return false;
  const detourM =
    getDistanceM(before, fix) + getDistanceM(fix, after) - getDistanceM(before, after);
  return detourM > (SPIKE_EXCESS_MPS * (after.t - before.t)) / SECOND;
}

/** Returns the fixes to drop: those over 60 kn, and those whose position is displaced. */
export function findGlitches(fixes: readonly Fix[], usesRecordedSpeed: boolean): Set<Fix> {
  const tooFast = fixes.filter((fix, index) =>
    usesRecordedSpeed
      ? (fix.speedMps ?? 0) > MAX_SPEED_MPS
      : isSpike(fixes[index - 1], fix, fixes[index + 1]),
  );
  return new Set([...tooFast, ...findDisplacedFixes(fixes, usesRecordedSpeed)]);
}
