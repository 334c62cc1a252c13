import type { Page } from '@playwright/test';
import {
  CODES,
  FEBRUARY,
  NOW,
  PASSWORD,
  button,
  expect,
  feb,
  february,
  flightDetails,
  flyingDay,
  flyingMonth,
  mixedDays,
  ok,
  test,
} from './support';
import { bubble, publishNotice, say, socketReady, startChat } from './support/messaging';
import { approveWith, blockSockets, showDate, storedText } from './support/steps';

const card = (page: Page, day: number) => page.getByTestId(`day-${feb(day)}`);
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const cutApi = (page: Page) => page.route(/\/api\//, (route) => route.abort());

/** The API's paths that the app asks for during `act`, and until it has acted on every event. */
async function requestsDuring(page: Page, act: () => Promise<unknown>) {
  const paths: string[] = [];
  const note = (request) => request.url().includes('/api/') && paths.push(new URL(request.url()).pathname.slice(4));
  page.on('request', note);
  await act();
  await page.clock.runFor(6000);
  await page.evaluate(() => fetch('/favicon.ico'));
  page.off('request', note);
  return paths;
}

test('a launch, a change, an approval, 38 flights and ten network events each cost few requests', async ({
  page,
  launch,
  desk,
  server,
}) => {
  await desk.send(flyingMonth('2027-02'));
  await launch();
  for (const row of ['/sync', '/unread']) await expect.poll(() => storedText(page)).toContain(row);
  expect(await requestsDuring(page, () => Promise.all([socketReady(page), page.reload()]))).toEqual([
    '/sync',
    '/unread',
  ]);

  const marker = card(page, 9).getByText(/^Change pending/);
  const change = () => desk.send([flyingDay(feb(9), '08:30')]).then(() => marker.waitFor());
  expect(await requestsDuring(page, change)).toEqual(['/sync']);

  const reading = () => Promise.all([page.waitForResponse(/api\/sync/), marker.click()]);
  expect(await requestsDuring(page, reading)).toEqual([expect.stringMatching(/seen$/), '/sync']);

  const approval = () => approveWith(page, PASSWORD).then(() => button(page, 'View schedule').click());
  expect(await requestsDuring(page, approval)).toEqual([expect.stringMatching(/approve$/), '/sync']);

  const flights = (await desk.schedule({ from: feb(9), to: feb(27) })).flatMap(({ jobs }) => jobs).reverse();
  const ofFlights = await requestsDuring(page, async () => {
    for (const { flightId } of flights)
      await ok(server.office.put(`/flights/${flightId}`, flightDetails(feb(9), { memo: 'Snow' })));
    await expect(card(page, 9).getByRole('img', { name: 'Flight memo' })).toBeVisible();
  });
  expect([flights.length, ofFlights.length <= 5]).toEqual([38, true]);

  const events = () => page.evaluate(() => Array.from({ length: 10 }, () => dispatchEvent(new Event('online'))));
  expect(await requestsDuring(page, events)).toEqual([]);
});

test('a correction to an old month on the disk, and a new explanation, arrive by sync', async ({
  page,
  launch,
  desk,
  server,
}) => {
  await desk.send([flyingDay('2025-03-10')]);
  await desk.send(mixedDays('2027-01-01', feb(28)));
  await launch('/?date=2025-03-10');
  await expect.poll(() => storedText(page)).toContain('months/2025-03');
  await Promise.all([socketReady(page), page.goto('/')]);

  await desk.send([flyingDay('2025-03-10', '11:00')]);
  await ok(server.office.put('/codes', [{ ...CODES[0], description: 'Flying at home.' }]));
  await expect.poll(() => page.clock.runFor(5000).then(() => storedText(page))).toContain('Flying at home.');
  await cutApi(page);
  await showDate(page, '2025-03-10');
  await expect(page.getByTestId('day-2025-03-10')).toContainText('Report 10:00');
  await button(page.getByTestId('day-2025-03-10'), 'DOM').click();
  await expect(page.getByRole('dialog')).toContainText('Flying at home.');
});

test('the Contact Guide, unsent messages, and notices and chats once loaded are readable offline', async ({
  page,
  launch,
  server,
  crew,
}) => {
  await ok(
    server.office.put('/contact-categories', [{ id: 'pay', label: 'Allowances', desk: 'Payroll', hours: '9–17' }]),
  );
  await publishNotice(server, 'Typhoon', { body: 'Stay indoors.' });
  const chat = await startChat(server, crew);
  await chat.reply('Report moved to 05:00');
  await blockSockets(page);
  await launch('/notices');
  await expect(page.getByText('Typhoon')).toBeVisible();
  await expect(page.getByTestId('badge-chat')).toHaveText('1');
  await openTab(page, 'Chat');
  await page.getByTestId(`conversation-${chat.id}`).click();
  await say(page, 'On my way');
  await expect.poll(() => storedText(page)).toContain('/threads/');

  await cutApi(page);
  await page.goto('/contacts');
  await expect(page.getByText('Payroll')).toBeVisible();
  await page.goto('/notices');
  await page.getByText('Typhoon').click();
  await expect(page.getByText('Stay indoors.')).toBeVisible();
  await page.goto(chat.route);
  await expect(page.getByRole('heading', { name: 'Crew Scheduling' })).toBeVisible();
  await expect(bubble(page, 'Report moved to 05:00')).toBeVisible();
  await expect(bubble(page, 'On my way')).toContainText('Not sent');
  await expect(page.getByText('Anything newer is not shown')).toBeVisible();
});

test("putting the phone's clock back does not stop it from syncing", async ({ page, launch, desk }) => {
  await desk.send(february(), FEBRUARY);
  await Promise.all([socketReady(page), launch()]);
  await expect(card(page, 9)).toBeVisible();
  await page.clock.setSystemTime(Date.parse(NOW) - 3_600_000);
  await desk.send([flyingDay(feb(9), '08:30')]);
  await expect(card(page, 9)).toContainText('Change pending');
});

test('a replaced change stays marked until its replacement has come', async ({ page, launch, desk }) => {
  await desk.send(february(), FEBRUARY);
  await desk.send([flyingDay(feb(9), '08:30')]);
  await blockSockets(page);
  await launch();
  await card(page, 9)
    .getByText(/^Change pending/)
    .click();
  await desk.send([flyingDay(feb(9), '07:00')]);
  await page.route(/\/api\/sync/, (route) => route.abort());
  await approveWith(page, PASSWORD);
  await expect(page.getByRole('dialog')).toContainText('Replaced by newer change');
  await page.goto('/');
  await expect(card(page, 9)).toContainText('Change pending');
});

test('a screen that failed recovers by itself', async ({ page, launch, desk, server }) => {
  await desk.send([flyingDay('2027-03-20')]);
  await ok(server.office.put('/flights/CS053-20270320-HND', flightDetails('2027-03-20', { memo: 'Snow' })));
  await page.route(/\/api\/flights/, (route) => route.abort());
  await launch('/flights/CS053-20270320-HND');
  await expect(page.getByText('Connection required')).toBeVisible();
  await page.unrouteAll();
  await page.clock.runFor(10_000);
  await expect(page.getByText('Snow')).toBeVisible();
});

test("a fault of the app's own is not blamed on the server, and leaves a way back", async ({ page, launch, desk }) => {
  await desk.send(february(), FEBRUARY);
  await page.route(/\/api\/notices/, (route) => route.fulfill({ json: [{ id: 'n', publishedAt: 'never' }] }));
  await launch();
  await expect(card(page, 9)).toBeVisible();
  await openTab(page, 'Notices');
  await expect(page.getByText('The app could not show this screen')).toBeVisible();
  await button(page, 'Back to the schedule').click();
  await expect(card(page, 9)).toBeVisible();

  const syncWith = async (parts: object) => {
    await page.route(/\/api\/sync/, (route) => route.fulfill({ json: { cursor: 'c', ...parts } }), { times: 1 });
    await button(page, 'Refresh').click();
  };
  await syncWith({ changes: 7 });
  await expect(page.getByText(/^The app could not read the update – last updated/)).toBeVisible();
  await syncWith({ codes: [null] });
  await button(page, 'Download my roster again').click();
  await expect(card(page, 9)).toContainText('Report 09:00');
});

test('a screen that is already drawn follows a change of language', async ({ page, launch, desk }) => {
  await desk.send(february(), FEBRUARY);
  await desk.send([flyingDay(feb(9), '08:30')]);
  await launch();
  await expect(card(page, 9)).toContainText('Change pending');
  await button(page, 'Settings').click();
  await button(page, '日本語').click();
  await button(page, '戻る').click();
  await expect(card(page, 9)).toContainText(/9日\(火\).*変更未承認 · 9日\(火\)の出頭.*出頭 09:00/);
  expect(await page.locator('body').innerText()).not.toMatch(/[a-z]{2}/);
});
