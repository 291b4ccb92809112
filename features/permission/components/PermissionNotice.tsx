import type { ReactNode } from 'react';
import { Button, Notice } from '~/components/ui';
import { useAction } from '~/hooks/useAction';
import { BellOffIcon, LocateFixedIcon } from '~/lib/icons';
import { useServices } from '~/services';
import { usePermission, type PermissionKind } from '../hooks/usePermission';

const LOOK = {
  location: { title: 'Location is off', icon: LocateFixedIcon },
  push: { title: 'Notifications are off', icon: BellOffIcon },
};

interface PermissionNoticeProps {
  kind: PermissionKind;
  /** What does not work without it, and what still does. */
  text: string;
  onDismiss?(): void;
}

/** Draws nothing unless the permission is denied. */
export function PermissionNotice({ kind, text, onDismiss }: PermissionNoticeProps): ReactNode {
  const openSettings = useAction(useServices().device.openSettings);
  if (usePermission(kind).status !== 'denied') return null;
  return (
    <Notice {...LOOK[kind]} text={text}>
      <Button label='Open settings' variant='outline' size='small' onPress={openSettings.run} />
      {onDismiss && (
        <Button
          label='Not now'
          variant='quiet'
          size='small'
          className='-my-2'
          onPress={onDismiss}
        />
      )}
    </Notice>
  );
}
