import { collection, limit, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import { getRegionRadiusKm, type Region } from '~/domain/geo';
import { MAX_IN_FILTER_VALUES } from '~/domain/id';
import {
  isOnWater,
  isOpen,
  OPEN_STATES,
  presenceSchema,
  presenceState,
  type Presence,
} from '~/domain/presence';
import { floorToInterval, MINUTE, SECOND } from '~/domain/time';
import { useSpots } from '~/features/spot';
import { useLive, type Live } from '~/hooks/useLive';
import { useNow } from '~/hooks/useNow';
import { listSource, type Source } from '~/lib/live/source';
import { useLatestPresence, type MyPresence } from './useMyPresence';

const MAX_RIDERS = 1000;
/** Firestore limits the product of the sizes of a query's `in` filters. */
const MAX_SPOTS_PER_QUERY = MAX_IN_FILTER_VALUES / OPEN_STATES.length;
const CHECK_IN_QUERY_INTERVAL_MS = 15 * MINUTE;

function openPresences(key: string, ...constraints: QueryConstraint[]): Source<Presence[]> {
  return listSource(key, presenceSchema, db =>
    query(
      collection(db, 'livePresence'),
      where('state', 'in', OPEN_STATES),
      ...constraints,
      limit(MAX_RIDERS),
    ),
  );
}

/** For more than `MAX_SPOTS_PER_QUERY` ids, the source holds the newest presences worldwide. */
function getRidersSource(spotIds: string[]): Source<Presence[]> {
  const newestFirst = orderBy('startedAt', 'desc');
  if (spotIds.length > MAX_SPOTS_PER_QUERY) return openPresences('riders', newestFirst);
  return openPresences(`riders/${spotIds.join()}`, where('spotId', 'in', spotIds), newestFirst);
}

/**
 * Everyone past their return time, the latest first. It has a query of its own, so that no crowd
 * can push an overdue rider out. It looks 15 to 30 minutes ahead, and the clock decides.
 */
export function useLateRiders(): Presence[] {
  const now = useNow(5 * SECOND);
  const horizon = floorToInterval(now, CHECK_IN_QUERY_INTERVAL_MS) + 2 * CHECK_IN_QUERY_INTERVAL_MS;
  const { data } = useLive(
    openPresences(
      `checkIns/${horizon}`,
      where('returnBy', '<=', horizon),
      orderBy('returnBy', 'desc'),
    ),
    { growing: true },
  );
  const firstLate = data?.findIndex(presence => presenceState(presence, now) !== 'live') ?? -1;
  return useMemo(() => (data && firstLate >= 0 ? data.slice(firstLate) : []), [data, firstLate]);
}

/** A result, joined by the late riders and by the rider's own presence as this phone knows it. */
function useEveryone(listed: Presence[] | undefined, now: number): MyPresence[] {
  const mine = useLatestPresence().data;
  const late = useLateRiders();
  return useMemo(
    () =>
      uniqBy([...(mine ? [mine] : []), ...late, ...(listed ?? [])], 'id').filter(presence =>
        isOpen(presence, now),
      ),
    [mine, late, listed, now],
  );
}

export interface SpotRiders extends Live<MyPresence[]> {
  userIdsOnWater: Set<string>;
}

/** The rider first, then the overdue, then the newest. The unresolved come last. */
export function useSpotRiders(spotId: string): SpotRiders {
  const { find } = useSpots();
  const now = useNow();
  const stored = useLive(getRidersSource([spotId]));
  const everyone = useEveryone(stored.data, now);
  const here = useMemo(
    () =>
      sortBy(
        everyone.filter(presence => find(presence.spotId)?.id === spotId),
        presence => !isOnWater(presence, now),
      ),
    [everyone, find, spotId, now],
  );
  return {
    ...stored,
    data: stored.data || here.length ? here : undefined,
    userIdsOnWater: new Set(
      here.filter(presence => isOnWater(presence, now)).map(({ userId }) => userId),
    ),
  };
}

/** Returns counts by spot id, for the spots in `region` and for `extraSpotIds`. */
export function useRiderCounts(
  region: Region,
  extraSpotIds: string[],
): Record<'riders' | 'overdue', Record<string, number>> {
  const { find, nearest } = useSpots();
  const now = useNow(5 * SECOND);
  const spotsInView = nearest(region, MAX_SPOTS_PER_QUERY + 1, getRegionRadiusKm(region));
  const spotIds = union(
    extraSpotIds,
    spotsInView.map(({ id }) => id),
  ).sort();
  const stored = useLive(spotIds.length ? getRidersSource(spotIds) : null, { growing: true });
  const everyone = useEveryone(stored.data, now);
  const count = (counts: (presence: Presence) => boolean): Record<string, number> =>
    countBy(everyone.filter(counts), ({ spotId }) => find(spotId)?.id);
  return {
    riders: count(presence => isOnWater(presence, now)),
    overdue: count(presence => presenceState(presence, now) === 'overdue'),
  };
}
