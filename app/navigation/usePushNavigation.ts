import {
  StackActions,
  useNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '~/services';
import type { Routes } from './routes';

interface ContainerProps {
  ref: NavigationContainerRefWithCurrent<Routes>;
  onReady(): void;
}

/** Opens the spot of a tapped notification. It subscribes once the navigator is ready, for cold starts. */
export function usePushNavigation(): ContainerProps {
  const { push } = useServices();
  const ref = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    return push.onMessage(({ spotId, opened }) => {
      if (opened && spotId) ref.dispatch(StackActions.push('Spot', { spotId }));
    });
  }, [isReady, push, ref]);

  return { ref, onReady: () => setIsReady(true) };
}
