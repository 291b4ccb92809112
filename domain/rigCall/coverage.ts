import type { Gear } from '../gear';
import { clamp, roundTo, type Range } from '../number';
import type { Advisor } from './advisor';
import { getRideableWinds, SIZE_TOLERANCES } from './call';

const SMALLEST_GAP_KN = 1;

export interface Coverage {
  /** Lightest wind first. */
  ranges: (Range & { item: Gear })[];
  gaps: (Range & { fillM2: number })[];
}

/** The knots in which the rig call would name each item, and the holes between them. */
export function quiverCoverage(advisor: Advisor): Coverage {
  const maxSizeRatio = Math.exp(SIZE_TOLERANCES[advisor.discipline]);
  const getRideableWindKn = (sizeM2: number): number =>
    clamp(advisor.windFor(sizeM2), getRideableWinds(advisor));
  const ranges = advisor.sizes.map(item => ({
    item,
    min: getRideableWindKn(item.size * maxSizeRatio),
    max: getRideableWindKn(item.size / maxSizeRatio),
  }));
  const gaps = ranges.flatMap(({ max: min }, index) => {
    const max = ranges[index + 1]?.min ?? min;
    return max - min < SMALLEST_GAP_KN
      ? []
      : { min, max, fillM2: roundTo(advisor.sizeFor(Math.sqrt(min * max)), 1) };
  });
  return { ranges, gaps };
}
