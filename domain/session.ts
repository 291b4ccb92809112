import { z } from 'zod';
import { idSchema } from './id';
import { clamp } from './number';
import { PRESENCE_LIFETIME, type Presence } from './presence';
import { gearIdsOf, outingSchema } from './rig';
import { HOUR, instantSchema } from './time';
import { trackInfoSchema, trackStatsSchema } from './track/stats';
import { measuredWindSchema } from './wind/sample';

export const MAX_SESSION_LENGTH = 16 * HOUR;
/** The first guess, where nobody has said when a session ended. */
export const USUAL_LENGTH = 2 * HOUR;
/** A typed distance may imply no higher average speed, in km/h. */
export const MAX_AVERAGE_KMH = 55;
export const TYPED_DISTANCE_KM = { min: 0.1, max: 500 };

export const RATINGS = ['small', 'right', 'big'] as const;
export type Rating = (typeof RATINGS)[number];
export const RATING_NAMES: Record<Rating, string> = {
  small: 'Too small',
  right: 'Just right',
  big: 'Too big',
};

/** The part of `sessions/{id}` that its owner writes. */
export const sessionEntrySchema = outingSchema.extend({
  spotId: idSchema.nullable(),
  start: instantSchema,
  end: instantSchema,
  rating: z.enum(RATINGS).nullable(),
  typedDistanceKm: z.number().positive().nullable(),
  isPrivate: z.boolean(),
  source: z.enum(['garmin', 'manual', 'health']),
});
export type SessionEntry = z.infer<typeof sessionEntrySchema>;

/** Server-written fields have defaults, because they are absent from a newly created document. */
export const sessionSchema = sessionEntrySchema.extend({
  /** One per rig, in the order ridden. */
  measuredWinds: z.array(measuredWindSchema.nullable()).default([]),
  windKnAtStart: z.number().nullable().default(null),
  ...trackStatsSchema.shape,
  track: trackInfoSchema.nullable().default(null),
  externalId: z.string().nullable().default(null),
  /** True if a moderator has excluded the session from the leaderboards. */
  isStruck: z.boolean().default(false),
});
export type Session = z.infer<typeof sessionSchema>;

/** The wind for the session's last rig: the rider's word, else what was measured. */
export function sessionWindKn({ typedWindKn, measuredWinds, earlierRigs }: Session): number | null {
  return typedWindKn ?? measuredWinds[earlierRigs.length]?.windKn ?? null;
}

/** Returns the start time of each rig in order, clamped to the session's `start` and `end`. */
export function getRigStartTimes({
  start,
  end,
  earlierRigs,
  rigChangedAt,
}: SessionEntry): number[] {
  const changeTimes = [...earlierRigs.map(rig => rig.start), rigChangedAt ?? start].slice(1);
  return [start, ...changeTimes.map(at => clamp(at, { min: start, max: end }))];
}

type Essentials = Pick<
  SessionEntry,
  'id' | 'userId' | 'spotId' | 'discipline' | 'rig' | 'start' | 'end'
>;

export function newSession(fields: Essentials & Partial<SessionEntry>): SessionEntry {
  return {
    gearIds: gearIdsOf(fields.rig),
    rigChangedAt: null,
    earlierRigs: [],
    typedWindKn: null,
    rating: null,
    typedDistanceKm: null,
    isPrivate: false,
    source: 'manual',
    ...fields,
  };
}

/** The session that an outing becomes. It takes the presence's id, so it is logged only once. */
export function draftFromPresence(presence: Presence): SessionEntry {
  const start = presence.startedAt;
  const end =
    presence.endedAt ??
    Math.min((presence.rigChangedAt ?? start) + USUAL_LENGTH, start + PRESENCE_LIFETIME);
  return newSession({
    ...outingSchema.parse(presence),
    spotId: presence.spotId,
    start,
    end: clamp(end, { min: start + 1, max: start + MAX_SESSION_LENGTH }),
  });
}

export interface Span {
  start: number;
  end: number;
}

export function overlaps(one: Span, other: Span): boolean {
  return one.start < other.end && other.start < one.end;
}
