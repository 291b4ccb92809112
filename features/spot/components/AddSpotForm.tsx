import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceField, FormScreen, TextField } from '~/components/form';
import { Button, Icon, optionsOf, Text } from '~/components/ui';
import { DISCIPLINE_NAMES, DISCIPLINES } from '~/domain/discipline';
import { distanceKm, regionAround, type Position } from '~/domain/geo';
import { roundTo } from '~/domain/number';
import { Refusal } from '~/domain/refusal';
import { findSpacingViolation, newSpotSchema, type NewSpot } from '~/domain/spot/addSpot';
import { useProfile } from '~/features/account';
import { PermissionNotice, usePosition } from '~/features/permission';
import { useAction } from '~/hooks/useAction';
import { useKeyboardOpen } from '~/hooks/useKeyboardOpen';
import { classes } from '~/lib/classes';
import { formatKm } from '~/lib/format';
import { LocateFixedIcon, MapPinIcon } from '~/lib/icons';
import { useServices, type MapHandle } from '~/services';
import { useSpots } from '../hooks/useSpots';
import { SpotPin } from './SpotPin';

const INITIAL_SPAN_DEG = 0.05;

interface AddSpotFormProps {
  initialPosition: Position;
  onSubmit(spot: NewSpot): Promise<unknown>;
}

export function AddSpotForm({ initialPosition, onSubmit }: AddSpotFormProps): ReactNode {
  const { MapView } = useServices();
  const catalogue = useSpots();
  const { locate } = usePosition();
  const isKeyboardOpen = useKeyboardOpen();
  const mapRef = useRef<MapHandle>(null);
  const [{ lat, lon }, setPosition] = useState(initialPosition);
  const form = useForm({
    resolver: zodResolver(newSpotSchema.pick({ name: true, disciplines: true })),
    defaultValues: { name: '', disciplines: useProfile().disciplines },
  });

  const moveToOwnPosition = useAction(async () => {
    const position = await locate();
    if (position) mapRef.current?.moveTo(regionAround(position, INITIAL_SPAN_DEG));
  });

  async function submitSpot(values: Pick<NewSpot, 'name' | 'disciplines'>): Promise<void> {
    const violation = findSpacingViolation(catalogue, { lat, lon });
    if (violation) throw new Refusal(violation);
    await onSubmit({ ...values, lat: roundTo(lat, 5), lon: roundTo(lon, 5) });
  }

  const neighbors = catalogue.nearest({ lat, lon }, 10);
  const markers = neighbors.map(spot => ({
    key: spot.id,
    lat: spot.lat,
    lon: spot.lon,
    label: spot.name,
    content: <SpotPin riders={0} overdue={false} stacked={false} />,
  }));

  // The map is outside the scroll view, which would intercept its vertical drags.
  const mapHeader = (
    <View
      className={classes(
        'mx-4 mt-2 overflow-hidden rounded-xl bg-water',
        isKeyboardOpen ? 'h-20' : 'h-[40%]',
      )}
    >
      <MapView
        ref={mapRef}
        initialRegion={regionAround(initialPosition, INITIAL_SPAN_DEG)}
        markers={markers}
        onRegionChange={setPosition}
      />
      <View
        className='absolute inset-0 items-center justify-center pb-9'
        style={{ pointerEvents: 'none' }}
      >
        <Icon as={MapPinIcon} color='primary' size={40} />
      </View>
    </View>
  );

  return (
    <FormScreen
      title='Add a spot'
      subtitle='Move the map until the pin is on the launch'
      form={form}
      header={mapHeader}
      submit={{ label: 'Add spot' }}
      onSubmit={submitSpot}
    >
      <View className='-my-2 flex-row flex-wrap items-center justify-between gap-x-2'>
        {neighbors[0] && (
          <Text variant='caption' className='grow basis-32'>
            {formatKm(distanceKm(neighbors[0], { lat, lon }))} from {neighbors[0].name}
          </Text>
        )}
        <Button
          label='Use my position'
          icon={LocateFixedIcon}
          variant='link'
          size='small'
          className='px-0'
          busy={moveToOwnPosition.busy}
          onPress={moveToOwnPosition.run}
        />
      </View>
      <PermissionNotice
        kind='location'
        text='Rigcall cannot use your position. You can still move the map.'
      />
      <TextField
        name='name'
        label='Name'
        autoCapitalize='words'
        hint='What riders here call it. Everyone can see a new spot.'
      />
      <ChoiceField
        name='disciplines'
        label='Good for'
        options={optionsOf(DISCIPLINES, DISCIPLINE_NAMES)}
      />
    </FormScreen>
  );
}
