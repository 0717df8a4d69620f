import { expect, type Locator, type Page } from '@playwright/test';

import { findDevice, listWatches } from './backend';

const PAGE_BACKGROUNDS = { light: 'rgb(246, 247, 251)', dark: 'rgb(11, 16, 38)' };

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name });
}

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

/** Screens that are not in front stay mounted, so this skips hidden text. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name });
}

export function getToast(page: Page) {
  return page.getByRole('alert');
}

/** A product's card or Radar row, or an inbox item. */
export function getCard(page: Page, text: string) {
  return page.getByRole('button', { name: text });
}

/** The product cards of the list in front, in the order in which they are drawn. */
export async function listCardLabels(page: Page) {
  // The list recycles its rows, so their order in the document is arbitrary.
  return getCard(page, 'ر.س').evaluateAll((cards) =>
    cards
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((card) => card.ariaLabel),
  );
}

export function getWatchSwitch(page: Page, title: string) {
  return getCard(page, title).locator('..').getByRole('switch', { name: 'متابعة السعر' });
}

export function getChart(page: Page) {
  return page.getByRole('slider', { name: 'رسم تاريخ السعر' });
}

/** Scrolls the list that holds `row` by `distance` pixels, at most to its end. */
export function scrollList(row: Locator, distance: number) {
  return row.evaluate((element, top) => {
    let list = element.parentElement!;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
    list.scrollBy({ top });
  }, distance);
}

/** Drags `card` past the distance that removes it, and keeps holding it. */
export async function swipeCard(page: Page, card: Locator) {
  await card.hover();
  const { x, y, width, height } = (await card.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 130, y + height / 2, { steps: 10 });
}

export async function expectTheme(page: Page, scheme: keyof typeof PAGE_BACKGROUNDS) {
  await expect(page.locator('body')).toHaveCSS('background-color', PAGE_BACKGROUNDS[scheme]);
}

/** Starts the app at `linkPath`, ending a running one first. Its storage stays. */
export async function launchApp(page: Page, linkPath = '/') {
  await page.goto('about:blank');
  await page.goto(linkPath);
}

export async function openProduct(page: Page, title: string) {
  await getCard(page, title).click();
  await expect(getHeading(page, 'تفاصيل العرض')).toBeVisible();
}

export async function waitForDeviceId(page: Page) {
  const handle = await page.waitForFunction(() => localStorage.getItem('deviceId'));
  return (await handle.jsonValue())!;
}

/** Watches each product from its card, and waits until the server can push its alerts. */
export async function watchProducts(page: Page, titles: string[]) {
  for (const title of titles) await getWatchSwitch(page, title).click();
  const deviceId = await waitForDeviceId(page);
  await expect.poll(listWatches).toHaveLength(titles.length);
  await expect.poll(() => findDevice(deviceId)).toMatchObject({ push_token: expect.any(String) });
}

/** Returns all that the app has stored: its key-value pairs, and its SQLite files as text. */
export function readStorage(page: Page) {
  return page.evaluate(async () => {
    async function readDirectory(directory: FileSystemDirectoryHandle): Promise<string> {
      let text = '';
      for await (const entry of directory.values()) {
        text +=
          entry.kind === 'file' ? await (await entry.getFile()).text() : await readDirectory(entry);
      }
      return text;
    }
    return (
      JSON.stringify(localStorage) + (await readDirectory(await navigator.storage.getDirectory()))
    );
  });
}

/** The app saves in the background, and shows nothing when it has. */
export async function waitUntilStored(page: Page, text: string) {
  // A read fails when SQLite writes to the file meanwhile.
  await expect(async () => expect((await readStorage(page)).includes(text)).toBe(true)).toPass();
}
