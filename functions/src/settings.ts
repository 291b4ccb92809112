import { defineInt, defineJsonSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';
import { garminCredentialsSchema } from './garmin/garminClient';
import {
  DEFAULT_WEATHER_SETTINGS,
  type WeatherSettings,
} from './weather/providers/weatherProviders';

const forecastUrl = defineString('OPEN_METEO_FORECAST_URL', {
  default: DEFAULT_WEATHER_SETTINGS.forecastUrl,
});
const archiveUrl = defineString('OPEN_METEO_ARCHIVE_URL', {
  default: DEFAULT_WEATHER_SETTINGS.archiveUrl,
});
const dailyBudget = defineInt('OPEN_METEO_DAILY_BUDGET', {
  default: DEFAULT_WEATHER_SETTINGS.dailyBudget,
});
const metarUrl = defineString('METAR_URL', { default: DEFAULT_WEATHER_SETTINGS.metarUrl });
const ndbcUrl = defineString('NDBC_URL', { default: DEFAULT_WEATHER_SETTINGS.ndbcUrl });
const openWindMapUrl = defineString('OPEN_WIND_MAP_URL', {
  default: DEFAULT_WEATHER_SETTINGS.openWindMapUrl,
});

export const providerSecrets = defineJsonSecret<unknown>('PROVIDER_SECRETS');

/** Each key is optional, because the providers issue their credentials at different times. */
const providerSecretsSchema = z.strictObject({
  openMeteoApiKey: z.string().default(''),
  apns: z
    .object({
      key: z.string(),
      keyId: z.string(),
      teamId: z.string(),
      bundleId: z.string(),
      production: z.boolean(),
    })
    .optional(),
  garmin: garminCredentialsSchema.optional(),
});

export interface ServerSettings extends Pick<
  z.infer<typeof providerSecretsSchema>,
  'apns' | 'garmin'
> {
  weather: WeatherSettings;
}

/** Parameter values are available at run time only, not during deployment. */
export function readServerSettings(): ServerSettings {
  const secrets = providerSecretsSchema.safeParse(providerSecrets.value());
  if (!secrets.success)
    throw new Error(`Invalid PROVIDER_SECRETS: ${z.prettifyError(secrets.error)}`);
  const { openMeteoApiKey, apns, garmin } = secrets.data;
  return {
    apns,
    garmin,
    weather: {
      apiKey: openMeteoApiKey,
      forecastUrl: forecastUrl.value(),
      archiveUrl: archiveUrl.value(),
      dailyBudget: dailyBudget.value(),
      metarUrl: metarUrl.value(),
      ndbcUrl: ndbcUrl.value(),
      openWindMapUrl: openWindMapUrl.value(),
    },
  };
}
