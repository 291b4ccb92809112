import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import type { z } from 'zod';
import type { Contract, InputOf } from '~/domain/callable';
import { profileSchema } from '~/domain/profile';
import { Refusal } from '~/domain/refusal';
import type { Server } from '../server';
import { readDoc } from './read';

export type Handler<C extends Contract> = (
  server: Server,
  input: InputOf<C>,
  userId: string,
) => Promise<z.input<C['output']>>;

async function isModerator(
  server: Server,
  { uid, token }: NonNullable<CallableRequest['auth']>,
): Promise<boolean> {
  // An ID token keeps a revoked claim for up to an hour, so the profile must agree.
  return (
    token.moderator === true &&
    (await readDoc(server.db, `users/${uid}`, profileSchema))?.isModerator === true
  );
}

/** Wraps `handle` with authentication, the role check and input validation from `contract`. */
export function createCallable<C extends Contract>(
  getServer: () => Server,
  contract: C,
  handle: Handler<C>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<unknown>> {
  return onCall(
    { timeoutSeconds: contract.timeoutSeconds ?? 60, ...options },
    async ({ auth, data }) => {
      if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
      if (contract.moderatorsOnly && !(await isModerator(getServer(), auth))) {
        throw new HttpsError('permission-denied', 'Only moderators can do this.');
      }
      const input = contract.input.safeParse(data);
      if (!input.success) {
        const messages = input.error.issues.map(({ path, message }) =>
          [...path, message].join(': '),
        );
        throw new HttpsError('invalid-argument', messages.slice(0, 3).join('; '));
      }
      try {
        return await handle(getServer(), input.data as InputOf<C>, auth.uid);
      } catch (error) {
        throw error instanceof Refusal
          ? new HttpsError('failed-precondition', error.message)
          : error;
      }
    },
  );
}
