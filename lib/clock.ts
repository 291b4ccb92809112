import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { SECOND } from '~/domain/time';
import { readStored, type Storage } from './storage';

const KEY = 'clock-offset';
const TRIES = 3;

/** The server's time, so that a phone with a wrong clock sees what everyone else sees. */
export interface Clock {
  /** Never ahead of the server: once a deadline has passed here, it has passed there. */
  now(): number;
  /** Asks the server. Keeps the last known offset if it cannot. */
  sync(): Promise<void>;
  subscribe(onChange: () => void): () => void;
}

export function createClock(storage: Storage, askServer: () => Promise<number>): Clock {
  const offset = createStore<number>(() => 0);
  const restored = readStored(storage, KEY, z.number()).then(kept => offset.setState(kept ?? 0));

  async function measure(): Promise<void> {
    await restored;
    for (let tries = 0; tries < TRIES; tries++) {
      const askedAt = Date.now();
      const serverTime = await askServer();
      // The true offset lies between these. A slow reply leaves a known one that fits alone.
      const [least, most] = [serverTime - Date.now(), serverTime - askedAt];
      const exact = most - least < SECOND;
      offset.setState(known => (exact || known < least || known > most ? least : known));
      await storage.setItem(KEY, String(offset.getState()));
      if (exact) return;
    }
  }

  return {
    now: () => Date.now() + offset.getState(),
    sync: () => measure().catch(() => undefined),
    subscribe: offset.subscribe,
  };
}
