import noop from 'lodash/noop';
import { z } from 'zod';
import { DAY, MINUTE, SECOND } from '~/domain/time';
import { createMemoryStorage } from '~/test/support/memoryStorage';
import { NotYet } from '../outbox/job';
import { createOutbox } from '../outbox/outbox';
import { startSender } from '../outbox/sender';

jest.useFakeTimers();

const buildError = code => Object.assign(new Error(code), { code });
const send = jest.fn();
const buildJob = fields => ({
  schema: z.string(),
  describe: String,
  send: (_, payload) => send(payload),
  ...fields,
});
const sessionJob = buildJob({ kind: 'session', lane: 'outing' });
const chatJob = buildJob({ kind: 'chat', lane: 'social', lapses: true });
const link = { userId: 'ana', clock: { now: () => Date.now() } };
let outbox;

beforeEach(() => {
  send.mockReset();
  outbox = createOutbox(createMemoryStorage(), link);
});

async function runSender(durationMs = MINUTE) {
  const network = { isOnline: () => true, subscribe: () => noop };
  const stopSender = startSender({
    outbox,
    jobs: [sessionJob, chatJob],
    link,
    network,
    crashLog: { record: noop },
  });
  await jest.advanceTimersByTimeAsync(durationMs);
  stopSender();
  return send.mock.calls.flat();
}

test('a transient failure is retried before later items are sent', async () => {
  send.mockRejectedValueOnce(buildError('unavailable'));
  await outbox.add(sessionJob, 'first');
  await outbox.add(sessionJob, 'second');
  expect(await runSender()).toEqual(['first', 'first', 'second']);
});

test('the outing lane is sent before the social lane', async () => {
  await outbox.add(chatJob, 'chat');
  await outbox.add(sessionJob, 'back');
  expect(await runSender()).toEqual(['back', 'chat']);
});

test('a denied item is marked failed and keeps its payload', async () => {
  send.mockRejectedValueOnce(buildError('permission-denied'));
  await outbox.add(chatJob, 'typed text');
  await runSender();
  expect(outbox.items.getState()).toMatchObject([{ status: 'failed', payload: 'typed text' }]);
});

test('after 24 hours only jobs that do not lapse are sent', async () => {
  await outbox.add(chatJob, 'chat');
  await outbox.add(sessionJob, 'session');
  jest.advanceTimersByTime(DAY + 1);
  expect(await runSender()).toEqual(['session']);
});

test('a rate-limited item waits until the given time', async () => {
  send.mockRejectedValueOnce(new NotYet(Date.now() + 50 * SECOND));
  await outbox.add(chatJob, 'chat');
  expect(await runSender(49 * SECOND)).toHaveLength(1);
  expect(await runSender(2 * SECOND)).toHaveLength(2);
});

test('an unreadable outbox is copied before it is overwritten', async () => {
  const storage = createMemoryStorage({ 'outbox:ana': '{"format":1,"ite' });
  await createOutbox(storage, link).add(chatJob, 'new');
  expect(storage.values.get('outbox:ana:unreadable')).toBe('{"format":1,"ite');
});
