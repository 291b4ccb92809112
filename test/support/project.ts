import '~/dev/runner/environment';
import { randomUUID } from 'node:crypto';
import chunk from 'lodash/chunk';
import once from 'lodash/once';
import { PROJECT_ID } from '~/dev/addresses';
import { withoutId } from '~/domain/id';
import { openProject } from '~/scripts/project';
import { buildProfile } from './builders';

/** The project that the app and the Functions emulator use. */
export const getAppProject = once(() => openProject(PROJECT_ID));

export async function putDocuments(db, collection, ...items) {
  for (const some of chunk(items.flat(), 500)) {
    const batch = db.batch();
    for (const item of some) batch.set(db.doc(`${collection}/${item.id}`), withoutId(item));
    await batch.commit();
  }
}

export const listDocuments = async (db, collection) =>
  (await db.collection(collection).get()).docs.map(doc => ({ id: doc.id, ...doc.data() }));

export const getDocument = async (db, path) => (await db.doc(path).get()).data();

/** An account that the test credential for its id signs in to. A null profile leaves onboarding to do. */
export async function createAccount(profile = {}, claims = {}) {
  const { auth, db } = getAppProject();
  const id = `rider-${randomUUID()}`;
  await auth.importUsers([
    { uid: id, customClaims: claims, providerData: [{ providerId: 'google.com', uid: id }] },
  ]);
  if (profile) await putDocuments(db, 'users', { id, ...buildProfile(profile) });
  return id;
}
