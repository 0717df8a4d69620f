import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import { buildProduct } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));

const PRODUCT_HEADING = { name: /سماعات/ };
const DEALS_HEADING = { name: 'لقطة' };

async function launchWithUrl(url: string | null) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  await renderApp(
    await startStubServer({ products: [buildProduct({ id: '42', title: 'سماعات' })] }),
  );
}

function emitUrl(url: string) {
  const listener = jest.mocked(Linking).addEventListener.mock.lastCall![1];
  act(() => void listener({ url }));
}

test.each([
  'laqta://product/42',
  'https://laqta.example/p/42',
  'https://laqta.example/p/42?utm_source=chat',
])('%s opens the product from a cold start', async (url) => {
  await launchWithUrl(url);

  expect(await screen.findByRole('heading', PRODUCT_HEADING)).toBeOnTheScreen();
});

test('Back from a linked product leads to Deals', async () => {
  await launchWithUrl('laqta://product/42');

  fireEvent.press(await screen.findByRole('button', { name: 'رجوع' }));

  expect(await screen.findByRole('heading', DEALS_HEADING)).toBeOnTheScreen();
});

test.each(['laqta://unknown/path', 'laqta://product/', 'laqta://product/%E0%A4%A'])(
  '%s opens Deals',
  async (url) => {
    await launchWithUrl(url);

    expect(await screen.findByRole('heading', DEALS_HEADING)).toBeOnTheScreen();
  },
);

test('a link opens its product in the running app', async () => {
  await launchWithUrl(null);

  emitUrl('https://laqta.example/p/42');

  expect(await screen.findByRole('heading', PRODUCT_HEADING)).toBeOnTheScreen();
});

test('an unknown link takes the running app to Deals', async () => {
  await launchWithUrl('laqta://product/42');
  await screen.findByRole('heading', PRODUCT_HEADING);

  emitUrl('laqta://unknown');

  expect(await screen.findByRole('heading', DEALS_HEADING)).toBeOnTheScreen();
});
