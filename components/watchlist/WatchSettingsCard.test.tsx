import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import type { Watch } from '@/lib/api/types';
import { buildProduct, buildWatch } from '@/test/factories';
import { createWrapper } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';
import { createTestServices } from '@/test/testServices';

import { WatchSettingsCard } from './WatchSettingsCard';

const product = buildProduct({ currentPrice: 500, lowestPrice: 399 });

async function renderCard(watches: Watch[]) {
  const server = await startStubServer({ products: [product], watches });
  const services = createTestServices(server);
  await services.watchlist.sync();
  render(<WatchSettingsCard product={product} />, { wrapper: createWrapper(services) });
  return server;
}

async function openTargetSheet(targetPrice: number | null = null) {
  const server = await renderCard([buildWatch({ product, targetPrice })]);
  fireEvent.press(screen.getByRole('button', { name: /السعر المستهدف/ }));
  return server;
}

function saveTypedTarget(text: string) {
  fireEvent.changeText(screen.getByLabelText('نبّهني عند هذا السعر أو أقل'), text);
  fireEvent.press(screen.getByRole('button', { name: 'حفظ' }));
}

test('the rise switch is enabled only while watching', async () => {
  await renderCard([]);
  const riseSwitch = screen.getByRole('switch', { name: /عند الارتفاع/ });
  expect(riseSwitch).toBeDisabled();

  fireEvent.press(screen.getByRole('switch', { name: 'على رادارك' }));

  await waitFor(() => expect(riseSwitch).toBeEnabled());
});

test('a target typed in Arabic-Indic digits is saved and shown', async () => {
  const server = await openTargetSheet();

  saveTypedTarget('٤٢٠٫٥');

  await waitFor(() => expect(server.data.watches).toMatchObject([{ targetPrice: 420.5 }]));
  expect(screen.getByRole('button', { name: /السعر المستهدف/ })).toHaveTextContent(/٤٢٠٫٥٠/);
});

test('the lowest recorded price can be picked as the target', async () => {
  const server = await openTargetSheet();

  fireEvent.press(screen.getByRole('radio', { name: /أقل سعر مسجّل/ }));
  fireEvent.press(screen.getByRole('button', { name: 'حفظ' }));

  await waitFor(() => expect(server.data.watches).toMatchObject([{ targetPrice: 399 }]));
});

test('a target at the current price gets an error, and the text stays', async () => {
  await openTargetSheet();

  saveTypedTarget('500');

  expect(screen.getByText(/اكتب سعرًا أقل من ٥٠٠/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('500')).toBeOnTheScreen();
});

test('a target can be removed', async () => {
  const server = await openTargetSheet(420);

  fireEvent.press(screen.getByRole('button', { name: 'إزالة الهدف' }));

  await waitFor(() => expect(server.data.watches).toMatchObject([{ targetPrice: null }]));
});
