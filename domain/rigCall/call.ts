import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { Discipline } from '../discipline';
import type { Gear } from '../gear';
import type { Range } from '../number';
import type { Advisor } from './advisor';

/** The largest `getSizeError` at which an item fits. Kites and wings depower further than sails. */
export const SIZE_TOLERANCES: Record<Discipline, number> = {
  windsurf: 0.12,
  kite: 0.18,
  wing: 0.18,
};
const DANGEROUS = { windKn: 40, gustKn: 50 };
/** Logged sessions already hold ordinary gusts. Half of anything beyond counts as wind. */
const ORDINARY_GUST = 1.3;

export interface Wind {
  windKn: number;
  gustKn?: number | null;
}

export function getRideableWinds({ discipline, foil }: Advisor): Range {
  return { min: foil && discipline !== 'wing' ? 7 : 9, max: DANGEROUS.windKn };
}

export type RigCall =
  | { verdict: 'tooLight' | 'tooStrong' }
  | { verdict: 'nothingFits'; idealM2: number; closest: Gear | null }
  | {
      verdict: 'rig';
      idealM2: number;
      item: Gear;
      board: Gear | null;
      second: Gear | null;
      gusty: boolean;
    };

/** Returns the absolute logarithm of `item.size / idealM2`. */
export function getSizeError(item: Pick<Gear, 'size'>, idealM2: number): number {
  return Math.abs(Math.log(item.size / idealM2));
}

/** Returns the board used most with `item`, else the most used board, else the only board. */
export function findPairedBoard(item: Gear, { gear, combinations, foil }: Advisor): Gear | null {
  const boards = gear.filter(({ type }) => type === 'board');
  const foils = gear.filter(({ type }) => type === 'foil');
  const alike = combinations.filter(
    ({ gearIds }) => !foils.length || foils.some(({ id }) => gearIds.includes(id)) === foil,
  );
  const uses = (...ids: string[]): number =>
    sumBy(alike, ({ gearIds, sessions }) => (ids.every(id => gearIds.includes(id)) ? sessions : 0));
  const best = maxBy(boards, ({ id }) => uses(id, item.id) * 1e6 + uses(id));
  return best && (boards.length === 1 || uses(best.id)) ? best : null;
}

export function callRig(advisor: Advisor, { windKn, gustKn }: Wind): RigCall {
  if (windKn > DANGEROUS.windKn || (gustKn ?? 0) > DANGEROUS.gustKn)
    return { verdict: 'tooStrong' };
  if (windKn < getRideableWinds(advisor).min) return { verdict: 'tooLight' };

  const forGusts = Math.max(0, (gustKn ?? 0) - windKn * ORDINARY_GUST) / 2;
  const idealM2 = advisor.sizeFor(windKn + forGusts);
  const tolerance = SIZE_TOLERANCES[advisor.discipline];
  const [item, ...others] = sortBy(advisor.sizes, size => getSizeError(size, idealM2));
  if (!item || getSizeError(item, idealM2) > tolerance)
    return { verdict: 'nothingFits', idealM2, closest: item ?? null };

  const nearEdge = getSizeError(item, idealM2) > tolerance / 3;
  const beyond = others.find(({ size }) => size > idealM2 !== item.size > idealM2);
  const second =
    nearEdge && beyond && getSizeError(beyond, idealM2) <= tolerance * 1.5 ? beyond : null;
  return {
    verdict: 'rig',
    idealM2,
    item,
    board: findPairedBoard(item, advisor),
    second,
    gusty: forGusts >= 1,
  };
}
