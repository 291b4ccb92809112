import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { serverTimeContract } from '~/domain/callable';
import { callable } from './lib/callable';
import { recordPresenceStates } from './presence/recordPresenceStates';
import type { Server } from './server';
import { onSessionWritten } from './session/onSessionWritten';

/** Every Cloud Function, by its deployed name. */
export function createFunctions(server: Server): Record<string, unknown> {
  return {
    serverTime: callable(serverTimeContract, async () => server.now()),
    sessionWritten: onDocumentWritten(
      { document: 'sessions/{id}', retry: true },
      async ({ data, params }) => {
        const userId: unknown = data?.after.get('userId') ?? data?.before.get('userId');
        if (typeof userId === 'string') await onSessionWritten(server, userId, params.id);
      },
    ),
    everyTenMinutes: onSchedule('*/10 * * * *', () => recordPresenceStates(server)),
  };
}
