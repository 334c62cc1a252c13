import { FEBRUARY, button, expect, feb, jst, test } from './support';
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

    await page.getByRole('tab', { name: 'Changes' }).click();
    await page.getByTestId(`change-${changeId}`).getByText(lead).click();
    await expect(page.getByTestId('lead')).toHaveText(lead);
    for (const words of says) await expect(page.getByTestId('impact')).toContainText(words);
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
