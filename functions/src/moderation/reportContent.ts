import type { InputOf } from '~/domain/callable';
import { withoutId } from '~/domain/id';
import { reportContentContract, reportSchema, type Report } from '~/domain/moderation';
import { profileSchema } from '~/domain/profile';
import { Refusal } from '~/domain/refusal';
import { DAY } from '~/domain/time';
import { commit } from '../lib/commit';
import { hashToId } from '../lib/hashToId';
import { consumeRateLimit, type RateLimit } from '../lib/rateLimit';
import { readDoc, requireProfile } from '../lib/read';
import type { Server } from '../server';
import { readTarget } from './readTarget';

const REPORT_LIMIT: RateLimit = { action: 'report', maxCount: 50, windowMs: DAY };

type ReportInput = InputOf<typeof reportContentContract>;

export async function buildReport(
  { db, now }: Server,
  { target, reason }: ReportInput,
  reporterId: string,
): Promise<Report> {
  const { authorId, excerpt, spotId } = await readTarget(db, target);
  const author = authorId ? await readDoc(db, `users/${authorId}`, profileSchema) : null;
  const id = hashToId(`${reporterId}/${target.kind}/${target.id}`);
  return {
    id,
    target,
    reason,
    reporterId,
    authorId,
    authorName: author?.displayName ?? null,
    excerpt,
    spotId,
    createdAt: now(),
    status: 'open',
  };
}

export async function reportContent(
  server: Server,
  input: ReportInput,
  userId: string,
): Promise<void> {
  const { db, now } = server;
  await requireProfile(db, userId);
  const report = await buildReport(server, input, userId);
  await commit(db, async change => {
    const path = `reports/${report.id}`;
    if (await change.read(path, reportSchema)) return;
    const retryAt = await consumeRateLimit(change, userId, REPORT_LIMIT, now());
    if (retryAt) throw new Refusal(`You can send ${REPORT_LIMIT.maxCount} reports a day.`);
    change.write(path, withoutId(report));
  });
}
