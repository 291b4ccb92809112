import { profileSchema } from '~/domain/profile';
import { readDocs, requireProfile } from '../lib/read';
import type { Server } from '../server';

export async function getBlockedNames(
  { db }: Server,
  _input: unknown,
  userId: string,
): Promise<Record<string, string>> {
  const { blockedUserIds } = await requireProfile(db, userId);
  const profiles = await readDocs(
    db,
    blockedUserIds.map(id => `users/${id}`),
    profileSchema,
  );
  return Object.fromEntries(profiles.map(({ id, displayName }) => [id, displayName]));
}
