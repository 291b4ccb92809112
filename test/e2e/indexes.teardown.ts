import { expect, test } from '@playwright/test';
import { PROJECT_ID } from '~/dev/addresses';
import { findMissingIndexes } from '../support/indexes';

test("firestore.indexes.json covers the app's queries", async () => {
  expect(await findMissingIndexes(PROJECT_ID)).toEqual([]);
});
