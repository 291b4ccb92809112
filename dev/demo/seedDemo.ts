import { withoutId } from '~/domain/id';
import { newPresence } from '~/domain/presence';
import type { Profile } from '~/domain/profile';
import { changeRig } from '~/domain/rigChange';
import type { SessionEntry } from '~/domain/session';
import { MINUTE } from '~/domain/time';
import { analyzeTrack } from '~/domain/track/analyze';
import { syncQuiver } from '~/functions/src/gear/syncQuiver';
import { syncRider } from '~/functions/src/logbook/syncRider';
import type { Server } from '~/functions/src/server';
import { confirmSpot } from '~/functions/src/spot/confirmSpot';
import { requireSpot } from '~/functions/src/spot/findSpot';
import { importRecording } from '~/functions/src/track/importRecording';
import { withoutTriggers } from '../runner/withoutTriggers';
import { demoQuiver, demoRig, demoSessions } from './logbook';
import { DEMO_CROWD, DEMO_LOGINS, DEMO_SPOTS, type DemoRider } from './riders';
import { seedCommunity } from './seedCommunity';
import { simulateTrack } from './simulatedTrack';

const { valdevaqueros, losLances, torbole, hoodRiver } = DEMO_SPOTS;

/** For the first riders of the crowd: where, for how many minutes, and each size in turn. */
const ON_THE_WATER: [string, number, number, number?][] = [
  [valdevaqueros, 80, 5.3, 4.5],
  [valdevaqueros, 55, 9, 7],
  [valdevaqueros, 42, 5.3],
  [valdevaqueros, 12, 4],
  [losLances, 35, 9],
  [losLances, 64, 5],
  [torbole, 20, 5.3],
  [hoodRiver, 48, 9],
];

async function attachDemoTrack(
  server: Server,
  { id, userId, spotId, start, end, typedWindKn, discipline }: SessionEntry,
): Promise<void> {
  const cruisingKn = (discipline === 'wing' ? 8 : 13) + (typedWindKn ?? 0) / 2.5;
  const samples = simulateTrack(
    await requireSpot(server.db, spotId ?? ''),
    { start, end },
    cruisingKn,
  );
  const recording = { samples, description: '', deviceName: 'Simulated track' };
  await importRecording(server, {
    userId,
    externalId: id,
    source: 'manual',
    span: { start, end },
    recording,
    analysis: analyzeTrack(samples),
  });
}

async function addRider(
  server: Server,
  rider: DemoRider,
  sessionCount: number,
  trackCount: number,
): Promise<void> {
  const { db, auth } = server;
  const now = server.now();
  const { id, name: displayName, weightKg, discipline, moderator = false } = rider;
  await auth.importUsers([
    { uid: id, customClaims: { moderator }, providerData: [{ providerId: 'google.com', uid: id }] },
  ]);
  const profile: Profile = {
    id,
    displayName,
    weightKg,
    disciplines: [discipline],
    homeSpotId: valdevaqueros,
    followedSpotIds: [valdevaqueros, losLances, torbole],
    blockedUserIds: [],
    units: discipline === 'wing' ? 'ms' : 'kn',
    pushToken: null,
    createdAt: now,
    isModerator: moderator,
    garminLinked: false,
    garminStatus: 'ok',
  };
  const sessions = demoSessions(rider, sessionCount, now);
  const batch = db.batch();
  for (const [name, items] of Object.entries({
    users: [profile],
    gear: demoQuiver(rider),
    sessions,
  })) {
    for (const item of items) batch.set(db.doc(`${name}/${item.id}`), withoutId(item));
  }
  await batch.commit();
  await syncQuiver(db, id);
  for (const session of sessions.slice(0, trackCount)) await attachDemoTrack(server, session);
  await syncRider(
    db,
    id,
    sessions.map(session => session.id),
  );
  for (const spotId of Object.values(DEMO_SPOTS))
    await confirmSpot(db, await requireSpot(db, spotId), discipline);
}

async function launchCrowd({ db }: Server, now: number): Promise<void> {
  for (const [index, rider] of DEMO_CROWD.entries()) {
    const [spotId, minutes = 0, size = 0, laterSize] = ON_THE_WATER[index] ?? [];
    if (!spotId) return;
    const launch = {
      id: `${rider.id}-live`,
      spotId,
      discipline: rider.discipline,
      rig: demoRig(rider, size),
      typedWindKn: null,
    };
    const presence = newPresence(
      launch,
      { id: rider.id, displayName: rider.name },
      now - minutes * MINUTE,
    );
    const change = laterSize
      ? changeRig(presence, demoRig(rider, laterSize), null, now - (4 + index * 7) * MINUTE)
      : {};
    await db.doc(`livePresence/${presence.id}`).set(withoutId({ ...presence, ...change }));
  }
}

/** Demo riders with simulated sessions. The server's own code derives everything else from them. */
export async function seedDemo(server: Server): Promise<void> {
  await withoutTriggers(async () => {
    for (const rider of DEMO_LOGINS) await addRider(server, rider, 32, 8);
    for (const rider of DEMO_CROWD) await addRider(server, rider, 14 + (rider.weightKg % 12), 2);
    await launchCrowd(server, server.now());
    await seedCommunity(server);
  });
}
