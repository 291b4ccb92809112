import noop from 'lodash/noop';
import { useEffect } from 'react';
import { useProfile } from '~/features/account';
import { useOnline } from '~/hooks/useOnline';
import { useServices } from '~/services';

/** Refreshes the ID token of a moderator, because a cached token lacks a newly granted claim. */
export function useModeratorClaim(): void {
  const { auth } = useServices().backend;
  const { isModerator } = useProfile();
  const isOnline = useOnline();
  useEffect(() => {
    if (isModerator && isOnline)
      auth
        .authStateReady()
        .then(() => auth.currentUser?.getIdToken(true))
        .catch(noop);
  }, [auth, isModerator, isOnline]);
}
