import type { Firestore } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { gearSchema, MAX_GEAR_COUNT } from '~/domain/gear';
import { idSchema } from '~/domain/id';
import { commit, type Change } from '../lib/commit';
import { readQuery } from '../lib/read';

/** `quivers/{userId}`: a copy of the user's gear, so that a push costs one read instead of one per item. */
export const quiverSchema = z.object({ id: idSchema, gear: z.array(gearSchema) });

/** Returns false if the stored copy was already current. */
async function updateQuiver(db: Firestore, change: Change, userId: string): Promise<boolean> {
  const path = `quivers/${userId}`;
  const stored = await change.read(path, quiverSchema);
  const query = db.collection('gear').where('userId', '==', userId).limit(MAX_GEAR_COUNT);
  const gear = await readQuery(query, gearSchema);
  if (isEqual(stored?.gear ?? [], gear)) return false;
  change.write(path, gear.length ? { gear } : null);
  return true;
}

export async function syncQuiver(db: Firestore, userId: string): Promise<void> {
  // Repeats after each write, because gear can change between the query and the commit.
  while (await commit(db, change => updateQuiver(db, change, userId)));
}
