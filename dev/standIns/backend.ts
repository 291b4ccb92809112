import {
  connectAuthEmulator,
  GoogleAuthProvider,
  type AuthCredential,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Backend } from '~/services';
import { openBackend } from '~/services/backend';
import { HOST, PORTS, PROJECT_ID } from '../addresses';

export function openEmulators(persistence: Persistence, firestorePort = PORTS.firestore): Backend {
  // Under CPU load the SDK would fall back to long polling, on which the emulator stalls listeners.
  const backend = openBackend({ projectId: PROJECT_ID, apiKey: 'emulator' }, persistence, {
    experimentalAutoDetectLongPolling: false,
  });
  connectAuthEmulator(backend.auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.db, HOST, firestorePort);
  connectFunctionsEmulator(backend.functions, HOST, PORTS.functions);
  return backend;
}

/** The Auth emulator takes plain JSON in place of Google's ID token. */
export function testCredential(id: string): AuthCredential {
  return GoogleAuthProvider.credential(JSON.stringify({ sub: id }));
}
