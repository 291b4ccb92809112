import type { ReactNode } from 'react';
import { SECOND } from '~/domain/time';
import { useElapsed } from '~/hooks/useElapsed';
import type { Live } from '~/hooks/useLive';
import { useNow } from '~/hooks/useNow';
import { useOnline } from '~/hooks/useOnline';
import { explain, NO_CONNECTION } from '~/lib/errors';
import { formatAge } from '~/lib/format';
import { CircleAlertIcon, CloudOffIcon } from '~/lib/icons';
import { EmptyState } from './EmptyState';
import { Skeleton, Tag } from './ui';

/** True when offline, or once a read has had `patience` to answer. */
function useGivenUp(patience: number): boolean {
  const late = useElapsed(patience);
  return !useOnline() || late;
}

function Age({ since }: { since: number }): ReactNode {
  const now = useNow();
  return (
    useGivenUp(1.5 * SECOND) && (
      <Tag icon={CloudOffIcon} label={`Offline · saved ${formatAge(since, now)}`} />
    )
  );
}

/** Says how old a value is, while it comes from the phone's cache. */
export function CacheAge({ of }: { of: Pick<Live<unknown>, 'staleSince'> }): ReactNode {
  return of.staleSince !== undefined && <Age since={of.staleSince} />;
}

/** What stands in for a value that has not come: a skeleton, or the cause and a retry. */
export function Unloaded({ of }: { of: Pick<Live<unknown>, 'error' | 'retry'> }): ReactNode {
  const givenUp = useGivenUp(15 * SECOND);
  const action = { label: 'Try again', variant: 'outline', onPress: of.retry } as const;
  if (of.error)
    return (
      <EmptyState
        icon={CircleAlertIcon}
        title='Could not load this'
        text={explain(of.error)}
        action={action}
      />
    );
  if (!givenUp) return <Skeleton />;
  return (
    <EmptyState
      icon={CloudOffIcon}
      title={NO_CONNECTION}
      text='This is not saved on your phone yet. It loads as soon as you have signal.'
      action={action}
    />
  );
}

export function Loaded<T>({
  of,
  children,
}: {
  of: Live<T>;
  children(data: T): ReactNode;
}): ReactNode {
  if (of.data === undefined) return <Unloaded of={of} />;
  return (
    <>
      <CacheAge of={of} />
      {children(of.data)}
    </>
  );
}
