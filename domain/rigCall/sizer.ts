import sumBy from 'lodash/sumBy';
import { DISCIPLINES } from '../discipline';
import { clamp } from '../number';
import type { Tally } from '../tally';
import {
  logWind,
  scalesForFoil,
  startingLogSize,
  WIND_POWER,
  windFromLog,
  type Setup,
} from './curve';
import { estimate, type Evidence } from './estimate';
import type { Habit } from './habit';
import { readVotes, type Vote } from './votes';

// How far each thing usually moves the logarithm of size from the starting curve.
const USUAL = { discipline: 0.15, spot: 0.1, rider: 0.1, slope: 0.15, foil: 0.1 };
const SESSION_NOISE = 0.1;
const SLOPE_VOTE_NOISE = 0.25;
/** A vote this far from the middle one counts half, and further out soon nothing. */
const OUTLIER = 0.3;
/** Always negative, so more wind never gives a larger size. */
const WIND_POWERS = { min: -1.3, max: -0.3 };

type Clue = Evidence<keyof typeof USUAL>;

/** What a phone holds: the spot's published votes and the rider's own habits. */
export interface Experience {
  spotId: string | null;
  votes: Tally;
  habits: readonly Habit[];
}

function discountOutliers(votes: Vote[]): Vote[] {
  const half = sumBy(votes, 'riders') / 2;
  let seen = 0;
  const middle = [...votes]
    .sort((a, b) => a.value - b.value)
    .find(({ riders }) => (seen += riders) >= half);
  return votes.map(vote => ({
    ...vote,
    riders: vote.riders / (1 + ((vote.value - (middle?.value ?? 0)) / OUTLIER) ** 6),
  }));
}

function cluesFromSpot({ discipline }: Setup, votes: Tally): Clue[] {
  const perVote = USUAL.rider ** 2 + SESSION_NOISE ** 2 / 2;
  const slopes = discountOutliers(readVotes(votes, discipline, 'slope')).map(
    ({ value, riders }): Clue => ({
      of: { slope: 1 },
      value,
      variance: SLOPE_VOTE_NOISE ** 2 / riders,
    }),
  );
  const offsets = DISCIPLINES.flatMap((theirs): Clue[] => {
    const cast = discountOutliers(readVotes(votes, theirs, 'offset'));
    if (theirs === discipline || !cast.length) {
      return cast.map(({ value, wind, foil, riders }) => ({
        of: { discipline: 1, spot: 1, slope: wind, foil },
        value,
        variance: perVote / riders,
      }));
    }
    // Another discipline only hints that the spot's wind reads high or low.
    const riders = sumBy(cast, 'riders');
    const value = sumBy(cast, vote => vote.value * vote.riders) / riders;
    return [{ of: { spot: 1 }, value, variance: USUAL.discipline ** 2 + perVote / riders }];
  });
  return [...slopes, ...offsets];
}

function cluesFromHabit(habit: Habit, spotId: string | null): Clue[] {
  const here = spotId !== null && habit.spotId === spotId;
  const level: Clue = {
    of: { discipline: 1, rider: 1, spot: Number(here), slope: habit.wind, foil: habit.foil },
    value: habit.offset,
    variance: SESSION_NOISE ** 2 / habit.trust + (here ? 0 : USUAL.spot ** 2),
  };
  if (!habit.spread) return [level];
  return [
    level,
    { of: { slope: 1 }, value: habit.slope, variance: SESSION_NOISE ** 2 / habit.spread },
  ];
}

/** One rider's size curve at one spot. */
export interface Sizer {
  sizeFor(windKn: number): number;
  windFor(sizeM2: number): number;
}

export function fitSizer(setup: Setup, { spotId, votes, habits }: Experience): Sizer {
  const own = habits.filter(({ discipline }) => discipline === setup.discipline);
  const found = estimate(USUAL, [
    ...cluesFromSpot(setup, votes),
    ...own.flatMap(habit => cluesFromHabit(habit, spotId)),
  ]);
  const level =
    startingLogSize(setup) +
    found.discipline +
    found.spot +
    found.rider +
    (scalesForFoil(setup) ? found.foil : 0);
  const power = clamp(WIND_POWER + found.slope, WIND_POWERS);
  return {
    sizeFor: windKn => Math.exp(level + power * logWind(windKn)),
    windFor: sizeM2 => windFromLog((Math.log(sizeM2) - level) / power),
  };
}
