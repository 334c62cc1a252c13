import type { Page, WebSocketRoute } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { button, expect, ok, test, type CrewClient, type TestServer } from '.';

export const publishNotice = (server: TestServer, id: string, fields: object = {}) =>
  ok(server.office.put(`/notices/${id}`, { senderName: 'Operations', title: id, body: '', ...fields }));

/** A conversation with Crew Scheduling, and staff's side of it. */
export async function startChat(server: TestServer, crew: CrewClient, about: object = {}) {
  const { id } = await ok(crew.post('/conversations', { desk: 'Crew Scheduling', ...about }));
  const path = `/conversations/${id}`;
  return {
    id,
    route: `/chat/${id}`,
    reply: (text?: string, fields: object = {}) => ok(server.office.post(`${path}/messages`, { text, ...fields })),
    read: () => ok(server.office.post(`${path}/read`)),
    async fill(first: number, last: number) {
      for (let number = first; number <= last; number += 1)
        await this.reply(`Line ${number}${'\nand more'.repeat(number % 3)}`);
    },
    readOnAnotherPhone: async () => ok(crew.post(`${path}/read`, { upTo: (await ok(crew.get(path))).lastMessage.id })),
    unread: async (): Promise<number> => (await ok(crew.get(path))).unreadCount,
    /** Oldest first. */
    stored: async () => (await ok(crew.get(`${path}/messages`))).reverse(),
  };
}

export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message', exact: true });

export const bubble = (page: Page, text: string) =>
  page.getByTestId('message').filter({ has: page.getByText(text, { exact: true }) });

export async function say(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

export async function attach(page: Page, name: string, content: Buffer) {
  // From disk, since a large buffer takes Playwright seconds to hand over.
  const path = test.info().outputPath(name);
  writeFileSync(path, content);
  const chooser = page.waitForEvent('filechooser');
  await button(page, name.endsWith('.pdf') ? 'Attach file' : 'Attach image').click();
  await (await chooser).setFiles(path);
}

/** Scripts the local push gateway for the next launch. */
export const scriptPush = (page: Page, script: { status?: string; token?: string; launchTap?: object }) =>
  page.addInitScript((json) => {
    if (!sessionStorage.getItem('crewsched.push')) sessionStorage.setItem('crewsched.push', json);
  }, JSON.stringify(script));

export async function push(page: Page, event: 'receive' | 'tap', payload: object) {
  await page.waitForFunction(() => 'crewschedPush' in window);
  await page.evaluate(`crewschedPush.${event}(${JSON.stringify(payload)})`);
}

/** Resolves once the app's next socket is signed in. Call it before what makes the app connect. */
export const socketReady = (page: Page) =>
  new Promise<void>((resolve) =>
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => String(payload).includes('"ready"') && resolve()),
    ),
  );

/** Stands between the app and the server, and leaves the app's own files in reach. Call it before launching. */
export async function tapLine(page: Page) {
  const sockets = new Set<WebSocketRoute>();
  const line = {
    passes: 'all' as 'all' | 'requests' | 'nothing',
    /** Cuts the line at the next message, before or after the server has it. */
    cutAtSend: undefined as 'before' | 'after' | undefined,
    isReady: false,
    cut() {
      Object.assign(line, { passes: 'nothing', cutAtSend: undefined, isReady: false });
      for (const socket of sockets) void socket.close();
      sockets.clear();
    },
    async mend(passes: 'all' | 'requests' = 'all') {
      line.passes = passes;
      await page.evaluate(() => dispatchEvent(new Event('online')));
    },
    ready: () => expect.poll(() => line.isReady).toBe(true),
  };
  await page.route('**/api/**', (route) => (line.passes === 'nothing' ? route.abort() : route.fallback()));
  await page.routeWebSocket(/socket/, (socket) => {
    if (line.passes !== 'all') return void socket.close();
    sockets.add(socket);
    const toServer = socket.connectToServer();
    socket.onMessage((frame) =>
      line.cutAtSend === 'before' && String(frame).includes('"send"') ? line.cut() : toServer.send(frame),
    );
    toServer.onMessage((frame) => {
      if (line.cutAtSend === 'after' && String(frame).includes('"message"')) line.cut();
      if (!sockets.has(socket)) return;
      socket.send(frame);
      line.isReady = true;
    });
  });
  return line;
}
