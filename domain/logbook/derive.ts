import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import type { Profile } from '../profile';
import type { Ridden } from '../rigCall/habit';
import { voteKeysOf } from '../rigCall/votes';
import type { Guide } from '../rigGuide/guide';
import { sizeKeysOf } from '../rigGuide/sizeTally';
import type { LogEntry } from './entry';
import { summarize } from './summary';

/** One rider's part in a guide, from their sessions at its spot. */
export function guideShareOf(atSpot: readonly Ridden[]): Guide {
  return { sizes: countBy(atSpot.flatMap(sizeKeysOf)), votes: countBy(voteKeysOf(atSpot)) };
}

export interface Derived {
  /** By spot id. */
  guideShares: Record<string, Guide>;
  /** Documents that come from this rider alone, by path. */
  documents: Record<string, object>;
}

export function deriveFromLog(
  rider: Pick<Profile, 'id' | 'displayName'> | null,
  unsorted: readonly LogEntry[],
): Derived {
  if (!rider || !unsorted.length) return { guideShares: {}, documents: {} };
  // A fixed order, so that the same sessions give the same sums whatever order they came in.
  const entries = [...unsorted].sort((a, b) => a.start - b.start || (a.id < b.id ? -1 : 1));
  return {
    guideShares: mapValues(
      groupBy(
        entries.filter(({ spotId }) => spotId),
        'spotId',
      ),
      guideShareOf,
    ),
    documents: { [`riderSummaries/${rider.id}`]: summarize(entries) },
  };
}
