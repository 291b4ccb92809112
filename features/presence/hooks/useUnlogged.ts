import { z } from 'zod';
import { presenceSchema, presenceState, type Presence } from '~/domain/presence';
import { MINUTE } from '~/domain/time';
import { useMemory } from '~/hooks/useMemory';
import { useNow } from '~/hooks/useNow';
import { useRider } from '~/hooks/useRider';
import { closeOffer } from '../api/closeOffer';
import { comeBack } from '../api/endPresence';
import { useLatestPresence, type MyPresence } from '../api/useMyPresence';

const endedSchema = z.array(presenceSchema);

interface Unlogged {
  /** Outings that are over and have not been answered: ended on this phone, or expired. */
  outings: Presence[];
  end(presence: MyPresence): Promise<void>;
  answer(presence: Presence): Promise<unknown>;
}

export function useUnlogged(): Unlogged {
  const { outbox, clock } = useRider();
  const [kept, keep] = useMemory('unlogged', endedSchema);
  const latest = useLatestPresence().data;
  const now = useNow(MINUTE);
  const others = (id: string): Presence[] => (kept ?? []).filter(other => other.id !== id);
  const expired =
    latest && !latest.offerClosed && presenceState(latest, now) === 'expired' ? [latest] : [];

  return {
    outings: [...(kept ?? []), ...expired],
    async end(presence) {
      const endedAt = clock.now();
      await comeBack(outbox, { id: presence.id, endedAt }, !presence.unsent);
      await keep([{ ...presence, endedAt }, ...others(presence.id)]);
    },
    answer: ({ id, endedAt }) =>
      endedAt === null ? outbox.add(closeOffer, { id, offerClosed: true }) : keep(others(id)),
  };
}
