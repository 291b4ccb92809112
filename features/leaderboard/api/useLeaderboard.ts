import { skipToken, useQuery } from '@tanstack/react-query';
import {
  collection,
  getCountFromServer,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { leaderboardRowSchema, type LeaderboardRow, type Metric } from '~/domain/leaderboard';
import { useLive, type Live } from '~/hooks/useLive';
import { useRider } from '~/hooks/useRider';
import { docSource, listSource } from '~/lib/live/source';

const TOP_ROW_COUNT = 40;

function buildBoardQuery(
  db: Firestore,
  boardId: string,
  metric: Metric,
  aboveValue: number,
): Query {
  const field = `${metric}.value`;
  return query(
    collection(db, 'leaderboardRows'),
    where('boardId', '==', boardId),
    where(field, '>', aboveValue),
    orderBy(field, 'desc'),
  );
}

export function useTopRows(boardId: string | null, metric: Metric): Live<LeaderboardRow[]> {
  return useLive(
    boardId
      ? listSource(`leaderboard/${boardId}/${metric}`, leaderboardRowSchema, db =>
          query(buildBoardQuery(db, boardId, metric, 0), limit(TOP_ROW_COUNT)),
        )
      : null,
  );
}

/** Firestore bills a count at one read per 1,000 rows, so counting stops here. */
export const MAX_COUNTED_RANK = 15_000;

/** Returns the user's row on `boardId` and its rank. Equal values share a rank. */
export function useOwnRank(
  boardId: string | null,
  metric: Metric,
): { row?: LeaderboardRow | null; rank?: number } {
  const { db, userId } = useRider();
  const row = useLive(
    boardId ? docSource(`leaderboardRows/${userId}_${boardId}`, leaderboardRowSchema) : null,
  ).data;
  const value = row?.[metric]?.value;

  async function fetchRank(id: string, ownValue: number): Promise<number> {
    const snapshot = await getCountFromServer(
      query(buildBoardQuery(db, id, metric, ownValue), limit(MAX_COUNTED_RANK)),
    );
    return snapshot.data().count + 1;
  }

  const rank = useQuery({
    queryKey: ['rank', boardId, metric, value],
    queryFn: boardId && value ? () => fetchRank(boardId, value) : skipToken,
  });
  return { row, rank: rank.data };
}
