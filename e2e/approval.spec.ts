import type { Page } from '@playwright/test';
import { takeBackup } from '../server/test/support/backups';
import {
  FEBRUARY,
  PASSWORD,
  button,
  doubleTextSize,
  expect,
  expectAccessible,
  expectNothingCutOff,
  february,
  flyingDay,
  ok,
  rosterDesk,
  test as base,
} from './support';
import {
  activate,
  approveWith,
  blockSockets,
  goOffline,
  holdReplies,
  returnAfter,
  setClocks,
  signOut,
  storedText,
} from './support/steps';
import { en, ja } from './support/words';

const TENTH = '2027-02-10';

const test = base.extend<{ changeId: string }>({
  changeId: async ({ desk }, provide) => {
    await desk.send(february(), FEBRUARY);
    await provide((await desk.send([flyingDay(TENTH, '08:30')])).changeId);
  },
});

const sheet = (page: Page) => page.getByRole('dialog');
const verdict = (page: Page) => page.getByTestId('verdict');

async function expectVerdict(page: Page, words: string | RegExp) {
  await expect(verdict(page)).toContainText(words);
  await expect(verdict(page)).toBeInViewport({ ratio: 1 });
}

async function expectApproved(page: Page) {
  await expectVerdict(page, 'Approved. Your schedule is updated');
  await expect(sheet(page)).toHaveCount(0);
}

/** Keeps the next approval on the line. `arrive` hands it to the server, whether or not the phone still waits. */
async function slowApproval(page: Page) {
  await page.route(/approve$/, () => undefined, { times: 1 });
  const sent = page.waitForRequest(/approve$/);
  async function arrive() {
    const request = await sent;
    return (await page.request.fetch(request)).status();
  }
  return { sent, arrive };
}

/** The approval reaches the server or does not, and then the line goes. */
const cutLineDuringApproval = (page: Page, { arrives }: { arrives: boolean }) =>
  page.route(
    /approve$/,
    async (route) => {
      await page.route('**/api/**', (later) => later.abort());
      if (arrives) await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

function answerBusy(page: Page, times: number) {
  const json = { code: 'BUSY', message: 'The server is busy. Try again shortly', retryAfterSec: 5 };
  return page.route(/approve$/, (route) => route.fulfill({ status: 503, json }), { times });
}

test('the sheet restates the new report, a double tap sends once, and the password is kept nowhere', async ({
  page,
  launch,
  changeId,
}) => {
  const seen = [];
  page.on('console', (message) => seen.push(message.text()));
  page.on('request', (request) => seen.push(request.url()));
  await launch(`/changes/${changeId}`);
  await button(page, 'Approve').click();
  await expect(page.getByText('Your next report: Tue 9 Feb, 09:00 JST at HND')).toBeVisible();
  await page.getByLabel('Crew-system password').fill(PASSWORD);
  await button(page, 'Confirm').evaluate((confirm: HTMLElement) => [confirm.click(), confirm.click()]);
  await expectApproved(page);
  expect(seen.filter((entry) => entry.endsWith('/approve'))).toHaveLength(1);
  expect(`${seen} ${await storedText(page)} ${await page.content()}`).not.toContain(PASSWORD);
});

test('a change replaced while it is read cannot be approved, and links to its replacement', async ({
  page,
  launch,
  desk,
  changeId,
}) => {
  await launch(`/changes/${changeId}`);
  await button(page, 'Approve').click();
  await desk.send([flyingDay(TENTH, '07:00')]);
  await expect(sheet(page)).toContainText(/Not approved.*Replaced by newer change/);
  await expect(page.getByRole('button', { name: /^(Approve|Confirm)$/ })).toHaveCount(0);

  await button(page, 'View newer change').click();
  await expect(page.getByTestId('impact')).toContainText('Report 3 h earlier');
  await desk.send([flyingDay(TENTH)]);
  await expectVerdict(page, 'Withdrawn by staff');
});

test('with no socket, a replaced change still ends as replaced', async ({ page, launch, desk, changeId }) => {
  await blockSockets(page);
  await launch(`/changes/${changeId}`);
  await expect(button(page, 'Approve')).toBeVisible();
  await desk.send([flyingDay(TENTH, '07:00')]);
  await approveWith(page, PASSWORD);
  await expect(button(page, 'View newer change')).toBeVisible();
  expect((await desk.change(changeId)).status).toBe('SUPERSEDED');
});

test('a lost request leaves it pending, and a lost reply ends as approved', async ({
  page,
  launch,
  desk,
  changeId,
}) => {
  await blockSockets(page);
  await launch(`/changes/${changeId}`);
  await page.route(/approve$/, (route) => route.abort(), { times: 1 });
  await approveWith(page, PASSWORD);
  await expectVerdict(page, 'Not approved. Confirm again');

  await page.route(/approve$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Confirm').click();
  await expectApproved(page);
  expect((await desk.change(changeId)).status).toBe('APPROVED');
});

test('a reply that never comes times out after 15 s, and the change is read again', async ({
  page,
  launch,
  changeId,
}) => {
  await blockSockets(page);
  await launch(`/changes/${changeId}`);
  const reply = await holdReplies(page, /approve$/);
  await approveWith(page, PASSWORD);
  await reply.answered;
  await expect(button(page, 'Confirm')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(15_000);
  await expectApproved(page);
});

test('a busy server costs no try, and reads "Not approved" only once the attempt cannot arrive again', async ({
  page,
  launch,
  changeId,
}) => {
  await launch(`/changes/${changeId}`);
  await answerBusy(page, 3);
  const closing = await holdReplies(page, /close-attempt$/);
  const sent = page.waitForRequest(/approve$/);
  await approveWith(page, PASSWORD);
  await expectVerdict(page, /Not confirmed yet.*The server is busy/);
  closing.release();
  const refused = /Not approved. Confirm again.*The server was busy. You have not lost a try/;
  await expectVerdict(page, refused);
  expect((await page.request.fetch(await sent)).status()).toBe(410);

  for (let again = 0; again < 2; again++) {
    await Promise.all([page.waitForResponse(/close-attempt$/), button(page, 'Confirm').click()]);
    await expectVerdict(page, refused);
  }
  await expect(sheet(page)).not.toContainText('left');
  await button(page, 'Confirm').click();
  await expectApproved(page);
});

test('approval on another phone closes the sheet on this one', async ({ page, launch, server, crew, changeId }) => {
  await launch(`/changes/${changeId}`);
  await button(page, 'Approve').click();
  await rosterDesk(server.office, await server.signIn(crew.id)).approve(changeId);
  await expectApproved(page);
});

test("the server's lockout is honoured, outlives restart and sign-out, and ends after 15 minutes", async ({
  page,
  launch,
  server,
  crew,
  desk,
  changeId,
}) => {
  for (let attempt = 0; attempt < 3; attempt++) await desk.approve(changeId, 'wrong');
  await launch(`/changes/${changeId}`);
  await approveWith(page, PASSWORD);
  await expect(page.getByText('Too many attempts')).toBeVisible();
  await expect(page.getByText(/^Try again in 14:\d\d minutes/)).toBeVisible();

  await page.goto('/');
  await signOut(page);
  await activate(page, crew.id, await server.issueCode(crew.id));
  await page.getByTestId('badge-header').click();
  await button(page, 'Approve').click();
  await expect(page.getByText('Too many attempts')).toBeVisible();

  await returnAfter(page, server, 16);
  await expect(page.getByText('Too many attempts')).toHaveCount(0);
  await page.getByLabel('Crew-system password').fill(PASSWORD);
  await button(page, 'Confirm').click();
  await expectApproved(page);
});

test('after a restore, it says to confirm again only once that can work', async ({
  page,
  launch,
  server,
  changeId,
}) => {
  await blockSockets(page);
  await launch(`/changes/${changeId}`);
  await expect.poll(() => storedText(page)).toContain('syncedAt');
  const restore = await takeBackup(server);
  await restore();
  await approveWith(page, PASSWORD);
  await expectVerdict(page, /^Not approvedAccount password requiredFirst tap “Enter password”/);

  await button(page, 'Cancel').click();
  await page.getByText('Enter password', { exact: true }).click();
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Confirm').click();
  await expectVerdict(page, /^Not approved. Confirm again$/);
});

test('success stays in view until it is dismissed', async ({ page, launch, server, changeId }) => {
  await launch(`/changes/${changeId}`);
  await approveWith(page, PASSWORD);
  await expectApproved(page);
  server.clock.advance(120_000);
  await page.clock.fastForward(120_000);
  await expectApproved(page);
  await button(page, 'Dismiss this message').click();
  await expect(verdict(page)).toHaveCount(0);
  await expect(button(page, 'View schedule')).toBeVisible();
});

const LONG_CHANGE = ['2027-02-09', TENTH, '2027-02-11'];

const STAFF_ENDINGS = {
  'Withdrawn by staff': ({ desk }) => desk.send(february(), FEBRUARY),
  'Replaced by newer change': ({ desk }) => desk.send([flyingDay(TENTH, '07:00')]),
  async 'Recorded as flown by staff'({ page, server, id }) {
    await setClocks(page, server, '2027-02-12T00:00:00Z');
    await ok(server.office.post(`/changes/${id}/record`, {}));
  },
};

for (const [words, end] of Object.entries(STAFF_ENDINGS)) {
  test(`Confirm at the end of a long change, just too late, shows "${words}"`, async ({
    page,
    launch,
    desk,
    server,
  }) => {
    await desk.send(february(), FEBRUARY);
    const { changeId: id } = await desk.send(LONG_CHANGE.map((date) => flyingDay(date, '08:30')));
    await blockSockets(page);
    await launch(`/changes/${id}`);
    await expect(page.getByTestId('impact')).toBeVisible();
    await button(page, 'Next difference').waitFor();
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 9000);
    await expect(page.getByTestId('lead')).not.toBeInViewport();
    await button(page, 'Approve').click();
    await page.getByLabel('Crew-system password').fill(PASSWORD);
    const sync = await holdReplies(page, /api\/sync/);
    await end({ page, desk, server, id });
    await button(page, 'Confirm').click();
    await expect(sheet(page)).toContainText(`Not approved${words}`);

    sync.release();
    await button(sheet(page), 'Close').click();
    await expectVerdict(page, words);
    await expect(button(page, 'Approve')).toHaveCount(0);
  });
}

test.describe('on a line that takes 22 s', () => {
  test('an approval that arrives after "Not approved" is refused', async ({ page, launch, desk, changeId }) => {
    await launch(`/changes/${changeId}`);
    const approval = await slowApproval(page);
    await approveWith(page, PASSWORD);
    await approval.sent;
    await page.clock.fastForward(15_000);
    await expectVerdict(page, /Not approved. Confirm again.*took too long/);
    expect(await approval.arrive()).toBe(410);
    expect((await desk.change(changeId)).status).toBe('PENDING');

    await button(page, 'Confirm').click();
    await expectApproved(page);
  });

  test('for every call, it is not confirmed and then approved', async ({ page, launch, changeId }) => {
    await blockSockets(page);
    await launch(`/changes/${changeId}`);
    await button(page, 'Approve').click();
    await expect(page.getByTestId('next-call')).toBeVisible();
    await page.route('**/api/**', () => undefined);
    const approval = await holdReplies(page, /approve$/);
    const closing = await holdReplies(page, /close-attempt$/);
    await page.getByLabel('Crew-system password').fill(PASSWORD);
    await button(page, 'Confirm').click();
    await approval.answered;
    await page.clock.fastForward(15_000);
    await closing.answered;
    await page.clock.fastForward(22_000);
    await expectVerdict(page, 'Not confirmed yet');
    closing.release();
    await expectApproved(page);
  });
});

test.describe('Cancel on a slow line', () => {
  test.beforeEach(async ({ page, launch, changeId }) => {
    await blockSockets(page);
    await launch(`/changes/${changeId}`);
  });

  for (const password of [PASSWORD, 'wrong']) {
    test(`stops a password that has not arrived: ${password}`, async ({ page, desk, changeId }) => {
      const approval = await slowApproval(page);
      const closing = await holdReplies(page, /close-attempt$/);
      await approveWith(page, password);
      await approval.sent;
      await button(page, 'Cancel').click();
      await expectVerdict(page, /Not confirmed yet.*may have arrived before you cancelled/);
      closing.release();
      await expectVerdict(page, /Not approved.*You cancelled/);
      expect(await approval.arrive()).toBe(410);
      expect((await desk.approve(changeId, 'wrong')).body.triesLeft).toBe(2);
    });
  }

  for (const [password, words] of [
    [PASSWORD, 'Approved before you cancelled'],
    ['wrong', 'Wrong password. 2 tries left.'],
  ]) {
    test(`after the password has arrived says "${words}"`, async ({ page }) => {
      const reply = await holdReplies(page, /approve$/);
      await approveWith(page, password);
      await reply.answered;
      await button(page, 'Cancel').click();
      await expectVerdict(page, words);
    });
  }

  test('differs from closing the sheet, which lets the approval go on', async ({ page }) => {
    const reply = await holdReplies(page, /approve$/);
    await approveWith(page, PASSWORD);
    await reply.answered;
    await button(sheet(page), 'Close').click();
    await expectVerdict(page, /Not confirmed yet.*on its way/);
    reply.release();
    await expectApproved(page);
  });
});

test('Confirm offline is not confirmed, and on reconnecting not approved, with nothing queued', async ({
  page,
  context,
  launch,
  desk,
  changeId,
}) => {
  await launch(`/changes/${changeId}`);
  await button(page, 'Approve').click();
  await page.getByLabel('Crew-system password').fill(PASSWORD);
  await context.setOffline(true);
  await button(page, 'Confirm').click();
  await expectVerdict(page, /Not confirmed yet.*Connection required/);

  await context.setOffline(false);
  await expectVerdict(page, 'Not approved. Confirm again');
  expect((await desk.change(changeId)).status).toBe('PENDING');
  await button(page, 'Confirm').click();
  await expectApproved(page);
});

test('a refusal is not told while an earlier attempt could still approve', async ({ page, launch, changeId }) => {
  await launch(`/changes/${changeId}`);
  await page.route(/close-attempt$/, (route) => route.abort());
  const first = await slowApproval(page);
  await approveWith(page, PASSWORD);
  await first.sent;
  await page.clock.fastForward(15_000);
  await expectVerdict(page, 'Not confirmed yet');
  await page.getByLabel('Crew-system password').fill('wrong');
  await button(page, 'Confirm').click();
  await expect(sheet(page)).toContainText('2 tries left');
  await button(sheet(page), 'Close').click();
  await expectVerdict(page, 'Not confirmed yet');
  expect(await first.arrive()).toBe(200);
  await expectApproved(page);
});

for (const { arrives, words } of [
  { arrives: true, words: 'Approved. Your schedule is updated' },
  { arrives: false, words: 'Not approved. Confirm again' },
]) {
  test(`a cut line reads "Not confirmed yet", also after a restart, and then "${words}"`, async ({
    page,
    launch,
    changeId,
  }) => {
    await blockSockets(page);
    await launch('/changes');
    const card = page.getByTestId(`change-${changeId}`);
    await card.click();
    await cutLineDuringApproval(page, { arrives });
    await approveWith(page, PASSWORD);
    await expectVerdict(page, 'Not confirmed yet');
    await button(sheet(page), 'Close').click();
    await expectVerdict(page, 'Not confirmed yet');
    await expect(button(page, 'Dismiss this message')).toHaveCount(0);
    expect(await storedText(page)).not.toContain(PASSWORD);

    await page.goto('/');
    await expect(page.getByTestId('schedule-list')).toContainText('Your approval is not confirmed yet');
    await page.goto('/changes');
    await expect(card).toContainText('Not confirmed yet');
    await card.click();
    await expect(page.getByTestId('standing').last()).toHaveText(/^Not confirmed yet/);
    await expectVerdict(page, 'Not confirmed yet');

    await page.unroute('**/api/**');
    await page.clock.fastForward(10_000);
    await expectVerdict(page, words);
  });
}

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('a refusal outlives an offline restart, until it is dismissed', async ({ page, launch, changeId }) => {
    await launch(`/changes/${changeId}`);
    await approveWith(page, 'wrong');
    await expect(sheet(page)).toContainText('Wrong password');
    await goOffline(page);
    await page.reload();
    await expectVerdict(page, /Not approved.*Wrong password. 2 tries left/);
    await button(page, 'Dismiss this message').click();
    await expect(verdict(page)).toHaveCount(0);
  });
});

test('Approve opens the sheet once the line is back, before the app has noticed', async ({
  page,
  launch,
  changeId,
}) => {
  await blockSockets(page);
  await launch('/changes');
  await page.getByTestId(`change-${changeId}`).click();
  await expect.poll(() => storedText(page)).toContain('syncedAt');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await button(page, 'Approve').click();
  await expectVerdict(page, 'Connection required');

  await page.unroute('**/api/**');
  await approveWith(page, PASSWORD);
  await expectApproved(page);
});

test('an approval that is learnt of by refresh gives the three tries back, and an older one does not', async ({
  page,
  launch,
  desk,
  changeId,
}) => {
  const other = await desk.send([flyingDay('2027-02-20', '06:00')]);
  await blockSockets(page);
  await launch(`/changes/${other.changeId}`);
  await approveWith(page, 'wrong');
  await expect(sheet(page)).toContainText('2 tries left');

  await desk.approve(changeId);
  await page.reload();
  await button(page, 'Approve').click();
  await expect(sheet(page)).not.toContainText('tries left');

  await page.getByLabel('Crew-system password').fill('wrong');
  await button(page, 'Confirm').click();
  await expect(sheet(page)).toContainText('2 tries left');
  await Promise.all([page.waitForResponse(/api\/sync/), page.reload()]);
  await button(page, 'Approve').click();
  await expect(sheet(page)).toContainText('2 tries left');
});

const SMALL = { width: 320, height: 568 };

for (const { name, words, use, large } of [
  { name: 'light, English', words: en, use: { colorScheme: 'light' }, large: false },
  { name: 'dark, Japanese', words: ja, use: { colorScheme: 'dark', locale: 'ja-JP' }, large: false },
  { name: 'English at 200% text', words: en, use: {}, large: true },
  { name: 'Japanese at 200% text', words: ja, use: { locale: 'ja-JP' }, large: true },
] as const) {
  test.describe(() => {
    test.use({ ...use, viewport: SMALL });

    test(`each outcome is in view, whole and accessible at 320 px: ${name}`, async ({ page, launch, changeId }) => {
      async function check(title: string) {
        await expectVerdict(page, title);
        await expectNothingCutOff(page);
        await expectAccessible(page);
      }
      if (large) await doubleTextSize(page);
      await launch(`/changes/${changeId}`);
      await button(page, words.approval.approve).click();
      await page.getByLabel(words.approval.password).fill('wrong');
      await page.keyboard.press('Enter');
      await check(words.approval.notApproved);
      await expect(page.getByText(words.approval.wrong_other.replace('{{count}}', '2'))).toBeInViewport({ ratio: 1 });

      await page.route(/approve$/, (route) => route.abort(), { times: 1 });
      const closing = await holdReplies(page, /close-attempt$/);
      await page.getByLabel(words.approval.password).fill(PASSWORD);
      await page.keyboard.press('Enter');
      await check(words.approval.unconfirmed);
      closing.release();
      await check(words.approval.confirmAgain);
      await button(page, words.approval.confirm).click();
      await check(words.approval.done);
    });
  });
}
