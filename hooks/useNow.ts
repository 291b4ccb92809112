import { useEffect, useState } from 'react';
import { SECOND } from '~/domain/time';
import { useOnForeground } from './useOnForeground';
import { useRider } from './useRider';

/** The server's time, renewed at an interval. */
export function useNow(interval = 10 * SECOND): number {
  const { clock } = useRider();
  const [now, setNow] = useState(clock.now);
  useOnForeground(() => setNow(clock.now()));
  useEffect(() => {
    const tick = (): void => setNow(clock.now());
    const timer = setInterval(tick, interval);
    const unsubscribe = clock.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, interval]);
  return now;
}
