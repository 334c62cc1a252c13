// It is 13:00 JST on the 8th. The next report is at 17:00, and by a time 17 hours late it would be the 9th's, at 09:00.
import { HOUR_MS, MINUTE_MS } from '@crewsched/core';
import type { Page } from '@playwright/test';
import { NOW, dayOff, expect, flyingDay, test } from './support';
import { blockSockets, setVisibility, storedText } from './support/steps';

const doubt = (page: Page) => page.getByText('The app cannot check the time');
const assurance = (page: Page) => page.getByText('Times here are right');

const setPhoneClock = (page: Page, hoursFromNow: number) =>
  page.clock.setSystemTime(Date.parse(NOW) + hoursFromNow * HOUR_MS);

const WAYS_TO_SET = {
  async closed(page: Page, hours: number) {
    await setPhoneClock(page, hours);
    await page.reload();
  },
  async 'in the background'(page: Page, hours: number) {
    await setVisibility(page, 'hidden');
    await setPhoneClock(page, hours);
    await setVisibility(page, 'visible');
  },
  async open(page: Page, hours: number) {
    await setPhoneClock(page, hours);
    await page.clock.fastForward(MINUTE_MS);
  },
};

async function cutLine(page: Page) {
  await expect.poll(() => storedText(page)).toContain('/sync');
  await page.route(/\/api\//, (route) => route.abort());
}

async function expectTheEighth(page: Page) {
  await expect(page.getByTestId('next-report')).toContainText('17:00');
  await expect(page.getByTestId('day-2027-02-08')).toContainText('Today');
  await expect(page.getByTestId('day-2027-02-08')).toBeInViewport();
}

test.beforeEach(async ({ page, desk }) => {
  await desk.send([dayOff('2027-02-07'), flyingDay('2027-02-08', '18:00'), flyingDay('2027-02-09')]);
  await blockSockets(page);
});

for (const [hours, wrongBy] of [
  [-17, '17 h slow'],
  [17, '17 h fast'],
] as const) {
  for (const way of ['closed', 'in the background'] as const) {
    test(`a clock ${wrongBy} that is corrected offline, with the app ${way}, brings a warning`, async ({
      page,
      launch,
    }) => {
      await setPhoneClock(page, hours);
      await launch();
      await expect(assurance(page)).toContainText(wrongBy);
      await expectTheEighth(page);
      await cutLine(page);

      await WAYS_TO_SET[way](page, 0);
      await expect(doubt(page)).toBeVisible();
      await expect(assurance(page)).toBeHidden();
      await expectTheEighth(page);

      await page.unroute(/\/api\//);
      await setVisibility(page, 'hidden');
      await setVisibility(page, 'visible');
      await expect(doubt(page)).toBeHidden();
      await expect(assurance(page)).toBeHidden();
      await expectTheEighth(page);
    });
  }

  test(`a clock ${wrongBy} that is corrected offline, with the app open, is seen to be right`, async ({
    page,
    launch,
  }) => {
    await setPhoneClock(page, hours);
    await launch();
    await expect(assurance(page)).toBeVisible();
    await cutLine(page);
    await WAYS_TO_SET.open(page, 0);
    await expect(assurance(page)).toBeHidden();
    await expect(doubt(page)).toBeHidden();
    await expectTheEighth(page);
  });
}

test('a clock that is still wrong after an offline restart is corrected, with a warning', async ({ page, launch }) => {
  await setPhoneClock(page, -341.5 * 24);
  await launch();
  await expect(assurance(page)).toContainText("This phone's clock is 341 d");
  await cutLine(page);
  await page.reload();
  await expect(doubt(page)).toBeVisible();
  await expectTheEighth(page);
});

for (const [way, hours] of [
  ['closed', -17],
  ['in the background', -17],
  ['open', -17],
  ['open', 17],
] as const) {
  test(`a right clock moved by ${hours} h offline, with the app ${way}, does not move today`, async ({
    page,
    launch,
  }) => {
    await launch();
    await cutLine(page);
    await WAYS_TO_SET[way](page, hours);
    await expect(doubt(page)).toBeVisible();
    await expectTheEighth(page);
  });
}

test('a clock that is moved while online is checked at once', async ({ page, launch }) => {
  await launch();
  await expectTheEighth(page);
  await WAYS_TO_SET.open(page, 17);
  await expect(assurance(page)).toContainText(/17 h.* fast/);
  await expectTheEighth(page);
});

test('a right phone that sleeps through a night offline raises no doubt', async ({ page, launch }) => {
  await launch();
  await cutLine(page);
  for (const way of ['in the background', 'closed'] as const) {
    await WAYS_TO_SET[way](page, 17);
    await expect(page.getByTestId('day-2027-02-09')).toContainText('Today');
    await expect(page.getByTestId('next-report')).toContainText('09:00');
    await expect(doubt(page)).toBeHidden();
  }
});
