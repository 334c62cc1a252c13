import { addDays, monthOf } from '@crewsched/core';
import type { Page } from '@playwright/test';
import { button, expect, flyingDay, fontsLoaded, mixedDays, test } from './support';
import { socketReady } from './support/messaging';
import { holdReplies } from './support/steps';

const STEP_PX = 300;

/** Each names its own date, so that content left over from another shows. */
const notedDays = (from: string, to: string) => mixedDays(from, to).map((day) => ({ ...day, note: `For ${day.date}` }));

const titleOf = (date: string) =>
  new Intl.DateTimeFormat('en-US', { month: 'short', year: 'numeric', timeZone: 'UTC' }).format(new Date(date));

/** The dates on screen from the top down, measured from the list's top edge. */
const rowsInView = (page: Page) =>
  page.getByTestId('schedule-list').evaluate((list) => {
    const frame = list.getBoundingClientRect();
    return [...list.querySelectorAll<HTMLElement>('[data-testid^=day-]')]
      .map((card) => {
        const { top, bottom } = card.parentElement.getBoundingClientRect();
        return {
          date: card.dataset.testid.slice('day-'.length),
          text: card.textContent,
          top: Math.round(top - frame.top),
          bottom: Math.round(bottom - frame.top),
          reachesFoot: bottom >= frame.bottom - 1,
        };
      })
      .filter(({ top, bottom }) => bottom > 1 && top < frame.height)
      .sort((one, other) => one.top - other.top);
  });

/** Waits until rows cover the view, with no hole or overlap. */
async function filledView(page: Page) {
  let rows: Awaited<ReturnType<typeof rowsInView>> = [];
  const isFilled = async () => {
    rows = await rowsInView(page);
    const areJoined = rows.slice(1).every(({ top }, above) => Math.abs(top - rows[above].bottom) <= 2);
    return areJoined && rows[0]?.top <= 2 && rows.at(-1).reachesFoot;
  };
  await expect.poll(isFilled, { intervals: [10] }).toBe(true);
  return rows;
}

const scrollBy = (page: Page, distance: number) =>
  page.getByTestId('schedule-list').evaluate((list, top) => {
    const scrolled = new Promise((done) => list.addEventListener('scroll', () => done(true), { once: true }));
    list.scrollBy({ top });
    return scrolled;
  }, distance);

/** Scrolls until a date is on screen, and checks each screenful on the way. */
async function scrollTo(page: Page, target: string) {
  let before = await filledView(page);
  const step = target < before[0].date ? -STEP_PX : STEP_PX;
  while (!before.some(({ date }) => date === target)) {
    await scrollBy(page, step);
    const rows = await filledView(page);
    const followed = before.at(step < 0 ? 0 : -1);
    const moved = rows.find(({ date }) => date === followed.date)?.bottom - followed.bottom;
    expect(Math.abs(moved + step), `${followed.date} moves with the scroll`).toBeLessThanOrEqual(1);
    expect(rows.map(({ date }) => date)).toEqual(rows.map((_, index) => addDays(rows[0].date, index)));
    expect(rows.map(({ text }) => text.match(/For [\d-]{10}/g))).toEqual(rows.map(({ date }) => [`For ${date}`]));
    if (monthOf(rows[0].date) === monthOf(rows[1].date))
      await expect(page.getByTestId('month-in-view')).toHaveText(titleOf(rows[0].date));
    before = rows;
  }
}

const topOf = async (page: Page, date: string) => (await rowsInView(page)).find((row) => row.date === date)?.top;

async function expectOpenAt(page: Page, date: string) {
  await expect.poll(() => topOf(page, date)).toBeCloseTo(0);
  await fontsLoaded(page);
}

for (const [direction, from, to] of [
  ['back', '2027-02-08', '2025-12-20'],
  ['forward', '2025-12-20', '2027-02-08'],
]) {
  test(`scrolling ${direction} for over a year reuses a few rows, and never jumps or mixes up dates`, async ({
    page,
    launch,
    desk,
  }) => {
    test.slow();
    await desk.send(notedDays('2025-09-01', '2026-06-30'));
    await desk.send(notedDays('2026-07-01', '2027-04-30'));
    await launch(`/?date=${from}`);
    await expectOpenAt(page, from);
    const cardsEverDrawn = await page.getByTestId('schedule-list').evaluateHandle((list) => {
      const cards = new Set<Element>();
      const collect = () => list.querySelectorAll('[data-testid^=day-]').forEach((card) => cards.add(card));
      new MutationObserver(collect).observe(list, { subtree: true, childList: true });
      return cards;
    });
    await scrollTo(page, to);
    expect(await cardsEverDrawn.evaluate(({ size }) => size)).toBeLessThan(60);
  });
}

test('a wheel that never pauses goes exactly as far as it was turned', async ({ page, launch, desk }) => {
  await desk.send(notedDays('2026-09-01', '2027-04-30'));
  await launch();
  await expectOpenAt(page, '2027-02-08');
  await expect(page.getByTestId('day-2027-02-07')).toBeAttached();
  await page.getByTestId('schedule-list').hover();
  for (let turn = 0; turn < 80; turn++) await page.mouse.wheel(0, -100);
  await expect(page.getByTestId('month-in-view')).toHaveText('Dec 2026');
  for (let turn = 0; turn < 80; turn++) await page.mouse.wheel(0, 100);
  await expect.poll(async () => Math.abs(await topOf(page, '2027-02-08'))).toBeLessThan(10);
});

test('a month that is late waits at the top, and arrives without moving the days below', async ({
  page,
  launch,
  desk,
}) => {
  await desk.send(notedDays('2025-09-01', '2026-05-31'));
  const older = await holdReplies(page, /schedule\?from=2025/);
  await launch('/?date=2026-02-01');
  await expectOpenAt(page, '2026-02-01');
  await expect(page.getByTestId('skeleton')).toHaveCount(1);
  await scrollBy(page, -STEP_PX);
  await expect(page.getByTestId('skeleton')).toBeInViewport();
  const before = await topOf(page, '2026-02-01');
  older.release();
  await expect(page.getByTestId('day-2026-01-31')).toBeInViewport();
  await filledView(page);
  expect(await topOf(page, '2026-02-01')).toBe(before);
  await scrollTo(page, '2026-01-01');
});

test('a gap above that is published does not move the day in view', async ({ page, launch, desk }) => {
  await desk.send(notedDays('2026-11-01', '2026-11-30'));
  await desk.send(notedDays('2027-02-01', '2027-03-31'));
  await Promise.all([socketReady(page), launch('/?date=2026-11-29')]);
  await expectOpenAt(page, '2026-11-29');
  await scrollBy(page, 3 * STEP_PX);
  await scrollTo(page, '2027-02-20');
  const before = await filledView(page);
  const contentHeight = () => page.getByTestId('schedule-list').evaluate((list) => list.scrollHeight);
  const heightBefore = await contentHeight();
  await desk.send(notedDays('2026-12-01', '2027-01-31'));
  await expect.poll(contentHeight).toBeGreaterThan(heightBefore + 3000);
  await page.clock.runFor(500);
  // The new rows' guessed heights are fractions, and a browser scrolls by whole pixels.
  expect(Math.abs((await topOf(page, before[1].date)) - before[1].top)).toBeLessThanOrEqual(1);
  await scrollTo(page, '2027-01-20');
});

test('another zone redraws the rows above without moving the day in view', async ({ page, launch, desk }) => {
  await desk.send(notedDays('2026-09-01', '2027-04-30'));
  await launch('/?date=2027-02-27');
  await expectOpenAt(page, '2027-02-27');
  await expect(page.getByTestId('day-2027-02-26')).toBeAttached();
  await scrollTo(page, '2027-02-25');
  const [, { date, top }] = await filledView(page);
  await button(page, 'UTC').click();
  await button(page, 'LCL').click();
  await page.clock.runFor(500);
  expect(await topOf(page, date)).toBe(top);
});

test('the last published date opens at the top too', async ({ page, launch, desk }) => {
  await desk.send(notedDays('2027-01-01', '2027-02-28'));
  await launch('/?date=2027-02-28');
  await expect(page.getByTestId('day-2027-02-27')).toBeAttached();
  await expectOpenAt(page, '2027-02-28');
  await expect(page.getByText('Not published yet')).toBeInViewport();
});

test('duties before a gap of years are reached by scrolling', async ({ page, launch, desk }) => {
  await desk.send([flyingDay('2022-05-30'), flyingDay('2022-05-31')]);
  await desk.send(notedDays('2027-02-08', '2027-02-28'));
  await launch();
  await expect(page.getByTestId('day-2022-05-31')).toBeAttached();
  await expectOpenAt(page, '2027-02-08');
  await scrollBy(page, -3 * STEP_PX);
  await expect(page.getByTestId('day-2022-05-30')).toBeInViewport();
  await expect(page.getByTestId('month-in-view')).toHaveText('May 2022');
});
