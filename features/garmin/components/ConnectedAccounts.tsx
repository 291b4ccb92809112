import noop from 'lodash/noop';
import type { ReactNode } from 'react';
import { Button, Row, Rows } from '~/components/ui';
import { useQuestion } from '~/components/useQuestion';
import { disconnectGarminContract } from '~/domain/garmin';
import { useProfile } from '~/features/account';
import { useRider } from '~/hooks/useRider';
import { HeartIcon, WatchIcon } from '~/lib/icons';
import { useConnectGarmin } from '../hooks/useConnectGarmin';

export function ConnectedAccounts(): ReactNode {
  const { garminLinked } = useProfile();
  const { call } = useRider();
  const connect = useConnectGarmin();
  const [askConfirmation, confirmation] = useQuestion();

  function confirmDisconnect(): void {
    askConfirmation({
      title: 'Disconnect Garmin?',
      text: 'Your synced sessions stay. New ones stop arriving.',
      yes: 'Disconnect',
      harmless: true,
      onYes: () => call(disconnectGarminContract, {}),
    });
  }

  return (
    <>
      <Rows>
        <Row
          icon={WatchIcon}
          title='Garmin Connect'
          detail={garminLinked ? 'Connected' : 'Not connected'}
          controls={
            <Button
              label={garminLinked ? 'Disconnect' : 'Connect'}
              variant='link'
              size='small'
              busy={connect.busy}
              onPress={garminLinked ? confirmDisconnect : connect.run}
            />
          }
        />
        <Row
          icon={HeartIcon}
          title='Apple Health'
          controls={
            <Button label='Coming soon' variant='quiet' size='small' disabled onPress={noop} />
          }
        />
      </Rows>
      {confirmation}
    </>
  );
}
