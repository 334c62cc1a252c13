import type { Page } from '@playwright/test';
import { button, expect, pdfFile, pngFile, test as base } from './support';
import { attach, bubble, composer, say, startChat, tapLine } from './support/messaging';

type Chat = Awaited<ReturnType<typeof startChat>>;

/** An open chat, on a line that the test can cut. */
const test = base.extend<{ line: Awaited<ReturnType<typeof tapLine>>; chat: Chat }>({
  line: async ({ page }, provide) => provide(await tapLine(page)),
  chat: async ({ server, crew, launch, line }, provide) => {
    const chat = await startChat(server, crew);
    await chat.reply('How can we help?');
    await launch(chat.route);
    await line.ready();
    await expect.poll(chat.unread).toBe(0);
    await provide(chat);
  },
});

const ownWords = async (chat: Chat) =>
  (await chat.stored()).slice(1).map(({ text, attachment }: any) => text ?? attachment.name);

/** A press sooner than this after another is taken for half of a double tap. */
const pause = (page: Page) => page.waitForTimeout(600);

test('a message that the server stored as the line dropped is not confirmed, and then sent', async ({
  page,
  line,
  chat,
}) => {
  line.cutAtSend = 'after';
  await say(page, 'I am ill');
  await expect(bubble(page, 'I am ill')).toContainText('Not confirmed');
  await expect(bubble(page, 'I am ill').getByRole('button')).toHaveText(['Retry']);

  await page.goto('/chat');
  await expect(page.getByText('Not confirmed · I am ill')).toBeVisible();
  await line.mend();
  await expect(page.getByText('I am ill', { exact: true })).toBeVisible();
  await expect(page.getByTestId('badge-chat')).toBeHidden();
  await page.getByText('I am ill').click();
  await expect(bubble(page, 'I am ill')).toContainText(/Sent$/);
  expect(await ownWords(chat)).toEqual(['I am ill']);
});

test('one that never arrived is then not sent, in its own words and with a mark on the tab', async ({
  page,
  line,
  chat,
}) => {
  line.cutAtSend = 'before';
  await say(page, 'I am ill');
  await expect(bubble(page, 'I am ill')).toContainText('Not confirmed');
  await button(page, 'Back').click();
  await line.mend();
  await expect(page.getByTestId(`conversation-${chat.id}`)).toHaveText(/JSTNot sent · I am ill$/);
  await expect(page.getByRole('tab', { name: 'Chat, Not sent' }).getByTestId('badge-chat')).toHaveText('!');
  expect(await ownWords(chat)).toEqual([]);
});

test("a failed photo's caption and name outlive a reload", async ({ page, line, chat }) => {
  line.cut();
  await attach(page, 'receipt.png', pngFile());
  await say(page, 'My taxi fare');
  await expect(bubble(page, 'My taxi fare')).toContainText('Not sent');
  await line.mend();
  await page.reload();
  await expect(bubble(page, 'My taxi fare')).toContainText(/receipt.png.*Not sent.*Attach the file again/);
  await button(page, 'Edit').click();
  await expect(composer(page)).toHaveValue('My taxi fare');
  expect(await ownWords(chat)).toEqual([]);
});

for (const [pressed, other] of [
  ['First', 'Second'],
  ['Second', 'First'],
] as const) {
  test(`a double tap on Delete under "${pressed}" leaves "${other}"`, async ({ page, line, chat }) => {
    line.cut();
    for (const text of ['First', 'Second']) await say(page, text);
    await expect(button(page, 'Delete')).toHaveCount(2);
    await button(bubble(page, pressed), 'Delete').dblclick({ delay: 60 });
    await pause(page);
    await expect(page.getByTestId('message')).toHaveText([/How can we help/, new RegExp(other)]);
    expect(await ownWords(chat)).toEqual([]);
  });
}

test('a picked file outlasts a search, text waits behind it, and its upload can be cancelled', async ({
  page,
  chat,
}) => {
  const held: (() => unknown)[] = [];
  await page.route('**/api/attachments', (route) => void held.push(() => route.fallback()));
  async function sendBoth(name: string, text: string) {
    await attach(page, name, pdfFile());
    await expect(page.getByText(name)).toBeVisible();
    await button(page, 'Search messages').click();
    await button(page, 'Close search').click();
    await say(page, `Here is ${name}`);
    await say(page, text);
    await expect(bubble(page, text)).toContainText('Waiting for the file above');
    await expect.poll(() => held.length).toBe(1);
  }

  await sendBoth('visa.pdf', 'Is that all?');
  await held.pop()!();
  await expect(bubble(page, 'Is that all?')).toContainText(/Sent$/);

  await sendBoth('wrong.pdf', 'Thanks');
  await Promise.all([page.waitForEvent('requestfailed'), button(bubble(page, 'wrong.pdf'), 'Cancel').click()]);
  await expect(bubble(page, 'Thanks')).toContainText(/Sent$/);
  await expect(composer(page)).toHaveValue('Here is wrong.pdf');
  expect(await ownWords(chat)).toEqual(['Here is visa.pdf', 'Is that all?', 'Thanks']);
  expect((await chat.stored())[1].attachment.name).toBe('visa.pdf');
});
