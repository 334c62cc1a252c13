import type { DayInput } from '@crewsched/core';
import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import {
  NOW,
  PASSWORD,
  button,
  doubleTextSize,
  expect,
  expectAccessible,
  expectNothingCutOff,
  flyingDay,
  jst,
  leg,
  losAngelesTrip,
  mixedDays,
  ok,
  test,
} from './support';
import { approveWith, goOffline, storedText } from './support/steps';

const LIMITS = [
  { measure: 'FLIGHT', days: 28, maxMin: 100 * 60 },
  { measure: 'FLIGHT', months: 3, maxMin: 270 * 60 },
  { measure: 'DUTY', days: 7, maxMin: 60 * 60 },
];
const WINTER = { from: '2026-08-01', to: '2027-02-28' };
const WARNING = 'rgb(138, 82, 0)';
const RED = 'rgb(192, 38, 45)';

/** Each trip is 22:00 of flight time, and a day to Sapporo 3:10. */
const roster = (trips: string[], others: DayInput[] = []) =>
  [...trips.flatMap(losAngelesTrip), ...others].sort((a, b) => a.date.localeCompare(b.date));
const FOUR_TRIPS = ['2027-01-20', '2027-01-27', '2027-02-03', '2027-02-12'];
const flightPlot = (page: Page) => page.getByTestId('hours-FLIGHT');
const flightPeak = (page: Page) => flightPlot(page).getByTestId('peak');

test('two modest months hide 28 days over the maximum, and the totals lead to them', async ({
  page,
  launch,
  desk,
  server,
}) => {
  await ok(server.office.put('/hour-limits', LIMITS));
  const days = ['2027-01-24', '2027-01-25', '2027-02-09', '2027-02-10'].map((date) => flyingDay(date));
  await desk.send(roster(FOUR_TRIPS, days), WINTER);
  await launch();
  await button(page, 'Calendar').click();
  await expect(page.getByTestId('total-flightTime')).toContainText('50:20');
  await page.getByTestId('totals').click();

  await expect(flightPeak(page)).toHaveText('100:40of 100:00, highest on 14 Feb');
  await expect(flightPeak(page).getByText('100:40')).toHaveCSS('color', RED);
  await expect(flightPlot(page)).toContainText(/Over the limit.*28 days to today72:20$/);
  await flightPlot(page)
    .getByTestId('bars')
    .click({ position: { x: 1, y: 50 } });
  await expect(flightPlot(page)).toContainText('29 Dec 2026 – 25 Jan 202728:20');
  await expectAccessible(page);

  await button(page, '3 months').click();
  await expect(flightPlot(page)).toContainText('Dec 2026 – Feb 2027100:40');
  await expect(page.getByText('Not published, so not counted: 1 Jun 2026 – 31 Jul 2026')).toBeVisible();
  await button(page, 'Flight time in the 28 days to 14 Feb: 100:40 of 100:00').click();
  await expect(button(page, '28 days')).toHaveAttribute('aria-pressed', 'true');

  await ok(server.office.put('/hour-limits', [{ ...LIMITS[0], maxMin: 110 * 60 }]));
  await page.clock.fastForward(10_000);
  await expect(flightPeak(page).getByText('100:40')).toHaveCSS('color', WARNING, { timeout: 20_000 });
});

test('with no limits there are three windows and no maximum, and a window that lacks dates says so', async ({
  page,
  launch,
  desk,
}) => {
  await desk.send(roster(['2027-02-12']), { from: '2027-02-01', to: '2027-02-20' });
  await launch('/hours?month=nonsense');
  await expect(page.getByRole('group', { name: 'Period' })).toHaveText('28 days3 months12 months');
  await expect(flightPeak(page)).toHaveText('At least22:00highest on 14 Feb');
  await expect(page.getByText('Not published, so not counted: 29 Dec 2026 – 31 Jan 2027, 21 – 28 Feb')).toBeVisible();
  await expect(page.getByText('Your company has given no maximum.')).toBeVisible();
  await button(page, 'Next month').click();
  await expect(page.getByText('Your roster runs through 20 Feb 2027.')).toBeVisible();
  await expect(page.getByTestId('statement')).toHaveCount(0);
});

test('the statement and its file add up to the totals, with actual times where they are known', async ({
  page,
  launch,
  desk,
  server,
}) => {
  const deadhead = leg('2027-02-04', '10:00', { flightNo: '6E123', deadhead: true });
  const standby = leg('2027-02-05', '06:00', { jobCode: 'HSB', flightNo: null, arrAirport: 'HND' });
  await desk.send(
    [
      flyingDay('2027-02-02'),
      flyingDay('2027-02-03'),
      flyingDay('2027-02-04', '10:00', { dutyCode: '=1+1,"A"', jobs: [deadhead] }),
      { date: '2027-02-05', dutyCode: 'SBY', jobs: [standby] },
    ],
    WINTER,
  );
  const status = (id: string, news: object) => ok(server.office.put(`/flights/${id}/status`, { asOf: NOW, ...news }));
  const late = { atdUtc: jst('2027-02-02', '13:00'), ataUtc: jst('2027-02-02', '15:02'), divertedTo: 'NRT' };
  await status('CS058-20270202-CTS', late);
  await status('CS053-20270203-HND', { atdUtc: jst('2027-02-03', '10:30') });
  await status('CS058-20270203-CTS', { cancelled: true });
  await launch();
  await button(page, 'Calendar').click();
  await expect(page.getByTestId('totals')).toContainText('5:12Flight time18:37Duty time3Landings');
  await page.getByTestId('totals').click();

  await expect(page.getByTestId('statement')).toContainText('5:12Flight18:37Duty1:35Deadhead1:35Standby');
  await expect(page.getByTestId(/^entry-/)).toHaveText([
    'Tue 2DOM · Duty 6:02, to the actual arrival',
    'CS053 HND → CTSPlanned1:35',
    'CS058 CTS → NRTActual2:02',
    'Wed 3DOM · Duty 5:30',
    'CS053 HND → CTSPlanned1:35',
    'CS058 CTS → HNDCancelled0:00',
    'Thu 4=1+1,"A" · Duty 5:30',
    '6E123 HND → CTSDeadhead · Planned1:35',
    'Fri 5SBY · Duty 1:35',
    'HSB HNDStandby1:35',
  ]);

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);
  expect(download.suggestedFilename()).toBe('hours-2027-02.csv');
  const rows = parse(readFileSync(await download.path()), { bom: true }).map((cells) => cells.join('|'));
  expect([rows.length, rows[0], rows[3], rows[8], rows[11]]).toEqual([
    12,
    'Date (JST)|Duty code|Kind|Flight or job|From|To|Start (UTC)|End (UTC)|Times|Flight time|Duty time|Deadhead time|Standby time',
    '2027-02-02|DOM|Flight|CS058|CTS|NRT|2027-02-02 04:00|2027-02-02 06:02|Actual|2:02|||',
    `2027-02-04|'=1+1,"A"|Deadhead|'6E123|HND|CTS|2027-02-04 01:00|2027-02-04 02:35|Planned|||1:35|`,
    'Total|||||||||5:12|18:37|1:35|1:35',
  ]);
});

test('a change that takes a window to 90% says so, before and after', async ({ page, launch, desk, server }) => {
  await ok(server.office.put('/hour-limits', LIMITS));
  await desk.send(roster(FOUR_TRIPS), WINTER);
  const { changeId } = await desk.send([flyingDay('2027-02-10')]);
  await launch(`/changes/${changeId}`);
  await expect(
    page
      .getByTestId('impact')
      .getByText("Flight time in the 28 days to 14 Feb: 88:00 → 91:10, of your company's maximum of 100:00"),
  ).toBeInViewport();
  await expect(page.getByTestId('impact')).not.toContainText(/3 months|legal/i);
  await approveWith(page, PASSWORD);
  await expect.poll(async () => (await desk.change(changeId)).status).toBe('APPROVED');
  await launch('/hours');
  await expect(flightPlot(page)).toContainText('Near the limit91:10of 100:00');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('offline, the past twelve months are counted though never looked at, and older ones are named', async ({
    page,
    launch,
    desk,
    server,
  }) => {
    await ok(server.office.put('/hour-limits', [{ measure: 'FLIGHT', months: 12, maxMin: 600 * 60 }]));
    await desk.send(mixedDays('2025-06-01', '2026-02-28'));
    await desk.send(mixedDays('2026-03-01', '2027-02-28'));
    const { date } = mixedDays('2027-02-10', '2027-02-20').find(({ jobs }) => jobs.length === 0)!;
    const { changeId } = await desk.send([flyingDay(date)]);
    await launch();
    await expect.poll(() => storedText(page)).toContain('/sync');
    await goOffline(page);

    await launch('/hours');
    // 73 rounds of five days, each with five legs of 1:35.
    await expect(flightPlot(page)).toContainText('Mar 2026 – Feb 2027577:55');
    await expect(page.getByText('Not on this phone, so not counted: 1 Sep 2025 – 31 Jan 2026.')).toBeVisible();
    await launch(`/changes/${changeId}`);
    await expect(page.getByTestId('impact')).toContainText('12 months to Feb 2027: 577:55 → 581:05');
  });
});

test.describe(() => {
  test.use({ locale: 'ja-JP', colorScheme: 'dark', viewport: { width: 320, height: 568 } });

  test('nothing is cut off in Japanese, on a small phone with large text', async ({ page, launch, desk, server }) => {
    await ok(server.office.put('/hour-limits', LIMITS));
    await desk.send(roster(FOUR_TRIPS, [flyingDay('2027-02-10')]), WINTER);
    await doubleTextSize(page);
    await launch('/hours');
    await expect(flightPeak(page)).toHaveText('91:10上限 100:00・2月14日に最大');
    await expectNothingCutOff(page);
    await expectAccessible(page);
  });
});
