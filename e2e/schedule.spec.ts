import type { Page } from '@playwright/test';
import {
  FEBRUARY,
  NOW,
  button,
  dayOff,
  doubleTextSize,
  expect,
  february,
  flightDetails,
  flyingDay,
  fontsLoaded,
  jst,
  leg,
  losAngelesTrip,
  mixedDays,
  ok,
  test,
} from './support';
import { socketReady } from './support/messaging';
import { holdReplies, returnAfter, showDate } from './support/steps';

const day = (page: Page, date: string) => page.getByTestId(`day-2027-${date}`);

/** Scrolls in steps, and returns each distance by which a card moved other than with the scroll. */
async function jumpsWhileScrolling(page: Page, stepPx: number, steps: number) {
  // The list holds on to its opening row while it settles.
  await page.clock.runFor(500);
  return page.getByTestId('schedule-list').evaluate(
    async (list, [stepPx, steps]) => {
      const frame = () => new Promise(requestAnimationFrame);
      const { top, bottom } = list.getBoundingClientRect();
      const inView = () =>
        new Map(
          [...list.querySelectorAll<HTMLElement>('[data-testid^=day-]')]
            .map((card) => [card.dataset.testid, card.getBoundingClientRect().top] as const)
            .filter(([, y]) => y > top && y < bottom),
        );
      const jumps = [];
      for (let step = 0; step < steps; step++) {
        const before = inView();
        list.scrollTop += stepPx;
        for (let wait = 0; wait < 3; wait++) await frame();
        const moves = [...inView()].filter(([id]) => before.has(id)).map(([id, y]) => y - before.get(id) + stepPx);
        if (moves.length === 0) jumps.push('lost its place');
        jumps.push(...moves.filter((move) => Math.abs(move) > 1));
      }
      return jumps;
    },
    [stepPx, steps],
  );
}

test('the list opens at today, and goes through ten years without a jump', async ({ page, launch, desk }) => {
  for (let year = 2017; year < 2027; year++) await desk.send(mixedDays(`${year}-01-01`, `${year}-12-31`));
  await desk.send(mixedDays('2027-01-01', '2027-04-30'));
  await launch();
  await expect(day(page, '02-08')).toBeInViewport({ ratio: 1 });
  await expect(day(page, '02-07')).not.toBeInViewport({ ratio: 0.1 });
  await expect(day(page, '02-08')).toContainText('Today');

  expect(await jumpsWhileScrolling(page, -160, 30)).toEqual([]);
  await expect(page.getByTestId('month-in-view')).toHaveText(/Dec 2026|Jan 2027/);

  await page.getByTestId('month-in-view').click();
  for (let year = 2027; year > 2017; year--) await button(page, 'Previous year').click();
  await button(page, 'Mar 2017').click();
  await expect(page.getByTestId('day-2017-03-01')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('month-in-view')).toHaveText('Mar 2017');
  expect(await jumpsWhileScrolling(page, -160, 15)).toEqual([]);
  expect(await jumpsWhileScrolling(page, 160, 20)).toEqual([]);

  await button(page, 'Today').click();
  await expect(day(page, '02-08')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('month-in-view')).toHaveText('Feb 2027');
});

test("a link opens with its date at the top, on a first launch and at a month's end too", async ({
  page,
  launch,
  desk,
}) => {
  await desk.send(mixedDays('2026-06-01', '2027-04-30'));
  for (const date of ['2027-02-27', '2026-12-31']) {
    await launch(`/?date=${date}`);
    const distanceFromTop = () =>
      page.getByTestId(`day-${date}`).evaluate((card) => {
        const list = card.closest('[data-testid=schedule-list]');
        return Math.abs(card.parentElement.getBoundingClientRect().top - list.getBoundingClientRect().top);
      });
    await expect.poll(distanceFromTop).toBeLessThan(10);
  }
});

test('the list stays at today on a phone so busy that its timers run late', async ({ page, launch, desk }) => {
  await desk.send(february(), FEBRUARY);
  await launch('/?date=2027-02-20');
  await expect(day(page, '02-20')).toBeInViewport();
  await page.clock.pauseAt(Date.parse(NOW) + 120_000);
  await button(page, 'Today').click();
  await expect(day(page, '02-08')).toBeInViewport({ ratio: 1 });
  await expect(day(page, '02-07')).toBeAttached();
  const tops = await day(page, '02-08').evaluateHandle((card) => {
    const list = card.closest('[data-testid=schedule-list]');
    const seen = new Set([card.getBoundingClientRect().top]);
    list.scroll = (to) => {
      Element.prototype.scroll.call(list, to);
      seen.add(card.getBoundingClientRect().top);
    };
    return seen;
  });
  await page.clock.runFor(1000);
  expect(await tops.evaluate((seen) => [...seen])).toHaveLength(1);
});

test('an explanation stays open while the list is redrawn under it', async ({ page, launch, desk }) => {
  await desk.send(february(), FEBRUARY);
  await Promise.all([socketReady(page), launch()]);
  await button(day(page, '02-09'), 'DOM').click();
  await desk.send(mixedDays('2027-01-01', '2027-01-31'));
  await desk.send([flyingDay('2027-02-10', '08:30')]);
  await expect(page.getByTestId('badge-header')).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('Domestic flying duty.');
});

test('older months arriving above do not move the day in view', async ({ page, launch, desk }) => {
  await desk.send(mixedDays('2025-09-01', '2026-05-31'));
  const older = await holdReplies(page, /schedule\?from=2025/);
  await launch('/?date=2026-02-01');
  const top = () => page.getByTestId('day-2026-02-01').evaluate((card) => card.getBoundingClientRect().top);
  await expect(page.getByTestId('day-2026-02-01')).toBeInViewport();
  await page.clock.runFor(500);
  const before = await top();
  older.release();
  await expect(page.getByTestId('day-2026-01-31')).toBeAttached();
  await page.clock.runFor(500);
  await expect.poll(async () => Math.abs((await top()) - before)).toBeLessThan(2);
});

test('the list is where it was after a visit to a flight or another tab', async ({ page, launch, desk }) => {
  await desk.send(mixedDays('2026-06-01', '2027-04-30'));
  await launch('/?date=2027-03-01');
  // Playwright's own click may scroll the list first.
  await day(page, '03-03').getByText('CS053').dispatchEvent('click');
  await button(page, 'LCL').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Changes' }).click();
  await expect(day(page, '03-01')).toBeHidden();
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await expect(day(page, '03-01')).toBeInViewport({ ratio: 0.5 });
  await expect(page.getByTestId('month-in-view')).toHaveText('Mar 2027');
});

test('a card holds the whole duty, and reads aloud as a sentence', async ({ page, launch, desk, server }) => {
  const jobs = [
    leg('2027-02-08', '18:00'),
    leg('2027-02-08', '20:30', {
      jobCode: 'DH',
      flightNo: 'CS082',
      depAirport: 'CTS',
      arrAirport: 'HND',
      deadhead: true,
    }),
  ];
  await desk.send([
    flyingDay('2027-02-08', '18:00', { jobs, mealProvided: true, passportRequired: true }),
    flyingDay('2027-02-09'),
  ]);
  await ok(server.office.put('/flights/CS053-20270208-HND', flightDetails('2027-02-08', { memo: 'Snow' })));
  await launch();
  const card = day(page, '02-08');
  await expect(card).toContainText(
    /DOM.*Report 17:00CS053 Tokyo → Sapporo18:00 HND1h3519:35 CTS.*CS082 Sapporo → Tokyo · Deadhead.*Release 22:30/,
  );
  for (const name of ['Passport needed', 'Meal provided', 'Flight memo'])
    await expect(card.getByRole('img', { name })).toBeVisible();
  await expect(day(page, '02-09').getByRole('img')).toHaveCount(0);
  await expect(page.getByText('Rest 10 h 30 min')).toBeVisible();
  await expect(card).toHaveAccessibleName(
    /^Monday 8 February\. Today\. DOM\. Report 17:00 JST\. CS053 from HND at 18:00 JST to CTS at 19:35 JST\. CS082 Deadhead from/,
  );

  await button(card, 'FLT').click();
  await expect(page.getByRole('dialog')).toContainText(/Job code.*A flight that you operate/);
  await button(page, 'Close').click();
  await button(card, 'DH').click();
  await expect(page.getByRole('dialog')).toContainText('No explanation available');
});

test('a trip reads day by day across a month end, and LCL says whose time it is', async ({ page, launch, desk }) => {
  await desk.send(losAngelesTrip('2027-02-27'), { to: '2027-03-05' });
  await launch('/?date=2027-02-27');
  await expect(day(page, '02-27')).toContainText(
    /Day 1 of 4.*Tokyo\sHND → Los Angeles\sLAX22:55 JST10h0008:55\s\+1 JST/,
  );
  await expect(day(page, '02-28')).toContainText('Stay in Los Angeles · Day 2 of 4CS106 arrives LAX 08:55 JST');
  await expect(day(page, '03-02')).toContainText(/Day 4 of 4.*CS105 arrives HND 05:20/);
  await button(page, 'LCL').click();
  await expect(day(page, '02-27')).toContainText('22:55 HND10h0015:55 LAX');
  await expect(day(page, '03-01')).toContainText('Starts Sun 28, in Los AngelesReport 22:50 −1');
  await expect(day(page, '03-01')).toHaveAccessibleName(/Report 22:50 LAX time previous day/);
});

test('the next report counts down, follows the duty, and leads with a pending time', async ({
  page,
  launch,
  desk,
  server,
}) => {
  await desk.send(february(), FEBRUARY);
  await launch();
  const next = page.getByTestId('next-report');
  await expect(next).toContainText('Next report · in 20 h09:00tomorrow, Tue 9 Feb, JSTHaneda (HND)');
  await expect(next).toBeInViewport({ ratio: 1 });

  await returnAfter(page, server, 21.5 * 60);
  await expect(next).toContainText('On duty · CS053 arrives · in 1 h 5 min');
  await returnAfter(page, server, 75);
  await expect(next).toContainText('On duty · CS058 departs · in 40 min');
  await returnAfter(page, server, 240);
  await desk.send([flyingDay('2027-02-10', '08:30')]);
  await expect(next).toHaveText(
    /^Waiting for your approvalNext report · in 15 h 45 min07:30tomorrow, Wed 10 Feb, JST.*Approved: report Wed 10 Feb, 09:00 JST at HND$/,
  );
  await next.getByText('Waiting for your approval').click();
  await expect(page.getByTestId('lead')).toContainText('07:30');
});

test('the calendar shows codes, times, trips, holidays and totals, and swipes', async ({ page, launch, desk }) => {
  await desk.send(february(), FEBRUARY);
  await desk.send([flyingDay('2027-02-11')]);
  await launch();
  await button(page, 'Calendar').click();
  const cell = (date) => page.getByTestId(`cell-2027-${date}`);
  const block = (date) => cell(date).locator('> div').last();
  await expect(cell('02-09')).toHaveText('9DOM 09:00 CTS');
  await expect(cell('02-11')).toHaveAccessibleName(
    /National Foundation Day.*Change pending · Day off lost on Thu 11: report 09:00/,
  );
  await expect(block('02-09')).toHaveCSS('background-color', 'rgb(14, 17, 19)');
  await expect(block('02-08')).toHaveCSS('background-color', 'rgb(231, 246, 201)');
  const first = await block('02-12').boundingBox();
  const second = await block('02-13').boundingBox();
  expect(first.x + first.width).toBeCloseTo(second.x, 0);
  await expect(page.getByTestId('totals')).toHaveText('28:20Flight time37:10Duty time6Landings22Days off3Nights away');

  const { y } = await cell('02-17').boundingBox();
  await page.mouse.move(320, y + 20);
  await page.mouse.down();
  await page.mouse.move(80, y + 24, { steps: 6 });
  await page.mouse.up();
  await expect(page.getByTestId('month-in-view')).toHaveText('Mar 2027');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('no duties, not published and not downloaded are three messages', async ({ page, launch, desk }) => {
  await desk.send([dayOff('2025-06-01')]);
  await desk.send([dayOff('2027-02-08')], { to: '2027-03-31' });
  await page.route(/schedule\?from=2025/, (route) => route.abort());
  const messages = page.getByText(/^(No duties in this period|Not published yet|Not downloaded)$/);
  await launch('/?date=2027-03-01');
  await expect(messages.last()).toHaveText('Not published yet');
  await expect(page.getByText('No duties in this period').last()).toBeInViewport();

  await button(page, 'Calendar').click();
  await expect(messages).toHaveText(['No duties in this period']);
  await button(page, 'Next month').click();
  await expect(messages).toHaveText(['Not published yet']);
  await page.goto('/?date=2025-06-01');
  await expect(messages).toHaveText(['Not downloaded']);
  await page.unrouteAll();
  await button(page, 'Refresh').click();
  await expect(page.getByTestId('cell-2025-06-01')).toContainText('OFF');
});

test('a first roster appears on an open, empty schedule', async ({ page, launch, desk }) => {
  await launch();
  await expect(page.getByText('No duties in this period')).toBeVisible();
  await desk.send(mixedDays('2026-12-01', '2027-02-28'));
  await expect(day(page, '02-08')).toBeInViewport();
});

for (const locale of ['en-US', 'ja-JP']) {
  test.describe(() => {
    test.use({ locale });

    test(`the header keeps to one line in every month, so the list holds still: ${locale}`, async ({
      page,
      launch,
      desk,
    }) => {
      await desk.send(february(), FEBRUARY);
      await desk.send([flyingDay('2027-02-09', '08:30')]);
      await launch();
      await expect(page.getByTestId('badge-header')).toBeVisible();
      await fontsLoaded(page);
      const tops = new Set<number>();
      for (const width of [320, 360, 375, 390]) {
        await page.setViewportSize({ width, height: 700 });
        // Among the narrowest and the widest names in each language.
        for (const month of ['2027-01', '2028-07', '2026-05', '2030-10']) {
          await showDate(page, `${month}-15`);
          await expect(page.getByTestId('month-in-view')).toContainText(month.slice(0, 4));
          tops.add((await button(page, 'LCL').boundingBox())!.y);
        }
      }
      expect([...tops]).toHaveLength(1);
    });
  });
}

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a time that staff ask for keeps its mark under the offline banner', async ({ page, launch, desk }) => {
    await desk.send(february(), FEBRUARY);
    await desk.send([flyingDay('2027-02-09', '08:30')]);
    await launch();
    await expect(day(page, '02-09')).toContainText(/Change pending.*07:30.*Report 09:00/);

    await page.route(/api\/sync/, (route) => route.abort());
    await button(page, 'Refresh').click();
    await expect(page.getByText(/^Offline/)).toBeInViewport();
    const next = page.getByTestId('next-report');
    await expect(next.getByText('07:30')).toBeInViewport({ ratio: 1 });
    await expect(next.getByText('Waiting for your approval')).toBeInViewport({ ratio: 1 });
  });

  test('a delay is not broken across lines', async ({ page, launch, desk, server }) => {
    await desk.send(february(), FEBRUARY);
    const status = { asOf: NOW, etdUtc: jst('2027-02-09', '11:30') };
    await ok(server.office.put('/flights/CS053-20270209-HND/status', status));
    await launch();
    const delays = page.getByText('1 h 30 min late');
    await expect(delays).toHaveCount(2);
    for (const delay of await delays.all()) await expect(delay).toHaveCSS('height', '18px');
  });

  test('the top panel scrolls away, and leaves the calendar four weeks above the tabs', async ({
    page,
    launch,
    desk,
  }) => {
    await desk.send(february(), FEBRUARY);
    await launch();
    await button(page, 'Calendar').click();
    await expect(page.getByTestId('next-report')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('totals')).toBeVisible();
    await page.getByTestId('cell-2027-02-01').evaluate((cell) => cell.scrollIntoView());
    const fourthWeek = await page.getByTestId('cell-2027-02-22').boundingBox();
    expect(fourthWeek.y + fourthWeek.height).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);
  });

  test('large text keeps the month beside its buttons at 360 px', async ({ page, launch, desk }) => {
    await desk.send(february(), FEBRUARY);
    await desk.send([flyingDay('2027-02-09', '08:30')]);
    await page.setViewportSize({ width: 360, height: 640 });
    await doubleTextSize(page);
    await launch();
    const topOf = async (testId) => (await page.getByTestId(testId).boundingBox()).y;
    await expect(page.getByTestId('badge-header')).toBeVisible();
    await fontsLoaded(page);
    expect(await topOf('badge-header')).toBe(await topOf('month-in-view'));
  });
});

test('"View schedule" goes to the date of its change every time', async ({ page, launch, desk }) => {
  await desk.send(mixedDays('2027-02-01', '2027-03-31'));
  const { changeId } = await desk.send([flyingDay('2027-03-20', '08:30')]);
  await desk.approve(changeId);
  await launch();
  for (let visit = 0; visit < 2; visit++) {
    await page.getByRole('tab', { name: 'Changes' }).click();
    await page.getByTestId(`change-${changeId}`).click();
    await button(page, 'View schedule').click();
    await expect(day(page, '03-20')).toBeInViewport();
    await button(page, 'Today').click();
    await expect(day(page, '02-08')).toBeInViewport();
  }
});
