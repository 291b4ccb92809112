import unionBy from 'lodash/unionBy';
import { useState, type ReactNode } from 'react';
import { Field, useField } from '~/components/form';
import { Chips } from '~/components/ui';
import { POWER_TYPES } from '~/domain/discipline';
import { GEAR_NAMES, pieceName } from '~/domain/gear';
import type { RigChoice, Slot } from '~/domain/rig';
import { DisciplineSwitch, useProfile } from '~/features/account';
import { useQuiver } from '../api/useQuiver';
import { piecesFor, startingRig } from '../util/startingRig';

interface RigFieldProps {
  name: string;
  keepsDiscipline?: boolean;
}

export function RigField({ name, keepsDiscipline }: RigFieldProps): ReactNode {
  const { value, onChange } = useField<RigChoice>(name);
  const [first] = useState(value);
  const { disciplines } = useProfile();
  const quiver = useQuiver().data ?? [];
  const { discipline, rig } = value;

  function slotField(slot: Slot, label: string): ReactNode {
    // What the rig began with stays on offer, even if it has since left the quiver.
    const held = first.discipline === discipline && first.rig[slot];
    const pieces = unionBy(piecesFor(quiver, discipline, slot), held ? [held] : [], 'id');
    if (!pieces.length && slot !== 'power') return null;
    const pick = (id: string): void =>
      onChange({
        discipline,
        rig: {
          ...rig,
          [slot]: id === rig[slot]?.id ? null : pieces.find(piece => piece.id === id),
        },
      });
    return (
      <Field
        label={label}
        hint={pieces.length ? undefined : `Your quiver has no ${POWER_TYPES[discipline]} yet.`}
      >
        {pieces.length > 0 && (
          <Chips
            label={label}
            options={pieces.map(piece => ({ value: piece.id, label: pieceName(piece) }))}
            picked={[rig[slot]?.id ?? '']}
            onPress={pick}
          />
        )}
      </Field>
    );
  }

  return (
    <>
      {!keepsDiscipline && (
        <DisciplineSwitch
          value={discipline}
          among={[first.discipline, ...disciplines, ...quiver.map(item => item.discipline)]}
          onChange={next => onChange(next === first.discipline ? first : startingRig(quiver, next))}
        />
      )}
      {slotField('power', GEAR_NAMES[POWER_TYPES[discipline]])}
      {slotField('board', 'Board')}
      {slotField('finOrFoil', discipline === 'windsurf' ? 'Fin or foil' : 'Foil')}
    </>
  );
}
