import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from '~/components/EmptyState';
import { Body, Screen } from '~/components/Screen';
import { CircleAlertIcon } from '~/lib/icons';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen top title='Rigcall'>
      <Body>
        <EmptyState
          icon={CircleAlertIcon}
          title='Something went wrong'
          text={error instanceof Error ? error.message : String(error)}
          action={{ label: 'Try again', onPress: resetErrorBoundary }}
        />
      </Body>
    </Screen>
  );
}
