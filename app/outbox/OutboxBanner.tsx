import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Icon, Text } from '~/components/ui';
import { useAction } from '~/hooks/useAction';
import { useOutbox } from '~/hooks/useOutbox';
import { useRider } from '~/hooks/useRider';
import { plural } from '~/lib/format';
import { CircleAlertIcon, ShieldIcon } from '~/lib/icons';
import { useRoutes } from '../navigation/routes';

/** Stays until the rider has seen what became of something that they sent. */
export function OutboxBanner(): ReactNode {
  const routes = useRoutes();
  const dismiss = useAction(useRider().outbox.remove);
  const settled = useOutbox(items => items.filter(({ status }) => status !== 'pending'));
  const note = settled.find(({ status }) => status === 'noted');
  if (!settled.length) return null;
  return (
    <View
      role='alert'
      className='flex-row items-center gap-2.5 border-t border-border bg-card pl-4 pr-1'
    >
      <Icon as={note ? ShieldIcon : CircleAlertIcon} color={note ? 'primary' : 'error'} />
      <Text variant='strong' className='flex-1 py-2'>
        {note?.message ?? `${plural(settled.length, 'item')} failed to send`}
      </Text>
      <Button
        label={note ? 'OK' : 'Review'}
        variant='link'
        size='small'
        onPress={() => (note ? dismiss.run(note.id) : routes.navigate('Outbox'))}
      />
    </View>
  );
}
