import { z } from 'zod';
import { noOutputSchema, type Contract } from '../callable';
import { idSchema } from '../id';
import { instantSchema } from '../time';

export const MAX_FILE_BYTES = 50_000_000;
export const FILE_TOO_LARGE_MESSAGE = `This file is larger than ${MAX_FILE_BYTES / 1e6} MB.`;

/** Cloud Functions accepts 32 MB per request. No track file within `MAX_FILE_BYTES` compresses this badly. */
export const MAX_UPLOAD_LENGTH = 30_000_000;
export const UNKNOWN_FORMAT_MESSAGE = 'This is not a FIT, GPX or TCX file.';

export const TRUNCATED_FILE_MESSAGE = 'This file is cut short or damaged. Export it again.';

const importResultSchema = z.object({
  /** `attached`: the track was added to an existing session. `deleted`: imported earlier, then deleted. */
  outcome: z.enum(['created', 'attached', 'duplicate', 'deleted']),
  sessionId: idSchema,
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importFileContract = {
  name: 'importFile',
  input: z.strictObject({
    gzipBase64: z.string().max(MAX_UPLOAD_LENGTH),
    restoreDeleted: z.boolean().default(false),
  }),
  output: importResultSchema,
  timeoutSeconds: 300,
} satisfies Contract;

export const trimSessionContract = {
  name: 'trimSession',
  input: z.strictObject({ sessionId: idSchema, start: instantSchema, end: instantSchema }),
  output: noOutputSchema,
} satisfies Contract;

export const exportGpxContract = {
  name: 'exportGpx',
  input: z.strictObject({ sessionId: idSchema, includeTrimmed: z.boolean().default(false) }),
  output: z.object({ gzipBase64: z.string() }),
  timeoutSeconds: 120,
} satisfies Contract;
