import type { ApiClient } from '@/lib/api/client';
import type { ResponseOf, Watch, WatchOptions } from '@/lib/api/types';

export async function fetchWatches(api: ApiClient, deviceId: string): Promise<Watch[]> {
  return (await api.requestAsDevice<ResponseOf<'listWatches'>>(deviceId, '/watches')).items;
}

export function putWatch(api: ApiClient, deviceId: string, watch: Watch): Promise<Watch> {
  const { productId, notifyRise, priceAtWatch, targetPrice } = watch;
  const data: WatchOptions = { notifyRise, priceAtWatch, targetPrice };
  return api.requestAsDevice(deviceId, getWatchPath(productId), { method: 'PUT', data });
}

export function deleteWatch(api: ApiClient, deviceId: string, productId: string): Promise<void> {
  return api.requestAsDevice(deviceId, getWatchPath(productId), { method: 'DELETE' });
}

function getWatchPath(productId: string): string {
  return `/watches/${encodeURIComponent(productId)}`;
}
