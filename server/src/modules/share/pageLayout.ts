import { hash } from 'node:crypto';

import { html, raw } from 'hono/html';

import { PAGE_STYLE } from './pageStyle.js';

/** Markup from the `html` template tag, which escapes every value that is not itself markup. */
export type Markup = ReturnType<typeof html>;

/** Allows the one style sheet and pictures from any store. Some stores serve theirs over http. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hash('sha256', PAGE_STYLE, 'base64')}'`,
  'img-src https: http: data:',
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const STYLE_ELEMENT = raw(`<style>${PAGE_STYLE}</style>`);

const SHIELD = 'M12 1.5l9 3.3v6.4c0 5.2-3.6 9.5-9 11.3-5.4-1.8-9-6.1-9-11.3V4.8z';
const CIRCLE = 'M12 2a10 10 0 100 20 10 10 0 000-20z';
const ICON_PATHS = {
  tag: 'M13 2h7a2 2 0 012 2v7l-10.4 10.4a2 2 0 01-2.8 0l-6.2-6.2a2 2 0 010-2.8zm4.2 3a1.8 1.8 0 100 3.6 1.8 1.8 0 000-3.6z',
  genuine: `${SHIELD}M10.8 16l6-6.3-1.4-1.4-4.6 4.9-2.2-2.2-1.4 1.4z`,
  overstated: `${CIRCLE}M11 6.5h2v7h-2zm0 9h2v2h-2z`,
  no_reduction: `${CIRCLE}M7 11h10v2H7z`,
  unverified: `${CIRCLE}M11 6h2v5h4v2h-6z`,
};

export function renderIcon(name: keyof typeof ICON_PATHS): Markup {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path fill-rule="evenodd" d="${ICON_PATHS[name]}" />
  </svg>`;
}

interface PageContent {
  title: string;
  description: string;
  url?: string;
  imageUrl?: string;
  body: Markup;
}

export function renderPage({ title, description, url, imageUrl, body }: PageContent): Markup {
  return html`<!doctype html>
    <html lang="ar" dir="rtl">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#151d4f" />
        <title>${title} | لقطة</title>
        <meta name="description" content="${description}" />
        <meta property="og:type" content="website" />
        <meta property="og:site_name" content="لقطة" />
        <meta property="og:locale" content="ar_AR" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        ${url && html`<meta property="og:url" content="${url}" />`}
        ${imageUrl && html`<meta property="og:image" content="${imageUrl}" />`}
        <meta name="twitter:card" content="summary" />
        <link rel="icon" href="data:," />
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <div class="brand">
            <span class="logo">${renderIcon('tag')}</span>
            <p><strong>لقطة</strong> اعرف إن كان الخصم حقيقيًا</p>
          </div>
        </header>
        <main>${body}</main>
        <footer class="note">لقطة تطبيق مستقل، والشراء يتم في موقع المتجر.</footer>
      </body>
    </html>`;
}
