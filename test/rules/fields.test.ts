import { withoutId } from '~/domain/id';
import { HOUR } from '~/domain/time';
import {
  buildAlert,
  buildGear,
  buildPlan,
  buildProfile,
  buildRig,
  buildSession,
} from '../support/builders';
import { isAllowed, setUpRulesEnvironment } from '../support/rulesEnvironment';

const { clients, seedDocuments } = setUpRulesEnvironment();

const session = buildSession();
const VALID_DOCUMENTS = {
  gear: buildGear('sail', 5.3),
  sessions: session,
  windAlerts: buildAlert(),
  plans: buildPlan(),
};

const INVALID_FIELDS = {
  gear: [
    { userId: 'ben' },
    { extra: 1 },
    { label: 'x'.repeat(61) },
    { size: '5.3' },
    { sizeUnit: 'l' },
    { discipline: 'kite' },
    { retired: 'no' },
  ],
  sessions: [
    { userId: 'ben' },
    { extra: 1 },
    { source: 'garmin' },
    { topSpeedKn: 50 },
    { alpha500Kn: 30 },
    { distanceKm: 9 },
    { track: {} },
    { isStruck: false },
    { measuredWinds: [] },
    { end: session.start },
    { end: session.start + 17 * HOUR },
    { start: Date.now() + HOUR, end: Date.now() + 2 * HOUR },
    { typedDistanceKm: 100 },
    { typedWindKn: 71 },
    { rating: 'great' },
    { spotId: 'a/b' },
    { rig: buildRig(99) },
  ],
  windAlerts: [
    { userId: 'ben' },
    { lastFiredAt: 0 },
    { announcedDates: [] },
    { minKn: 30 },
    { maxKn: 71 },
    { dirs: [] },
    { dirs: [8] },
    { days: [7] },
    { fromHour: 24 },
    { toHour: 1.5 },
  ],
  plans: [
    { creatorId: 'ben' },
    { creatorName: 'Ben' },
    { extra: 1 },
    { joinerIds: ['ben'] },
    { joinerNames: { ben: 'Ben' } },
    { state: 'past' },
    { note: 'x'.repeat(201) },
    { startsAt: 1 },
  ],
};

describe.each(Object.keys(VALID_DOCUMENTS))('%s', name => {
  const validFields = withoutId(VALID_DOCUMENTS[name]);

  test.each(INVALID_FIELDS[name])('cannot be created or updated with %j', async fields => {
    await seedDocuments({ [`${name}/existing`]: validFields });
    expect(
      await isAllowed(clients.owner.doc(`${name}/created`).set({ ...validFields, ...fields })),
    ).toBe(false);
    expect(await isAllowed(clients.owner.doc(`${name}/existing`).update(fields))).toBe(false);
  });
});

describe('users', () => {
  test('a new user can create a valid profile', async () => {
    expect(await isAllowed(clients.newcomer.doc('users/newcomer').set(buildProfile()))).toBe(true);
  });

  test.each([
    { isModerator: true },
    { garminLinked: true },
    { garminStatus: 'ok' },
    { extra: 1 },
    { weightKg: 29 },
    { weightKg: 201 },
    { displayName: 'A' },
    { displayName: 'x'.repeat(31) },
    { disciplines: [] },
    { units: 'mph' },
    { followedSpotIds: ['a/b'] },
  ])('cannot be created or updated with %j', async fields => {
    expect(await isAllowed(clients.newcomer.doc('users/newcomer').set(buildProfile(fields)))).toBe(
      false,
    );
    expect(await isAllowed(clients.owner.doc('users/ana').update(fields))).toBe(false);
  });

  test('a profile cannot be recreated during its deletion', async () => {
    await seedDocuments({ 'accountDeletions/newcomer': {} });
    expect(await isAllowed(clients.newcomer.doc('users/newcomer').set(buildProfile()))).toBe(false);
  });
});

test.each(['gear', 'sessions', 'windAlerts'])(
  'a user without a profile cannot create %s',
  async name => {
    expect(
      await isAllowed(
        clients.newcomer
          .doc(`${name}/created`)
          .set({ ...withoutId(VALID_DOCUMENTS[name]), userId: 'newcomer' }),
      ),
    ).toBe(false);
  },
);

test.each(['gear', 'sessions', 'windAlerts'])(
  'another user cannot take ownership of %s',
  async name => {
    await seedDocuments({ [`${name}/existing`]: VALID_DOCUMENTS[name] });
    expect(await isAllowed(clients.other.doc(`${name}/existing`).update({ userId: 'ben' }))).toBe(
      false,
    );
  },
);

test.each([
  [{ rating: 'big' }, true],
  [{ end: session.end + 1 }, false],
  [{ topSpeedKn: 50 }, false],
])('updating a tracked session with %j is allowed: %s', async (fields, expected) => {
  await seedDocuments({ 'sessions/tracked': { ...session, track: {}, topSpeedKn: 20 } });
  expect(await isAllowed(clients.owner.doc('sessions/tracked').update(fields))).toBe(expected);
});
