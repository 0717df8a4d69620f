import { fireEvent, screen } from '@testing-library/react-native';

import { type Coupon } from '@/lib/api/types';
import { buildCoupon, buildProduct } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';

const COPY_BUTTON = { name: /نسخ الكود/ };

async function openProduct(coupons: Coupon[]) {
  await renderApp(await startStubServer({ products: [buildProduct()], coupons }));
  fireEvent.press(await screen.findByRole('button', { name: /بدلًا من/ }));
}

test("a product shows only its own store's coupons", async () => {
  await openProduct([buildCoupon({ storeId: 'waha' }), buildCoupon({ code: 'MADAR' })]);

  expect(await screen.findByRole('button', COPY_BUTTON)).toHaveAccessibleName('نسخ الكود MADAR');
});

test('coupons beyond the third are reached through the Coupons tab', async () => {
  await openProduct(Array.from({ length: 4 }, () => buildCoupon()));
  expect(await screen.findAllByRole('button', COPY_BUTTON)).toHaveLength(3);

  fireEvent.press(screen.getByRole('button', { name: 'عرض كل الكوبونات' }));

  expect(await screen.findByText('٤ كوبونات سارية')).toBeOnTheScreen();
});
