import map from 'p-map';
import { PRESENCE_LIFETIME, presenceSchema, presenceState } from '~/domain/presence';
import { commit } from '../lib/commit';
import type { Server } from '../server';

/** Writes down what phones already derive from the times: who is overdue, and who has expired. */
export async function recordPresenceStates({ db, now }: Server): Promise<void> {
  const live = db.collection('livePresence').where('state', '==', 'live').select();
  const due = await Promise.all([
    live.where('returnBy', '<', now()).get(),
    live
      .where('startedAt', '<=', now() - PRESENCE_LIFETIME)
      .orderBy('startedAt', 'desc')
      .get(),
  ]);
  await map(
    new Set(due.flatMap(({ docs }) => docs.map(({ ref }) => ref.path))),
    // Read again, so that an "I'm back" or an Extend in the meantime is not overwritten.
    path =>
      commit(db, async change => {
        const presence = await change.read(path, presenceSchema);
        const state = presence && presenceState(presence, now());
        if (state && state !== presence.state)
          change.write(path, { state: state === 'unresolved' ? 'overdue' : state });
      }),
    { concurrency: 20 },
  );
}
