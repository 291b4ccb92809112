import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { DAY } from '~/domain/time';
import { rebuildDerived } from '~/functions/src/logbook/rebuildDerived';
import { runTenMinuteJob } from '~/functions/src/schedules';
import { onSessionWritten } from '~/functions/src/session/onSessionWritten';
import {
  buildAlert,
  buildPlan,
  buildPresence,
  buildProfile,
  buildSession,
} from '../support/builders';
import { failCommitsAfter, readDerivedData, recomputeDerivedData } from '../support/derivedData';
import { getDocument, listDocuments, putDocuments } from '../support/project';
import { createTestServer, TEST_NOW } from '../support/testServer';

let server;

beforeEach(async () => {
  server = await createTestServer();
});

const mergeCoveIntoBay = () =>
  server.callAs('moderator', 'mergeSpots', { sourceId: 'cove', targetId: 'bay' });

test('an interrupted merge of 1,100 sessions resumes, and equals a recomputation', async () => {
  const { db } = server;
  const users = times(12, index => buildProfile({ id: `user-${index}`, weightKg: 60 + index * 3 }));
  const sessions = times(1200, index =>
    buildSession({
      userId: users[index % 12].id,
      spotId: index < 100 ? 'bay' : 'cove',
      start: TEST_NOW - (index + 1) * DAY,
      typedWindKn: 12 + (index % 17),
    }),
  );
  await putDocuments(db, 'users', users);
  await putDocuments(db, 'sessions', sessions);
  await rebuildDerived(db);

  const restoreCommits = failCommitsAfter(db, 6);
  await expect(mergeCoveIntoBay()).rejects.toThrow();
  restoreCommits();
  await runTenMinuteJob(server);

  expect(countBy(await listDocuments(db, 'sessions'), 'spotId')).toEqual({ bay: 1200 });
  expect(await readDerivedData(db)).toEqual(await recomputeDerivedData(db));
});

test.each([
  ['livePresence', buildPresence],
  ['windAlerts', buildAlert],
  ['plans', buildPlan],
])('a merge moves %s', async (collection, buildDocument) => {
  await putDocuments(server.db, collection, buildDocument({ spotId: 'cove' }));
  await mergeCoveIntoBay();
  expect(await listDocuments(server.db, collection)).toMatchObject([{ spotId: 'bay' }]);
});

test('a merge moves messages', async () => {
  await server.callAs('ana', 'sendMessage', { id: 'm1', spotId: 'cove', text: 'Hello' });
  await mergeCoveIntoBay();
  expect(
    (await server.db.collectionGroup('messages').get()).docs.map(({ ref }) => ref.path),
  ).toEqual(['spots/bay/messages/m1']);
});

test('a merge moves follows and the home spot', async () => {
  await server.db.doc('users/ana').update({ homeSpotId: 'cove', followedSpotIds: ['cove', 'bay'] });
  await mergeCoveIntoBay();
  expect(await getDocument(server.db, 'users/ana')).toMatchObject({
    homeSpotId: 'bay',
    followedSpotIds: ['bay'],
  });
});

test("a merge keeps a session's measured wind", async () => {
  const { id, measuredWinds } = await server.logSession({ spotId: 'cove' });
  await mergeCoveIntoBay();
  await onSessionWritten(server, 'ana', id);
  expect(await getDocument(server.db, `sessions/${id}`)).toMatchObject({
    spotId: 'bay',
    measuredWinds,
  });
});

test('a session that arrives later with the old id moves to the new spot', async () => {
  await mergeCoveIntoBay();
  expect((await server.logSession({ spotId: 'cove' })).spotId).toBe('bay');
});

test('a reverse merge cannot create a cycle', async () => {
  await mergeCoveIntoBay();
  await expect(
    server.callAs('moderator', 'mergeSpots', { sourceId: 'bay', targetId: 'cove' }),
  ).rejects.toThrow('Pick two different spots');
});
