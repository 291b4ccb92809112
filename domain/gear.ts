import { z } from 'zod';
import { disciplineSchema } from './discipline';
import { idSchema } from './id';
import { roundTo, type Range } from './number';

export const MAX_GEAR_COUNT = 300;

export const GEAR_TYPES = ['sail', 'kite', 'wing', 'board', 'fin', 'foil'] as const;
const gearTypeSchema = z.enum(GEAR_TYPES);
export type GearType = z.infer<typeof gearTypeSchema>;

export const GEAR_NAMES: Record<GearType, string> = {
  sail: 'Sail',
  kite: 'Kite',
  wing: 'Wing',
  board: 'Board',
  fin: 'Fin',
  foil: 'Foil',
};

const sizeUnitSchema = z.enum(['m2', 'l', 'cm', 'cm2']);
export type SizeUnit = z.infer<typeof sizeUnitSchema>;
export const SIZE_SYMBOLS: Record<SizeUnit, string> = { m2: 'm²', l: 'l', cm: 'cm', cm2: 'cm²' };

interface SizeScale extends Range {
  unit: SizeUnit;
}

// firestore.rules holds the same bounds; test/rules/gear.test.ts keeps the two equal.
const SCALES: Record<GearType, SizeScale> = {
  sail: { unit: 'm2', min: 0.8, max: 16 },
  kite: { unit: 'm2', min: 2, max: 25 },
  wing: { unit: 'm2', min: 1, max: 10 },
  board: { unit: 'l', min: 10, max: 400 },
  fin: { unit: 'cm', min: 3, max: 80 },
  foil: { unit: 'cm2', min: 300, max: 3500 },
};
const BOARD_LENGTH: SizeScale = { unit: 'cm', min: 80, max: 200 };

/** The unit and plausible sizes of a type. Kite boards may go by length, as they are sold. */
export function sizeScale(type: GearType, byLength = false): SizeScale {
  return type === 'board' && byLength ? BOARD_LENGTH : SCALES[type];
}

/** The copy of an item that presences and sessions keep, so that history outlives the item. */
export const pieceSchema = z.object({
  id: idSchema,
  type: gearTypeSchema,
  label: z.string().trim().max(60, 'Keep it to 60 characters'),
  size: z.number().positive(),
  sizeUnit: sizeUnitSchema,
});
export type Piece = z.infer<typeof pieceSchema>;

export const gearSchema = pieceSchema.extend({
  userId: idSchema,
  discipline: disciplineSchema,
  retired: z.boolean(),
});
export type Gear = z.infer<typeof gearSchema>;

/** "7.0" and "5.25" for areas in m², "94" and "1,050" for the rest. */
export function sizeFigure(size: number, unit: SizeUnit = 'm2'): string {
  const figure = String(roundTo(size, 2));
  if (unit === 'm2') return figure.includes('.') ? figure : `${figure}.0`;
  return figure.replace(/^(\d)(\d{3})/, '$1,$2');
}

/** What riders call an item: "Freewave 5.3", "Quad 84 l". A size in the label is not repeated. */
export function pieceName({ type, label, size, sizeUnit }: Omit<Piece, 'id'>): string {
  const figures = label.match(/\d+([.,]\d+)?/g) ?? [];
  if (figures.some(figure => Number(figure.replace(',', '.')) === size)) return label;
  const symbol = sizeUnit === 'm2' ? '' : `\u00a0${SIZE_SYMBOLS[sizeUnit]}`;
  return `${label || GEAR_NAMES[type]} ${sizeFigure(size, sizeUnit)}${symbol}`;
}
