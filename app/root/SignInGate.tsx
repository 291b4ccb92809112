import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSignedInUser } from '~/features/account';
import { SpotsProvider } from '~/features/spot';
import { SignInScreen } from '../account/SignInScreen';
import { ProfileGate } from './ProfileGate';
import { RiderProvider } from './RiderProvider';

export function SignInGate(): ReactNode {
  const user = useSignedInUser();
  if (!user) return <View className='flex-1 bg-background' />;
  if (!user.userId) return <SignInScreen />;
  return (
    <RiderProvider key={user.userId} userId={user.userId} confirmed={user.confirmed}>
      <SpotsProvider>
        <ProfileGate />
      </SpotsProvider>
    </RiderProvider>
  );
}
