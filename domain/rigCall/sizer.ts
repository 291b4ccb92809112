import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { DISCIPLINES, type Discipline } from '../discipline';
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
const MIN_POOLED_VOTE_COUNT = 3;
/** A vote this far from the middle one counts half, and further out soon nothing. */
const OUTLIER = 0.3;
/** Always negative, so more wind never gives a larger size. */
const WIND_POWERS = { min: -1.3, max: -0.3 };

type SizeEvidence = Evidence<keyof typeof USUAL>;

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

/** Pools the votes of all disciplines. With fewer than three, no outlier can be identified. */
function readPooledVotes(votes: Tally, kind: 'slope' | 'contrast'): Vote[] {
  const pooled = DISCIPLINES.flatMap(discipline => readVotes(votes, discipline, kind));
  return sumBy(pooled, 'riders') < MIN_POOLED_VOTE_COUNT ? [] : discountOutliers(pooled);
}

function getSlopeEvidence(discipline: Discipline, votes: Tally): SizeEvidence[] {
  return Object.entries(groupBy(readPooledVotes(votes, 'slope'), 'discipline')).map(
    ([voterDiscipline, slopeVotes]) => {
      const riderCount = sumBy(slopeVotes, 'riders');
      const value = sumBy(slopeVotes, vote => vote.value * vote.riders) / riderCount;
      const disciplineVariance = voterDiscipline === discipline ? 0 : USUAL.slope ** 2;
      return {
        of: { slope: 1 },
        value,
        variance: disciplineVariance + SLOPE_VOTE_NOISE ** 2 / riderCount,
      };
    },
  );
}

function getContrastEvidence(discipline: Discipline, votes: Tally): SizeEvidence[] {
  const variancePerVote = SESSION_NOISE ** 2 + USUAL.spot ** 2 / 2;
  return readPooledVotes(votes, 'contrast').map(vote => ({
    of: { spot: 1, slope: vote.discipline === discipline ? vote.wind : 0 },
    value: vote.value,
    variance: variancePerVote / vote.riders,
  }));
}

function getSpotEvidence({ discipline }: Setup, votes: Tally): SizeEvidence[] {
  const perVote = USUAL.rider ** 2 + SESSION_NOISE ** 2 / 2;
  const offsets = DISCIPLINES.flatMap((theirs): SizeEvidence[] => {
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
  return [
    ...getSlopeEvidence(discipline, votes),
    ...getContrastEvidence(discipline, votes),
    ...offsets,
  ];
}

function getHabitEvidence(habit: Habit, spotId: string | null): SizeEvidence[] {
  const here = spotId !== null && habit.spotId === spotId;
  const level: SizeEvidence = {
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
    ...getSpotEvidence(setup, votes),
    ...own.flatMap(habit => getHabitEvidence(habit, spotId)),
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
