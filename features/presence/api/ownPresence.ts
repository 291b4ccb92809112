import {
  doc,
  getDocFromServer,
  updateDoc,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';
import { presenceSchema, type Presence } from '~/domain/presence';
import { isDenied } from '~/lib/errors';
import { withId } from '~/lib/live/source';

export const presenceRef = (db: Firestore, id: string): DocumentReference =>
  doc(db, 'livePresence', id);
export const pointerRef = (db: Firestore, userId: string): DocumentReference =>
  doc(db, 'presencePointers', userId);

export async function readOwnPresence(db: Firestore, id: string): Promise<Presence | null> {
  return presenceSchema.nullable().parse(withId(await getDocFromServer(presenceRef(db, id))));
}

/** A queued step has nothing left to do if its presence has ended, or was never sent. */
export async function updateIfOpen(
  db: Firestore,
  id: string,
  fields: Partial<Presence>,
): Promise<void> {
  try {
    await updateDoc(presenceRef(db, id), fields);
  } catch (error) {
    if (!isDenied(error) || (await readOwnPresence(db, id))?.endedAt === null) throw error;
  }
}
