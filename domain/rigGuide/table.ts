import type { Discipline } from '../discipline';
import { roundTo } from '../number';
import type { Tally } from '../tally';
import { BAND_KN, readSizeTally, type FoilFilter, type SizeCount } from './sizeTally';

export const SESSIONS_PER_ROW = 3;

export interface GuideRow {
  band: number;
  count: number;
  /** Null while the band has too few sessions. `low` to `high` is the middle half. */
  sizes: { median: number; low: number; high: number } | null;
}

function sizeAtRank(sorted: SizeCount[], rank: number): number {
  let seen = 0;
  return sorted.find(({ count }) => (seen += count) > rank)?.size ?? NaN;
}

function quantile(sorted: SizeCount[], total: number, share: number): number {
  const rank = (total - 1) * share;
  const below = sizeAtRank(sorted, Math.floor(rank));
  return roundTo(below + (sizeAtRank(sorted, Math.ceil(rank)) - below) * (rank % 1), 1);
}

/** One row per band, from the lightest wind logged to the strongest. */
export function guideRows(sizes: Tally, discipline: Discipline, filter: FoilFilter): GuideRow[] {
  const counts = readSizeTally(sizes, discipline, filter);
  const bands = counts.map(({ band }) => band);
  const rows: GuideRow[] = [];
  for (let band = Math.min(...bands); band <= Math.max(...bands); band += BAND_KN) {
    const inBand = counts.filter(entry => entry.band === band);
    const count = inBand.reduce((sum, entry) => sum + entry.count, 0);
    const at = (share: number): number => quantile(inBand, count, share);
    const enough = count >= SESSIONS_PER_ROW;
    rows.push({
      band,
      count,
      sizes: enough ? { median: at(0.5), low: at(0.25), high: at(0.75) } : null,
    });
  }
  return rows;
}
