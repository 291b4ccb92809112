import { fromByteArray, toByteArray } from 'base64-js';
import { gunzipSync, gzipSync } from 'fflate';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { yieldToEventLoop } from './yieldToEventLoop';

const CHUNK_BYTES = 128 * 1024;

/**
 * Compresses in chunks and yields between them, because Hermes has no worker threads. The result
 * is a sequence of gzip members, which is a valid gzip file.
 */
export async function encodeGzipBase64(bytes: Uint8Array): Promise<string> {
  const members: Uint8Array[] = [];
  for (const offset of range(0, Math.max(1, bytes.length), CHUNK_BYTES)) {
    members.push(gzipSync(bytes.subarray(offset, offset + CHUNK_BYTES), { level: 1 }));
    await yieldToEventLoop();
  }
  const gzip = new Uint8Array(sumBy(members, 'length'));
  let writeOffset = 0;
  for (const member of members) {
    gzip.set(member, writeOffset);
    writeOffset += member.length;
  }
  return fromByteArray(gzip);
}

/** Decodes a server response, which has a single gzip member. */
export function decodeGzipBase64(gzipBase64: string): Uint8Array {
  return gunzipSync(toByteArray(gzipBase64));
}
