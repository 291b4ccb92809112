import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import { buildFeedEntries } from '../feed';
import { withoutId } from '../id';
import { buildLeaderboardRows } from '../leaderboard';
import type { Author } from '../profile';
import type { Ridden } from '../rigCall/habit';
import { buildVotesBySpot } from '../rigCall/votes';
import type { Guide } from '../rigGuide/guide';
import { sizeKeysOf } from '../rigGuide/sizeTally';
import type { LogEntry } from './entry';
import { buildSummary } from './summary';

/** Returns what one rider's `sessions` contribute to each guide, by spot id. */
export function buildGuideShares(sessions: readonly Ridden[]): Record<string, Guide> {
  const votesBySpot = buildVotesBySpot(sessions);
  const sessionsBySpot = groupBy(
    sessions.filter(({ spotId }) => spotId),
    'spotId',
  );
  return mapValues(sessionsBySpot, (spotSessions, spotId) => ({
    sizes: countBy(spotSessions.flatMap(sizeKeysOf)),
    votes: votesBySpot[spotId] ?? {},
  }));
}

export interface Derived {
  /** By spot id. */
  guideShares: Record<string, Guide>;
  /** Documents that come from this rider alone, by path. */
  documents: Record<string, object>;
}

function keyByPath(
  collection: string,
  documents: readonly { id: string }[],
): Record<string, object> {
  return Object.fromEntries(
    documents.map(document => [`${collection}/${document.id}`, withoutId(document)]),
  );
}

export function deriveFromLog(author: Author | null, unsorted: readonly LogEntry[]): Derived {
  if (!author || !unsorted.length) return { guideShares: {}, documents: {} };
  // A total order, so that floating-point sums do not depend on the order of events.
  const entries = [...unsorted].sort((a, b) => a.start - b.start || (a.id < b.id ? -1 : 1));
  return {
    guideShares: buildGuideShares(entries),
    documents: {
      [`riderSummaries/${author.id}`]: buildSummary(entries),
      ...keyByPath('leaderboardRows', buildLeaderboardRows(author, entries)),
      ...keyByPath('feedEntries', buildFeedEntries(author, entries)),
    },
  };
}
