import { createContext, use } from 'react';
import type { Rider } from '~/lib/rider';

export const RiderContext = createContext<Rider | null>(null);

export function useRider(): Rider {
  const rider = use(RiderContext);
  if (!rider) throw new Error('Nobody is signed in');
  return rider;
}
