import { z } from 'zod';
import { idSchema } from './id';
import type { Profile } from './profile';
import { gearIdsOf, outingSchema, type RigChoice } from './rig';
import { DAY, HOUR, instantSchema } from './time';

export const PRESENCE_LIFETIME = 8 * HOUR;
const UNRESOLVED_AFTER = DAY;
/** How far ahead a return time may be. */
export const LATEST_RETURN = 16 * HOUR;
export const OPEN_STATES = ['live', 'overdue'] as const;

export const presenceSchema = outingSchema.extend({
  displayName: z.string(),
  spotId: idSchema,
  startedAt: instantSchema,
  returnBy: instantSchema.nullable(),
  state: z.enum([...OPEN_STATES, 'ended', 'expired']),
  endedAt: instantSchema.nullable(),
  /** The rules refuse a new return time that reaches them after this. */
  sendBy: instantSchema.nullable(),
  /** Whether the rider has answered the offer to log this outing after it expired. */
  offerClosed: z.boolean(),
});
export type Presence = z.infer<typeof presenceSchema>;

type Timeline = Pick<Presence, 'startedAt' | 'returnBy' | 'endedAt'>;

/** The state that the times imply. The stored `state` can lag it by one schedule run. */
export function presenceState(
  { startedAt, returnBy, endedAt }: Timeline,
  now: number,
): Presence['state'] | 'unresolved' {
  if (endedAt !== null) return 'ended';
  if (returnBy === null) return now >= startedAt + PRESENCE_LIFETIME ? 'expired' : 'live';
  if (now <= returnBy) return 'live';
  return now - returnBy < UNRESOLVED_AFTER ? 'overdue' : 'unresolved';
}

/** Not yet over. Only the rider ends a check-in, however late it is. */
export function isOpen(presence: Timeline, now: number): boolean {
  const state = presenceState(presence, now);
  return state !== 'ended' && state !== 'expired';
}

/** Counted on the map. */
export function isOnWater(presence: Timeline, now: number): boolean {
  const state = presenceState(presence, now);
  return state === 'live' || state === 'overdue';
}

interface Launch extends RigChoice {
  id: string;
  spotId: string;
  typedWindKn: number | null;
}

export function newPresence(
  launch: Launch,
  rider: Pick<Profile, 'id' | 'displayName'>,
  now: number,
): Presence {
  return {
    ...launch,
    userId: rider.id,
    displayName: rider.displayName,
    gearIds: gearIdsOf(launch.rig),
    rigChangedAt: null,
    earlierRigs: [],
    startedAt: now,
    returnBy: null,
    state: 'live',
    endedAt: null,
    sendBy: null,
    offerClosed: false,
  };
}
