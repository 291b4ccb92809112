import type { ReactNode } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { LiveList } from '~/components/LiveList';
import { Screen } from '~/components/Screen';
import { Button, Notice } from '~/components/ui';
import { PermissionNotice, usePermission } from '~/features/permission';
import { AlertRow, useAlerts } from '~/features/windAlert';
import { useAction } from '~/hooks/useAction';
import { BellIcon, BellOffIcon, PlusIcon } from '~/lib/icons';
import type { RouteProps } from '../navigation/routes';

export function AlertsScreen({ navigation }: RouteProps<'Alerts'>): ReactNode {
  const alerts = useAlerts();
  const permission = usePermission('push');
  const requestPermission = useAction(permission.request);
  const header = (
    <>
      <PermissionNotice
        kind='push'
        text='Your alerts stay saved, but no push can reach this phone.'
      />
      {permission.status === 'unasked' && !!alerts.data?.length && (
        <Notice icon={BellOffIcon} title='Alerts do not reach this phone yet'>
          <Button
            label='Allow notifications'
            variant='outline'
            size='small'
            onPress={requestPermission.run}
          />
        </Notice>
      )}
    </>
  );
  return (
    <Screen
      title='Alerts'
      footer={
        <Button
          label='Add alert'
          icon={PlusIcon}
          onPress={() => navigation.navigate('AlertEditor')}
        />
      }
    >
      <LiveList
        of={alerts}
        header={header}
        empty={
          <EmptyState
            icon={BellIcon}
            title='No alerts yet'
            text='Set your ideal wind for a spot, and get a push with what to rig.'
          />
        }
        renderRow={alert => (
          <AlertRow
            alert={alert}
            onPress={() => navigation.navigate('AlertEditor', { alertId: alert.id })}
          />
        )}
      />
    </Screen>
  );
}
