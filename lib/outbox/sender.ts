import { Refusal } from '~/domain/refusal';
import { DAY, SECOND } from '~/domain/time';
import type { CrashLog, NetworkService } from '~/services';
import { explain, isExpected, isPassing } from '../errors';
import { LANES, NotYet, type Job, type Link } from './job';
import type { Outbox } from './outbox';
import type { OutboxItem } from './stored';

const FIRST_PAUSE = SECOND / 4;
const LONGEST_PAUSE = 30 * SECOND;

interface Lane {
  name: Job['lane'];
  busy: boolean;
  failures: number;
  pause?: ReturnType<typeof setTimeout>;
}

interface SenderOptions {
  outbox: Outbox;
  jobs: readonly Job[];
  link: Link;
  network: NetworkService;
  crashLog: CrashLog;
}

/** Sends the outbox whenever there is a connection, until the function that it returns is called. */
export function startSender({ outbox, jobs, link, network, crashLog }: SenderOptions): () => void {
  const lanes = LANES.map((name): Lane => ({ name, busy: false, failures: 0 }));
  const jobOf = (item?: OutboxItem): Job | undefined =>
    jobs.find(({ kind }) => kind === item?.kind);
  const headOf = (lane: Job['lane']): OutboxItem | undefined =>
    outbox.items.getState().find(item => item.status === 'pending' && jobOf(item)?.lane === lane);
  let stopped = false;

  async function deliver({ id, payload, queuedAt, tried }: OutboxItem, job: Job): Promise<void> {
    if (!tried) await outbox.patch(id, { tried: true });
    if (stopped || headOf(job.lane)?.id !== id) return;

    let outcome: Partial<OutboxItem> | undefined;
    try {
      if (job.lapses && link.clock.now() - queuedAt > DAY)
        throw new Refusal('Not sent within 24 hours.');
      const message = await job.send(link, job.schema.parse(payload));
      if (message) outcome = { status: 'noted', message };
    } catch (error) {
      if (error instanceof NotYet) outcome = { waitUntil: error.until, message: error.message };
      else if (isPassing(error)) throw error;
      else outcome = { status: 'failed', message: explain(error) };
      if (outcome.status === 'failed' && !isExpected(error)) crashLog.record(error);
    }
    if (!stopped) await (outcome ? outbox.patch(id, outcome) : outbox.remove(id));
  }

  function pause(lane: Lane, length: number): void {
    if (stopped) return;
    lane.pause = setTimeout(() => {
      lane.pause = undefined;
      pump();
    }, length);
  }

  async function run(lane: Lane): Promise<void> {
    const item = headOf(lane.name);
    const job = jobOf(item);
    if (!item || !job || lane.busy || lane.pause || (lane.name === 'social' && headOf('outing')))
      return;
    const wait = (item.waitUntil ?? 0) - link.clock.now();
    if (wait > 0) return pause(lane, Math.min(wait, LONGEST_PAUSE));

    lane.busy = true;
    try {
      await deliver(item, job);
      lane.failures = 0;
    } catch {
      pause(lane, Math.min(FIRST_PAUSE * 2 ** lane.failures++, LONGEST_PAUSE));
    }
    lane.busy = false;
    pump();
  }

  function pump(): void {
    if (!stopped && network.isOnline()) lanes.forEach(run);
  }

  function wake(): void {
    for (const lane of lanes) {
      clearTimeout(lane.pause);
      lane.pause = undefined;
    }
    pump();
  }

  const subscriptions = [outbox.items.subscribe(pump), network.subscribe(wake)];
  outbox.change(items => items).then(pump, crashLog.record);
  return () => {
    stopped = true;
    wake();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
