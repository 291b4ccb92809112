import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '~/components/ui';
import { WindArrow, WindTile } from '~/components/Wind';
import { sectorName } from '~/domain/compass';
import { distanceKm } from '~/domain/geo';
import type { Spot } from '~/domain/spot/spot';
import { speedFigure, UNIT_SYMBOLS } from '~/domain/units';
import { isStale } from '~/domain/wind/station';
import { useUnit } from '~/hooks/useUnit';
import { classes } from '~/lib/classes';
import { dotted, formatAge, formatKm } from '~/lib/format';
import { useSpotWeather, type LiveSpotWeather } from '../api/useSpotWeather';

function describeSource(
  { station, forecast, hasLoadedStations, currentWind, now }: LiveSpotWeather,
  spot: Spot,
): string {
  if (station)
    return dotted(
      `${station.name}, ${formatKm(distanceKm(spot, station))}`,
      formatAge(station.reading.at, now),
    );
  return dotted(
    hasLoadedStations && 'No station nearby',
    forecast.data && currentWind && `Forecast, ${formatAge(forecast.data.fetchedAt, now)}`,
  );
}

export function WindHeader({ spot }: { spot: Spot }): ReactNode {
  const unit = useUnit();
  const weather = useSpotWeather(spot);
  const { station, currentWind, now } = weather;
  const wind = station?.reading ?? currentWind;
  const isReadingStale = station !== null && isStale(station.reading, now);
  const dirDeg = wind?.dirDeg ?? null;

  return (
    <View
      role='group'
      aria-label='Wind now'
      className='min-h-16 flex-row items-center gap-3 px-4 py-1'
    >
      <WindTile knots={wind && !isReadingStale ? wind.windKn : null}>
        {dirDeg === null ? undefined : (
          <WindArrow dirDeg={dirDeg} size={26} color={isReadingStale ? 'subtle' : 'on-wind'} />
        )}
      </WindTile>
      <View className='flex-1'>
        {wind ? (
          <Text
            variant='display'
            maxFontSizeMultiplier={1.2}
            className={classes('text-3xl', isReadingStale && 'text-subtle')}
          >
            {speedFigure(wind.windKn, unit)}
            <Text
              variant='strong'
              maxFontSizeMultiplier={1.2}
              className={classes('tracking-normal', isReadingStale && 'text-subtle')}
            >
              {' '}
              {UNIT_SYMBOLS[unit]}{' '}
            </Text>
            <Text maxFontSizeMultiplier={1.2} className='tracking-normal text-subtle'>
              {dotted(
                wind.gustKn !== null && `gusts ${speedFigure(wind.gustKn, unit)}`,
                dirDeg !== null && `from ${sectorName(dirDeg)}`,
              )}
            </Text>
          </Text>
        ) : (
          <Text variant='strong' className='text-subtle'>
            No wind data yet
          </Text>
        )}
        <Text variant='caption' maxFontSizeMultiplier={1.3}>
          {describeSource(weather, spot)}
          {isReadingStale && (
            <Text variant='label' maxFontSizeMultiplier={1.3}>
              {' '}
              · stale
            </Text>
          )}
        </Text>
      </View>
    </View>
  );
}
