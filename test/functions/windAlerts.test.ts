import times from 'lodash/times';
import { DAY, HOUR, MINUTE } from '~/domain/time';
import { syncQuiver } from '~/functions/src/gear/syncQuiver';
import { runHourlyJob, runTenMinuteJob } from '~/functions/src/schedules';
import { buildAlert, buildGear } from '../support/builders';
import { getDocument, putDocuments } from '../support/project';
import { COVE, createTestServer } from '../support/testServer';

let server;

const SAIL = buildGear('sail', 4.2);
// The simulated forecast never reaches this window, so only the reading can match.
const ALERT = buildAlert({ spotId: 'cove', minKn: 29, maxKn: 35 });

function setMatchingReading() {
  server.overrides.set('cove', { ...COVE, windKn: 30, at: server.clock.now });
}

async function runJobAfter(durationMs) {
  server.clock.now += durationMs;
  setMatchingReading();
  await runTenMinuteJob(server);
}

beforeEach(async () => {
  server = await createTestServer();
  await server.db.doc('users/ana').update({ pushToken: 'android:ana' });
  await putDocuments(server.db, 'gear', SAIL);
  await syncQuiver(server.db, 'ana');
  await putDocuments(server.db, 'windAlerts', ALERT);
});

test("a matching reading sends a push with the rider's rig", async () => {
  await runJobAfter(0);
  expect(server.getSentPushes()).toEqual([
    {
      token: 'android:ana',
      spotId: 'cove',
      title: 'Test Cove: 30 kn now',
      body: expect.stringContaining('Rig your Sail 4.2'),
    },
  ]);
});

test('a push does not name deleted gear', async () => {
  await server.db.doc(`gear/${SAIL.id}`).delete();
  await syncQuiver(server.db, 'ana');
  await runJobAfter(0);
  expect(server.getSentPushes()).toMatchObject([{ body: expect.not.stringContaining('Sail 4.2') }]);
});

test('a matching forecast sends a push', async () => {
  await putDocuments(server.db, 'windAlerts', { ...ALERT, minKn: 1 });
  await runHourlyJob(server);
  await runTenMinuteJob(server);
  expect(server.getSentPushes()).toMatchObject([
    { body: expect.stringContaining('Forecast for 12:00') },
  ]);
});

test.each([
  ['the same day', HOUR, 1],
  ['the next day', DAY, 2],
])('a second match on %s', async (_, delayMs, expectedCount) => {
  await runJobAfter(0);
  await runJobAfter(delayMs);
  expect(server.getSentPushes()).toHaveLength(expectedCount);
});

test('overlapping runs send one push', async () => {
  setMatchingReading();
  await Promise.all(times(5, () => runTenMinuteJob(server)));
  expect(server.getSentPushes()).toHaveLength(1);
});

test('a failed send is repeated on the same day', async () => {
  server.pushSender.send.mockRejectedValueOnce(new Error('Gateway unavailable'));
  await runJobAfter(0);
  await runJobAfter(10 * MINUTE);
  expect(server.pushSender.send).toHaveBeenCalledTimes(2);
});

test('a dead token is removed from the profile', async () => {
  server.pushSender.send.mockResolvedValueOnce(['deadToken']);
  await runJobAfter(0);
  expect((await getDocument(server.db, 'users/ana')).pushToken).toBeNull();
});
