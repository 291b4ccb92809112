// The dev entry on a phone: the phone's own services, with the emulators and the test logins.
import '../global.css';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { device } from '~/services/native/device';
import { files } from '~/services/native/files';
import { location } from '~/services/native/location';
import { NativeMap } from '~/services/native/NativeMap';
import { NativeMomentPicker } from '~/services/native/NativeMomentPicker';
import { openEmulators } from './standIns/backend';
import { createDevApp } from './standIns/createDevApp';

registerRootComponent(
  createDevApp({
    backend: openEmulators(getReactNativePersistence(AsyncStorage)),
    location,
    files,
    device,
    MapView: NativeMap,
    MomentPicker: NativeMomentPicker,
  }),
);
