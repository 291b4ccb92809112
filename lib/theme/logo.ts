import { PALETTES, WIND_COLORS } from './palette';

export const LOGO_GROUND = PALETTES.light.primary;

/** A sail in three wind bands over its board, on a 100 × 100 square. */
export const LOGO_SHAPES = [
  { fill: WIND_COLORS[4], d: 'M52 15 L59 18 Q64 26 66.5 34 L39.5 35 Q44 24 52 15Z' },
  { fill: WIND_COLORS[3], d: 'M38.3 38 L67.4 37 Q70.5 46 71.5 55 L34.4 55 Q35.4 46 38.3 38Z' },
  { fill: WIND_COLORS[2], d: 'M34.2 58 L70.5 58 Q56 70 35.5 73.5 Q33.8 66 34.2 58Z' },
  { fill: '#FFFFFF', d: 'M19 74.5 Q45 79.5 78 76 Q76 82.5 52 83.5 Q28 84 19 74.5Z' },
];
