import type { ReactNode } from 'react';
import { UNIT_SYMBOLS } from '~/domain/units';
import { useUnit } from '~/hooks/useUnit';
import { TextField } from './TextField';

/** A wind typed in the rider's own unit. Its schema is `typedWind`. */
export function WindField(props: {
  name: string;
  label: string;
  hint?: string;
  className?: string;
}): ReactNode {
  return <TextField {...props} unit={UNIT_SYMBOLS[useUnit()]} />;
}
