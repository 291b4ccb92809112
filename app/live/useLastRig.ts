import { mainDiscipline } from '~/domain/profile';
import type { RigChoice } from '~/domain/rig';
import { useProfile } from '~/features/account';
import { startingRig, useQuiver } from '~/features/gear';
import { useLatestPresence } from '~/features/presence';
import { useSessions } from '~/features/session';
import { useElapsed } from '~/hooks/useElapsed';
import type { Live } from '~/hooks/useLive';

const PATIENCE = 1500;

/** The rig to start a form with. A form does not wait long for it: the rider can always pick. */
export function useLastRig(): Live<RigChoice> {
  const profile = useProfile();
  const quiver = useQuiver();
  const presence = useLatestPresence().data;
  const sessions = useSessions().data;
  const ready =
    useElapsed(PATIENCE) || [quiver.data, presence, sessions].every(data => data !== undefined);
  const session = sessions?.[0];
  const last = presence && presence.startedAt > (session?.start ?? 0) ? presence : session;
  return {
    retry: quiver.retry,
    data: ready
      ? startingRig(quiver.data ?? [], last?.discipline ?? mainDiscipline(profile), last?.rig)
      : undefined,
  };
}
