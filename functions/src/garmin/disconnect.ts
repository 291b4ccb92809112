import { logFailure } from '../lib/logFailure';
import type { Server } from '../server';
import { AccessRevokedError } from './garminClient';
import { findLinks, getAccessToken, requireGarmin, updateGarminStatus } from './garminLink';
import { deleteInboxItem } from './inbox';

async function deregisterLink(server: Server, linkId: string): Promise<void> {
  try {
    await requireGarmin(server).deleteRegistration(await getAccessToken(server, linkId));
  } catch (error) {
    if (!(error instanceof AccessRevokedError)) throw error;
  }
  await server.db.doc(`garminLinks/${linkId}`).delete();
}

/** Succeeds while Garmin is unreachable. `retryDeregistrations` then completes the deregistration. */
export async function disconnectGarmin(
  server: Server,
  _input: unknown,
  userId: string,
): Promise<void> {
  const { db } = server;
  const links = await findLinks(db, userId);
  for (const { id } of links) await db.doc(`garminLinks/${id}`).update({ userId: null });
  const inbox = await db.collection('garminInbox').where('userId', '==', userId).select().get();
  for (const { id } of inbox.docs) await deleteInboxItem(db, id);
  await updateGarminStatus(db, userId, { garminLinked: false, garminStatus: 'ok' });
  for (const { id } of links)
    await logFailure(`Deregistration of Garmin link ${id}`, deregisterLink(server, id));
}

export async function retryDeregistrations(server: Server): Promise<void> {
  for (const { id } of await findLinks(server.db, null)) await deregisterLink(server, id);
}
