import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type FirestoreSettings } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { Backend } from './types';

export function openBackend(
  options: FirebaseOptions,
  persistence: Persistence,
  firestoreSettings: FirestoreSettings = {},
): Backend {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    db: initializeFirestore(app, firestoreSettings),
    functions: getFunctions(app),
  };
}
