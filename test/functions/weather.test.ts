import noop from 'lodash/noop';
import sum from 'lodash/sum';
import times from 'lodash/times';
import { DAY, HOUR, MINUTE, SECOND } from '~/domain/time';
import { decodeSamples } from '~/domain/wind/sample';
import { runHourlyJob, runTenMinuteJob } from '~/functions/src/schedules';
import { reserveForecastCalls } from '~/functions/src/weather/forecastBudget';
import { refreshStations } from '~/functions/src/weather/refreshStations';
import { buildPresence } from '../support/builders';
import { getDocument, listDocuments, putDocuments } from '../support/project';
import { COVE, createTestServer, TEST_NOW } from '../support/testServer';
import { offsetPosition } from '../support/tracks';

let server;

const FAULTS = {
  'status 429': response => response.sendStatus(429),
  'status 500': response => response.sendStatus(500),
  'a hang': noop,
  'a truncated 200': response => response.send('{"hourly":{"time":[1 Unexpected error'),
};

async function readWeatherData() {
  return Promise.all(
    ['forecastHours', 'windPacks', 'stationReadings'].map(name => listDocuments(server.db, name)),
  );
}

describe('with an ample budget', () => {
  beforeEach(async () => {
    server = await createTestServer({ weatherSettings: { timeoutMs: 2 * SECOND } });
    await Promise.all([runHourlyJob(server), runTenMinuteJob(server)]);
  });

  test('the hourly job stores 120 hours for each spot', async () => {
    expect(
      (await listDocuments(server.db, 'forecastHours')).map(
        ({ hours }) => decodeSamples(hours).length,
      ),
    ).toEqual([120, 120]);
  });

  test('a station serves only the spots within its range', async () => {
    server.overrides.set('distant', { ...offsetPosition(COVE, 0, 3100), windKn: 30, at: TEST_NOW });
    await refreshStations(server);
    expect(await listDocuments(server.db, 'stationReadings')).toMatchObject([
      { source: 'metar', spotIds: ['bay'] },
    ]);
  });

  test('an unchanged reading is not written again', async () => {
    const before = await server.db.doc('stationReadings/metar-SIM0').get();
    server.clock.now += 10 * MINUTE;
    const batchSpy = jest.spyOn(server.db, 'batch');
    await refreshStations(server);
    expect([before.exists, batchSpy.mock.calls.length]).toEqual([true, 0]);
  });

  test('history keeps the readings of the last 3 days', async () => {
    for (const days of [2, 4]) {
      server.clock.now = TEST_NOW + days * DAY;
      await refreshStations(server);
    }
    const { history } = await getDocument(server.db, 'stationReadings/metar-SIM0');
    expect(decodeSamples(history).map(({ at }) => (at - TEST_NOW) / DAY)).toEqual([2, 4]);
  });

  test('a station without readings for 3 days is deleted', async () => {
    server.overrides.set('cove', { ...COVE, windKn: 30, at: TEST_NOW });
    await refreshStations(server);
    server.clock.now += 4 * DAY;
    await refreshStations(server);
    expect(await listDocuments(server.db, 'stationReadings')).toMatchObject([{ source: 'metar' }]);
  });

  test.each(Object.keys(FAULTS))('%s from every provider leaves the stored data', async fault => {
    const expected = await readWeatherData();
    for (const path of ['/forecast', '/metar', '/ndbc', '/open-wind-map'])
      server.faults[path] = FAULTS[fault];
    server.clock.now += HOUR;
    await Promise.all([runHourlyJob(server), runTenMinuteJob(server)]);
    expect(await readWeatherData()).toEqual(expected);
  });

  test('a failing source does not stop another source', async () => {
    server.faults['/metar'] = FAULTS['status 500'];
    server.overrides.set('cove', { ...COVE, windKn: 30, at: TEST_NOW });
    await runTenMinuteJob(server);
    expect(await getDocument(server.db, 'stationReadings/openWindMap-0')).toMatchObject({
      reading: { windKn: 30 },
    });
  });

  test('a failing source does not stop overdue and expired marking', async () => {
    server.faults['/metar'] = FAULTS['status 500'];
    const startedAt = TEST_NOW - 9 * HOUR;
    const presences = [TEST_NOW - 1, null, TEST_NOW + HOUR].map((returnBy, index) =>
      buildPresence({ id: `p${index}`, startedAt, returnBy }),
    );
    await putDocuments(server.db, 'livePresence', presences);
    await runTenMinuteJob(server);
    expect((await listDocuments(server.db, 'livePresence')).map(({ state }) => state)).toEqual([
      'overdue',
      'expired',
      'live',
    ]);
  });

  test.each([
    [59, false],
    [61, true],
  ])('opening a spot after %d minutes refetches its forecast: %s', async (minutes, expected) => {
    server.clock.now += minutes * MINUTE;
    await server.callAs('ana', 'openSpot', { spotId: 'bay' });
    expect((await getDocument(server.db, 'forecastHours/bay')).fetchedAt === server.clock.now).toBe(
      expected,
    );
  });
});

describe('with a budget of one call an hour', () => {
  const readForecastIds = async () =>
    (await listDocuments(server.db, 'forecastHours')).map(({ id }) => id);

  beforeEach(async () => {
    server = await createTestServer({ weatherSettings: { dailyBudget: 20 } });
  });

  test('a followed spot is refreshed first', async () => {
    await server.db.doc('users/ana').update({ followedSpotIds: ['cove'] });
    await runHourlyJob(server);
    expect(await readForecastIds()).toEqual(['cove']);
  });

  test('unused spots are refreshed oldest first', async () => {
    await runHourlyJob(server);
    server.clock.now += HOUR;
    await runHourlyJob(server);
    expect(await readForecastIds()).toEqual(['bay', 'cove']);
  });

  test('concurrent reservations do not exceed the limit', async () => {
    expect(sum(await Promise.all(times(10, () => reserveForecastCalls(server, 1))))).toBe(1);
  });
});
