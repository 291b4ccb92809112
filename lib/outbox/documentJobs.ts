import { deleteDoc, doc, setDoc, type Firestore } from 'firebase/firestore';
import { z } from 'zod';
import { idSchema, withoutId } from '~/domain/id';
import type { Job } from './job';
import type { OutboxItem } from './stored';

/** Writes the owner's fields, and leaves alone whatever the server has added beside them. */
export function saveOwnFields(
  db: Firestore,
  collection: string,
  item: { id: string },
): Promise<void> {
  const fields = withoutId(item);
  return setDoc(doc(db, collection, item.id), fields, { mergeFields: Object.keys(fields) });
}

const removalSchema = z.object({ id: idSchema, name: z.string() });
export type Removal = z.infer<typeof removalSchema>;

export function removalJob(kind: string, collection: string): Job<Removal> {
  return {
    kind,
    schema: removalSchema,
    lane: 'outing',
    describe: ({ name }) => `Delete ${name}`,
    send: ({ db }, { id }) => deleteDoc(doc(db, collection, id)),
  };
}

export type WithPending<T> = T & { pending?: boolean };

export interface OwnDocuments<P, T> {
  save: Job<P>;
  remove: Job<Removal>;
  schema: z.ZodType<T>;
  order(a: T, b: T): number;
}

/** A list as it will be once the queued saves and removals have landed. */
export function withQueued<P extends { id: string }, T extends P>(
  stored: readonly T[],
  queue: readonly OutboxItem[],
  { save, remove, schema, order }: OwnDocuments<P, T>,
): WithPending<T>[] {
  const list = new Map<string, WithPending<T>>(stored.map(item => [item.id, item]));
  for (const { kind, payload } of queue) {
    if (kind === remove.kind) list.delete((payload as Removal).id);
    if (kind !== save.kind) continue;
    const fields = payload as P;
    list.set(fields.id, { ...schema.parse({ ...list.get(fields.id), ...fields }), pending: true });
  }
  return [...list.values()].sort(order);
}
