import { sizeScale } from '../gear';
import { typedNumber } from '../number';
import { typedWind, windText } from '../units';

const sailSize = typedNumber('a sail size', sizeScale('sail'), 'm²');

test.each(['5,3', '5.3', ' 5.30 '])('parses %j as 5.3', text => {
  expect(sailSize.parse(text)).toBe(5.3);
});

test.each(['1050', '1,050', '1.050', '1 050'])('parses the foil size %j as 1050', text => {
  expect(typedNumber('a foil size', sizeScale('foil'), 'cm²').parse(text)).toBe(1050);
});

test.each(['', '53', '-5', '5.3.1', '1e1', 'five'])('rejects %j with the allowed range', text => {
  expect(sailSize.safeParse(text).error.issues[0].message).toBe(
    'Enter a sail size from 0.8 to 16 m²',
  );
});

test('converts a typed wind to knots', () => {
  expect(typedWind('ms').parse('10')).toBeCloseTo(19.44, 2);
});

test('an unedited wind field keeps its stored value, and so its band', () => {
  expect(typedWind('ms', 15).parse(windText(15, 'ms'))).toBe(15);
});
