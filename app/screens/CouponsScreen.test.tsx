import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';

import { type Coupon } from '@/lib/api/types';
import { buildCoupon, buildInboxItem } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';
import { type TestServices } from '@/test/testServices';
import { disconnectNetwork, openTab } from '@/test/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const COPY_BUTTON = { name: /نسخ الكود/ };
const HIGHLIGHT_LABEL = 'من الإشعار';
const EXPIRED_MESSAGE = 'انتهت صلاحية الكوبون الذي فتحته';

beforeEach(() => jest.clearAllMocks());

async function openCoupons(coupons: Coupon[] = [buildCoupon()]) {
  const server = await startStubServer({ coupons });
  const services = await renderApp(server);
  await openTab('الكوبونات');
  await screen.findAllByRole('button', COPY_BUTTON);
  return { server, services };
}

function tapCouponNotification({ push }: TestServices, couponId: string) {
  act(() => push.tapNotification(buildInboxItem({ type: 'coupon', couponId })));
}

test('expired and future coupons are hidden, even when the server returns them', async () => {
  await openCoupons([
    buildCoupon({ code: 'EXPIRED', expiresAt: '2021-01-01T00:00:00Z' }),
    buildCoupon({ code: 'FUTURE', startsAt: '2999-01-01T00:00:00Z' }),
    buildCoupon({ code: 'VALID' }),
  ]);

  expect(screen.getByRole('button', COPY_BUTTON)).toHaveAccessibleName('نسخ الكود VALID');
  expect(screen.getByText('كوبون واحد سارٍ')).toBeOnTheScreen();
});

test('an empty list says that there are no coupons', async () => {
  await renderApp(await startStubServer());
  await openTab('الكوبونات');

  expect(await screen.findByText('لا توجد كوبونات الآن')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const server = await startStubServer({ coupons: [buildCoupon()] });
  server.fail('listCoupons', 'route_not_found');
  await renderApp(server);
  await openTab('الكوبونات');
  const retryButton = await screen.findByRole('button', { name: 'إعادة المحاولة' });
  server.recover();

  fireEvent.press(retryButton);

  expect(await screen.findByRole('button', COPY_BUTTON)).toBeOnTheScreen();
});

describe('copying', () => {
  test('writes the bare code, with a toast and a haptic', async () => {
    await openCoupons([buildCoupon({ code: '15-Sound' })]);

    fireEvent.press(screen.getByRole('button', COPY_BUTTON));

    expect(await screen.findByText('تم نسخ الكود')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith('15-Sound');
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('reports a clipboard failure', async () => {
    await openCoupons();
    jest.mocked(setStringAsync).mockResolvedValueOnce(false);

    fireEvent.press(screen.getByRole('button', COPY_BUTTON));

    expect(await screen.findByText('تعذّر نسخ الكود')).toBeOnTheScreen();
  });

  test('works from the saved list after an offline restart', async () => {
    const { server, services } = await openCoupons([buildCoupon({ code: 'SAVED' })]);
    screen.unmount();
    server.fail('all', 'no_network');
    await renderApp(server, { sqlite: services.sqlite });
    await openTab('الكوبونات');

    fireEvent.press(await screen.findByRole('button', COPY_BUTTON));

    expect(await screen.findByText('تم نسخ الكود')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith('SAVED');
  });
});

describe('a coupon opened from a notification', () => {
  test('is highlighted until the shopper leaves the tab', async () => {
    const { services } = await openCoupons([buildCoupon({ id: 'listed' })]);

    tapCouponNotification(services, 'listed');
    expect(await screen.findByText(HIGHLIGHT_LABEL)).toBeOnTheScreen();

    await openTab('العروض');
    await openTab('الكوبونات');
    expect(screen.queryByText(HIGHLIGHT_LABEL)).toBeNull();
  });

  test('is fetched, not called expired, when the cached list predates it', async () => {
    const { server, services } = await openCoupons();
    server.data.coupons.push(buildCoupon({ id: 'new' }));
    const releaseCoupons = server.delay('listCoupons');

    tapCouponNotification(services, 'new');
    await waitFor(() => expect(server.getRequests('listCoupons')).toHaveLength(2));
    expect(screen.queryByText(EXPIRED_MESSAGE)).toBeNull();

    releaseCoupons();
    expect(await screen.findByText(HIGHLIGHT_LABEL)).toBeOnTheScreen();
  });

  test('is called expired when the server no longer lists it', async () => {
    const { services } = await openCoupons();

    tapCouponNotification(services, 'removed');

    expect(await screen.findByText(EXPIRED_MESSAGE)).toBeOnTheScreen();
  });

  test('is reported as not loaded while offline', async () => {
    const { server, services } = await openCoupons();
    disconnectNetwork(server);

    tapCouponNotification(services, 'unknown');

    expect(await screen.findByText('تعذّر تحميل الكوبون الذي فتحته')).toBeOnTheScreen();
  });
});
