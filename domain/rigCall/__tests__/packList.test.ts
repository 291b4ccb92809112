import fc from 'fast-check';
import minBy from 'lodash/minBy';
import times from 'lodash/times';
import { buildAdvisor } from '~/test/support/advisor';
import { callRig, getSizeError, SIZE_TOLERANCES } from '../call';
import { buildPackList } from '../packList';

const SIZES = [7.5, 7, 6.2, 5.8, 5.3, 5, 4.7, 4.2];

function getSubsets(items) {
  return times(2 ** items.length, mask => items.filter((_, index) => mask & (1 << index)));
}

test('the pack list is a smallest set that covers all coverable hours', () => {
  fc.assert(
    fc.property(
      fc.subarray(SIZES),
      fc.array(fc.record({ windKn: fc.integer({ min: 5, max: 45 }) })),
      (sizes, hours) => {
        const advisor = buildAdvisor({ sizes });
        const calls = hours
          .map(hour => callRig(advisor, hour))
          .filter(({ verdict }) => verdict === 'rig');
        const coversAllCalls = items =>
          calls.every(({ idealM2 }) =>
            items.some(item => getSizeError(item, idealM2) <= SIZE_TOLERANCES.windsurf),
          );
        const { items } = buildPackList(advisor, hours);
        expect(coversAllCalls(items)).toBe(true);
        expect(items).toHaveLength(
          minBy(getSubsets(advisor.sizes).filter(coversAllCalls), 'length').length,
        );
      },
    ),
  );
});

test('rideable hours that no item fits are counted', () => {
  expect(
    buildPackList(buildAdvisor({ sizes: [4.2] }), [{ windKn: 3 }, { windKn: 12 }]),
  ).toMatchObject({ items: [], uncoveredHourCount: 1 });
});
