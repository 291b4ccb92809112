import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { buildLogEntry } from '~/test/support/builders';
import { buildFeedEntries, mergeLimitedResults } from '../feed';

const author = { id: 'ana', displayName: 'Ana' };

test('a feed entry has only public fields', () => {
  const [entry] = buildFeedEntries(author, [buildLogEntry({ avgHr: 140 })]);
  expect(Object.keys(entry).sort().join(' ')).toBe(
    'deviceName discipline displayName end id rig spotId start topSpeedKn userId windKn',
  );
});

test('a private session has no feed entry', () => {
  expect(buildFeedEntries(author, [buildLogEntry({ isPrivate: true })])).toEqual([]);
});

test('merged results are a gapless prefix of all items', () => {
  const sortedList = fc.uniqueArray(fc.nat(1000)).map(list => sortBy(list));
  fc.assert(
    fc.property(fc.array(sortedList), fc.integer({ min: 1, max: 8 }), (lists, limit) => {
      const merged = mergeLimitedResults(
        lists.map(list => list.slice(0, limit)),
        limit,
        Number,
      );
      const expected = sortBy(lists.flat()).slice(0, Math.max(limit, merged.length));
      expect(merged).toEqual(expected);
    }),
  );
});
