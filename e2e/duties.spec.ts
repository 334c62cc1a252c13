import type { Page } from '@playwright/test';
import { FEBRUARY, PASSWORD, button, dutyOn, expect, feb, flyingDay, jst, leg, test } from './support';
import { socketReady } from './support/messaging';
import { approveWith, exportMonth, returnAfter, setClocks, storedText } from './support/steps';
import { HAKATA } from './support/summaries';

const on = (day: number, line: string, fields = {}) => dutyOn(feb(day), line, fields);
const card = (page: Page, day: number) => page.getByTestId(`day-${feb(day)}`);
const MORNING = on(10, 'DOM, report 05:30, CS011 HND 06:30 ITM 07:35, CS014 ITM 08:15 HND 09:25, release 09:55');
const NIGHT = on(10, 'INT, report 22:35, CS849 HND 24:05 BKK 31:05, release 31:35');

test('two duties on a date have a card, a rest and a calendar event each', async ({ page, launch, desk }) => {
  await desk.send([MORNING, NIGHT]);
  await launch();
  await expect(card(page, 10)).toContainText(
    /DOMDuty 1 of 2Report 05:30.*Release 09:55Rest 12 h 40 min.*INTDuty 2 of 2.*Report 22:35.*Release 07:35\s\+1/,
  );
  await button(page, 'Calendar').click();
  await expect(page.getByTestId(`cell-${feb(10)}`)).toHaveText('10DOM 05:30 BKK ×2');
  await expect(page.getByTestId('total-dutyTime')).toContainText('13:25');
  const events = async () => (await exportMonth(page)).filter((line) => /^(UID|DTSTART|STATUS)/.test(line));
  expect(await events()).toEqual([
    'UID:2027-02-10-C1001@crewsched',
    'DTSTART:20270209T203000Z',
    'UID:2027-02-10.2-C1001@crewsched',
    'DTSTART:20270210T133500Z',
  ]);

  await desk.approve((await desk.send([NIGHT])).changeId);
  await expect(page.getByTestId(`cell-${feb(10)}`)).toHaveText('10INT 22:35 BKK');
  expect(await events()).toEqual([
    'UID:2027-02-10.2-C1001@crewsched',
    'DTSTART;VALUE=DATE:20270210',
    'STATUS:CANCELLED',
    'UID:2027-02-10-C1001@crewsched',
    'DTSTART:20270210T133500Z',
  ]);
});

test('standby before a report comes next, and then the report does', async ({ page, launch, desk, server }) => {
  await desk.send([on(10, 'DOM, HSB HND 06:00 HND 08:30, report 10:00, CS251 HND 11:00 HND 15:25, release 15:55')]);
  await setClocks(page, server, jst(feb(10), '05:00'));
  await launch();
  const next = page.getByTestId('next-report');
  await expect(next).toHaveText(
    'Next duty · HSB · in 1 h06:00today, Wed 10 Feb, JSTHaneda (HND) · Then report 10:00 at HND',
  );
  await expect(card(page, 10)).toContainText(/06:00 HND2h3008:30HSBReport 10:00.*CS251/);
  await returnAfter(page, server, 120);
  await expect(next).toContainText(/On standby · HSB ends · in 1 h 30 min.*Then report 10:00/);
  await returnAfter(page, server, 120);
  await expect(next).toContainText('Next report · in 1 h10:00today, Wed 10 Feb, JSTHaneda (HND)');
});

test('a return to the ramp and the leg that goes on each open their own times', async ({ page, launch, desk }) => {
  await desk.send([on(10, 'DOM, CS053 HND 08:00 HND 08:15, CS053 HND 09:40 CTS 11:15')]);
  await launch();
  for (const [index, arrival] of ['HND08:15', 'CTS11:15'].entries()) {
    await card(page, 10).getByText('CS053').nth(index).click();
    await expect(page.getByTestId('arrival')).toContainText(arrival);
    await button(page, 'Back').click();
  }
});

test('a trip over the end of what is published is a stay, with its nights', async ({ page, launch, desk }) => {
  await desk.send([on(26, 'INT, report 08:50, CS110 HND 10:20 JFK 23:00, release 23:30'), on(27, 'OFF')], FEBRUARY);
  await launch(`/?date=${feb(26)}`);
  for (const day of [26, 27, 28]) await expect(card(page, day)).toContainText('Stay in New York');
  await button(page, 'Calendar').click();
  await expect(page.getByTestId('total-nightsAway')).toContainText('3');
});

test('pick-up, hotel, note and venue show on the card, the panel and the export', async ({
  page,
  launch,
  desk,
  server,
}) => {
  const training = on(11, 'TRN, pickup 07:45, report 09:00, SIM FUK 09:30 FUK 12:00');
  training.jobs[0].place = 'Training centre, bay 3';
  await desk.send([on(10, 'DOM, CS267 HND 18:10 FUK 20:05', { stay: HAKATA, note: '<b>Bring</b> the key' }), training]);
  await setClocks(page, server, jst(feb(10), '22:00'));
  await launch();
  await expect(card(page, 10)).toContainText(
    /<b>Bring<\/b> the keyStay in Fukuoka FUK11 h 40 min free.*07:45 JST9 h 45 min leftHakata Station Hotel \*4\*\+81 92 000 0000 · 1-1 Hakata-ku/,
  );
  await expect(card(page, 11)).toContainText(/Pick-up 07:45Report 09:00.*Training centre, bay 3/);
  await expect(page.getByTestId('next-report')).toHaveText(
    'Pick-up · in 9 h 45 min07:45tomorrow, Thu 11 Feb, JSTHakata Station Hotel *4* · Then report 09:00 at FUK',
  );
  await button(page, 'Calendar').click();
  expect((await exportMonth(page)).join('\n')).toMatch(/Hotel: Hakata.*<b>Bring.*Pick-up Thu 11 Feb\\, 07:45.*bay 3/s);
});

test('a date does not look free when the next duty begins on it', async ({ page, launch, desk }) => {
  await desk.send([on(10, 'OFF'), on(11, 'TRN, report 00:45', { pickupUtc: jst(feb(10), '23:30') })]);
  await launch();
  await expect(card(page, 10)).toContainText('Pick-up 23:30, report 00:45 +1 (duty of Thu 11)');
});

test('another hotel is marked Updated until it is seen, even after a restart', async ({ page, launch, desk }) => {
  const fukuoka = (hotel: string) => on(24, 'DOM, CS267 HND 18:10 FUK 20:05', { stay: { hotel } });
  await desk.send([flyingDay(feb(1)), flyingDay(feb(9)), fukuoka('Bay Hotel')]);
  await Promise.all([socketReady(page), launch()]);
  await expect(card(page, 9)).toBeVisible();

  // Neither a past day, nor new dates, nor an approval on this phone or another is an update.
  await desk.send([flyingDay(feb(1), '11:00')]);
  await desk.send([on(25, 'OFF')]);
  await desk.approve((await desk.send([flyingDay(feb(9), '11:00')])).changeId);
  await expect(card(page, 9)).toContainText('Report 10:00');
  await desk.send([flyingDay(feb(9), '12:00')]);
  await card(page, 9)
    .getByText(/^Change pending/)
    .click();
  await approveWith(page, PASSWORD);
  await button(page, 'View schedule').click();

  await desk.send([fukuoka('Canal Hotel')]);
  await expect(page.getByText(/^Staff updated/)).toHaveText('Staff updated Wed 24 Feb');
  await expect(page.getByTestId('badge-changes')).toBeHidden();
  await expect.poll(() => storedText(page)).toContain('Canal Hotel');
  await page.goto('/');
  await page.getByText('Staff updated Wed 24 Feb').click();
  await expect(card(page, 24).getByText('Updated · Hotel after Wed 24: Canal Hotel')).toBeInViewport();
  await card(page, 24).getByText('Got it').click();
  await expect.poll(() => storedText(page)).not.toContain('Bay Hotel');
  await page.goto(`/?date=${feb(24)}`);
  await expect(card(page, 24)).toContainText('Canal Hotel');
  await expect(page.getByText(/Updated|Staff updated/)).toHaveCount(0);
});

test("a comparison shows none of the office's ids", async ({ page, launch, desk }) => {
  const identified = (id: string) =>
    flyingDay(feb(10), '10:00', { tripId: `TRIP_${id}`, jobs: [leg(feb(10), '10:00', { flightId: `REC_${id}` })] });
  await desk.send([identified('1')]);
  await launch(`/changes/${(await desk.send([identified('2')])).changeId}`);
  await expect(page.getByTestId('after-value')).toHaveText(['New flight details', 'Part of another trip']);
  await expect(page.getByTestId('comparison')).not.toContainText(/TRIP_|REC_/);
});

test('a proposed pick-up is from the proposed hotel', async ({ page, launch, desk, server }) => {
  const trip = (airport: string, hotel: string) => [
    on(10, `DOM, CS267 HND 18:10 ${airport} 20:05`, { stay: { hotel } }),
    on(11, `DOM, pickup 07:45, report 09:00, CS240 ${airport} 10:00 HND 11:30`),
  ];
  await desk.send(trip('KOJ', 'Sakurajima Inn'));
  await desk.send(trip('FUK', 'Canal Hotel'));
  await setClocks(page, server, jst(feb(10), '22:00'));
  await launch();
  await expect(page.getByTestId('next-report')).toContainText(
    /Canal Hotel · Then report 09:00 at FUKApproved: .* at KOJ/,
  );
});
