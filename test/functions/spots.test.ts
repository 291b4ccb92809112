import { randomUUID } from 'node:crypto';
import { readCatalogue } from '~/functions/src/spot/catalogue';
import { loadCatalogue } from '~/scripts/spots/loadCatalogue';
import { buildSpot } from '../support/builders';
import { BAY, COVE, createTestServer } from '../support/testServer';
import { offsetPosition } from '../support/tracks';

let server;

beforeEach(async () => {
  server = await createTestServer();
});

const buildNewSpot = (northM, name = 'New Beach') => ({
  id: randomUUID(),
  name,
  disciplines: ['kite'],
  ...offsetPosition(BAY, 0, northM),
});
const countSpots = async () => (await readCatalogue(server.db)).spots.length;

test('a new spot gets its time zone and country', async () => {
  const spot = buildNewSpot(5000);
  await server.callAs('ana', 'addSpot', spot);
  expect((await readCatalogue(server.db)).find(spot.id)).toMatchObject({
    timeZone: 'Europe/Madrid',
    countryName: 'Spain',
  });
});

test('a spot within 300 m is rejected with the name of the existing spot', async () => {
  await expect(server.callAs('ana', 'addSpot', buildNewSpot(250))).rejects.toThrow(
    /^Test Bay is 2\d\d m away/,
  );
});

test('of two concurrent additions at one position, one succeeds', async () => {
  const results = await Promise.allSettled([
    server.callAs('ana', 'addSpot', buildNewSpot(5000)),
    server.callAs('ben', 'addSpot', buildNewSpot(5100)),
  ]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('repeating an addition creates one spot', async () => {
  const spot = buildNewSpot(5000);
  await server.callAs('ana', 'addSpot', spot);
  await server.callAs('ana', 'addSpot', spot);
  expect(await countSpots()).toBe(3);
});

test('reloading the catalogue keeps a merge', async () => {
  await server.callAs('moderator', 'mergeSpots', { sourceId: 'cove', targetId: 'bay' });
  await loadCatalogue(server.db, [BAY, COVE]);
  expect(await countSpots()).toBe(1);
});

test("loading the catalogue skips a row beside a rider's spot", async () => {
  await server.callAs('ana', 'addSpot', buildNewSpot(5000));
  expect(await loadCatalogue(server.db, [buildSpot(buildNewSpot(5100))])).toBe(0);
});
