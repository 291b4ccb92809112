import { toByteArray } from 'base64-js';
import { zipSync } from 'fflate';
import { exportAccountContract } from '~/domain/account';
import { exportGpxContract } from '~/domain/track/contracts';
import type { Call } from '~/lib/call';
import { decodeGzipBase64 } from '~/lib/gzipBase64';
import type { FileService } from '~/services';

/** Shares a zip archive with `account.json` and one gzipped GPX file per track. */
export async function shareAccountExport(
  call: Call,
  files: FileService,
  onProgress: (text: string) => void,
): Promise<void> {
  const { gzipBase64, trackedSessionIds } = await call(exportAccountContract, {});
  const entries: Record<string, Uint8Array> = { 'account.json': decodeGzipBase64(gzipBase64) };
  for (const [index, sessionId] of trackedSessionIds.entries()) {
    onProgress(`Track ${index + 1} of ${trackedSessionIds.length}`);
    const track = await call(exportGpxContract, { sessionId, includeTrimmed: true });
    entries[`tracks/${sessionId}.gpx.gz`] = toByteArray(track.gzipBase64);
  }
  await files.share({
    name: 'rigcall-export.zip',
    mimeType: 'application/zip',
    bytes: zipSync(entries, { level: 0 }),
  });
}
