import * as Location from 'expo-location';
import { MINUTE } from '~/domain/time';
import type { LocationService } from '../types';
import { permissible } from './permissible';

export const location: LocationService = {
  ...permissible(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: 2 * MINUTE, requiredAccuracy: 100 })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
