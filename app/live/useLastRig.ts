import { mainDiscipline } from '~/domain/profile';
import type { RigChoice } from '~/domain/rig';
import { SECOND } from '~/domain/time';
import { useProfile } from '~/features/account';
import { startingRig, useQuiver } from '~/features/gear';
import { useLatestPresence } from '~/features/presence';
import { useLatestSessions } from '~/features/session';
import { useElapsed } from '~/hooks/useElapsed';
import type { Live } from '~/hooks/useLive';
import { useOnline } from '~/hooks/useOnline';

const LOAD_TIMEOUT_MS = 6 * SECOND;
/** Offline, the only wait is for the cache. */
const CACHE_TIMEOUT_MS = SECOND;

/** Returns the rig to preselect in a form. After the timeout it uses whatever has loaded. */
export function useLastRig(): Live<RigChoice> {
  const profile = useProfile();
  const quiver = useQuiver();
  const presence = useLatestPresence().data;
  const sessions = useLatestSessions().data;
  const hasTimedOut = useElapsed(useOnline() ? LOAD_TIMEOUT_MS : CACHE_TIMEOUT_MS);
  const isReady =
    hasTimedOut || [quiver.data, presence, sessions].every(data => data !== undefined);
  const session = sessions?.[0];
  const latestOuting = presence && presence.startedAt > (session?.start ?? 0) ? presence : session;
  return {
    retry: quiver.retry,
    data: isReady
      ? startingRig(
          quiver.data ?? [],
          latestOuting?.discipline ?? mainDiscipline(profile),
          latestOuting?.rig,
        )
      : undefined,
  };
}
