import { useQuery } from '@tanstack/react-query';

import type { AppServices } from '@/services/appServices';
import type { NotificationPermission } from '@/services/pushService';

import { useServices } from './useServices';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionResult {
  /** undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt while it can be shown, and otherwise opens the system settings. */
  changePermission: () => Promise<void>;
}

/** Rechecked on each return to the foreground, since it changes in the system settings. */
export function useNotificationPermission(): NotificationPermissionResult {
  const services = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => services.push.getPermission(),
    refetchOnWindowFocus: 'always',
  });

  async function changePermission(): Promise<void> {
    if (permission === 'undetermined') await services.push.requestPermission();
    else await services.openSystemSettings();
    await refetch();
  }

  return { permission, changePermission };
}

/** The system shows its prompt only while the permission is undetermined. */
export async function requestNotificationPermission(services: AppServices): Promise<void> {
  services.queryClient.setQueryData(PERMISSION_QUERY_KEY, await services.push.requestPermission());
}
