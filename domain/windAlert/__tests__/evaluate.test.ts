import { fromZonedTime } from 'date-fns-tz';
import { buildAdvisor } from '~/test/support/advisor';
import { buildAlert, buildSpot, buildWindSample } from '~/test/support/builders';
import { callRig } from '../../rigCall/call';
import { getLocalTime } from '../../time';
import { windAlertSchema } from '../alert';
import { evaluateAlert } from '../evaluate';
import { formatAlertMessage } from '../message';

const parseMadridTime = text => fromZonedTime(text, 'Europe/Madrid').getTime();

/** `time` and the entries of `forecast` are Madrid times. `reading` holds fields of a reading at `time`. */
function evaluateAt(
  time,
  { alert = {}, reading = undefined, forecast = [], timeZone = 'Europe/Madrid' },
) {
  const now = parseMadridTime(time);
  const conditions = {
    reading: reading ? buildWindSample(now, 18, reading) : null,
    upcomingHours: forecast.map(text => buildWindSample(parseMadridTime(text))),
    toLocalTime: instant => getLocalTime(instant, timeZone),
  };
  return evaluateAlert(windAlertSchema.parse(buildAlert(alert)), conditions, now);
}

const NOON = '2027-01-07T12:00';

test.each([
  [14.9, false],
  [15, true],
  [25, true],
  [25.1, false],
])('%d kn matches 15–25: %s', (windKn, expected) => {
  expect(evaluateAt(NOON, { reading: { windKn } }) !== null).toBe(expected);
});

test.each([
  [337.4, false],
  [337.5, true],
  [360, true],
  [0, true],
  [22.4, true],
  [22.5, false],
  [null, false],
])('direction %s matches north: %s', (dirDeg, expected) => {
  expect(evaluateAt(NOON, { alert: { dirs: [0] }, reading: { dirDeg } }) !== null).toBe(expected);
});

test('a reading without direction matches an alert with all sectors', () => {
  expect(evaluateAt(NOON, { reading: { dirDeg: null } })).not.toBeNull();
});

test.each([
  ['21:59', false],
  ['22:00', true],
  ['01:59', true],
  ['02:00', false],
])('%s is within 22:00–02:00: %s', (clock, expected) => {
  expect(
    evaluateAt(`2027-01-07T${clock}`, { alert: { fromHour: 22, toHour: 2 }, reading: {} }) !== null,
  ).toBe(expected);
});

test.each([
  ['Pacific/Auckland', true],
  ['Europe/Madrid', false],
  ['Pacific/Honolulu', false],
])('Thursday noon in Madrid is Friday in %s: %s', (timeZone, expected) => {
  expect(evaluateAt(NOON, { alert: { days: [4] }, reading: {}, timeZone }) !== null).toBe(expected);
});

test('a stale reading does not fire', () => {
  expect(evaluateAt(NOON, { reading: { at: parseMadridTime('2027-01-07T11:20') } })).toBeNull();
});

test('a disabled alert does not fire', () => {
  expect(evaluateAt(NOON, { alert: { enabled: false }, reading: {} })).toBeNull();
});

test.each([
  ['before midnight', '2027-01-07T00:00', '2027-01-07T23:59', false],
  ['after midnight', '2027-01-07T23:50', '2027-01-08T00:00', true],
  ['within a 25-hour day', '2026-10-25T00:10', '2026-10-25T23:50', false],
  ['after a 23-hour day', '2027-03-28T00:10', '2027-03-29T00:00', true],
])('a second match %s', (_, firedAt, time, expected) => {
  expect(
    evaluateAt(time, { alert: { lastFiredAt: parseMadridTime(firedAt) }, reading: {} }) !== null,
  ).toBe(expected);
});

test('forecast hours use the offset after a daylight-saving change', () => {
  const match = evaluateAt('2027-03-27T19:00', {
    alert: { fromHour: 10, toHour: 11 },
    forecast: ['2027-03-28T10:00', '2027-03-28T11:00'],
  });
  expect(match.wind.at).toBe(Date.parse('2027-03-28T08:00Z'));
});

test.each([
  ['06:50', false],
  ['07:00', true],
  ['20:50', true],
  ['21:00', false],
])("today's forecast is announced at %s: %s", (clock, expected) => {
  expect(evaluateAt(`2027-01-07T${clock}`, { forecast: ['2027-01-07T23:00'] }) !== null).toBe(
    expected,
  );
});

test.each([
  ['17:50', false],
  ['18:00', true],
])("tomorrow's forecast is announced at %s: %s", (clock, expected) => {
  expect(evaluateAt(`2027-01-07T${clock}`, { forecast: ['2027-01-08T12:00'] }) !== null).toBe(
    expected,
  );
});

test('each windy date is announced once, earliest first', () => {
  const forecast = ['2027-01-09T12:00', '2027-01-10T12:00'];
  const first = evaluateAt('2027-01-07T18:00', { forecast });
  const second = evaluateAt('2027-01-08T18:00', { forecast, alert: first.firedState });
  expect([first.wind.at, second.wind.at]).toEqual(forecast.map(parseMadridTime));
  expect(evaluateAt('2027-01-09T08:00', { forecast, alert: second.firedState })).toBeNull();
});

test("a push names spot, time, wind and rig in the rider's unit", () => {
  const wind = { ...buildWindSample(parseMadridTime('2027-01-08T14:00'), 23), source: 'model' };
  expect(
    formatAlertMessage({
      spot: buildSpot(),
      wind,
      call: callRig(buildAdvisor(), wind),
      unit: 'ms',
      now: parseMadridTime(NOON),
    }),
  ).toEqual({
    title: 'Test Bay: 12 m/s on Friday',
    body: 'Forecast for 14:00 local time: 12 m/s from E. Rig your Sail 5.3.',
  });
});
