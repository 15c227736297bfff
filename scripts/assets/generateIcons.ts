// Regenerates the committed icons from one drawing: a V that sends out a signal.
import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../chromium';
import { runScript } from '../runScript';

const BLUE = '#1B4F8A';
const YELLOW = '#FFCD3C';

function drawMark(scale: number, signalColor = YELLOW): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -51)" fill="none"
      stroke-linecap="round" stroke-linejoin="round">
    <path d="M29 48 L50 81 L71 48" stroke="#FFFFFF" stroke-width="10"/>
    <circle cx="50" cy="48" r="5.5" fill="${signalColor}"/>
    <path d="M39 36.5 A16 16 0 0 1 61 36.5 M30.5 27.5 A28.3 28.3 0 0 1 69.5 27.5"
      stroke="${signalColor}" stroke-width="6"/>
  </g>`;
}

const ROUND_ICON = `<circle cx="50" cy="50" r="50" fill="${BLUE}"/>${drawMark(0.85)}`;
const IMAGES = [
  {
    name: 'icon',
    size: 1024,
    svg: `<rect width="100" height="100" fill="${BLUE}"/>${drawMark(0.95)}`,
  },
  // Android masks the outer third of an adaptive icon.
  { name: 'adaptive-icon', size: 1024, svg: drawMark(0.62) },
  { name: 'splash-icon', size: 1024, svg: ROUND_ICON },
  { name: 'notification-icon', size: 96, svg: drawMark(1.3, '#FFFFFF') },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, svg } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${svg}</svg>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

runScript(generateIcons);
