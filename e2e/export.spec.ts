import type { Page } from '@playwright/test';
import { FEBRUARY, button, dayOff, expect, flyingDay, jst, leg, rosterDesk, test } from './support';
import { activate, exportMonth, signOut } from './support/steps';

test('a month exports as a calendar whose event ids survive a change', async ({ page, launch, desk }) => {
  await desk.send([flyingDay('2027-02-09', '10:00', { dutyCode: 'A;B,\\C' }), dayOff('2027-02-10')]);
  await launch();
  await button(page, 'Calendar').click();
  const exported = () => exportMonth(page);
  const ids = (lines) => lines.filter((line) => line.startsWith('UID:'));
  const first = await exported();
  expect(first).toEqual(
    expect.arrayContaining([
      'DTSTART:20270209T000000Z',
      'DTEND:20270209T053000Z',
      'SUMMARY:A\\;B\\,\\\\C HND–CTS–HND',
      'DTSTART;VALUE=DATE:20270210',
    ]),
  );

  await desk.approve(
    (await desk.send([flyingDay('2027-02-09', '12:00', { reportUtc: jst('2027-02-09', '11:00') })])).changeId,
  );
  await expect(page.getByTestId('cell-2027-02-09')).toContainText('11:00');
  const second = await exported();
  expect(second).toContain('DTSTART:20270209T020000Z');
  expect(ids(second)).toEqual(ids(first));
  expect(new Set(ids(first)).size).toBe(2);

  await desk.approve((await desk.send([], { from: '2027-02-09', to: '2027-02-09' })).changeId);
  await expect(page.getByTestId('cell-2027-02-09')).toHaveText('9');
  await page.clock.fastForward(2000);
  const blanked = await exported();
  expect(ids(blanked)).toEqual(ids(first));
  expect(blanked.filter((line) => /^(STATUS|SUMMARY)/.test(line))).toEqual([
    'SUMMARY:No duty',
    'STATUS:CANCELLED',
    'SUMMARY:OFF',
  ]);

  await desk.approve((await desk.send([flyingDay('2027-02-09')])).changeId);
  await expect(page.getByTestId('badge-changes')).toBeHidden();
  await expect(page.getByTestId('cell-2027-02-09')).toContainText('09:00');
  await page.clock.fastForward(2000);
  const refilled = await exported();
  const sequence = (lines) => Number(lines.find((line) => line.startsWith('SEQUENCE:')).slice(9));
  expect(refilled).not.toContain('STATUS:CANCELLED');
  expect(sequence(refilled)).toBeGreaterThan(sequence(blanked));
  expect(sequence(blanked)).toBeGreaterThan(sequence(second));
});

/** Each event's date and turn, and whether it is cancelled. */
async function exportedEvents(page: Page) {
  const events = (await exportMonth(page)).join('\n').split('BEGIN:VEVENT').slice(1);
  return events
    .map((event) => /UID:2027-02-([\d.]+)/.exec(event)![1] + (event.includes('STATUS:CANCELLED') ? ' cancelled' : ''))
    .sort();
}

const cell = (page: Page, day: string) => page.getByTestId(`cell-2027-02-${day}`);

test('whatever a correction takes from the past is cancelled, in every later file', async ({ page, launch, desk }) => {
  const early = flyingDay('2027-02-03', '06:00');
  await desk.send([flyingDay('2027-02-02'), early, flyingDay('2027-02-03', '17:00'), dayOff('2027-02-04')], FEBRUARY);
  await launch();
  await button(page, 'Calendar').click();
  expect(await exportedEvents(page)).toEqual(['02', '03', '03.2', '04']);

  await desk.send([early, dayOff('2027-02-04')], FEBRUARY);
  await expect(cell(page, '02')).not.toContainText('DOM');
  expect(await exportedEvents(page)).toEqual(['02 cancelled', '03', '03.2 cancelled', '04']);

  await desk.send([], FEBRUARY);
  await expect(cell(page, '04')).not.toContainText('OFF');
  await page.reload();
  expect(await exportedEvents(page)).toEqual(['02 cancelled', '03 cancelled', '03.2 cancelled', '04 cancelled']);
});

test('a stay is an event until it is taken away, and a day off is free', async ({ page, launch, desk }) => {
  const flight = (date: string, depAirport: string, arrAirport: string) => ({
    date,
    dutyCode: 'DOM',
    jobs: [leg(date, '10:00', { depAirport, arrAirport })],
  });
  const eventOf = async (key: string) =>
    (await exportMonth(page))
      .join(' ')
      .split('BEGIN:VEVENT')
      .find((event) => event.includes(`UID:${key}-C1001@crewsched`));
  await desk.send(
    [{ ...flight('2027-02-27', 'HND', 'FUK'), stay: { hotel: 'Hakata Inn' } }, dayOff('2027-02-28')],
    FEBRUARY,
  );
  await launch();
  await button(page, 'Calendar').click();
  expect(await eventOf('2027-02-28')).toContain('TRANSP:TRANSPARENT');
  expect(await eventOf('2027-02-27')).toContain('TRANSP:OPAQUE');
  expect(await eventOf('2027-02-27.stay')).toMatch(
    /DTSTART:20270227T023500Z DTEND:20270228T150000Z.*Stay in Fukuoka.*LOCATION:Hakata Inn/,
  );

  await desk.approve((await desk.send([dayOff('2027-02-27')])).changeId);
  await expect(cell(page, '27')).toContainText('OFF');
  expect(await eventOf('2027-02-27.stay')).toMatch(/SUMMARY:Stay removed.*STATUS:CANCELLED/);
});

test("what was exported is remembered over a sign-out, and is no part of a colleague's file", async ({
  page,
  launch,
  desk,
  server,
  crew,
}) => {
  await desk.send([flyingDay('2027-02-02')], FEBRUARY);
  await launch();
  await button(page, 'Calendar').click();
  expect(await exportedEvents(page)).toEqual(['02']);
  await signOut(page);

  await desk.send([], FEBRUARY);
  await activate(page, crew.id, await server.issueCode(crew.id));
  expect(await exportedEvents(page)).toEqual(['02 cancelled']);
  await signOut(page);

  const colleague = await server.addCrew();
  await rosterDesk(server.office, colleague).send([], FEBRUARY);
  await activate(page, colleague.id, await server.issueCode(colleague.id));
  await button(page, 'Calendar').click();
  await button(page, 'Export month (.ics)').click();
  await expect(page.getByRole('status')).toHaveText('This month has no duties to export');
});
