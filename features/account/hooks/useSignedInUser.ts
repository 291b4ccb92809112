import AsyncStorage from '@react-native-async-storage/async-storage';
import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { useServices } from '~/services';

const KEY = 'last-rider';

interface SignedInUser {
  userId: string | null;
  /** False while the id is only the phone's memory of who was signed in. */
  confirmed: boolean;
}

/** Firebase asks the network before it names the user, which on one bar can take a minute. */
export function useSignedInUser(): SignedInUser | undefined {
  const { backend, crashLog } = useServices();
  const [user, setUser] = useState<SignedInUser>();

  useEffect(() => {
    AsyncStorage.getItem(KEY).then(
      userId => userId && setUser(known => known ?? { userId, confirmed: false }),
      crashLog.record,
    );
    return onAuthStateChanged(backend.auth, signedIn => {
      setUser({ userId: signedIn?.uid ?? null, confirmed: true });
      (signedIn ? AsyncStorage.setItem(KEY, signedIn.uid) : AsyncStorage.removeItem(KEY)).catch(
        crashLog.record,
      );
    });
  }, [backend, crashLog]);
  return user;
}
