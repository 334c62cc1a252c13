import { FEBRUARY, PASSWORD, button, expect, february, flyingDay, rosterDesk, test as base } from './support';
import { activate, approveWith, blockSockets, holdReplies, returnAfter, signOut, storedText } from './support/steps';

const TENTH = '2027-02-10';

const test = base.extend<{ changeId: string }>({
  changeId: async ({ desk }, provide) => {
    await desk.send(february(), FEBRUARY);
    await provide((await desk.send([flyingDay(TENTH, '08:30')])).changeId);
  },
});

test('the sheet restates the new report, a double tap sends once, and the password is kept nowhere', async ({
  page,
  launch,
  changeId,
}) => {
  const seen = [];
  page.on('console', (message) => seen.push(message.text()));
  page.on('request', (request) => seen.push(request.url()));
  await launch(`/changes/${changeId}`);
  await button(page, 'Approve').click();
  await expect(page.getByText('Your next report: Tue 9 Feb, 09:00 JST at HND')).toBeVisible();
  await page.getByLabel('Crew-system password').fill(PASSWORD);
  await button(page, 'Confirm').evaluate((confirm: HTMLElement) => [confirm.click(), confirm.click()]);
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
  expect(seen.filter((entry) => entry.endsWith('/approve'))).toHaveLength(1);
  expect(`${seen} ${await storedText(page)} ${await page.content()}`).not.toContain(PASSWORD);
});

test('a change replaced while it is read cannot be approved, and links to its replacement', async ({
  page,
  launch,
  desk,
  changeId,
}) => {
  await launch(`/changes/${changeId}`);
  await button(page, 'Approve').click();
  await desk.send([flyingDay(TENTH, '07:00')]);
  await expect(page.getByText('Replaced by newer change')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Approve|Confirm)$/ })).toHaveCount(0);

  await button(page, 'View newer change').click();
  await expect(page.getByTestId('impact')).toContainText('Report 3 h earlier');
  await desk.send([flyingDay(TENTH)]);
  await expect(page.getByText('Withdrawn by staff')).toBeVisible();
});

test('with no socket, a replaced change still ends as replaced', async ({ page, launch, desk, changeId }) => {
  await blockSockets(page);
  await launch(`/changes/${changeId}`);
  await expect(button(page, 'Approve')).toBeVisible();
  await desk.send([flyingDay(TENTH, '07:00')]);
  await approveWith(page, PASSWORD);
  await expect(button(page, 'View newer change')).toBeVisible();
  expect((await desk.change(changeId)).status).toBe('SUPERSEDED');
});

test('a lost request leaves it pending, and a lost reply ends as approved', async ({
  page,
  launch,
  desk,
  changeId,
}) => {
  await blockSockets(page);
  await launch(`/changes/${changeId}`);
  await page.route(/approve$/, (route) => route.abort(), { times: 1 });
  await approveWith(page, PASSWORD);
  await expect(page.getByText('This change has not been approved.')).toBeVisible();

  await page.route(/approve$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Confirm').click();
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
  expect((await desk.change(changeId)).status).toBe('APPROVED');
});

test('a reply that never comes times out after 15 s, and the change is read again', async ({
  page,
  launch,
  changeId,
}) => {
  await blockSockets(page);
  await launch(`/changes/${changeId}`);
  const reply = await holdReplies(page, /approve$/);
  await approveWith(page, PASSWORD);
  await reply.answered;
  await expect(button(page, 'Confirm')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(15_000);
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
});

test('approval on another phone closes the sheet on this one', async ({ page, launch, server, crew, changeId }) => {
  await launch(`/changes/${changeId}`);
  await button(page, 'Approve').click();
  await rosterDesk(server.office, await server.signIn(crew.id)).approve(changeId);
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test("the server's lockout is honoured, outlives restart and sign-out, and ends after 15 minutes", async ({
  page,
  launch,
  server,
  crew,
  desk,
  changeId,
}) => {
  for (let attempt = 0; attempt < 3; attempt++) await desk.approve(changeId, 'wrong');
  await launch(`/changes/${changeId}`);
  await approveWith(page, PASSWORD);
  await expect(page.getByText('Too many attempts')).toBeVisible();
  await expect(page.getByText(/^Try again in 14:\d\d/)).toBeVisible();

  await page.goto('/');
  await signOut(page);
  await activate(page, crew.id, await server.issueCode(crew.id));
  await page.getByTestId('badge-header').click();
  await button(page, 'Approve').click();
  await expect(page.getByText('Too many attempts')).toBeVisible();

  await returnAfter(page, server, 16);
  await expect(page.getByText('Too many attempts')).toHaveCount(0);
  await page.getByLabel('Crew-system password').fill(PASSWORD);
  await button(page, 'Confirm').click();
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
});
