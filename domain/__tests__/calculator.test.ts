import { calculateFinCm, calculateFoilCm2, calculatePowerM2 } from '../calculator';

test.each([
  ['windsurf', 80, 15, 7],
  ['kite', 80, 15, 11.5],
  ['wing', 80, 15, 4],
  ['windsurf', 80, 3, 13.5],
  ['windsurf', 80, 60, 2.5],
])('%s at %d kg in %d kn is %d m²', (discipline, weightKg, windKn, expected) => {
  expect(calculatePowerM2(discipline, weightKg, windKn)).toBe(expected);
});

test.each([
  [10, 28.5],
  [19.9, 28.5],
  [20, 27.5],
  [30, 25.5],
])('the fin for 80 kg and 100 l in %d kn is %d cm', (windKn, expected) => {
  expect(calculateFinCm(80, 100, windKn)).toBe(expected);
});

test.each([
  [80, 15, 1310],
  [50, 30, 600],
])('the foil for %d kg in %d kn is %d cm²', (weightKg, windKn, expected) => {
  expect(calculateFoilCm2(weightKg, windKn)).toBe(expected);
});
