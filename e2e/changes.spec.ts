import { datesIn } from '@crewsched/core';
import type { Page } from '@playwright/test';
import {
  FEBRUARY,
  button,
  dayOff,
  dutyOn,
  expect,
  expectAccessible,
  expectNothingCutOff,
  feb,
  february,
  flyingDay,
  flyingMonth,
  jst,
  leg,
  ok,
  test,
} from './support';
import { setClocks } from './support/steps';

test.beforeEach(({ desk }) => desk.send(february(), FEBRUARY));

test('Change Detail says what changes, and marks the exact fields in two columns at 320 px', async ({
  page,
  launch,
  desk,
}) => {
  const [, back] = flyingDay(feb(10)).jobs;
  const earlier = flyingDay(feb(10), '10:00', {
    reportUtc: jst(feb(10), '07:30'),
    jobs: [leg(feb(10), '08:30', { flightNo: 'CS051' }), back],
  });
  const { changeId } = await desk.send([earlier, flyingDay(feb(11))], {
    desk: 'Crew Scheduling',
    reason: 'Snow at CTS',
    respondBy: jst(feb(9), '18:00'),
  });
  await page.setViewportSize({ width: 320, height: 640 });
  await launch(`/changes/${changeId}`);

  await expect(page.getByTestId('impact')).toContainText(
    /Day off lost on Thu 11.*Report 1 h 30 min earlier on Wed 10.*Shorter rest before Wed 10:\s+18 h 30 min → 17 h.*Flight time 3:10 → 6:20/s,
  );
  await expect(page.getByTestId('lead').getByText('Thu 11:', { exact: true })).toHaveCSS('white-space', 'nowrap');
  await expect(page.getByTestId('standing')).toHaveText('Pending·answer in 29 h');
  await expect(page.getByText('Answer by Tue 9 Feb, 18:00 JST')).toBeVisible();
  await expect(page.getByTestId('reason')).toHaveText('13:00 JST Snow at CTS · Sato · Crew Scheduling');

  const [backButton, zone] = await Promise.all(['Back', 'JST'].map((name) => button(page, name).boundingBox()));
  expect(zone.y, 'the header is one row').toBe(backButton.y);

  const changed = page.getByTestId('job-changed');
  await expect(changed.getByTestId('before-value')).toHaveText(['CS053', '10:00', '11:35']);
  await expect(changed.getByTestId('after-value')).toHaveText(['CS051', '08:30', '10:05']);
  await expect(changed).toContainText('Changed');
  await expect(page.getByTestId('job-same').getByTestId(/-value$/)).toHaveCount(0);
  await expect(page.getByTestId('job-added')).toHaveText([/Added/, /Added/]);
  const [left, right] = await Promise.all([0, 1].map((side) => changed.locator('> div').nth(side).boundingBox()));
  expect([right.y, right.height]).toEqual([left.y, left.height]);
  expect(right.x).toBeGreaterThan(left.x + left.width);

  await button(page, 'UTC').click();
  await expect(changed.getByTestId('after-value')).toHaveText(['CS051', /23:30\s−1/, '01:05']);
  await expect(page.getByText('Answer by Tue 9 Feb, 09:00 UTC')).toBeVisible();
  await button(changed, 'FLT').first().click();
  await expect(page.getByRole('dialog')).toContainText('A flight that you operate.');
  await button(page, 'Close').click();
  await changed.getByText('CS051').click();
  await expect(page.getByText('is not on your approved roster')).toBeVisible();
});

test('removed and moved jobs are named, and so are aircraft, deadhead, passport and meal', async ({
  page,
  launch,
  desk,
}) => {
  const late = (date, time, fields = {}) => ({
    date,
    dutyCode: 'DOM',
    jobs: [leg(date, time, { flightNo: 'CS106', ...fields })],
  });
  await desk.approve((await desk.send([late(feb(20), '23:30')])).changeId);
  const kept = leg(feb(10), '10:00', { aircraftType: 'A350', deadhead: true });
  await desk.send([flyingDay(feb(10), '10:00', { jobs: [kept], passportRequired: true, mealProvided: true })]);
  const moved = await desk.send([late(feb(21), '00:40')], { from: feb(20) });

  await launch(`/changes/${moved.changeId}`);
  await expect(page.getByTestId('job-moved')).toHaveText([/Moved to Sun 21 Feb/, /Moved from Sat 20 Feb/]);
  await button(page, 'Back').click();
  await page
    .getByTestId(/^change-/)
    .first()
    .click();
  await expect(page.getByTestId('job-removed')).toContainText('Removed');
  await expect(page.getByTestId('after-value')).toHaveText([
    'Aircraft A350',
    'Deadhead',
    'Passport needed',
    'Meal provided',
  ]);
});

test('unchanged days fold away, and a long change is stepped through', async ({ page, launch, desk }) => {
  const flying = [16, 17, 22, 27, 28];
  const days = datesIn({ from: feb(16), to: feb(28) }).map((date) =>
    flying.includes(Number(date.slice(8))) ? flyingDay(date) : dayOff(date),
  );
  await launch(`/changes/${(await desk.send(days)).changeId}`);
  for (const [step, day] of flying.entries()) {
    await button(page, 'Next difference').click();
    await expect(page.getByText(`Difference ${step + 1} of 5`)).toBeVisible();
    await expect(page.getByTestId(`compare-${feb(day)}`)).toBeInViewport({ ratio: 0.9 });
  }
  await expect(page.getByTestId(`compare-${feb(19)}`)).toHaveCount(0);
  await page.getByText('4 unchanged days · 18 – 21 Feb').click();
  await expect(page.getByTestId(`compare-${feb(19)}`)).toBeVisible();
});

test('the list puts the most urgent first, keeps overdue ones, and then gives history', async ({
  page,
  launch,
  desk,
}) => {
  await desk.approve((await desk.send([flyingDay(feb(25))])).changeId);
  await desk.send([flyingDay(feb(22))], { respondBy: jst(feb(8), '09:00') });
  await desk.send([flyingDay(feb(10), '08:30')]);
  await desk.send([flyingDay(feb(18))]);
  await launch();
  await expect(page.getByTestId('badge-header')).toHaveAccessibleName('3 changes');
  await expect(page.getByTestId('badge-changes')).toHaveText('3');
  await page.getByTestId('badge-header').click();
  await expect(page.getByTestId(/^change-/)).toHaveText([
    /^22 FebUnread.*Pending·OverdueDay off lost.*Sato/,
    /^10 FebUnread.*Pending·answer in 42 h 30 minReport 1 h 30 min earlier/,
    /^18 FebUnread.*Pending/,
    /^25 Feb(?!Unread).*Approved·13:00 JST/,
  ]);
});

test('a change appears with no refresh, on a blank day too, and opens from the day', async ({ page, launch, desk }) => {
  await desk.send([dayOff('2027-03-01')], { to: '2027-03-31' });
  await launch('/?date=2027-03-01');
  await expect(page.getByTestId('blank-2027-03-02')).toContainText('No duty');
  await desk.send([flyingDay('2027-03-02')]);
  await expect(page.getByTestId('badge-changes')).toHaveText('1');
  await page.getByTestId('day-2027-03-02').getByText('Change pending · Duty added on Tue 2: report 09:00').click();
  await expect(page.getByTestId('impact')).toContainText('Duty added on Tue 2');
});

test('after a dropped socket the app catches up on what it missed', async ({ page, launch, desk }) => {
  let isBlocked = false;
  const lines = [];
  await page.routeWebSocket(
    /socket/,
    (socket) => void (isBlocked ? socket.close() : lines.push([socket, socket.connectToServer()])),
  );
  await launch();
  await expect(page.getByTestId('day-2027-02-10')).toBeVisible();
  await expect.poll(() => lines.length).toBe(1);

  isBlocked = true;
  await page.route(/\/api\//, (route) => route.abort());
  for (const end of lines[0]) await end.close();
  await desk.send([flyingDay(feb(10), '08:30')]);
  await page.unrouteAll();
  isBlocked = false;
  await expect(page.getByTestId('badge-changes')).toHaveText('1');
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
});

test('a flight opens with the times of the column that was tapped', async ({ page, launch, desk }) => {
  await launch(`/changes/${(await desk.send([flyingDay(feb(10), '10:40')])).changeId}`);
  for (const [column, departs] of ['10:00', '10:40'].entries()) {
    await page.getByTestId('job-changed').getByText('CS053').nth(column).click();
    await expect(page).toHaveURL(new RegExp(`flights/.*side=${column ? 'after' : 'before'}`));
    await expect(
      page
        .getByText(/^\d\d:\d\d$/)
        .filter({ visible: true })
        .first(),
    ).toHaveText(departs);
    await button(page, 'Back').click();
  }
});

test('each changed day has two bars on one axis, in the chosen zone and in words', async ({ page, launch, desk }) => {
  const { changeId } = await desk.send([
    dutyOn(feb(10), 'DOM, HSB HND 05:00 HND 09:00, CS053 HND 10:00 CTS 11:35, CS060 CTS 13:00 HND 14:30 DH'),
    dutyOn(feb(10), 'TRN, SIM HND 21:00 HND 25:00'),
    flyingDay(feb(11), '15:00'),
  ]);
  await launch(`/changes/${changeId}`);
  const glance = page.getByTestId(`glance-${feb(10)}`);
  await expect(glance.getByTestId('axis')).toHaveText('JST0510152001+1');
  await expect(glance).toHaveAccessibleName(
    'Before: from 09:00 JST to 14:30 JST, CS053, CS058 Removed. After: from 05:00 JST to 14:30 JST, ' +
      'from 21:00 JST to 01:00 JST next day, HSB Added, CS053, CS060 Deadhead Added, SIM Added',
  );
  async function hoursOf(side: string, work: string) {
    const bar = glance.getByTestId(`bar-${side}`);
    const [track, block] = await Promise.all(
      [bar, bar.getByTestId(`block-${work}`).first()].map((part) => part.boundingBox()),
    );
    return [block.x, block.x + block.width].map((x) => (5 + (20 * (x - track.x)) / track.width).toFixed(1));
  }
  expect(await hoursOf('before', 'leg')).toEqual(['10.0', '11.6']);
  expect(await hoursOf('after', 'leg')).toEqual(['10.0', '11.6']);
  expect(await hoursOf('after', 'standby')).toEqual(['5.0', '9.0']);
  expect(await hoursOf('after', 'deadhead')).toEqual(['13.0', '14.5']);
  expect(await hoursOf('after', 'ground')).toEqual(['21.0', '25.0']);
  await expect(page.getByTestId(`glance-${feb(11)}`).getByTestId('bar-before')).toHaveText('OFF');

  await button(page, 'UTC').click();
  await expect(glance.getByTestId('axis')).toHaveText('UTC20−101061116');
});

const TWENTY_DAYS = flyingMonth('2027-02', '07:00').slice(8);

const topOf = async (page: Page, testId: string) => (await page.getByTestId(testId).boundingBox()).y;
const distanceTo = async (page: Page, day: number) =>
  (await topOf(page, `compare-${feb(day)}`)) - (await topOf(page, 'comparison'));

async function expectAtTop(page: Page, day: number) {
  await expect(page.getByText(`Difference ${day - 8} of 20`)).toBeVisible();
  await expect.poll(async () => Math.abs(await distanceTo(page, day))).toBeLessThan(4);
}

test.describe('a change of twenty days', () => {
  test.beforeEach(async ({ launch, desk }) => {
    await launch(`/changes/${(await desk.send(TWENTY_DAYS)).changeId}`);
  });

  test('shows its first difference, and steps to the first day and the second under an expanded summary', async ({
    page,
  }) => {
    await expect(page.getByTestId('after-value').first()).toBeInViewport({ ratio: 1 });
    await page.getByRole('button', { name: /^Show \d+ more$/ }).click();
    await expect(page.getByTestId('impact')).toContainText('Flight time');
    for (const day of [9, 10]) {
      await button(page, 'Next difference').click();
      await expectAtTop(page, day);
    }
    await button(page, 'Previous difference').dblclick();
    await expect(page.getByTestId('lead')).toBeInViewport();
    await button(page, 'Show fewer').click();
    await button(page, 'Next difference').dblclick();
    await expectAtTop(page, 10);
  });

  test('steps on from wherever it was scrolled to by hand', async ({ page }) => {
    const scrollBy = (px: number) =>
      page.getByTestId('comparison').evaluate((list, by) => void (list.scrollTop += by), px);
    await expect(async () => {
      await scrollBy(300);
      await expect(page.getByTestId(`compare-${feb(16)}`)).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [0] });
    await scrollBy((await distanceTo(page, 16)) + 60);
    await expect(page.getByText('Difference 8 of 20')).toBeVisible();
    await button(page, 'Next difference').click();
    await expectAtTop(page, 17);
  });

  test('has a month map that jumps to a day, even the last', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 844 });
    for (const day of [28, 19]) {
      await button(page, 'Month map').click();
      await expect(page.getByTestId(/^map-/)).toHaveCount(20);
      await expectAccessible(page);
      await expectNothingCutOff(page);
      await page.getByTestId(`map-${feb(day)}`).click();
      await expectAtTop(page, day);
    }
    await button(page, 'Previous difference').click();
    await expectAtTop(page, 18);
  });
});

test('on a small phone, the month map lands on its day past others that were never drawn', async ({
  page,
  launch,
  desk,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launch(`/changes/${(await desk.send(TWENTY_DAYS)).changeId}`);
  for (const day of [13, 24, 16]) {
    await button(page, 'Month map').click();
    await page.getByTestId(`map-${feb(day)}`).click();
    // The days around it are measured only after the jump.
    await page.waitForTimeout(500);
    await expectAtTop(page, day);
  }
});

test('of several tight limits on hours, the tightest shows and leaves the columns in view', async ({
  page,
  launch,
  desk,
  server,
}) => {
  await ok(
    server.office.put('/hour-limits', [
      { measure: 'FLIGHT', days: 1, maxMin: 200 },
      { measure: 'DUTY', days: 1, maxMin: 6 * 60 },
      { measure: 'FLIGHT', days: 28, maxMin: 33 * 60 },
      { measure: 'FLIGHT', months: 3, maxMin: 31 * 60 },
      { measure: 'FLIGHT', months: 1, maxMin: 30 * 60 },
      { measure: 'FLIGHT', months: 12, maxMin: 34 * 60 },
    ]),
  );
  await launch(`/changes/${(await desk.send([flyingDay(feb(20))])).changeId}`);
  const summary = page.getByTestId('impact');
  await expect(summary).toContainText("Flight time in Feb 2027: 28:20 → 31:30, over your company's maximum of 30:00");
  await expect(page.getByTestId('after-value').first()).toBeInViewport({ ratio: 1 });
  await summary.getByRole('button').click();
  await expect(summary.getByText("your company's maximum")).toHaveCount(6);
  await expect(summary).toContainText('Flight time on 20 Feb: 0:00 → 3:10');
});

test('a change whose days are over sorts under a live one, until staff record it', async ({
  page,
  launch,
  desk,
  server,
}) => {
  const flown = await desk.send([flyingDay(feb(9), '11:00')]);
  await setClocks(page, server, jst(feb(10), '06:00'));
  await desk.send([flyingDay(feb(10), '09:00')]);
  await launch('/changes');
  await expect(page.getByTestId(/^change-/)).toHaveText([
    /^10 Feb.*answer in 2 h/,
    /^9 Feb.*Overdue·its days are over/,
  ]);

  await ok(server.office.post(`/changes/${flown.changeId}/record`, {}));
  await page.getByTestId(`change-${flown.changeId}`).getByText('Recorded as flown by staff').click();
  await expect(page.getByTestId('impact')).toContainText(/Recorded as flown by staff·06:00 JST.*without your approval/);
  await expect(button(page, 'Approve')).toHaveCount(0);
});
