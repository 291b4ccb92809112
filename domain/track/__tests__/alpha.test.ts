import fc from 'fast-check';
import { buildSamples, GYBE_LEGS, TRACK_ORIGIN } from '~/test/support/tracks';
import { ALPHA_500_LENGTH_M, findAlphaRun, isAlphaRun, RACING_ALPHA_LENGTH_M } from '../alpha';
import { analyzeTrack } from '../analyze';
import { getFixes } from '../recording';
import { getRunSpeedMps } from '../records';
import { buildSegments } from '../segments';

function findAlphaByBruteForce(segments, lengthM) {
  let bestSpeedMps = 0;
  for (const segment of segments) {
    for (const from of segment) {
      for (const to of segment) {
        if (isAlphaRun(segment, { from, to }, lengthM))
          bestSpeedMps = Math.max(bestSpeedMps, getRunSpeedMps(from, to));
      }
    }
  }
  return bestSpeedMps;
}

const knots = fc.integer({ min: 15, max: 23 });
const legsArbitrary = fc
  .array(
    fc.tuple(
      fc.record({ seconds: fc.integer({ min: 10, max: 45 }), knots }),
      fc.record({
        seconds: fc.integer({ min: 2, max: 8 }),
        knots,
        turnDeg: fc.constantFrom(-185, -175, 120, 170, 180),
      }),
    ),
    { minLength: 3, maxLength: 7 },
  )
  .map(pairs => pairs.flat());

describe.each([
  ['at Tarifa', TRACK_ORIGIN],
  ['across the antimeridian', { lat: -17, lon: 179.999 }],
])('%s', (_, origin) => {
  test.each([ALPHA_500_LENGTH_M, RACING_ALPHA_LENGTH_M])(
    'the search for runs of $min to $max m equals brute force',
    lengthM => {
      fc.assert(
        fc.property(legsArbitrary, legs => {
          const { segments } = buildSegments(getFixes(buildSamples(legs, { origin })));
          const run = findAlphaRun(segments, lengthM);
          expect(run ? getRunSpeedMps(run.from, run.to) : 0).toBeCloseTo(
            findAlphaByBruteForce(segments, lengthM),
            5,
          );
        }),
      );
    },
  );

  test('the gybe run is found', () => {
    expect(
      analyzeTrack(buildSamples(GYBE_LEGS, { origin })).records.alphaLengthM,
    ).toBeGreaterThanOrEqual(500);
  });
});
