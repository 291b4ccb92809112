import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import meanBy from 'lodash/meanBy';
import pickBy from 'lodash/pickBy';
import sumBy from 'lodash/sumBy';
import { DISCIPLINES, type Discipline } from '../discipline';
import type { Tally } from '../tally';
import { habitsOf, type Habit, type Ridden } from './habit';

const WEIGHT_STEP_KG = 10;
const RIDERS_TO_PUBLISH = 3;
/** A rider votes on the slope once their winds have varied this much. */
const SPREAD_TO_VOTE = 0.15;

// Votes are rounded into bins, so a guide stays small however many riders it has.
const STEP = { wind: 0.2, offset: 0.02, contrast: 0.02, slope: 0.1 };

/**
 * `offset`: log size relative to the starting curve. `slope`: its change with log wind.
 * `contrast`: `offset` minus the rider's offset at other spots, which cancels personal preference.
 */
type VoteKind = 'offset' | 'slope' | 'contrast';

function buildVoteKeys(habit: Habit, otherSpotHabits: Habit[]): string[] {
  const { discipline, foil, wind, offset, spread, slope } = habit;
  const formatKey = (kind: VoteKind, value: number, ...bins: number[]): string =>
    [discipline, kind, ...[value / STEP[kind], ...bins].map(Math.round)].join('_');
  const keys = [formatKey('offset', offset, wind / STEP.wind, foil)];
  if (spread >= SPREAD_TO_VOTE) keys.push(formatKey('slope', slope));
  if (otherSpotHabits.length) {
    const windDifference = wind - meanBy(otherSpotHabits, 'wind');
    keys.push(
      formatKey('contrast', offset - meanBy(otherSpotHabits, 'offset'), windDifference / STEP.wind),
    );
  }
  return keys;
}

/** Returns one rider's votes by spot id. `weightKg` is rounded first, so that no vote reveals it. */
export function buildVotesBySpot(sessions: readonly Ridden[]): Record<string, Tally> {
  const habits = habitsOf(
    sessions.map(session => ({
      ...session,
      weightKg: Math.round(session.weightKg / WEIGHT_STEP_KG) * WEIGHT_STEP_KG,
    })),
  );
  const getOtherSpotHabits = (habit: Habit): Habit[] =>
    habits.filter(other => other !== habit && other.discipline === habit.discipline);
  return mapValues(groupBy(habits, 'spotId'), spotHabits =>
    countBy(spotHabits.flatMap(habit => buildVoteKeys(habit, getOtherSpotHabits(habit)))),
  );
}

export interface Vote {
  discipline: Discipline;
  value: number;
  wind: number;
  foil: number;
  riders: number;
}

export function readVotes(votes: Tally, discipline: Discipline, kind: VoteKind): Vote[] {
  const prefix = `${discipline}_${kind}_`;
  return Object.entries(votes).flatMap(([key, riders]) => {
    if (!key.startsWith(prefix)) return [];
    const [value = 0, wind = 0, foil = 0] = key.slice(prefix.length).split('_').map(Number);
    return { discipline, value: value * STEP[kind], wind: wind * STEP.wind, foil, riders };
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
