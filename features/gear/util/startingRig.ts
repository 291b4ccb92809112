import type { Discipline } from '~/domain/discipline';
import { pieceSchema, type Gear, type Piece } from '~/domain/gear';
import { SLOT_OF, type Rig, type RigChoice, type Slot } from '~/domain/rig';

export function piecesFor(quiver: readonly Gear[], discipline: Discipline, slot: Slot): Piece[] {
  return quiver
    .filter(item => !item.retired && item.discipline === discipline && SLOT_OF[item.type] === slot)
    .map(item => pieceSchema.parse(item));
}

/** The last rig as the quiver has it today. A slot with one candidate needs no choosing. */
export function startingRig(
  quiver: readonly Gear[],
  discipline: Discipline,
  last?: Rig,
): RigChoice {
  function pick(slot: Slot): Piece | null {
    const pieces = piecesFor(quiver, discipline, slot);
    // A foil changes how the session counts in the guide, so it is not assumed.
    const obvious = pieces.length === 1 && (pieces[0]?.type !== 'foil' || discipline === 'wing');
    return pieces.find(({ id }) => obvious || id === last?.[slot]?.id) ?? null;
  }
  return {
    discipline,
    rig: { power: pick('power'), board: pick('board'), finOrFoil: pick('finOrFoil') },
  };
}
