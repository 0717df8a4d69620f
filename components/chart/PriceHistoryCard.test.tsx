import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildHistory,
  layOutPlot,
  renderCard,
  renderChart,
  startChartServer,
} from '@/test/chartSupport';
import { buildWatch } from '@/test/factories';
import { createSqlJsDriver } from '@/test/sqlJsDriver';
import { createTestServices } from '@/test/testServices';

const FORTY_DAYS = buildHistory([5, 900], [20, 600], [15, 450]);
const INCLUDE_AXIS = { includeHiddenElements: true };

function selectRange(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function findPlot(recordedDayCount: string) {
  return screen.findByLabelText(new RegExp(`الأيام المسجّلة: ${recordedDayCount}\\.`));
}

describe('ranges', () => {
  test('opens on 30 days, with a summary for screen readers', async () => {
    await renderChart(FORTY_DAYS);

    expect(screen.getByRole('adjustable')).toHaveAccessibleName(
      'رسم تاريخ السعر من ١٣ ديسمبر ٢٠٢٦ إلى ١١ يناير. الأيام المسجّلة: ٣٠. ' +
        'بدأ السعر عند ٦٠٠ ر.س وانتهى عند ٤٥٠ ر.س.',
    );
  });

  test.each([
    ['٧ أيام', '٧'],
    ['الكل', '٤٠'],
  ])('the range %s draws %s days', async (rangeName, expectedCount) => {
    await renderChart(FORTY_DAYS);

    selectRange(rangeName);

    expect(await findPlot(expectedCount)).toBeOnTheScreen();
  });

  test('keeps the previous range drawn while the next one loads', async () => {
    const server = await renderChart(FORTY_DAYS);
    server.delay('getPriceChart');

    selectRange('٧ أيام');

    expect(await findPlot('٣٠')).toBeOnTheScreen();
  });

  test('labels the axis of several years by month and year', async () => {
    await renderChart(buildHistory([1000, 600], [96, 450]));

    selectRange('الكل');

    expect(await screen.findByText('يناير ٢٠٢٤', INCLUDE_AXIS)).toBeOnTheScreen();
  });
});

describe('guides and tiles', () => {
  test('labels the all-time extremes, also one outside the range', async () => {
    await renderChart(FORTY_DAYS);

    expect(screen.getByText('الأدنى ٤٥٠')).toBeOnTheScreen();
    expect(screen.getByText('الأعلى ٩٠٠')).toBeOnTheScreen();
  });

  test('says that a flat history is constant', async () => {
    await renderChart(buildHistory([10, 199]));

    expect(screen.getByText('ثابت عند ١٩٩')).toBeOnTheScreen();
  });

  test("labels the watch's target price", async () => {
    const server = await startChartServer(FORTY_DAYS);
    server.data.watches = [buildWatch({ product: server.data.products[0], targetPrice: 400 })];
    const services = createTestServices(server);
    await services.watchlist.sync();

    renderCard(server, services);
    await layOutPlot();

    expect(screen.getByText('هدفك ٤٠٠')).toBeOnTheScreen();
  });

  test('gives the average of the range', async () => {
    await renderChart(FORTY_DAYS);

    expect(screen.getByText('٥٢٥')).toBeOnTheScreen();
    expect(screen.getByText('آخر ٣٠ يومًا')).toBeOnTheScreen();
  });

  test('rounds the average of whole prices', async () => {
    await renderChart(buildHistory([2, 600], [1, 500]));

    expect(screen.getByText('٥٦٧')).toBeOnTheScreen();
  });

  test('dates an extreme with its year only when that is not this year', async () => {
    await renderChart(buildHistory([1, 900], [15, 600], [1, 450], [3, 500]));

    expect(screen.getByText('٢٣ ديسمبر ٢٠٢٦')).toBeOnTheScreen();
    expect(screen.getByText('٨ يناير')).toBeOnTheScreen();
  });
});

describe('short and incomplete histories', () => {
  test('draws two points', async () => {
    await renderChart(buildHistory([1, 250], [1, 199]));

    expect(await findPlot('٢')).toBeOnTheScreen();
  });

  test.each([0, 1])('says that %i points are not enough history', async (pointCount) => {
    renderCard(await startChartServer(buildHistory([pointCount, 250])));

    expect(await screen.findByText('لا يوجد تاريخ كافٍ بعد')).toBeOnTheScreen();
  });

  test('offers the whole history when the range has under two points', async () => {
    renderCard(await startChartServer(buildHistory([12, 300], [29, null], [1, 280])));

    fireEvent.press(await screen.findByRole('button', { name: 'عرض التاريخ كله' }));
    await layOutPlot();

    expect(await findPlot('١٣')).toBeOnTheScreen();
  });

  test('Gap: draws the five recorded points and explains the dashed days', async () => {
    await renderChart(buildHistory([3, 700], [5, null], [2, 500]));

    expect(await findPlot('٥')).toBeOnTheScreen();
    expect(screen.getByText('أيام لم يُسجَّل فيها سعر')).toBeOnTheScreen();
  });

  test('has no legend when every day has a point', async () => {
    await renderChart(FORTY_DAYS);

    expect(screen.queryByText('أيام لم يُسجَّل فيها سعر')).toBeNull();
  });
});

describe('loading and failure', () => {
  test('shows a skeleton until the first range arrives', async () => {
    const server = await startChartServer(FORTY_DAYS);
    server.delay('getPriceChart');

    renderCard(server);

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  test('draws the chart after a retry of a failed request', async () => {
    const server = await startChartServer(FORTY_DAYS);
    server.fail('all', 'internal_error');
    renderCard(server);
    const retryButton = await screen.findByRole('button', { name: 'إعادة المحاولة' });

    server.recover();
    fireEvent.press(retryButton);
    await layOutPlot();

    expect(await findPlot('٣٠')).toBeOnTheScreen();
  });

  test('says that no copy is saved when offline', async () => {
    const server = await startChartServer(FORTY_DAYS);
    server.fail('all', 'no_network');

    renderCard(server);

    expect(await screen.findByText(/لا توجد نسخة محفوظة/)).toBeOnTheScreen();
  });

  describe('offline after a restart', () => {
    async function renderSavedCopy() {
      const server = await startChartServer(FORTY_DAYS);
      const sqlite = createSqlJsDriver();
      renderCard(server, createTestServices(server, { sqlite }));
      await layOutPlot();
      screen.unmount();

      server.fail('all', 'no_network');
      renderCard(server, createTestServices(server, { sqlite }));
      await layOutPlot();
      await screen.findByText(/نسخة محفوظة بتاريخ ١١ يناير/);
    }

    test('draws the saved copy', async () => {
      await renderSavedCopy();

      expect(await findPlot('٣٠')).toBeOnTheScreen();
    });

    test("does not call the saved copy's last day today", async () => {
      await renderSavedCopy();

      expect(screen.queryByText('اليوم', INCLUDE_AXIS)).toBeNull();
    });
  });
});
