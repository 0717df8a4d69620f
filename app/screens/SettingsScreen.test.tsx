import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Linking } from 'react-native';

import { THEME_COLORS } from '@/constants/colors';
import { FakePushService } from '@/dev/FakePushService';
import { buildWatch } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';
import { type TestEnvironment } from '@/test/testServices';
import { disconnectNetwork } from '@/test/userActions';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

async function openSettings(environment?: TestEnvironment) {
  const server = await startStubServer({ watches: [buildWatch()] });
  const services = await renderApp(server, environment);
  await waitFor(() => expect(server.getRequests('registerDevice')).not.toEqual([]));
  await pressButton('الإعدادات');
  return { server, services, deviceId: await AsyncStorage.getItem('deviceId') };
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('choosing the dark theme darkens the system background', async () => {
  await openSettings();

  fireEvent.press(screen.getByRole('radio', { name: 'داكن' }));

  expect(screen.getByRole('radio', { name: 'داكن' })).toBeChecked();
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(THEME_COLORS.dark.background);
});

test('a denied permission links to the system settings', async () => {
  const push = new FakePushService();
  await push.setPermission('denied');
  const { services } = await openSettings({ push });

  await pressButton(/متوقف، فعّله من إعدادات الجهاز/);

  await waitFor(() => expect(services.openSystemSettings).toHaveBeenCalled());
});

test('turning the digest on reaches the server', async () => {
  const { server, deviceId } = await openSettings();

  fireEvent.press(screen.getByRole('switch', { name: 'ملخص العروض اليومي' }));

  await waitFor(() => expect(server.data.devices[deviceId!]?.digestEnabled).toBe(true));
});

test('About states independence and the affiliate disclosure', async () => {
  await openSettings();

  expect(screen.getByText(/تطبيق مستقل.*بعمولة/)).toBeOnTheScreen();
});

test('the support row opens the configured address', async () => {
  await openSettings({ supportUrl: 'mailto:help@laqta.example' });

  await pressButton(/الدعم/);

  expect(jest.mocked(Linking).openURL.mock.lastCall).toEqual(['mailto:help@laqta.example']);
});

test('the support row is hidden without an address', async () => {
  await openSettings();

  expect(screen.queryByText('الدعم')).toBeNull();
});

describe('reset', () => {
  const RESET_ROW = /يمسح الرادار والإشعارات/;

  test('replaces the device id and deletes the watches', async () => {
    const { server, deviceId } = await openSettings();

    await pressButton(RESET_ROW);
    await pressButton('إعادة الضبط');

    expect(await screen.findByText('تمت إعادة ضبط معرّف الجهاز')).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('deviceId')).not.toBe(deviceId);
    expect(server.data.watches).toEqual([]);
  });

  test('sends nothing when cancelled', async () => {
    const { server } = await openSettings();

    await pressButton(RESET_ROW);
    await pressButton('إلغاء');

    expect(screen.queryByText('إعادة ضبط معرّف الجهاز؟')).toBeNull();
    expect(server.getRequests('deleteDevice')).toEqual([]);
  });

  test('keeps its dialog open until the server answers', async () => {
    const { server } = await openSettings();
    server.delay('deleteDevice');
    await pressButton(RESET_ROW);
    await pressButton('إعادة الضبط');
    await screen.findByText('جارٍ إعادة الضبط');

    await pressButton('إلغاء');

    expect(screen.getByRole('button', { name: 'جارٍ إعادة الضبط' })).toBeBusy();
  });

  test('reports a failure and keeps the device id', async () => {
    const { server, deviceId } = await openSettings();
    server.fail('deleteDevice', 'internal_error');

    await pressButton(RESET_ROW);
    await pressButton('إعادة الضبط');

    expect(await screen.findByText(/تعذّرت إعادة الضبط/)).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('deviceId')).toBe(deviceId);
  });

  test('is disabled while offline, with the reason', async () => {
    const { server } = await openSettings();
    disconnectNetwork(server);

    await pressButton(RESET_ROW);

    expect(screen.getByText('إعادة الضبط تحتاج إلى اتصال بالإنترنت.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'إعادة الضبط' })).toBeDisabled();
  });
});
