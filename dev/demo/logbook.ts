import minBy from 'lodash/minBy';
import type { Discipline } from '~/domain/discipline';
import { pieceSchema, sizeScale, type Gear, type GearType } from '~/domain/gear';
import { SLOT_OF, type Rig, type Slot } from '~/domain/rig';
import { getSizeError } from '~/domain/rigCall/call';
import { fitSizer } from '~/domain/rigCall/sizer';
import { newSession, type SessionEntry } from '~/domain/session';
import { DAY, HOUR, MINUTE } from '~/domain/time';
import { seededRandom } from './random';
import { DEMO_SPOTS, type DemoRider } from './riders';

type Item = [GearType, string, number];

const QUIVERS: Record<Discipline, Item[]> = {
  windsurf: [
    ['sail', 'Freeride', 7.8],
    ['sail', 'Freewave', 5.3],
    ['sail', 'Wave', 4.5],
    ['board', 'Freeride', 120],
    ['board', 'Freewave', 94],
    ['fin', 'Fin', 26],
  ],
  kite: [
    ['kite', 'Freeride kite', 12],
    ['kite', 'Freeride kite', 9],
    ['kite', 'Wave kite', 7],
    ['board', 'Twin-tip', 138],
  ],
  wing: [
    ['wing', 'Freeride wing', 5],
    ['wing', 'Freeride wing', 4],
    ['wing', 'Wave wing', 3],
    ['board', 'Foil board', 75],
    ['foil', 'Foil', 1050],
  ],
};

export function demoQuiver({ id: userId, discipline, foils }: DemoRider): Gear[] {
  const items: Item[] = foils
    ? [['foil', 'Foil', 1100], ...QUIVERS[discipline]]
    : QUIVERS[discipline];
  return items.map(([type, label, size], index) => ({
    id: `${userId}-gear-${index}`,
    userId,
    discipline,
    type,
    label,
    size,
    sizeUnit: sizeScale(type, discipline === 'kite').unit,
    retired: false,
  }));
}

/** What the rider would take for a size in m². */
export function demoRig(rider: DemoRider, idealM2: number): Rig {
  const inSlot = (slot: Slot): NonNullable<Rig[Slot]>[] =>
    demoQuiver(rider)
      .filter(({ type }) => SLOT_OF[type] === slot)
      .map(item => pieceSchema.parse(item));
  const power = minBy(inSlot('power'), item => getSizeError(item, idealM2)) ?? null;
  return {
    power,
    board: inSlot('board').at((power?.size ?? 0) > 6 ? 0 : -1) ?? null,
    finOrFoil: inSlot('finOrFoil')[0] ?? null,
  };
}

/** Simulated sessions on earlier days, newest first. Over half are at the first demo spot. */
export function demoSessions(rider: DemoRider, count: number, now: number): SessionEntry[] {
  const random = seededRandom(rider.weightKg);
  const { sizeFor } = fitSizer(
    { ...rider, foil: !!rider.foils },
    { spotId: null, votes: {}, habits: [] },
  );
  const [home = null, ...away] = Object.values(DEMO_SPOTS);

  return Array.from({ length: count }, (_, index) => {
    const typedWindKn = Math.round(11 + 10 * (random() + random()));
    const idealM2 = sizeFor(typedWindKn) * (0.92 + 0.16 * random());
    const rig = demoRig(rider, idealM2);
    const ratio = (rig.power?.size ?? idealM2) / idealM2;
    const off = ratio > 1 ? 'big' : 'small';
    const daysAgo = 2 + index * 6 + Math.floor(random() * 5);
    const start =
      (Math.floor(now / DAY) - daysAgo) * DAY + 12 * HOUR + Math.floor(random() * 24) * 5 * MINUTE;
    return newSession({
      id: `${rider.id}-session-${index}`,
      userId: rider.id,
      spotId: index % 2 ? (away[((index - 1) / 2) % 5] ?? home) : home,
      discipline: rider.discipline,
      rig,
      start,
      end: start + Math.round(70 + random() * 90) * MINUTE,
      typedWindKn,
      rating: Math.abs(ratio - 1) < 0.1 ? 'right' : off,
    });
  });
}
