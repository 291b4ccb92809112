import type { ReactNode } from 'react';
import type { Live } from '~/hooks/useLive';
import { SearchIcon } from '~/lib/icons';
import { EmptyState } from './EmptyState';
import { Loaded } from './Loaded';
import { Body, Screen } from './Screen';

/** Stands in for a screen whose subject is still loading, or is gone. */
export function MissingScreen({
  title,
  of,
  text = 'It may have been deleted.',
}: {
  title: string;
  of: Live<unknown>;
  text?: string;
}): ReactNode {
  return (
    <Screen title={title}>
      <Body>
        <Loaded of={of}>
          {() => <EmptyState icon={SearchIcon} title='Nothing here' text={text} />}
        </Loaded>
      </Body>
    </Screen>
  );
}
