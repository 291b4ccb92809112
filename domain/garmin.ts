import { z } from 'zod';
import { noOutputSchema, type Contract } from './callable';

/** `retrying`: an activity is waiting for a retry. `revoked`: the user must connect again. */
export const garminStatusSchema = z.enum(['ok', 'retrying', 'revoked']);
export type GarminStatus = z.infer<typeof garminStatusSchema>;

/** Garmin's attribution rules require "Garmin" before the device model. */
export function formatGarminDevice(model: string | null | undefined): string {
  return `Garmin ${model?.replace(/^(garmin|unknown)\s*/i, '') ?? ''}`.trim();
}

export const startGarminLinkContract = {
  name: 'startGarminLink',
  input: z.strictObject({}),
  output: z.object({ authorizationUrl: z.string() }),
} satisfies Contract;

export const finishGarminLinkContract = {
  name: 'finishGarminLink',
  input: z.strictObject({ code: z.string().min(1).max(2000), state: z.string().min(1).max(200) }),
  output: noOutputSchema,
  timeoutSeconds: 90,
} satisfies Contract;

export const disconnectGarminContract = {
  name: 'disconnectGarmin',
  input: z.strictObject({}),
  output: noOutputSchema,
  timeoutSeconds: 90,
} satisfies Contract;
