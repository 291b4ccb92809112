import {
  onDocumentCreated,
  onDocumentWritten,
  type DocumentOptions,
} from 'firebase-functions/firestore';
import { onRequest, type CallableOptions } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import {
  deleteAccountContract,
  exportAccountContract,
  getBlockedNamesContract,
} from '~/domain/account';
import { serverTimeContract, type Contract } from '~/domain/callable';
import { sendMessageContract } from '~/domain/chat';
import {
  disconnectGarminContract,
  finishGarminLinkContract,
  startGarminLinkContract,
} from '~/domain/garmin';
import {
  mergeSpotsContract,
  moderateContentContract,
  reportContentContract,
} from '~/domain/moderation';
import { joinPlanContract } from '~/domain/plan';
import { addSpotContract } from '~/domain/spot/addSpot';
import {
  exportGpxContract,
  importFileContract,
  trimSessionContract,
} from '~/domain/track/contracts';
import { openSpotContract } from '~/domain/wind/forecast';
import { deleteAccount } from './account/deleteAccount';
import { exportAccount } from './account/exportAccount';
import { getBlockedNames } from './account/getBlockedNames';
import { propagateDisplayName } from './account/propagateDisplayName';
import { sendMessage } from './chat/sendMessage';
import { finishGarminLink, handleGarminCallback, startGarminLink } from './garmin/authorize';
import { disconnectGarmin } from './garmin/disconnect';
import { processInboxItem } from './garmin/inbox';
import { handleGarminWebhook } from './garmin/webhook';
import { syncQuiver } from './gear/syncQuiver';
import { createCallable, type Handler } from './lib/callable';
import { moderateContent } from './moderation/moderateContent';
import { reportContent } from './moderation/reportContent';
import { joinPlan } from './plan/joinPlan';
import { runHourlyJob, runTenMinuteJob } from './schedules';
import type { Server } from './server';
import { onSessionWritten } from './session/onSessionWritten';
import { addSpot } from './spot/addSpot';
import { mergeSpots } from './spot/mergeSpots';
import { redirectProfileSpots, redirectSpotId } from './spot/redirectSpotIds';
import { exportGpx } from './track/exportGpx';
import { importFile } from './track/importFile';
import { trimSession } from './track/trimSession';
import { openSpot } from './weather/openSpot';

/** For functions that hold a whole track or account in memory. */
const LARGE_PAYLOAD = { memory: '1GiB', concurrency: 2 } as const;
const SCHEDULED = { memory: '512MiB', timeoutSeconds: 540 } as const;

/** Returns every Cloud Function by its deployed name. `getServer` is first called at run time. */
export function createFunctions(getServer: () => Server): Record<string, unknown> {
  function defineCallable<C extends Contract>(
    contract: C,
    handle: Handler<C>,
    options?: CallableOptions,
  ): Record<string, unknown> {
    return { [contract.name]: createCallable(getServer, contract, handle, options) };
  }

  /** Calls `handle` with the owner and id of each created, updated or deleted document. */
  function defineOwnedTrigger(
    collection: 'sessions' | 'gear',
    handle: (server: Server, userId: string, documentId: string) => Promise<void>,
    options?: Pick<DocumentOptions, 'memory' | 'concurrency'>,
  ): unknown {
    return onDocumentWritten(
      { document: `${collection}/{id}`, retry: true, ...options },
      async ({ data, params }) => {
        const userId: unknown = data?.after.get('userId') ?? data?.before.get('userId');
        if (typeof userId === 'string') await handle(getServer(), userId, params.id);
      },
    );
  }

  function defineSpotRedirect(collection: string): unknown {
    return onDocumentCreated({ document: `${collection}/{id}`, retry: true }, ({ document }) =>
      redirectSpotId(getServer().db, document),
    );
  }

  return {
    ...defineCallable(serverTimeContract, async ({ now }) => now()),
    ...defineCallable(openSpotContract, openSpot),
    ...defineCallable(addSpotContract, addSpot),
    ...defineCallable(importFileContract, importFile, LARGE_PAYLOAD),
    ...defineCallable(trimSessionContract, trimSession, LARGE_PAYLOAD),
    ...defineCallable(exportGpxContract, exportGpx, LARGE_PAYLOAD),
    ...defineCallable(startGarminLinkContract, startGarminLink),
    ...defineCallable(finishGarminLinkContract, finishGarminLink),
    ...defineCallable(disconnectGarminContract, disconnectGarmin),
    ...defineCallable(sendMessageContract, sendMessage),
    ...defineCallable(joinPlanContract, joinPlan),
    ...defineCallable(reportContentContract, reportContent),
    ...defineCallable(moderateContentContract, moderateContent),
    ...defineCallable(mergeSpotsContract, mergeSpots, LARGE_PAYLOAD),
    ...defineCallable(getBlockedNamesContract, getBlockedNames),
    ...defineCallable(exportAccountContract, exportAccount, LARGE_PAYLOAD),
    ...defineCallable(deleteAccountContract, deleteAccount, LARGE_PAYLOAD),

    garminCallback: onRequest(handleGarminCallback),
    garminWebhook: onRequest(LARGE_PAYLOAD, (request, response) =>
      handleGarminWebhook(getServer(), request, response),
    ),
    garminActivityStored: onDocumentCreated(
      { document: 'garminInbox/{id}', ...LARGE_PAYLOAD },
      ({ params }) => processInboxItem(getServer(), params.id),
    ),

    sessionWritten: defineOwnedTrigger('sessions', onSessionWritten, {
      memory: '512MiB',
      concurrency: 10,
    }),
    gearWritten: defineOwnedTrigger('gear', ({ db }, userId) => syncQuiver(db, userId)),
    userWritten: onDocumentWritten(
      { document: 'users/{id}', retry: true },
      async ({ data, params }) => {
        const { db } = getServer();
        await redirectProfileSpots(db, params.id);
        const isRenamed =
          data?.before.exists && data.before.get('displayName') !== data.after.get('displayName');
        if (isRenamed) await propagateDisplayName(db, params.id);
      },
    ),
    presenceCreated: defineSpotRedirect('livePresence'),
    planCreated: defineSpotRedirect('plans'),

    everyTenMinutes: onSchedule({ schedule: '*/10 * * * *', ...SCHEDULED }, () =>
      runTenMinuteJob(getServer()),
    ),
    everyHour: onSchedule({ schedule: '5 * * * *', ...SCHEDULED }, () => runHourlyJob(getServer())),
  };
}
