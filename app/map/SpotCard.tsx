import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, FLOATING, Row, Text } from '~/components/ui';
import { WindTile } from '~/components/Wind';
import { mainDiscipline } from '~/domain/profile';
import { callRig } from '~/domain/rigCall/call';
import type { Spot } from '~/domain/spot/spot';
import { useProfile } from '~/features/account';
import { callWords, useAdvisor } from '~/features/rigGuide';
import { useOpenSpot } from '~/features/wind';
import { dotted } from '~/lib/format';
import { useCurrentWind } from '../spot/useCurrentWind';

interface SpotCardProps {
  spot: Spot;
  /** Why this spot: "Home spot". */
  reason: string;
  riders?: number;
  onPress(spot: Spot): void;
}

/** One spot's wind and rig call, over the map. */
export function SpotCard({ spot, reason, riders, onPress }: SpotCardProps): ReactNode {
  const advisor = useAdvisor(spot.id, mainDiscipline(useProfile()));
  const wind = useCurrentWind(spot.id);
  useOpenSpot(spot.id);
  const words = wind && callWords(callRig(advisor, wind), advisor);
  const call = words && (
    <View className='max-w-24 items-end'>
      <Text variant='caption' maxFontSizeMultiplier={1.3}>
        {words.lead}
      </Text>
      {!!words.figure && (
        <Text variant='title' className='text-[24px] leading-7 text-primary'>
          {words.figure}
        </Text>
      )}
    </View>
  );
  return (
    <Card className='py-0.5' style={FLOATING}>
      <Row
        leading={<WindTile knots={wind?.windKn ?? null} />}
        title={spot.name}
        detail={dotted(reason, !!riders && `${riders} on the water`)}
        trailing={call ?? undefined}
        onPress={() => onPress(spot)}
      />
    </Card>
  );
}
