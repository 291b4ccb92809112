import type { GarminSettings } from '~/functions/src/garmin/garminClient';
import type { WeatherSettings } from '~/functions/src/weather/providers/weatherProviders';
import { functionUrl } from '../addresses';

/** The budget is large enough to refresh every spot hourly. */
export function getLocalWeatherSettings(baseUrl: string): WeatherSettings {
  return {
    forecastUrl: `${baseUrl}/forecast`,
    archiveUrl: `${baseUrl}/archive`,
    apiKey: '',
    dailyBudget: 1_000_000,
    metarUrl: `${baseUrl}/metar`,
    ndbcUrl: `${baseUrl}/ndbc`,
    openWindMapUrl: `${baseUrl}/open-wind-map`,
  };
}

export function getLocalGarminSettings(baseUrl: string): GarminSettings {
  return {
    authorizeUrl: `${baseUrl}/garmin/authorize`,
    tokenUrl: `${baseUrl}/garmin/token`,
    apiUrl: `${baseUrl}/garmin/api`,
    clientId: 'local-client',
    clientSecret: 'local-secret',
    webhookSecret: 'local-webhook-path-secret',
    redirectUrl: functionUrl('garminCallback'),
  };
}
