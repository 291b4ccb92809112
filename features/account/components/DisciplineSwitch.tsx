import type { ReactNode } from 'react';
import { optionsOf, Segmented } from '~/components/ui';
import { DISCIPLINE_NAMES, DISCIPLINES, type Discipline } from '~/domain/discipline';

interface DisciplineSwitchProps {
  value: Discipline;
  among?: readonly Discipline[];
  onChange(value: Discipline): void;
}

/** Draws nothing when there is nothing to choose. */
export function DisciplineSwitch({
  among = DISCIPLINES,
  ...props
}: DisciplineSwitchProps): ReactNode {
  const shown = DISCIPLINES.filter(discipline => among.includes(discipline));
  return (
    shown.length > 1 && (
      <Segmented label='Discipline' options={optionsOf(shown, DISCIPLINE_NAMES)} {...props} />
    )
  );
}
