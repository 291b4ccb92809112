import type { Transaction } from 'firebase/firestore';
import { withoutId } from '~/domain/id';
import type { Presence } from '~/domain/presence';
import { Refusal } from '~/domain/refusal';
import { SECOND } from '~/domain/time';
import { isDenied } from '~/lib/errors';
import type { Link } from '~/lib/outbox/job';
import type { Outbox } from '~/lib/outbox/outbox';
import { writeNow } from '~/lib/writeNow';
import type { NetworkService } from '~/services';
import { NOT_ACCEPTED } from './goLive';
import { pointerRef, presenceRef } from './ownPresence';
import { settleCheckIn } from './settleCheckIn';

interface CheckInLink extends Link {
  outbox: Outbox;
  network: NetworkService;
  /** The time within which the write must reach the server. */
  timeoutMs?: number;
}

type Write = (transaction: Transaction, sendBy: number, exists: boolean) => void;

/** Never queued. The write carries a deadline that the rules check, so it cannot land later. */
async function writeByDeadline(
  link: CheckInLink,
  id: string,
  verb: 'start' | 'extend',
  write: Write,
): Promise<void> {
  const { db, clock, outbox, network, timeoutMs = 8 * SECOND } = link;
  const failed = new Refusal(`Could not ${verb} check-in, no connection`);
  if (!network.isOnline()) throw failed;

  const sendBy = clock.now() + timeoutMs;
  // Stored first, so that the outcome is looked up even if the app dies while it waits.
  const marker = await outbox.add(settleCheckIn, { id, sendBy, extending: verb === 'extend' });
  const attempt = { sent: false, abandoned: false };
  try {
    await writeNow(
      db,
      async transaction => {
        // Most dead links fail on this read, when nothing has been sent and the outcome is certain.
        const stored = await transaction.get(presenceRef(db, id));
        if (attempt.abandoned) throw failed;
        attempt.sent = true;
        write(transaction, sendBy, stored.exists());
      },
      timeoutMs,
    );
  } catch (error) {
    attempt.abandoned = true;
    if (attempt.sent && !isDenied(error)) {
      throw new Refusal(
        'Could not confirm check-in, no connection. Do not rely on it. Rigcall will tell you whether it got through.',
      );
    }
    await outbox.remove(marker);
    if (!isDenied(error)) throw failed;
    void clock.sync();
    throw new Refusal(`Could not ${verb} check-in. ${NOT_ACCEPTED}`);
  }
  await outbox.remove(marker);
}

export function startCheckIn(
  link: CheckInLink,
  presence: Presence,
  returnBy: number,
): Promise<void> {
  const ref = presenceRef(link.db, presence.id);
  return writeByDeadline(link, presence.id, 'start', (transaction, sendBy, exists) => {
    // It exists when this is a second try, and the first landed unheard.
    if (exists) transaction.update(ref, { state: 'live', returnBy, sendBy });
    else
      transaction
        .set(ref, { ...withoutId(presence), returnBy, sendBy })
        .set(pointerRef(link.db, link.userId), { presenceId: presence.id });
  });
}

export function extendCheckIn(link: CheckInLink, id: string, returnBy: number): Promise<void> {
  return writeByDeadline(link, id, 'extend', (transaction, sendBy) =>
    transaction.update(presenceRef(link.db, id), { state: 'live', returnBy, sendBy }),
  );
}
