import { button, expect, lockedPdfFile, ok, pdfFile, test, upload } from './support';
import { composer, publishNotice, socketReady, tapLine } from './support/messaging';
import { storedText } from './support/steps';

test('a notice is read, its Japanese PDF opens, and Inquire quotes it', async ({ page, server, launch }) => {
  const attachments = [
    await ok(upload(server.office, pdfFile('防除雪氷の手順'), '手順書.pdf')),
    await ok(upload(server.office, Buffer.from('%PDF-1.4 and no more'), 'damaged.pdf')),
  ];
  await publishNotice(server, 'N1', { title: 'De-icing', body: '<b>Read</b> this', attachments });
  await launch('/notices');
  await expect(page.getByTestId('notice-N1').getByLabel('Unread')).toBeVisible();
  await page.getByTestId('notice-N1').click();
  await expect(page.getByText('<b>Read</b> this')).toBeVisible();

  await page.getByText('手順書.pdf').click();
  await expect(page.frameLocator('iframe').locator('canvas')).toHaveText('防除雪氷の手順');
  await button(page, 'Close').click();
  await page.getByText('damaged.pdf').click();
  await expect(page.getByText('This file cannot be shown here')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Inquire').click();
  await expect(page.getByTestId('topic')).toContainText('Notice: De-icing');
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('notice-N1')).toBeVisible();
  await expect(page.getByLabel('Unread')).toHaveCount(0);
});

test('search goes by JST dates and one character, and says why it finds nothing', async ({ page, server, launch }) => {
  await publishNotice(server, 'eve', { body: '大雪', publishedAt: '2027-02-01T23:59:00+09:00' });
  await publishNotice(server, 'dawn', { body: '大雪', publishedAt: '2027-02-02T00:01:00+09:00' });
  await publishNotice(server, 'noon', { body: '台風', publishedAt: '2027-02-02T12:00:00+09:00' });
  await launch('/notices');
  async function search(fields: Record<string, string>) {
    if (await page.getByRole('dialog').isHidden()) await button(page, 'Search notices').click();
    for (const [label, value] of Object.entries(fields)) await page.getByLabel(label).fill(value);
    await button(page, 'Search').click();
  }

  await search({ Keyword: '雪', 'From date': '2027-02-02', 'To date': '2027-02-01' });
  await expect(page.getByText('The from date must be on or before the to date')).toBeVisible();
  await page.getByLabel('From date').fill('2027-02-01');
  await expect(page.getByText('The from date must be')).toBeHidden();
  await search({ 'From date': '2027-02-02', 'To date': '2027-02-02' });
  await expect(page.getByTestId(/^notice-/)).toHaveText([/dawn.*2 Feb 2027/]);
  await search({ Keyword: '霧' });
  await expect(page.getByText('No notices found')).toBeVisible();

  await page.context().setOffline(true);
  await search({ Keyword: '台' });
  await expect(page.getByText('Connection required')).toBeVisible();
  await page.context().setOffline(false);
  await page.getByRole('button', { name: /Clear/ }).click();
  await expect(page.getByTestId(/^notice-/)).toHaveCount(3);
});

test('the list goes on past its first page, and a correction down there comes to the top', async ({
  page,
  server,
  launch,
}) => {
  for (let number = 1; number <= 60; number += 1) await publishNotice(server, `N${number}`);
  await publishNotice(server, 'N2', { title: 'Corrected' });
  await launch('/notices');
  await expect(page.getByText('Corrected')).toBeInViewport();
  await page.getByTestId('notice-N60').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByTestId('notice-N1')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a notice that comes during a drop raises the badge, and one read offline stays read', async ({
  page,
  server,
  crew,
  launch,
}) => {
  const line = await tapLine(page);
  const badge = page.getByTestId('badge-notices');
  await launch();
  await line.ready();
  await publishNotice(server, 'Live');
  await expect(badge).toHaveText('1');
  line.cut();
  await publishNotice(server, 'Missed');
  await line.mend();
  await expect(badge).toHaveText('2');

  await page.getByRole('tab', { name: 'Notices' }).click();
  await expect(page.getByLabel('Unread')).toHaveCount(2);
  line.cut();
  for (const id of ['Live', 'Missed']) {
    await page.getByTestId(`notice-${id}`).click();
    await expect(button(page, 'Inquire')).toBeVisible();
    await page.goBack();
  }
  await expect(badge).toBeHidden();
  await page.reload();
  await expect(page.getByTestId(/^notice-/)).toHaveCount(2);
  await expect(page.getByLabel('Unread').or(badge)).toHaveCount(0);

  await publishNotice(server, 'Live', { title: 'Corrected meanwhile' });
  await line.mend('requests');
  await expect.poll(async () => (await ok(crew.get('/unread'))).notices).toEqual([{ id: 'Live', revision: 1 }]);
  await expect(page.getByTestId('notice-Live')).toContainText(/Corrected meanwhile.*Unread.*Edited/);
  await expect(badge).toHaveText('1');
});

test('a correction shows at once as edited and unread, and a withdrawn notice leaves the phone', async ({
  page,
  server,
  launch,
}) => {
  await publishNotice(server, 'N1', { title: 'Bus at stop 7' });
  await Promise.all([socketReady(page), launch('/notices')]);
  const card = page.getByTestId('notice-N1');
  await Promise.all([page.waitForResponse(/N1\/read/), card.click()]);
  await button(page, 'Back').click();
  await expect(page.getByTestId('badge-notices')).toBeHidden();

  await publishNotice(server, 'N1', { title: 'Bus at stop 9' });
  await expect(card).toContainText(/Bus at stop 9.*Unread.*Edited/);
  await expect(page.getByTestId('badge-notices')).toHaveText('1');
  await Promise.all([page.waitForResponse(/N1\/read/), card.click()]);
  await expect(page.getByText('Edited by staff on 8 Feb 2027, 13:00 JST')).toBeVisible();

  await ok(server.office.delete('/notices/N1'));
  await expect(page.getByText('Staff withdrew that notice')).toBeVisible();
  await expect(page.getByText('No notices found').filter({ visible: true })).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('Bus at stop');

  await publishNotice(server, 'N1', { body: 'Back at stop 7' });
  await page.getByText('New notice').click();
  await expect(page.getByText('Back at stop 7')).toBeVisible();
});

test('an abandoned Inquire leaves no chat, and a half-written one is kept as a draft', async ({
  page,
  server,
  launch,
}) => {
  await publishNotice(server, 'N1', { title: 'De-icing' });
  for (const [typed, listed] of [
    ['', 'No conversations yet'],
    ['Which fluid', 'Draft · Which fluid'],
  ]) {
    await launch('/notices/N1');
    await button(page, 'Inquire').click();
    await composer(page).fill(typed);
    await page.goto('/chat');
    await expect(page.getByText(listed)).toBeVisible();
  }
  expect(await ok(server.office.get('/conversations'))).toEqual([]);
  await page.getByText('Notice: De-icing').click();
  await expect(composer(page)).toHaveValue('Which fluid');
});

test('a protected PDF asks for its password, and only https addresses are links', async ({ page, server, launch }) => {
  const attachments = [await ok(upload(server.office, lockedPdfFile('hnd2027'), 'Payslip.pdf'))];
  const body = 'See https://crew.example/pay?m=2. Not http://crew.example or javascript:alert(1)';
  await publishNotice(server, 'N1', { body, attachments });
  await launch('/notices/N1');
  await expect(page.getByRole('link')).toHaveAttribute('href', 'https://crew.example/pay?m=2');
  await expect(page.getByText(body)).toBeVisible();

  await page.getByText('Payslip.pdf').click();
  await expect(page.getByText('This PDF is protected with a password')).toBeVisible();
  await page.getByLabel('PDF password').fill('wrong');
  await button(page, 'Open').click();
  await expect(page.getByText('That password does not open it')).toBeVisible();
  await page.getByLabel('PDF password').fill('hnd2027');
  await button(page, 'Open').click();
  await expect(page.frameLocator('iframe').locator('canvas')).toBeVisible();
  expect(await storedText(page)).not.toContain('hnd2027');
});
