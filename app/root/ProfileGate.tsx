import { useState, type ReactNode } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { Unloaded } from '~/components/Loaded';
import { Body, Screen } from '~/components/Screen';
import { ProfileContext, useIsDeletingAccount, useStoredProfile } from '~/features/account';
import { UnitContext } from '~/hooks/useUnit';
import { TrashIcon } from '~/lib/icons';
import { AppNavigator, OnboardingNavigator } from '../navigation/AppNavigator';

/** A new rider goes through onboarding to the Quiver. Everyone else starts on the Map. */
export function ProfileGate(): ReactNode {
  const profile = useStoredProfile();
  const [isNew, setIsNew] = useState(false);
  const isDeleting = useIsDeletingAccount();
  if (isDeleting && !profile.data) {
    return (
      <Screen top title='Rigcall'>
        <EmptyState
          icon={TrashIcon}
          title='Deleting your account'
          text='This finishes even if you close the app.'
        />
      </Screen>
    );
  }
  // A cached null is not enough: the user may have completed onboarding on another phone since.
  if (profile.data === null && profile.staleSince === undefined && !isNew) setIsNew(true);

  if (profile.data === null && isNew) return <OnboardingNavigator />;
  if (!profile.data) {
    return (
      <Screen top title='Rigcall'>
        <Body>
          <Unloaded of={profile} />
        </Body>
      </Screen>
    );
  }
  return (
    <ProfileContext value={profile.data}>
      <UnitContext value={profile.data.units}>
        <AppNavigator firstTab={isNew ? 'Quiver' : 'Map'} />
      </UnitContext>
    </ProfileContext>
  );
}
