import times from 'lodash/times';
import { withoutId } from '~/domain/id';
import { gearIdsOf, MAX_RIG_CHANGES } from '~/domain/rig';
import { DAY, HOUR, SECOND } from '~/domain/time';
import { buildPresence, buildRig, buildSession } from '../support/builders';
import { isAllowed, setUpRulesEnvironment, writePresence } from '../support/rulesEnvironment';

const { clients, seedDocuments } = setUpRulesEnvironment();

const createPresence = fields => isAllowed(writePresence(clients.owner, buildPresence(fields)));
const updatePresence = (fields, client = clients.owner) =>
  isAllowed(client.doc('livePresence/first').update(fields));
const buildCheckIn = (deadlineMs = 30 * SECOND) => ({
  returnBy: Date.now() + HOUR,
  sendBy: Date.now() + deadlineMs,
});

test.each([
  { userId: 'ben' },
  { displayName: 'Ben' },
  { state: 'overdue' },
  { weightKg: 80 },
  { startedAt: Date.now() + DAY },
  { returnBy: Date.now() + HOUR },
])('a presence with %j is denied', async fields => {
  expect(await createPresence(fields)).toBe(false);
});

test.each([
  ['other', true],
  ['signedOut', false],
])('%s can read an open presence: %s', async (role, expected) => {
  await createPresence({ id: 'first' });
  expect(await isAllowed(clients[role].doc('livePresence/first').get())).toBe(expected);
});

test.each([
  ['live', {}, false],
  ['overdue for a day', { startedAt: Date.now() - 2 * DAY, returnBy: Date.now() - DAY }, false],
  ['ended', { state: 'ended', endedAt: 1 }, true],
  ['expired', { startedAt: Date.now() - 9 * HOUR }, true],
])('a second presence while the first is %s', async (_, fields, expected) => {
  await seedDocuments({
    'livePresence/first': buildPresence(fields),
    'presencePointers/ana': { presenceId: 'first' },
  });
  expect(await createPresence()).toBe(expected);
});

test.each([
  [30, true],
  [-1, false],
])('a check-in with its deadline in %d s is allowed: %s', async (seconds, expected) => {
  expect(await createPresence(buildCheckIn(seconds * SECOND))).toBe(expected);
});

test.each(['other', 'moderator'])("%s cannot end the owner's presence", async role => {
  await createPresence({ id: 'first' });
  expect(await updatePresence({ state: 'ended', endedAt: 1 }, clients[role])).toBe(false);
});

test.each([{ returnBy: null }, { state: 'expired' }, { spotId: 'cove' }])(
  'the owner cannot update a check-in with %j',
  async fields => {
    await createPresence({ id: 'first', ...buildCheckIn() });
    expect(await updatePresence(fields)).toBe(false);
  },
);

describe("the largest valid outing is within the rules' expression limit", () => {
  const rig = buildRig(5.3, { foil: true });
  const outing = {
    rig,
    gearIds: gearIdsOf(rig),
    rigChangedAt: 9,
    typedWindKn: 20,
    earlierRigs: times(MAX_RIG_CHANGES, start => ({
      start,
      gearId: 'sail',
      size: 6,
      foil: true,
      typedWindKn: 15,
    })),
  };

  test('as a presence', async () => {
    await createPresence({ id: 'first' });
    expect(await updatePresence(outing)).toBe(true);
  });

  test('as a created and then edited session', async () => {
    const ref = clients.owner.doc('sessions/largest');
    expect(
      await isAllowed(ref.set(withoutId(buildSession({ ...outing, typedDistanceKm: 10 })))),
    ).toBe(true);
    expect(await isAllowed(ref.update({ rating: 'big' }))).toBe(true);
  });
});
