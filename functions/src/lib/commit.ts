import { GrpcStatus, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';
import retry from 'p-retry';
import type { z } from 'zod';
import { parseDoc } from './read';

/** A batch whose writes fail if a document that it read and writes has changed since. */
export interface Change {
  read<T>(path: string, schema: z.ZodType<T>): Promise<T | null>;
  /** Null deletes. On a document that was read, fields left out stay; any other is replaced. */
  write(path: string, fields: object | null): void;
  /** Sets these fields whatever the document holds. */
  merge(path: string, fields: object): void;
}

const LOST_RACE = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

async function attempt<T>(db: Firestore, prepare: (change: Change) => Promise<T>): Promise<T> {
  const seen = new Map<string, DocumentSnapshot>();
  const batch = db.batch();
  let writes = 0;

  const result = await prepare({
    async read(path, schema) {
      const snapshot = seen.get(path) ?? (await db.doc(path).get());
      seen.set(path, snapshot);
      return parseDoc(snapshot, schema);
    },
    write(path, fields) {
      const ref = db.doc(path);
      const lastUpdateTime = seen.get(path)?.updateTime;
      if (lastUpdateTime && fields) batch.update(ref, { ...fields }, { lastUpdateTime });
      else if (lastUpdateTime) batch.delete(ref, { lastUpdateTime });
      else if (seen.has(path) && fields) batch.create(ref, fields);
      else if (seen.has(path)) return;
      else if (fields) batch.set(ref, fields);
      else batch.delete(ref);
      writes += 1;
    },
    merge(path, fields) {
      batch.set(db.doc(path), fields, { merge: true });
      writes += 1;
    },
  });
  if (writes) await batch.commit();
  return result;
}

/** Like a transaction, but with no locks: contended transactions queue up and abort, this retries. */
export function commit<T>(db: Firestore, prepare: (change: Change) => Promise<T>): Promise<T> {
  return retry(() => attempt(db, prepare), {
    retries: 40,
    minTimeout: 10,
    maxTimeout: 800,
    factor: 1.4,
    randomize: true,
    shouldRetry: ({ error }) => 'code' in error && LOST_RACE.some(code => code === error.code),
  });
}
