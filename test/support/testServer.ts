import '~/dev/runner/environment';
import { randomUUID } from 'node:crypto';
import { json } from 'express';
import { deleteApp, getApp } from 'firebase-admin/app';
import { createGarminRoutes } from '~/dev/server/garminRoutes';
import { getLocalGarminSettings, getLocalWeatherSettings } from '~/dev/server/localSettings';
import { createWeatherRoutes } from '~/dev/server/weatherRoutes';
import { withoutId } from '~/domain/id';
import { HOUR } from '~/domain/time';
import { createFunctions } from '~/functions/src/createFunctions';
import { createGarminClient } from '~/functions/src/garmin/garminClient';
import { onSessionWritten } from '~/functions/src/session/onSessionWritten';
import { editSpots } from '~/functions/src/spot/catalogue';
import { createWeatherProviders } from '~/functions/src/weather/providers/weatherProviders';
import { openProject } from '~/scripts/project';
import { buildProfile, buildSession, buildSpot } from './builders';
import { startHttpServer } from './httpServer';
import { findMissingIndexes } from './indexes';
import { getDocument, putDocuments } from './project';

/** Noon in Madrid. */
export const TEST_NOW = Date.UTC(2027, 0, 7, 11);
export const BAY = buildSpot();
export const COVE = buildSpot({ id: 'cove', name: 'Test Cove', lon: -6.6 });

const projectIds = [];

afterEach(async () => {
  for (const projectId of projectIds.splice(0)) {
    await deleteApp(getApp(projectId));
    expect(await findMissingIndexes(projectId)).toEqual([]);
  }
});

/**
 * Creates a server on an empty emulator project, where no triggers run, with the users `ana`, `ben`
 * and `moderator`. The real adapters call local stand-ins, whose state the result exposes.
 */
export async function createTestServer({ spots = [BAY, COVE], weatherSettings = {} } = {}) {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  projectIds.push(projectId);
  const clock = { now: TEST_NOW };
  const overrides = new Map();
  const garminState = { accounts: [], isDown: false };
  /** Request handlers by path, which replace the stand-in's response. */
  const faults = {};
  const baseUrl = await startHttpServer(
    (request, response, next) => (request.path in faults ? faults[request.path](response) : next()),
    createWeatherRoutes({ now: () => clock.now, stationPositions: [BAY], overrides }),
    createGarminRoutes(garminState),
    json({ limit: '30mb' }),
    (request, response) => functions.garminWebhook(request, response),
  );
  const server = {
    ...openProject(projectId),
    now: () => clock.now,
    weather: createWeatherProviders({ ...getLocalWeatherSettings(baseUrl), ...weatherSettings }),
    pushSender: { send: jest.fn(async pushes => pushes.map(() => 'sent')) },
    garmin: createGarminClient(getLocalGarminSettings(baseUrl)),
  };
  const functions = createFunctions(() => server);
  const { db } = server;
  await editSpots(db, () => spots);
  await putDocuments(
    db,
    'users',
    buildProfile({ id: 'ana' }),
    buildProfile({ id: 'ben', displayName: 'Ben' }),
    buildProfile({ id: 'moderator', displayName: 'Mo', isModerator: true }),
  );

  return {
    ...server,
    baseUrl,
    clock,
    overrides,
    garminState,
    faults,
    functions,
    callAs: (uid, name, data = {}) =>
      functions[name].run({
        data,
        auth: uid && { uid, token: { moderator: uid === 'moderator' } },
      }),
    getSentPushes: () => server.pushSender.send.mock.calls.flat(2),
    /** Writes a session as the app does, and runs the triggers for that write and the server's own. */
    async logSession(fields = {}) {
      const session = buildSession({ start: clock.now - 2 * HOUR, ...fields });
      await db.doc(`sessions/${session.id}`).set(withoutId(session), { merge: true });
      await onSessionWritten(server, session.userId, session.id);
      await onSessionWritten(server, session.userId, session.id);
      return { id: session.id, ...(await getDocument(db, `sessions/${session.id}`)) };
    },
  };
}
