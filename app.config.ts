import { type ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'لقطة',
  slug: 'laqta',
  scheme: 'laqta',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  plugins: [
    ['expo-localization', { supportsRTL: true, forcesRTL: true, supportedLocales: ['ar'] }],
  ],
};

export default config;
