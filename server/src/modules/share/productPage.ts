import { html } from 'hono/html';

import {
  ensureRightToLeft,
  formatAmount,
  formatDate,
  formatPercent,
  formatPrice,
  shortenText,
} from '../../lib/arabicFormat.js';
import type { Market } from '../../lib/market.js';
import { toMarketDate } from '../../lib/marketDate.js';
import { toMoney } from '../../lib/money.js';
import type { PriceChart, Product } from '../catalog/catalogContract.js';
import type { DiscountStatus } from '../pricing/discount.js';
import { renderChartCard } from './chartCard.js';
import { renderIcon, renderPage, type Markup } from './pageLayout.js';

const MAX_TITLE_LENGTH = 120;

const STATUS_LABELS: Record<DiscountStatus, string> = {
  genuine: 'خصم حقيقي',
  overstated: 'خصم مبالغ فيه',
  no_reduction: 'لا خصم فعلي',
  unverified: 'قيد التحقق',
};

function describeEvidence(product: Product, market: Market): string {
  const { discountStatus, referencePrice, realDiscountPct } = product;
  if (discountStatus === 'unverified') return 'سجلّ هذا المنتج لا يكفي بعد للحكم على الخصم.';
  if (referencePrice === null) return 'لم نسجّل في آخر ثلاثين يومًا انخفاضًا ما زال قائمًا.';
  const conclusion =
    realDiscountPct > 0
      ? `فالخصم الفعلي ${formatPercent(realDiscountPct)}`
      : 'فلا توفير يُذكر في السعر الحالي';
  const priceText = formatPrice(toMoney(referencePrice), market);
  return `أدنى سعر في الثلاثين يومًا التي سبقت الخصم كان ${priceText}، ${conclusion}.`;
}

/** The line under the title in a chat app's link preview. */
function summarizeDeal(product: Product, market: Market): string {
  const { currentPrice, store, discountPct, discountStatus, inStock } = product;
  const statusText = discountStatus ? ` (${STATUS_LABELS[discountStatus]})` : '';
  return [
    `${formatPrice(toMoney(currentPrice), market)} في ${store.name}`,
    discountPct > 0 && `خصم ${formatPercent(discountPct)}${statusText}`,
    !inStock && 'نفدت الكمية',
  ]
    .filter(Boolean)
    .join('، ');
}

function renderLowestBadge({ isLowest, lowestPrice, highestPrice }: Product): Markup | null {
  if (!isLowest) return null;
  return lowestPrice === highestPrice
    ? html`<span class="label">أقل سعر، لم يتغيّر</span>`
    : html`<span class="label lowest">أقل سعر</span>`;
}

function renderPrices(product: Product, market: Market): Markup {
  const { currentPrice, previousPrice, discountPct, inStock } = product;
  return html`<p class="row">
    <strong class="price">${formatPrice(toMoney(currentPrice), market)}</strong>
    ${
      previousPrice !== null &&
      discountPct > 0 &&
      html`<s>${formatAmount(toMoney(previousPrice), market)}</s>
        <span class="label discount">خصم ${formatPercent(discountPct)}</span>`
    }
    ${!inStock && html`<span class="label">نفدت الكمية</span>`}
  </p>`;
}

function renderStatus(product: Product, market: Market): Markup | null {
  const { discountStatus } = product;
  if (!discountStatus) return null;
  return html`<div class="status ${discountStatus}">
    ${renderIcon(discountStatus)}
    <div>
      <h2>${STATUS_LABELS[discountStatus]}</h2>
      <p>${describeEvidence(product, market)}</p>
    </div>
  </div>`;
}

export function renderProductPage(product: Product, chart: PriceChart, market: Market): Markup {
  const { id, store, buyUrl, isAffiliate, shareUrl, lastImportedAt } = product;
  const [imageUrl] = product.imageUrls;
  const title = shortenText(product.title, MAX_TITLE_LENGTH);
  const importDate = toMarketDate(new Date(lastImportedAt), market.timeZone);

  const body = html`<article class="card">
      <div class="tile">
        ${imageUrl ? html`<img src="${imageUrl}" alt="صورة المنتج" />` : renderIcon('tag')}
      </div>
      <p class="row spread note">
        <span><bdi>${store.name}</bdi>، آخر تحديث ${formatDate(importDate)}</span>
        ${renderLowestBadge(product)}
      </p>
      <h1>${title}</h1>
      ${renderPrices(product, market)} ${renderStatus(product, market)}
      ${
        isAffiliate &&
        html`<p class="note centered">قد يكون هذا رابطًا بعمولة، ولا يغيّر السعر عليك.</p>`
      }
      <a class="button primary" href="${buyUrl}" rel="nofollow sponsored noopener">
        اشترِ من ${store.name}
      </a>
      <a class="button" href="laqta://product/${id}">افتح في تطبيق لقطة</a>
    </article>
    ${renderChartCard(chart, market)}`;

  return renderPage({
    title: ensureRightToLeft(title),
    description: summarizeDeal(product, market),
    url: shareUrl,
    imageUrl,
    body,
  });
}
