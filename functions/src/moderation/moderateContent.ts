import type { InputOf } from '~/domain/callable';
import { withoutId } from '~/domain/id';
import { moderateContentContract } from '~/domain/moderation';
import { Refusal } from '~/domain/refusal';
import type { Server } from '../server';
import { readTarget } from './readTarget';
import { buildReport } from './reportContent';

type Input = InputOf<typeof moderateContentContract>;

function getTargetUpdate({ target, action }: Input): Record<string, unknown> {
  const isRemoved = action === 'remove';
  if (target.kind === 'message') return { hidden: isRemoved };
  if (target.kind === 'session') return { isStruck: isRemoved };
  if (target.kind === 'plan' && isRemoved) return { state: 'cancelled', note: '' };
  throw new Refusal(`You cannot ${action} a ${target.kind}.`);
}

/** Updates the target and the status of all its reports atomically. */
export async function moderateContent(
  server: Server,
  input: Input,
  moderatorId: string,
): Promise<void> {
  const { db } = server;
  const { target, action } = input;
  const status = action === 'remove' ? 'removed' : 'dismissed';
  const batch = db.batch();
  if (action !== 'dismiss')
    batch.update(db.doc((await readTarget(db, target)).path), getTargetUpdate(input));

  const reports = await db
    .collection('reports')
    .where('target.kind', '==', target.kind)
    .where('target.id', '==', target.id)
    .get();
  for (const { ref } of reports.docs) batch.update(ref, { status });
  if (action === 'remove') {
    // The moderator's own report keeps the target listed, and so restorable, without other reports.
    const report = await buildReport(
      server,
      { target, reason: target.kind === 'session' ? 'incorrect' : 'abuse' },
      moderatorId,
    );
    batch.set(db.doc(`reports/${report.id}`), { ...withoutId(report), status });
  }
  await batch.commit();
}
