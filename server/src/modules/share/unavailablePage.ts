import { html } from 'hono/html';

import { renderIcon, renderPage, type Markup } from './pageLayout.js';

export function renderUnavailablePage(): Markup {
  const title = 'هذا العرض لم يعد متاحًا';
  const description = 'لم يعد المتجر يعرض هذا المنتج. قد تجد بديلًا له في عروض اليوم.';
  const body = html`<section class="card empty">
    <div class="tile">${renderIcon('tag')}</div>
    <h1>${title}</h1>
    <p>${description}</p>
    <a class="button primary" href="laqta://">تصفّح العروض في التطبيق</a>
  </section>`;
  return renderPage({ title, description, body });
}
