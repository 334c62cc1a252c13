import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { PASSWORD, button, expect, type TestServer } from '.';

export async function activate(page: Page, accountId: string, code: string) {
  await page.getByLabel('Account ID').fill(accountId);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('Activation code').fill(code);
  await button(page, 'Activate').click();
}

export async function approveWith(page: Page, password: string) {
  await button(page, 'Approve').click();
  await page.getByLabel('Crew-system password').fill(password);
  await button(page, 'Confirm').click();
}

/** Airplane mode, once the app has kept its own files. Needs `serviceWorkers: 'allow'`. */
export async function goOffline(page: Page) {
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await page.context().setOffline(true);
}

export async function signOut(page: Page) {
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await page.getByLabel('Account ID').waitFor();
}

export const storedText = (page: Page) =>
  page.evaluate(() => JSON.stringify([localStorage, sessionStorage, document.cookie]));

/** Follows a link to a date with no reload. */
export const showDate = (page: Page, date: string) =>
  page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/?date=${date}`);

export const setVisibility = (page: Page, state: 'hidden' | 'visible') =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

/** The app goes to the background, and comes back this much later on both clocks. */
export async function returnAfter(page: Page, server: TestServer, minutes: number) {
  await setVisibility(page, 'hidden');
  server.clock.advance(minutes * 60_000);
  await page.clock.setSystemTime(server.clock.now());
  await setVisibility(page, 'visible');
}

/** As on a network that lets no socket through. Call it before launching. */
export const blockSockets = (page: Page) => page.routeWebSocket(/socket/, (socket) => void socket.close());

/** Holds the replies to matching requests. The server has answered by then, so they are as old as the request. */
export async function holdReplies(page: Page, url: RegExp) {
  const { promise: released, resolve } = withResolvers();
  const { promise: answered, resolve: noteAnswer } = withResolvers();
  let holding = true;
  await page.route(url, async (route) => {
    if (!holding) return route.fallback();
    const response = await route.fetch();
    noteAnswer();
    await released;
    await route.fulfill({ response });
  });
  return {
    answered,
    letNewOnesPass: () => void (holding = false),
    release() {
      holding = false;
      resolve();
    },
  };
}

function withResolvers() {
  let resolve!: () => void;
  return { promise: new Promise<void>((done) => (resolve = done)), resolve };
}

export async function setClocks(page: Page, server: TestServer, instant: string) {
  server.clock.set(instant);
  await page.clock.setSystemTime(instant);
}

/** February's calendar file, by its unfolded lines. Needs the calendar view. */
export async function exportMonth(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export month (.ics)').click()]);
  expect(download.suggestedFilename()).toBe('roster-2027-02.ics');
  return readFileSync(await download.path(), 'utf8')
    .replaceAll('\r\n ', '')
    .split('\r\n');
}
