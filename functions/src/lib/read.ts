import type { DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import type { z } from 'zod';
import { profileSchema, type Profile } from '~/domain/profile';
import { Refusal } from '~/domain/refusal';

/** The document with its id, or null if it is missing or does not fit its schema. */
export function parseDoc<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): T | null {
  if (!snapshot.exists) return null;
  const result = schema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (!result.success) warn(`Ignoring malformed ${snapshot.ref.path}`, result.error.issues);
  return result.data ?? null;
}

export async function readDoc<T>(
  db: Firestore,
  path: string,
  schema: z.ZodType<T>,
): Promise<T | null> {
  return parseDoc(await db.doc(path).get(), schema);
}

/** Those of the documents that exist, in one request. */
export async function readDocs<T>(
  db: Firestore,
  paths: string[],
  schema: z.ZodType<T>,
): Promise<T[]> {
  const snapshots = paths.length ? await db.getAll(...paths.map(path => db.doc(path))) : [];
  return snapshots.flatMap(snapshot => parseDoc(snapshot, schema) ?? []);
}

export async function readQuery<T>(query: Query, schema: z.ZodType<T>): Promise<T[]> {
  return (await query.get()).docs.flatMap(snapshot => parseDoc(snapshot, schema) ?? []);
}

export async function requireProfile(db: Firestore, userId: string): Promise<Profile> {
  const profile = await readDoc(db, `users/${userId}`, profileSchema);
  if (!profile) throw new Refusal('Finish your profile first.');
  return profile;
}
