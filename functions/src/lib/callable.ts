import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/https';
import type { z } from 'zod';
import type { Contract } from '~/domain/callable';
import { Refusal } from '~/domain/refusal';

export type Callable = CallableFunction<unknown, Promise<unknown>>;

/** A callable that lets in only the right role, with input that fits the contract. */
export function callable<C extends Contract>(
  contract: C,
  handle: (input: z.output<C['input']>, userId: string) => Promise<z.input<C['output']>>,
  options: CallableOptions = {},
): Callable {
  return onCall(
    { timeoutSeconds: contract.timeoutSeconds ?? 60, ...options },
    async ({ auth, data }) => {
      if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
      if (contract.moderatorsOnly && auth.token.moderator !== true) {
        throw new HttpsError('permission-denied', 'Only moderators can do this.');
      }
      const input = contract.input.safeParse(data);
      if (!input.success) {
        const faults = input.error.issues.map(({ path, message }) => [...path, message].join(': '));
        throw new HttpsError('invalid-argument', faults.slice(0, 3).join('; '));
      }
      try {
        return await handle(input.data as z.output<C['input']>, auth.uid);
      } catch (error) {
        throw error instanceof Refusal
          ? new HttpsError('failed-precondition', error.message)
          : error;
      }
    },
  );
}
