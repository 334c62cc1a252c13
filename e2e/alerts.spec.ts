import { NOW, button, dayOff, expect, flightDetails, flyingDay, ok, pngFile, test, upload } from './support';
import { composer, publishNotice, push, scriptPush, socketReady, startChat } from './support/messaging';
import { blockSockets, holdReplies, setVisibility, signOut, storedText } from './support/steps';

test('each of the five events shows a banner that opens its target', async ({ page, server, crew, desk, launch }) => {
  await desk.send([flyingDay('2027-02-10')]);
  const chat = await startChat(server, crew);
  await Promise.all([socketReady(page), launch('/notices')]);
  await expect(page.getByText('No notices found')).toBeVisible();
  const follow = (title: string) => page.getByTestId('alert-banner').getByText(title, { exact: true }).click();

  await publishNotice(server, 'N1', { body: 'Wear a coat' });
  await expect(page.getByTestId('notice-N1')).toBeVisible();
  await follow('New notice');
  await expect(page.getByText('Wear a coat')).toBeVisible();

  await ok(server.office.put('/flights/CS053-20270210-HND', flightDetails('2027-02-10', { memo: 'VIP on board' })));
  await follow('Flight memo');
  await expect(page.getByText('VIP on board')).toBeVisible();

  await ok(server.office.put('/flights/CS058-20270210-CTS/status', { asOf: NOW, cancelled: true }));
  await follow('Flight status');
  await expect(page.getByTestId('flight-status')).toContainText('Cancelled');

  await chat.reply('Call us');
  await follow('New message');
  await expect(page.getByText('Call us')).toBeVisible();

  await desk.send([flyingDay('2027-02-10', '08:30')]);
  await follow('Schedule change');
  await expect(page.getByTestId('impact')).toContainText('1 h 30 min earlier');
});

test('a tap whose target is missing opens the list', async ({ page, launch }) => {
  await launch('/settings');
  for (const targetId of ['gone', null]) {
    for (const [type, tab] of [
      ['notice', 'Notices'],
      ['flight_status', 'Schedule'],
      ['schedule_change', targetId ? 'Changes' : 'Schedule'],
      ['chat', 'Chat'],
      ['flight_memo', 'Schedule'],
    ]) {
      await push(page, 'tap', { type, targetId });
      await expect(page.getByRole('tab', { name: tab, selected: true })).toBeVisible();
    }
  }
});

test('a status push opens a flight that the phone has yet to hear of, and the schedule once it has gone', async ({
  page,
  server,
  desk,
  launch,
}) => {
  const alert = { type: 'flight_status', targetId: 'CS053-20270210-HND' };
  await blockSockets(page);
  await launch('/notices');
  await expect.poll(() => storedText(page)).toContain('syncedAt');
  const sync = await holdReplies(page, /api\/sync/);
  await desk.send([flyingDay('2027-02-10')]);
  await ok(server.office.put(`/flights/${alert.targetId}/status`, { asOf: NOW, cancelled: true }));
  await Promise.all([page.waitForResponse(/api\/flights/), push(page, 'tap', alert)]);
  sync.release();
  await expect(page.getByTestId('flight-status')).toContainText('Cancelled');

  await page.goto('/notices');
  await desk.approve((await desk.send([dayOff('2027-02-10')])).changeId);
  await push(page, 'tap', alert);
  await expect(page.getByRole('tab', { name: 'Schedule', selected: true })).toBeVisible();
});

test('a tap is not hidden by an open sheet', async ({ page, server, desk, launch }) => {
  await desk.send([flyingDay('2027-02-10')]);
  const { changeId } = await desk.send([flyingDay('2027-02-10', '08:30')]);
  await publishNotice(server, 'N1');
  await launch(`/changes/${changeId}`);
  await button(page, 'Approve').click();
  await push(page, 'tap', { type: 'notice', targetId: 'N1' });
  await expect(button(page, 'Inquire')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('denied permission reads "Alerts off", with a way to system settings', async ({ page, launch }) => {
  await scriptPush(page, { status: 'off' });
  await launch('/settings');
  await expect(page.getByText('Alerts off')).toBeVisible();
  await expect(button(page, 'Open system settings')).toBeVisible();
});

test('signing out offline clears chat now, and the device token once online', async ({
  page,
  server,
  crew,
  launch,
}) => {
  await scriptPush(page, { status: 'on', token: 'phone-1' });
  await launch((await startChat(server, crew)).route);
  await expect.poll(async () => (await ok(crew.get('/me'))).pushToken).toBe('phone-1');
  await composer(page).fill('A private draft');
  await expect.poll(() => storedText(page)).toContain('A private draft');
  await button(page, 'Back').click();

  await page.context().setOffline(true);
  await signOut(page);
  await expect.poll(() => storedText(page)).not.toContain('A private draft');
  await page.context().setOffline(false);
  await expect.poll(async () => (await crew.get('/me')).status).toBe(401);
});

test('an alert of an unknown kind brings a sync, and no banner', async ({ page, desk, launch }) => {
  await desk.send([flyingDay('2027-02-10')]);
  let isConnected = false;
  await page.routeWebSocket(/socket/, (socket) =>
    socket.connectToServer().onMessage((frame) => {
      isConnected = true;
      socket.send(String(frame).replace('schedule_change', 'newer_kind'));
    }),
  );
  await launch();
  await expect(page.getByTestId('day-2027-02-10')).toBeVisible();
  await expect.poll(() => isConnected).toBe(true);
  await desk.send([flyingDay('2027-02-10', '08:30')]);
  await expect(page.getByTestId('badge-changes')).toHaveText('1');
  await expect(page.getByTestId('alert-banner')).toHaveCount(0);
});

test('a schedule change is seen behind a viewer, behind a sheet, after a spell away and under later alerts', async ({
  page,
  server,
  crew,
  desk,
  launch,
}) => {
  await desk.send([flyingDay('2027-02-10')]);
  await publishNotice(server, 'N1', { attachments: [await ok(upload(server.office, pngFile(), 'map.png'))] });
  const chat = await startChat(server, crew);
  const banners = page.getByTestId('alert-banner');
  const change = banners.getByText('Schedule change');

  for (const [path, opener, departure] of [
    ['/notices/N1', page.getByText('map.png'), '08:30'],
    ['/notices', button(page, 'Search notices'), '07:30'],
  ] as const) {
    await Promise.all([socketReady(page), launch(path)]);
    await opener.click();
    const { changeId } = await desk.send([flyingDay('2027-02-10', departure)]);
    await expect(change).toBeVisible();
    await page.clock.fastForward(10_000);
    await change.click();
    await expect(page).toHaveURL(`/changes/${changeId}`);
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await setVisibility(page, 'hidden');
  await desk.send([flyingDay('2027-02-10', '06:30')]);
  await desk.send([flyingDay('2027-03-01')]);
  await publishNotice(server, 'N2');
  await chat.reply('Call us');
  await expect(banners).toHaveText([/Schedule change/, /New message/]);
  await page.clock.fastForward(10_000);
  await expect(banners).toHaveText([/Schedule change/, /New message/]);
  await setVisibility(page, 'visible');
  await page.clock.fastForward(6000);
  await expect(banners).toHaveText([/Schedule published/, /New notice/]);
});
