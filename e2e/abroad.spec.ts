import type { Page } from '@playwright/test';
import { button, dayOff, dutyOn, expect, flyingDay, jst, mixedDays, test } from './support';
import { aug, august, beInAugust } from './support/august';
import { goOffline, returnAfter, storedText } from './support/steps';

const row = (page: Page, day: number) => page.getByTestId(`day-${aug(day)}`);
const cell = (page: Page, day: number) => page.getByTestId(`cell-${aug(day)}`);
const panel = (page: Page) => page.getByTestId('next-report');

test.describe('on Thursday at 07:00 in New York', () => {
  test.beforeEach(async ({ page, server, desk, launch }) => {
    await beInAugust(page, server, desk, 5, '20:00');
    await launch();
  });

  test('the panel counts down to the pick-up, and gives local times in every zone mode', async ({ page }) => {
    const local = '10:40 today, Thu 5 Aug, in New York';
    await expect(panel(page)).toHaveText(
      `Pick-up · in 3 h 40 minNow 07:00 in New York23:40Thu 5 Aug, JST${local}Midtown Crew Hotel · Then report Fri 6 Aug, 00:55 JST at JFK`,
    );
    await button(page, 'UTC').click();
    await expect(panel(page)).toContainText(`14:40Thu 5 Aug, UTC${local}`);
    await button(page, 'LCL').click();
    await expect(panel(page)).toContainText(
      '10:40today, Thu 5 Aug, New YorkMidtown Crew Hotel · Then report 11:55 at JFK',
    );
  });

  test("in LCL, Thursday's row and cell give the pick-up, and Friday's card names Thursday", async ({ page }) => {
    await button(page, 'LCL').click();
    await expect(row(page, 5)).toContainText('Pick-up 10:40, report 11:55 (duty of Fri 6)');
    await expect(row(page, 6)).toContainText(
      'Starts today, Thu 5, in New YorkPick-up 10:40 −1Report 11:55 −1CS005 New York → Tokyo13:25 −1 JFK14h1016:35 HND',
    );
    await expect(row(page, 6)).not.toContainText('HND time');
    await button(page, 'Calendar').click();
    await expect(cell(page, 5)).toHaveText('5Pick-up 10:40');
    await expect(cell(page, 6)).toHaveText('6INT home 17:05');
    await cell(page, 5).click();
    await expect(page.getByRole('dialog')).toContainText(/Midtown Crew Hotel.*CS005/s);
  });

  test('a pending change marks the stay, and the local date on which its duty begins', async ({ page, desk }) => {
    await button(page, 'LCL').click();
    const home = august().find(({ date }) => date === aug(6));
    await desk.send([{ ...home, pickupUtc: jst(aug(5), '22:10') }]);
    await expect(row(page, 5)).toContainText(/A pending change may alter this stay.*Change pending.*09:10/);
    await expect(row(page, 5)).not.toContainText('left');
    await expect(row(page, 4)).not.toContainText('Change pending');

    await page.goto(`/?date=${aug(16)}`);
    await desk.send([dutyOn(aug(18), 'INT, report 03:00, CS009 JFK 04:30 HND 18:40')]);
    await expect(row(page, 17)).toContainText(/OFFChange pending.*14:00/s);
  });

  test('a tap on the panel opens the duty in either view', async ({ page }) => {
    await page.goto(`/?date=${aug(20)}`);
    await panel(page).getByText('23:40').click();
    await expect(row(page, 6)).toBeInViewport({ ratio: 1 });
    await button(page, 'Calendar').click();
    await panel(page).getByText('23:40').click();
    await expect(page.getByRole('dialog')).toContainText('CS005');
  });

  test.describe(() => {
    test.use({ serviceWorkers: 'allow' });

    test('the stay is in view offline, with its free time and a hotel to call', async ({ page }) => {
      await expect.poll(() => storedText(page)).toContain('Midtown');
      await goOffline(page);
      await page.reload();
      const stay = page.getByTestId(`stay-${aug(3)}`);
      await expect(stay).toBeInViewport({ ratio: 1 });
      await expect(stay).toContainText(
        /^Stay in New York JFK47 h freeTue 3, 11:40 to pick-up Thu 5, 10:40 local time3 h \d+ min leftMidtown Crew Hotel/,
      );
      const devtools = await page.context().newCDPSession(page);
      await devtools.send('Page.enable');
      const dialled = new Promise((done) => devtools.once('Page.frameRequestedNavigation', ({ url }) => done(url)));
      await button(stay, 'Call Midtown Crew Hotel').dispatchEvent('click');
      expect(await dialled).toBe('tel:+12125550142');
    });
  });
});

test('on Wednesday at 20:00 in New York, Today is the 4th in LCL and the 5th in JST', async ({
  page,
  server,
  desk,
  launch,
}) => {
  await beInAugust(page, server, desk, 5, '09:00');
  await launch();
  await expect(row(page, 5)).toContainText('Today');
  await button(page, 'LCL').click();
  await button(page, 'Today').click();
  await expect(row(page, 4)).toContainText(/Midtown.*Wed 4Today/);
  await expect(row(page, 4)).toBeInViewport({ ratio: 1 });
  await expect(row(page, 5)).not.toContainText('Today');
  await expect(panel(page)).toContainText('10:40tomorrow, Thu 5 Aug, New York');
  await returnAfter(page, server, 5 * 60);
  await expect(row(page, 5)).toContainText(/Midtown.*Thu 5Today/);
});

test('just after midnight in Sydney, Sunday gives the report of the duty under Saturday', async ({
  page,
  server,
  desk,
  launch,
}) => {
  await beInAugust(page, server, desk, 14, '23:10');
  await launch();
  await expect(panel(page)).toContainText('Now 00:10 in Sydney23:30Sat 14 Aug, JST00:30 today, Sun 15 Aug, in Sydney');
  await button(page, 'LCL').click();
  await button(page, 'Today').click();
  await expect(row(page, 14)).toContainText('Starts today, Sun 15, in SydneyReport 00:30 +1');
  await expect(row(page, 14)).toBeInViewport({ ratio: 1 });
  await expect(row(page, 15)).toContainText(/Today.*Report 00:30\s\(duty of Sat 14\)/);
  await button(page, 'Calendar').click();
  await expect(cell(page, 15)).toHaveText('15Report 00:30 home 11:10');
  await expect(cell(page, 15)).toHaveAccessibleName(/Today/);
  await returnAfter(page, server, 60);
  await expect(panel(page)).toContainText('On duty · CS880 departs · in 50 minNow 01:1002:00today, Sun 15 Aug, Sydney');
});

test('cells give the destination, the homecoming, a second duty and a long code', async ({
  page,
  server,
  desk,
  launch,
}) => {
  await beInAugust(page, server, desk, 1, '09:00');
  await page.setViewportSize({ width: 320, height: 700 });
  await launch();
  await button(page, 'Calendar').click();
  const expected = {
    3: 'INT 09:20 JFK',
    4: 'JFK',
    21: 'HOME-SBY2 12:00',
    23: 'DOM 05:30 BKK ×2',
    25: 'INT 21:35 →HND',
    26: 'home 06:35',
  };
  for (const [day, text] of Object.entries(expected)) await expect(cell(page, Number(day))).toHaveText(day + text);
  expect(await cell(page, 21).evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);

  await expect(cell(page, 28).getByTestId('no-duty')).toBeVisible();
  await expect(cell(page, 28)).toHaveAccessibleName(/No duty/);
  await expect(cell(page, 30).getByTestId('no-duty')).toHaveCount(0);
  await expect(cell(page, 30)).toHaveAccessibleName(/Not published yet/);
  await expect(page.getByText('Not published yet: 30 – 31 Aug')).toBeVisible();
});

test('a day off takes one slim row', async ({ page, desk, launch }) => {
  await desk.send([dayOff('2027-02-08'), flyingDay('2027-02-09')]);
  await launch();
  await expect(page.getByTestId('day-2027-02-08')).toHaveCSS('height', '44px');
});

test('a month that is not published says so, and has no totals or export', async ({ page, desk, launch }) => {
  await desk.send(mixedDays('2027-02-01', '2027-02-28'));
  await launch();
  await page.getByTestId('month-in-view').click();
  await button(page, 'Mar 2027').click();
  await expect(page.getByTestId('month-in-view')).toHaveText('Mar 2027');
  await expect(page.getByTestId('day-2027-02-28')).toBeAttached();
  await expect(page.getByText('Not published yet', { exact: true })).toBeInViewport();
  await expect(page.getByTestId('day-2027-02-28')).not.toBeInViewport({ ratio: 0.1 });

  async function expectNoFigures(scope) {
    await expect(scope.getByText('Not published yet', { exact: true })).toBeVisible();
    await expect(scope.getByTestId('totals')).toHaveCount(0);
    await expect(button(scope, 'Export month (.ics)')).toHaveCount(0);
  }
  await page.getByTestId('month-in-view').click();
  await expectNoFigures(page.getByRole('dialog'));
  await button(page, 'Close').click();
  await button(page, 'Calendar').click();
  await expectNoFigures(page);
});
