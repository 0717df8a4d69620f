import { fireEvent, screen } from '@testing-library/react-native';

import { buildProduct } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';

const RESTART_BUTTON = { name: 'العودة إلى العروض' };

/** Opens a product whose malformed offer throws while it renders. */
async function causeRenderError() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const server = await startStubServer({
    products: [buildProduct({ id: '1' })],
    offers: { 1: [buildProduct({ store: undefined })] },
  });
  const crashReporter = { recordError: jest.fn() };
  await renderApp(server, { crashReporter });
  fireEvent.press(await screen.findByRole('button', { name: /بدلًا من/ }));
  await screen.findByRole('button', RESTART_BUTTON);
  return crashReporter;
}

test('a render error is reported', async () => {
  const { recordError } = await causeRenderError();

  expect(recordError.mock.calls).toEqual([[expect.any(TypeError)]]);
});

test('the recovery screen leads back to Deals', async () => {
  await causeRenderError();

  fireEvent.press(screen.getByRole('button', RESTART_BUTTON));

  expect(await screen.findByRole('button', { name: /بدلًا من/ })).toBeOnTheScreen();
});
