import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { FORECAST_MAX_AGE_MS, openSpotContract, type Forecast } from '~/domain/wind/forecast';
import { decodeSamples, type WindSample } from '~/domain/wind/sample';
import { useLive, type Live } from '~/hooks/useLive';
import { useOnForeground } from '~/hooks/useOnForeground';
import { useOnline } from '~/hooks/useOnline';
import { useRider } from '~/hooks/useRider';
import { getForecastSource } from './weatherSources';

export interface LiveForecast extends Live<Forecast | null> {
  /** Includes past hours. Empty until the forecast has loaded. */
  hours: WindSample[];
}

export function useForecast(spotId: string | undefined): LiveForecast {
  const forecast = useLive(spotId ? getForecastSource(spotId) : null);
  const encodedHours = forecast.data?.hours;
  return { ...forecast, hours: useMemo(() => decodeSamples(encodedHours), [encodedHours]) };
}

/** Tells the server that `spotId` is in use, at most every 30 minutes. A failed call is not shown. */
export function useOpenSpot(spotId: string): void {
  const { call } = useRider();
  const { refetch, isStale } = useQuery({
    queryKey: ['openSpot', spotId],
    queryFn: () => call(openSpotContract, { spotId }),
    staleTime: FORECAST_MAX_AGE_MS / 2,
    gcTime: FORECAST_MAX_AGE_MS / 2,
    enabled: useOnline(),
  });
  useOnForeground(() => isStale && refetch());
}
