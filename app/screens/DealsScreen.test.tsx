import { FlashList } from '@shopify/flash-list';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl, ScrollView } from 'react-native';

import { type Product } from '@/lib/api/types';
import { buildProduct } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';

const CARD_NAME = /بدلًا من/;

async function renderDeals(products: Product[]) {
  const server = await startStubServer({ products });
  await renderApp(server);
  await screen.findAllByRole('button', { name: CARD_NAME });
  return server;
}

function getCardTitles() {
  return screen
    .queryAllByRole('button', { name: CARD_NAME })
    .map((card) => card.props.accessibilityLabel.split('،')[0]);
}

async function waitForCardTitles(expected: string[]) {
  await waitFor(() => expect(getCardTitles()).toEqual(expected));
}

test('a skeleton is shown until the deals arrive', async () => {
  const server = await startStubServer({ products: [buildProduct({ title: 'سماعات' })] });
  const releaseDeals = server.delay('listDeals');
  await renderApp(server);
  expect(await screen.findByRole('progressbar', { name: 'جارٍ التحميل' })).toBeOnTheScreen();

  releaseDeals();

  await waitForCardTitles(['سماعات']);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('the header shows the deal count and the age of the last update', async () => {
  const lastImportedAt = new Date(Date.now() - 7.5 * 3_600_000).toISOString();
  await renderDeals([buildProduct({ lastImportedAt }), buildProduct({ lastImportedAt })]);

  expect(await screen.findByText('عرضان، آخر تحديث قبل ٧ ساعات')).toBeOnTheScreen();
});

test('pulling down shows the newest deals', async () => {
  const server = await renderDeals([buildProduct({ title: 'قديم' })]);
  server.data.products = [buildProduct({ title: 'جديد' })];

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitForCardTitles(['جديد']);
});

describe('filters', () => {
  test('a category chip keeps only that category', async () => {
    await renderDeals([
      buildProduct({ title: 'سماعات', categoryId: 'electronics' }),
      buildProduct({ title: 'مقلاة', categoryId: 'kitchen' }),
    ]);

    fireEvent.press(await screen.findByRole('radio', { name: 'المطبخ' }));

    await waitForCardTitles(['مقلاة']);
  });

  test('the genuine filter keeps only genuine discounts', async () => {
    await renderDeals([
      buildProduct({ title: 'سماعات', discountStatus: 'overstated' }),
      buildProduct({ title: 'مقلاة', discountStatus: 'genuine' }),
    ]);

    fireEvent.press(screen.getByRole('checkbox', { name: 'الخصومات الحقيقية فقط' }));

    await waitForCardTitles(['مقلاة']);
  });

  test('the sort sheet reorders the deals', async () => {
    await renderDeals([
      buildProduct({ title: 'سماعات', discountPct: 10 }),
      buildProduct({ title: 'مقلاة', discountPct: 60 }),
    ]);

    fireEvent.press(screen.getByRole('button', { name: 'الترتيب: الأحدث' }));
    fireEvent.press(screen.getByRole('radio', { name: 'أكبر خصم' }));

    await waitForCardTitles(['مقلاة', 'سماعات']);
  });

  test('changing a filter returns to the top', async () => {
    await renderDeals([buildProduct({ title: 'مقلاة', discountStatus: 'genuine' })]);
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

    fireEvent.press(screen.getByRole('checkbox'));
    await waitForCardTitles(['مقلاة']);

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  });

  test('filters that match nothing can be cleared from the empty state', async () => {
    await renderDeals([buildProduct({ title: 'سماعات', discountStatus: 'overstated' })]);
    fireEvent.press(screen.getByRole('checkbox'));

    fireEvent.press(await screen.findByRole('button', { name: 'مسح الفلاتر' }));

    await waitForCardTitles(['سماعات']);
  });
});

describe('without deals', () => {
  test('an empty catalog says when to return', async () => {
    await renderApp(await startStubServer());

    expect(await screen.findByText('لا توجد عروض الآن')).toBeOnTheScreen();
  });

  test('a refused request can be retried', async () => {
    const server = await startStubServer({ products: [buildProduct({ title: 'سماعات' })] });
    server.fail('listDeals', 'invalid_request');
    await renderApp(server);
    await screen.findByText('تعذّر التحميل');
    server.recover();

    fireEvent.press(screen.getByRole('button', { name: 'إعادة المحاولة' }));

    await waitForCardTitles(['سماعات']);
  });

  test('an offline first launch does not claim to show saved data', async () => {
    const server = await startStubServer();
    server.fail('all', 'no_network');
    await renderApp(server);

    expect(await screen.findByRole('heading', { name: 'لا يوجد اتصال' })).toBeOnTheScreen();
    expect(screen.queryByText(/البيانات المحفوظة/)).toBeNull();
  });
});

describe('paging', () => {
  const END_MESSAGE = 'وصلت إلى نهاية القائمة';

  function renderTwoPages() {
    return renderDeals(Array.from({ length: 21 }, () => buildProduct()));
  }

  function reachListEnd() {
    fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  }

  test('reaching the end loads the last page', async () => {
    await renderTwoPages();

    reachListEnd();

    expect(await screen.findByText(END_MESSAGE)).toBeOnTheScreen();
  });

  test('a failed page can be retried', async () => {
    const server = await renderTwoPages();
    server.fail('listDeals', 'invalid_request');
    reachListEnd();
    await screen.findByText('تعذّر تحميل المزيد');
    server.recover();

    fireEvent.press(screen.getByRole('button', { name: 'إعادة المحاولة' }));

    expect(await screen.findByText(END_MESSAGE)).toBeOnTheScreen();
  });

  test('a page requested while offline loads after reconnection', async () => {
    const server = await renderTwoPages();
    server.fail('all', 'no_network');
    reachListEnd();
    await screen.findByText('اتصل بالإنترنت لترى المزيد');

    server.recover();
    act(() => onlineManager.setOnline(true));

    expect(await screen.findByText(END_MESSAGE)).toBeOnTheScreen();
  });
});
