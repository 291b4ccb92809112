import { PLAN_DURATION_MS } from '~/domain/plan';
import { updateMatches } from '../lib/batch';
import type { Server } from '../server';

export function markPastPlans({ db, now }: Server): Promise<void> {
  return updateMatches(
    db
      .collection('plans')
      .where('state', '==', 'open')
      .where('startsAt', '<=', now() - PLAN_DURATION_MS),
    { state: 'past' },
  );
}
