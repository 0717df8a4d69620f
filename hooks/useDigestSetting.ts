import { useMutation, useQuery } from '@tanstack/react-query';

import { requestNotificationPermission } from './useNotificationPermission';
import { useServices } from './useServices';

interface DigestSetting {
  isEnabled: boolean;
  setEnabled: (isEnabled: boolean) => void;
}

/** Saved on the phone, so it works offline; `useDeviceRegistration` tells the server. */
export function useDigestSetting(): DigestSetting {
  const services = useServices();
  const { data: isEnabled = false, refetch } = useQuery({
    queryKey: ['isDigestEnabled'],
    queryFn: () => services.device.getDigestEnabled(),
  });
  const { mutate: setEnabled } = useMutation({
    async mutationFn(shouldEnable: boolean) {
      await services.device.setDigestEnabled(shouldEnable);
      await refetch();
      if (shouldEnable) await requestNotificationPermission(services);
    },
  });

  return { isEnabled, setEnabled };
}
