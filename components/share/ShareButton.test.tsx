import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { openShareSheet } from '@/services/shareSheet';
import { buildProduct } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';

async function shareProduct() {
  const product = buildProduct({ id: '7', title: 'Tefal مقلاة هوائية', currentPrice: 400 });
  await renderApp(await startStubServer({ products: [product] }), { shareText: openShareSheet });
  fireEvent.press(await screen.findByRole('button', { name: /بدلًا من/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'مشاركة' }));
}

test('the share sheet gets the title and price as right-to-left lines, then the bare link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareProduct();

  expect(share.mock.lastCall![0].message!.split('\n')).toEqual([
    '\u200FTefal مقلاة هوائية',
    '\u200F٤٠٠\u00A0ر.س بدلًا من ٥٠٠\u00A0ر.س في متجر المدار',
    '\u200Fشاهد تاريخ سعره على لقطة:',
    'https://laqta.example/p/7',
  ]);
});

test('a share sheet that fails to open is reported', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity handles the intent'));

  await shareProduct();

  expect(await screen.findByText('تعذّرت المشاركة')).toBeOnTheScreen();
});
