// Draws the app icons in assets/ from the mark: three fanned sheets.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium.js';
import { rootDirectory } from './pythonEnvironment.mjs';

const BRAND_COLOR = '#095ec2';

function drawMark({ background, scale, hasLines = true }) {
  const drawSheet = (angle, opacity) =>
    `<rect x="-19" y="-26" width="38" height="52" rx="6" fill="#fff" opacity="${opacity}" transform="rotate(${angle} 0 34)"/>`;
  const lines = `<path d="M-10-12h20M-10-2h20M-10 8h12" stroke="${BRAND_COLOR}" stroke-width="4" stroke-linecap="round" transform="rotate(14 0 34)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" style="display:block;background:${background}">
    <g transform="scale(${scale}) translate(1.5 -1)">${drawSheet(-20, 0.4)}${drawSheet(-3, 0.65)}${drawSheet(14, 1)}${hasLines ? lines : ''}</g>
  </svg>`;
}

const icons = [
  { name: 'icon', size: 1024, background: BRAND_COLOR, scale: 1 },
  { name: 'adaptive-icon', size: 1024, background: 'none', scale: 0.66 },
  { name: 'monochrome-icon', size: 1024, background: 'none', scale: 0.66, hasLines: false },
  { name: 'notification-icon', size: 96, background: 'none', scale: 1.25, hasLines: false },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const icon of icons) {
  const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
  await page.setContent(`<body style="margin:0">${drawMark(icon)}</body>`);
  const outputPath = path.join(rootDirectory, 'assets', `${icon.name}.png`);
  await page.screenshot({ path: outputPath, omitBackground: icon.background === 'none' });
}
await browser.close();
