import type { Page } from '@playwright/test';
import { takeBackup } from '../server/test/support/backups';
import {
  PASSWORD,
  button,
  expect,
  expectAccessible,
  expectNothingCutOff,
  feb,
  flyingDay,
  flyingMonth,
  test,
} from './support';
import { attach, bubble, publishNotice, say, socketReady, startChat } from './support/messaging';
import { approveWith, blockSockets, showDate, signOut, storedText } from './support/steps';

const MARCH_10 = '2027-03-10';

const card = (page: Page, date: string) => page.getByTestId(`day-${date}`);
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const passwordBanner = (page: Page) =>
  page.getByRole('button').filter({ hasText: /^Not updating – last updated 13:0\d JST/ });
const doubtsBanner = (page: Page) => page.getByRole('button').filter({ hasText: /may be wrong/ });

async function typePassword(page: Page, password: string) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await Promise.all([page.waitForResponse(/confirm-password/), button(page, 'Confirm').click()]);
}

async function givePassword(page: Page) {
  await passwordBanner(page).click();
  await Promise.all([socketReady(page), typePassword(page, PASSWORD)]);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('every tab asks for the password, the roster stays readable, and a change comes once it is given', async ({
  page,
  launch,
  server,
  desk,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await desk.send([flyingDay(feb(9))]);
  await Promise.all([socketReady(page), launch()]);
  await expect.poll(() => storedText(page)).toContain('/sync');
  const restore = await takeBackup(server);
  await restore();
  await desk.send([flyingDay(feb(9), '06:00')]);
  await expect(passwordBanner(page)).toContainText('restored from a backup');

  await page.reload();
  for (const tab of ['Changes', 'Notices', 'Chat', 'Schedule']) {
    await openTab(page, tab);
    await expect(passwordBanner(page)).toBeVisible();
  }
  await expect(card(page, feb(9))).toContainText('Report 09:00');
  await expect(page.getByTestId('badge-changes')).toBeHidden();
  await expectNothingCutOff(page);

  await passwordBanner(page).click();
  await typePassword(page, 'mistyped');
  await expect(page.getByRole('dialog')).toContainText('Wrong password');
  await expectAccessible(page);
  await Promise.all([socketReady(page), typePassword(page, PASSWORD)]);
  await expect(page.getByTestId('next-report')).toContainText('05:00');
  await expect(page.getByText(/Not updating|may be wrong|Updated/)).toHaveCount(0);
  expect(await storedText(page)).not.toContain(PASSWORD);
});

test('with no socket, a phone learns of it from any call, is limited in its guesses, and can sign out', async ({
  page,
  launch,
  server,
  crew,
}) => {
  await blockSockets(page);
  await launch();
  await expect.poll(() => storedText(page)).toContain('/sync');
  const restore = await takeBackup(server);
  await restore();
  await openTab(page, 'Notices');
  await passwordBanner(page).click();
  for (let guess = 0; guess < 6; guess += 1) await typePassword(page, `guess ${guess}`);
  await expect(page.getByRole('dialog')).toContainText('Try again in 15 minutes');
  await button(page, 'Close').click();
  await signOut(page);
  await expect.poll(async () => (await crew.get('/me')).status).toBe(401);
});

test('an approval before the password is plainly refused, and goes through after it', async ({
  page,
  launch,
  server,
  desk,
}) => {
  await desk.send([flyingDay(feb(9))]);
  const { changeId } = await desk.send([flyingDay(feb(9), '06:00')]);
  await Promise.all([socketReady(page), launch(`/changes/${changeId}`)]);
  await button(page, 'Approve').waitFor();
  const restore = await takeBackup(server);
  await restore();
  await passwordBanner(page).waitFor();
  await approveWith(page, PASSWORD);
  await expect(page.getByRole('dialog')).toContainText('Account password required');
  await button(page, 'Cancel').click();
  await givePassword(page);
  await approveWith(page, PASSWORD);
  await expect(button(page, 'View schedule')).toBeVisible();
});

for (const moment of ['before', 'after']) {
  test(`a month that the backup never had is sent again ${moment} the password, and 05:00 is not silent`, async ({
    page,
    launch,
    server,
    desk,
  }) => {
    const march = flyingMonth('2027-03').map((day) => (day.date === MARCH_10 ? flyingDay(MARCH_10, '06:00') : day));
    await desk.send([flyingDay(feb(9))]);
    const restore = await takeBackup(server);
    await desk.send(flyingMonth('2027-03'));
    await desk.send(march);
    await launch(`/?date=${MARCH_10}`);
    await expect(card(page, MARCH_10)).toContainText(/Change pending.*Report 09:00/);
    await restore();

    if (moment === 'before') await desk.send(march);
    await givePassword(page);
    if (moment === 'after') {
      await expect(doubtsBanner(page)).toContainText('31 dates may be wrong, from Mon 1 Mar');
      await expect(page.getByText(/Updated|Staff updated/)).toHaveCount(0);
      await doubtsBanner(page).click();
      await expect(page.getByTestId(`doubt-${MARCH_10}`)).toContainText(/phone had.*report 05:00.*Not published yet/);
      await button(page, 'I have checked with staff').click();
      await expect.poll(() => storedText(page)).toContain('areDoubtsChecked\\":true');
      await Promise.all([socketReady(page), page.goto('/')]);
      await desk.send(march);
    }

    await page.getByText('Staff updated Wed 10 Mar', { exact: true }).click();
    await expect(card(page, MARCH_10)).toContainText(/Report 05:00.*Updated · .*05:00/);
    await expect(doubtsBanner(page)).toBeHidden();
  });
}

test('an approved change that the server lost is in doubt until staff send it again', async ({
  page,
  launch,
  server,
  desk,
}) => {
  await desk.send([flyingDay(feb(9)), flyingDay(feb(10))]);
  const restore = await takeBackup(server);
  await desk.approve((await desk.send([flyingDay(feb(9), '06:00')])).changeId);
  await launch();
  await expect(card(page, feb(9))).toContainText('Report 05:00');
  await restore();
  await givePassword(page);

  await expect(card(page, feb(9))).toContainText(/Report 09:00.*Updated/);
  await expect(page.getByText('Staff updated')).toBeHidden();
  await expect(doubtsBanner(page)).toContainText('Tue 9 Feb may be wrong');
  await doubtsBanner(page).click();
  await expect(page.getByTestId(/^doubt-/)).toHaveText([/phone had.*report 05:00.*server now has.*report 09:00/]);
  await expectAccessible(page);
  await button(page, 'Close').click();

  await desk.send([flyingDay(feb(9), '06:00')]);
  await showDate(page, feb(9));
  await expect(card(page, feb(9))).toContainText('Change pending');
  await expect(doubtsBanner(page)).toBeHidden();
});

test('an open chat shows what the server really has, and lost messages as not sent', async ({
  page,
  launch,
  server,
  crew,
}) => {
  const chat = await startChat(server, crew);
  await Promise.all([socketReady(page), launch(chat.route)]);
  await say(page, 'Kept');
  await expect(bubble(page, 'Kept')).toContainText('Sent');
  const restore = await takeBackup(server);
  await chat.reply('Lost reply');
  await say(page, 'Lost question');
  await expect(bubble(page, 'Lost question')).toContainText('Sent');
  await attach(page, 'licence.pdf', Buffer.from('%PDF-1.7\n'));
  await button(page, 'Send').click();
  await expect(bubble(page, 'licence.pdf')).toContainText('Sent');
  await chat.read();
  await expect(bubble(page, 'Kept')).toContainText('Read');

  await restore();
  await chat.reply('New reply');
  await expect(passwordBanner(page)).toBeVisible();
  await say(page, 'Too early');
  await givePassword(page);
  await expect(page.getByTestId('message')).toHaveCount(5);
  await expect(bubble(page, 'Kept')).toContainText('Sent');
  await expect(bubble(page, 'Lost question')).toContainText('Not sent · The server lost it');
  await expect(bubble(page, 'licence.pdf')).toContainText(/Attach the file againDelete$/);
  await expect(bubble(page, 'Too early')).toContainText('Not sent · Account password required');

  await button(bubble(page, 'Lost question'), 'Retry').click();
  await expect(bubble(page, 'Lost question')).toContainText(/Sent$/);
  const inOrder = ['Kept', 'New reply', 'Lost question'];
  expect((await chat.stored()).map(({ text }) => text)).toEqual(inOrder);
  const tops = await Promise.all(inOrder.map(async (text) => (await bubble(page, text).boundingBox())!.y));
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
});

test('a lost notice goes, and a message in a lost conversation can be sent again', async ({
  page,
  launch,
  server,
  crew,
}) => {
  await publishNotice(server, 'Kept notice');
  const restore = await takeBackup(server);
  await publishNotice(server, 'Lost notice');
  await Promise.all([socketReady(page), launch((await startChat(server, crew)).route)]);
  await say(page, 'I am ill');
  await expect(bubble(page, 'I am ill')).toContainText('Sent');
  await page.goto('/notices');
  await expect.poll(() => storedText(page)).toContain('Lost notice');
  await Promise.all([socketReady(page), page.goto('/')]);
  await restore();
  await givePassword(page);

  await expect(page.getByText('A chat message was not sent')).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('Kept notice');
  expect(await storedText(page)).not.toContain('Lost notice');
  await Promise.all([socketReady(page), page.goto('/chat')]);
  await page.getByText('Not sent · I am ill').click();
  await expect(bubble(page, 'I am ill')).toContainText('The server lost it');
  await button(bubble(page, 'I am ill'), 'Retry').click();
  await expect(bubble(page, 'I am ill')).toContainText(/Sent$/);
  expect((await server.office.get('/events')).body).toMatchObject([
    { conversation: { contactDesk: 'Crew Scheduling' }, message: { text: 'I am ill' } },
  ]);
});
