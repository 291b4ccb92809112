import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import type { Gear } from '../gear';
import type { Advisor } from './advisor';
import { callRig, findPairedBoard, getSizeError, SIZE_TOLERANCES, type Wind } from './call';

export interface PackList {
  /** Largest first. */
  items: Gear[];
  boards: Gear[];
  coveredHourCount: number;
  /** Rideable hours for which no item in the quiver fits. */
  uncoveredHourCount: number;
}

/** Greedy interval cover, which is minimal because `idealSizes` is sorted in descending order. */
function coverSizes(idealSizes: readonly number[], advisor: Advisor): Gear[] {
  const [largestSize] = idealSizes;
  if (largestSize === undefined) return [];
  const tolerance = SIZE_TOLERANCES[advisor.discipline];
  const candidates = advisor.sizes
    .filter(item => getSizeError(item, largestSize) <= tolerance)
    .map(item => ({
      item,
      covered: idealSizes.filter(size => getSizeError(item, size) <= tolerance),
    }));
  const [best] = sortBy(
    candidates,
    ({ covered }) => -covered.length,
    ({ item, covered }) => sumBy(covered, size => getSizeError(item, size)),
  );
  return best ? [best.item, ...coverSizes(idealSizes.slice(best.covered.length), advisor)] : [];
}

/** Returns the fewest sails, kites or wings that cover every rideable entry of `hours`. */
export function buildPackList(advisor: Advisor, hours: readonly Wind[]): PackList {
  const calls = hours.map(hour => callRig(advisor, hour));
  const coveredCalls = calls.filter(call => call.verdict === 'rig');
  const idealSizes = coveredCalls.map(({ idealM2 }) => idealM2).sort((a, b) => b - a);
  const items = coverSizes(idealSizes, advisor);
  return {
    items,
    boards: uniq(items.flatMap(item => findPairedBoard(item, advisor) ?? [])),
    coveredHourCount: coveredCalls.length,
    uncoveredHourCount: calls.filter(({ verdict }) => verdict === 'nothingFits').length,
  };
}
