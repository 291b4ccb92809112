import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Unloaded } from '~/components/Loaded';
import { Body, Screen } from '~/components/Screen';
import { IconButton } from '~/components/ui';
import { distanceKm, regionAround } from '~/domain/geo';
import type { Spot } from '~/domain/spot/spot';
import { useProfile } from '~/features/account';
import { PermissionNotice, usePosition } from '~/features/permission';
import { OverdueAlert, useLateNearby, useMyPresence, useRiderCounts } from '~/features/presence';
import {
  SpotMap,
  SpotSearchSheet,
  useLastOpenedSpotId,
  useSpots,
  useSpotsStatus,
} from '~/features/spot';
import { usePinWinds, WindLegend } from '~/features/wind';
import { useAction } from '~/hooks/useAction';
import { formatKm } from '~/lib/format';
import { LocateFixedIcon, MapPinPlusIcon, RadioIcon } from '~/lib/icons';
import type { MapHandle } from '~/services';
import { useRoutes } from '../navigation/routes';
import { MapButton, SearchBar } from './MapControls';
import { SpotCard } from './SpotCard';

const NEARBY_SPAN = 0.4;
const WITHOUT_A_SPOT = regionAround({ lat: 42, lon: 4 }, 40);
/** More are in the Feed. */
const ALERTS_SHOWN = 2;
const { passesTouches } = StyleSheet.create({ passesTouches: { pointerEvents: 'box-none' } });

function LoadedMap({ lastOpenedId }: { lastOpenedId: string | null }): ReactNode {
  const { navigate } = useRoutes();
  const { top } = useSafeAreaInsets();
  const { find, nearest } = useSpots();
  const home = find(useProfile().homeSpotId);
  const first = home ?? find(lastOpenedId);
  const map = useRef<MapHandle>(null);
  const [region, setRegion] = useState(first ? regionAround(first, NEARBY_SPAN) : WITHOUT_A_SPOT);
  const [searching, setSearching] = useState(false);
  const [askedNearMe, setAskedNearMe] = useState(false);
  const { position, status: locationStatus, locate } = usePosition();
  const pinWinds = usePinWinds(region);
  const [centerSpot] = nearest(region, 1);
  const late = useLateNearby();
  const live = useMyPresence();

  const open = ({ id }: Spot): void => navigate('Spot', { spotId: id });
  const nearMe = useAction(async () => {
    setAskedNearMe(true);
    const here = await locate();
    if (!here) return;
    const [closest = here] = nearest(here, 1);
    map.current?.moveTo(regionAround(here, Math.max(NEARBY_SPAN, distanceKm(here, closest) / 25)));
  });
  const [near] = askedNearMe && position ? nearest(position, 1) : [];
  const featured = near ?? first;
  const counts = useRiderCounts(region, featured ? [featured.id] : []);
  const usual = home ? 'Home spot' : 'Last opened';

  return (
    <View className='flex-1 bg-water'>
      <SpotMap
        handle={map}
        region={region}
        getWindKn={pinWinds.getWindKn}
        {...counts}
        onRegionChange={setRegion}
        onOpen={open}
      />
      <View className='absolute inset-x-4 gap-2.5' style={[passesTouches, { top: top + 12 }]}>
        <SearchBar onPress={() => setSearching(true)}>
          <IconButton
            label='Add a spot'
            icon={MapPinPlusIcon}
            color='primary'
            onPress={() => navigate('AddSpot', { lat: region.lat, lon: region.lon })}
          />
        </SearchBar>
        {late.slice(0, ALERTS_SHOWN).map(presence => (
          <OverdueAlert
            key={presence.id}
            brief
            presence={presence}
            onOpen={spotId => navigate('Spot', { spotId, tab: 'riders' })}
          />
        ))}
        {!late.length && (
          <WindLegend fetchedAt={centerSpot && pinWinds.getFetchedAt(centerSpot.id)} />
        )}
      </View>
      {/* Clear of the map provider's logo and legal link, which must stay visible. */}
      <View className='absolute inset-x-4 bottom-8 gap-2.5' style={passesTouches}>
        {askedNearMe && locationStatus === 'denied' ? (
          <PermissionNotice
            kind='location'
            text='Near me needs your position, which never leaves this phone. You can still search for a spot.'
            onDismiss={() => setAskedNearMe(false)}
          />
        ) : (
          <>
            <View className='flex-row flex-wrap justify-end gap-2' style={passesTouches}>
              {!live && (
                <MapButton label='Go live' icon={RadioIcon} onPress={() => navigate('GoLive')} />
              )}
              <MapButton
                label='Near me'
                icon={LocateFixedIcon}
                busy={nearMe.busy}
                onPress={nearMe.run}
              />
            </View>
            {featured && (
              <SpotCard
                spot={featured}
                reason={
                  near && position ? `${formatKm(distanceKm(position, near))} from you` : usual
                }
                riders={counts.riders[featured.id]}
                onPress={open}
              />
            )}
          </>
        )}
      </View>
      {searching && (
        <SpotSearchSheet
          title='Find a spot'
          onPick={spot => {
            map.current?.moveTo(regionAround(spot, NEARBY_SPAN));
            open(spot);
          }}
          onClose={() => setSearching(false)}
        />
      )}
    </View>
  );
}

export function MapScreen(): ReactNode {
  const spots = useSpotsStatus();
  const [lastOpenedId] = useLastOpenedSpotId();
  if (spots.data && lastOpenedId !== undefined) return <LoadedMap lastOpenedId={lastOpenedId} />;
  return (
    <Screen top title='Map'>
      <Body>
        <Unloaded of={spots} />
      </Body>
    </Screen>
  );
}
