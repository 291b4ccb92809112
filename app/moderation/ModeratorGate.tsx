import type { ReactNode } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { useProfile } from '~/features/account';
import { ShieldIcon } from '~/lib/icons';

/** Guards a screen that a deep link can open. The server checks the role itself. */
export function ModeratorGate({ children }: { children: ReactNode }): ReactNode {
  if (useProfile().isModerator) return children;
  return (
    <Screen title='Moderation'>
      <EmptyState
        icon={ShieldIcon}
        title='For moderators only'
        text='You can report a message, plan, spot or result where you see it.'
      />
    </Screen>
  );
}
