import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { feedEntrySchema, mergeLimitedResults, type FeedEntry } from '~/domain/feed';
import { MAX_IN_FILTER_VALUES } from '~/domain/id';
import { getPlanState, planSchema, type Plan } from '~/domain/plan';
import { MINUTE } from '~/domain/time';
import { useProfile } from '~/features/account';
import { getUpcomingPlansSource, useQueuedPlanChanges } from '~/features/plan';
import { useFollowedSpots } from '~/features/spot';
import { useLive } from '~/hooks/useLive';
import { useNow } from '~/hooks/useNow';
import type { Paged } from '~/hooks/usePaged';
import { listSource } from '~/lib/live/source';
import type { WithPending } from '~/lib/outbox/documentJobs';
import { combineSources } from './combineSources';

// Each plan also reads its spot's forecast, so a first page costs at most 30 + 2 × 14 reads.
const SESSIONS_PER_PAGE = 30;
const PLANS_PER_PAGE = 14;

export interface Feed extends Paged<FeedEntry> {
  plans: WithPending<Plan>[];
}

/** Runs one query per 30 followed spots, and divides the page size among the queries. */
export function useFeed(): Feed {
  const now = useNow(MINUTE);

  const { blockedUserIds } = useProfile();
  const [pageCount, setPageCount] = useState(1);
  const spotIdGroups = chunk(
    useFollowedSpots().map(({ id }) => id),
    MAX_IN_FILTER_VALUES,
  );
  const sessionLimit = Math.floor((SESSIONS_PER_PAGE * pageCount) / spotIdGroups.length);
  const planLimit = Math.floor((PLANS_PER_PAGE * pageCount) / spotIdGroups.length);

  const sessionSource = combineSources(
    'feedSessions',
    spotIdGroups.map(spotIds =>
      listSource(`feed/${spotIds.join()}/${sessionLimit}`, feedEntrySchema, db =>
        query(
          collection(db, 'feedEntries'),
          where('spotId', 'in', spotIds),
          orderBy('start', 'desc'),
          limit(sessionLimit),
        ),
      ),
    ),
    feedEntrySchema,
  );
  const planSource = combineSources(
    'feedPlans',
    spotIdGroups.map(spotIds => getUpcomingPlansSource(spotIds, planLimit, now)),
    planSchema,
  );
  const sessions = useLive(sessionSource, { growing: true });
  const planResults = useLive(planSource, { growing: true }).data ?? [];
  const plans = useQueuedPlanChanges(sortBy(planResults.flat(), 'startsAt'));
  const hasMore =
    sessions.data?.some(entries => entries.length >= sessionLimit) ||
    planResults.some(result => result.length >= planLimit);

  return {
    ...sessions,
    data:
      sessions.data &&
      mergeLimitedResults(sessions.data, sessionLimit, ({ start }) => -start).filter(
        ({ userId }) => !blockedUserIds.includes(userId),
      ),
    plans: plans.filter(plan => getPlanState(plan, now) === 'open'),
    loadMore:
      hasMore && sessions.staleSince === undefined ? () => setPageCount(pageCount + 1) : undefined,
  };
}
