import { useState, type ReactNode } from 'react';
import { MissingScreen } from '~/components/MissingScreen';
import { draftFromPresence, newSession, USUAL_LENGTH, type SessionEntry } from '~/domain/session';
import { MINUTE } from '~/domain/time';
import { useProfile } from '~/features/account';
import { useUnlogged } from '~/features/presence';
import { saveSession, SessionForm, useSession } from '~/features/session';
import { useNewId } from '~/hooks/useNewId';
import { useJobItems } from '~/hooks/useOutbox';
import { useRider } from '~/hooks/useRider';
import { useLastRig } from '../live/useLastRig';
import type { RouteProps } from '../navigation/routes';

export function SessionEditorScreen({ navigation, route }: RouteProps<'SessionEditor'>): ReactNode {
  const { sessionId, outingId, failedId } = route.params ?? {};
  const { outbox, userId, clock } = useRider();
  const { homeSpotId } = useProfile();
  const stored = useSession(sessionId);
  const lastRig = useLastRig();
  const unlogged = useUnlogged();
  const outing = unlogged.outings.find(({ id }) => id === outingId);
  const failed = useJobItems(saveSession).find(({ id }) => id === failedId);
  const id = useNewId();
  const [end] = useState(() => Math.floor(clock.now() / MINUTE) * MINUTE);

  const blank =
    lastRig.data &&
    newSession({ id, userId, spotId: homeSpotId, start: end - USUAL_LENGTH, end, ...lastRig.data });
  const entry = sessionId
    ? stored.data
    : (failed?.payload ?? (outing ? draftFromPresence(outing) : blank));
  const title = sessionId ? 'Edit session' : 'Log a session';
  if (!entry) return <MissingScreen title={title} of={sessionId ? stored : lastRig} />;

  async function save(edited: SessionEntry): Promise<void> {
    await outbox.add(saveSession, edited);
    if (failed) await outbox.remove(failed.id);
    if (outing) await unlogged.answer(outing);
    navigation.goBack();
  }

  return <SessionForm title={title} entry={entry} tracked={!!stored.data?.track} onSubmit={save} />;
}
