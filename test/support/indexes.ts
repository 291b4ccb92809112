import difference from 'lodash/difference';
import { HOST, PORTS } from '~/dev/addresses';
import indexConfig from '~/firestore.indexes.json';

/** Queries with equality filters only, which Firestore serves by merging single-field indexes. */
const EQUALITY_ONLY_INDEXES = [
  'reports COLLECTION target.id ASCENDING, target.kind ASCENDING',
  'reports COLLECTION target.kind ASCENDING, target.id ASCENDING',
];

function formatIndex(collectionGroup, queryScope, fields) {
  const names = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  return `${collectionGroup} ${queryScope} ${names.join(', ')}`;
}

const declaredIndexes = [
  ...EQUALITY_ONLY_INDEXES,
  ...indexConfig.indexes.map(({ collectionGroup, queryScope, fields }) =>
    formatIndex(collectionGroup, queryScope, fields),
  ),
  ...indexConfig.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(index => formatIndex(collectionGroup, index.queryScope, [{ ...index, fieldPath }])),
  ),
];

/** Returns the indexes that queries on `projectId` have used but firestore.indexes.json lacks. */
export async function findMissingIndexes(projectId) {
  const url = `http://${HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`;
  const { reports = [] } = await (await fetch(url)).json();
  const usedIndexes = reports.map(({ index }) =>
    formatIndex(
      index.name.split('/').at(-3),
      index.queryScope,
      index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    ),
  );
  return difference(usedIndexes, declaredIndexes);
}
