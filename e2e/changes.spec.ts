import { datesIn } from '@crewsched/core';
import { FEBRUARY, button, dayOff, expect, feb, february, flyingDay, jst, leg, test } from './support';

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
  for (const text of ['Sato · Crew Scheduling', 'Reason: Snow at CTS', 'Answer by 9 Feb 18:00 JST'])
    await expect(page.getByText(text)).toBeVisible();

  const changed = page.getByTestId('job-changed');
  await expect(changed.getByTestId('before-value')).toHaveText(['CS053', '10:00', '11:35']);
  await expect(changed.getByTestId('after-value')).toHaveText(['CS051', '08:30', '10:05']);
  await expect(changed).toContainText('Changed');
  await expect(page.getByTestId('job-same').getByTestId(/-value$/)).toHaveCount(0);
  await expect(page.getByTestId('job-added')).toHaveText([/\+ Added/, /\+ Added/]);
  const [left, right] = await Promise.all([0, 1].map((side) => changed.locator('> div').nth(side).boundingBox()));
  expect([right.y, right.height]).toEqual([left.y, left.height]);
  expect(right.x).toBeGreaterThan(left.x + left.width);

  await button(page, 'UTC').click();
  await expect(changed.getByTestId('after-value')).toHaveText(['CS051', /23:30\s−1/, '01:05']);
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
  await expect(page.getByTestId('job-removed')).toContainText('− Removed');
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
  await expect(page.getByTestId('badge-header')).toHaveText('3 changes');
  await expect(page.getByTestId('badge-changes')).toHaveText('3');
  await page.getByTestId('badge-header').click();
  await expect(page.getByTestId(/^change-/)).toHaveText([
    /^22 FebDay off lost.*PendingOverdue.*Sato/,
    /^10 FebReport 1 h 30 min earlier.*Pending/,
    /^18 Feb.*Pending/,
    /^25 Feb.*Approved8 Feb 13:00 JST/,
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
