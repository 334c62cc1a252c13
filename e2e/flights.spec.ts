import {
  FEBRUARY,
  button,
  dayOff,
  doubleTextSize,
  expect,
  expectAccessible,
  expectNothingCutOff,
  february,
  flightDetails,
  flyingDay,
  fontsLoaded,
  fullFlight,
  jst,
  leg,
  ok,
  test,
  type TestServer,
} from './support';
import { goOffline, returnAfter, setClocks, storedText } from './support/steps';

const PATH = '/flights/CS053-20270209-HND';

const NINTH = '2027-02-09';
const at = (time: string) => jst(NINTH, time);

const sendStatus = (server: TestServer, status: object, path = PATH) =>
  ok(server.office.put(`${path}/status`, { asOf: new Date(server.clock.now()).toISOString(), ...status }));

test.beforeEach(({ desk }) => desk.send(february(), FEBRUARY));

test('Flight Detail shows the whole record, in the chosen zone', async ({ page, launch, server }) => {
  await ok(server.office.put(PATH, fullFlight('2027-02-09')));
  await page.context().route('https://guide.example/**', (route) => route.fulfill({ body: 'Guide' }));
  await launch(PATH);
  for (const text of [
    'CS053',
    'B787-8',
    'Operating date 9 Feb 2027',
    'Kenji Suzuki',
    'Captain',
    'CAT III',
    'Rin Mori',
    'Flight Standards',
    '<b>Snow</b> at Chitose.',
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expect(page.getByTestId('limit-dutyTime')).toHaveText('Flight duty time13:01 / 13:00Over the limit');
  await expect(page.getByText('13:01 / 13:00')).toHaveCSS('color', 'rgb(192, 38, 45)');
  await expect(page.getByTestId('limit-landings')).toHaveText('Landings2 / 4');

  await button(page, 'UTC').click();
  await expect(page.getByTestId('departure')).toContainText('HND01:00');
  await expect(page.getByTestId('arrival')).toContainText('CTS02:35');

  const [guide] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: 'Airport guide' }).click(),
  ]);
  await expect(guide).toHaveURL('https://guide.example/cts');
});

test('with no record it shows what the job knows, until the record arrives', async ({ page, launch, server }) => {
  await launch(PATH);
  await expect(page.getByText('No flight details yet')).toBeVisible();
  await expect(page.getByTestId('departure')).toContainText('HND10:00');

  await ok(server.office.put(PATH, flightDetails('2027-02-09', { stdUtc: '2027-02-09T01:20:00Z', memo: 'Delayed' })));
  await expect(page.getByText('Delayed')).toBeVisible();
  await expect(page.getByTestId('departure')).toContainText('Tokyo HND10:00');
  await expect(page.getByTestId('record-note')).toContainText('HND 10:20 JST → CTS 11:35 JST');
});

test('a limit that was left out reads "Not given", and never 0', async ({ page, launch, server }) => {
  await ok(server.office.put(PATH, flightDetails(NINTH)));
  await launch(PATH);
  const limits = page.getByTestId(/^limit-/);
  await expect(limits).toHaveText(['Flight duty timeNot given', 'LandingsNot given']);
  await ok(server.office.put(PATH, flightDetails(NINTH, { maxFdpMin: 780, plannedLandings: 2 })));
  await expect(limits).toHaveText(['Flight duty timeNot given (maximum 13:00)', 'Landings2 (no maximum given)']);
});

test.describe('flight status', () => {
  test('follows a flight with no record from delay to arrival, and the report stands', async ({
    page,
    launch,
    desk,
    server,
  }) => {
    await desk.approve((await desk.send([flyingDay(NINTH, '10:00', { pickupUtc: at('08:10') })])).changeId);
    await launch(PATH);
    const status = page.getByTestId('flight-status');
    await expect(page.getByText('No flight details yet')).toBeVisible();
    await expect(status).toHaveCount(0);

    await sendStatus(server, { etdUtc: at('10:40') });
    await expect(status).toContainText('Estimated departure 10:40 JST');
    await expect(status).toContainText('Your pick-up 08:10 JST and report 09:00 JST stand.');
    await expect(page.getByTestId('departure')).toContainText('HND10:00');
    await expect(page.getByTestId('live-departure')).toContainText(/Est. departure10:40.*40 min late/);
    await expect(page.getByTestId('live-arrival')).toHaveCount(0);
    await returnAfter(page, server, 20);
    await expect(status).toContainText(/as of 2\d min ago/);

    await setClocks(page, server, at('12:30'));
    await returnAfter(page, server, 0);
    await sendStatus(server, { atdUtc: at('10:42'), ataUtc: at('12:10') });
    await expect(status).toContainText('Arrived 12:10 JST');
    await expect(status).not.toContainText('stand');
    await button(page, 'UTC').click();
    await expect(page.getByTestId('live-departure')).toContainText('Departed01:42');
    await expect(page.getByTestId('live-arrival')).toContainText(/Arrived03:10.*35 min late/);
  });

  test('a cancellation calls nobody off, and does not contradict a pending change', async ({
    page,
    launch,
    desk,
    server,
  }) => {
    await sendStatus(server, { cancelled: true });
    await launch(PATH);
    const status = page.getByTestId('flight-status');
    await expect(status).toContainText(
      'CancelledYour report 09:00 JST stands. Your duty stands until staff change it.',
    );
    await expect(page.getByTestId('departure')).toHaveAccessibleName(/10:00 JST.*Cancelled/);

    await desk.send([dayOff(NINTH)]);
    await expect(page.getByTestId('roster-note')).toHaveText('Change pendingStaff ask to take you off this flight.');
    await expect(status).toContainText('See the pending change');
    await expect(status).not.toContainText('stands');
  });

  test.describe(() => {
    test.use({ serviceWorkers: 'allow' });

    test("a diversion is on the other airport's clock, also offline", async ({ page, launch, server }) => {
      await sendStatus(server, { divertedTo: 'PVG', etaUtc: at('13:00') });
      await launch(PATH);
      await button(page, 'LCL').click();
      await expect.poll(() => storedText(page)).toContain('syncedAt');
      await goOffline(page);
      await page.reload();
      await expect(page.getByTestId('flight-status')).toContainText('Diverted to PVG (Shanghai)');
      await expect(page.getByTestId('arrival')).toHaveAccessibleName(/11:35.*Diverted/);
      await expect(page.getByTestId('live-arrival')).toContainText(/12:00.*at PVG \(Shanghai\)$/s);
    });
  });
});

test.describe('from a change', () => {
  const column = (changeId: string, side: string, path = PATH) => `${path}?changeId=${changeId}&side=${side}`;

  test('each column opens its own time, whatever the record says', async ({ page, launch, desk, server }) => {
    await ok(server.office.put(PATH, flightDetails(NINTH, { stdUtc: at('10:20') })));
    const { changeId } = await desk.send([flyingDay(NINTH, '08:30')]);
    const note = page.getByTestId('roster-note');
    const inColumns = page.getByTestId('job-changed').getByText('CS053');
    await launch(`/changes/${changeId}`);
    await inColumns.nth(1).click();
    await expect(page.getByTestId('departure')).toContainText('HND08:30');
    await expect(note).toHaveText('Waiting for your approvalYour approved roster hasHND 10:00 JST → CTS 11:35 JST');
    await expect(page.getByTestId('record-note')).toContainText('HND 10:20 JST');

    await button(page, 'Back').click();
    await inColumns.first().click();
    await expect(page.getByTestId('departure')).toContainText('HND10:00');
    await expect(note).toHaveText('Change pendingStaff now ask forHND 08:30 JST → CTS 10:05 JST');
  });

  test('a settled change marks the times that no longer apply, and leads to those that do', async ({
    page,
    launch,
    desk,
    server,
  }) => {
    const replaced = await desk.send([flyingDay(NINTH, '07:00')]);
    const approved = await desk.send([flyingDay(NINTH, '08:30')]);
    await desk.approve(approved.changeId);
    await sendStatus(server, { etdUtc: at('08:50') });
    const note = page.getByTestId('roster-note');
    await launch(column(approved.changeId, 'after'));
    await expect(page.getByTestId('live-departure')).toContainText('20 min late');
    await expect(note).toHaveCount(0);

    for (const [path, time] of [
      [column(approved.changeId, 'before'), '10:00'],
      [column(replaced.changeId, 'after'), '07:00'],
    ]) {
      await page.goto(path);
      await expect(page.getByTestId('departure')).toContainText(`HND${time}`);
      await expect(note).toContainText('An old version, which does not applyYour approved roster hasHND 08:30 JST');
      await expect(page.getByTestId('flight-status')).toHaveCount(0);
    }
    await note.click();
    await expect(page.getByTestId('departure').last()).toContainText('HND08:30');
  });

  test('a flight that is retimed past midnight is still the same flight', async ({ page, launch, desk }) => {
    const late = (job) => flyingDay('2027-02-20', '23:30', { jobs: [job] });
    await desk.approve((await desk.send([late(leg('2027-02-20', '23:30'))])).changeId);
    const { changeId } = await desk.send([late(leg('2027-02-21', '00:30'))]);
    await launch(column(changeId, 'after', '/flights/CS053-20270221-HND'));
    await expect(page.getByTestId('departure')).toContainText('00:30 +1');
    await expect(page.getByTestId('roster-note')).toContainText('hasHND Sat 20 Feb, 23:30 JST → CTS Sun 21 Feb, 01:05');
  });
});

for (const { name, use, large } of [
  { name: 'light, English', use: { colorScheme: 'light' }, large: false },
  { name: 'dark, Japanese', use: { colorScheme: 'dark', locale: 'ja-JP' }, large: false },
  { name: 'English at 200% text', use: {}, large: true },
  { name: 'Japanese at 200% text', use: { locale: 'ja-JP' }, large: true },
] as const) {
  test.describe(() => {
    test.use({ ...use, viewport: { width: 320, height: 568 } });

    test(`a retimed and diverted flight is whole and accessible at 320 px: ${name}`, async ({
      page,
      launch,
      desk,
      server,
    }) => {
      await ok(server.office.put(PATH, fullFlight(NINTH)));
      const { changeId } = await desk.send([flyingDay(NINTH, '05:00')]);
      await sendStatus(server, { etdUtc: at('05:40'), divertedTo: 'HKD', etaUtc: at('08:00') });
      if (large) await doubleTextSize(page);
      await launch(`${PATH}?changeId=${changeId}&side=after`);
      await button(page, 'UTC').click();
      await expect(page.getByTestId('live-arrival')).toContainText('23:00 −1');
      await fontsLoaded(page);
      const linesOf = (time: HTMLElement) =>
        Math.round(time.offsetHeight / parseFloat(getComputedStyle(time).lineHeight));
      expect(await page.getByTestId('departure').getByText('20:00').evaluate(linesOf)).toBe(1);
      await expectNothingCutOff(page);
      await expectAccessible(page);
    });
  });
}
