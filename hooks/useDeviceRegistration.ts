import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDigestSetting } from './useDigestSetting';
import { useIsOffline } from './useIsOffline';
import { useNotificationPermission } from './useNotificationPermission';
import { useServices } from './useServices';

/**
 * Registers in the background at launch and after each change of what the server stores.
 * A failure is silent, and retried on reconnection, on return to the foreground and at launch.
 */
export function useDeviceRegistration(): void {
  const { device } = useServices();
  const { permission } = useNotificationPermission();
  const { isEnabled: isDigestEnabled } = useDigestSetting();
  const isOffline = useIsOffline();

  useEffect(() => {
    function registerDevice(): void {
      device.register().catch(() => undefined);
    }

    if (permission === undefined) return;
    registerDevice();
    return focusManager.subscribe(registerDevice);
  }, [device, permission, isDigestEnabled, isOffline]);
}
