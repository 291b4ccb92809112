import times from 'lodash/times';
import uniq from 'lodash/uniq';
import { buildGarminDelivery } from '~/dev/server/garminRoutes';
import { DAY, HOUR, MINUTE, SECOND } from '~/domain/time';
import { getAccessToken } from '~/functions/src/garmin/garminLink';
import { processInboxItem } from '~/functions/src/garmin/inbox';
import { deleteMatches, updateMatches } from '~/functions/src/lib/batch';
import { hashToId } from '~/functions/src/lib/hashToId';
import { runHourlyJob, runTenMinuteJob } from '~/functions/src/schedules';
import { buildPresence } from '../support/builders';
import { failCommitsAfter } from '../support/derivedData';
import { getDocument, listDocuments, putDocuments } from '../support/project';
import { authorizeGarmin, linkGarmin, postGarminWebhook } from '../support/serverActions';
import { createTestServer } from '../support/testServer';
import { buildSamples, GYBE_LEGS, TRACK_START } from '../support/tracks';

const samples = buildSamples(GYBE_LEGS);
let server;
let account;

beforeEach(async () => {
  server = await createTestServer();
  account = await linkGarmin(server, 'ana');
});

const listSessions = () => listDocuments(server.db, 'sessions');
const readProfile = () => getDocument(server.db, 'users/ana');
const postActivity = (type, credentials) =>
  postGarminWebhook(server, buildGarminDelivery(account.userId, 1, samples, type), credentials);

async function runInboxTriggers() {
  await Promise.all(
    (await listDocuments(server.db, 'garminInbox')).map(({ id }) => processInboxItem(server, id)),
  );
}

async function syncActivity(type) {
  await postActivity(type);
  await runInboxTriggers();
}

describe('authorization', () => {
  test('a state can be used once', async () => {
    const redirect = await authorizeGarmin(server, 'ben');
    await server.callAs('ben', 'finishGarminLink', redirect);
    await expect(server.callAs('ben', 'finishGarminLink', redirect)).rejects.toThrow('expired');
  });

  test("another user's state is rejected", async () => {
    await expect(
      server.callAs('ben', 'finishGarminLink', await authorizeGarmin(server, 'ana')),
    ).rejects.toThrow('expired');
  });

  test('concurrent callers rotate an expired token once', async () => {
    server.clock.now += 2 * DAY;
    const tokens = await Promise.all(
      times(4, () => getAccessToken(server, hashToId(account.userId))),
    );
    expect(uniq(tokens)).toEqual([account.accessToken]);
  });

  test('the hourly job rotates an idle token', async () => {
    const { refreshToken } = account;
    server.clock.now += 31 * DAY;
    await runHourlyJob(server);
    expect(account.refreshToken).not.toBe(refreshToken);
  });
});

describe('the webhook', () => {
  test.each([{ webhookSecret: 'wrong' }, { clientId: 'wrong' }])(
    'responds 401 to %j',
    async credentials => {
      expect(await postActivity('WINDSURFING', credentials)).toBe(401);
    },
  );

  test('responds 503 if the activity cannot be stored', async () => {
    failCommitsAfter(server.db, 0);
    expect(await postActivity()).toBe(503);
  });

  test.each([
    ['RUNNING', true, 0],
    ['SAILING', false, 0],
    ['SAILING', true, 1],
  ])(
    'given %s, with a presence: %s, stores %d tracks',
    async (type, hasPresence, expectedCount) => {
      if (hasPresence)
        await putDocuments(server.db, 'livePresence', buildPresence({ startedAt: TRACK_START }));
      await postActivity(type);
      expect(await listDocuments(server.db, 'tracks')).toHaveLength(expectedCount);
    },
  );

  test.each(['deregistrations', 'userPermissionsChange'])(
    'marks access as revoked after %s',
    async type => {
      await postGarminWebhook(server, { [type]: [{ userId: account.userId, permissions: [] }] });
      expect(await readProfile()).toMatchObject({ garminLinked: false, garminStatus: 'revoked' });
    },
  );
});

describe('importing', () => {
  test('acceptance 7: two simultaneous deliveries create one session at the spot', async () => {
    await Promise.all([postActivity(), postActivity()]);
    await runInboxTriggers();
    expect(await listSessions()).toMatchObject([
      { spotId: 'bay', source: 'garmin', externalId: 'garmin-1' },
    ]);
  });

  test('a deleted session stays deleted after a repeated delivery', async () => {
    await syncActivity();
    await deleteMatches(server.db.collection('sessions'));
    await syncActivity();
    expect(await listSessions()).toEqual([]);
  });

  test('an edit survives a repeated delivery', async () => {
    await syncActivity();
    await updateMatches(server.db.collection('sessions'), { spotId: 'cove' });
    await syncActivity();
    expect(await listSessions()).toMatchObject([{ spotId: 'cove' }]);
  });

  test('an activity without GPS becomes a session without a track', async () => {
    const summary = {
      activityType: 'KITEBOARDING',
      startTimeInSeconds: TRACK_START / SECOND,
      durationInSeconds: 3600,
    };
    await postGarminWebhook(server, {
      activityDetails: ['malformed', { userId: account.userId, activityId: 2, summary }],
    });
    await runInboxTriggers();
    expect(await listSessions()).toMatchObject([{ discipline: 'kite', end: TRACK_START + HOUR }]);
  });

  test('an activity is retried after an outage', async () => {
    server.garminState.isDown = true;
    await syncActivity();
    expect((await readProfile()).garminStatus).toBe('retrying');
    server.garminState.isDown = false;
    server.clock.now += 10 * MINUTE;
    await runTenMinuteJob(server);
    expect([(await readProfile()).garminStatus, (await listSessions()).length]).toEqual(['ok', 1]);
  });

  test('an activity that met a revoked token is imported after reconnecting', async () => {
    account.accessToken = 'revoked';
    await syncActivity();
    expect((await readProfile()).garminStatus).toBe('revoked');
    await linkGarmin(server, 'ana');
    await runTenMinuteJob(server);
    expect(await listSessions()).toHaveLength(1);
  });
});

test('a disconnect during an outage deregisters later', async () => {
  server.garminState.isDown = true;
  await server.callAs('ana', 'disconnectGarmin');
  server.garminState.isDown = false;
  await runTenMinuteJob(server);
  expect([server.garminState.accounts, await listDocuments(server.db, 'garminLinks')]).toEqual([
    [],
    [],
  ]);
});
