import type { Firestore } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { profileSchema } from '~/domain/profile';
import { commit } from '../lib/commit';
import { logFailure } from '../lib/logFailure';
import type { Server } from '../server';
import type { AlertPush } from './buildPushes';

/**
 * Stores `firedState` on each alert that is unchanged since it was read, and returns those alerts.
 * Of two overlapping runs only one can claim an alert.
 */
async function claimAlerts(db: Firestore, alertPushes: AlertPush[]): Promise<AlertPush[]> {
  const writer = db.bulkWriter({ throttling: false });
  const results = Promise.allSettled(
    alertPushes.map(({ snapshot, firedState }) =>
      writer.update(snapshot.ref, firedState, { lastUpdateTime: snapshot.updateTime }),
    ),
  );
  await writer.close();
  const outcomes = await results;
  return alertPushes.filter((_, index) => outcomes[index]?.status === 'fulfilled');
}

async function releaseAlert({ snapshot, alert }: AlertPush): Promise<void> {
  await snapshot.ref.update({
    lastFiredAt: alert.lastFiredAt,
    announcedDates: alert.announcedDates,
  });
}

function clearPushToken(db: Firestore, userId: string, deadToken: string): Promise<void> {
  return commit(db, async change => {
    const profile = await change.read(`users/${userId}`, profileSchema);
    if (profile?.pushToken === deadToken) change.write(`users/${userId}`, { pushToken: null });
  });
}

/** Sends at most one push per alert. After a failed send the alert can fire again on the same day. */
export async function deliverPushes(
  { db, pushSender }: Server,
  alertPushes: AlertPush[],
): Promise<void> {
  const claimed = await claimAlerts(db, alertPushes);
  if (!claimed.length) return;
  const results = await pushSender.send(claimed.map(({ push }) => push)).catch((error: unknown) => {
    warn(`Sending ${claimed.length} pushes failed`, error);
    return [];
  });
  await Promise.all(
    claimed.map(async (alertPush, index) => {
      const { alert, push } = alertPush;
      if (results[index] !== 'sent')
        await logFailure(`Release of alert ${alert.id}`, releaseAlert(alertPush));
      if (results[index] === 'deadToken') await clearPushToken(db, alert.userId, push.token);
    }),
  );
}
