import { createGarminClient } from '~/functions/src/garmin/garminClient';
import type { PushSender } from '~/functions/src/push/pushSender';
import type { Server } from '~/functions/src/server';
import {
  createWeatherProviders,
  DEFAULT_WEATHER_SETTINGS,
} from '~/functions/src/weather/providers/weatherProviders';
import { openProject } from '~/scripts/project';
import { PROJECT_ID, STAND_INS_URL } from '../addresses';
import { postControl } from '../controlClient';
import { getLocalGarminSettings, getLocalWeatherSettings } from './localSettings';

const localPushSender: PushSender = {
  async send(pushes) {
    await postControl('pushes', pushes);
    return pushes.map(() => 'sent');
  },
};

const usesLiveWeather = process.env.RIGCALL_WEATHER === 'live';

export const devServer: Server = {
  ...openProject(PROJECT_ID),
  now: Date.now,
  weather: createWeatherProviders(
    usesLiveWeather ? DEFAULT_WEATHER_SETTINGS : getLocalWeatherSettings(STAND_INS_URL),
  ),
  pushSender: localPushSender,
  garmin: createGarminClient(getLocalGarminSettings(STAND_INS_URL)),
};
