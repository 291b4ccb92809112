import pickBy from 'lodash/pickBy';
import { withoutId } from '~/domain/id';
import {
  buildAlert,
  buildGear,
  buildPlan,
  buildPresence,
  buildProfile,
  buildSession,
} from '../support/builders';
import { isAllowed, setUpRulesEnvironment } from '../support/rulesEnvironment';

const { clients, resetDatabase } = setUpRulesEnvironment();

const ownedByAna = { userId: 'ana' };
const READ = 'get list';
const ALL = 'get list create update delete';

// `rider` applies to every signed-in user. `update` is a change that the owner may make, if any is.
const COLLECTIONS = {
  users: { id: 'ana', fields: buildProfile(), update: { weightKg: 70 }, owner: 'get update' },
  gear: { fields: buildGear('sail', 5.3), update: { retired: true }, owner: ALL },
  sessions: { fields: buildSession(), update: { rating: 'big' }, owner: ALL },
  windAlerts: { fields: buildAlert(), update: { enabled: false }, owner: ALL },
  livePresence: {
    fields: buildPresence({ state: 'ended', endedAt: 1 }),
    update: { offerClosed: true },
    owner: 'get list update',
  },
  plans: {
    fields: buildPlan(),
    update: { state: 'cancelled' },
    rider: READ,
    owner: 'get list create update',
  },
  presencePointers: { id: 'ana', owner: 'get' },
  riderSummaries: { id: 'ana', owner: 'get' },
  tracks: { owner: 'get' },
  trackPreviews: { owner: 'get' },
  reports: { moderator: READ },
  'spots/bay/messages': {
    fields: { ...ownedByAna, hidden: false },
    update: { hidden: true },
    rider: 'get',
  },
};
for (const name of [
  'spots',
  'spotPacks',
  'windPacks',
  'forecastHours',
  'stationReadings',
  'rigGuides',
  'leaderboardRows',
  'feedEntries',
]) {
  COLLECTIONS[name] = { rider: READ };
}
for (const name of [
  'ledgers',
  'quivers',
  'withheldVotes',
  'imports',
  'garminLinks',
  'garminInbox',
  'garminAuthorizations',
  'rateLimits',
  'jobState',
  'openedSpots',
  'spotMerges',
  'accountDeletions',
]) {
  COLLECTIONS[name] = { id: 'ana' };
}

describe.each(Object.keys(COLLECTIONS))('%s', name => {
  const {
    id = 'existing',
    fields = ownedByAna,
    update = { value: 1 },
    ...permissions
  } = COLLECTIONS[name];

  test.each(['owner', 'other', 'moderator', 'signedOut'])(
    'permits exactly the listed operations to %s',
    async role => {
      await resetDatabase({ [`${name}/${id}`]: fields });
      const collection = clients[role].collection(name);
      const results = {
        get: await isAllowed(collection.doc(id).get()),
        list: await isAllowed(collection.where('userId', '==', 'ana').get()),
        create: await isAllowed(collection.doc('created').set(withoutId(fields))),
        update: await isAllowed(collection.doc(id).update(update)),
        delete: await isAllowed(collection.doc(id).delete()),
      };
      const expected = role === 'signedOut' ? '' : (permissions[role] ?? permissions.rider ?? '');
      expect(Object.keys(pickBy(results)).join(' ')).toBe(expected);
    },
  );
});

describe.each(['owner', 'other', 'moderator'])('a hidden message, for %s,', role => {
  beforeEach(() => resetDatabase({ 'spots/bay/messages/m1': { ...ownedByAna, hidden: true } }));

  test('cannot be read', async () => {
    expect(await isAllowed(clients[role].doc('spots/bay/messages/m1').get())).toBe(false);
  });

  test('cannot be queried', async () => {
    expect(
      await isAllowed(
        clients[role].collection('spots/bay/messages').where('hidden', '==', true).get(),
      ),
    ).toBe(false);
    expect(await isAllowed(clients[role].collectionGroup('messages').get())).toBe(false);
  });
});

test('a moderator whose role was revoked cannot read reports with an old token', async () => {
  await resetDatabase({ 'users/moderator': buildProfile({ isModerator: false }) });
  expect(await isAllowed(clients.moderator.collection('reports').get())).toBe(false);
});
