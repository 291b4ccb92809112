import type { ReactNode } from 'react';
import { CacheAge } from '~/components/Loaded';
import { MissingScreen } from '~/components/MissingScreen';
import { Body, Screen } from '~/components/Screen';
import { Button, IconButton, PendingTag, Row, Rows, Switch } from '~/components/ui';
import { useQuestion } from '~/components/useQuestion';
import { MINUTE } from '~/domain/time';
import { removeSession, saveSession, SessionFacts, useSession } from '~/features/session';
import { usePlace } from '~/features/spot';
import { useAction } from '~/hooks/useAction';
import { useNow } from '~/hooks/useNow';
import { useRider } from '~/hooks/useRider';
import { formatMoment, withZone } from '~/lib/format';
import { LockIcon, PencilIcon, TrashIcon } from '~/lib/icons';
import type { RouteProps } from '../navigation/routes';

export function SessionScreen({ navigation, route }: RouteProps<'Session'>): ReactNode {
  const { sessionId } = route.params;
  const { outbox } = useRider();
  const stored = useSession(sessionId);
  const session = stored.data;
  const { name, timeZone } = usePlace(session?.spotId ?? null);
  const now = useNow(MINUTE);
  const [ask, question] = useQuestion();
  const setPrivate = useAction(
    async (isPrivate: boolean) => session && outbox.add(saveSession, { ...session, isPrivate }),
  );
  if (!session) return <MissingScreen title='Session' of={stored} />;

  async function remove(): Promise<void> {
    await outbox.add(removeSession, { id: sessionId, name: `session at ${name}` });
    navigation.goBack();
  }

  return (
    <Screen
      title={name}
      subtitle={withZone(formatMoment(session.start, timeZone, now), timeZone, session.start)}
      actions={
        <IconButton
          label='Edit session'
          icon={PencilIcon}
          onPress={() => navigation.navigate('SessionEditor', { sessionId })}
        />
      }
    >
      <Body>
        <CacheAge of={stored} />
        <PendingTag pending={session.pending} />
        <SessionFacts
          session={session}
          onOpenSpot={spotId => navigation.navigate('Spot', { spotId })}
        />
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
        <Button
          label='Delete session'
          icon={TrashIcon}
          variant='warning'
          onPress={() =>
            ask({
              title: 'Delete this session?',
              text: 'It also leaves the rig guide and the rankings. This cannot be undone.',
              yes: 'Delete',
              onYes: remove,
            })
          }
        />
      </Body>
      {question}
    </Screen>
  );
}
