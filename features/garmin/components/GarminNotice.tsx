import type { ReactNode } from 'react';
import { Button, Notice } from '~/components/ui';
import { disconnectGarminContract } from '~/domain/garmin';
import { useProfile } from '~/features/account';
import { useAction } from '~/hooks/useAction';
import { useRider } from '~/hooks/useRider';
import { WatchIcon } from '~/lib/icons';
import { useConnectGarmin } from '../hooks/useConnectGarmin';

/** Renders nothing while sync is healthy. */
export function GarminNotice(): ReactNode {
  const { garminStatus } = useProfile();
  const { call } = useRider();
  const connect = useConnectGarmin();
  const disconnect = useAction(() => call(disconnectGarminContract, {}));
  if (garminStatus === 'ok') return null;
  if (garminStatus === 'retrying')
    return (
      <Notice
        icon={WatchIcon}
        title='Garmin sync failed, will retry'
        text='Your activity is saved, and appears here once the sync succeeds.'
      />
    );
  return (
    <Notice
      icon={WatchIcon}
      title='Garmin access has ended'
      text='New activities do not arrive until you connect again.'
    >
      <Button
        label='Reconnect Garmin'
        variant='outline'
        size='small'
        busy={connect.busy}
        onPress={connect.run}
      />
      <Button
        label='Stay disconnected'
        variant='quiet'
        size='small'
        className='-my-2'
        busy={disconnect.busy}
        onPress={disconnect.run}
      />
    </Notice>
  );
}
