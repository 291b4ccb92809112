import type { Firestore } from 'firebase-admin/firestore';
import type { Station, StationSource } from '~/domain/wind/station';
import { decodeGzipJson, encodeGzipJson, gzipJsonSchema } from '../lib/gzipJson';
import { readDoc } from '../lib/read';

export type IndexedStation = Omit<Station, 'history'>;

/** The index holds every stored station of `source`, so that a run compares them in one read. */
export async function readStationIndex(
  db: Firestore,
  source: StationSource,
): Promise<IndexedStation[]> {
  const stored = await readDoc(db, `jobState/${source}Stations`, gzipJsonSchema);
  return stored ? decodeGzipJson(stored) : [];
}

export async function writeStationIndex(
  db: Firestore,
  source: StationSource,
  stations: IndexedStation[],
): Promise<void> {
  await db.doc(`jobState/${source}Stations`).set(encodeGzipJson(stations));
}
