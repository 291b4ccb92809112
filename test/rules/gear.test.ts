import { DISCIPLINES } from '~/domain/discipline';
import { GEAR_TYPES, sizeScale } from '~/domain/gear';
import { withoutId } from '~/domain/id';
import { buildGear } from '../support/builders';
import { isAllowed, setUpRulesEnvironment } from '../support/rulesEnvironment';

const { clients } = setUpRulesEnvironment();

test.each([...GEAR_TYPES.map(type => [type, false]), ['board', true]])(
  'the rules and the app agree on the size range of a %s (by length: %s)',
  async (type, isByLength) => {
    const { min, max, unit } = sizeScale(type, isByLength);
    const discipline = DISCIPLINES.includes(type) ? type : 'windsurf';
    const saveSize = size =>
      isAllowed(
        clients.owner
          .doc('gear/item')
          .set(withoutId(buildGear(type, size, { discipline, sizeUnit: unit }))),
      );
    expect(await Promise.all([min - 0.01, min, max, max + 0.01].map(saveSize))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  },
);
