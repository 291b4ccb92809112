import type { ReactNode } from 'react';
import { CacheAge } from '~/components/Loaded';
import { MissingScreen } from '~/components/MissingScreen';
import { Body, Screen } from '~/components/Screen';
import { Icon, IconButton, Notice, PendingTag, Row } from '~/components/ui';
import { MINUTE } from '~/domain/time';
import { useAchievements } from '~/features/leaderboard';
import { SessionFacts, SessionStats, useSession } from '~/features/session';
import { usePlace } from '~/features/spot';
import { TrackCard, TrackSpeeds } from '~/features/track';
import { useNow } from '~/hooks/useNow';
import { dotted, formatMoment, withZone } from '~/lib/format';
import { FlagIcon, PencilIcon, TrophyIcon } from '~/lib/icons';
import type { RouteProps } from '../navigation/routes';
import { SessionActions } from './SessionActions';

export function SessionScreen({ navigation, route }: RouteProps<'Session'>): ReactNode {
  const { sessionId } = route.params;
  const stored = useSession(sessionId);
  const session = stored.data;
  const { name, timeZone } = usePlace(session?.spotId ?? null);
  const now = useNow(MINUTE);
  const [firstAchievement, secondAchievement] = useAchievements(session);
  if (!session) return <MissingScreen title='Session' of={stored} />;

  const { start, track } = session;
  return (
    <Screen
      title={name}
      subtitle={dotted(
        withZone(formatMoment(start, timeZone, now), timeZone, start),
        track?.deviceName ?? (session.source === 'garmin' && 'Garmin'),
      )}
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
        {session.isStruck && (
          <Notice icon={FlagIcon} title='A moderator took this session out of the rankings' />
        )}
        {track && (
          <TrackCard
            sessionId={sessionId}
            onExpand={() => navigation.navigate('Track', { sessionId })}
          />
        )}
        <SessionStats session={session} />
        <SessionFacts
          session={session}
          onOpenSpot={spotId => navigation.navigate('Spot', { spotId })}
        >
          {!!firstAchievement && (
            <Row
              leading={<Icon as={TrophyIcon} color='primary' />}
              title={firstAchievement}
              detail={secondAchievement}
            />
          )}
        </SessionFacts>
        {track && <TrackSpeeds session={session} track={track} />}
        <SessionActions session={session} />
      </Body>
    </Screen>
  );
}
