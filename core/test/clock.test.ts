import fc from 'fast-check';
import moment from 'moment-timezone';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  ZONE_MODES,
  addMonths,
  clockText,
  isDate,
  jobStart,
  jstDate,
  monthRange,
  readClock,
  toInstant,
  weekdayOf,
} from '../src';
import { A, flight } from './builders';
import { PHONE_ZONES, TIME_CASES } from './time-cases';

const AIRPORT_ZONES = [
  'Asia/Tokyo',
  'America/New_York',
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Honolulu',
  'America/St_Johns',
];

/** Weighted towards the weeks in which clocks change. */
const instants = fc
  .tuple(
    fc.constantFrom(
      '2027-03-13',
      '2027-03-27',
      '2027-04-03',
      '2027-10-02',
      '2027-10-30',
      '2027-11-06',
      '2027-12-31',
      '2028-02-28',
    ),
    fc.integer({ min: 0, max: 48 * 12 }),
  )
  .map(([date, steps]) => toInstant(Date.parse(date) + steps * 5 * 60_000));

describe.each(PHONE_ZONES)('on a phone in %s', (phoneZone) => {
  beforeAll(() => {
    vi.stubEnv('TZ', phoneZone);
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(phoneZone);
  });
  afterAll(() => void vi.unstubAllEnvs());

  test.each(TIME_CASES)('$kind', ({ date, utc, airport, offsetMin, shown }) => {
    expect(ZONE_MODES.map((mode) => clockText(readClock({ utc, airport, offsetMin }, mode, date)))).toEqual(shown);
  });

  test('a job without offsets shows what another tz implementation gives', () => {
    fc.assert(
      fc.property(instants, fc.constantFrom(...AIRPORT_ZONES), (startUtc, depTz) => {
        const start = jobStart(flight(10, A, { startUtc, depTz, startOffsetMin: undefined }));
        const shown = ZONE_MODES.map((mode) => readClock(start, mode)).map(({ date, time }) => `${date} ${time}`);
        expect(shown).toEqual(
          ['Asia/Tokyo', 'UTC', depTz].map((zone) => moment.tz(startUtc, zone).format('YYYY-MM-DD HH:mm')),
        );
      }),
      { seed: 1, numRuns: 600 },
    );
  });

  test("dates are Japan's", () => {
    expect([jstDate('2027-01-31T14:59:59Z'), jstDate('2027-01-31T15:00:00Z')]).toEqual(['2027-01-31', '2027-02-01']);
    expect(weekdayOf('2027-02-01')).toBe(1);
    expect(monthRange(addMonths('2027-12', 2))).toEqual({ from: '2028-02-01', to: '2028-02-29' });
    expect(['2028-02-29', '2027-02-29', '2027-2-1', 'soon'].map(isDate)).toEqual([true, false, false, false]);
  });
});
