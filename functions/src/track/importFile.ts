import type { InputOf } from '~/domain/callable';
import type { importFileContract, ImportResult } from '~/domain/track/contracts';
import { hashToId } from '../lib/hashToId';
import type { Server } from '../server';
import { importRecording } from './importRecording';
import { gunzipFile } from './parsers/gunzipFile';
import { parseTrackFile } from './parsers/parseTrackFile';

export async function importFile(
  server: Server,
  { gzipBase64, restoreDeleted }: InputOf<typeof importFileContract>,
  userId: string,
): Promise<ImportResult> {
  const bytes = gunzipFile(Buffer.from(gzipBase64, 'base64'));
  const { recording, analysis } = await parseTrackFile(bytes);
  const span = { start: analysis.start, end: analysis.end };
  return importRecording(server, {
    userId,
    externalId: `file-${hashToId(bytes)}`,
    source: 'manual',
    span,
    recording,
    analysis,
    restoreDeleted,
  });
}
