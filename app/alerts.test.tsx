import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildInboxItem, buildProduct, buildWatch } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';

const CARD_AT_OLD_PRICE = /^غلاية، ٥٠٠/;
const CARD_AT_NEW_PRICE = /^غلاية، ٤٥٠/;

async function launchWithWatch() {
  const product = buildProduct({ title: 'غلاية', currentPrice: 500 });
  const server = await startStubServer({ products: [product], watches: [buildWatch({ product })] });
  const { push } = await renderApp(server);
  await screen.findByRole('switch', { checked: true });
  const card = await screen.findByRole('button', { name: CARD_AT_OLD_PRICE });
  return { product, push, card, alert: buildInboxItem({ productId: product.id }) };
}

test("a pushed drop updates the product's card", async () => {
  const { product, push, alert } = await launchWithWatch();
  product.currentPrice = 450;

  act(() => push.emitMessage(alert));

  expect(await screen.findByRole('button', { name: CARD_AT_NEW_PRICE })).toBeOnTheScreen();
});

test.each(['emitMessage', 'tapNotification'] as const)(
  "%s updates the product's open detail",
  async (deliveryMethod) => {
    const { product, push, card, alert } = await launchWithWatch();
    product.currentPrice = 480;
    fireEvent.press(card);
    await screen.findByLabelText(/^٤٨٠/);
    product.currentPrice = 450;

    act(() => push[deliveryMethod](alert));

    expect(await screen.findByLabelText(/^٤٥٠/)).toBeOnTheScreen();
  },
);
