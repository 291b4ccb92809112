import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useOnForeground } from '~/hooks/useOnForeground';
import { useServices, type Permission } from '~/services';

export type PermissionKind = 'location' | 'push';

interface PermissionState {
  status: Permission | undefined;
  /** Shows the system's prompt, if it will still show one. */
  request(): Promise<boolean>;
}

export function usePermission(kind: PermissionKind): PermissionState {
  const service = useServices()[kind];
  const client = useQueryClient();
  const queryKey = ['permission', kind];
  const { data, refetch } = useQuery({ queryKey, queryFn: () => service.getPermission() });
  useOnForeground(refetch);
  return {
    status: data,
    async request() {
      const answer = await service.requestPermission();
      client.setQueryData(queryKey, answer);
      return answer === 'granted';
    },
  };
}
