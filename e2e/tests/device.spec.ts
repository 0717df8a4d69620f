import type { Page } from '@playwright/test';

import {
  getButton,
  getCard,
  getTab,
  getText,
  getToast,
  getWatchSwitch,
  launchApp,
  readStorage,
  waitForDeviceId,
  watchProducts,
} from '../support/app';
import { findDevice, listWatches, queryDatabase } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { answerRequests } from '../support/network';
import { HEADPHONES, importFeed, KETTLE } from '../support/operator';

const UUID_V4 = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

function countPermissionPrompts(page: Page) {
  return page.evaluate('fakePush.promptCount');
}

test.beforeEach(async ({ page }) => {
  await importFeed([HEADPHONES, KETTLE]);
  await launchApp(page);
});

test('Acceptance 1: Fresh device ID', async ({ page }) => {
  await expect(getCard(page, HEADPHONES.title)).toBeVisible();

  const deviceId = await waitForDeviceId(page);
  expect(deviceId).toMatch(UUID_V4);
  await expect.poll(() => findDevice(deviceId)).toBeDefined();
  await expect(page.getByRole('dialog').or(page.getByRole('textbox'))).toHaveCount(0);
});

test('keeps the device id across launches', async ({ page }) => {
  const deviceId = await waitForDeviceId(page);

  await page.goto('about:blank');
  const registration = page.waitForRequest('**/devices');
  await launchApp(page);

  expect((await registration).postDataJSON()).toMatchObject({ deviceId });
});

test('asks for no permission at launch', async ({ page }) => {
  const deviceId = await waitForDeviceId(page);

  await expect(getCard(page, HEADPHONES.title)).toBeVisible();
  await expect.poll(() => findDevice(deviceId)).toMatchObject({ push_token: null });
  expect(await countPermissionPrompts(page)).toBe(0);
});

test('asks for notification permission after the first watch', async ({ page }) => {
  await getWatchSwitch(page, HEADPHONES.title).click();

  await expect.poll(() => countPermissionPrompts(page)).toBe(1);
});

test.describe('reset', () => {
  async function resetDevice(page: Page) {
    await getButton(page, 'الإعدادات').click();
    await getCard(page, 'إعادة ضبط معرّف الجهاز').click();
    await getButton(page, 'إعادة الضبط').click();
  }

  test.beforeEach(async ({ page }) => {
    await watchProducts(page, [HEADPHONES.title]);
    await importFeed([{ ...HEADPHONES, price: 450 }, KETTLE]);
    await expect(getTab(page, 'غير المقروءة: ١')).toBeVisible();
  });

  test('leaves nothing of the old id on the server', async ({ page }) => {
    const oldId = await waitForDeviceId(page);

    await resetDevice(page);

    await expect(getToast(page)).toContainText('تمت إعادة ضبط معرّف الجهاز');
    expect(await findDevice(oldId)).toBeUndefined();
    expect(await listWatches()).toEqual([]);
    expect(await queryDatabase('select * from alerts')).toEqual([]);
  });

  test('leaves nothing of the old id on the phone', async ({ page }) => {
    const oldId = await waitForDeviceId(page);

    await resetDevice(page);
    await expect(getToast(page)).toContainText('تمت إعادة ضبط معرّف الجهاز');
    await launchApp(page);

    await getTab(page, 'الرادار').click();
    await expect(getText(page, 'رادارك فارغ')).toBeVisible();
    await getTab(page, 'الإشعارات').click();
    await expect(getText(page, 'لا إشعارات بعد')).toBeVisible();
    expect(await waitForDeviceId(page)).toMatch(UUID_V4);
    await expect(async () => expect(await readStorage(page)).not.toContain(oldId)).toPass();
  });

  test.describe(() => {
    test.use({ allowsNetworkErrors: true });

    test('changes nothing when the server fails', async ({ page }) => {
      const oldId = await waitForDeviceId(page);
      await answerRequests(page, /^\/devices\/.+\/watches/, { code: 'internal_error' }, 500);

      await resetDevice(page);
      await expect(getText(page, 'تعذّرت إعادة الضبط، ولم يتغيّر شيء')).toBeVisible();
      await launchApp(page);

      await expect(getWatchSwitch(page, HEADPHONES.title)).toBeChecked();
      await expect(getTab(page, 'غير المقروءة: ١')).toBeVisible();
      expect(await waitForDeviceId(page)).toBe(oldId);
      expect(await listWatches()).toHaveLength(1);
    });
  });
});
