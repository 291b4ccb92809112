import { gunzipSync } from 'node:zlib';
import type { InputOf } from '~/domain/callable';
import { Refusal } from '~/domain/refusal';
import {
  FILE_TOO_LARGE_MESSAGE,
  importFileContract,
  MAX_FILE_BYTES,
  type ImportResult,
} from '~/domain/track/contracts';
import { hashToId } from '../lib/hashToId';
import type { Server } from '../server';
import { importRecording } from './importRecording';
import { parseTrackFile } from './parsers/parseTrackFile';

function decompressUpload(gzipBase64: string): Buffer {
  try {
    return gunzipSync(Buffer.from(gzipBase64, 'base64'), { maxOutputLength: MAX_FILE_BYTES });
  } catch (error) {
    const isTooLarge = (error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE';
    throw new Refusal(isTooLarge ? FILE_TOO_LARGE_MESSAGE : 'The upload was damaged. Try again.');
  }
}

export async function importFile(
  server: Server,
  { gzipBase64, restoreDeleted }: InputOf<typeof importFileContract>,
  userId: string,
): Promise<ImportResult> {
  const bytes = decompressUpload(gzipBase64);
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
