import fc from 'fast-check';
import times from 'lodash/times';
import { DAY } from '~/domain/time';
import { rebuildDerived } from '~/functions/src/logbook/rebuildDerived';
import { syncRider } from '~/functions/src/logbook/syncRider';
import { onSessionWritten } from '~/functions/src/session/onSessionWritten';
import { readCatalogue } from '~/functions/src/spot/catalogue';
import { buildRig, buildSession, buildSpot } from '../support/builders';
import { readDerivedData, recomputeDerivedData } from '../support/derivedData';
import { putDocuments } from '../support/project';
import { createTestServer, TEST_NOW } from '../support/testServer';

const USER_IDS = ['ana', 'ben', 'moderator'];

const editArbitrary = fc.record({
  sessionIndex: fc.nat(5),
  fields: fc.option(
    fc.record({
      spotId: fc.constantFrom('bay', 'bay', 'cove', null),
      rig: fc.constantFrom(buildRig(4.7), buildRig(6.2), buildRig(4, { foil: true })),
      typedWindKn: fc.constantFrom(12, 18, 27, null),
      isPrivate: fc.boolean(),
    }),
  ),
  // One entry per delivery of the edit's event: the number of later edits by which it is delayed.
  deliveryDelays: fc.array(fc.nat(8), { minLength: 1, maxLength: 2 }),
});

test('derived data equals a recomputation after repeated, reordered and concurrent events', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(editArbitrary, { minLength: 12, maxLength: 24 }), async edits => {
      const server = await createTestServer();
      const { db } = server;
      const deliveries = [];
      const eventsByStep = times(edits.length + 8, () => []);
      for (const [step, events] of eventsByStep.entries()) {
        if (edits[step]) {
          const { sessionIndex, fields, deliveryDelays } = edits[step];
          const ids = { id: `session-${sessionIndex}`, userId: USER_IDS[sessionIndex % 3] };
          if (fields)
            await putDocuments(
              db,
              'sessions',
              buildSession({ ...ids, ...fields, start: TEST_NOW - (sessionIndex + 1) * DAY }),
            );
          else await db.doc(`sessions/${ids.id}`).delete();
          for (const delay of deliveryDelays) eventsByStep[step + delay].push(ids);
        }
        deliveries.push(...events.map(({ userId, id }) => syncRider(db, userId, [id])));
      }
      await Promise.all(deliveries);
      expect(await readDerivedData(db)).toEqual(await recomputeDerivedData(db));
    }),
    { numRuns: 12, endOnFailure: true },
  );
});

describe('after one session', () => {
  let server;
  let session;

  beforeEach(async () => {
    server = await createTestServer({ spots: [buildSpot({ tier: 'unconfirmed' })] });
    session = await server.logSession();
  });

  test('the spot is confirmed for its discipline', async () => {
    expect((await readCatalogue(server.db)).find('bay')).toMatchObject({
      tier: 'known',
      disciplines: ['windsurf'],
    });
  });

  test('a change of weight does not alter what the session contributed', async () => {
    const expected = await readDerivedData(server.db);
    await server.db.doc('users/ana').update({ weightKg: 120 });
    await onSessionWritten(server, 'ana', session.id);
    expect(await readDerivedData(server.db)).toEqual(expected);
  });

  test('a rebuild repairs a corrupted guide', async () => {
    await server.db.doc('rigGuides/bay').update({ sizes: { windsurf_fin_5_100: 9 } });
    await rebuildDerived(server.db);
    expect(await readDerivedData(server.db)).toEqual(await recomputeDerivedData(server.db));
  });
});
