import { presenceSchema, type Presence } from './presence';
import { Refusal } from './refusal';
import { gearIdsOf, isFoilRig, MAX_RIG_CHANGES, type Rig } from './rig';
import { MINUTE } from './time';
import type { z } from 'zod';

const TREND_WINDOW = 30 * MINUTE;
const RIDERS_PER_TREND = 2;

export const rigChangeSchema = presenceSchema.pick({
  id: true,
  rig: true,
  gearIds: true,
  rigChangedAt: true,
  earlierRigs: true,
  typedWindKn: true,
});
export type RigChange = z.infer<typeof rigChangeSchema>;

/** Another sail, kite or wing, or a move on or off the foil, starts a stretch. Another board does not. */
export function changeRig(
  presence: Presence,
  rig: Rig,
  typedWindKn: number | null,
  now: number,
): RigChange {
  const next = { ...rigChangeSchema.parse(presence), rig, gearIds: gearIdsOf(rig) };
  const { power } = presence.rig;
  const foil = isFoilRig(presence.rig);
  if (!power || (power.id === rig.power?.id && foil === isFoilRig(rig))) {
    return { ...next, typedWindKn: typedWindKn ?? presence.typedWindKn };
  }
  if (presence.earlierRigs.length >= MAX_RIG_CHANGES) {
    throw new Refusal(
      `One session holds ${MAX_RIG_CHANGES} changes of rig. Log this one and go live again.`,
    );
  }
  const start = presence.rigChangedAt ?? presence.startedAt;
  const finished = {
    start,
    gearId: power.id,
    size: power.size,
    foil,
    typedWindKn: presence.typedWindKn,
  };
  return {
    ...next,
    typedWindKn,
    rigChangedAt: now,
    earlierRigs: [...presence.earlierRigs, finished],
  };
}

export interface SizeChange {
  way: 'up' | 'down';
  from: number;
  at: number;
}

export function lastSizeChange({ rig, earlierRigs, rigChangedAt }: Presence): SizeChange | null {
  const from = earlierRigs.at(-1)?.size;
  if (!from || !rig.power || rigChangedAt === null || from === rig.power.size) return null;
  return { way: rig.power.size < from ? 'down' : 'up', from, at: rigChangedAt };
}

export interface SizeTrend {
  way: SizeChange['way'];
  riders: number;
}

/** Each way that two or more riders changed in the last 30 minutes. */
export function sizeTrends(presences: readonly Presence[], now: number): SizeTrend[] {
  const recent = presences
    .map(lastSizeChange)
    .filter(change => change && now - change.at <= TREND_WINDOW);
  return (['down', 'up'] as const)
    .map(way => ({ way, riders: recent.filter(change => change?.way === way).length }))
    .filter(({ riders }) => riders >= RIDERS_PER_TREND);
}
