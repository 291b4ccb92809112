import uniqueId from 'lodash/uniqueId';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Refusal } from '~/domain/refusal';
import type { Storage } from '../storage';
import type { Job, Link } from './job';
import { loadItems, saveItems, type OutboxItem } from './stored';

/** About 1 MB at the worst, inside Android's 2 MB for one value. */
const MAX_ITEMS = 300;

export interface Outbox {
  items: StoreApi<OutboxItem[]>;
  /** Resolves once the item is safe on the phone, with its id. */
  add<P>(job: Job<P>, payload: P): Promise<string>;
  patch(id: string, fields: Partial<OutboxItem>): Promise<void>;
  remove(id: string): Promise<void>;
  /** Puts a failed item at the back of the queue. */
  requeue(id: string): Promise<void>;
  /** Any other change. Changes run one at a time, and show only once they are stored. */
  change(edit: (items: OutboxItem[]) => OutboxItem[]): Promise<void>;
}

export function itemsOf<P>(items: readonly OutboxItem[], job: Job<P>): OutboxItem<P>[] {
  return items.filter((item): item is OutboxItem<P> => item.kind === job.kind);
}

export function createOutbox(
  storage: Storage,
  { userId, clock }: Pick<Link, 'userId' | 'clock'>,
): Outbox {
  const items = createStore<OutboxItem[]>(() => []);
  let loaded = false;
  let last: Promise<unknown> = Promise.resolve();

  const change: Outbox['change'] = edit => {
    const done = last.then(async () => {
      const before = loaded ? items.getState() : await loadItems(storage, userId);
      const after = edit(before);
      if (after !== before) await saveItems(storage, userId, after);
      loaded = true;
      items.setState(after, true);
    });
    last = done.catch(() => undefined);
    return done;
  };

  return {
    items,
    change,
    async add(job, payload) {
      const queuedAt = clock.now();
      const item: OutboxItem = {
        id: uniqueId(`${queuedAt}-`),
        kind: job.kind,
        payload: job.schema.parse(payload),
        queuedAt,
        status: 'pending',
        tried: false,
      };
      await change(list => {
        if (list.length >= MAX_ITEMS)
          throw new Refusal(
            `${MAX_ITEMS} changes are waiting to be sent. Connect, then try again.`,
          );
        return [...list, item];
      });
      return item.id;
    },
    patch: (id, fields) =>
      change(list => list.map(item => (item.id === id ? { ...item, ...fields } : item))),
    remove: id => change(list => list.filter(item => item.id !== id)),
    requeue: id =>
      change(list => [
        ...list.filter(item => item.id !== id),
        ...list
          .filter(item => item.id === id)
          .map((item): OutboxItem => ({
            ...item,
            status: 'pending',
            message: undefined,
            queuedAt: clock.now(),
          })),
      ]),
  };
}
