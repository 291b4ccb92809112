import type { ReactNode } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { FailedActions } from '~/components/FailedActions';
import { Body, Screen } from '~/components/Screen';
import { PendingTag, Row, Rows } from '~/components/ui';
import { saveGear } from '~/features/gear';
import { saveSession } from '~/features/session';
import { useNow } from '~/hooks/useNow';
import { useOutbox } from '~/hooks/useOutbox';
import { formatAge } from '~/lib/format';
import { CheckIcon } from '~/lib/icons';
import type { RouteProps } from '../navigation/routes';
import { JOBS } from './jobs';

const EDITORS = { [saveGear.kind]: 'GearEditor', [saveSession.kind]: 'SessionEditor' } as const;

export function OutboxScreen({ navigation }: RouteProps<'Outbox'>): ReactNode {
  const items = useOutbox(all => all.filter(({ status }) => status !== 'noted'));
  const now = useNow();
  return (
    <Screen title='Waiting to send' subtitle='Kept on this phone until there is a connection'>
      <Body>
        {items.length ? (
          <Rows>
            {items.map(item => {
              const editor = EDITORS[item.kind];
              return (
                <Row
                  key={item.id}
                  title={
                    JOBS.find(({ kind }) => kind === item.kind)?.describe(item.payload) ?? item.kind
                  }
                  detail={formatAge(item.queuedAt, now)}
                >
                  {item.status === 'pending' ? (
                    <PendingTag pending />
                  ) : (
                    <FailedActions
                      item={item}
                      onEdit={editor && (() => navigation.navigate(editor, { failedId: item.id }))}
                    />
                  )}
                </Row>
              );
            })}
          </Rows>
        ) : (
          <EmptyState
            icon={CheckIcon}
            title='Everything is sent'
            text='What you save without a connection waits here.'
          />
        )}
      </Body>
    </Screen>
  );
}
