import { QueryClient } from '@tanstack/react-query';
import type { Firestore } from 'firebase/firestore';
import throttle from 'lodash/throttle';
import { SECOND } from '~/domain/time';
import type { Clock } from '../clock';
import type { Cache } from './cache';
import type { Source } from './source';

/** Going back to a screen within this time costs no new reads. */
const LINGER = 30 * SECOND;

export interface LiveState<T> {
  /** Undefined until the cache or the server has answered. */
  data?: T;
  /** Set while `data` is not known to be current: when the server last confirmed it. */
  staleSince?: number;
  error?: Error;
}

/** Feeds TanStack Query from listeners, and from the phone's cache until they answer. */
export interface LiveStore {
  client: QueryClient;
  watch<T>(source: Source<T>): () => void;
  retry<T>(source: Source<T>): void;
  stop(): void;
}

interface Watched {
  watchers: number;
  stop(): void;
  linger?: ReturnType<typeof setTimeout>;
}

export function createLiveStore(db: Firestore, cache: Cache, clock: Clock): LiveStore {
  // The network service decides what is offline, not TanStack's own guess.
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  const watched = new Map<string, Watched>();

  function listen<T>({ key, schema, keep, ...source }: Source<T>): () => void {
    const current = (): LiveState<T> => client.getQueryData([key]) ?? {};
    const set = (state: LiveState<T>): void => void client.setQueryData([key], state);
    const save = throttle(
      (value: T) => keep && cache.write(key, { value, at: clock.now() }, keep),
      SECOND,
    );

    async function restore(): Promise<T | undefined> {
      const kept = keep && current().data === undefined && (await cache.read(key, schema));
      if (kept && current().data === undefined)
        set({ ...current(), data: kept.value, staleSince: kept.at });
      return current().data;
    }

    function stale(): void {
      const { data, staleSince } = current();
      if (data === undefined || staleSince !== undefined) return;
      set({ data, staleSince: clock.now() });
      save(data);
    }

    const unsubscribe = source.listen(
      db,
      {
        next(data) {
          set({ data });
          save(data);
        },
        stale,
        error(error) {
          stale();
          set({ ...current(), error });
        },
      },
      restore(),
    );
    return () => {
      unsubscribe();
      stale();
      set({ ...current(), error: undefined });
    };
  }

  function drop(key: string): void {
    clearTimeout(watched.get(key)?.linger);
    watched.get(key)?.stop();
    watched.delete(key);
  }

  return {
    client,
    watch(source) {
      const entry = watched.get(source.key) ?? { watchers: 0, stop: listen(source) };
      watched.set(source.key, entry);
      clearTimeout(entry.linger);
      entry.watchers += 1;
      return () => {
        entry.watchers -= 1;
        if (!entry.watchers && watched.get(source.key) === entry)
          entry.linger = setTimeout(drop, LINGER, source.key);
      };
    },
    retry(source) {
      const entry = watched.get(source.key);
      entry?.stop();
      if (entry) entry.stop = listen(source);
    },
    stop() {
      [...watched.keys()].forEach(drop);
      client.clear();
    },
  };
}
