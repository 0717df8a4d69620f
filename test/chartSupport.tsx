import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PriceHistoryCard } from '@/components/chart/PriceHistoryCard';
import type { PricePoint } from '@/lib/api/types';
import type { ChartWithHistory } from '@/lib/chart/chartGeometry';

import { buildPricePoints, buildProduct, MARKET_TODAY } from './factories';
import { createWrapper } from './renderApp';
import { startStubServer, type StubServer } from './stubServer';
import { createTestServices } from './testServices';

export const PLOT_WIDTH = 326;

/** Ends on MARKET_TODAY. A period without a price has no points. */
export function buildHistory(...periods: [dayCount: number, price: number | null][]): PricePoint[] {
  const prices = periods.flatMap(([dayCount, price]) => Array<number>(dayCount).fill(price ?? 0));
  return buildPricePoints(prices).filter(({ price }) => price > 0);
}

/** The whole history by default. */
export function buildChart(
  points: PricePoint[],
  overrides: Partial<ChartWithHistory> = {},
): ChartWithHistory {
  const pointsByPrice = [...points].sort((first, second) => first.price - second.price);
  return {
    startDate: points[0]!.date,
    endDate: MARKET_TODAY,
    points,
    averagePrice: null,
    lowestPoint: pointsByPrice[0]!,
    highestPoint: pointsByPrice.at(-1)!,
    latestPoint: points.at(-1)!,
    totalPointCount: points.length,
    ...overrides,
  };
}

/** Serves one product with `history`. */
export function startChartServer(history: PricePoint[]): Promise<StubServer> {
  const product = buildProduct({ firstSeenDate: history[0]?.date ?? MARKET_TODAY });
  return startStubServer({ products: [product], pricePoints: { [product.id]: history } });
}

export function renderCard(server: StubServer, services = createTestServices(server)): void {
  render(<PriceHistoryCard product={server.data.products[0]!} />, {
    wrapper: createWrapper(services),
  });
}

/** Jest has no layout engine, and the plot draws nothing until it knows its width. */
export async function layOutPlot(): Promise<void> {
  fireEvent(await screen.findByTestId('chart-plot'), 'layout', {
    nativeEvent: { layout: { width: PLOT_WIDTH } },
  });
}

export async function renderChart(history: PricePoint[]): Promise<StubServer> {
  const server = await startChartServer(history);
  renderCard(server);
  await layOutPlot();
  return server;
}

/** Moves a finger through `xValues`, which are measured from the plot's left edge. */
export async function fireChartGesture(gesture: 'drag' | 'tap', xValues: number[]): Promise<void> {
  const events = xValues.map((x) => ({ state: State.ACTIVE, x }));
  // The callbacks reach the JavaScript thread in a later task.
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`chart-${gesture}`), events);
    await new Promise((resolve) => setTimeout(resolve));
  });
}
