import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import noop from 'lodash/noop';
import { HOST, PORTS } from '~/dev/addresses';
import { removeGear, saveGear } from '~/features/gear/api/saveGear';
import { savePlan } from '~/features/plan/api/savePlan';
import { endPresence } from '~/features/presence/api/endPresence';
import { goLive } from '~/features/presence/api/goLive';
import { settleCheckIn } from '~/features/presence/api/settleCheckIn';
import { switchRig } from '~/features/presence/api/switchRig';
import { saveSession } from '~/features/session/api/saveSession';
import { createOutbox } from '~/lib/outbox/outbox';
import { startSender } from '~/lib/outbox/sender';
import { createMemoryStorage } from './memoryStorage';

setLogLevel('silent');

export function openClientDatabase(projectId, userId, port = PORTS.firestore) {
  const db = getFirestore(initializeApp({ projectId }, randomUUID()));
  connectFirestoreEmulator(db, HOST, port, { mockUserToken: { sub: userId } });
  return db;
}

/** Runs the app's outbox and Firestore jobs on the real SDK, without a UI. */
export function startOutboxClient({
  projectId,
  userId,
  port = undefined,
  storage = createMemoryStorage(),
}) {
  const link = {
    userId,
    db: openClientDatabase(projectId, userId, port),
    clock: { now: Date.now, sync: noop },
  };
  const network = { isOnline: () => true, subscribe: () => noop };
  const outbox = createOutbox(storage, link);
  const jobs = [
    saveGear,
    removeGear,
    goLive,
    switchRig,
    endPresence,
    settleCheckIn,
    saveSession,
    savePlan,
  ];
  const stopSender = startSender({ outbox, jobs, link, network, crashLog: { record: noop } });
  return {
    ...link,
    network,
    outbox,
    async waitUntilIdle() {
      await outbox.change(items => items);
      while (outbox.items.getState().some(({ status }) => status === 'pending')) await sleep(20);
    },
    stop() {
      stopSender();
      void deleteApp(link.db.app);
    },
  };
}
