import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** No WCAG A or AA finding from axe, and no control under 44 px. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const findings = await page.evaluate(async () => {
    const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
    const { violations } = await (window as any).axe.run({ runOnly: tags, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }: any) =>
      nodes.map((node: any) => `${id}: ${node.failureSummary} ${node.html}`),
    );
  });
  expect(findings).toEqual([]);

  const small = await page.evaluate(() =>
    [...document.querySelectorAll('button, input, textarea, [role=button], [role=tab], [role=link]')]
      .filter((control) => !control.closest('[aria-hidden=true]') && control.checkVisibility())
      // As in WCAG, a link inside a sentence is exempt.
      .filter((control) => getComputedStyle(control).display !== 'inline')
      .filter(
        (control) => Math.min(control.getBoundingClientRect().width, control.getBoundingClientRect().height) < 43.5,
      )
      .map((control) => control.outerHTML),
  );
  expect(small).toEqual([]);
}

/** No text runs past the screen's sides or its own box, and none ends in an ellipsis. */
export async function expectNothingCutOff(page: Page) {
  const cutOff = () =>
    page.evaluate(() =>
      [...document.querySelectorAll<HTMLElement>('[dir=auto]')]
        .filter((text) => text.textContent && text.checkVisibility() && !text.closest('[aria-hidden=true]'))
        .filter((text) => {
          const { left, right } = text.getBoundingClientRect();
          const parent = text.parentElement!.getBoundingClientRect();
          return (
            left < Math.max(0, parent.left) - 1 ||
            right > Math.min(innerWidth, parent.right) + 1 ||
            text.scrollWidth > text.clientWidth + 1
          );
        })
        .map((text) => text.textContent),
    );
  await expect.poll(cutOff).toEqual([]);
}

/** As the browser's or the phone's largest text setting. Call it before launching. */
export async function doubleTextSize(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

export const fontsLoaded = (page: Page) => page.evaluate(() => document.fonts.ready.then(() => undefined));
