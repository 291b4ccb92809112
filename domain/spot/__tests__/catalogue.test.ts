import { buildSpot } from '~/test/support/builders';
import { offsetPosition } from '~/test/support/tracks';
import { regionAround } from '../../geo';
import { findSpacingViolation } from '../addSpot';
import { createCatalogue } from '../catalogue';
import { getPackIdsInRegion } from '../pack';

const catalogue = createCatalogue([
  buildSpot({ id: 'north', name: 'Klitmøller', near: 'Thisted', lat: 57, lon: 8.5 }),
  buildSpot({ id: 'bay' }),
  buildSpot({ id: 'old', name: 'Old Bay', mergedInto: 'bay' }),
  buildSpot({ id: 'older', name: 'Older Bay', mergedInto: 'old' }),
]);

test.each([
  ['klitmoller', ['north']],
  [' TARIFA ', ['bay']],
  ['old bay', []],
  ['.*', []],
])('searching %j finds %j', (text, expected) => {
  expect(catalogue.search(text, 10).map(({ id }) => id)).toEqual(expected);
});

test('a merged id resolves through a chain of merges', () => {
  expect(catalogue.find('older').id).toBe('bay');
});

test('a position 290 m from a spot violates the spacing', () => {
  expect(findSpacingViolation(catalogue, offsetPosition(buildSpot(), 0, 290.5))).toMatch(
    /^Test Bay is 290 m away/,
  );
});

test('a position 310 m from a spot is allowed', () => {
  expect(findSpacingViolation(catalogue, offsetPosition(buildSpot(), 0, 310))).toBeNull();
});

test('a region across the antimeridian needs the first and the last pack', () => {
  expect(getPackIdsInRegion(regionAround({ lat: 0, lon: 179 }, 10))).toEqual(['0', '4']);
});
