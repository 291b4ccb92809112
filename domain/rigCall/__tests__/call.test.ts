import fc from 'fast-check';
import times from 'lodash/times';
import { buildAdvisor } from '~/test/support/advisor';
import { buildLogEntry, buildRig } from '~/test/support/builders';
import { callRig } from '../call';
import { quiverCoverage } from '../coverage';

const buildEntry = (size, typedWindKn, fields = {}) =>
  buildLogEntry({ rig: buildRig(size), typedWindKn, ...fields });
const windArbitrary = fc.integer({ min: 5, max: 45 });
const entriesArbitrary = fc.array(
  fc.tuple(fc.integer({ min: 2, max: 12 }), windArbitrary).map(pair => buildEntry(...pair)),
  { maxLength: 5 },
);
const historyArbitrary = fc.record({
  ownEntries: entriesArbitrary,
  otherRiders: fc.array(entriesArbitrary, { maxLength: 6 }),
});

test('more wind never gives a larger size', () => {
  fc.assert(
    fc.property(historyArbitrary, windArbitrary, (history, windKn) => {
      const { sizeFor } = buildAdvisor(history);
      expect(sizeFor(windKn + 1)).toBeLessThan(sizeFor(windKn));
    }),
  );
});

test('more weight never gives a smaller size', () => {
  fc.assert(
    fc.property(historyArbitrary, fc.integer({ min: 30, max: 199 }), (history, weightKg) => {
      expect(buildAdvisor({ ...history, weightKg: weightKg + 1 }).sizeFor(20)).toBeGreaterThan(
        buildAdvisor({ ...history, weightKg }).sizeFor(20),
      );
    }),
  );
});

test.each([1, 2.6, 11, 16])(
  "one rider's 100 sessions on %d m² move another rider's call by under 3%%",
  absurdSize => {
    const otherRiders = [5.3, 5.7, 6, 6.2].map(size => [buildEntry(size, 20)]);
    const absurdEntries = times(100, index => buildEntry(absurdSize, 15 + (index % 15)));
    for (const windKn of [12, 20, 32]) {
      const ratio =
        buildAdvisor({ otherRiders: [...otherRiders, absurdEntries] }).sizeFor(windKn) /
        buildAdvisor({ otherRiders }).sizeFor(windKn);
      expect(Math.abs(ratio - 1)).toBeLessThan(0.03);
    }
  },
);

test('votes are not published below three riders', () => {
  expect(buildAdvisor({ otherRiders: times(2, () => [buildEntry(8, 20)]) }).sizeFor(20)).toBe(
    buildAdvisor().sizeFor(20),
  );
});

test('riders who rig large at the spot raise the call', () => {
  expect(
    buildAdvisor({ otherRiders: times(3, () => [buildEntry(8, 20)]) }).sizeFor(20),
  ).toBeGreaterThan(7);
});

test('"Too small" gives a larger size than "Too big"', () => {
  const getSize = rating =>
    buildAdvisor({ ownEntries: [buildEntry(6, 20, { rating })] }).sizeFor(20);
  expect(getSize('small')).toBeGreaterThan(getSize('big'));
});

test('a foiler starts at 70% of the size', () => {
  expect(buildAdvisor({ foil: true }).sizeFor(15) / buildAdvisor().sizeFor(15)).toBeCloseTo(0.7);
});

test.each([
  [{ windKn: 6 }, 'tooLight'],
  [{ windKn: 10 }, 'nothingFits'],
  [{ windKn: 23 }, 'rig'],
  [{ windKn: 41 }, 'tooStrong'],
  [{ windKn: 30, gustKn: 55 }, 'tooStrong'],
])('the verdict for %j is %s', (wind, expected) => {
  expect(callRig(buildAdvisor(), wind).verdict).toBe(expected);
});

test('strong gusts reduce the size', () => {
  expect(callRig(buildAdvisor(), { windKn: 22, gustKn: 38 }).idealM2).toBeLessThan(
    callRig(buildAdvisor(), { windKn: 22, gustKn: 26 }).idealM2,
  );
});

test('a wind between two sizes has a second choice', () => {
  const advisor = buildAdvisor();
  expect(callRig(advisor, { windKn: advisor.windFor(5.05) })).toMatchObject({
    item: { size: 5.3 },
    second: { size: 4.7 },
  });
});

test('a quiver gap names the size that fills it', () => {
  expect(quiverCoverage(buildAdvisor({ sizes: [7.5, 5.3, 4.7] })).gaps).toMatchObject([
    { fillM2: 6.3 },
  ]);
});

test.each([
  ['windsurf', [6.5, 5.3, 4.5]],
  ['kite', [12, 9, 7]],
  ['wing', [5.5, 4, 3]],
])('a usual %s quiver of %j has no gap', (discipline, sizes) => {
  expect(quiverCoverage(buildAdvisor({ discipline, sizes })).gaps).toEqual([]);
});
