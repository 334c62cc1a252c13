import type { Page } from '@playwright/test';
import {
  button,
  doubleTextSize,
  expect,
  expectAccessible,
  expectNothingCutOff,
  fontsLoaded,
  jst,
  ok,
  test,
} from './support';
import { aug, august, beInAugust } from './support/august';
import { socketReady } from './support/messaging';
import { returnAfter, setClocks } from './support/steps';

const at = (time: string) => jst(aug(23), time);
const card = (page: Page) => page.getByTestId(`day-${aug(23)}`);
const panel = (page: Page) => page.getByTestId('next-report');

const FLIGHTS = { CS011: 'CS011-20270823-HND', CS014: 'CS014-20270823-ITM' };

const tell = (server, flight: keyof typeof FLIGHTS, asOf: string, news: object) =>
  ok(server.office.put(`/flights/${FLIGHTS[flight]}/status`, { asOf: at(asOf), ...news }));

test.describe('at 04:30, with a report at 05:30', () => {
  test.beforeEach(async ({ page, server, desk, launch }) => {
    await beInAugust(page, server, desk, 23, '04:30');
    await Promise.all([socketReady(page), launch()]);
  });

  test('a delay arrives live, ages, and leaves the report standing', async ({ page, server }) => {
    await tell(server, 'CS011', '04:25', { etdUtc: at('07:00') });
    const news = 'Estimated departure 07:00 · 30 min late · as of 5 min agoYour report 05:30 stands.';
    await expect(card(page)).toContainText(`06:30 HND1h0507:35 ITMFLT${news}`);
    await expect(panel(page)).toHaveText(`Next report · in 1 h05:30today, Mon 23 Aug, JSTHaneda (HND)CS011 · ${news}`);
    await expect(page.getByTestId('badge-changes')).toBeHidden();
    await expect(page.getByText(/Updated|Staff updated/)).toHaveCount(0);

    await returnAfter(page, server, 130);
    await expect(panel(page)).toHaveText(
      'On duty · CS011 departs (estimated) · in 20 min07:00today, Mon 23 Aug, JSTTokyo → OsakaScheduled 06:30 · 30 min late · as of 2 h 15 min ago',
    );
    await returnAfter(page, server, 30);
    await expect(panel(page)).toContainText('CS011 arrives (scheduled)07:35');
    await returnAfter(page, server, 60);
    await tell(server, 'CS011', '08:10', { atdUtc: at('07:02'), ataUtc: at('08:05') });
    await expect(card(page)).toContainText('Arrived 08:05 · 30 min late · Departed 07:02 · as of just now');
    await expect(panel(page)).toContainText('CS014 departs');
  });

  test('no report is said to stand while staff ask for another', async ({ page, server, desk }) => {
    const [morning, night] = august().filter(({ date }) => date === aug(23));
    await desk.send([{ ...morning, reportUtc: at('05:00') }, night]);
    await tell(server, 'CS011', '04:25', { etdUtc: at('07:00') });
    for (const part of [card(page), panel(page)]) {
      await expect(part).toContainText('Flight status never moves your report. See the pending change.');
      await expect(part).not.toContainText('stands');
    }
  });

  test('a cancellation does not read as a day off', async ({ page, server }) => {
    await tell(server, 'CS014', '04:30', { cancelled: true });
    await expect(panel(page)).toContainText(/05:30today.*CS014 · Cancelled · as of just nowYour report 05:30 stands\./);
    await expect(card(page).getByText('08:15')).toHaveCSS('text-decoration-line', 'line-through');
    await returnAfter(page, server, 200);
    await expect(panel(page)).toContainText(
      /^On duty · CS014 cancelled08:15.*Your duty stands until staff change it\./,
    );
    await button(page, 'Calendar').click();
    await expect(page.getByTestId(`cell-${aug(23)}`)).toHaveAccessibleName(/CS014.*Cancelled/);
  });

  test('a diversion names where the flight goes, on that clock', async ({ page, server }) => {
    await returnAfter(page, server, 150);
    await tell(server, 'CS011', '07:00', { atdUtc: at('06:30'), divertedTo: 'TPE', etaUtc: at('09:40') });
    await expect(card(page)).toContainText('Diverted to TPE (Taipei) · Estimated arrival 09:40');
    await expect(panel(page)).toContainText(
      /Now 06:00 in Taipei09:40.*08:40 today, Mon 23 Aug, in TaipeiTokyo → Taipei/,
    );
    await returnAfter(page, server, 165);
    await expect(panel(page)).toContainText(/Release.*Now 08:45 in Taipei.*CS011 · Diverted to TPE/);
  });
});

for (const [locale, colorScheme, width, isLarge] of [
  ['en-US', 'light', 390, false],
  ['en-US', 'dark', 320, true],
  ['ja-JP', 'dark', 320, false],
  ['ja-JP', 'light', 390, true],
] as const) {
  test.describe(() => {
    test.use({ locale, colorScheme, viewport: { width, height: 844 } });

    test(`stays, news and the calendar are accessible and whole: ${locale}, ${colorScheme}, ${width} px${isLarge ? ', 200% text' : ''}`, async ({
      page,
      server,
      desk,
      launch,
    }) => {
      async function check(testId: string) {
        await expect(page.getByTestId(testId).first()).toBeVisible();
        await fontsLoaded(page);
        await expectNothingCutOff(page);
        await expectAccessible(page);
      }
      await beInAugust(page, server, desk, 5, '20:00');
      if (isLarge) await doubleTextSize(page);
      await launch();
      await check(`stay-${aug(3)}`);
      await setClocks(page, server, at('04:30'));
      await tell(server, 'CS011', '04:25', { etdUtc: at('07:00') });
      await tell(server, 'CS014', '04:25', { cancelled: true });
      await page.reload();
      await check('flight-news');
      await page.getByRole('button', { name: /^(Calendar|月表示)$/ }).click();
      await check('totals');
    });
  });
}
