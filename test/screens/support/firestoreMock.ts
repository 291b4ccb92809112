import compact from 'lodash/compact';
import noop from 'lodash/noop';
import { getSnapshotCollection, SNAPSHOT_DOCUMENTS } from '../../formats/snapshot';

const metadata = { fromCache: false };

function toDocumentSnapshot(fields) {
  return { id: fields?.id, metadata, exists: () => fields !== undefined, data: () => fields };
}

function readSnapshot({ path, isCollection, filters = [] }) {
  if (!isCollection) return toDocumentSnapshot(SNAPSHOT_DOCUMENTS[path]);
  const docs = getSnapshotCollection(path)
    .filter(fields => filters.every(matches => matches(fields)))
    .map(toDocumentSnapshot);
  return { docs, metadata, docChanges: () => docs.map(doc => ({ type: 'added', doc })) };
}

/** Serves the stored-format snapshot. Of the query constraints it applies equality filters only. */
export const firestoreMock = {
  initializeFirestore: noop,
  orderBy: noop,
  limit: noop,
  doc: (_, ...segments) => ({ path: segments.join('/') }),
  collection: (_, ...segments) => ({ path: segments.join('/'), isCollection: true }),
  where: (field, operator, value) => fields => operator !== '==' || fields[field] === value,
  query: (base, ...constraints) => ({
    ...base,
    filters: compact([...(base.filters ?? []), ...constraints]),
  }),
  getDocFromServer: async ref => readSnapshot(ref),
  getCountFromServer: async () => ({ data: () => ({ count: 0 }) }),
  updateDoc: jest.fn(),
  onSnapshot(ref, _options, onNext) {
    const timer = setTimeout(() => onNext(readSnapshot(ref)));
    return () => clearTimeout(timer);
  },
};
