import { buildSpot, buildStation, buildWindSample } from '~/test/support/builders';
import { offsetPosition } from '~/test/support/tracks';
import { DAY, HOUR, MINUTE } from '../../time';
import { getDefaultDay, groupHoursByDay } from '../forecast';
import { findMeasuredWind } from '../measuredWind';
import { isStale, selectStation } from '../station';
import { encodeWindRow, getPinWindKn } from '../windPack';

const NOW = Date.UTC(2027, 0, 7, 12);
const spot = buildSpot();
const buildStationAt = (id, distanceM, ...readings) =>
  buildStation(id, offsetPosition(spot, 0, distanceM), readings);

test.each([
  [30, false],
  [31, true],
])('a reading of %d minutes is stale: %s', (minutes, expected) => {
  expect(isStale(buildWindSample(NOW - minutes * MINUTE), NOW)).toBe(expected);
});

test('a fresh station is preferred to a nearer stale one', () => {
  const stations = [
    buildStationAt('near', 1000, buildWindSample(NOW - HOUR)),
    buildStationAt('far', 9000, buildWindSample(NOW)),
  ];
  expect(selectStation(stations, spot, NOW).id).toBe('far');
});

test('of stale stations the nearest is selected', () => {
  const stations = [
    buildStationAt('far', 9000, buildWindSample(NOW - HOUR)),
    buildStationAt('near', 1000, buildWindSample(NOW - DAY)),
  ];
  expect(selectStation(stations, spot, NOW).id).toBe('near');
});

describe('the measured wind', () => {
  const weather = {
    stations: [
      buildStationAt(
        'near',
        1000,
        buildWindSample(NOW, 10),
        buildWindSample(NOW + 30 * MINUTE, 12),
      ),
    ],
    hours: [buildWindSample(NOW, 20), buildWindSample(NOW + 2 * HOUR, 22)],
  };

  test('is the closest station reading', () => {
    expect(findMeasuredWind(weather, spot, NOW + 10 * MINUTE)).toMatchObject({
      source: 'station',
      windKn: 10,
    });
  });

  test('is the model hour if no reading is within 60 minutes', () => {
    expect(findMeasuredWind(weather, spot, NOW + 91 * MINUTE)).toMatchObject({
      source: 'model',
      windKn: 22,
    });
  });

  test('is null without a reading or a model hour', () => {
    expect(findMeasuredWind(weather, spot, NOW - DAY)).toBeNull();
  });
});

test.each([
  [10, 18],
  [60, undefined],
  [100, 0],
  [-60, undefined],
  [4000, undefined],
])('the pin wind %d minutes after the hour is %s', (minutes, expected) => {
  const row = encodeWindRow(
    [buildWindSample(NOW, 17.6), buildWindSample(NOW + 2 * HOUR, 0)],
    NOW + 5 * MINUTE,
  );
  expect(getPinWindKn(row, NOW + minutes * MINUTE)).toBe(expected);
});

test("forecast days and daylight follow the spot's location", () => {
  const days = groupHoursByDay([buildWindSample(NOW), buildWindSample(NOW + 11 * HOUR)], spot);
  expect(days).toMatchObject([
    { date: '2027-01-07', hours: [{ isDaylight: true }] },
    { date: '2027-01-08', hours: [{ isDaylight: false }] },
  ]);
});

test.each([
  ['today before sunset', [0, 24], '2027-01-07'],
  ['tomorrow after sunset', [8, 24], '2027-01-08'],
  ['today if neither day has daylight', [8, 13], '2027-01-07'],
])('the default forecast day is %s', (_name, hourOffsets, expectedDate) => {
  const hours = hourOffsets.map(offset => buildWindSample(NOW + offset * HOUR));
  expect(getDefaultDay(groupHoursByDay(hours, spot)).date).toBe(expectedDate);
});
