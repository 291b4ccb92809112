import { runTransaction, type Firestore, type Transaction } from 'firebase/firestore';
import { SECOND } from '~/domain/time';
import { waitAtMost } from './deadline';

/** A write that fails without a connection. A plain one would wait, and land at some later time. */
export async function writeNow(
  db: Firestore,
  write: (transaction: Transaction) => unknown,
  patience = 15 * SECOND,
): Promise<void> {
  await waitAtMost(
    patience,
    runTransaction(db, async transaction => write(transaction), { maxAttempts: 1 }),
  );
}
