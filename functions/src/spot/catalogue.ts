import { randomInt } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import { withoutId } from '~/domain/id';
import { createCatalogue, type Catalogue } from '~/domain/spot/catalogue';
import {
  PACK_IDS,
  PACK_INDEX_PATH,
  packIdOf,
  packIndexSchema,
  packSpots,
  spotPackSchema,
  unpackSpots,
} from '~/domain/spot/pack';
import type { Spot } from '~/domain/spot/spot';
import { commit, type Change } from '../lib/commit';
import { readDoc, readDocs } from '../lib/read';

type Versions = Record<string, number>;

const loaded = new WeakMap<Firestore, { versions: Versions; catalogue: Catalogue }>();

async function catalogueAt(db: Firestore, versions: Versions = {}): Promise<Catalogue> {
  const kept = loaded.get(db);
  if (kept && isEqual(kept.versions, versions)) return kept.catalogue;
  const packs = await readDocs(
    db,
    PACK_IDS.map(id => `spotPacks/${id}`),
    spotPackSchema,
  );
  const catalogue = createCatalogue(packs.flatMap(({ rows }) => unpackSpots(rows)));
  loaded.set(db, { versions, catalogue });
  return catalogue;
}

/** Every spot. A warm instance pays one read for it. */
export async function readCatalogue(db: Firestore): Promise<Catalogue> {
  return catalogueAt(db, (await readDoc(db, PACK_INDEX_PATH, packIndexSchema))?.versions);
}

/** A new spot names who added it. A changed one does not. */
export type SpotEdit = Spot & { createdBy?: string };

/**
 * The one way to write spots: each document and its map pack change together. Every edit rewrites
 * the pack index, so of two at once the second is decided again, with the first in view.
 */
export function editSpots(
  db: Firestore,
  decide: (catalogue: Catalogue, change: Change) => SpotEdit[] | Promise<SpotEdit[]>,
): Promise<SpotEdit[]> {
  return commit(db, async change => {
    const versions = { ...(await change.read(PACK_INDEX_PATH, packIndexSchema))?.versions };
    const catalogue = await catalogueAt(db, { ...versions });
    const edits = await decide(catalogue, change);
    if (!edits.length) return edits;

    for (const spot of edits)
      change.merge(`spots/${spot.id}`, {
        ...withoutId(spot),
        status: spot.mergedInto ? 'merged' : 'active',
      });
    const listed = new Map([...catalogue.listed, ...edits].map(spot => [spot.id, spot]));
    const packs = groupBy([...listed.values()], packIdOf);
    for (const packId of new Set(edits.map(packIdOf))) {
      const version = randomInt(2 ** 40);
      versions[packId] = version;
      change.write(`spotPacks/${packId}`, { version, rows: packSpots(packs[packId] ?? []) });
    }
    change.write(PACK_INDEX_PATH, { versions });
    return edits;
  });
}

export function countryNameOf(code: string): string {
  return (code && new Intl.DisplayNames('en', { type: 'region' }).of(code)) || '';
}
