import { useEffect, useState, type ReactNode } from 'react';
import { Body, Screen } from '~/components/Screen';
import { Skeleton } from '~/components/ui';
import { positionSchema } from '~/domain/geo';
import { addSpotContract, type NewSpot } from '~/domain/spot/addSpot';
import { AddSpotForm, useSpots } from '~/features/spot';
import { useNewId } from '~/hooks/useNewId';
import { useRider } from '~/hooks/useRider';
import type { RouteProps } from '../navigation/routes';

export function AddSpotScreen({ navigation, route }: RouteProps<'AddSpot'>): ReactNode {
  const { call } = useRider();
  const id = useNewId();
  const [isSaved, setIsSaved] = useState(false);
  const isInCatalogue = useSpots().find(id) !== undefined;
  // A deep link supplies the parameters as strings.
  const position = positionSchema
    .catch({ lat: 0, lon: 0 })
    .parse({ lat: Number(route.params?.lat), lon: Number(route.params?.lon) });

  useEffect(() => {
    if (isSaved && isInCatalogue) navigation.replace('Spot', { spotId: id });
  }, [isSaved, isInCatalogue, navigation, id]);

  async function addSpot(spot: NewSpot): Promise<void> {
    await call(addSpotContract, { ...spot, id });
    setIsSaved(true);
  }

  if (!isSaved) return <AddSpotForm initialPosition={position} onSubmit={addSpot} />;
  return (
    <Screen title='Spot added'>
      <Body>
        <Skeleton />
      </Body>
    </Screen>
  );
}
