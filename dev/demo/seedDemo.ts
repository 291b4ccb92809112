import { withoutId } from '~/domain/id';
import { newPresence } from '~/domain/presence';
import type { Profile } from '~/domain/profile';
import { changeRig } from '~/domain/rigChange';
import { MINUTE } from '~/domain/time';
import { syncRider } from '~/functions/src/logbook/syncRider';
import type { Server } from '~/functions/src/server';
import { confirmSpot } from '~/functions/src/spot/confirmSpot';
import { requireSpot } from '~/functions/src/spot/findSpot';
import { withoutTriggers } from '../runner/withoutTriggers';
import { demoQuiver, demoRig, demoSessions } from './logbook';
import { DEMO_CROWD, DEMO_LOGINS, DEMO_SPOTS, type DemoRider } from './riders';

type Project = Pick<Server, 'db' | 'auth'>;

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

async function addRider(
  { db, auth }: Project,
  rider: DemoRider,
  sessionCount: number,
  now: number,
): Promise<void> {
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
  await syncRider(
    db,
    id,
    sessions.map(session => session.id),
  );
  for (const spotId of Object.values(DEMO_SPOTS))
    await confirmSpot(db, await requireSpot(db, spotId), discipline);
}

async function launchCrowd({ db }: Project, now: number): Promise<void> {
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
export async function seedDemo(project: Project): Promise<void> {
  const now = Date.now();
  await withoutTriggers(async () => {
    for (const rider of DEMO_LOGINS) await addRider(project, rider, 32, now);
    for (const rider of DEMO_CROWD) await addRider(project, rider, 20, now);
    await launchCrowd(project, now);
  });
}
