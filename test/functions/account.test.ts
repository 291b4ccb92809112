import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { propagateDisplayName } from '~/functions/src/account/propagateDisplayName';
import { processInboxItem } from '~/functions/src/garmin/inbox';
import { runTenMinuteJob } from '~/functions/src/schedules';
import { onSessionWritten } from '~/functions/src/session/onSessionWritten';
import { decodeGzipBase64 } from '~/lib/gzipBase64';
import { failCommitsAfter, readDerivedData, recomputeDerivedData } from '../support/derivedData';
import { dumpDatabase, populateAccount } from '../support/populateAccount';
import { listDocuments } from '../support/project';
import { createTestServer } from '../support/testServer';

const USER_ID = 'departing-user';
const DISPLAY_NAME = 'Departing Rider';
let server;

beforeEach(async () => {
  server = await createTestServer();
  await populateAccount(server, USER_ID, DISPLAY_NAME);
});

const requestDeletion = (confirmation = 'DELETE') =>
  server.callAs(USER_ID, 'deleteAccount', { confirmation });

async function findPathsContaining(...texts) {
  const entries = Object.entries(await dumpDatabase(server.db));
  return entries
    .filter(entry => texts.some(text => JSON.stringify(entry).includes(text)))
    .map(([path]) => path);
}

async function expectAccountDeleted() {
  expect(await findPathsContaining(USER_ID, DISPLAY_NAME)).toEqual([]);
  expect(await readDerivedData(server.db)).toEqual(await recomputeDerivedData(server.db));
  expect(server.garminState.accounts).toEqual([]);
  await expect(server.auth.getUser(USER_ID)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

test('deletion leaves neither the id nor the name', async () => {
  await requestDeletion();
  await expectAccountDeleted();
});

test.each([1, 3, 9, 15])(
  'a deletion interrupted after %d commits is completed by the schedule',
  async commitCount => {
    const restoreCommits = failCommitsAfter(server.db, commitCount);
    await requestDeletion();
    expect(await findPathsContaining(USER_ID)).toContain(`accountDeletions/${USER_ID}`);
    restoreCommits();
    await runTenMinuteJob(server);
    await expectAccountDeleted();
  },
);

test('triggers that arrive after the deletion restore nothing', async () => {
  const sessions = (await listDocuments(server.db, 'sessions')).filter(
    ({ userId }) => userId === USER_ID,
  );
  const [inboxItem] = await listDocuments(server.db, 'garminInbox');
  await requestDeletion();
  for (const { id } of sessions) await onSessionWritten(server, USER_ID, id);
  await processInboxItem(server, inboxItem.id);
  await propagateDisplayName(server.db, USER_ID);
  await expectAccountDeleted();
});

test('deletion requires the confirmation word', async () => {
  await expect(requestDeletion('yes')).rejects.toThrow('Type DELETE');
});

test('a changed name replaces the old name everywhere', async () => {
  await server.db.doc(`users/${USER_ID}`).update({ displayName: 'Renamed' });
  await propagateDisplayName(server.db, USER_ID);
  expect(await findPathsContaining(DISPLAY_NAME)).toEqual([]);
});

describe('the export', () => {
  const readExport = async () =>
    Buffer.from(
      decodeGzipBase64((await server.callAs(USER_ID, 'exportAccount')).gzipBase64),
    ).toString();

  test("has every kind of the user's documents", async () => {
    const counts = mapValues(pickBy(JSON.parse(await readExport()), Array.isArray), 'length');
    expect(counts).toEqual({
      gear: 2,
      sessions: 2,
      presences: 1,
      windAlerts: 1,
      plans: 1,
      joinedPlans: 1,
      messages: 1,
      reports: 1,
      addedSpots: 1,
    });
  });

  test('names no other user', async () => {
    expect(await readExport()).not.toMatch(/"ben"/i);
  });
});
