import { createHash, randomBytes } from 'node:crypto';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import isString from 'lodash/isString';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';
import type { InputOf } from '~/domain/callable';
import { finishGarminLinkContract } from '~/domain/garmin';
import { AUTHORIZED_LINK } from '~/domain/links';
import { Refusal } from '~/domain/refusal';
import { MINUTE } from '~/domain/time';
import { updateMatches } from '../lib/batch';
import { commit } from '../lib/commit';
import { hashToId } from '../lib/hashToId';
import { readDoc, requireProfile } from '../lib/read';
import type { Server } from '../server';
import type { GarminClient, GarminTokens } from './garminClient';
import { findLinks, garminLinkSchema, markRevoked, requireGarmin } from './garminLink';

const STATE_TTL_MS = 15 * MINUTE;

/** `garminAuthorizations/{userId}`: the OAuth state and PKCE verifier of a pending authorization. */
const authorizationSchema = z.object({
  state: z.string(),
  codeVerifier: z.string(),
  expiresAt: z.number(),
});

export async function startGarminLink(
  server: Server,
  _input: unknown,
  userId: string,
): Promise<{ authorizationUrl: string }> {
  const { db, now } = server;
  const { authorizeUrl, clientId, redirectUrl } = requireGarmin(server).settings;
  await requireProfile(db, userId);
  const state = randomBytes(24).toString('base64url');
  const codeVerifier = randomBytes(48).toString('base64url');
  await db
    .doc(`garminAuthorizations/${userId}`)
    .set({ state, codeVerifier, expiresAt: now() + STATE_TTL_MS });
  const parameters = new URLSearchParams({
    response_type: 'code',
    client_id: clientId,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    redirect_uri: redirectUrl,
    state,
  });
  return { authorizationUrl: `${authorizeUrl}?${parameters}` };
}

/** Forwards `code` and `state` to the app, whose authenticated call binds them to the initiating user. */
export function handleGarminCallback({ query }: Request, response: Response): void {
  const parameters = new URLSearchParams(
    pickBy({ code: query.code, state: query.state }, isString),
  );
  response.redirect(`${AUTHORIZED_LINK}?${parameters}`);
}

function consumeCodeVerifier({ db, now }: Server, userId: string, state: string): Promise<string> {
  return commit(db, async change => {
    const path = `garminAuthorizations/${userId}`;
    const pending = await change.read(path, authorizationSchema);
    if (pending?.state !== state || pending.expiresAt < now())
      throw new Refusal('This Garmin sign-in has expired. Connect again.');
    // An update, because a delete that races another delete would also succeed.
    change.write(path, { expiresAt: 0 });
    return pending.codeVerifier;
  });
}

async function requestAccess(
  garmin: GarminClient,
  code: string,
  codeVerifier: string,
  now: number,
): Promise<{ tokens: GarminTokens; linkId: string }> {
  try {
    const tokens = await garmin.exchangeCode(code, codeVerifier, now);
    if (await garmin.hasExportPermission(tokens.accessToken))
      return { tokens, linkId: hashToId(await garmin.fetchUserId(tokens.accessToken)) };
  } catch (error) {
    warn('Garmin authorization code exchange failed', error);
    throw new Refusal('Garmin did not accept the connection. Try again later.');
  }
  throw new Refusal('Rigcall needs the Activities permission. Connect again and leave it on.');
}

export async function finishGarminLink(
  server: Server,
  { code, state }: InputOf<typeof finishGarminLinkContract>,
  userId: string,
): Promise<void> {
  const { db, now } = server;
  const { tokens, linkId } = await requestAccess(
    requireGarmin(server),
    code,
    await consumeCodeVerifier(server, userId, state),
    now(),
  );
  const replacedLinks = (await findLinks(db, userId)).filter(({ id }) => id !== linkId);
  const previousOwnerId = (await readDoc(db, `garminLinks/${linkId}`, garminLinkSchema))?.userId;
  if (previousOwnerId && previousOwnerId !== userId) await markRevoked(db, previousOwnerId);

  const batch = db.batch();
  for (const { id } of replacedLinks) batch.update(db.doc(`garminLinks/${id}`), { userId: null });
  batch.set(db.doc(`garminLinks/${linkId}`), { ...tokens, userId });
  batch.update(db.doc(`users/${userId}`), { garminLinked: true, garminStatus: 'ok' });
  await batch.commit();
  await updateMatches(db.collection('garminInbox').where('userId', '==', userId), {
    nextAttemptAt: now(),
  });
}
