import { gunzipSync } from 'node:zlib';
import { Refusal } from '~/domain/refusal';
import {
  FILE_TOO_LARGE_MESSAGE,
  MAX_FILE_BYTES,
  TRUNCATED_FILE_MESSAGE,
} from '~/domain/track/contracts';

/** Stops as soon as the output exceeds `MAX_FILE_BYTES`. */
export function gunzipFile(gzipBytes: Buffer): Buffer {
  try {
    return gunzipSync(gzipBytes, { maxOutputLength: MAX_FILE_BYTES });
  } catch (error) {
    const isTooLarge = (error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE';
    throw new Refusal(isTooLarge ? FILE_TOO_LARGE_MESSAGE : TRUNCATED_FILE_MESSAGE);
  }
}
