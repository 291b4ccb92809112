/** The Android channel that the app creates and the server addresses. */
export const PUSH_CHANNEL = 'wind-alerts';

export interface Push {
  /** `android:` or `ios:`, then the device's own token. */
  token: string;
  title: string;
  body: string;
  spotId: string;
}
