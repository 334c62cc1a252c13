import type { Page } from '@playwright/test';
import { button, expect, test } from './support';

const GROUNDS = { light: 'rgb(247, 248, 244)', dark: 'rgb(14, 17, 19)' };

async function expectGround(page: Page, scheme: keyof typeof GROUNDS) {
  await expect(page.getByRole('main')).toHaveCSS('background-color', GROUNDS[scheme]);
  await expect(page.locator('body')).toHaveCSS('background-color', GROUNDS[scheme]);
}

for (const [choice, chosen, ofPhone] of [
  ['Dark', 'dark', 'light'],
  ['Light', 'light', 'dark'],
] as const) {
  test(`${choice} holds on a ${ofPhone} phone, over a restart, until the phone is followed again`, async ({
    page,
    launch,
  }) => {
    await page.emulateMedia({ colorScheme: ofPhone });
    await launch('/settings');
    await expectGround(page, ofPhone);
    await button(page, choice).click();
    await expectGround(page, chosen);

    await launch('/notices');
    await expectGround(page, chosen);
    await button(page, 'Search notices').click();
    await expect(page.getByLabel('From date')).toHaveCSS('color-scheme', chosen);

    await launch('/settings');
    await button(page, 'Match phone').click();
    await expectGround(page, ofPhone);
    await page.emulateMedia({ colorScheme: chosen });
    await expectGround(page, chosen);
  });
}
