import { Provider } from '@parse/node-apn';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getMessaging } from 'firebase-admin/messaging';
import { setGlobalOptions } from 'firebase-functions/options';
import once from 'lodash/once';
import { createFunctions } from './createFunctions';
import { createGarminClient, GARMIN_URLS } from './garmin/garminClient';
import { createApnsSender } from './push/apnsSender';
import { createFcmSender } from './push/fcmSender';
import { createPlatformRouter, type PushSender } from './push/pushSender';
import type { Server } from './server';
import { providerSecrets, readServerSettings, type ServerSettings } from './settings';
import { createWeatherProviders } from './weather/providers/weatherProviders';

initializeApp();
setGlobalOptions({ secrets: [providerSecrets] });

function createIosSender(apns: ServerSettings['apns']): PushSender {
  if (!apns) return { send: () => Promise.reject(new Error('PROVIDER_SECRETS has no "apns" key')) };
  const { bundleId, production, ...token } = apns;
  return createApnsSender(new Provider({ token, production }), bundleId);
}

function createProductionServer(): Server {
  const { weather, apns, garmin } = readServerSettings();
  return {
    db: getFirestore(),
    auth: getAuth(),
    now: Date.now,
    weather: createWeatherProviders(weather),
    pushSender: createPlatformRouter({
      android: createFcmSender(getMessaging()),
      ios: createIosSender(apns),
    }),
    garmin: garmin ? createGarminClient({ ...GARMIN_URLS, ...garmin }) : null,
  };
}

/** Deployed as the group `rigcall`, so each function's name starts with `rigcall-`. */
export const rigcall = createFunctions(once(createProductionServer));
