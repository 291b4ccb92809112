import { gzipSync } from 'node:zlib';
import times from 'lodash/times';
import { getLocalWeatherSettings } from '~/dev/server/localSettings';
import { DAY, HOUR, SECOND } from '~/domain/time';
import { buildWindSample } from '~/test/support/builders';
import { startHttpServer } from '~/test/support/httpServer';
import { parseMetarCsv } from '../providers/metar';
import { parseNdbcText } from '../providers/ndbc';
import { parseOpenWindMapResponse } from '../providers/openWindMap';
import { createWeatherProviders } from '../providers/weatherProviders';

const AT = Date.UTC(2027, 0, 7, 12);
const position = { lat: 36, lon: -5.6 };
const METAR_HEADER =
  'raw_text,station_id,observation_time,latitude,longitude,wind_dir_degrees,wind_speed_kt,wind_gust_kt';

const buildMetarRow = (wind, coordinates = '36.1,-5.3') =>
  `"METAR, raw",TEST,2027-01-07T12:00:00.000Z,${coordinates},${wind}`;
const parseMetarRows = (...rows) => parseMetarCsv([METAR_HEADER, ...rows].join('\n'));
const buildLocation = (...speeds) => ({
  hourly: {
    time: speeds.map((_, index) => (AT + index * HOUR) / SECOND),
    wind_speed_10m: speeds,
    wind_gusts_10m: [null],
    wind_direction_10m: [90],
  },
});

async function createProviders(handler, settings = {}) {
  return createWeatherProviders({
    ...getLocalWeatherSettings(await startHttpServer(handler)),
    ...settings,
  });
}

describe('METAR', () => {
  test('is fetched as gzip, with status lines before the header', async () => {
    const providers = await createProviders((_, response) =>
      response.send(
        gzipSync(`No errors\n1 results\n${METAR_HEADER}\n${buildMetarRow('90,18,25')}`),
      ),
    );
    expect(await providers.fetchStations('metar')).toMatchObject([
      { id: 'metar-TEST', lat: 36.1, reading: buildWindSample(AT, 18, { gustKn: 25 }) },
    ]);
  });

  test.each([
    ['VRB', null],
    ['0', null],
    ['', null],
    ['360', 360],
  ])('direction %j is %s', (direction, expected) => {
    expect(parseMetarRows(buildMetarRow(`${direction},4,`))[0].reading.dirDeg).toBe(expected);
  });

  test.each([
    buildMetarRow('90,,'),
    buildMetarRow('90,210,'),
    buildMetarRow('90,5,', '-99.99,-99.99'),
    'a "stray quote,row',
  ])('drops only the invalid row %j', row => {
    expect(parseMetarRows(row, buildMetarRow('90,18,'))).toHaveLength(1);
  });
});

describe('NDBC', () => {
  const parseRow = wind =>
    parseNdbcText(`#STN LAT\n#text deg\nB1  45.1 -124.2 2027 01 07 12 00 ${wind} MM`);

  test('converts m/s and reads MM as missing', () => {
    expect(parseRow('MM 10.0 MM')[0].reading).toEqual({
      at: AT,
      windKn: 19.44,
      gustKn: null,
      dirDeg: null,
    });
  });

  test('drops a row without wind', () => expect(parseRow('MM MM MM')).toEqual([]));
});

describe('OpenWindMap', () => {
  const row = {
    id: 7,
    meta: { name: 'Pier' },
    location: { latitude: 43, longitude: 5, success: true },
    measurements: { date: '2027-01-07T12:00:00Z', wind_heading: 0, wind_speed_avg: 37.04 },
  };

  test('converts km/h and keeps 0 as north', () => {
    expect(parseOpenWindMapResponse({ data: [row] })[0].reading).toEqual({
      at: AT,
      windKn: 20,
      gustKn: null,
      dirDeg: 0,
    });
  });

  test.each([
    { location: { latitude: 0, longitude: 0, success: true } },
    { location: { success: false } },
    { measurements: { ...row.measurements, wind_speed_avg: null } },
  ])('drops only the row with %j', fields => {
    expect(parseOpenWindMapResponse({ data: [{ ...row, ...fields }, row] })).toHaveLength(1);
  });
});

describe('Open-Meteo', () => {
  const fetchBody = async (body, positionCount) =>
    (await createProviders((_, response) => response.json(body))).fetchForecasts(
      times(positionCount, () => position),
    );

  test('reads an object for one position', async () => {
    expect(await fetchBody(buildLocation(18), 1)).toEqual([[buildWindSample(AT, 18)]]);
  });

  test('reads an array for several positions', async () => {
    expect(await fetchBody([buildLocation(10), buildLocation(20)], 2)).toEqual([
      [buildWindSample(AT, 10)],
      [buildWindSample(AT, 20)],
    ]);
  });

  test('drops an hour with null wind', async () => {
    expect(await fetchBody(buildLocation(null, 12), 1)).toMatchObject([
      [{ at: AT + HOUR, windKn: 12 }],
    ]);
  });

  test('rejects a response with too few locations', async () => {
    await expect(fetchBody([buildLocation(10)], 2)).rejects.toThrow(
      'returned 1 locations, expected 2',
    );
  });

  test.each([
    [1, '/forecast'],
    [200, '/archive'],
  ])('requests an hour %d days ago from %s, with the API key', async (daysAgo, expectedPath) => {
    const handler = jest.fn((_, response) => response.json(buildLocation(18)));
    await (
      await createProviders(handler, { apiKey: 'key' })
    ).fetchPastHours(position, { start: AT, end: AT }, AT + daysAgo * DAY);
    const [{ path, headers, query }] = handler.mock.lastCall;
    expect([path, headers['x-api-key'], query.start_hour]).toEqual([
      expectedPath,
      'key',
      '2027-01-07T12:00',
    ]);
  });
});
