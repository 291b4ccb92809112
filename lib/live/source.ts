import {
  doc,
  onSnapshot,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { z } from 'zod';
import type { Keep } from './cache';

export interface Listener<T> {
  next(value: T): void;
  /** The connection is lost, so the last value is growing old. */
  stale(): void;
  error(error: Error): void;
}

/** Something to listen to. Sources with one key share one listener and one cache entry. */
export interface Source<T> {
  key: string;
  schema: z.ZodType<T>;
  /** Left out, the value is not kept on the phone. */
  keep?: Keep;
  listen(db: Firestore, listener: Listener<T>, last: Promise<T | undefined>): () => void;
}

const WITH_METADATA = { includeMetadataChanges: true };

export function withId(snapshot: DocumentSnapshot): unknown {
  return snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null;
}

/** One document, or null where there is none. */
export function docSource<T>(path: string, item: z.ZodType<T>, keep?: Keep): Source<T | null> {
  const schema = item.nullable();
  return {
    key: path,
    schema,
    keep,
    listen: (db, { next, stale, error }) =>
      onSnapshot(
        doc(db, path),
        WITH_METADATA,
        snapshot => {
          // Offline, the SDK's own cache is empty, and would pass for "no document".
          if (snapshot.metadata.fromCache) return stale();
          const result = schema.safeParse(withId(snapshot));
          return result.success ? next(result.data) : error(result.error);
        },
        error,
      ),
  };
}

/** A query's documents. One that is malformed is left out, and does not hide the others. */
export function listSource<T>(
  key: string,
  item: z.ZodType<T>,
  build: (db: Firestore) => Query,
  keep?: Keep,
): Source<T[]> {
  return {
    key,
    schema: z.array(item),
    keep,
    listen(db, { next, stale, error }) {
      const parsed = new Map<string, T | undefined>();
      return onSnapshot(
        build(db),
        WITH_METADATA,
        snapshot => {
          for (const change of snapshot.docChanges()) {
            if (change.type === 'removed') parsed.delete(change.doc.id);
            else parsed.set(change.doc.id, item.safeParse(withId(change.doc)).data);
          }
          if (snapshot.metadata.fromCache) stale();
          else next(snapshot.docs.flatMap(({ id }) => parsed.get(id) ?? []));
        },
        error,
      );
    },
  };
}
