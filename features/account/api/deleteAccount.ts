import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { deleteAccountContract } from '~/domain/account';
import { eraseItems } from '~/lib/outbox/stored';
import type { Rider } from '~/lib/rider';
import type { Services } from '~/services';
import { leavePhone } from './signOut';

const useDeletionStore = create<boolean>(() => false);

/** True while a deletion runs. The profile is then missing, but onboarding must not open. */
export function useIsDeletingAccount(): boolean {
  return useDeletionStore();
}

export async function deleteAccount(
  rider: Rider,
  services: Services,
  confirmation: string,
): Promise<void> {
  useDeletionStore.setState(true);
  try {
    await rider.call(deleteAccountContract, { confirmation });
    await rider.outbox.change(() => []);
    await eraseItems(AsyncStorage, rider.userId);
    await leavePhone(rider, services);
  } finally {
    useDeletionStore.setState(false);
  }
}
