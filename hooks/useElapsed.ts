import { useEffect, useState } from 'react';

/** Whether the component has been mounted for `length`. */
export function useElapsed(length: number): boolean {
  const [elapsed, setElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setElapsed(true), length);
    return () => clearTimeout(timer);
  }, [length]);
  return elapsed;
}
