import type { Messaging } from 'firebase-admin/messaging';
import { warn } from 'firebase-functions/logger';
import { PUSH_CHANNEL } from '~/domain/push';
import { PUSH_TTL_MS, type PushSender } from './pushSender';

const DEAD_TOKEN_CODES = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

export function createFcmSender(messaging: Pick<Messaging, 'sendEach'>): PushSender {
  return {
    async send(pushes) {
      const { responses } = await messaging.sendEach(
        pushes.map(({ token, title, body, spotId }) => ({
          token,
          notification: { title, body },
          data: { spotId },
          android: {
            priority: 'high',
            ttl: PUSH_TTL_MS,
            notification: { channelId: PUSH_CHANNEL },
          },
        })),
      );
      return responses.map(({ error }) => {
        if (!error) return 'sent';
        warn(`FCM rejected a push with code ${error.code}`);
        return DEAD_TOKEN_CODES.includes(error.code) ? 'deadToken' : 'failed';
      });
    },
  };
}
