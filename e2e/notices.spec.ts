import { button, expect, ok, pdfFile, test, upload } from './support';
import { publishNotice } from './support/messaging';

test('a notice is read, its Japanese PDF opens, and Inquire quotes it', async ({ page, server, crew, launch }) => {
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
  expect(await ok(crew.get('/conversations'))).toMatchObject([{ contactDesk: 'Operations', topicRef: 'N1' }]);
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
  await search({ 'To date': '2027-02-02' });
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

test('the list goes on past its first page', async ({ page, server, launch }) => {
  for (let number = 1; number <= 60; number += 1) await publishNotice(server, `N${number}`);
  await launch('/notices');
  await page.getByTestId('notice-N60').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByTestId('notice-N1')).toBeInViewport({ timeout: 300 });
  }).toPass();
});
