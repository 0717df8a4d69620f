import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { type Product } from '@/lib/api/types';
import { buildProduct } from '@/test/factories';
import { createWrapper } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';
import { createTestServices } from '@/test/testServices';

import { ProductCard } from './ProductCard';

async function renderCards(products: Product[], onRender = jest.fn()) {
  const services = createTestServices(await startStubServer({ products }));
  await services.watchlist.sync();
  render(
    <NavigationContainer>
      {products.map((product) => (
        <Profiler key={product.id} id={product.id} onRender={onRender}>
          <ProductCard product={product} />
        </Profiler>
      ))}
    </NavigationContainer>,
    { wrapper: createWrapper(services) },
  );
  await screen.findAllByRole('switch');
}

async function renderCard(overrides: Partial<Product>) {
  await renderCards([buildProduct(overrides)]);
}

test('a discounted product shows both prices and the percentage', async () => {
  await renderCard({ currentPrice: 449, previousPrice: 599, discountPct: 25 });

  expect(screen.getByText('٤٤٩')).toBeOnTheScreen();
  expect(screen.getByText('٥٩٩')).toBeOnTheScreen();
  expect(screen.getByText('خصم ٢٥٪')).toBeOnTheScreen();
});

test('a product without a previous price shows no discount', async () => {
  await renderCard({ previousPrice: null, discountPct: 0, discountStatus: null });

  expect(screen.queryByText(/خصم/)).toBeNull();
});

test('a price in a three-decimal currency keeps its third decimal', async () => {
  await renderCard({ currency: 'OMR', currentPrice: 1.005 });

  expect(screen.getByText('١٫٠٠٥')).toBeOnTheScreen();
});

test('a title that starts with a Latin word has a right-to-left base direction', async () => {
  await renderCard({ title: 'Tefal مقلاة هوائية 4.2 لتر (أسود)' });

  expect(screen.getByText('\u200FTefal مقلاة هوائية 4.2 لتر (أسود)')).toHaveStyle({
    writingDirection: 'rtl',
  });
});

test.each([
  ['genuine', 'خصم حقيقي'],
  ['overstated', 'خصم مبالغ فيه'],
  ['no_reduction', 'لا خصم فعلي'],
  ['unverified', 'قيد التحقق'],
] as const)('the discount status %s is labelled "%s"', async (discountStatus, expected) => {
  await renderCard({ discountStatus });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('an out-of-stock product is labelled', async () => {
  await renderCard({ inStock: false });

  expect(screen.getByText('نفدت الكمية')).toBeOnTheScreen();
});

describe('the lowest-price badge', () => {
  test('is shown at the lowest recorded price', async () => {
    await renderCard({ isLowest: true, currentPrice: 400, lowestPrice: 400, highestPrice: 500 });

    expect(screen.getByText('أقل سعر')).toBeOnTheScreen();
  });

  test('says so when the price never changed', async () => {
    await renderCard({ isLowest: true, currentPrice: 400, lowestPrice: 400, highestPrice: 400 });

    expect(screen.getByText('أقل سعر، لم يتغيّر')).toBeOnTheScreen();
  });

  test('is absent when the server withholds it', async () => {
    await renderCard({ isLowest: false, currentPrice: 400, lowestPrice: 400 });

    expect(screen.queryByText(/أقل سعر/)).toBeNull();
  });
});

test('a screen reader hears the whole card as one button', async () => {
  await renderCard({ title: 'سماعات', currentPrice: 400, discountStatus: 'genuine' });

  const name = 'سماعات، ٤٠٠ ر.س بدلًا من ٥٠٠ ر.س، خصم ٢٠٪، خصم حقيقي، متجر المدار';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('watching a product re-renders no other card', async () => {
  const onRender = jest.fn();
  await renderCards([buildProduct({ id: 'watched' }), buildProduct({ id: 'other' })], onRender);
  onRender.mockClear();

  fireEvent.press(screen.getAllByRole('switch')[0]!);
  await screen.findByRole('switch', { checked: true });

  expect(new Set(onRender.mock.calls.map(([id]) => id))).toEqual(new Set(['watched']));
});
