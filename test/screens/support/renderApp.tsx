import '~/index';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { onAuthStateChanged } from 'firebase/auth';
import { Linking } from 'react-native';
import { LINK_PREFIX } from '~/domain/links';
import { SNAPSHOT_TIME } from '../../formats/snapshot';

const [App] = registerRootComponent.mock.lastCall;

export function setBuildSettings(value) {
  for (const name of [
    'FIREBASE_API_KEY',
    'FIREBASE_PROJECT_ID',
    'FIREBASE_APP_ID',
    'GOOGLE_WEB_CLIENT_ID',
  ])
    process.env[`EXPO_PUBLIC_${name}`] = value;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: SNAPSHOT_TIME });
  setBuildSettings('test');
  await AsyncStorage.clear();
});

/** Runs several rounds, because each listener result mounts components that start further listeners. */
export async function flushUpdates() {
  for (let round = 0; round < 8; round++) await act(() => jest.advanceTimersByTimeAsync(20));
}

/** Renders the production entry, opened by a deep link to `path`. */
export async function renderApp(path, user = { uid: 'ana' }) {
  Linking.getInitialURL.mockResolvedValue(LINK_PREFIX + path);
  onAuthStateChanged.mockImplementation((_, onChange) => onChange(user));
  render(<App />);
  await flushUpdates();
}
