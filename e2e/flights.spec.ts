import { FEBRUARY, button, expect, february, flightDetails, fullFlight, ok, test } from './support';

const PATH = '/flights/CS053-20270209-HND';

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
  await expect(page.getByText('Your roster has other times: Tue 9 Feb, 10:00 JST')).toBeVisible();
});
