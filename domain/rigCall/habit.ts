import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';
import { disciplineSchema } from '../discipline';
import type { LogEntry } from '../logbook/entry';
import { roundTo } from '../number';
import { logWind, scalesForFoil, startingLogSize, WIND_POWER } from './curve';

export type Ridden = Pick<LogEntry, 'id' | 'spotId' | 'discipline' | 'weightKg' | 'stretches'>;

// `shift` is about one size step in a quiver, on a log scale. Any rating bounds how far the logged
// size was from the right one, so an unrated session has half the weight.
const RATING_CORRECTIONS = {
  small: { shift: 0.14, trust: 1 },
  right: { shift: 0, trust: 1 },
  big: { shift: -0.14, trust: 1 },
  unrated: { shift: 0, trust: 0.5 },
};

/** A size under 40% or over 250% of the curve's is a typing slip, not a preference. */
const WILDEST_OFFSET = Math.log(2.5);

/** How a rider's sizes sit against the starting curve, as a line. All on logarithmic scales. */
const lineSchema = z.object({
  sessions: z.number(),
  trust: z.number(),
  /** The share ridden on a foil. */
  foil: z.number(),
  wind: z.number(),
  offset: z.number(),
  /** How widely the winds varied, and so how well `slope` is known. */
  spread: z.number(),
  slope: z.number(),
});
type Line = z.infer<typeof lineSchema>;

/** One line for each spot and discipline that the rider has logged. */
export const habitSchema = lineSchema.extend({
  spotId: z.string().nullable(),
  discipline: disciplineSchema,
});
export type Habit = z.infer<typeof habitSchema>;

interface Point extends Pick<Line, 'trust' | 'foil' | 'wind' | 'offset'> {
  session: Ridden;
}

function pointsOf(session: Ridden): Point[] {
  return session.stretches.flatMap(({ size, foil, windKn, rating }) => {
    if (!windKn) return [];
    const setup = { discipline: session.discipline, weightKg: session.weightKg, foil };
    const { shift, trust } = RATING_CORRECTIONS[rating ?? 'unrated'];
    const wind = logWind(windKn);
    const offset = Math.log(size) + shift - startingLogSize(setup) - WIND_POWER * wind;
    return Math.abs(offset) > WILDEST_OFFSET
      ? []
      : { session, trust, wind, offset, foil: Number(scalesForFoil(setup)) };
  });
}

function fitLine(points: Point[]): Line {
  const total = (of: (point: Point) => number): number =>
    sumBy(points, point => point.trust * of(point));
  const trust = total(() => 1);
  const wind = total(point => point.wind) / trust;
  const offset = total(point => point.offset) / trust;
  const spread = roundTo(
    total(point => (point.wind - wind) ** 2),
    3,
  );
  const slope = spread && total(point => (point.wind - wind) * (point.offset - offset)) / spread;
  return {
    sessions: new Set(points.map(({ session }) => session.id)).size,
    trust: roundTo(trust, 3),
    foil: roundTo(total(point => point.foil) / trust, 3),
    wind: roundTo(wind, 3),
    offset: roundTo(offset, 3),
    spread,
    slope: roundTo(slope, 3),
  };
}

export function habitsOf(sessions: readonly Ridden[]): Habit[] {
  const groups = groupBy(
    sessions.flatMap(pointsOf),
    ({ session }) => `${session.discipline} ${session.spotId}`,
  );
  return Object.values(groups).flatMap(points => {
    const first = points[0]?.session;
    return first ? { spotId: first.spotId, discipline: first.discipline, ...fitLine(points) } : [];
  });
}
