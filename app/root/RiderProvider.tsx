import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useOnForeground } from '~/hooks/useOnForeground';
import { useOnline } from '~/hooks/useOnline';
import { RiderContext } from '~/hooks/useRider';
import { startSender } from '~/lib/outbox/sender';
import { createRider } from '~/lib/rider';
import { useServices } from '~/services';
import { JOBS } from '../outbox/jobs';

interface RiderProviderProps {
  userId: string;
  /** Nothing is sent until Firebase has confirmed who is signed in. */
  confirmed: boolean;
  children: ReactNode;
}

export function RiderProvider({ userId, confirmed, children }: RiderProviderProps): ReactNode {
  const { backend, network, crashLog } = useServices();
  const [rider] = useState(() => createRider(userId, backend, AsyncStorage));
  const online = useOnline();

  useEffect(() => rider.live.stop, [rider]);
  useEffect(() => {
    if (confirmed)
      return startSender({ outbox: rider.outbox, jobs: JOBS, link: rider, network, crashLog });
  }, [confirmed, rider, network, crashLog]);
  useEffect(() => {
    if (confirmed && online) void rider.clock.sync();
  }, [confirmed, online, rider]);
  useOnForeground(rider.clock.sync);

  return (
    <RiderContext value={rider}>
      <QueryClientProvider client={rider.live.client}>{children}</QueryClientProvider>
    </RiderContext>
  );
}
