import { ZONE_MODES, addDays, clockText, readClock, jobEnd, jobStart, toInstant } from '@crewsched/core';
import fc from 'fast-check';
import { PHONE_ZONES, TIME_CASES } from '../core/test/time-cases';
import { button, dayOff, expect, test } from './support';
import { showDate } from './support/steps';

const standby = (depAirport, startUtc) => ({
  jobCode: 'SBY',
  depAirport,
  startUtc,
  endUtc: toInstant(Date.parse(startUtc) + 60_000),
});

for (const timezoneId of PHONE_ZONES) {
  test.describe(() => {
    test.use({ timezoneId });

    test(`every time case reads the same on a phone in ${timezoneId}`, async ({ page, launch, desk }) => {
      const dates = [...new Set(TIME_CASES.map(({ date }) => date))].sort();
      const casesOn = (date) => TIME_CASES.filter((row) => row.date === date);
      await desk.send(
        dates.map((date) => ({
          date,
          dutyCode: 'SBY',
          jobs: casesOn(date).map(({ airport, utc }) => standby(airport, utc)),
        })),
      );
      await launch();
      for (const [column, mode] of ZONE_MODES.entries()) {
        await button(page, mode).dispatchEvent('click');
        for (const date of dates) {
          await showDate(page, date);
          for (const { shown, airport } of casesOn(date))
            await expect(page.getByTestId(`day-${date}`)).toContainText(
              `${shown[column]} ${mode === 'LCL' || (mode === 'JST' && airport === 'HND') ? airport : mode}`,
            );
        }
      }
    });
  });
}

test('a day off on the 1st sits in cell 1 on a Los Angeles phone', async ({ page, launch, desk }) => {
  await desk.send([dayOff('2027-02-01')]);
  await launch();
  await button(page, 'Calendar').click();
  await expect(page.getByTestId('cell-2027-02-01')).toHaveText('1OFF');
  await expect(page.getByTestId('cell-2027-02-01')).toHaveAccessibleName(/Monday 1 February/);
});

test("local times from the server's offsets agree with ICU, whose zone data is separate", async ({ desk }) => {
  const zones = {
    JFK: 'America/New_York',
    LAX: 'America/Los_Angeles',
    LHR: 'Europe/London',
    FRA: 'Europe/Berlin',
    DEL: 'Asia/Kolkata',
    KTM: 'Asia/Kathmandu',
    SYD: 'Australia/Sydney',
    HNL: 'Pacific/Honolulu',
  };
  const airport = fc.constantFrom(...Object.keys(zones));
  const days = fc
    .sample(fc.tuple(airport, airport, fc.nat(1439), fc.integer({ min: 30, max: 900 })), { seed: 3, numRuns: 365 })
    .map(([depAirport, arrAirport, minute, length], index) => {
      const date = addDays('2027-01-01', index);
      const after = (minutes) => toInstant(Date.parse(`${date}T00:00+09:00`) + minutes * 60_000);
      return {
        date,
        dutyCode: 'INT',
        jobs: [{ jobCode: 'FLT', depAirport, arrAirport, startUtc: after(minute), endUtc: after(minute + length) }],
      };
    });
  await desk.send(days);
  const stored = await desk.schedule({ from: '2027-01-01', to: '2027-12-31' });
  expect(stored).toHaveLength(365);

  const moments = stored.flatMap(({ jobs: [job] }) => [jobStart(job), jobEnd(job)]);
  const byIcu = ({ utc, airport }) =>
    new Intl.DateTimeFormat('sv', { timeZone: zones[airport], dateStyle: 'short', timeStyle: 'short' }).format(
      new Date(utc),
    );
  const shown = moments
    .map((moment) => readClock(moment, 'LCL'))
    .map((reading) => `${reading.date} ${clockText(reading)}`);
  expect(shown).toEqual(moments.map(byIcu));
});
