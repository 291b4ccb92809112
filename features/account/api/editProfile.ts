import { arrayRemove, arrayUnion, doc, updateDoc } from 'firebase/firestore';
import union from 'lodash/union';
import without from 'lodash/without';
import { z } from 'zod';
import { idSchema } from '~/domain/id';
import { profileFieldsSchema, type Profile } from '~/domain/profile';
import type { Job } from '~/lib/outbox/job';

const editSchema = z.object({
  what: z.string(),
  fields: profileFieldsSchema.partial().optional(),
  /** Lists change one id at a time, so that two phones do not undo each other. */
  toggle: z
    .object({ list: z.enum(['followedSpotIds', 'blockedUserIds']), id: idSchema, on: z.boolean() })
    .optional(),
});
export type ProfileEdit = z.infer<typeof editSchema>;

export const editProfile: Job<ProfileEdit> = {
  kind: 'editProfile',
  schema: editSchema,
  lane: 'outing',
  describe: ({ what }) => what,
  send: ({ db, userId }, { fields, toggle }) =>
    updateDoc(doc(db, 'users', userId), {
      ...fields,
      ...(toggle && { [toggle.list]: (toggle.on ? arrayUnion : arrayRemove)(toggle.id) }),
    }),
};

export function withEdit(profile: Profile, { fields, toggle }: ProfileEdit): Profile {
  if (!toggle) return { ...profile, ...fields };
  const { list, id, on } = toggle;
  return {
    ...profile,
    ...fields,
    [list]: on ? union(profile[list], [id]) : without(profile[list], id),
  };
}
