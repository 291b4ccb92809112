import { createContext, use } from 'react';
import type { SpeedUnit } from '~/domain/units';

export const UnitContext = createContext<SpeedUnit>('kn');

/** The unit that the rider reads winds and speeds in. */
export function useUnit(): SpeedUnit {
  return use(UnitContext);
}
