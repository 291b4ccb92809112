import sumBy from 'lodash/sumBy';
import { POWER_TYPES, type Discipline } from '../discipline';
import type { Gear } from '../gear';
import type { Summary } from '../logbook/summary';
import type { Guide } from '../rigGuide/guide';
import { readSizeTally } from '../rigGuide/sizeTally';
import { fitSizer, type Sizer } from './sizer';
import { countVoters } from './votes';

export interface AdvisorInput {
  discipline: Discipline;
  weightKg: number;
  /** Left out, it is what the rider mostly rides. */
  foil?: boolean;
  quiver: readonly Gear[];
  summary: Summary;
  spotId: string | null;
  guide: Guide;
}

/** Everything that a rig call needs, worked out once so that any wind can be tried at no cost. */
export interface Advisor extends Sizer {
  discipline: Discipline;
  foil: boolean;
  /** The rider's gear in use for this discipline. */
  gear: Gear[];
  /** Its sails, kites or wings, largest first. */
  sizes: Gear[];
  combinations: Summary['combinations'];
  basis: { spotSessions: number; spotRiders: number; ownSessions: number };
}

function mostlyFoils(gear: Gear[], { sessionsByGear }: Summary): boolean {
  const of = (...types: Gear['type'][]): Gear[] => gear.filter(({ type }) => types.includes(type));
  const uses = (items: Gear[]): number => sumBy(items, ({ id }) => sessionsByGear[id] ?? 0);
  const outings = uses(of('sail', 'kite', 'wing'));
  return outings
    ? uses(of('foil')) * 2 > outings
    : of('foil').length > 0 && of('fin').length === 0 && of('board').length < 2;
}

export function createAdvisor(input: AdvisorInput): Advisor {
  const { discipline, weightKg, summary, spotId, guide } = input;
  const gear = input.quiver.filter(item => item.discipline === discipline && !item.retired);
  const foil = discipline === 'wing' || (input.foil ?? mostlyFoils(gear, summary));
  return {
    ...fitSizer(
      { discipline, weightKg, foil },
      { spotId, votes: guide.votes, habits: summary.habits },
    ),
    discipline,
    foil,
    gear,
    sizes: gear
      .filter(({ type }) => type === POWER_TYPES[discipline])
      .sort((a, b) => b.size - a.size),
    combinations: summary.combinations,
    basis: {
      spotSessions: sumBy(readSizeTally(guide.sizes, discipline, 'all'), 'count'),
      spotRiders: countVoters(guide.votes, discipline),
      ownSessions: sumBy(summary.habits, habit =>
        habit.discipline === discipline ? habit.sessions : 0,
      ),
    },
  };
}
