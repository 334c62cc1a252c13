import { FEBRUARY, button, dutyOn, expect, feb, jst, test } from './support';
import { setClocks } from './support/steps';
import { SUMMARY_CASES } from './support/summaries';

for (const { name, before, after, neighbour, now, lead, says = [], never, ...elsewhere } of SUMMARY_CASES) {
  test(`the summary of ${name}`, async ({ page, launch, desk, server }) => {
    await desk.send(before, FEBRUARY);
    if (now) await setClocks(page, server, jst(feb(now[0]), now[1]));
    const { changeId } = await desk.send(after, FEBRUARY);
    if (neighbour) await desk.send([neighbour]);
    await page.setViewportSize({ width: 390, height: 1500 });

    await launch(`/?date=${(await desk.change(changeId)).fromDate}`);
    await expect(page.getByText(`Change pending · ${lead}`).first()).toBeVisible();
    for (const [day, words] of Object.entries(elsewhere.markers ?? {})) {
      await expect(page.getByTestId(`day-${feb(Number(day))}`).getByText(/^Change pending/)).toContainText(words);
    }

    await page.setViewportSize({ width: 390, height: 844 });
    await page.getByRole('tab', { name: 'Changes' }).click();
    await page.getByTestId(`change-${changeId}`).getByText(lead).click();
    await expect(page.getByTestId('lead')).toHaveText(lead);
    for (const words of says) await expect(page.getByTestId('impact')).toContainText(words);
    const differences = page
      .getByTestId(/^(job-(?!same)|after-value)/)
      .or(button(page.getByTestId('comparison'), 'AL'));
    await expect(differences.first()).toBeInViewport();
    for (const toggle of await page.getByTestId('impact').getByRole('button').all()) await toggle.click();
    for (const words of elsewhere.saysExpanded ?? []) await expect(page.getByTestId('impact')).toContainText(words);
    if (never) await expect(page.getByTestId('impact')).not.toContainText(never);
    for (const [day, words] of Object.entries(elsewhere.afterColumn ?? {})) {
      const values = page.getByTestId(`compare-${feb(Number(day))}`).getByTestId('after-value');
      await expect(values.filter({ hasText: words })).toHaveCount(1);
    }

    await button(page, 'Approve').click();
    await expect(page.getByRole('dialog')).toContainText(lead);
    if (never) await expect(page.getByRole('dialog')).not.toContainText(never);
    if (elsewhere.nextCall) await expect(page.getByTestId('next-call')).toHaveText(elsewhere.nextCall);
  });
}

const MORNINGS_ABROAD = [
  {
    city: 'New York',
    out: dutyOn(feb(9), 'INT, report 08:50, CS006 HND 10:20 JFK 23:00'),
    // Thursday morning there is Friday's duty in Japan.
    before: dutyOn(feb(12), 'INT, report 01:55, CS005 JFK 03:25 HND 17:35'),
    after: dutyOn(feb(12), 'INT, report 00:55, CS003 JFK 02:25 NRT 16:35'),
    now: jst(feb(11), '21:00'),
    respondBy: jst(feb(12), '00:10'),
    says: [
      'Pending·answer in 3 h 10 min',
      'Report 1 h earlier on Thu 11: 10:55 local time at JFK',
      'Answer by Thu 11 Feb, 10:10 New York time',
      'Removed on Thu 11: CS005',
    ],
    never: 'on Fri 12',
    issued: '07:00 JFK time',
    axis: /^JFK10−1/,
  },
  {
    city: 'Sydney',
    out: dutyOn(feb(9), 'INT, report 07:00, CS051 HND 08:30 SYD 18:10'),
    // Early on Friday there is still Thursday in Japan.
    before: dutyOn(feb(11), 'INT, report 23:50, CS052 SYD 25:20 HND 35:00'),
    after: dutyOn(feb(11), 'INT, report 22:50, CS772 SYD 23:55 NRT 33:35'),
    now: jst(feb(11), '05:00'),
    respondBy: jst(feb(11), '22:10'),
    says: [
      'Pending·answer in 17 h 10 min',
      'Report 1 h earlier on Fri 12: 00:50 local time at SYD',
      'Answer by Fri 12 Feb, 00:10 Sydney time',
      'Removed on Fri 12: CS052',
    ],
    never: 'Thu 11',
    issued: '07:00 SYD time',
    axis: /^SYD00\+1/,
  },
];

for (const { city, out, before, after, now, respondBy, says, never, issued, axis } of MORNINGS_ABROAD) {
  test(`on a morning in ${city}, each sentence in LCL takes its weekday from the clock there`, async ({
    page,
    launch,
    desk,
    server,
  }) => {
    await desk.send([out, before], FEBRUARY);
    await setClocks(page, server, now);
    await launch(`/changes/${(await desk.send([after], { respondBy })).changeId}`);
    await button(page, 'LCL').click();
    for (const words of says) await expect(page.getByTestId('impact')).toContainText(words);
    await expect(page.getByTestId('impact')).not.toContainText(never);
    await expect(page.getByTestId('reason')).toContainText(issued);
    await expect(page.getByTestId('axis')).toHaveText(axis);
  });
}
