import { fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { Circle } from 'react-native-svg';

import { buildHistory, fireChartGesture, PLOT_WIDTH, renderChart } from '@/test/chartSupport';

import * as chartCurveModule from './ChartCurve';
import * as priceHistoryModule from './PriceHistory';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

const HISTORY = buildHistory([3, 700], [4, 600], [3, 500]);
const X_ACROSS_PLOT = Array.from({ length: PLOT_WIDTH / 2 }, (_, index) => index * 2);

function getReadout() {
  return screen.getByRole('adjustable').props['aria-valuetext'].replace('\u00A0', ' ');
}

function fireAccessibilityAction(actionName: string) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

beforeEach(() => jest.mocked(selectionAsync).mockClear());

test('rests on the newest point', async () => {
  await renderChart(HISTORY);

  expect(screen.getByText('٥٠٠ ر.س، ١١ يناير')).toBeOnTheScreen();
});

test('a drag shows the price and date under the finger', async () => {
  await renderChart(HISTORY);

  await fireChartGesture('drag', [300, 200, 150]);

  expect(screen.getByText('٦٠٠ ر.س، ٦ يناير')).toBeOnTheScreen();
});

test('a tap on the left edge shows the oldest point', async () => {
  await renderChart(HISTORY);

  await fireChartGesture('tap', [0]);

  expect(getReadout()).toBe('٧٠٠ ر.س، ٢ يناير');
});

test('RTL touch: a touch where the newest point is drawn shows the newest price', async () => {
  await renderChart(buildHistory([9, 700], [1, 500]));
  // The newest point is the lowest, so the first marker is drawn on it.
  const [newestMarker] = screen.UNSAFE_getAllByType(Circle);
  await fireChartGesture('tap', [0]);

  await fireChartGesture('tap', [newestMarker!.props.cx]);

  expect(getReadout()).toBe('٥٠٠ ر.س، ١١ يناير');
});

test('Gap: a finger over the gap shows only the recorded days beside it', async () => {
  await renderChart(buildHistory([3, 700], [5, null], [2, 500]));
  const readouts = new Set();

  for (const x of [100, 140, 180, 220, 260]) {
    await fireChartGesture('drag', [x]);
    readouts.add(getReadout());
  }

  expect([...readouts]).toEqual(['٧٠٠ ر.س، ٤ يناير', '٥٠٠ ر.س، ١٠ يناير']);
});

test('a drag gives one haptic for each change of price', async () => {
  await renderChart(HISTORY);

  await fireChartGesture('drag', X_ACROSS_PLOT.toReversed());

  expect(selectionAsync).toHaveBeenCalledTimes(2);
});

test('a drag over five years renders neither the card nor the curve again', async () => {
  const renderCurve = jest.spyOn(chartCurveModule, 'ChartCurve');
  const renderHistory = jest.spyOn(priceHistoryModule, 'PriceHistory');
  await renderChart(buildHistory([900, 700], [925, 500]));
  fireEvent.press(screen.getByRole('radio', { name: 'الكل' }));
  await screen.findByLabelText(/الأيام المسجّلة: ١٨٢٥/);
  const countRenders = () => [renderCurve.mock.calls.length, renderHistory.mock.calls.length];
  const renderCountsBeforeDrag = countRenders();

  await fireChartGesture('drag', X_ACROSS_PLOT.toReversed());

  expect(getReadout()).toBe('٧٠٠ ر.س، ١٣ يناير ٢٠٢٢');
  expect(renderCountsBeforeDrag).not.toContain(0);
  expect(countRenders()).toEqual(renderCountsBeforeDrag);
});

test('another range puts the cursor back on the newest point', async () => {
  await renderChart(HISTORY);
  await fireChartGesture('tap', [0]);

  fireEvent.press(screen.getByRole('radio', { name: '٧ أيام' }));

  expect(await screen.findByText('٥٠٠ ر.س، ١١ يناير')).toBeOnTheScreen();
});

test('a screen reader steps back to the previous change of price', async () => {
  await renderChart(HISTORY);

  fireAccessibilityAction('decrement');

  expect(getReadout()).toBe('٥٠٠ ر.س، ٩ يناير');
});

test('a screen reader steps forward to the next change of price', async () => {
  await renderChart(HISTORY);
  await fireChartGesture('tap', [0]);

  fireAccessibilityAction('increment');

  expect(getReadout()).toBe('٦٠٠ ر.س، ٥ يناير');
});
