import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, SECOND } from '~/domain/time';
import { startCheckIn } from '~/features/presence/api/checkIn';
import { openProject } from '~/scripts/project';
import { buildPresence, buildProfile } from '../support/builders';
import { startLinkProxy } from '../support/linkProxy';
import { getDocument, putDocuments } from '../support/project';
import { startOutboxClient } from '../support/sdkClient';

const projectId = `demo-${randomUUID().slice(0, 18)}`;
const { db } = openProject(projectId);
let proxy;
let client;
let presence;

beforeEach(async () => {
  const userId = randomUUID();
  await putDocuments(db, 'users', buildProfile({ id: userId }));
  proxy = await startLinkProxy();
  client = startOutboxClient({ projectId, userId, port: proxy.port });
  presence = buildPresence({ userId });
});

afterEach(() => {
  client.stop();
  proxy.close();
});

const requestCheckIn = () =>
  startCheckIn({ ...client, timeoutMs: 3 * SECOND }, presence, Date.now() + HOUR);

/** Restores the link, and returns the stored presence and the messages for the rider. */
async function reconnectAndReadOutcome() {
  proxy.setMode('pass');
  await sleep(SECOND);
  await client.waitUntilIdle();
  return {
    stored: await getDocument(db, `livePresence/${presence.id}`),
    messages: client.outbox.items.getState().map(({ message }) => message),
  };
}

test('a check-in on a working link is stored', async () => {
  await requestCheckIn();
  expect(await reconnectAndReadOutcome()).toMatchObject({
    stored: { state: 'live' },
    messages: [],
  });
});

test.each(['cut', 'stall', 'dropResponses'])(
  'a check-in that fails in mode %s is never stored',
  async mode => {
    proxy.setMode(mode);
    await expect(requestCheckIn()).rejects.toThrow('Could not start check-in, no connection');
    expect(await reconnectAndReadOutcome()).toEqual({ stored: undefined, messages: [] });
  },
);

test('a commit that is delivered after its deadline is denied', async () => {
  proxy.setModeOnText('returnBy', 'stall');
  await expect(requestCheckIn()).rejects.toThrow('Could not confirm check-in');
  expect(await reconnectAndReadOutcome()).toEqual({
    stored: undefined,
    messages: [expect.stringContaining('did not start')],
  });
});

test('after a lost commit response the rider learns that the check-in started', async () => {
  proxy.setModeOnText('returnBy', 'dropResponses');
  await expect(requestCheckIn()).rejects.toThrow('Could not confirm check-in');
  expect(await reconnectAndReadOutcome()).toMatchObject({
    stored: { state: 'live' },
    messages: [expect.stringContaining('did start')],
  });
});
