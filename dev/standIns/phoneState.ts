import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Position } from '~/domain/geo';
import type { Permission, Reminder } from '~/services';

export interface PhoneState {
  online: boolean;
  location: Permission;
  push: Permission;
  position: Position;
  pushToken: string;
  reminder: Reminder | null;
  /** The last thing that the app asked the phone to do, such as share a text. */
  lastAction: string;
  tappedPush: { spotId: string; at: number } | null;
  /** Lets a test put a proxy between the app and Firestore. */
  firestorePort?: number;
  /** Lets a test prepare the account that "New rider" signs in to. */
  newRiderId?: string;
}

const firstState = (): PhoneState => ({
  online: true,
  location: 'unasked',
  push: 'unasked',
  position: { lat: 36.0632, lon: -5.6839 },
  pushToken: `android:local-${Math.random().toString(36).slice(2)}`,
  reminder: null,
  lastAction: '',
  tappedPush: null,
});

/** The pretend phone. In a browser, the panel and the framed app share it through localStorage. */
export const usePhone = create<PhoneState>()(persist(firstState, { name: 'dev-phone' }));
