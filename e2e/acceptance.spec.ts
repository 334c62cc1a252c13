import { PASSWORD, button, expect, february, flightDetails, flyingDay, ok, test, FEBRUARY } from './support';
import { activate, approveWith, goOffline } from './support/steps';

test.beforeEach(({ desk }) => desk.send(february(), FEBRUARY));

test('check 1: activation with a valid account and code loads the schedule', async ({ page, server, crew }) => {
  await page.goto('/');
  await activate(page, crew.id, await server.issueCode(crew.id));
  await expect(page.getByTestId('day-2027-02-09')).toContainText('CS053');

  await page.reload();
  await expect(page.getByTestId('day-2027-02-09')).toContainText('CS053');
});

test('check 2: a wrong code shows the error and stays on Activation', async ({ page, crew }) => {
  await page.goto('/');
  await activate(page, crew.id, 'WRONG123');
  await expect(page.getByText('Activation code invalid or expired')).toBeVisible();
  await expect(page.getByLabel('Account ID')).toHaveValue(crew.id);
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('check 3: 01:00 UTC at Tokyo reads 10:00, 01:00 and 10:00', async ({ page, launch }) => {
  await launch();
  for (const [zone, times] of [
    ['JST', '10:00 HND1h3511:35 CTS'],
    ['UTC', '01:00 UTC1h3502:35 UTC'],
    ['LCL', '10:00 HND1h3511:35 CTS'],
  ]) {
    await button(page, zone).click();
    await expect(page.getByTestId('day-2027-02-09')).toContainText(times);
  }
  await page.reload();
  await expect(button(page, 'LCL')).toHaveAttribute('aria-pressed', 'true');
});

test("check 4: a calendar date shows that day's duties, and a restart keeps Calendar", async ({ page, launch }) => {
  await launch();
  await button(page, 'Calendar').click();
  await page.getByTestId('cell-2027-02-10').click();
  await expect(page.getByTestId('day-2027-02-10')).toContainText('Tokyo → Sapporo');

  await page.reload();
  await expect(page.getByTestId('cell-2027-02-10')).toBeVisible();
});

test('check 5: a code opens its explanation', async ({ page, launch }) => {
  await launch();
  await button(page.getByTestId('day-2027-02-09'), 'DOM').click();
  await expect(page.getByRole('dialog')).toContainText('Domestic flying duty.');
  await expect(page.getByRole('dialog')).toContainText('Duty code');
});

test('check 6: 4 landings of 4 show in the warning colour', async ({ page, launch, server }) => {
  const details = flightDetails('2027-02-09', { plannedLandings: 4, maxLandings: 4 });
  await ok(server.office.put('/flights/CS053-20270209-HND', details));
  await launch();
  await page.getByTestId('day-2027-02-09').getByText('CS053').click();
  await expect(page.getByTestId('limit-landings').getByText('4 / 4')).toHaveCSS('color', 'rgb(138, 82, 0)');
  await expect(page.getByTestId('limit-landings')).toContainText('At the limit');
});

test('check 7: approval hides the badge and shows the new duties', async ({ page, launch, desk }) => {
  const { changeId } = await desk.send([flyingDay('2027-02-10', '08:30')]);
  await launch();
  await expect(page.getByTestId('badge-changes')).toHaveText('1');
  await page.getByRole('tab', { name: 'Changes' }).click();
  await page.getByTestId(`change-${changeId}`).click();
  await approveWith(page, PASSWORD);
  await button(page, 'View schedule').click();

  await expect(page.getByTestId('day-2027-02-10')).toContainText('08:30 HND1h3510:05 CTS');
  await expect(page.getByTestId('day-2027-02-10')).not.toContainText('Change pending');
  await expect(page.getByTestId(/^badge-/)).toHaveCount(0);
  expect((await desk.change(changeId)).status).toBe('APPROVED');
});

test('check 8: after three wrong passwords the fourth sends no request', async ({ page, launch, desk }) => {
  const { changeId } = await desk.send([flyingDay('2027-02-10', '08:30')]);
  let requests = 0;
  page.on('request', (request) => (requests += Number(request.url().endsWith('/approve'))));
  await launch(`/changes/${changeId}`);
  await button(page, 'Approve').click();
  const password = page.getByLabel('Crew-system password');
  for (const answer of ['2 tries left', '1 try left', 'Too many attempts', 'Too many attempts']) {
    await password.fill('wrong');
    await button(page, 'Confirm').click();
    await expect(password).toHaveValue('');
    await expect(page.getByText(answer)).toBeVisible();
  }
  expect(requests).toBe(3);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('check 12: an offline launch shows the cache and the banner, and Approve needs a connection', async ({
    page,
    launch,
    desk,
  }) => {
    await desk.send([flyingDay('2027-02-10', '08:30')]);
    await launch();
    await expect(page.getByTestId('day-2027-02-10')).toContainText('Change pending');
    await goOffline(page);
    await page.reload();

    await expect(page.getByText(/^Offline – last updated 13:0\d/)).toBeVisible();
    await page.getByTestId('day-2027-02-10').getByText('Change pending').click();
    await expect(page.getByTestId('impact')).toContainText('Report 1 h 30 min earlier');
    await button(page, 'Approve').click();
    await expect(page.getByText('Connection required')).toBeVisible();
  });
});
