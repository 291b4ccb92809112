import type { Auth } from 'firebase/auth';
import noop from 'lodash/noop';
import { useEffect } from 'react';
import { useProfile } from '~/features/account';
import { useOnline } from '~/hooks/useOnline';
import { useServices } from '~/services';

async function ensureModeratorClaim(auth: Auth): Promise<void> {
  await auth.authStateReady();
  const token = await auth.currentUser?.getIdTokenResult();
  if (!token?.claims.moderator) await auth.currentUser?.getIdToken(true);
}

/** Refreshes the ID token of a new moderator, because the cached token lacks the claim. */
export function useModeratorClaim(): void {
  const { auth } = useServices().backend;
  const { isModerator } = useProfile();
  const isOnline = useOnline();
  useEffect(() => {
    // After a failure the SDK's own hourly refresh delivers the claim.
    if (isModerator && isOnline) ensureModeratorClaim(auth).catch(noop);
  }, [auth, isModerator, isOnline]);
}
