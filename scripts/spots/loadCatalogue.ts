import type { Firestore } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import { SPOT_SPACING_KM } from '~/domain/spot/spot';
import { countryNameOf, editSpots } from '~/functions/src/spot/catalogue';
import { readRows } from '../readRows';
import { CATALOGUE_FILE, catalogueRowSchema, type CatalogueRow } from './csv';

/**
 * Adds the places that the project lacks, and returns how many. It changes no spot that is there,
 * so merges and confirmations stand, and it skips a place where a rider has added a spot.
 */
export async function loadCatalogue(
  db: Firestore,
  rows: CatalogueRow[] = readRows(CATALOGUE_FILE, catalogueRowSchema),
): Promise<number> {
  const nameOf = memoize(countryNameOf);
  let added = 0;
  for (const batch of chunk(sortBy(rows, 'lon'), 490)) {
    const edits = await editSpots(db, ({ find, nearest }) =>
      batch
        .filter(row => !find(row.id) && !nearest(row, 1, SPOT_SPACING_KM).length)
        .map(row => ({
          ...row,
          countryName: nameOf(row.country),
          mergedInto: null,
          createdBy: 'catalogue',
        })),
    );
    added += edits.length;
  }
  return added;
}
