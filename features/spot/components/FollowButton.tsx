import type { ReactNode } from 'react';
import { IconButton } from '~/components/ui';
import { MAX_FOLLOWED_SPOTS } from '~/domain/profile';
import { Refusal } from '~/domain/refusal';
import type { Spot } from '~/domain/spot/spot';
import { editProfile, useProfile } from '~/features/account';
import { useAction } from '~/hooks/useAction';
import { useRider } from '~/hooks/useRider';
import { StarIcon } from '~/lib/icons';

export function FollowButton({ spot }: { spot: Spot }): ReactNode {
  const { outbox } = useRider();
  const { followedSpotIds, homeSpotId } = useProfile();
  const followed = followedSpotIds.includes(spot.id);
  const verb = followed ? 'Unfollow' : 'Follow';
  const toggle = useAction(async () => {
    if (followed && spot.id === homeSpotId)
      throw new Refusal('You always follow your home spot. Change it in your profile.');
    if (!followed && followedSpotIds.length >= MAX_FOLLOWED_SPOTS)
      throw new Refusal(`You can follow ${MAX_FOLLOWED_SPOTS} spots.`);
    await outbox.add(editProfile, {
      what: `${verb} ${spot.name}`,
      toggle: { list: 'followedSpotIds', id: spot.id, on: !followed },
    });
  });
  return (
    <IconButton
      label={`${verb} spot`}
      icon={StarIcon}
      color={followed ? 'primary' : 'subtle'}
      filled={followed}
      onPress={toggle.run}
    />
  );
}
