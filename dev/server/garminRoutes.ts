import { createHash, randomUUID } from 'node:crypto';
import { Router, urlencoded } from 'express';
import pick from 'lodash/pick';
import without from 'lodash/without';
import { DAY, SECOND } from '~/domain/time';
import type { Sample } from '~/domain/track/recording';
import { EXPORT_PERMISSION } from '~/functions/src/garmin/garminClient';
import { functionUrl } from '../addresses';

interface GarminAccount {
  userId: string;
  code: string | null;
  codeChallenge: string;
  accessToken?: string;
  refreshToken?: string;
  permissions: string[];
}

export interface GarminStandInState {
  accounts: GarminAccount[];
  /** While true, every endpoint responds 503. */
  isDown: boolean;
}

function isValidGrant(account: GarminAccount, body: Record<string, string>): boolean {
  if (body.grant_type === 'refresh_token') return account.refreshToken === body.refresh_token;
  const codeChallenge = createHash('sha256')
    .update(body.code_verifier ?? '')
    .digest('base64url');
  return account.code === body.code && account.codeChallenge === codeChallenge;
}

/** A stand-in for Garmin's OAuth and user endpoints. Each authorization creates a Garmin account. */
export function createGarminRoutes(state: GarminStandInState): Router {
  return Router()
    .use('/garmin', (_, response, next) => (state.isDown ? response.sendStatus(503) : next()))
    .get('/garmin/authorize', async ({ query, headers }, response) => {
      const code = randomUUID();
      state.accounts.push({
        userId: randomUUID(),
        code,
        codeChallenge: String(query.code_challenge),
        permissions: [EXPORT_PERMISSION],
      });
      const callbackUrl = `${functionUrl('garminCallback')}?${new URLSearchParams({ code, state: String(query.state) })}`;
      if (headers.accept !== 'text/plain') return response.redirect(callbackUrl);
      // A browser cannot follow a redirect to the app's URL scheme, so it receives that URL as text.
      response
        .type('text')
        .send((await fetch(callbackUrl, { redirect: 'manual' })).headers.get('location'));
    })
    .post('/garmin/token', urlencoded(), ({ body }, response) => {
      const account = state.accounts.find(candidate => isValidGrant(candidate, body));
      if (!account) return response.status(400).json({ error: 'invalid_grant' });
      Object.assign(account, { code: null, accessToken: randomUUID(), refreshToken: randomUUID() });
      response.json({
        access_token: account.accessToken,
        refresh_token: account.refreshToken,
        expires_in: DAY / SECOND,
      });
    })
    .all('/garmin/api/user/:resource', ({ headers, method }, response) => {
      const account = state.accounts.find(
        ({ accessToken }) => headers.authorization === `Bearer ${accessToken}`,
      );
      if (!account) return response.status(401).json({ errorMessage: 'Invalid token' });
      if (method === 'DELETE') state.accounts = without(state.accounts, account);
      response.json(pick(account, 'userId', 'permissions'));
    });
}

/** Builds the body of an `activityDetails` push notification. */
export function buildGarminDelivery(
  garminUserId: string,
  activityId: number,
  samples: Sample[],
  activityType = 'WINDSURFING_V2',
): object {
  const garminSamples = samples.map(({ t, lat, lon, speedMps, heartRate }) => ({
    startTimeInSeconds: t / SECOND,
    latitudeInDegree: lat,
    longitudeInDegree: lon,
    speedMetersPerSecond: speedMps,
    heartRate,
  }));
  return {
    activityDetails: [
      {
        userId: garminUserId,
        activityId,
        summary: { activityType, deviceName: 'simulated watch' },
        samples: garminSamples,
      },
    ],
  };
}
