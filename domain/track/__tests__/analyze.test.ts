import {
  buildSamples,
  GYBE_LEGS,
  offsetPosition,
  TRACK_ORIGIN,
  TRACK_START,
} from '~/test/support/tracks';
import { HOUR, SECOND } from '../../time';
import { fromKnots } from '../../units';
import { analyzeTrack } from '../analyze';
import { inferDiscipline } from '../inferDiscipline';

const buildStraightRide = (knots, options) => buildSamples([{ seconds: 300, knots }], options);

function displaceFix(samples, index, northM) {
  Object.assign(samples[index], offsetPosition(samples[index], 0, northM));
}

test('a 520 m gybe run at 24 kn has an Alpha 500 of 24', () => {
  expect(analyzeTrack(buildSamples(GYBE_LEGS)).stats.alpha500Kn).toBe(24);
});

test('a track under 500 m has no Alpha 500', () => {
  expect(
    analyzeTrack(buildSamples(GYBE_LEGS.map(leg => ({ ...leg, knots: 20 })))).stats.alpha500Kn,
  ).toBeNull();
});

test('a fast turn with legs 70 m apart is not an Alpha, but a slower one with legs 30 m apart is', () => {
  const wideTurn = [
    { seconds: 25, knots: 30 },
    { seconds: 7, knots: 30, turnDeg: 180 },
    { seconds: 25, knots: 30 },
  ];
  const samples = [
    ...buildSamples(wideTurn),
    ...buildSamples(GYBE_LEGS, { start: TRACK_START + HOUR }),
  ];
  expect(analyzeTrack(samples).stats.alpha500Kn).toBe(24);
});

test('recorded speed at a frozen position is not an Alpha', () => {
  expect(
    analyzeTrack(buildStraightRide(20).map(sample => ({ ...sample, ...TRACK_ORIGIN }))).stats
      .alpha500Kn,
  ).toBeNull();
});

describe('a 10 kn track with one fix 25 m off and one 500 m off', () => {
  const samples = buildStraightRide(10, { hasRecordedSpeed: false });
  displaceFix(samples, 100, 25);
  displaceFix(samples, 200, 500);
  const { stats } = analyzeTrack(samples);

  test('has a top speed of 10 kn', () => expect(stats.topSpeedKn).toBeCloseTo(10, 1));
  test('gains no distance', () => expect(stats.distanceKm).toBeCloseTo(1.543, 2));
});

test('a first fix 1,000 km away is dropped', () => {
  const samples = buildStraightRide(10);
  displaceFix(samples, 0, 1e6);
  expect(analyzeTrack(samples)).toMatchObject({
    glitchCount: 1,
    firstPoint: { lat: TRACK_ORIGIN.lat },
  });
});

test('a recorded speed over 60 kn is dropped as a glitch', () => {
  const samples = buildStraightRide(20);
  samples[50].speedMps = fromKnots(61, 'ms');
  expect(analyzeTrack(samples)).toMatchObject({ glitchCount: 1, stats: { topSpeedKn: 20 } });
});

test('a recorded spike under 60 kn sets no record', () => {
  const samples = buildStraightRide(20);
  samples[50].speedMps = fromKnots(45, 'ms');
  expect(analyzeTrack(samples).stats.topSpeedKn).toBe(20);
});

describe('two segments 7 km and one hour apart', () => {
  const secondRide = buildStraightRide(10, {
    start: TRACK_START + HOUR,
    origin: offsetPosition(TRACK_ORIGIN, 0, 7000),
  });
  const { start, end, records } = analyzeTrack([...buildStraightRide(10), ...secondRide]);

  test('are both included', () => expect(end - start).toBe(HOUR + 300 * SECOND));
  test('have no record across the pause', () => expect(records.nauticalMileKn).toBeNull());
});

test('average speed excludes time under 2 kn', () => {
  expect(
    analyzeTrack(
      buildSamples([
        { seconds: 100, knots: 6 },
        { seconds: 900, knots: 1 },
      ]),
    ).stats.avgSpeedKn,
  ).toBe(6);
});

test('reversed and repeated samples give the same result', () => {
  const samples = buildSamples(GYBE_LEGS);
  expect(analyzeTrack([...samples, ...samples].reverse()).stats).toEqual(
    analyzeTrack(samples).stats,
  );
});

test.each([
  ['WINDSURFING_V2', ['kite', 'windsurf'], 'windsurf'],
  ['WINDSURFING_V2', ['wing'], 'wing'],
  ['KITEBOARDING Wingfoil evening', ['kite'], 'wing'],
  ['rowing', ['kite'], 'kite'],
])('%j by a rider of %j is %s', (description, disciplines, expected) => {
  expect(inferDiscipline(description, { disciplines })).toBe(expected);
});
