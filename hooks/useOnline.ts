import { useSyncExternalStore } from 'react';
import { useServices } from '~/services';

export function useOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
