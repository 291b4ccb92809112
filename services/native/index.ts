import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { openBackend } from '../backend';
import type { CrashLog, Services } from '../types';
import { device } from './device';
import { files } from './files';
import { createGoogleSignIn } from './googleSignIn';
import { location } from './location';
import { NativeMap } from './NativeMap';
import { NativeMomentPicker } from './NativeMomentPicker';
import { createNetwork } from './network';
import { createPush, reminder } from './notifications';
import { readSettings } from './settings';

export { createCrashLog } from './crashLog';

export function createNativeServices(crashLog: CrashLog): Services {
  const { googleWebClientId, ...project } = readSettings();
  return {
    backend: openBackend(project, getReactNativePersistence(AsyncStorage)),
    signIn: createGoogleSignIn(googleWebClientId),
    push: createPush(),
    network: createNetwork(),
    crashLog,
    location,
    reminder,
    files,
    device,
    MapView: NativeMap,
    MomentPicker: NativeMomentPicker,
  };
}
