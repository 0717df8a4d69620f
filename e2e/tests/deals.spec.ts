import { getCard, getRadio, launchApp, listCardLabels } from '../support/app';
import { expect, test } from '../support/fixtures';
import { HEADPHONES, importFeed, importHistory, KETTLE, repeatPrice } from '../support/operator';

test('Acceptance 2: Category and sort', async ({ page }) => {
  await importFeed([
    { id: 'blender', title: 'خلاط', price: 70, oldPrice: 100, category: 'المطبخ' },
    { id: 'pan', title: 'مقلاة', price: 100, oldPrice: 200, category: 'المطبخ' },
    { id: 'pot', title: 'قدر', price: 270, oldPrice: 300, category: 'المطبخ' },
    { id: 'laptop', title: 'لابتوب', price: 900, oldPrice: 3000, category: 'إلكترونيات' },
  ]);
  await launchApp(page);
  await expect(getCard(page, 'لابتوب')).toBeVisible();

  await getRadio(page, 'المطبخ').click();
  await getCard(page, 'الترتيب:').click();
  await getRadio(page, 'أكبر خصم').click();

  await expect
    .poll(() => listCardLabels(page))
    .toEqual([
      expect.stringMatching(/^مقلاة.*خصم ٥٠٪/),
      expect.stringMatching(/^خلاط.*خصم ٣٠٪/),
      expect.stringMatching(/^قدر.*خصم ١٠٪/),
    ]);
});

test('Acceptance 4: Lowest badge, shown at the minimum of 10 days', async ({ page }) => {
  await importFeed([HEADPHONES]);
  await importHistory({ [HEADPHONES.id]: repeatPrice(600, 9) });

  await launchApp(page);

  const badge = getCard(page, HEADPHONES.title).getByText('أقل سعر', { exact: true });
  await expect(badge).toBeVisible();
});

test('Acceptance 4: Lowest badge, absent at the minimum of 3 days', async ({ page }) => {
  await importFeed([KETTLE]);
  await importHistory({ [KETTLE.id]: repeatPrice(150, 2) });

  await launchApp(page);

  await expect(getCard(page, KETTLE.title)).toBeVisible();
  await expect(getCard(page, KETTLE.title)).not.toContainText('أقل سعر');
});
