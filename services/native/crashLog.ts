import type * as Crashlytics from '@react-native-firebase/crashlytics';
import type { CrashLog } from '../types';

/** Reports to Crashlytics, or to the device's log where its native module is unavailable. */
export function createCrashLog(): CrashLog {
  let send: ((error: Error) => void) | undefined;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it can throw
    const sdk = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
    const crashlytics = sdk.getCrashlytics();
    send = error => sdk.recordError(crashlytics, error);
  } catch (cause) {
    console.warn('Crashlytics is unavailable', cause);
  }

  return {
    record(thrown) {
      const error = thrown instanceof Error ? thrown : new Error(String(thrown));
      if (send) send(error);
      else console.error(error);
    },
  };
}
