import type { PermissionResponse } from 'expo';
import type { Permissible } from '../types';

type Ask = () => Promise<PermissionResponse>;

export function permissible(get: Ask, request: Ask): Permissible {
  return {
    async getPermission() {
      const { granted, status } = await get();
      if (granted) return 'granted';
      return status === 'undetermined' ? 'unasked' : 'denied';
    },
    requestPermission: async () => ((await request()).granted ? 'granted' : 'denied'),
  };
}
