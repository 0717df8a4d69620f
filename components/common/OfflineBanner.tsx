import { type ReactElement } from 'react';

import { useOutage } from '@/hooks/useOutage';

import { Banner } from './Banner';

/** For the top of a screen that shows saved data. Renders nothing while online. */
export function OfflineBanner(): ReactElement | null {
  const outage = useOutage();
  return outage && <Banner icon="cloud-offline-outline" message={outage.banner} isFullWidth />;
}
