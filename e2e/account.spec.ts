import type { Page } from '@playwright/test';
import { PASSWORD, button, expect, flyingDay, ok, rosterDesk, test } from './support';
import { activate, signOut } from './support/steps';

const alerts = (page: Page) => page.getByRole('alert');
const expectChosen = (page: Page, name: string) => expect(button(page, name)).toHaveAttribute('aria-pressed', 'true');

async function pressActivate(page: Page) {
  await Promise.all([page.waitForResponse(/auth\/activate/), button(page, 'Activate').click()]);
}

test('a mistyped password brings a hint to check all three fields, and ten of them the real wait', async ({
  page,
  server,
  crew,
}) => {
  await page.goto('/');
  await page.getByLabel('Account ID').fill(crew.id);
  await page.getByLabel('Password', { exact: true }).fill('mistyped');
  await page.getByLabel('Activation code').fill(await server.issueCode(crew.id));
  for (let tries = 0; tries < 10; tries++) await pressActivate(page);
  await expect(alerts(page)).toHaveText('Activation code invalid or expired');
  await expect(page.getByText('Check all three fields')).toBeVisible();

  await pressActivate(page);
  await expect(alerts(page)).toHaveText('Too many requests. Try again in 15 minutes.');
  await button(page, '日本語').click();
  await expect(alerts(page)).toContainText('15分後');
});

test("a proxy's own limit gives its wait too, and is not called offline", async ({ page, launch }) => {
  await page.route(/\/api\/(sync|notices)/, (route) =>
    route.fulfill({ status: 429, headers: { 'Retry-After': '130' } }),
  );
  await launch();
  await expect(alerts(page)).toHaveText(/Could not refresh[^]*Try again in 3 minutes/);
  await launch('/notices');
  await expect(page.getByText('Too many requests. Try again in 3 minutes.', { exact: true })).toBeVisible();
});

test('field errors follow the language, and a field with none gains none', async ({ page }) => {
  await page.goto('/');
  await button(page, '日本語').click();
  await button(page, 'English').click();
  await expect(alerts(page)).toHaveCount(0);

  await page.getByLabel('Password', { exact: true }).fill('secret');
  await page.getByLabel('Activation code').fill('SHORT');
  await button(page, 'Activate').click();
  await expect(alerts(page)).toHaveText(['Enter your account ID', 'The code is 8 letters or digits']);
  await button(page, '日本語').click();
  await expect(alerts(page)).toHaveText(['アカウントIDを入力してください', 'コードは英数字8文字です']);
});

for (const ending of ['a sign-out', 'an ended session']) {
  test(`after ${ending}, a colleague starts in JST and the list, on a phone that is still dark`, async ({
    page,
    launch,
    server,
    crew,
  }) => {
    const colleague = await server.addCrew();
    await rosterDesk(server.office, colleague).send([flyingDay('2027-02-09')]);
    await launch('/settings');
    await button(page, 'UTC').click();
    await button(page, 'Dark').click();
    await button(page, 'Back').click();
    await button(page, 'Calendar').click();
    if (ending === 'a sign-out') await signOut(page);
    else await ok(crew.post('/auth/sign-out')).then(() => page.reload());

    await activate(page, colleague.id, await server.issueCode(colleague.id));
    await expect(page.getByTestId('next-report')).toContainText('09:00');
    await expectChosen(page, 'JST');
    await expectChosen(page, 'List');
    await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  });
}

test('somebody who comes back finds their own zone', async ({ page, launch, server, crew }) => {
  await launch();
  await button(page, 'UTC').click();
  await signOut(page);
  await page.reload();
  await activate(page, crew.id, await server.issueCode(crew.id));
  await expectChosen(page, 'UTC');
});

test('when the reply to Activate is lost, the same phone gets in after a restart, and no other', async ({
  page,
  server,
  crew,
}) => {
  const code = await server.issueCode(crew.id);
  await page.route(/auth\/activate/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.goto('/');
  await activate(page, crew.id, code);
  await expect(alerts(page)).toHaveText('Connection required');
  const other = await server.anonymous.post('/auth/activate', { accountId: crew.id, password: PASSWORD, code });
  expect(other.status).toBe(401);

  await page.reload();
  await activate(page, crew.id, code);
  await expect(page.getByTestId('next-report')).toBeVisible();
  await signOut(page);
  await activate(page, crew.id, code);
  await expect(alerts(page)).toHaveText('Activation code invalid or expired');
});

test('the same crew list signs nobody out, and a new password does', async ({ page, launch, server, crew, desk }) => {
  await launch();
  await server.putCrew(crew.id);
  await desk.send([flyingDay('2027-02-09')]);
  await expect(page.getByTestId('next-report')).toContainText('09:00');
  await server.putCrew(crew.id, { password: 'reset' });
  await expect(page.getByText('Your session has ended')).toBeVisible();
});
