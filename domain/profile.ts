import { z } from 'zod';
import { disciplineSchema } from './discipline';
import { garminStatusSchema } from './garmin';
import { idSchema } from './id';
import { instantSchema } from './time';
import { speedUnitSchema } from './units';

export const WEIGHT_KG = { min: 30, max: 200 };
export const MAX_FOLLOWED_SPOTS = 200;
export const MAX_BLOCKED_RIDERS = 500;

const NAME_LENGTH = 'Enter a name of 2 to 30 characters';

/** The part of `users/{id}` that its owner writes. */
export const profileFieldsSchema = z.object({
  displayName: z.string().trim().min(2, NAME_LENGTH).max(30, NAME_LENGTH),
  weightKg: z.number().min(WEIGHT_KG.min).max(WEIGHT_KG.max),
  disciplines: z.array(disciplineSchema).min(1, 'Pick at least one discipline'),
  homeSpotId: idSchema.nullable(),
  followedSpotIds: z.array(idSchema).max(MAX_FOLLOWED_SPOTS),
  blockedUserIds: z.array(idSchema).max(MAX_BLOCKED_RIDERS),
  units: speedUnitSchema,
  pushToken: z.string().nullable(),
  createdAt: instantSchema,
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const profileSchema = profileFieldsSchema.extend({
  id: idSchema,
  isModerator: z.boolean().default(false),
  garminLinked: z.boolean().default(false),
  garminStatus: garminStatusSchema.default('ok'),
});
export type Profile = z.infer<typeof profileSchema>;

/** The profile fields that other users may see. */
export type Author = Pick<Profile, 'id' | 'displayName'>;

export function mainDiscipline(
  profile: Pick<Profile, 'disciplines'>,
): Profile['disciplines'][number] {
  return profile.disciplines[0] ?? 'windsurf';
}
