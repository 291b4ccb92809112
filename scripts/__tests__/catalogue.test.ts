import fc from 'fast-check';
import uniqBy from 'lodash/uniqBy';
import { indexByPosition } from '~/domain/nearest';
import { SPOT_SPACING_KM } from '~/domain/spot/spot';
import { localDate } from '~/domain/time';
import { createClusterer } from '~/features/spot/util/cluster';
import { readRows } from '../readRows';
import { CATALOGUE_FILE, catalogueRowSchema } from '../spots/csv';

const spots = readRows(CATALOGUE_FILE, catalogueRowSchema);

test('the catalogue has more than 4,500 distinct ids', () => {
  expect(uniqBy(spots, 'id')).toHaveLength(spots.length);
  expect(spots.length).toBeGreaterThan(4500);
});

test('no two spots are within 300 m', () => {
  const findNearest = indexByPosition(spots);
  expect(spots.filter(spot => findNearest(spot, 2, SPOT_SPACING_KM).length > 1)).toEqual([]);
});

test('every time zone is valid', () => {
  for (const { timeZone } of uniqBy(spots, 'timeZone'))
    expect(localDate(Date.UTC(2027, 0, 15), timeZone)).toMatch(/^2027-01-1[45]$/);
});

test('no region has more than 150 markers', () => {
  const getClusters = createClusterer(spots);
  fc.assert(
    fc.property(fc.constantFrom(...spots), fc.integer({ min: 1, max: 360 }), (spot, lonSpan) => {
      expect(
        getClusters({ ...spot, lonSpan, latSpan: lonSpan * 2 }, 1200).length,
      ).toBeLessThanOrEqual(150);
    }),
  );
});
