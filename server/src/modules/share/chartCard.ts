import { html } from 'hono/html';

import { formatDate, formatPrice } from '../../lib/arabicFormat.js';
import type { Market } from '../../lib/market.js';
import { countDaysBetween, type MarketDate } from '../../lib/marketDate.js';
import { toMoney } from '../../lib/money.js';
import type { PriceChart } from '../catalog/catalogContract.js';
import type { Markup } from './pageLayout.js';

const WIDTH = 320;
const HEIGHT = 110;
const LINE_TOP = 6;
const LINE_BOTTOM = 86;

/** Draws the points as a step line, dashed across days without a point. Needs two points. */
export function renderChartCard({ points }: PriceChart, market: Market): Markup | null {
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || firstPoint === lastPoint) return null;

  const minimum = Math.min(...points.map(({ price }) => price));
  const maximum = Math.max(...points.map(({ price }) => price));
  const getDay = (date: MarketDate): number => countDaysBetween(firstPoint.date, date);
  const getX = (date: MarketDate): number =>
    Math.round((getDay(date) / getDay(lastPoint.date)) * WIDTH);
  const getY = (price: number): number => {
    const relativeY = minimum === maximum ? 0.5 : (maximum - price) / (maximum - minimum);
    return Math.round(LINE_TOP + relativeY * (LINE_BOTTOM - LINE_TOP));
  };

  const start = `M0 ${getY(firstPoint.price)}`;
  const wholeLine =
    start + points.map(({ date, price }) => `H${getX(date)}V${getY(price)}`).join('');
  const recordedSteps = points.map(({ date, price }, index) => {
    const followsGap = countDaysBetween(points[index - 1]?.date ?? date, date) > 1;
    return followsGap ? `M${getX(date)} ${getY(price)}h0` : `H${getX(date)}V${getY(price)}`;
  });

  return html`<section class="card">
    <h2>السعر في آخر ثلاثين يومًا</h2>
    <p class="row spread note">
      ${
        minimum === maximum
          ? `ثابت عند ${formatPrice(toMoney(minimum), market)}`
          : html`<b class="minimum">الأدنى ${formatPrice(toMoney(minimum), market)}</b>
              <b class="maximum">الأعلى ${formatPrice(toMoney(maximum), market)}</b>`
      }
    </p>
    <svg class="chart" viewBox="0 0 ${WIDTH} ${HEIGHT}" aria-hidden="true">
      <linearGradient id="fade" x2="0" y2="1">
        <stop stop-opacity=".28" />
        <stop offset="1" stop-opacity="0" />
      </linearGradient>
      <path class="area" d="${wholeLine}V${HEIGHT}H0z" />
      <path class="gaps" d="${wholeLine}" />
      <path class="line" d="${start}${recordedSteps.join('')}" />
      <circle cx="${WIDTH}" cy="${getY(lastPoint.price)}" r="6" />
    </svg>
    <p class="row spread note">
      <span>${formatDate(lastPoint.date)}</span>
      <span>${formatDate(firstPoint.date)}</span>
    </p>
  </section>`;
}
