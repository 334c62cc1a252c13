import { MEGABYTE, button, expect, flyingDay, pdfFile, test } from './support';
import { attach, bubble, publishNotice, scriptPush, startChat } from './support/messaging';

test("check 9: searching by sender lists only that sender's notices", async ({ page, server, launch }) => {
  await publishNotice(server, 'N1', { senderName: 'Flight Safety', title: 'De-icing' });
  await publishNotice(server, 'N2', { senderName: 'Crew Training', title: 'Simulator dates' });
  await publishNotice(server, 'N3', { senderName: 'Flight Safety', title: 'Bird strikes' });
  await launch();
  await page.getByRole('tab', { name: 'Notices' }).click();
  const notices = page.getByTestId(/^notice-/);
  await expect(notices).toHaveCount(3);

  await button(page, 'Search notices').click();
  await page.getByLabel('Sender').fill('safety');
  await button(page, 'Search').click();
  await expect(notices).toHaveText([/Bird strikes/, /De-icing/]);
});

test('check 10: a 2 MB PDF gets its read tick, and a 25 MB file is rejected', async ({
  page,
  server,
  crew,
  launch,
}) => {
  const chat = await startChat(server, crew);
  const content = pdfFile('Certificate', 2 * MEGABYTE);
  await launch(chat.route);
  await attach(page, '診断書.pdf', content);
  await button(page, 'Send').click();
  await expect(bubble(page, '診断書.pdf')).toContainText('Sent');
  await chat.read();
  await expect(bubble(page, '診断書.pdf')).toContainText('Read');

  await attach(page, 'manual.pdf', pdfFile('Manual', 25 * MEGABYTE));
  await expect(page.getByText('File too large (max 20 MB)')).toBeVisible();
  await button(page, 'Send').click();
  await expect(page.getByTestId('message')).toHaveCount(1);
  const [{ attachment }] = await chat.stored();
  expect(content.equals((await server.office.get(`/attachments/${attachment.id}`)).body)).toBe(true);
});

test('check 11: a tap on a schedule_change push opens that change from a closed app', async ({
  page,
  desk,
  launch,
}) => {
  await desk.send([flyingDay('2027-02-10'), flyingDay('2027-02-20')]);
  await desk.send([flyingDay('2027-02-10', '12:00')]);
  const { changeId } = await desk.send([flyingDay('2027-02-20', '08:30')]);
  await scriptPush(page, { launchTap: { type: 'schedule_change', targetId: changeId } });
  await launch();
  await expect(page).toHaveURL(`/changes/${changeId}`);
  await expect(page.getByTestId('impact')).toContainText('Report 1 h 30 min earlier on Sat 20');

  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Schedule', selected: true })).toBeVisible();
});
