import type { Page } from '@playwright/test';
import { button, expect, ok, pngFile, test, upload } from './support';
import { bubble, publishNotice, say, socketReady, startChat, tapLine } from './support/messaging';
import { setVisibility, storedText } from './support/steps';

const NEWS = 'Report moved to 05:00';

const line = (page: Page, number: number) => page.getByText(new RegExp(`^Line ${number}\\b`));
const row = (page: Page, number: number) => page.getByTestId('message').filter({ has: line(page, number) });
const unreadBanner = (page: Page) => page.getByRole('button', { name: /^Unread messages/ });

/** Long enough for the app to have sent any receipt that it was going to. */
const linger = (page: Page) => page.waitForTimeout(1200);

async function scrollUntil(page: Page, distance: number, text: ReturnType<typeof line>) {
  await page.getByTestId('messages').hover();
  await expect(async () => {
    await page.mouse.wheel(0, distance);
    await expect(text).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
}

const DISTRACTIONS = {
  'scrolled up': {
    begin: (page: Page) => scrollUntil(page, -3000, line(page, 1)),
    sign: unreadBanner,
    end: (page: Page) => unreadBanner(page).click(),
  },
  searching: {
    begin: (page: Page) => button(page, 'Search messages').click(),
    sign: unreadBanner,
    end: (page: Page) => unreadBanner(page).click(),
  },
  'looking at a file': {
    begin: (page: Page) => page.getByText('gate.png').click(),
    sign: (page: Page) => page.getByRole('dialog').getByTestId('alert-banner'),
    end: (page: Page) => button(page, 'Close').click(),
  },
  'in another app': {
    begin: (page: Page) => setVisibility(page, 'hidden'),
    sign: (page: Page) => page.getByTestId('alert-banner'),
    end: (page: Page) => setVisibility(page, 'visible'),
  },
};

for (const [name, { begin, sign, end }] of Object.entries(DISTRACTIONS)) {
  test(`a message that comes while ${name} is unread until it is shown`, async ({ page, server, crew, launch }) => {
    const chat = await startChat(server, crew);
    await chat.fill(1, 20);
    await chat.reply(undefined, { attachmentId: (await ok(upload(server.office, pngFile(), 'gate.png'))).id });
    await chat.readOnAnotherPhone();
    await Promise.all([socketReady(page), launch(chat.route)]);
    await expect(page.getByText('gate.png')).toBeInViewport();

    await begin(page);
    await chat.reply(NEWS);
    await expect(sign(page)).toBeVisible();
    await linger(page);
    expect(await chat.unread()).toBe(1);

    await end(page);
    await expect(page.getByText(NEWS)).toBeInViewport();
    await expect(page.getByText('New messages')).toBeInViewport();
    await expect.poll(chat.unread).toBe(0);
    await expect(sign(page)).toBeHidden();
  });
}

for (const [read, unread] of [
  [0, 120],
  [60, 120],
  [100, 48],
] as const) {
  test(`${unread} unread after ${read} read open at the first, and are read as they are shown`, async ({
    page,
    server,
    crew,
    launch,
  }) => {
    const chat = await startChat(server, crew);
    await chat.fill(1, read);
    if (read) await chat.readOnAnotherPhone();
    await chat.fill(read + 1, read + unread);
    await launch(chat.route);
    await expect.poll(chat.unread).toBeLessThan(unread);
    await linger(page);
    await expect(page.getByText('New messages')).toBeInViewport();
    await expect(line(page, read + 1)).toBeInViewport();
    const left = await chat.unread();
    await expect(line(page, read + unread - left)).toBeInViewport({ ratio: 1 });
    await expect(unreadBanner(page)).toContainText(`Show ${left}`);

    await scrollUntil(page, 3000, row(page, read + unread));
    await expect.poll(chat.unread).toBe(0);
  });
}

test('neither a flood nor sending a message passes over what is unread', async ({ page, server, crew, launch }) => {
  const chat = await startChat(server, crew);
  await chat.fill(1, 1);
  const wire = await tapLine(page);
  await launch(chat.route);
  await expect.poll(chat.unread).toBe(0);
  wire.cut();
  await chat.fill(2, 70);
  await wire.mend();
  await expect.poll(chat.unread).toBeLessThan(69);
  await linger(page);
  await expect(line(page, 2)).toBeInViewport();
  const left = await chat.unread();
  expect(left).toBeGreaterThan(55);

  await say(page, 'Just landed');
  await expect(page.getByText('Just landed')).toBeInViewport();
  await linger(page);
  expect(await chat.unread()).toBe(left);
  await unreadBanner(page).click();
  await expect(line(page, 71 - left)).toBeInViewport();
});

test('what is read with no line or no socket stays read, and staff are told', async ({
  page,
  server,
  crew,
  launch,
}) => {
  const chat = await startChat(server, crew);
  await chat.fill(1, 20);
  const wire = await tapLine(page);
  wire.passes = 'requests';
  await launch('/chat');
  await expect(page.getByTestId('badge-chat')).toHaveText('20');
  await page.getByTestId(`conversation-${chat.id}`).click();
  await expect.poll(chat.unread).toBeLessThan(20);

  wire.cut();
  await scrollUntil(page, 3000, row(page, 20));
  await expect(unreadBanner(page)).toBeHidden();
  await page.goto('/chat');
  await expect(page.getByText('Line 20')).toBeVisible();
  await expect(page.getByLabel(/unread/).or(page.getByTestId('badge-chat'))).toHaveCount(0);
  expect(await chat.unread()).toBeGreaterThan(0);
  await wire.mend('requests');
  await expect.poll(chat.unread).toBe(0);
});

test('an unread chat that is 56th in the list raises the badge', async ({ page, server, crew, launch }) => {
  await (await startChat(server, crew)).reply(NEWS);
  for (let number = 1; number <= 55; number += 1) await startChat(server, crew, { desk: `Desk ${number}` });
  await launch();
  await expect(page.getByTestId('badge-chat')).toHaveText('1');
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(page.getByText(NEWS)).toBeInViewport();
});

test('a found message opens in its place, however far back', async ({ page, server, crew, launch }) => {
  const chat = await startChat(server, crew);
  await chat.fill(1, 59);
  await chat.reply('Haneda is shut for the typhoon');
  await chat.fill(61, 220);
  await chat.readOnAnotherPhone();
  await Promise.all([socketReady(page), launch(chat.route)]);
  async function find() {
    await button(page, 'Search messages').click();
    await page.getByRole('textbox').fill('typhoon haneda');
    await page.getByTestId('found-message').click();
    await expect(bubble(page, 'Haneda is shut for the typhoon')).toBeInViewport({ ratio: 1 });
    for (const neighbour of [59, 61]) await expect(line(page, neighbour)).toBeInViewport();
  }
  await find();
  await say(page, 'Is it open again?');
  await expect(page.getByText('Is it open again?')).toBeInViewport();
  await find();
  await button(page, 'Back to the latest').click();
  await expect(line(page, 220)).toBeInViewport();
  await find();
  await scrollUntil(page, 3000, line(page, 220));
  await expect(button(page, 'Back to the latest')).toBeHidden();
});

test('a message taller than the screen is read once its end has been shown', async ({ page, server, crew, launch }) => {
  const chat = await startChat(server, crew);
  await chat.reply('Step\n'.repeat(45));
  await launch(chat.route);
  await expect(unreadBanner(page)).toBeVisible();
  await linger(page);
  expect(await chat.unread()).toBe(1);
  await unreadBanner(page).click();
  await expect.poll(chat.unread).toBe(0);
});

test('a launch straight into a chat still counts what came while the app was closed', async ({
  page,
  server,
  crew,
  launch,
}) => {
  const chat = await startChat(server, crew);
  await launch();
  await expect.poll(() => storedText(page)).toContain('/unread');
  await page.goto('about:blank');
  await publishNotice(server, 'N1');
  await Promise.all([socketReady(page), launch(chat.route)]);
  await chat.reply(NEWS);
  await expect.poll(chat.unread).toBe(0);
  await button(page, 'Back').click();
  await expect(page.getByTestId('badge-notices')).toHaveText('1');
});
