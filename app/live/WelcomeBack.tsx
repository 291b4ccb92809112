import { useState, type ReactNode } from 'react';
import type { Presence } from '~/domain/presence';
import { draftFromPresence, type SessionEntry } from '~/domain/session';
import { findMeasuredWind } from '~/domain/wind/measuredWind';
import { endPresence, useUnlogged } from '~/features/presence';
import { saveSession, WelcomeBackSheet } from '~/features/session';
import { useSpots } from '~/features/spot';
import { useSpotWeather } from '~/features/wind';
import { useAction } from '~/hooks/useAction';
import { useQueued } from '~/hooks/useOutbox';
import { useRider } from '~/hooks/useRider';
import { showToast } from '~/hooks/useToast';
import { useRoutes } from '../navigation/routes';

function wordsFor(
  { endedAt, returnBy }: Presence,
  delivered: boolean,
): { title: string; subtitle: string } {
  if (endedAt === null)
    return {
      title: 'Log this session?',
      subtitle: 'It expired after 8 hours, so the end time is a guess.',
    };
  const ended = returnBy ? 'Your check-in has ended.' : 'You are off the water.';
  return { title: 'Welcome back', subtitle: delivered ? ended : 'Others still see you as out.' };
}

function Offer({ outing, onPostpone }: { outing: Presence; onPostpone(): void }): ReactNode {
  const { navigate } = useRoutes();
  const { outbox } = useRider();
  const { answer } = useUnlogged();
  const decline = useAction(() => answer(outing));
  const delivered = useQueued(endPresence).length === 0;
  const spot = useSpots().find(outing.spotId);
  const weather = useSpotWeather(spot);

  async function save(entry: SessionEntry): Promise<void> {
    await outbox.add(saveSession, entry);
    await answer(outing);
    showToast('Session saved');
  }

  return (
    <WelcomeBackSheet
      {...wordsFor(outing, delivered)}
      draft={draftFromPresence(outing)}
      wind={spot ? findMeasuredWind(weather, spot, outing.rigChangedAt ?? outing.startedAt) : null}
      onSave={save}
      onEdit={() => navigate('SessionEditor', { outingId: outing.id })}
      onDecline={decline.run}
      // A stray tap beside the sheet loses nothing: the offer returns at the next start.
      onClose={outing.endedAt === null ? decline.run : onPostpone}
    />
  );
}

/** Offers each outing that is over as a session, on whichever screen is open. */
export function WelcomeBack({ hidden }: { hidden: boolean }): ReactNode {
  const [postponed, setPostponed] = useState<string[]>([]);
  const outing = useUnlogged().outings.find(({ id }) => !postponed.includes(id));
  return (
    outing &&
    !hidden && (
      <Offer
        key={outing.id}
        outing={outing}
        onPostpone={() => setPostponed([...postponed, outing.id])}
      />
    )
  );
}
