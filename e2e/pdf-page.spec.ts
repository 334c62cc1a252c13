import { expect, test } from '@playwright/test';
import { pdfFile } from '../server/test/support/files';

// Bundling the app builds this page. Android's WebView is Chromium, so it runs here as it is shipped.
const ANDROID_PAGE = new URL('../mobile/pdf-viewer/dist/pdf-viewer.html', import.meta.url).href;

test("Android's PDF page draws Japanese text from a file, with no network", async ({ page, context }) => {
  await context.setOffline(true);
  await page.addInitScript((data) => {
    const post = (command: object) =>
      document.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(command) }));
    const postMessage = (status: string) =>
      status === 'ready' && [{ type: 'part', data }, { type: 'show' }].forEach(post);
    Object.assign(window, { ReactNativeWebView: { postMessage } });
  }, pdfFile('乗務割').toString('base64'));
  await page.goto(ANDROID_PAGE);

  const canvas = page.locator('canvas');
  await expect(canvas).toHaveText('乗務割');
  const hasInk = ({ width, height }: HTMLCanvasElement) =>
    document
      .querySelector('canvas')!
      .getContext('2d')!
      .getImageData(0, 0, width, height)
      .data.some((value) => value < 128);
  expect(await canvas.evaluate(hasInk)).toBe(true);
});
