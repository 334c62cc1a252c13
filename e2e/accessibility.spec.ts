import {
  FEBRUARY,
  PASSWORD,
  button,
  dayOff,
  doubleTextSize,
  expect,
  expectAccessible,
  expectNothingCutOff,
  february,
  flyingDay,
  fontsLoaded,
  fullFlight,
  jst,
  ok,
  test,
} from './support';
import { en, ja } from './support/words';

const SMALL = { width: 320, height: 568 };

const PHONES = [
  { name: 'light, English, 320 px', words: en, use: { colorScheme: 'light', viewport: SMALL }, axe: true },
  {
    name: 'dark, Japanese, 320 px',
    words: ja,
    use: { colorScheme: 'dark', viewport: SMALL, locale: 'ja-JP' },
    axe: true,
  },
  { name: 'English at 200% text', words: en, use: { viewport: SMALL }, large: true },
  { name: 'Japanese at 200% text', words: ja, use: { viewport: SMALL, locale: 'ja-JP' }, large: true },
] as const;

for (const { name, words, use, axe, large } of PHONES as any) {
  test.describe(() => {
    test.use(use);

    test(`every core screen is accessible and whole: ${name}`, async ({ page, launch, desk, server }) => {
      const check = (screen: string, shown) =>
        test.step(screen, async () => {
          await expect(shown.first()).toBeVisible();
          await fontsLoaded(page);
          await expectNothingCutOff(page);
          if (axe) await expectAccessible(page);
        });
      await desk.send(february(), FEBRUARY);
      const days = [flyingDay('2027-02-09', '08:30'), dayOff('2027-02-10'), flyingDay('2027-02-11')];
      const { changeId } = await desk.send(days, { reason: 'Snow at CTS', respondBy: jst('2027-02-08', '09:00') });
      await ok(server.office.put('/flights/CS053-20270209-HND', fullFlight('2027-02-09')));
      if (large) await doubleTextSize(page);

      await launch();
      await check('list', page.getByTestId('day-2027-02-08'));
      await expect(page.getByTestId('day-2027-02-08').getByRole('heading')).toHaveCSS(
        'font-size',
        large ? '32px' : '16px',
      );
      if (!large) {
        // A second row of selectors would take a day's card off a small screen.
        const topOf = async (label: string) => (await button(page, label).boundingBox())!.y;
        expect(await topOf('LCL')).toBe(await topOf(words.schedule.LIST));
      }
      await button(page, 'LCL').click();
      await page.goto('/?date=2027-02-12');
      await check('a trip', page.getByTestId('day-2027-02-12'));
      await button(page, 'INT').first().click();
      await check('code', page.getByRole('dialog'));
      await button(page, words.common.close).click();
      await page.getByTestId('month-in-view').click();
      await check('month picker', page.getByRole('dialog'));
      await button(page, words.common.close).click();
      await button(page, words.schedule.CALENDAR).click();
      await check('calendar', page.getByTestId('totals'));

      await page.getByRole('tab', { name: words.tabs.changes }).click();
      await check('changes', page.getByTestId(`change-${changeId}`));
      await page.getByTestId(`change-${changeId}`).click();
      await check('change', page.getByTestId('job-added'));
      await button(page, words.approval.approve).click();
      await page.getByLabel(words.approval.password).fill('wrong');
      await button(page, words.approval.confirm).click();
      await check('approval', page.getByRole('dialog').getByRole('alert'));

      await page.goto('/flights/CS053-20270209-HND');
      await check('flight', page.getByTestId('limit-landings'));
      await page.goto('/settings');
      await check('settings', button(page, words.settings.signOut));
      await button(page, words.settings.signOut).click();
      await button(page.getByRole('dialog'), words.settings.signOut).click();
      await check('activation', button(page, words.activation.activate));
    });
  });
}

test('an error enters the page as an alert once for each try, and not as the person types on', async ({
  page,
  launch,
  desk,
}) => {
  await desk.send([flyingDay('2027-02-09')]);
  const { changeId } = await desk.send([flyingDay('2027-02-09', '08:30')]);
  await launch(`/changes/${changeId}`);
  await button(page, en.approval.approve).click();
  const heard = await page.evaluateHandle(() => {
    const alerts = new Map<Element, string>();
    new MutationObserver(() => {
      for (const alert of document.querySelectorAll('[role=alert]'))
        alerts.set(alert, alerts.get(alert) ?? alert.textContent);
    }).observe(document.body, { subtree: true, childList: true });
    return alerts;
  });
  const expected: string[] = [];
  for (const [password, ...sayings] of [
    ['', 'Enter your password'],
    ['', 'Enter your password'],
    ['wrong', 'Not approved', 'Wrong password. 2 tries left.'],
  ]) {
    await page.getByLabel(en.approval.password).pressSequentially(password);
    await button(page, en.approval.confirm).click();
    expected.push(...sayings);
    await expect.poll(() => heard.evaluate((alerts) => [...alerts.values()])).toEqual(expected);
  }
});

test('a change can be approved on a small phone held sideways', async ({ page, launch, desk }) => {
  await page.setViewportSize({ width: SMALL.height, height: SMALL.width });
  await desk.send([flyingDay('2027-02-09')]);
  const { changeId } = await desk.send([flyingDay('2027-02-09', '08:30')]);
  await launch(`/changes/${changeId}`);
  await button(page, en.approval.approve).click();
  await page.getByLabel(en.approval.password).fill(PASSWORD);
  await expect(button(page, en.common.close)).toBeInViewport({ ratio: 1 });
  await expectNothingCutOff(page);
  await button(page, en.approval.confirm).click();
  await expect(page.getByRole('alert')).toHaveText(en.approval.done);
});
