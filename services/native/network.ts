import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { NetworkService } from '../types';

export function createNetwork(): NetworkService {
  const online = createStore<boolean>(() => true);
  // On one bar the reachability probe fails where a small write still gets through.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => online.setState(isConnected !== false));
  return { isOnline: online.getState, subscribe: online.subscribe };
}
