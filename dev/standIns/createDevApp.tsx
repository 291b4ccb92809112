import type { ComponentType, ReactNode } from 'react';
import { createApp } from '~/app/createApp';
import type { Services } from '~/services';
import { LoginChooser, testSignIn } from './LoginChooser';
import { localLocation, localNetwork, localPush, localReminder } from './phone';

export type PlatformServices = Pick<
  Services,
  'backend' | 'files' | 'device' | 'MapView' | 'MomentPicker'
> &
  Partial<Services>;

export function createDevApp(platform: PlatformServices): ComponentType {
  const App = createApp({ record: console.error }, crashLog => ({
    crashLog,
    signIn: testSignIn,
    network: localNetwork,
    location: localLocation,
    push: localPush,
    reminder: localReminder,
    ...platform,
  }));
  return function DevApp(): ReactNode {
    return (
      <>
        <App />
        <LoginChooser />
      </>
    );
  };
}
