import sumBy from 'lodash/sumBy';
import { buildLogEntry, buildRig } from '~/test/support/builders';
import { buildGuideShares } from '../../logbook/derive';
import { MINUTE } from '../../time';
import { guideRows } from '../table';

function getRows(sessions, filter = 'all') {
  return guideRows(buildGuideShares(sessions.map(buildLogEntry)).bay.sizes, 'windsurf', filter);
}

const buildWithSizes = (...sizes) => sizes.map(size => ({ rig: buildRig(size) }));

test('a band with two sessions has no median', () => {
  expect(getRows(buildWithSizes(5, 5.3))).toEqual([{ band: 15, count: 2, sizes: null }]);
});

test('an odd count gives the middle size', () => {
  expect(getRows(buildWithSizes(6.2, 5, 5.3))[0].sizes.median).toBe(5.3);
});

test('an even count gives the mean of the middle two, to one decimal', () => {
  expect(getRows(buildWithSizes(4, 5, 5.3, 7))[0].sizes.median).toBe(5.2);
});

test.each([
  [14.99, 10],
  [15, 15],
  [19.99, 15],
  [20, 20],
])('%d kn is in the band from %d', (typedWindKn, expected) => {
  expect(getRows([{ typedWindKn }])[0].band).toBe(expected);
});

test('a session without wind is omitted', () => {
  expect(getRows([{ typedWindKn: null }])).toEqual([]);
});

test.each([
  ['all', 3],
  ['fin', 2],
  ['foil', 1],
])('the %s filter counts %d sessions', (filter, expected) => {
  expect(getRows([{}, {}, { rig: buildRig(4, { foil: true }) }], filter)[0].count).toBe(expected);
});

test.each([
  ['of 10 minutes counts', 10, 12, 2],
  ['of 9 minutes does not count', 9, 12, 1],
  ['in the same band counts once', 30, 16, 1],
])('an earlier stretch %s', (_, minutes, typedWindKn, expected) => {
  const earlierRigs = [{ start: 0, gearId: 'big', size: 7, foil: false, typedWindKn }];
  expect(sumBy(getRows([{ start: 0, earlierRigs, rigChangedAt: minutes * MINUTE }]), 'count')).toBe(
    expected,
  );
});
