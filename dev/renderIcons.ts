// Renders the PNG files in assets/ from the SVG files in assets/source/: npm run generate:icons
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

interface IconLayout {
  size: number;
  /** The mark's share of the width. */
  markScale: number;
  hasBackground?: boolean;
  isWhite?: boolean;
}

// Android masks an adaptive icon to a circle of 61% of its width, and a splash image to one of 67%.
const LAYOUTS: Record<string, IconLayout> = {
  icon: { size: 1024, markScale: 0.66, hasBackground: true },
  'about-icon': { size: 120, markScale: 0.66, hasBackground: true },
  'adaptive-background': { size: 432, markScale: 0, hasBackground: true },
  'adaptive-foreground': { size: 432, markScale: 0.44 },
  'adaptive-monochrome': { size: 432, markScale: 0.44, isWhite: true },
  'notification-icon': { size: 96, markScale: 0.92, isWhite: true },
  'splash-icon': { size: 1024, markScale: 0.7 },
};

function readDataUrl(name: string): string {
  return `data:image/svg+xml;base64,${readFileSync(`assets/source/${name}.svg`, 'base64')}`;
}

function createHtml({ markScale, hasBackground, isWhite }: IconLayout): string {
  const background = hasBackground ? `url(${readDataUrl('background')})` : 'none';
  const filter = isWhite ? 'brightness(0) invert(1)' : 'none';
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <img src="${readDataUrl('mark')}" style="width: ${markScale * 100}vw; filter: ${filter}">`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
    ],
  });
  const page = await browser.newPage();
  for (const [name, layout] of Object.entries(LAYOUTS)) {
    await page.setViewportSize({ width: layout.size, height: layout.size });
    await page.setContent(createHtml(layout));
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
