import { type LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';

import { type RootStackParamList } from '@/lib/navigation';

export const LINKING: LinkingOptions<RootStackParamList> = {
  // Any host, since the system delivers https links only for the one in app.config.ts.
  prefixes: ['laqta://', 'https://*'],
  // The default is asynchronous, and drops the link when a cold start takes over 150 ms to read it.
  getInitialURL: getLinkingURL,
  config: {
    // Puts Deals under a linked product, for Back.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Deals: { path: '', alias: ['*'] } } },
      Product: { path: 'product/:productId(\\w+)', alias: ['p/:productId(\\w+)'] },
    },
  },
};
