import type { PropsWithChildren, ReactNode } from 'react';

import { useDeviceRegistration } from '@/hooks/useDeviceRegistration';
import { usePushMessages } from '@/hooks/usePushMessages';
import { useInboxSync, useWatchSync } from '@/hooks/useSync';

/** A component of its own, so that the state of these hooks does not render the navigator again. */
export function DeviceSync({ children }: PropsWithChildren): ReactNode {
  useDeviceRegistration();
  useWatchSync();
  useInboxSync();
  usePushMessages();
  return children;
}
