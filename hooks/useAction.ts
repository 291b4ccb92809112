import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { explain, isExpected } from '~/lib/errors';
import { useServices } from '~/services';
import { showToast } from './useToast';

export interface Action<Args extends unknown[]> {
  /** Ignores a second tap while the first is under way. */
  run(...args: Args): void;
  busy: boolean;
  failure: string | null;
}

/** Something that a tap starts. A failure is a toast, unless the caller shows it `inline`. */
export function useAction<Args extends unknown[]>(
  act: (...args: Args) => Promise<unknown>,
  { inline = false } = {},
): Action<Args> {
  const { crashLog } = useServices();
  const running = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (args: Args) => act(...args),
    gcTime: 0,
    onError(thrown) {
      if (!isExpected(thrown)) crashLog.record(thrown);
      if (!inline) showToast(explain(thrown));
    },
    onSettled() {
      running.current = false;
    },
  });
  return {
    run(...args) {
      if (running.current) return;
      running.current = true;
      mutate(args);
    },
    busy: isPending,
    failure: error && explain(error),
  };
}
