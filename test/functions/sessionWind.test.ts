import { simulateWind } from '~/dev/server/simulatedWind';
import { DAY, HOUR } from '~/domain/time';
import { runTenMinuteJob } from '~/functions/src/schedules';
import { refreshStations } from '~/functions/src/weather/refreshStations';
import { getDocument } from '../support/project';
import { COVE, createTestServer, TEST_NOW } from '../support/testServer';

let server;

beforeEach(async () => {
  server = await createTestServer();
  server.overrides.set('cove', { ...COVE, windKn: 22, at: TEST_NOW });
  await refreshStations(server);
  server.clock.now += 4 * HOUR;
});

const logCoveSession = fields =>
  server.logSession({ spotId: 'cove', start: TEST_NOW, typedWindKn: null, ...fields });

test('a session gets the station reading at its start', async () => {
  expect(await logCoveSession()).toMatchObject({
    windKnAtStart: 22,
    measuredWinds: [{ source: 'station' }],
  });
});

test('the measured wind puts the session in the guide', async () => {
  await logCoveSession();
  expect((await getDocument(server.db, 'rigGuides/cove')).sizes).toEqual({
    windsurf_fin_20_530: 1,
  });
});

test('a session from last year gets the model hour', async () => {
  const start = TEST_NOW - 300 * DAY;
  expect((await logCoveSession({ start })).measuredWinds).toEqual([
    { ...simulateWind(COVE, start), source: 'model' },
  ]);
});

test('a typed wind takes precedence', async () => {
  expect(await logCoveSession({ typedWindKn: 12 })).toMatchObject({
    typedWindKn: 12,
    windKnAtStart: 12,
  });
});

test('each rig gets the wind at its own start', async () => {
  const rigChangedAt = TEST_NOW + 2 * HOUR;
  const earlierRigs = [{ start: TEST_NOW, gearId: 'big', size: 7, foil: false, typedWindKn: null }];
  const { measuredWinds } = await logCoveSession({
    earlierRigs,
    rigChangedAt,
    end: TEST_NOW + 3 * HOUR,
  });
  expect(measuredWinds).toMatchObject([{ at: TEST_NOW }, { at: rigChangedAt }]);
});

test('removing the spot removes the wind', async () => {
  const { id } = await logCoveSession();
  expect(await logCoveSession({ id, spotId: null })).toMatchObject({
    windKnAtStart: null,
    measuredWinds: [],
  });
});

test('the schedule retries a failed lookup', async () => {
  server.faults['/forecast'] = response => response.sendStatus(500);
  const { id, windKnAtStart } = await logCoveSession({ start: TEST_NOW - DAY });
  expect(windKnAtStart).toBeNull();
  delete server.faults['/forecast'];
  server.clock.now += HOUR;
  await runTenMinuteJob(server);
  expect((await getDocument(server.db, `sessions/${id}`)).measuredWinds).toMatchObject([
    { source: 'model' },
  ]);
});
