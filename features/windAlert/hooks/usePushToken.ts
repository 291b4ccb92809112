import { useEffect, useEffectEvent } from 'react';
import { editProfile, useProfile } from '~/features/account';
import { usePermission } from '~/features/permission';
import { useOnForeground } from '~/hooks/useOnForeground';
import { useOnline } from '~/hooks/useOnline';
import { useRider } from '~/hooks/useRider';
import { useServices } from '~/services';

/** Stores this phone's push token on the profile, whenever the app is active with permission. */
export function usePushToken(): void {
  const { push, crashLog } = useServices();
  const { outbox } = useRider();
  const storedToken = useProfile().pushToken;
  const { status } = usePermission('push');
  const isOnline = useOnline();

  async function storeToken(): Promise<void> {
    const pushToken = status === 'granted' && isOnline ? await push.getToken() : null;
    if (pushToken && pushToken !== storedToken)
      await outbox.add(editProfile, { what: 'Send alerts to this phone', fields: { pushToken } });
  }

  const onAvailabilityChange = useEffectEvent(() => void storeToken().catch(crashLog.record));
  useEffect(() => onAvailabilityChange(), [status, isOnline]);
  useOnForeground(() => storeToken().catch(crashLog.record));
}
