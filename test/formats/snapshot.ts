import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import format1 from './format1.json';

export const SNAPSHOT_TIME = format1.takenAt;
export const SNAPSHOT_PHONE_STORAGE = format1.phoneStorage;

/** Firestore documents by path, with their `id`. The file stores bytes as base64. */
export const SNAPSHOT_DOCUMENTS = mapValues(format1.documents, (fields, path) => ({
  ...fields,
  id: path.split('/').at(-1),
  ...(fields.gzip && { gzip: Buffer.from(fields.gzip, 'base64') }),
}));

export function getSnapshotCollection(collectionPath) {
  return Object.values(
    pickBy(SNAPSHOT_DOCUMENTS, ({ id }, path) => path === `${collectionPath}/${id}`),
  );
}
