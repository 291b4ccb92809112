import { Notification, type Provider } from '@parse/node-apn';
import { warn } from 'firebase-functions/logger';
import map from 'p-map';
import type { Push } from '~/domain/push';
import { SECOND } from '~/domain/time';
import { PUSH_TTL_MS, type PushResult, type PushSender } from './pushSender';

/** `BadDeviceToken` is excluded: a wrong `production` setting causes it for valid tokens too. */
const DEAD_TOKEN_REASONS = ['Unregistered', 'ExpiredToken'];

export function createApnsSender(provider: Pick<Provider, 'send'>, bundleId: string): PushSender {
  async function sendPush({ token, title, body, spotId }: Push): Promise<PushResult> {
    const notification = new Notification({
      topic: bundleId,
      pushType: 'alert',
      expiry: Math.floor((Date.now() + PUSH_TTL_MS) / SECOND),
      alert: { title, body },
      sound: 'default',
      // expo-notifications reads `content.data` from the top-level `body` key only.
      payload: { body: { spotId } },
    });
    const [failure] = (await provider.send(notification, token)).failed;
    if (!failure) return 'sent';
    const reason = failure.response?.reason ?? String(failure.error);
    warn(`APNs rejected a push with reason ${reason}`);
    return DEAD_TOKEN_REASONS.includes(reason) ? 'deadToken' : 'failed';
  }

  return { send: pushes => map(pushes, sendPush, { concurrency: 50 }) };
}
