import { serverTimeContract } from '~/domain/callable';
import type { Backend } from '~/services';
import { createCall } from './call';
import { createClock } from './clock';
import { createCache, type Cache } from './live/cache';
import { createLiveStore, type LiveStore } from './live/liveStore';
import type { Link } from './outbox/job';
import { createOutbox, type Outbox } from './outbox/outbox';
import type { Storage } from './storage';

/** All that belongs to one signed-in rider. Nothing in it is shared with the next to sign in. */
export interface Rider extends Link {
  cache: Cache;
  live: LiveStore;
  outbox: Outbox;
}

export function createRider(userId: string, { db, functions }: Backend, storage: Storage): Rider {
  const call = createCall(functions);
  const clock = createClock(storage, () => call(serverTimeContract, {}));
  const cache = createCache(storage, userId);
  return {
    userId,
    db,
    call,
    clock,
    cache,
    live: createLiveStore(db, cache, clock),
    outbox: createOutbox(storage, { userId, clock }),
  };
}
