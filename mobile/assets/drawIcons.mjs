// Draws every picture in this folder: `node mobile/assets/drawIcons.mjs`.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { findChromium } from '../../e2e/support/chromium.js';

// A meter's dial, open at the bottom and mostly full, around a bolt. The canvas is 100 by 100.
const mark = (scale) => `
  <g transform="translate(50 51.5) scale(${scale})" fill="none" stroke="#fff" stroke-linecap="round">
    <path d="M-21.2 21.2A30 30 0 1 1 21.2 21.2" stroke-width="7" opacity=".35"/>
    <path d="M-21.2 21.2A30 30 0 1 1 23-19.3" stroke-width="7"/>
    <path d="M3.5-15-10 4.5H-1L-3.5 19 10-.5H1Z" fill="#fff" stroke-width="2.5" stroke-linejoin="round"/>
  </g>`;

const tile = (corner) => `
  <linearGradient id="sky" x2=".4" y2="1">
    <stop stop-color="#0ea5e9"/><stop offset="1" stop-color="#0369a1"/>
  </linearGradient>
  <rect width="100" height="100" rx="${corner}" fill="url(#sky)"/>`;

const PICTURES = [
  { name: 'icon', size: 1024, art: tile(0) + mark(1) },
  // Android may crop all but a circle of 61% of the width.
  { name: 'adaptive-icon', size: 1024, art: mark(0.7) },
  { name: 'splash-icon', size: 512, art: tile(50) + mark(0.92) },
  { name: 'notification-icon', size: 96, art: mark(1.35) },
  { name: 'favicon', size: 96, art: tile(22) + mark(1.15) },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, art } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${art}</svg>`,
  );
  const path = fileURLToPath(new URL(`${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
