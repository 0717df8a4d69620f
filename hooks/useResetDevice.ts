import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { INBOX_QUERY_KEY } from './useInbox';
import { useServices } from './useServices';

/** Needs a connection. When the mutation fails, nothing has changed. */
export function useResetDevice(): UseMutationResult<void, Error, void> {
  const { device, queryClient } = useServices();

  return useMutation({
    mutationFn: () => device.reset(),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });
      // The reset is complete either way, and `useDeviceRegistration` retries.
      device.register().catch(() => undefined);
    },
  });
}
