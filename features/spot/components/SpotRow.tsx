import type { ReactNode } from 'react';
import { Row, Text } from '~/components/ui';
import { distanceKm, type Position } from '~/domain/geo';
import { placeLine, type Spot } from '~/domain/spot/spot';
import { dotted, formatKm } from '~/lib/format';
import { MapPinIcon } from '~/lib/icons';

interface SpotRowProps {
  spot: Spot;
  from?: Position;
  controls?: ReactNode;
  onPress(spot: Spot): void;
}

export function SpotRow({ spot, from, controls, onPress }: SpotRowProps): ReactNode {
  return (
    <Row
      icon={MapPinIcon}
      title={spot.name}
      detail={dotted(placeLine(spot), spot.tier === 'unconfirmed' && 'Unconfirmed')}
      trailing={from && <Text variant='caption'>{formatKm(distanceKm(from, spot))}</Text>}
      controls={controls}
      onPress={() => onPress(spot)}
    />
  );
}
