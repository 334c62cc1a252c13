import { button, expect, flyingDay, ok, pngFile, test } from './support';
import { attach, bubble, composer, say, socketReady, startChat } from './support/messaging';

test('the Contact Guide starts a chat, and replies count as unread until seen', async ({
  page,
  server,
  crew,
  launch,
}) => {
  await ok(
    server.office.put('/contact-categories', [
      { id: 'pay', label: 'Allowances', desk: 'Payroll', hours: '09:00–17:00' },
    ]),
  );
  await Promise.all([socketReady(page), launch('/chat')]);
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await button(page, 'New chat').click();
  await page.getByRole('button', { name: /Allowances.*Payroll.*09:00–17:00/ }).click();
  await say(page, 'Is my per diem paid?');
  await expect(bubble(page, 'Is my per diem paid?')).toContainText('13:00 JSTSent');
  await composer(page).fill('Half a thought');
  await button(page, 'Back').click();

  const chat = await startChat(server, crew, { desk: 'Payroll' });
  await chat.reply('Yes.');
  await chat.reply('On Friday.');
  await expect(page.getByTestId('badge-chat')).toHaveText('2');
  await page.reload();
  await page.getByRole('button', { name: /Payroll.*On Friday.*2 unread/ }).click();
  await expect(composer(page)).toHaveValue('Half a thought');
  await expect.poll(async () => (await chat.stored()).at(-1).readByPeer).toBe(true);
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

test("Ask staff opens a chat with the change's desk that quotes its ID", async ({ page, desk, launch }) => {
  await desk.send([flyingDay('2027-02-10')]);
  const { changeId } = await desk.send([flyingDay('2027-02-10', '08:30')], { desk: 'Day of Operations' });
  await launch(`/changes/${changeId}`);
  await button(page, 'Ask staff').click();
  await expect(page.getByRole('heading', { name: 'Day of Operations' })).toBeVisible();
  await expect(page.getByTestId('topic')).toHaveText(`Change for 10 FebID ${changeId}`);
  await page.getByTestId('topic').click();
  await expect(page).toHaveURL(`/changes/${changeId}`);
});

test('a server restart in the middle of a chat loses and repeats nothing', async ({ page, server, crew, launch }) => {
  const chat = await startChat(server, crew);
  await Promise.all([socketReady(page), launch(chat.route)]);
  await say(page, 'Before');
  await expect(bubble(page, 'Before')).toContainText('Sent');

  await server.stop();
  await say(page, 'During');
  await expect(bubble(page, 'During')).toContainText('Connection required');
  // Staff answer before the phone is back, so no frame tells it.
  await page.context().setOffline(true);
  await server.restart();
  await chat.read();
  await chat.reply('Meanwhile');
  await page.context().setOffline(false);
  await expect(bubble(page, 'Meanwhile')).toBeVisible();
  await expect(bubble(page, 'Before')).toContainText('Read');

  await button(bubble(page, 'During'), 'Retry').click();
  await expect(bubble(page, 'During')).toContainText('Sent');
  await expect(page.getByTestId('message')).toHaveCount(3);
  expect((await chat.stored()).map(({ text }: { text: string }) => text)).toEqual(['Before', 'Meanwhile', 'During']);
});

test("an image shows, and the server's refusal shows on its bubble", async ({ page, server, crew, launch }) => {
  await Promise.all([socketReady(page), launch((await startChat(server, crew)).route)]);
  await attach(page, '搭乗券.png', pngFile());
  await button(page, 'Send').click();
  await expect(bubble(page, '搭乗券.png').locator('img')).toHaveJSProperty('naturalWidth', 240);
  await page.getByText('搭乗券.png').click();
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 240);
  await button(page, 'Close').click();

  await attach(page, 'renamed.pdf', Buffer.from('Not a PDF'));
  await button(page, 'Send').click();
  const refused = bubble(page, 'renamed.pdf');
  await expect(refused).toContainText('Only JPEG, PNG, HEIC and PDF files can be sent');
  await expect(refused.getByRole('button')).toHaveText(['Delete']);
  await button(refused, 'Delete').click();
  await expect(refused).toBeHidden();
});

test('a file stays open while new messages push its bubble out of view', async ({ page, server, crew, launch }) => {
  const chat = await startChat(server, crew);
  await Promise.all([socketReady(page), launch(chat.route)]);
  await attach(page, 'visa.png', pngFile());
  await button(page, 'Send').click();
  await bubble(page, 'visa.png').locator('img').click();
  const otherPhone = await crew.connect();
  for (let number = 1; number <= 30; number += 1) {
    otherPhone.send({ type: 'send', conversationId: chat.id, text: `Line ${number}` });
    await expect(bubble(page, `Line ${number}`)).toBeAttached();
  }
  await expect(bubble(page, 'visa.png')).toHaveCount(0);
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 240);
});

test('history opens at its end and pages back, and search covers all of it', async ({ page, server, crew, launch }) => {
  const chat = await startChat(server, crew);
  await chat.reply('ﾊﾟｽﾎﾟｰﾄ');
  for (let number = 2; number <= 120; number += 1) await chat.reply(`Line ${number}${number % 3 ? '' : '\nand more'}`);
  await chat.readOnAnotherPhone();
  await launch(chat.route);
  await expect(page.getByText('Line 120')).toBeInViewport();
  await chat.reply('Newest');
  await expect(page.getByText('Newest')).toBeInViewport();

  await button(page, 'Search messages').click();
  await page.getByRole('textbox').fill('パス');
  await expect(page.getByTestId('found-message')).toHaveText([/ﾊﾟｽﾎﾟｰﾄ/]);
  await page.getByRole('textbox').fill('visa');
  await expect(page.getByText('No messages', { exact: true })).toBeVisible();
  await button(page, 'Close search').click();

  await page.getByText('Newest').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('ﾊﾟｽﾎﾟｰﾄ')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await say(page, 'Back at the end');
  await expect(page.getByText('Back at the end')).toBeInViewport();
});

test('a subject of a shared desk reaches the office, and a long desk name keeps to two lines', async ({
  page,
  server,
  launch,
}) => {
  const desk = 'Crew Documents, Licensing and International Travel Administration Centre, Haneda';
  const guide = ['Visas', 'Licences'].map((label) => ({ id: label, label, desk, hours: '' }));
  await ok(server.office.put('/contact-categories', guide));
  await page.setViewportSize({ width: 320, height: 568 });
  await Promise.all([socketReady(page), launch('/contacts')]);
  await page.getByText('Licences').click();
  await say(page, 'When does mine expire?');
  await expect(bubble(page, 'When does mine expire?')).toContainText(/Sent$/);
  expect(await ok(server.office.get('/events'))).toMatchObject([{ conversation: { category: { id: 'Licences' } } }]);
  await expect(page.getByTestId('topic')).toHaveText('Licences');
  const lines = (title: HTMLElement) => title.clientHeight / parseFloat(getComputedStyle(title).lineHeight);
  expect(await page.getByRole('heading', { name: desk }).evaluate(lines)).toBe(2);
});
