// First, because libraries read I18nManager.isRTL while they load.
import { withBrowserRtl } from './browserRtl';

import { registerRootComponent } from 'expo';

import { createRoot } from '@/app/Root';

import { createDevServices } from './createDevServices';

registerRootComponent(withBrowserRtl(createRoot(createDevServices())));
