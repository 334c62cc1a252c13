// The present app on the phone storage that commit 0526dfa left, against that commit's database.
import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { RELEASED, startUpgradedServer } from '../server/test/released';
import { PASSWORD, button, expect, test as base } from './support';
import { bubble, composer } from './support/messaging';
import { approveWith, blockSockets, exportMonth, showDate, storedText } from './support/steps';

const fixture = (name: string) => JSON.parse(readFileSync(new URL(`released/${name}`, import.meta.url), 'utf8'));

const STORED_ROWS: Record<string, string> = fixture('local-storage.json');
const EVENT_IDS: string[] = fixture('event-ids.json');

const AFTER_THE_LOCKOUT = Date.parse(RELEASED.writtenAt) + 20 * 60_000;

const webRoot = process.env.WEB_ROOT ?? fileURLToPath(new URL('../dist/web', import.meta.url));

const test = base.extend({
  baseURL: async ({}, provide) => {
    const server = await startUpgradedServer({ webRoot, now: () => AFTER_THE_LOCKOUT });
    await provide(server.url);
    await server.close();
  },
  storageState: ({ baseURL }, provide) => {
    const localStorage = Object.entries(STORED_ROWS).map(([name, value]) => ({ name, value }));
    return provide({ cookies: [], origins: [{ origin: baseURL!, localStorage }] });
  },
});

const day = (page: Page, date: string) => page.getByTestId(`day-${date}`);

async function shownDay(page: Page, date: string) {
  await showDate(page, date);
  await expect(day(page, date)).toBeInViewport();
  return day(page, date);
}

/** The released rows have no `pickupUtc`, so the word shows that the server's have taken their place. */
async function launchAndRefresh(page: Page) {
  await page.clock.setSystemTime(AFTER_THE_LOCKOUT);
  await page.goto('/');
  await expect.poll(() => storedText(page)).toContain('pickupUtc');
}

test('with the server out of reach, the released roster, settings and pending change show', async ({ page }) => {
  await page.route('**/api/**', (route) => route.abort());
  await blockSockets(page);
  await page.goto('/');
  await expect(page.getByTestId('cell-2027-02-10')).toHaveAccessibleName(/Change pending/);

  await button(page, 'List').click();
  // In UTC, as was chosen.
  await expect(await shownDay(page, '2027-02-09')).toContainText(/CS053.*01:00.*02:35/);
  await expect(await shownDay(page, '2027-02-12')).toContainText('Stay');
  const endingAtNarita = await shownDay(page, '2027-02-17');
  await expect(endingAtNarita).toContainText('NRT');
  await expect(endingAtNarita).not.toContainText('Stay');
  await expect(page.getByRole('article', { name: 'Thursday 18 February' })).toContainText('No duty');

  await (await shownDay(page, '2027-02-10')).getByText('Change pending').click();
  await expect(page.getByTestId('impact')).toContainText('1 h 30 min earlier');
});

test('so do the lockout, the draft and the unsent message', async ({ page }) => {
  // No request is answered. One that failed would keep the approval sheet from opening.
  await page.route('**/api/**', () => undefined);
  await blockSockets(page);
  await page.goto(`/changes/${RELEASED.pendingChanges.C1001}`);
  await button(page, 'Approve').click();
  await expect(page.getByText('Too many attempts')).toBeVisible();

  const [, conversationId] = /"conversationId":"(.+?)"/.exec(STORED_ROWS['crewsched/1/cache/C1001/typed'])!;
  await page.goto(`/chat/${conversationId}`);
  await expect(composer(page)).toHaveValue('Shall I take a taxi');
  // That release did not record whether a message had left the phone.
  await expect(bubble(page, 'The bus has not come')).toContainText('Not confirmed');
  await page.unroute('**/api/**');
  await page.reload();
  await expect(bubble(page, 'The bus has not come')).toContainText('Not sent');
});

test('after a refresh nothing is marked as updated, and the pending change is approved', async ({ page }) => {
  const updateMarks = page.getByText(/^(Updated|Staff updated)/);
  await launchAndRefresh(page);
  await button(page, 'List').click();
  const tenth = await shownDay(page, '2027-02-10');
  await expect(updateMarks).toHaveCount(0);

  await tenth.getByText('Change pending').click();
  await approveWith(page, PASSWORD);
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();

  await page.goto('/?date=2027-02-10');
  await expect(tenth).toContainText('CS051');
  await expect(tenth).not.toContainText('Change pending');
  await expect(updateMarks).toHaveCount(0);
});

test('the exported month has the released event ids', async ({ page }) => {
  await launchAndRefresh(page);
  expect((await exportMonth(page)).join('\n').match(/(?<=^UID:)(?!\S+\.stay-)\S+/gm)).toEqual(EVENT_IDS);
});
