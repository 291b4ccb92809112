import { randomUUID } from 'node:crypto';
import { buildGarminDelivery } from '~/dev/server/garminRoutes';
import { DAY, HOUR } from '~/domain/time';
import { syncQuiver } from '~/functions/src/gear/syncQuiver';
import { syncRider } from '~/functions/src/logbook/syncRider';
import { runHourlyJob, runTenMinuteJob } from '~/functions/src/schedules';
import { onSessionWritten } from '~/functions/src/session/onSessionWritten';
import { buildAlert, buildGear, buildPlan, buildPresence, buildProfile } from './builders';
import { putDocuments } from './project';
import { importSamples, linkGarmin, postGarminWebhook } from './serverActions';
import { TEST_NOW } from './testServer';
import { buildSamples, GYBE_LEGS, TRACK_START } from './tracks';

/** Stores data of every kind for `userId`, including references to it in other users' documents. */
export async function populateAccount(server, userId, displayName) {
  const { db, callAs } = server;
  const startsAt = TEST_NOW + 2 * HOUR;
  await server.auth.createUser({ uid: userId });
  await putDocuments(
    db,
    'users',
    buildProfile({
      id: userId,
      displayName,
      homeSpotId: 'bay',
      followedSpotIds: ['bay'],
      pushToken: 'ios:token',
    }),
  );
  await putDocuments(
    db,
    'gear',
    buildGear('sail', 5.3, { userId }),
    buildGear('board', 94, { userId }),
  );
  await syncQuiver(db, userId);
  await putDocuments(
    db,
    'livePresence',
    buildPresence({ id: 'outing', userId, displayName, startedAt: TEST_NOW - HOUR }),
  );
  await putDocuments(db, 'presencePointers', { id: userId, presenceId: 'outing' });
  await putDocuments(db, 'windAlerts', buildAlert({ id: 'alert', userId, minKn: 1, maxKn: 60 }));
  await putDocuments(
    db,
    'plans',
    buildPlan({ id: 'own', startsAt, creatorId: userId, creatorName: displayName }),
    buildPlan({ id: 'joined', startsAt, creatorId: 'ben', creatorName: 'Ben' }),
  );
  await db.doc('users/ben').update({ blockedUserIds: [userId] });
  await runHourlyJob(server);

  for (const id of [userId, 'ben', 'moderator'])
    await server.logSession({ userId: id, start: TEST_NOW - DAY });
  const { sessionId } = await importSamples(server, userId, buildSamples(GYBE_LEGS));
  await onSessionWritten(server, userId, sessionId);
  await syncRider(db, userId, [sessionId]);
  await runTenMinuteJob(server);

  await callAs(userId, 'joinPlan', { planId: 'joined', isJoining: true });
  await callAs(userId, 'sendMessage', { id: 'message', spotId: 'bay', text: 'Steady at the buoy' });
  await callAs(userId, 'addSpot', {
    id: randomUUID(),
    name: 'New Beach',
    lat: 10,
    lon: 10,
    disciplines: ['kite'],
  });
  await callAs(userId, 'openSpot', { spotId: 'bay' });
  await callAs(userId, 'reportContent', { target: { kind: 'plan', id: 'joined' }, reason: 'spam' });
  await callAs('ben', 'reportContent', {
    target: { kind: 'message', id: 'message', spotId: 'bay' },
    reason: 'spam',
  });
  const garminAccount = await linkGarmin(server, userId);
  await postGarminWebhook(
    server,
    buildGarminDelivery(
      garminAccount.userId,
      1,
      buildSamples(GYBE_LEGS, { start: TRACK_START + DAY }),
    ),
  );
}

/** Returns every document in the database by path. */
export async function dumpDatabase(db) {
  const queries = [...(await db.listCollections()), db.collectionGroup('messages')];
  const snapshots = await Promise.all(queries.map(query => query.get()));
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map(doc => [doc.ref.path, doc.data()])),
  );
}
