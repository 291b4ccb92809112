import { openSettings } from 'expo-linking';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';
import { AUTHORIZED_LINK } from '~/domain/links';
import type { DeviceService } from '../types';

export const device: DeviceService = {
  openSettings,
  async shareText(message) {
    await Share.share({ message });
  },
  async openLink(url) {
    await openBrowserAsync(url);
  },
  async authorize(url) {
    const result = await openAuthSessionAsync(url, AUTHORIZED_LINK);
    return result.type === 'success' ? result.url : null;
  },
};
