import pickBy from 'lodash/pickBy';
import sumBy from 'lodash/sumBy';
import { DISCIPLINES, type Discipline } from '../discipline';
import type { Tally } from '../tally';
import { habitsOf, type Ridden } from './habit';

const WEIGHT_STEP_KG = 10;
const RIDERS_TO_PUBLISH = 3;
/** A rider votes on the slope once their winds have varied this much. */
const SPREAD_TO_VOTE = 0.15;

// Votes are rounded into bins, so a guide stays small however many riders it has.
const STEP = { wind: 0.2, offset: 0.02, slope: 0.1 };

/** A rider's one vote per discipline at a spot. Weights are rounded first, so none can be worked out. */
export function voteKeysOf(atSpot: readonly Ridden[]): string[] {
  const blurred = atSpot.map(session => ({
    ...session,
    weightKg: Math.round(session.weightKg / WEIGHT_STEP_KG) * WEIGHT_STEP_KG,
  }));
  return habitsOf(blurred).flatMap(({ discipline, foil, wind, offset, spread, slope }) => {
    const key = (kind: string, ...bins: number[]): string =>
      [discipline, kind, ...bins.map(Math.round)].join('_');
    const offsetKey = key('offset', offset / STEP.offset, wind / STEP.wind, foil);
    return spread < SPREAD_TO_VOTE ? offsetKey : [offsetKey, key('slope', slope / STEP.slope)];
  });
}

export interface Vote {
  value: number;
  wind: number;
  foil: number;
  riders: number;
}

export function readVotes(votes: Tally, discipline: Discipline, kind: 'offset' | 'slope'): Vote[] {
  const prefix = `${discipline}_${kind}_`;
  return Object.entries(votes).flatMap(([key, riders]) => {
    if (!key.startsWith(prefix)) return [];
    const [value = 0, wind = 0, foil = 0] = key.slice(prefix.length).split('_').map(Number);
    return { value: value * STEP[kind], wind: wind * STEP.wind, foil, riders };
  });
}

export function countVoters(votes: Tally, discipline: Discipline): number {
  return sumBy(readVotes(votes, discipline, 'offset'), 'riders');
}

/** A discipline's votes stay on the server until three riders share them. */
export function splitVotes(votes: Tally): { published: Tally; withheld: Tally } {
  const open = DISCIPLINES.filter(
    discipline => countVoters(votes, discipline) >= RIDERS_TO_PUBLISH,
  );
  const isOpen = (key: string): boolean =>
    open.some(discipline => key.startsWith(`${discipline}_`));
  return {
    published: pickBy(votes, (_, key) => isOpen(key)),
    withheld: pickBy(votes, (_, key) => !isOpen(key)),
  };
}
