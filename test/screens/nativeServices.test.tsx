import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCrashlytics } from '@react-native-firebase/crashlytics';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { fireEvent, screen } from '@testing-library/react-native';
import { getDevicePushTokenAsync, getLastNotificationResponse } from 'expo-notifications';
import { initializeAuth, signInWithCredential } from 'firebase/auth';
import noop from 'lodash/noop';
import { createCrashLog } from '~/services/native/crashLog';
import { firestoreMock } from './support/firestoreMock';
import { flushUpdates, renderApp, setBuildSettings } from './support/renderApp';

afterEach(() => {
  console.error.mockRestore?.();
  console.warn.mockRestore?.();
});

// This must run first, because the entry keeps its services once they have been created.
test('a missing setting is named on screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(noop);
  setBuildSettings('');
  await renderApp('map');
  expect(screen.getByText(/lacks EXPO_PUBLIC_FIREBASE_API_KEY/)).toBeOnTheScreen();
});

test('the sign-in is persisted in AsyncStorage', async () => {
  await renderApp('map', null);
  expect(initializeAuth.mock.lastCall[1].persistence.storage).toBe(AsyncStorage);
});

async function signInWithResult(result) {
  GoogleSignin.signIn.mockResolvedValue(result);
  await renderApp('map', null);
  fireEvent.press(screen.getByText('Continue with Google'));
  await flushUpdates();
}

test("Google's ID token is passed to Firebase", async () => {
  await signInWithResult({ type: 'success', data: { idToken: 'google-token' } });
  expect(signInWithCredential.mock.lastCall[1]).toEqual({ idToken: 'google-token' });
});

test('a cancelled Google sign-in shows a message', async () => {
  await signInWithResult({ type: 'cancelled', data: null });
  expect(screen.getByText('Sign-in was cancelled.')).toBeOnTheScreen();
});

test('a notification that starts the app opens its spot, even after a merge', async () => {
  getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { spotId: 'cove' } } } },
  });
  await renderApp('map');
  expect(screen.getByRole('heading', { name: 'Test Bay' })).toBeOnTheScreen();
});

test('a changed device token is stored with its platform', async () => {
  getDevicePushTokenAsync.mockResolvedValueOnce({ type: 'android', data: 'new' });
  await renderApp('map');
  expect(firestoreMock.updateDoc).toHaveBeenCalledWith(
    { path: 'users/ana' },
    { pushToken: 'android:new' },
  );
});

test('pressing a native marker opens its spot', async () => {
  await renderApp('map');
  fireEvent.press(screen.getByLabelText(/^Test Bay, \d+ kn, 1 on the water/));
  await flushUpdates();
  expect(screen.getByText('What riders use')).toBeOnTheScreen();
});

test('without Crashlytics an error is written to the log', () => {
  jest.spyOn(console, 'warn').mockImplementation(noop);
  jest.spyOn(console, 'error').mockImplementation(noop);
  getCrashlytics.mockImplementationOnce(() => {
    throw new Error('Native module not found');
  });
  createCrashLog().record('failure');
  expect(console.error).toHaveBeenCalledWith(new Error('failure'));
});
