import { getChart, getRadio, launchApp, openProduct } from '../support/app';
import { getMarketDate } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { HEADPHONES, importFeed, importHistory } from '../support/operator';

test.beforeEach(async () => {
  await importFeed([HEADPHONES]);
  // 539 to 501, and 500 today: every day is a step of the line.
  await importHistory({ [HEADPHONES.id]: Array.from({ length: 39 }, (_, index) => 539 - index) });
});

test('Acceptance 3: Chart ranges', async ({ page }) => {
  await launchApp(page);
  await openProduct(page, HEADPHONES.title);
  const line = getChart(page).locator('path[stroke-linejoin]');

  async function countDrawnPoints() {
    const pathData = (await line.getAttribute('d'))!;
    return new Set(pathData.match(/,[\d.]+/g)).size;
  }

  for (const [range, pointCount] of [
    ['٧ أيام', 7],
    ['٣٠ يومًا', 30],
    ['الكل', 40],
  ] as const) {
    await getRadio(page, range).click();

    await expect.poll(countDrawnPoints).toBe(pointCount);
    await expect(getChart(page)).toHaveAccessibleName(
      new RegExp(`الأيام المسجّلة: ${pointCount.toLocaleString('ar-SA')}\\.`),
    );
  }
});

test('RTL touch: the readout shows the point that is drawn under the finger', async ({ page }) => {
  await launchApp(page);
  await openProduct(page, HEADPHONES.title);
  const chart = getChart(page);
  await chart.scrollIntoViewIfNeeded();

  // The line is drawn from the oldest point to the newest.
  async function touchLine(fraction: 0 | 1) {
    const { x, y } = await chart
      .locator('path[stroke-linejoin]')
      .evaluate((line: SVGPathElement, lengthFraction) => {
        const point = line.getPointAtLength(line.getTotalLength() * lengthFraction);
        return DOMPoint.fromPoint(point).matrixTransform(line.getScreenCTM()!).toJSON();
      }, fraction);
    await page.touchscreen.tap(x, y);
  }

  await touchLine(0);
  await expect(chart.getByText('ر.س،')).toHaveText(/^٥٢٩\sر\.س/);
  await touchLine(1);
  await expect(chart.getByText('ر.س،')).toHaveText(/^٥٠٠\sر\.س/);
});

test.describe(() => {
  test.use({ timezoneId: 'America/Toronto' });

  test("Time zone: a phone in Toronto shows the market's date", async ({ page }) => {
    const marketToday = getMarketDate();
    // Still the previous day in Toronto.
    await page.clock.setSystemTime(`${marketToday}T00:30:00+03:00`);

    await launchApp(page);
    await openProduct(page, HEADPHONES.title);

    const expectedDate = new Date(marketToday).toLocaleDateString('ar-EG', {
      day: 'numeric',
      month: 'long',
      timeZone: 'UTC',
    });
    await expect(getChart(page).getByText('ر.س،')).toHaveText(`٥٠٠ ر.س، ${expectedDate}`);
  });
});
