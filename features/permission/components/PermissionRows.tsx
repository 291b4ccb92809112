import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Row, Rows } from '~/components/ui';
import { useAction } from '~/hooks/useAction';
import { BellIcon, LocateFixedIcon } from '~/lib/icons';
import { useServices, type Permission } from '~/services';
import { usePermission, type PermissionKind } from '../hooks/usePermission';

const STATUS_LABELS: Record<Permission, string> = {
  granted: 'Allowed',
  denied: 'Denied',
  unasked: 'Not asked yet',
};

function PermissionRow({
  kind,
  ...row
}: {
  kind: PermissionKind;
  icon: LucideIcon;
  title: string;
}): ReactNode {
  const { status, request } = usePermission(kind);
  const requestPermission = useAction(request);
  return (
    <View role='group' aria-label={row.title}>
      <Row
        {...row}
        detail={status && STATUS_LABELS[status]}
        controls={
          status === 'unasked' && (
            <Button label='Allow' variant='link' size='small' onPress={requestPermission.run} />
          )
        }
      />
    </View>
  );
}

export function PermissionRows(): ReactNode {
  const openSettings = useAction(useServices().device.openSettings);
  return (
    <Rows>
      <PermissionRow kind='location' icon={LocateFixedIcon} title='Location' />
      <PermissionRow kind='push' icon={BellIcon} title='Notifications' />
      <Button label='Open settings' variant='link' onPress={openSettings.run} />
    </Rows>
  );
}
