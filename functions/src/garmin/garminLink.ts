import type { Firestore } from 'firebase-admin/firestore';
import retry from 'p-retry';
import { z } from 'zod';
import { idSchema } from '~/domain/id';
import { profileSchema, type Profile } from '~/domain/profile';
import { Refusal } from '~/domain/refusal';
import { DAY, MINUTE } from '~/domain/time';
import { commit } from '../lib/commit';
import { readQuery } from '../lib/read';
import type { Server } from '../server';
import { AccessRevokedError, type GarminClient, type GarminTokens } from './garminClient';

const EXPIRY_MARGIN_MS = 10 * MINUTE;
const REFRESH_LEASE_MS = MINUTE;
/** Refresh tokens expire after about 90 days. */
const IDLE_REFRESH_MS = 30 * DAY;

/** `garminLinks/{hashToId(garminUserId)}`. */
export const garminLinkSchema = z.object({
  id: idSchema,
  /** Null after a disconnect, until Garmin has confirmed the deregistration. */
  userId: idSchema.nullable(),
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresAt: z.number(),
  refreshLeaseUntil: z.number().default(0),
});
export type GarminLink = z.infer<typeof garminLinkSchema>;

export function requireGarmin({ garmin }: Server): GarminClient {
  if (!garmin)
    throw new Refusal(
      'Garmin sync is not available yet. You can import your watch’s files instead.',
    );
  return garmin;
}

export function findLinks(db: Firestore, userId: string | null): Promise<GarminLink[]> {
  return readQuery(db.collection('garminLinks').where('userId', '==', userId), garminLinkSchema);
}

/** Does nothing if the profile has been deleted. */
export function updateGarminStatus(
  db: Firestore,
  userId: string,
  fields: Partial<Pick<Profile, 'garminLinked' | 'garminStatus'>>,
): Promise<void> {
  return commit(db, async change => {
    if (await change.read(`users/${userId}`, profileSchema))
      change.write(`users/${userId}`, fields);
  });
}

export function markRevoked(db: Firestore, userId: string): Promise<void> {
  return updateGarminStatus(db, userId, { garminLinked: false, garminStatus: 'revoked' });
}

/** A refresh invalidates the refresh token, so a lease lets one caller refresh while the others poll. */
export async function getAccessToken(server: Server, linkId: string): Promise<string> {
  const { db, now } = server;
  const path = `garminLinks/${linkId}`;
  const acquireLink = (): Promise<GarminLink & { needsRefresh: boolean }> =>
    commit(db, async change => {
      const link = await change.read(path, garminLinkSchema);
      if (!link) throw new AccessRevokedError(`${path} does not exist`);
      const needsRefresh = link.expiresAt - EXPIRY_MARGIN_MS <= now();
      if (needsRefresh && link.refreshLeaseUntil > now())
        throw new Error(`Refresh lease of ${path} is held until ${link.refreshLeaseUntil}`);
      if (needsRefresh) change.write(path, { refreshLeaseUntil: now() + REFRESH_LEASE_MS });
      return { ...link, needsRefresh };
    });

  const link = await retry(acquireLink, {
    retries: 5,
    minTimeout: 200,
    shouldRetry: ({ error }) => !(error instanceof AccessRevokedError),
  });
  if (!link.needsRefresh) return link.accessToken;
  let tokens: GarminTokens | undefined;
  try {
    tokens = await requireGarmin(server).refreshTokens(link.refreshToken, now());
    return tokens.accessToken;
  } finally {
    await db.doc(path).update({ ...tokens, refreshLeaseUntil: 0 });
  }
}

export async function refreshIdleTokens(server: Server): Promise<void> {
  const { db, now } = server;
  const links = await readQuery(
    db
      .collection('garminLinks')
      .where('issuedAt', '<', now() - IDLE_REFRESH_MS)
      .limit(50),
    garminLinkSchema,
  );
  for (const { id, userId } of links) {
    try {
      await getAccessToken(server, id);
    } catch (error) {
      if (!(error instanceof AccessRevokedError)) throw error;
      if (userId) await markRevoked(db, userId);
      await db.doc(`garminLinks/${id}`).delete();
    }
  }
}
