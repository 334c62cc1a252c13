// Draws every PNG here from mark.svg. Run it with `node mobile/assets/render.mjs`, and CHROME_PATH set to a browser.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';

const INK = '#0E1113';
const LIME = '#A8E05F';

/** `share` is the mark's part of the width. Android may mask all of an adaptive icon but a circle of 61%. */
const PICTURES = {
  icon: { size: 1024, share: 0.62, color: LIME, ground: `background: ${INK}` },
  disc: { size: 512, share: 0.62, color: LIME, ground: `background: ${INK}; border-radius: 50%` },
  mark: { size: 384, share: 1, color: LIME, ground: '' },
  'adaptive-icon': { size: 1024, share: 0.42, color: LIME, ground: '' },
  'notification-icon': { size: 96, share: 0.92, color: 'white', ground: '' },
};

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));
const mark = readFileSync(beside('mark.svg'), 'utf8');

const browser = await chromium.launch({ executablePath: process.env.CHROME_PATH });
for (const [name, { size, share, color, ground }] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>svg { width: ${share * 100}% }</style>
    <div style="position: fixed; inset: 0; display: grid; place-items: center; color: ${color}; ${ground}">${mark}</div>`);
  await page.screenshot({ path: beside(`${name}.png`), omitBackground: true });
}
await browser.close();
