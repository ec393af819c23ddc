// Draws the icon and splash images into app/assets.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { ROOT_DIRECTORY } from './expoCli.js';
import { findChromium } from './findChromium.js';

const DEFINITIONS = `
  <linearGradient id="background" x1="0" y1="0" x2="1" y2="1">
    <stop offset="0" stop-color="#2196F3" /><stop offset="1" stop-color="#1A237E" />
  </linearGradient>
  <mask id="crescent">
    <circle cx="49" cy="51" r="30" fill="white" /><circle cx="60.5" cy="40.5" r="24" fill="black" />
  </mask>`;

function drawBackground(cornerRadius) {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#background)" />`;
}

function drawLogo(scale, sunColor = '#FFB74D') {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <rect width="100" height="100" fill="white" mask="url(#crescent)" />
    <circle cx="61" cy="40" r="15.5" fill="${sunColor}" />
  </g>`;
}

// Android masks an adaptive icon to its central 61%.
const IMAGES = [
  { name: 'icon', size: 1024, shapes: drawBackground(0) + drawLogo(1) },
  { name: 'splash-icon', size: 512, shapes: drawBackground(26) + drawLogo(1) },
  { name: 'adaptive-icon-background', size: 432, shapes: drawBackground(0) },
  { name: 'adaptive-icon-foreground', size: 1024, shapes: drawLogo(0.7) },
  { name: 'adaptive-icon-monochrome', size: 1024, shapes: drawLogo(0.7, 'white') },
  { name: 'notification-icon', size: 96, shapes: drawLogo(1.45, 'white') },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, shapes } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin: 0"><svg viewBox="0 0 100 100" style="display: block"><defs>${DEFINITIONS}</defs>${shapes}</svg>`,
  );
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'app/assets', `${name}.png`),
    omitBackground: true,
  });
}
await browser.close();
