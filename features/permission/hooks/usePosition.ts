import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Position } from '~/domain/geo';
import { Refusal } from '~/domain/refusal';
import { SECOND } from '~/domain/time';
import { useOnForeground } from '~/hooks/useOnForeground';
import { waitAtMost } from '~/lib/deadline';
import { useServices, type Permission } from '~/services';
import { usePermission } from './usePermission';

interface PositionState {
  /** Known only where the rider has already allowed it. It never leaves the phone. */
  position: Position | undefined;
  status: Permission | undefined;
  /** Asks for permission if need be. Null when it is denied. */
  locate(): Promise<Position | null>;
}

export function usePosition(): PositionState {
  const { location } = useServices();
  const client = useQueryClient();
  const { status, request } = usePermission('location');
  const allowed = status === 'granted';
  const fix = {
    queryKey: ['position'],
    queryFn: () =>
      waitAtMost(20 * SECOND, location.getPosition()).catch(() => {
        throw new Refusal('Could not find your position. Check that location is switched on.');
      }),
  };
  const { data, refetch } = useQuery({ ...fix, enabled: allowed });
  useOnForeground(() => allowed && refetch());
  return {
    position: allowed ? data : undefined,
    status,
    locate: async () => ((await request()) ? client.fetchQuery(fix) : null),
  };
}
