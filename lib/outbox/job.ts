import type { Firestore } from 'firebase/firestore';
import type { z } from 'zod';
import type { Call } from '../call';
import type { Clock } from '../clock';

/** A signed-in rider's way to the server. */
export interface Link {
  userId: string;
  db: Firestore;
  call: Call;
  clock: Clock;
}

/** Order is kept within a lane. `social` waits for `outing`, so "I'm back" goes before any chat. */
export const LANES = ['outing', 'social', 'check'] as const;

/** A kind of write that waits on the phone until it can be sent. */
export interface Job<P = unknown> {
  /** Stored with each item, so it never changes. */
  kind: string;
  schema: z.ZodType<P>;
  lane: (typeof LANES)[number];
  /** Gives up after 24 hours. */
  lapses?: boolean;
  /** What the item is, with what the rider typed. */
  describe(payload: P): string;
  /** Must be safe to repeat: a reply can be lost. Text that it returns is kept for the rider. */
  send(link: Link, payload: P): Promise<string | void>;
}

/** Thrown by a job that knows when it can next be tried. */
export class NotYet extends Error {
  constructor(
    readonly until: number,
    message = '',
  ) {
    super(message);
  }
}
