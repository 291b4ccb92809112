import { simulateTrack } from '~/dev/demo/simulatedTrack';
import { DAY, HOUR, MINUTE } from '~/domain/time';
import { hashToId } from '~/functions/src/lib/hashToId';
import { onSessionWritten } from '~/functions/src/session/onSessionWritten';
import { formatGpx } from '~/functions/src/track/exportGpx';
import { decodeGzipBase64 } from '~/lib/gzipBase64';
import { buildPresence, buildRig } from '../support/builders';
import { getDocument, listDocuments, putDocuments } from '../support/project';
import { importSamples } from '../support/serverActions';
import { BAY, createTestServer, TEST_NOW } from '../support/testServer';
import { buildSamples, GYBE_LEGS, offsetPosition, TRACK_START } from '../support/tracks';

const samples = buildSamples(GYBE_LEGS);
let server;

beforeEach(async () => {
  server = await createTestServer();
});

const listSessions = () => listDocuments(server.db, 'sessions');

async function deleteSession(sessionId) {
  await server.db.doc(`sessions/${sessionId}`).delete();
  await onSessionWritten(server, 'ana', sessionId);
}

test.each([
  [1900, 'bay'],
  [2100, null],
])('a track that starts %d m from a spot gets spotId %s', async (northM, spotId) => {
  await importSamples(
    server,
    'ana',
    buildSamples(GYBE_LEGS, { origin: offsetPosition(BAY, 0, northM) }),
  );
  expect(await listSessions()).toMatchObject([{ spotId, source: 'manual' }]);
});

test('concurrent imports of two files of one outing create one session', async () => {
  await Promise.all([
    importSamples(server, 'ana', samples),
    importSamples(server, 'ana', samples.slice(1)),
  ]);
  expect(await listSessions()).toHaveLength(1);
});

test('an overlapping logged session gains the track and keeps its gear and rating', async () => {
  const { id } = await server.logSession({
    start: TRACK_START - MINUTE,
    rig: buildRig(6.2),
    rating: 'big',
  });
  await importSamples(server, 'ana', samples);
  expect(await listSessions()).toMatchObject([
    { id, rig: buildRig(6.2), rating: 'big', topSpeedKn: expect.closeTo(24) },
  ]);
});

test('an overlapping presence supplies the id, gear and discipline', async () => {
  const choice = { id: 'outing', discipline: 'wing', rig: buildRig(4, { discipline: 'wing' }) };
  await putDocuments(
    server.db,
    'livePresence',
    buildPresence({ ...choice, startedAt: TRACK_START - MINUTE }),
  );
  await importSamples(server, 'ana', samples);
  expect(await listSessions()).toMatchObject([choice]);
});

test('without a presence, the latest gear of the discipline is linked', async () => {
  await server.logSession({ start: TRACK_START - 2 * DAY, rig: buildRig(7) });
  await server.logSession({
    start: TRACK_START - DAY,
    discipline: 'kite',
    rig: buildRig(9, { discipline: 'kite' }),
  });
  const { sessionId } = await importSamples(server, 'ana', samples);
  expect((await getDocument(server.db, `sessions/${sessionId}`)).rig).toEqual(buildRig(7));
});

test('a recording dated in the future is rejected', async () => {
  await expect(
    importSamples(server, 'ana', buildSamples(GYBE_LEGS, { start: TEST_NOW + DAY })),
  ).rejects.toThrow('dated in the future');
});

test('deleting a session deletes its track', async () => {
  await deleteSession((await importSamples(server, 'ana', samples)).sessionId);
  expect([
    await listDocuments(server.db, 'tracks'),
    await listDocuments(server.db, 'trackPreviews'),
  ]).toEqual([[], []]);
});

test.each([
  [false, 'deleted'],
  [true, 'created'],
])('importing a deleted file with restoreDeleted %s gives %s', async (restoreDeleted, outcome) => {
  await deleteSession((await importSamples(server, 'ana', samples)).sessionId);
  expect(await importSamples(server, 'ana', samples, { restoreDeleted })).toMatchObject({
    outcome,
  });
});

test('72,000 points are exported as they were imported', async () => {
  const longTrack = simulateTrack(BAY, { start: TRACK_START, end: TRACK_START + 20 * HOUR }, 22);
  const { sessionId } = await importSamples(server, 'ana', longTrack);
  const { gzipBase64 } = await server.callAs('ana', 'exportGpx', { sessionId });
  expect(hashToId(Buffer.from(decodeGzipBase64(gzipBase64)))).toBe(
    hashToId(formatGpx(longTrack, 'Test Bay', 'windsurf')),
  );
});

test.each([
  ['exportGpx', {}],
  ['trimSession', { start: 0, end: TEST_NOW }],
])("%s rejects another user's session", async (name, input) => {
  const { sessionId } = await importSamples(server, 'ana', samples);
  await expect(server.callAs('ben', name, { sessionId, ...input })).rejects.toThrow(
    'no such session',
  );
});

describe('a 20 kn ride, a stop and a drive at 50 kn', () => {
  let sessionId;

  async function trimAndReadRankedSpeed(end) {
    await server.callAs('ana', 'trimSession', { sessionId, start: TRACK_START, end });
    await onSessionWritten(server, 'ana', sessionId);
    return (await getDocument(server.db, 'leaderboardRows/ana_all_world')).topSpeedKn.value;
  }

  beforeEach(async () => {
    ({ sessionId } = await importSamples(
      server,
      'ana',
      buildSamples([20, 0, 50].map(knots => ({ seconds: 120, knots }))),
    ));
  });

  test('ranks at 20 kn after the drive is trimmed', async () => {
    expect(await trimAndReadRankedSpeed(TRACK_START + 3 * MINUTE)).toBeCloseTo(20);
  });

  test('ranks at 50 kn after the trim is undone', async () => {
    await trimAndReadRankedSpeed(TRACK_START + 3 * MINUTE);
    expect(await trimAndReadRankedSpeed(TEST_NOW)).toBeCloseTo(50);
  });

  test('cannot be trimmed to nothing', async () => {
    await expect(trimAndReadRankedSpeed(TRACK_START)).rejects.toThrow('no track between');
  });
});
