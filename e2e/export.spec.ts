import { button, dayOff, expect, flyingDay, jst, test } from './support';
import { exportMonth } from './support/steps';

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
