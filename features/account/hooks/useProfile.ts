import { createContext, use, useMemo } from 'react';
import { profileSchema, type Profile } from '~/domain/profile';
import { useLive, type Live } from '~/hooks/useLive';
import { useQueued } from '~/hooks/useOutbox';
import { useRider } from '~/hooks/useRider';
import { docSource } from '~/lib/live/source';
import { itemsOf } from '~/lib/outbox/outbox';
import { editProfile, withEdit } from '../api/editProfile';

/** Null until the rider has been through onboarding. */
export function useStoredProfile(): Live<Profile | null> {
  const stored = useLive(docSource(`users/${useRider().userId}`, profileSchema, 'essential'));
  const queue = useQueued(editProfile);
  const data = useMemo(
    () =>
      stored.data &&
      itemsOf(queue, editProfile)
        .map(item => item.payload)
        .reduce(withEdit, stored.data),
    [stored.data, queue],
  );
  return { ...stored, data };
}

export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('The rider has no profile yet');
  return profile;
}
