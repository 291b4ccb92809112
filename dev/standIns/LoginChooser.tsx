import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Avatar, Button, Row, Rows, Sheet } from '~/components/ui';
import type { SignInService } from '~/services';
import { DEMO_LOGINS } from '../demo/riders';
import { testCredential } from './backend';
import { usePhone } from './phoneState';

const INSETS = { top: 24, bottom: 16, left: 0, right: 0 };
const useChooser = create<{ answer?(id: string | null): void }>(() => ({}));

export const testSignIn: SignInService = {
  async getCredential() {
    const id = await new Promise<string | null>(answer => useChooser.setState({ answer }));
    useChooser.setState({ answer: undefined });
    return id === null ? null : testCredential(id);
  },
  forget: () => Promise.resolve(),
};

/** Stands where Google's account chooser would. */
export function LoginChooser(): ReactNode {
  const { answer } = useChooser();
  if (!answer) return null;
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <Sheet
        title='Test logins'
        subtitle='These exist only in the Auth emulator.'
        onClose={() => answer(null)}
      >
        <Rows>
          <Row
            leading={<Avatar name='+' />}
            title='New rider'
            detail='An empty account'
            onPress={() =>
              answer(usePhone.getState().newRiderId ?? `new-${Date.now()}-${Math.random()}`)
            }
          />
          {DEMO_LOGINS.map(({ id, name, weightKg }) => (
            <Row
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              detail={`${weightKg} kg, with a quiver and simulated sessions`}
              onPress={() => answer(id)}
            />
          ))}
        </Rows>
        <Button label='Cancel' variant='outline' onPress={() => answer(null)} />
      </Sheet>
    </SafeAreaInsetsContext>
  );
}
