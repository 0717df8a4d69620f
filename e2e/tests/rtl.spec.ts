import type { Locator } from '@playwright/test';

import { getButton, getCard, getToast, launchApp, openProduct } from '../support/app';
import { expect, test } from '../support/fixtures';
import { importFeed } from '../support/operator';

const MIXED_TITLE = 'Tefal مقلاة هوائية 4.2 لتر (أسود)';

/** Returns the word that is drawn furthest right on the first line of the element's text. */
function findRightmostWord(element: Locator) {
  return element.evaluate(({ firstChild }) => {
    const words = [...firstChild!.textContent!.matchAll(/\p{L}+/gu)].map(({ 0: text, index }) => {
      const range = document.createRange();
      range.setStart(firstChild!, index);
      range.setEnd(firstChild!, index + text.length);
      return { text, box: range.getBoundingClientRect() };
    });
    const firstLine = words.filter(({ box }) => box.top < words[0]!.box.top + box.height / 2);
    return firstLine.sort((first, second) => second.box.right - first.box.right)[0]!.text;
  });
}

test.describe(() => {
  test.use({ locale: 'en-US' });

  test('First launch: the first frame is right-to-left on an English phone', async ({ page }) => {
    await page.addInitScript(() => {
      requestAnimationFrame(function recordFirstFrame() {
        const tabs = [...document.querySelectorAll('[role=tab]')];
        if (tabs.length === 0) return void requestAnimationFrame(recordFirstFrame);
        tabs.sort(
          (first, second) => second.getBoundingClientRect().x - first.getBoundingClientRect().x,
        );
        Object.assign(window, { firstTabsFromRight: tabs.map((tab) => tab.ariaLabel) });
      });
    });

    await launchApp(page);

    await expect
      .poll(() => page.evaluate('window.firstTabsFromRight'))
      .toEqual(['العروض', 'البحث', 'الرادار', 'الكوبونات', 'الإشعارات']);
  });
});

test.describe(() => {
  test.beforeEach(async ({ page }) => {
    await importFeed([{ id: 'fryer', title: MIXED_TITLE, price: 300 }]);
    await launchApp(page);
  });

  test('Mixed title: the Latin brand is rightmost on the card', async ({ page }) => {
    expect(await findRightmostWord(getCard(page, 'Tefal').getByText(MIXED_TITLE))).toBe('Tefal');
  });

  test('Mixed title: the Latin brand is rightmost in shared text', async ({ page }) => {
    await openProduct(page, 'Tefal');
    await getButton(page, 'مشاركة').click();
    const sharedText = await getToast(page).getByText(MIXED_TITLE).textContent();

    // A chat app takes each paragraph's direction from its text.
    await page.goto('about:blank');
    await page.setContent(`<pre dir="auto">${sharedText}</pre>`);

    expect(await findRightmostWord(page.locator('pre'))).toBe('Tefal');
  });
});
