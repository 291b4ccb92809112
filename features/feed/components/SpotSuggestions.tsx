import difference from 'lodash/difference';
import type { ReactNode } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { Section } from '~/components/Screen';
import { Rows } from '~/components/ui';
import { PermissionNotice, usePosition } from '~/features/permission';
import {
  FollowButton,
  SpotRow,
  useFollowedSpots,
  useLastOpenedSpotId,
  useSpots,
} from '~/features/spot';
import { useAction } from '~/hooks/useAction';
import { RssIcon } from '~/lib/icons';

const SUGGESTION_COUNT = 5;

/** The feed's empty state: unfollowed spots near the user's position, home spot or last opened spot. */
export function SpotSuggestions({ onOpenSpot }: { onOpenSpot(spotId: string): void }): ReactNode {
  const catalogue = useSpots();
  const followed = useFollowedSpots();
  const [lastOpenedId] = useLastOpenedSpotId();
  const { position, locate } = usePosition();
  const findNearby = useAction(locate);
  const origin = position ?? followed[0] ?? catalogue.find(lastOpenedId ?? null);
  const nearby = origin ? catalogue.nearest(origin, SUGGESTION_COUNT + followed.length) : [];
  const suggestions = difference(nearby, followed).slice(0, SUGGESTION_COUNT);

  return (
    <>
      <EmptyState
        icon={RssIcon}
        title={followed.length ? 'No sessions at your spots yet' : 'Follow a spot'}
        text='Sessions and plans from the spots that you star show here.'
        action={
          origin
            ? undefined
            : { label: 'Find spots near me', busy: findNearby.busy, onPress: findNearby.run }
        }
      />
      {!origin && (
        <PermissionNotice
          kind='location'
          text='Rigcall needs your position to suggest spots. You can still find them on the map.'
        />
      )}
      {suggestions.length > 0 && (
        <Section title='Spots nearby'>
          <Rows>
            {suggestions.map(spot => (
              <SpotRow
                key={spot.id}
                spot={spot}
                from={position}
                controls={<FollowButton spot={spot} />}
                onPress={({ id }) => onOpenSpot(id)}
              />
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}
