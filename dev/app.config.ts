import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { common } from '../app.config';

export default {
  ...common,
  icon: '../assets/icon.png',
  platforms: ['web', 'ios', 'android'],
  web: { favicon: '../assets/splash.png' },
} satisfies ExpoConfig;
