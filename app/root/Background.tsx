import type { ReactNode } from 'react';
import { SECOND } from '~/domain/time';
import { useQuiver, useSummary } from '~/features/gear';
import { useModeratorClaim } from '~/features/moderation';
import { useCheckInReminder } from '~/features/presence';
import { guideSource } from '~/features/rigGuide';
import { useLatestSessions } from '~/features/session';
import { useFollowedSpots } from '~/features/spot';
import { getForecastSource } from '~/features/wind';
import { usePushToken } from '~/features/windAlert';
import { useElapsed } from '~/hooks/useElapsed';
import { useWatchSources } from '~/hooks/useLive';

/** The first screen has a weak link to itself for this long. */
const HEAD_START = 3 * SECOND;

/** Keeps on the phone what a rider needs on a beach with no signal, opened or not. */
function OfflineStock(): ReactNode {
  useQuiver();
  useSummary();
  useLatestSessions();
  useWatchSources(useFollowedSpots().flatMap(({ id }) => [guideSource(id), getForecastSource(id)]));
  return null;
}

/** Work that goes on whichever screen is open. */
export function Background(): ReactNode {
  useCheckInReminder();
  usePushToken();
  useModeratorClaim();
  return useElapsed(HEAD_START) && <OfflineStock />;
}
