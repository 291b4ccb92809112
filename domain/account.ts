import { z } from 'zod';
import { noOutputSchema, type Contract } from './callable';
import { idSchema } from './id';

export const DELETE_CONFIRMATION = 'DELETE';

export const deleteAccountContract = {
  name: 'deleteAccount',
  input: z.strictObject({
    confirmation: z
      .string()
      .trim()
      .toUpperCase()
      .pipe(z.literal(DELETE_CONFIRMATION, `Type ${DELETE_CONFIRMATION} to confirm`)),
  }),
  output: noOutputSchema,
  timeoutSeconds: 540,
} satisfies Contract;

export const exportAccountContract = {
  name: 'exportAccount',
  input: z.strictObject({}),
  /** `gzipBase64` is a JSON file. The client fetches each track with `exportGpx`. */
  output: z.object({ gzipBase64: z.string(), trackedSessionIds: z.array(idSchema) }),
  timeoutSeconds: 120,
} satisfies Contract;

export const getBlockedNamesContract = {
  name: 'getBlockedNames',
  input: z.strictObject({}),
  /** Display names by user id. */
  output: z.record(z.string(), z.string()),
} satisfies Contract;
