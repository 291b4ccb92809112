import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useField } from '~/components/form';
import { Button } from '~/components/ui';
import { Refusal } from '~/domain/refusal';
import { AT_SPOT_KM } from '~/domain/spot/spot';
import { PermissionNotice, usePosition } from '~/features/permission';
import { SpotField, useSpots } from '~/features/spot';
import { useAction } from '~/hooks/useAction';
import { LocateFixedIcon } from '~/lib/icons';

/** A spot field that fills itself in from the rider's position. */
export function DetectedSpotField({ name }: { name: string }): ReactNode {
  const { value, onChange } = useField<string | null>(name);
  const { position, status, locate } = usePosition();
  const { nearest } = useSpots();
  const hereId = position && nearest(position, 1, AT_SPOT_KM)[0]?.id;
  const suggest = useEffectEvent((spotId: string) => value ?? onChange(spotId));
  useEffect(() => {
    if (hereId) suggest(hereId);
  }, [hereId]);

  const detect = useAction(async () => {
    const found = await locate();
    const [spot] = found ? nearest(found, 1, AT_SPOT_KM) : [];
    if (spot) onChange(spot.id);
    else if (found)
      throw new Refusal(
        `No spot within ${AT_SPOT_KM} km of you. Pick one, or add it from the map.`,
      );
  });

  return (
    <>
      <SpotField
        name={name}
        label='Spot'
        hint={value && value === hereId ? 'The nearest spot to your position.' : undefined}
      />
      {!value && status !== 'denied' && (
        <Button
          label='Detect my spot'
          icon={LocateFixedIcon}
          variant='outline'
          size='small'
          busy={detect.busy}
          onPress={detect.run}
        />
      )}
      {!value && (
        <PermissionNotice
          kind='location'
          text='Rigcall needs your position to detect the spot. You can still pick it above.'
        />
      )}
    </>
  );
}
