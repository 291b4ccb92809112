import type { Firestore } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { sessionSchema } from '~/domain/session';
import { trackPreviewSchema } from '~/domain/track/preview';
import { MAX_SAMPLE_COUNT, type Sample } from '~/domain/track/recording';
import { commit, type Change } from '../lib/commit';
import { gzipJsonSchema } from '../lib/gzipJson';
import { readDoc, readDocs } from '../lib/read';
import { decodeTrack, encodeTrack } from './trackCodec';

/** Keeps a part below Firestore's 1 MiB even if its samples do not compress. */
const SAMPLES_PER_PART = 30_000;
const MAX_PART_COUNT = Math.ceil(MAX_SAMPLE_COUNT / SAMPLES_PER_PART);

function getPartPaths(trackId: string): string[] {
  return times(MAX_PART_COUNT, index => `tracks/${trackId}_${index}`);
}

export function writeTrack(
  change: Change,
  trackId: string,
  userId: string,
  samples: readonly Sample[],
): void {
  const parts = chunk(samples, SAMPLES_PER_PART);
  getPartPaths(trackId).forEach((path, index) => {
    const part = parts[index];
    change.write(path, part ? { userId, format: 1, gzip: encodeTrack(part) } : null);
  });
}

export function deleteTrack(change: Change, trackId: string): void {
  for (const path of getPartPaths(trackId)) change.write(path, null);
}

export async function readTrack(db: Firestore, trackId: string): Promise<Sample[]> {
  const parts = await readDocs(db, getPartPaths(trackId), gzipJsonSchema);
  return parts.flatMap(({ gzip }) => decodeTrack(gzip));
}

/** Deletes the track of a deleted session, unless the session has been imported again since. */
export function deleteOrphanedTrack(db: Firestore, sessionId: string): Promise<void> {
  return commit(db, async change => {
    const previewPath = `trackPreviews/${sessionId}`;
    if (!(await change.read(previewPath, trackPreviewSchema))) return;
    if ((await readDoc(db, `sessions/${sessionId}`, sessionSchema))?.track) return;
    change.write(previewPath, null);
    deleteTrack(change, sessionId);
  });
}
