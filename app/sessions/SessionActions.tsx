import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Row, Rows, Switch } from '~/components/ui';
import { useQuestion } from '~/components/useQuestion';
import type { Session } from '~/domain/session';
import { removeSession, saveSession } from '~/features/session';
import { usePlace } from '~/features/spot';
import { shareGpx } from '~/features/track';
import { useAction } from '~/hooks/useAction';
import { useRider } from '~/hooks/useRider';
import { LockIcon, ScissorsIcon, Share2Icon, TrashIcon } from '~/lib/icons';
import { useServices } from '~/services';
import { useRoutes } from '../navigation/routes';

export function SessionActions({ session }: { session: Session }): ReactNode {
  const navigation = useRoutes();
  const { outbox, call } = useRider();
  const { files } = useServices();
  const { name, timeZone } = usePlace(session.spotId);
  const [askConfirmation, confirmation] = useQuestion();
  const setPrivate = useAction((isPrivate: boolean) =>
    outbox.add(saveSession, { ...session, isPrivate }),
  );
  const exportTrack = useAction(() => shareGpx(call, files, session, timeZone));

  async function deleteSession(): Promise<void> {
    await outbox.add(removeSession, { id: session.id, name: `session at ${name}` });
    navigation.goBack();
  }

  return (
    <>
      <Rows>
        <Row
          icon={LockIcon}
          title='Private'
          detail='Left out of the feed and rankings'
          controls={
            <Switch label='Private' checked={session.isPrivate} onChange={setPrivate.run} />
          }
        />
      </Rows>
      {session.track && (
        <View className='flex-row flex-wrap gap-2'>
          <Button
            label='Trim track'
            icon={ScissorsIcon}
            variant='outline'
            className='grow'
            onPress={() => navigation.navigate('Trim', { sessionId: session.id })}
          />
          <Button
            label='Export GPX'
            icon={Share2Icon}
            variant='outline'
            className='grow'
            busy={exportTrack.busy}
            onPress={exportTrack.run}
          />
        </View>
      )}
      <Button
        label='Delete session'
        icon={TrashIcon}
        variant='warning'
        onPress={() =>
          askConfirmation({
            title: 'Delete this session?',
            text: 'It also leaves the rig guide and the rankings. This cannot be undone.',
            yes: 'Delete',
            onYes: deleteSession,
          })
        }
      />
      {confirmation}
    </>
  );
}
