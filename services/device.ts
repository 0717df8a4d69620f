import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { ApiClient } from '@/lib/api/client';
import type { DeviceRegistration } from '@/lib/api/types';

import type { PushService } from './pushService';

const DEVICE_ID_KEY = 'deviceId';
const DIGEST_KEY = 'isDigestEnabled';
const RESET_PENDING_KEY = 'isResetPending';

const PUSH_PLATFORM = Platform.select({ ios: 'ios', android: 'android' } as const);

const UUID_V4 = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

export interface Device {
  /**
   * The only access to the id. Tasks run one at a time, so the id is created once, and no task
   * that started with an old id outlives a reset.
   */
  runWithId<Result>(task: (deviceId: string) => Promise<Result>): Promise<Result>;
  /** Sends the push token and the digest setting, unless this launch has sent the same values. */
  register(): Promise<void>;
  getDigestEnabled(): Promise<boolean>;
  setDigestEnabled(isEnabled: boolean): Promise<void>;
  /** Deletes the device on the server, then on the phone. Changes nothing if the server fails. */
  reset(): Promise<void>;
}

interface DeviceDependencies {
  api: ApiClient;
  push: PushService;
  clearDeviceData: () => Promise<void>;
}

export function createDevice({ api, push, clearDeviceData }: DeviceDependencies): Device {
  const mutex = new Mutex();
  let sentRegistrationJson: string | undefined;

  function deleteOnServer(deviceId: string): Promise<void> {
    return api.requestAsDevice(deviceId, `/devices/${deviceId}/watches`, { method: 'DELETE' });
  }

  async function deleteOnPhone(): Promise<void> {
    await clearDeviceData();
    await AsyncStorage.multiRemove([DEVICE_ID_KEY, RESET_PENDING_KEY]);
  }

  function runWithId<Result>(task: (deviceId: string) => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      // The flag outlives a reset only when the app was killed during it. Both steps can repeat.
      if (await AsyncStorage.getItem(RESET_PENDING_KEY)) {
        await deleteOnServer(await loadOrCreateId());
        await deleteOnPhone();
      }
      return task(await loadOrCreateId());
    });
  }

  return {
    runWithId,
    getDigestEnabled,
    setDigestEnabled: (isEnabled) => AsyncStorage.setItem(DIGEST_KEY, String(isEnabled)),

    async register() {
      const pushToken = await push.getToken();
      await runWithId(async (deviceId) => {
        const registration: DeviceRegistration = {
          deviceId,
          pushToken,
          pushPlatform: PUSH_PLATFORM,
          digestEnabled: await getDigestEnabled(),
          locale: 'ar',
        };
        const registrationJson = JSON.stringify(registration);
        if (registrationJson === sentRegistrationJson) return;
        await api.requestAsDevice(deviceId, '/devices', { method: 'POST', data: registration });
        sentRegistrationJson = registrationJson;
      });
    },

    reset: () =>
      runWithId(async (deviceId) => {
        await AsyncStorage.setItem(RESET_PENDING_KEY, 'true');
        try {
          await deleteOnServer(deviceId);
        } catch (error) {
          await AsyncStorage.removeItem(RESET_PENDING_KEY);
          throw error;
        }
        await deleteOnPhone();
        await loadOrCreateId();
      }),
  };
}

async function getDigestEnabled(): Promise<boolean> {
  return (await AsyncStorage.getItem(DIGEST_KEY)) === 'true';
}

async function loadOrCreateId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(DEVICE_ID_KEY);
  if (storedId !== null && UUID_V4.test(storedId)) return storedId;

  const deviceId = randomUUID();
  await AsyncStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
