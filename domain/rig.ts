import { z } from 'zod';
import { disciplineSchema } from './discipline';
import { pieceName, pieceSchema, type GearType, type Piece } from './gear';
import { idSchema } from './id';
import { instantSchema } from './time';
import { MAX_WIND_KN } from './units';

/** Fixed slots, because security rules cannot loop. `power` is the sail, kite or wing. */
export const rigSchema = z.object({
  power: pieceSchema.nullable(),
  board: pieceSchema.nullable(),
  finOrFoil: pieceSchema.nullable(),
});
export type Rig = z.infer<typeof rigSchema>;
export type Slot = keyof Rig;

export const EMPTY_RIG: Rig = { power: null, board: null, finOrFoil: null };

export const SLOT_OF: Record<GearType, Slot> = {
  sail: 'power',
  kite: 'power',
  wing: 'power',
  board: 'board',
  fin: 'finOrFoil',
  foil: 'finOrFoil',
};

export const MAX_RIG_CHANGES = 5;

const typedWindSchema = z.number().positive().max(MAX_WIND_KN).nullable();

/** A rig that the rider has since changed from. It lasts until the next one starts. */
const earlierRigSchema = z.object({
  start: instantSchema,
  gearId: idSchema,
  size: z.number().positive(),
  foil: z.boolean(),
  typedWindKn: typedWindSchema,
});

/** What a presence and the session logged from it have in common. */
export const outingSchema = z.object({
  id: idSchema,
  userId: idSchema,
  discipline: disciplineSchema,
  gearIds: z.array(idSchema),
  rig: rigSchema,
  /** When the rider changed to `rig`; null if it was the only one. */
  rigChangedAt: instantSchema.nullable(),
  earlierRigs: z.array(earlierRigSchema).max(MAX_RIG_CHANGES),
  /** The wind that the rider gave for `rig`. It wins over any measured wind. */
  typedWindKn: typedWindSchema,
});

/** A discipline and the gear picked for it. */
export const rigChoiceSchema = outingSchema.pick({ discipline: true, rig: true });
export type RigChoice = z.infer<typeof rigChoiceSchema>;

function piecesOf({ power, board, finOrFoil }: Rig): Piece[] {
  return [power, board, finOrFoil].filter(piece => piece !== null);
}

/** Sorted, so that equal combinations compare equal. */
export function gearIdsOf(rig: Rig): string[] {
  return piecesOf(rig)
    .map(piece => piece.id)
    .sort();
}

export function isFoilRig(rig: Rig): boolean {
  return rig.finOrFoil?.type === 'foil';
}

export function rigName(rig: Rig): string {
  return piecesOf(rig).map(pieceName).join(' · ');
}
