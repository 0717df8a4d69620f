import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { RefreshControl } from 'react-native';

import { type Product } from '@/lib/api/types';
import { buildPricePoints, buildProduct } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(() => Promise.resolve()) }));

const BUY_BUTTON = { name: 'اشترِ من متجر المدار' };

/** Shows the product on Deals, with one price point a day up to today. */
async function renderCard(overrides: Partial<Product> = {}, prices: number[] = []) {
  const product = buildProduct(overrides);
  const server = await startStubServer({
    products: [product],
    pricePoints: { [product.id]: buildPricePoints(prices) },
  });
  await renderApp(server);
  const card = await screen.findByRole('button', { name: /بدلًا من/ });
  return { server, card };
}

async function openProduct(overrides: Partial<Product> = {}, prices: number[] = []) {
  const { server, card } = await renderCard(overrides, prices);
  fireEvent.press(card);
  await screen.findByRole('button', BUY_BUTTON);
  return server;
}

test('the screen opens from the data of the card, before the server answers', async () => {
  const { server, card } = await renderCard({ title: 'سماعات' });
  server.delay('all');

  fireEvent.press(card);

  expect(await screen.findByRole('heading', { name: /سماعات/ })).toBeOnTheScreen();
});

test('the last update is the last import of the store', async () => {
  await openProduct({ lastImportedAt: new Date(Date.now() - 2.5 * 3_600_000).toISOString() });

  expect(screen.getByText('آخر تحديث قبل ساعتين')).toBeOnTheScreen();
});

test('the discount status comes with its evidence', async () => {
  await openProduct({ discountStatus: 'genuine', currentPrice: 449, referencePrice: 599 });

  expect(screen.getByText(/أقل بـ ١٥٠ ر.س من أدنى سعر/)).toBeOnTheScreen();
});

test('the gallery has a page for each picture', async () => {
  await openProduct({ imageUrls: ['https://store.example/1.png', 'https://store.example/2.png'] });

  expect(screen.getByRole('img', { name: 'صورة ٢ من ٢' })).toBeOnTheScreen();
});

test('a long title can be expanded', async () => {
  await openProduct({ title: 'سماعات لاسلكية '.repeat(20) });

  fireEvent.press(screen.getByRole('button', { name: 'عرض الاسم كاملًا' }));

  expect(screen.getByRole('heading', { name: /سماعات/ })).not.toHaveProp('numberOfLines', 2);
});

test('pulling down shows the newest price', async () => {
  const server = await openProduct({ id: 'refreshed', currentPrice: 500 }, [400, 500]);
  await screen.findByText(/في ١٠ يناير/);
  server.data.products = [buildProduct({ id: 'refreshed', currentPrice: 451 })];

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, 'refresh');

  expect(await screen.findByText('٤٥١')).toBeOnTheScreen();
});

test('an out-of-stock price is dated by its last point', async () => {
  await openProduct({ inStock: false }, [500]);

  expect(await screen.findByText(/آخر سعر سجّلناه وهو متوفر، في ١١ يناير/)).toBeOnTheScreen();
});

describe('the lowest-price explanation', () => {
  test('gives the date on which tracking began', async () => {
    await openProduct({ firstSeenDate: '2026-12-03' });

    expect(screen.getByText('نتابع سعره منذ ٣ ديسمبر ٢٠٢٦')).toBeOnTheScreen();
  });

  test('compares a lowest price with the highest', async () => {
    await openProduct({ isLowest: true, currentPrice: 400, lowestPrice: 400, highestPrice: 640 });

    expect(screen.getByText(/وقد بلغ أعلاه ٦٤٠ ر.س/)).toBeOnTheScreen();
  });

  test('says when the price has not changed since tracking began', async () => {
    await openProduct({ isLowest: true, currentPrice: 400, lowestPrice: 400, highestPrice: 400 });

    expect(screen.getByText(/لم يتغيّر السعر منذ بدأنا متابعته/)).toBeOnTheScreen();
  });

  test('counts the recorded days of a product too new for the badge', async () => {
    await openProduct({ isLowest: false, currentPrice: 400, lowestPrice: 400 }, [500, 450, 400]);

    expect(await screen.findByText(/٧ أيام\. في سجلّه حتى الآن ٣ أيام/)).toBeOnTheScreen();
  });

  test('says how far a price is above the lowest', async () => {
    await openProduct({ currentPrice: 450, lowestPrice: 400 });

    expect(screen.getByText('يزيد على أقل سعر بـ ٥٠ ر.س')).toBeOnTheScreen();
  });
});

describe('Buy', () => {
  test('opens the store page in the in-app browser', async () => {
    await openProduct({ buyUrl: 'https://store.example/headphones' });

    fireEvent.press(screen.getByRole('button', BUY_BUTTON));

    expect(openBrowserAsync).toHaveBeenCalledWith(
      'https://store.example/headphones',
      expect.anything(),
    );
  });

  test('is preceded by the affiliate note', async () => {
    await openProduct();

    expect(screen.getByText(/رابطًا بعمولة/)).toBeOnTheScreen();
  });

  test('stays enabled for an out-of-stock product', async () => {
    await openProduct({ inStock: false });

    expect(screen.getByRole('button', BUY_BUTTON)).toBeEnabled();
  });

  test('is disabled with a message while offline', async () => {
    const { server, card } = await renderCard();
    server.fail('all', 'no_network');

    fireEvent.press(card);

    expect(await screen.findByText('الشراء يحتاج إلى اتصال بالإنترنت.')).toBeOnTheScreen();
    expect(screen.getByRole('button', BUY_BUTTON)).toBeDisabled();
  });

  test('reports a browser that fails to open', async () => {
    jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('No browser is installed'));
    await openProduct();

    fireEvent.press(screen.getByRole('button', BUY_BUTTON));

    expect(await screen.findByText('تعذّر فتح صفحة المتجر')).toBeOnTheScreen();
  });
});

describe('a product that the store removed', () => {
  async function openRemovedProduct() {
    const { server, card } = await renderCard();
    server.data.products = [];
    fireEvent.press(card);
    await screen.findByText('هذا العرض لم يعد متاحًا');
  }

  test('cannot be bought from its saved copy', async () => {
    await openRemovedProduct();

    expect(screen.queryByRole('button', BUY_BUTTON)).toBeNull();
  });

  test('leads back to Deals', async () => {
    await openRemovedProduct();

    fireEvent.press(screen.getByRole('button', { name: 'تصفّح العروض' }));

    expect(await screen.findByRole('heading', { name: 'لقطة' })).toBeOnTheScreen();
  });
});
