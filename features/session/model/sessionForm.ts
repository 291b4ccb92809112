import { z } from 'zod';
import { orBlank, roundTo, typedNumber } from '~/domain/number';
import { gearIdsOf, rigChoiceSchema, type RigChoice } from '~/domain/rig';
import {
  MAX_AVERAGE_KMH,
  MAX_SESSION_LENGTH,
  overlaps,
  sessionEntrySchema,
  TYPED_DISTANCE_KM,
  type SessionEntry,
} from '~/domain/session';
import { HOUR, MINUTE, nextClockTime } from '~/domain/time';
import { typedWind, windText, type SpeedUnit } from '~/domain/units';

const EARLIEST = Date.UTC(2000, 0, 2);

interface Typed extends Pick<SessionEntry, 'spotId' | 'start' | 'end' | 'rating' | 'isPrivate'> {
  choice: RigChoice;
  wind: string;
  distance: string;
}

export function typedFrom(entry: SessionEntry, unit: SpeedUnit): Typed {
  const { spotId, start, end, rating, isPrivate, discipline, rig } = entry;
  return {
    spotId,
    start,
    end,
    rating,
    isPrivate,
    choice: { discipline, rig },
    wind: windText(entry.typedWindKn, unit),
    distance: String(entry.typedDistanceKm ?? ''),
  };
}

interface Surroundings {
  unit: SpeedUnit;
  others: readonly SessionEntry[];
  now(): number;
  zoneOf(spotId: string | null): string;
}

function faultInTimes(entry: SessionEntry, { others, now }: Surroundings): string | undefined {
  if (entry.end - entry.start > MAX_SESSION_LENGTH)
    return `End within ${MAX_SESSION_LENGTH / HOUR} hours after the start`;
  if (entry.end > now() + MINUTE) return 'A session cannot end in the future';
  if (entry.start < EARLIEST) return 'Pick a date after 2000';
  if (others.some(other => other.id !== entry.id && overlaps(other, entry)))
    return 'You already have a session at this time';
}

export function sessionFormSchema(
  before: SessionEntry,
  surroundings: Surroundings,
): z.ZodType<SessionEntry, Typed> {
  return sessionEntrySchema
    .pick({ spotId: true, start: true, end: true, rating: true, isPrivate: true })
    .extend({
      choice: rigChoiceSchema,
      wind: orBlank(typedWind(surroundings.unit, before.typedWindKn)),
      distance: orBlank(typedNumber('a distance', TYPED_DISTANCE_KM, 'km')),
    })
    .transform(({ choice, wind, distance, ...typed }, context) => {
      const moved = typed.start !== before.start || typed.end !== before.end;
      const end = moved
        ? nextClockTime(typed.start, typed.end, surroundings.zoneOf(typed.spotId))
        : typed.end;
      // Changes of rig belong to the outing as it was ridden, not to another day or discipline.
      const sameOuting =
        choice.discipline === before.discipline && overlaps(before, { start: typed.start, end });
      const entry: SessionEntry = {
        ...before,
        ...typed,
        ...choice,
        ...(!sameOuting && { earlierRigs: [], rigChangedAt: null }),
        end,
        gearIds: gearIdsOf(choice.rig),
        typedWindKn: wind,
        typedDistanceKm: distance,
      };

      const fault =
        moved || !surroundings.others.some(({ id }) => id === before.id)
          ? faultInTimes(entry, surroundings)
          : undefined;
      const farthest = (MAX_AVERAGE_KMH * (end - entry.start)) / HOUR;
      if (fault) context.addIssue({ code: 'custom', path: ['end'], message: fault });
      if (distance && distance > farthest)
        context.addIssue({
          code: 'custom',
          path: ['distance'],
          message: `At most ${roundTo(farthest, 1)} km fits in this time`,
        });
      return entry;
    });
}
