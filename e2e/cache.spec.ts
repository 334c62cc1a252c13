import type { Page } from '@playwright/test';
import {
  FEBRUARY,
  NOW,
  button,
  dayOff,
  expect,
  february,
  flyingDay,
  fontsLoaded,
  fullFlight,
  mixedDays,
  ok,
  rosterDesk,
  test,
} from './support';
import {
  activate,
  blockSockets,
  goOffline,
  holdReplies,
  returnAfter,
  showDate,
  signOut,
  storedText,
} from './support/steps';

const ninth = (page: Page) => page.getByTestId('day-2027-02-09');
const saved = (page: Page) => expect.poll(() => storedText(page)).toContain('/sync');

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('a year back, all the future, codes and near flights are kept unasked', async ({
    page,
    launch,
    desk,
    server,
  }) => {
    await desk.send(mixedDays('2026-02-01', '2027-01-31'));
    await desk.send([flyingDay('2027-02-22'), flyingDay('2028-01-15')]);
    await ok(server.office.put('/flights/CS053-20270222-HND', fullFlight('2027-02-22')));
    await launch();
    await saved(page);
    await goOffline(page);
    await page.clock.setSystemTime(Date.parse(NOW) + 86_400_000);
    await page.reload();

    await expect(page.getByText(/^Offline – last updated 8 Feb 13:0\d JST/)).toBeVisible();
    for (const date of ['2026-02-01', '2028-01-15', '2027-02-22']) {
      await showDate(page, date);
      await expect(page.getByTestId(`day-${date}`)).toBeInViewport();
    }
    await button(page.getByTestId('day-2027-02-22'), 'DOM').click();
    await expect(page.getByText('Domestic flying duty.')).toBeVisible();
    await button(page, 'Close').click();
    await page.getByTestId('day-2027-02-22').getByText('CS053').click();
    await expect(page.getByText('Kenji Suzuki')).toBeVisible();
  });
});

test.describe('with February cached', () => {
  test.beforeEach(async ({ page, desk, launch }) => {
    await desk.send(february(), FEBRUARY);
    await blockSockets(page);
    await launch();
    await saved(page);
  });

  test('launch paints before any reply, and a slow server times out with a retry', async ({ page }) => {
    const replies = await holdReplies(page, /\/api\//);
    await page.reload();
    await expect(ninth(page)).toContainText('CS053');
    await replies.answered;
    await page.clock.fastForward(15_000);
    await expect(page.getByText(/^No answer from the server – last updated/)).toBeVisible();
    replies.letNewOnesPass();
    await page.getByText('Retry').click();
    await expect(page.getByText(/last updated/)).toHaveCount(0);
  });

  test('refresh runs on foreground after 5 minutes and on reconnect, and removes deleted days', async ({
    page,
    desk,
    server,
  }) => {
    await desk.approve((await desk.send([], { from: '2027-02-09', to: '2027-02-09' })).changeId);
    let refreshes = 0;
    page.on('request', (request) => (refreshes += Number(request.url().includes('/api/sync'))));
    await returnAfter(page, server, 3);
    await expect(page.getByTestId('next-report')).toContainText('in 19 h 57 min');
    expect(refreshes).toBe(0);
    await returnAfter(page, server, 3);
    await expect(page.getByTestId('blank-2027-02-09')).toBeVisible();

    await page.context().setOffline(true);
    await expect(page.getByText(/^Offline/)).toBeVisible();
    await desk.send([flyingDay('2027-02-10', '08:30')]);
    await page.context().setOffline(false);
    await expect(page.getByTestId('badge-changes')).toHaveText('1');
  });

  test('a refresh with nothing new gets only its cursor, and redraws no row', async ({ page }) => {
    // Rows around the view are drawn after the first paint, and the launch's own refresh must be over.
    await expect(page.getByTestId('day-2027-02-07')).toBeAttached();
    await fontsLoaded(page);
    await page.clock.runFor(1000);
    const changed = await page.getByTestId('schedule-list').evaluateHandle((list) => {
      const records = [];
      new MutationObserver((found) => records.push(...found)).observe(list, {
        subtree: true,
        childList: true,
        characterData: true,
      });
      return records;
    });
    const replies = [];
    page.on('response', async (reply) => replies.push(Object.keys(await reply.json())));
    await button(page, 'Refresh').click();
    // With no socket to keep the badges current, it asks for those too.
    await expect.poll(() => replies).toEqual([['cursor'], ['notices', 'chats']]);
    await expect(button(page, 'Refresh')).not.toHaveAttribute('aria-busy', 'true');
    expect(await changed.evaluate((records) => records.map(({ target }) => target.textContent))).toEqual([]);
  });

  test('a late reply never overwrites a newer one', async ({ page, desk }) => {
    const move = async (time) => desk.approve((await desk.send([flyingDay('2027-02-09', time)])).changeId);
    await move('11:00');
    const late = await holdReplies(page, /\/api\/sync/);
    await button(page, 'Refresh').click();
    await late.answered;
    late.letNewOnesPass();
    await move('12:00');
    await button(page, 'Refresh').click();
    await expect(ninth(page)).toContainText('Report 11:00');
    late.release();
    await expect(button(page, 'Refresh')).not.toHaveAttribute('aria-busy', 'true');
    await expect(ninth(page)).toContainText('Report 11:00');
  });

  test("a portal's page, a proxy's error or a dropped line loses nothing and signs nobody out", async ({ page }) => {
    const faults = [
      { status: 200, contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' },
      { status: 401, contentType: 'text/html', body: '<h1>Please sign in</h1>' },
      { status: 302, headers: { location: '/portal' } },
      { status: 502, body: 'Bad gateway' },
      { status: 200, contentType: 'application/json', body: '[{"date":"2027-02-' },
      { status: 200, contentType: 'application/json', body: '{"captive":true}' },
      'dropped',
    ];
    for (const fault of faults) {
      await page.route(/\/api\//, (route) => (typeof fault === 'string' ? route.abort() : route.fulfill(fault)));
      await button(page, 'Refresh').click();
      await expect(page.getByText(/last updated 13:0\d/)).toBeVisible();
      await expect(ninth(page)).toContainText('Report 09:00');
      await page.unrouteAll();
      await button(page, 'Refresh').click();
      await expect(page.getByText(/last updated/)).toHaveCount(0);
    }
  });

  test('a damaged cache is never shown, and is fetched again', async ({ page }) => {
    await page.evaluate(() => {
      for (const [key, row] of Object.entries(localStorage)) {
        if (key.endsWith('/2027-02')) localStorage[key] = row.replaceAll('2027-02-09T00:00', '2027-02-09T03:00');
        if (key.endsWith('/codes')) localStorage[key] = row.slice(0, 40);
      }
    });
    await page.route(/\/api\//, (route) => route.abort());
    await page.reload();
    await expect(page.getByText('Offline – duties or changes may be missing')).toBeVisible();
    await expect(page.getByText('Not downloaded')).toBeVisible();
    await page.unrouteAll();
    await button(page, 'Refresh').click();
    await expect(ninth(page)).toContainText('Report 09:00');
  });

  test('a full phone shows the new roster, and says that it could not keep it', async ({ page, desk }) => {
    await page.evaluate(() => {
      for (let size = 1 << 22, row = 0; size >= 1; row++) {
        try {
          localStorage[`filler ${row}`] = 'x'.repeat(size);
        } catch {
          size >>= 1;
        }
      }
    });
    await desk.send([flyingDay('2027-02-09', '08:30')]);
    await button(page, 'Refresh').click();
    await expect(ninth(page)).toContainText('Change pending');
    await expect(page.getByText('could not be saved for offline use')).toBeVisible();
  });

  test("the next person on the phone sees nothing of the last one's", async ({ page, server, crew }) => {
    const next = await server.addCrew('C2002');
    await rosterDesk(server.office, next).send([dayOff('2027-02-09')]);
    const late = await holdReplies(page, /\/api\/sync/);
    await rosterDesk(server.office, crew).send([flyingDay('2027-02-10', '08:30')]);
    await button(page, 'Refresh').click();
    await late.answered;
    late.letNewOnesPass();
    await signOut(page);
    await expect.poll(() => storedText(page)).not.toMatch(new RegExp(`CS053|Tanaka|${crew.token}`));
    expect((await crew.get('/me')).status).toBe(401);

    await activate(page, next.id, await server.issueCode(next.id));
    await expect(ninth(page)).toContainText('OFF');
    late.release();
    await saved(page);
    expect(await storedText(page)).not.toContain('CS053');
    await expect(page.getByText('CS053')).toHaveCount(0);
  });

  test('a 401 returns to Activation and clears the cache', async ({ page, server, crew }) => {
    await server.putCrew(crew.id, { active: false });
    await page.reload();
    await expect(page.getByText('Your session has ended')).toBeVisible();
    await expect.poll(() => storedText(page)).not.toContain('CS053');
  });
});

test('duties beyond a gap of years name their month, and show offline', async ({ page, launch, desk }) => {
  await desk.send([flyingDay('2030-02-04')]);
  await launch();
  await saved(page);
  await page.route(/\/api\//, (route) => route.abort());
  await page.reload();
  await expect(page.getByTestId('day-2030-02-04')).toBeInViewport();
  await expect(page.getByText('February 2030', { exact: true })).toBeVisible();
  await expect(page.getByTestId('next-report')).toContainText(/09:00.*Mon 4 Feb, JST/);
});

test('Activation checks its fields, and keeps them when the server cannot be reached', async ({ page, crew }) => {
  await page.goto('/');
  await button(page, 'Activate').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter your account ID',
    'Enter your password',
    'Enter your activation code',
  ]);
  await activate(page, crew.id, 'ABC-123');
  await expect(page.getByRole('alert')).toHaveText(['The code is 8 letters or digits']);
  await page.context().setOffline(true);
  await activate(page, crew.id, 'ＡＢＣＤ１２３４');
  await expect(page.getByRole('alert')).toHaveText(['Connection required']);
  await expect(page.getByLabel('Account ID')).toHaveValue(crew.id);
});
