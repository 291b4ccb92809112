import { warn } from 'firebase-functions/logger';
import type { Push } from '~/domain/push';
import { HOUR } from '~/domain/time';

/** After `deadToken` the token must not be used again. After `failed` a later send may succeed. */
export type PushResult = 'sent' | 'deadToken' | 'failed';

export interface PushSender {
  /** Takes at most 500 pushes, and returns one result per push, in order. */
  send(pushes: readonly Push[]): Promise<PushResult[]>;
}

/** How long a gateway keeps a push for an unreachable phone. */
export const PUSH_TTL_MS = 6 * HOUR;

/** Routes each push by its token prefix (`android:` or `ios:`), and removes the prefix. */
export function createPlatformRouter(senders: Record<'android' | 'ios', PushSender>): PushSender {
  return {
    async send(pushes) {
      const resultByPush = new Map<Push, PushResult>();
      for (const [platform, sender] of Object.entries(senders)) {
        const prefix = `${platform}:`;
        const platformPushes = pushes.filter(({ token }) => token.startsWith(prefix));
        if (!platformPushes.length) continue;
        const results = await sender
          .send(platformPushes.map(push => ({ ...push, token: push.token.slice(prefix.length) })))
          .catch((error: unknown) => {
            warn(`Sending ${platformPushes.length} pushes to ${platform} failed`, error);
            return [];
          });
        platformPushes.forEach((push, index) => resultByPush.set(push, results[index] ?? 'failed'));
      }
      return pushes.map(push => resultByPush.get(push) ?? 'deadToken');
    },
  };
}
