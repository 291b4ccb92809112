import pick from 'lodash/pick';
import range from 'lodash/range';
import times from 'lodash/times';
import { DAY, HOUR, MINUTE, SECOND } from '~/domain/time';
import { runTenMinuteJob } from '~/functions/src/schedules';
import { onSessionWritten } from '~/functions/src/session/onSessionWritten';
import { buildPlan, buildProfile } from '../support/builders';
import { getDocument, listDocuments, putDocuments } from '../support/project';
import { createTestServer, TEST_NOW } from '../support/testServer';

let server;

beforeEach(async () => {
  server = await createTestServer();
  await putDocuments(server.db, 'plans', buildPlan({ id: 'plan', startsAt: TEST_NOW + HOUR }));
});

const postMessage = (id, text = 'Hello') =>
  server.callAs('ana', 'sendMessage', { id, spotId: 'bay', text });
const listMessages = () => listDocuments(server.db, 'spots/bay/messages');
const setJoined = (userId, isJoining) =>
  server.callAs(userId, 'joinPlan', { planId: 'plan', isJoining });
const readPlan = () => getDocument(server.db, 'plans/plan');

describe('chat', () => {
  test('30 concurrent messages leave exactly 10', async () => {
    await Promise.all(times(30, index => postMessage(`m${index}`)));
    expect(await listMessages()).toHaveLength(10);
  });

  test.each([
    [59, TEST_NOW + MINUTE],
    [60, null],
  ])('the 11th message after %d s has retryAt %s', async (seconds, retryAt) => {
    for (const index of range(10)) await postMessage(`m${index}`);
    server.clock.now += seconds * SECOND;
    expect(await postMessage('m10')).toEqual({ retryAt });
  });

  test("a reused id does not overwrite another user's message", async () => {
    await postMessage('m1');
    await server.callAs('ben', 'sendMessage', { id: 'm1', spotId: 'bay', text: 'Replaced' });
    expect(await listMessages()).toMatchObject([{ userId: 'ana', text: 'Hello' }]);
  });

  test('a message over 1,000 characters is rejected', async () => {
    await expect(postMessage('m1', 'x'.repeat(1001))).rejects.toThrow('1,000 characters');
  });
});

describe('plans', () => {
  test('20 concurrent joins are all stored', async () => {
    const userIds = times(20, index => `user-${index}`).sort();
    await putDocuments(
      server.db,
      'users',
      userIds.map(id => buildProfile({ id })),
    );
    await Promise.all(userIds.map(id => setJoined(id, true)));
    expect((await readPlan()).joinerIds.sort()).toEqual(userIds);
  });

  test('leaving removes the id and the name', async () => {
    await setJoined('ben', true);
    await setJoined('ben', false);
    expect(pick(await readPlan(), 'joinerIds', 'joinerNames')).toEqual({
      joinerIds: [],
      joinerNames: {},
    });
  });

  test('a past plan cannot be joined', async () => {
    server.clock.now += DAY;
    await expect(setJoined('ben', true)).rejects.toThrow('over or was cancelled');
  });

  test('the schedule marks a plan as past', async () => {
    server.clock.now += DAY;
    await runTenMinuteJob(server);
    expect((await readPlan()).state).toBe('past');
  });
});

describe('moderation', () => {
  const target = { kind: 'message', id: 'm1', spotId: 'bay' };

  test('reporting a message twice stores one report with its text', async () => {
    await postMessage('m1');
    await server.callAs('ben', 'reportContent', { target, reason: 'spam' });
    await server.callAs('ben', 'reportContent', { target, reason: 'spam' });
    expect(await listDocuments(server.db, 'reports')).toMatchObject([
      { excerpt: 'Hello', authorName: 'Ana', status: 'open' },
    ]);
  });

  test.each([
    [['remove'], 0],
    [['remove', 'restore'], 6],
  ])('after %j a session has %d leaderboard rows', async (actions, expectedCount) => {
    const { id } = await server.logSession();
    for (const action of actions) {
      await server.callAs('moderator', 'moderateContent', {
        target: { kind: 'session', id },
        action,
      });
      await onSessionWritten(server, 'ana', id);
    }
    expect(await listDocuments(server.db, 'leaderboardRows')).toHaveLength(expectedCount);
  });
});
