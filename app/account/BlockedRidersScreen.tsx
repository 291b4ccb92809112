import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { LiveList } from '~/components/LiveList';
import { Screen } from '~/components/Screen';
import { Avatar, Button, Row } from '~/components/ui';
import { getBlockedNamesContract } from '~/domain/account';
import { editProfile, useProfile } from '~/features/account';
import { useAction } from '~/hooks/useAction';
import { useRider } from '~/hooks/useRider';
import { BanIcon } from '~/lib/icons';

export function BlockedRidersScreen(): ReactNode {
  const { call, outbox } = useRider();
  const { blockedUserIds } = useProfile();
  const names = useQuery({
    queryKey: ['blockedNames'],
    queryFn: () => call(getBlockedNamesContract, {}),
    enabled: blockedUserIds.length > 0,
  });
  const unblock = useAction((id: string) =>
    outbox.add(editProfile, {
      what: 'Unblock a rider',
      toggle: { list: 'blockedUserIds', id, on: false },
    }),
  );
  const riders = blockedUserIds.map(id => ({ id, name: names.data?.[id] ?? 'Rider' }));
  return (
    <Screen title='Blocked riders' subtitle='You still see an alert if one of them is overdue'>
      <LiveList
        of={{
          data: names.data || !riders.length ? riders : undefined,
          error: names.error ?? undefined,
          retry: names.refetch,
        }}
        empty={
          <EmptyState
            icon={BanIcon}
            title='Nobody is blocked'
            text='Block a rider from their message, plan or result, and you stop seeing what they post.'
          />
        }
        renderRow={({ id, name }) => (
          <Row
            leading={<Avatar name={name} />}
            title={name}
            controls={
              <Button label='Unblock' variant='link' size='small' onPress={() => unblock.run(id)} />
            }
          />
        )}
      />
    </Screen>
  );
}
