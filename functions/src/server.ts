import type { Firestore } from 'firebase-admin/firestore';
import type { Auth } from 'firebase-admin/auth';
import type { GarminClient } from './garmin/garminClient';
import type { PushSender } from './push/pushSender';
import type { WeatherProviders } from './weather/providers/weatherProviders';

/** The dependencies of the functions. Each entry point supplies its own. */
export interface Server {
  db: Firestore;
  auth: Auth;
  now(): number;
  weather: WeatherProviders;
  pushSender: PushSender;
  /** Null until the operator has Garmin credentials. */
  garmin: GarminClient | null;
}
