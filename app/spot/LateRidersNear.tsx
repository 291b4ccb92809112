import type { ReactNode } from 'react';
import type { Spot } from '~/domain/spot/spot';
import { OverdueAlert, useLateAround } from '~/features/presence';

export function LateRidersNear({ spot }: { spot: Spot }): ReactNode {
  return useLateAround([spot]).map(presence => (
    <OverdueAlert key={presence.id} presence={presence} />
  ));
}
