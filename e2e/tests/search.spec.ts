import { getTab, launchApp, listCardLabels } from '../support/app';
import { expect, test } from '../support/fixtures';
import { recordAnsweredRequests } from '../support/network';
import { HEADPHONES, importFeed, KETTLE } from '../support/operator';

test('Acceptance 7: Search', async ({ page }) => {
  await importFeed([HEADPHONES, KETTLE]);
  await page.clock.install();
  await launchApp(page);
  await getTab(page, 'البحث').click();
  const field = page.getByRole('searchbox', { name: 'ابحث عن منتج' });
  await expect(field).toBeEditable();
  const requests = recordAnsweredRequests(page, /^\/search$/);
  const listQueries = () => requests.map(({ url }) => url.searchParams.get('q'));
  // The spec's two seconds pass on the app's clock, so the machine's speed does not matter.
  await page.clock.pauseAt(Date.now() + 60_000);

  await field.fill('غ');
  await page.clock.runFor(2000);
  await field.fill(KETTLE.title);
  await page.clock.runFor(2000);

  await expect.poll(listQueries).toEqual([KETTLE.title]);
  await page.clock.resume();
  await expect.poll(() => listCardLabels(page)).toEqual([expect.stringContaining(KETTLE.title)]);
});
