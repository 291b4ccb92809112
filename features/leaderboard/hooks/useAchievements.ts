import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import { getBoardId } from '~/domain/leaderboard';
import type { Session } from '~/domain/session';
import { useSummary } from '~/features/gear';
import { formatOrdinal } from '~/lib/format';
import { useOwnRank } from '../api/useLeaderboard';

/** Returns a sentence for each speed record that `session` holds. */
export function useAchievements(session: Session | null | undefined): string[] {
  const combination = useSummary().data?.combinations.find(({ gearIds }) =>
    isEqual(gearIds, session?.gearIds),
  );
  const boardId =
    session?.topSpeedKn && session.spotId
      ? getBoardId({ kind: 'spot', spotId: session.spotId }, session.discipline)
      : null;
  const { row, rank } = useOwnRank(boardId, 'topSpeedKn');
  if (!session?.topSpeedKn) return [];
  return compact([
    combination?.topSpeedKn === session.topSpeedKn && 'Your fastest on this combination',
    rank &&
      row?.topSpeedKn?.sessionId === session.id &&
      `${formatOrdinal(rank)} for top speed at this spot`,
  ]);
}
