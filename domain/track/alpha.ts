import sortedIndexBy from 'lodash/sortedIndexBy';
import { isWithin, type Range } from '../number';
import { SECOND } from '../time';
import { buildPointTree, getBoxDistanceM, type PointNode } from './pointTree';
import { getRunSpeedMps, type Run } from './records';
import type { Segment } from './segments';

export const ALPHA_500_LENGTH_M: Range = { min: 500, max: Infinity };
export const RACING_ALPHA_LENGTH_M: Range = { min: 250, max: 500 };

const MAX_END_DISTANCE_M = 50;
const MIN_HEADING_CHANGE_RAD = (150 * Math.PI) / 180;
/** Smaller speed differences are rounding error. Searching them is quadratic at constant speed. */
const SPEED_EPSILON_MPS = 1e-6;

function hasHeadingChange(segment: Segment, { from, to }: Run): boolean {
  let previous = from;
  let heading: number | undefined;
  let minHeading = Infinity;
  let maxHeading = -Infinity;
  for (let index = sortedIndexBy(segment, from, 't') + 1; previous !== to; index++) {
    const point = segment[index] ?? to;
    if (point.x !== previous.x || point.y !== previous.y) {
      const bearing = Math.atan2(point.x - previous.x, point.y - previous.y);
      // Unwrapped, so that `heading` is continuous where `bearing` crosses ±π.
      heading =
        bearing + 2 * Math.PI * Math.round(((heading ?? bearing) - bearing) / (2 * Math.PI));
      minHeading = Math.min(minHeading, heading);
      maxHeading = Math.max(maxHeading, heading);
      if (maxHeading - minHeading >= MIN_HEADING_CHANGE_RAD) return true;
    }
    previous = point;
  }
  return false;
}

export function isAlphaRun(segment: Segment, run: Run, lengthM: Range): boolean {
  const { from, to } = run;
  const endsAreClose = (to.x - from.x) ** 2 + (to.y - from.y) ** 2 <= MAX_END_DISTANCE_M ** 2;
  return (
    endsAreClose &&
    isWithin(to.odometerM - from.odometerM, lengthM) &&
    hasHeadingChange(segment, run)
  );
}

/** Returns an upper bound on the speed of an Alpha run from `starts` to `ends`, or 0 if none can exist. */
function getSpeedBoundMps(starts: PointNode, ends: PointNode, lengthM: Range): number {
  const innerM = Math.max(0, ends.first.odometerM - starts.last.odometerM);
  const outerM = ends.last.odometerM - starts.first.odometerM;
  if (
    outerM < lengthM.min ||
    innerM > lengthM.max ||
    getBoxDistanceM(starts, ends) > MAX_END_DISTANCE_M
  )
    return 0;

  // Every such run covers the inner part, plus any share of the two nodes at up to their top speed.
  const innerSeconds = (ends.first.t - starts.last.t) / SECOND;
  const maxSpeedMps = Math.max(starts.maxSpeedMps, ends.maxSpeedMps);
  if (innerSeconds <= 0) return maxSpeedMps;
  const innerSpeedMps = innerM / innerSeconds;
  return maxSpeedMps <= innerSpeedMps
    ? innerSpeedMps
    : outerM / (innerSeconds + (outerM - innerM) / maxSpeedMps);
}

/** Finds the fastest run that satisfies `isAlphaRun`, by branch and bound over pairs of tree nodes. */
export function findAlphaRun(segments: readonly Segment[], lengthM: Range): Run | null {
  let bestRun: Run | null = null;
  let bestSpeedMps = 0;

  function searchLeaves(segment: Segment, starts: PointNode, ends: PointNode): void {
    for (const from of starts.points) {
      for (const to of ends.points) {
        const speedMps = getRunSpeedMps(from, to);
        if (speedMps > bestSpeedMps && isAlphaRun(segment, { from, to }, lengthM)) {
          bestRun = { from, to };
          bestSpeedMps = speedMps;
        }
      }
    }
  }

  function searchNodes(segment: Segment, starts: PointNode, ends: PointNode): void {
    if (getSpeedBoundMps(starts, ends, lengthM) <= bestSpeedMps + SPEED_EPSILON_MPS) return;
    if (!starts.children.length && !ends.children.length)
      return searchLeaves(segment, starts, ends);
    for (const startNode of starts.children.length ? starts.children : [starts]) {
      for (const endNode of ends.children.length ? ends.children : [ends])
        searchNodes(segment, startNode, endNode);
    }
  }

  for (const segment of segments) {
    const root = buildPointTree(segment);
    searchNodes(segment, root, root);
  }
  return bestRun;
}
