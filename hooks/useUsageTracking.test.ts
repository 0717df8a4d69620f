import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProduct } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';
import { openTab, returnToForeground } from '@/test/userActions';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: () => Promise.resolve() }));

test('screen views and buy taps are sent when the app leaves the foreground', async () => {
  const server = await startStubServer({ products: [buildProduct({ id: '7' })] });
  await renderApp(server);
  await openTab('الكوبونات');
  await openTab('العروض');
  fireEvent.press(await screen.findByRole('button', { name: /بدلًا من/ }));
  fireEvent.press(await screen.findByRole('button', { name: /اشترِ من/ }));

  returnToForeground();

  await waitFor(() =>
    expect(server.data.events).toMatchObject([
      { screen: 'deals' },
      { screen: 'coupons' },
      { screen: 'deals' },
      { screen: 'product' },
      { type: 'buy_tap', productId: '7' },
    ]),
  );
});
