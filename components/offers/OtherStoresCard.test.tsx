import { fireEvent, screen } from '@testing-library/react-native';

import { buildProduct } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';

async function openProductWithCheaperOffer() {
  const product = buildProduct({ title: 'سماعات', currentPrice: 500 });
  const offer = buildProduct({
    currentPrice: 470,
    store: { id: 'waha', name: 'سوق الواحة', logoUrl: null },
  });
  await renderApp(
    await startStubServer({ products: [product, offer], offers: { [product.id]: [offer] } }),
  );
  fireEvent.press(await screen.findByRole('button', { name: /^سماعات،/ }));
}

test('a cheaper store is pointed out with the saving', async () => {
  await openProductWithCheaperOffer();

  expect(await screen.findByText('وفّر ٣٠ ر.س بشرائه من سوق الواحة')).toBeOnTheScreen();
});

test('a row opens the product at that store', async () => {
  await openProductWithCheaperOffer();

  fireEvent.press(await screen.findByRole('button', { name: /^سوق الواحة،.*أرخص/ }));

  expect(await screen.findByRole('button', { name: 'اشترِ من سوق الواحة' })).toBeOnTheScreen();
});
