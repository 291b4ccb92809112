import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import times from 'lodash/times';
import map from 'p-map';
import { seededRandom } from '~/dev/demo/random';
import { changeRig } from '~/domain/rigChange';
import { SECOND } from '~/domain/time';
import { saveGear } from '~/features/gear/api/saveGear';
import { savePlan } from '~/features/plan/api/savePlan';
import { endPresence } from '~/features/presence/api/endPresence';
import { goLive } from '~/features/presence/api/goLive';
import { switchRig } from '~/features/presence/api/switchRig';
import { saveSession } from '~/features/session/api/saveSession';
import { openProject } from '~/scripts/project';
import {
  buildGear,
  buildPlan,
  buildPresence,
  buildProfile,
  buildRig,
  buildSession,
} from '../support/builders';
import { startLinkProxy } from '../support/linkProxy';
import { createMemoryStorage } from '../support/memoryStorage';
import { listDocuments, putDocuments } from '../support/project';
import { startOutboxClient } from '../support/sdkClient';

const projectId = `demo-${randomUUID().slice(0, 18)}`;
const { db } = openProject(projectId);

function buildOuting(userId) {
  const presence = buildPresence({ id: userId, userId });
  const session = buildSession({ id: userId, userId });
  return [
    [saveGear, buildGear('sail', 5.3, { id: userId, userId })],
    [goLive, presence],
    [switchRig, changeRig(presence, buildRig(4.7), null, Date.now())],
    [savePlan, buildPlan({ id: userId, creatorId: userId })],
    [endPresence, { id: userId, endedAt: Date.now() }],
    [saveSession, session],
    [saveSession, { ...session, rating: 'big' }],
  ];
}

/** Queues one outing, with a seeded link fault or app restart after each step. Returns what stays queued. */
async function runOutingWithFaults(userId, seed) {
  const random = seededRandom(seed);
  const proxy = await startLinkProxy();
  const options = { projectId, userId, port: proxy.port, storage: createMemoryStorage() };
  let client = startOutboxClient(options);

  async function restartApp() {
    client.stop();
    await client.outbox.change(items => items);
    proxy.setMode('cut');
    // A request that reached the emulator before the cut completes before a real app could restart.
    await sleep(SECOND);
    proxy.setMode('pass');
    client = startOutboxClient(options);
  }

  for (const [job, payload] of buildOuting(userId)) {
    const mode = ['pass', 'pass', 'stall', 'dropResponses', 'cut'][Math.floor(random() * 5)];
    proxy.setMode(mode);
    await client.outbox.add(job, payload);
    await sleep(random() * (mode === 'pass' ? SECOND : 100));
    if (random() < 0.2) await restartApp();
  }
  await restartApp();
  await client.waitUntilIdle();
  client.stop();
  proxy.close();
  return client.outbox.items.getState();
}

test('200 seeded runs of link faults and restarts lose and duplicate nothing', async () => {
  const userIds = times(200, seed => `user-${seed}`).sort();
  await putDocuments(
    db,
    'users',
    userIds.map(id => buildProfile({ id })),
  );

  const remainingItems = await map(userIds, runOutingWithFaults, { concurrency: 40 });

  const expectOnePerUser = async (collection, fields) =>
    expect(await listDocuments(db, collection)).toMatchObject(
      userIds.map(id => ({ id, ...fields })),
    );
  expect(remainingItems.flat()).toEqual([]);
  await expectOnePerUser('gear', { size: 5.3 });
  await expectOnePerUser('livePresence', { state: 'ended', earlierRigs: [{ size: 5.3 }] });
  await expectOnePerUser('plans', { state: 'open' });
  await expectOnePerUser('sessions', { rating: 'big' });
});
