import { gunzipSync } from 'node:zlib';
import type { StationReport, StationSource } from '~/domain/wind/station';
import { sendRequest } from '../../lib/http';
import { parseMetarCsv } from './metar';
import { parseNdbcText } from './ndbc';
import { createOpenMeteo, type ForecastProvider, type OpenMeteoSettings } from './openMeteo';
import { parseOpenWindMapResponse } from './openWindMap';

export interface WeatherSettings extends OpenMeteoSettings {
  metarUrl: string;
  ndbcUrl: string;
  openWindMapUrl: string;
}

export const DEFAULT_WEATHER_SETTINGS: WeatherSettings = {
  forecastUrl: 'https://api.open-meteo.com/v1/forecast',
  archiveUrl: 'https://archive-api.open-meteo.com/v1/archive',
  apiKey: '',
  // The free host allows 10,000 calls a day, but only 300,000 in a month of 31 days.
  dailyBudget: 9500,
  metarUrl: 'https://aviationweather.gov/data/cache/metars.cache.csv.gz',
  ndbcUrl: 'https://www.ndbc.noaa.gov/data/latest_obs/latest_obs.txt',
  openWindMapUrl: 'https://api.pioupiou.fr/v1/live/all',
};

export interface WeatherProviders extends ForecastProvider {
  fetchStations(source: StationSource): Promise<StationReport[]>;
}

export function createWeatherProviders(settings: WeatherSettings): WeatherProviders {
  return {
    ...createOpenMeteo(settings),
    async fetchStations(source) {
      const response = await sendRequest(settings[`${source}Url`], {
        timeoutMs: settings.timeoutMs,
      });
      switch (source) {
        case 'metar':
          return parseMetarCsv(gunzipSync(await response.arrayBuffer()).toString());
        case 'ndbc':
          return parseNdbcText(await response.text());
        case 'openWindMap':
          return parseOpenWindMapResponse(await response.json());
      }
    },
  };
}
