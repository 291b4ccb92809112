import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import { useMemo, type ReactNode, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { regionAround, type Region } from '~/domain/geo';
import type { Spot } from '~/domain/spot/spot';
import { formatSpeed, speedFigure } from '~/domain/units';
import { usePalette } from '~/hooks/usePalette';
import { useUnit } from '~/hooks/useUnit';
import { windColor } from '~/lib/theme/palette';
import { useServices, type MapHandle, type MapMarker } from '~/services';
import { useSpots } from '../hooks/useSpots';
import { createClusterer } from '../util/cluster';
import { SpotPin, type PinLook } from './SpotPin';

interface SpotMapProps {
  handle: RefObject<MapHandle | null>;
  region: Region;
  getWindKn(spotId: string): number | undefined;
  riders: Readonly<Record<string, number>>;
  overdue: Readonly<Record<string, number>>;
  onRegionChange(region: Region): void;
  onOpen(spot: Spot): void;
}

/** A pin for several spots shows their strongest wind, all their riders, and red if any is overdue. */
export function SpotMap({
  handle,
  region,
  getWindKn,
  riders,
  overdue,
  onRegionChange,
  onOpen,
}: SpotMapProps): ReactNode {
  const { MapView } = useServices();
  const { spots: all } = useSpots();
  const { width } = useWindowDimensions();
  const { foreground } = usePalette();
  const unit = useUnit();
  const cluster = useMemo(() => createClusterer(all), [all]);
  const groups = useMemo(() => cluster(region, width), [cluster, region, width]);

  const markers = groups.map(({ id, lat, lon, spots, splitsAt }): MapMarker => {
    const only = spots.length === 1 ? spots[0] : undefined;
    const knots = max(spots.map(spot => getWindKn(spot.id)));
    const look: PinLook = {
      ...(knots !== undefined && { figure: speedFigure(knots, unit), color: windColor(knots) }),
      riders: sumBy(spots, spot => riders[spot.id] ?? 0),
      overdue: spots.some(spot => overdue[spot.id]),
      stacked: !only,
    };
    const label = [
      only?.name ?? `${spots.length} spots`,
      knots !== undefined && formatSpeed(knots, unit),
      look.riders && `${look.riders} on the water`,
      look.overdue && 'rider overdue',
    ];
    return {
      key: [id, lat, foreground, ...Object.values(look)].join(),
      label: label.filter(Boolean).join(', '),
      lat,
      lon,
      zIndex: look.overdue ? 2 : Math.sign(look.riders),
      content: <SpotPin {...look} />,
      onPress: () =>
        only ? onOpen(only) : handle.current?.moveTo(regionAround({ lat, lon }, splitsAt)),
    };
  });
  return (
    <MapView
      ref={handle}
      initialRegion={region}
      markers={markers}
      onRegionChange={onRegionChange}
    />
  );
}
