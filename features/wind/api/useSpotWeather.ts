import type { Spot } from '~/domain/spot/spot';
import { findForecastHour } from '~/domain/wind/forecast';
import type { SpotWeather } from '~/domain/wind/measuredWind';
import type { MeasuredWind } from '~/domain/wind/sample';
import { isStale, selectStation, type Station } from '~/domain/wind/station';
import { useLive } from '~/hooks/useLive';
import { useNow } from '~/hooks/useNow';
import { useForecast, type LiveForecast } from './useForecast';
import { getStationsSource } from './weatherSources';

export interface LiveSpotWeather extends SpotWeather {
  forecast: LiveForecast;
  hasLoadedStations: boolean;
  /** The result of `selectStation`. Its reading may be stale. */
  station: Station | null;
  /** The fresh station reading, else the current forecast hour. */
  currentWind: MeasuredWind | null;
  now: number;
}

export function useSpotWeather(spot: Spot | undefined): LiveSpotWeather {
  const now = useNow();
  const forecast = useForecast(spot?.id);
  const stations = useLive(spot ? getStationsSource(spot.id) : null).data;
  const station = spot && stations ? selectStation(stations, spot, now) : null;
  const hour = findForecastHour(forecast.hours, now);
  const forecastWind: MeasuredWind | null = hour && { ...hour, source: 'model' };
  return {
    forecast,
    hours: forecast.hours,
    stations: stations ?? [],
    hasLoadedStations: stations !== undefined,
    station,
    currentWind:
      station && !isStale(station.reading, now)
        ? { ...station.reading, source: 'station' }
        : forecastWind,
    now,
  };
}
