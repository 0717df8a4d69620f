import { act, renderHook } from '@testing-library/react-native';

import { type Coupon } from '@/lib/api/types';
import { buildCoupon } from '@/test/factories';
import { createWrapper } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';
import { createTestServices } from '@/test/testServices';
import { returnToForeground } from '@/test/userActions';

import { COUPONS_QUERY_KEY, useCoupons } from './useCoupons';

afterEach(() => jest.useRealTimers());

async function renderCoupon(times: Partial<Coupon>) {
  const server = await startStubServer();
  server.delay('all');
  const services = createTestServices(server);
  jest.useFakeTimers({ now: new Date('2027-01-11T09:00:00Z') });
  services.queryClient.setQueryData(COUPONS_QUERY_KEY, [buildCoupon(times)]);
  return renderHook(useCoupons, { wrapper: createWrapper(services) }).result;
}

function advanceTime(milliseconds: number) {
  act(() => void jest.advanceTimersByTime(milliseconds));
}

test('a coupon disappears at the moment of its expiry', async () => {
  const result = await renderCoupon({ expiresAt: '2027-01-11T09:00:05Z' });

  advanceTime(4999);
  expect(result.current.coupons).toHaveLength(1);
  advanceTime(1);
  expect(result.current.coupons).toEqual([]);
});

test('a coupon appears when it starts', async () => {
  const result = await renderCoupon({ startsAt: '2027-01-11T09:00:05Z' });
  expect(result.current.coupons).toEqual([]);

  advanceTime(5000);

  expect(result.current.coupons).toHaveLength(1);
});

test('an expiry beyond the range of setTimeout does not fire at once', async () => {
  const result = await renderCoupon({ expiresAt: '2027-06-01T00:00:00Z' });
  const initialNow = result.current.now;

  advanceTime(1000);

  expect(result.current.now).toBe(initialNow);
});

test('a coupon that expired in the background is gone on return', async () => {
  const result = await renderCoupon({ expiresAt: '2027-01-11T09:00:05Z' });
  jest.setSystemTime(new Date('2027-01-11T09:00:10Z'));

  returnToForeground();

  expect(result.current.coupons).toEqual([]);
});
