import { MINUTE_MS, addDays, daysBetween, type DayInput } from '@crewsched/core';
import { RosterInput } from '@crewsched/core/contract';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { generateDays } from '../../src/demo/generate';
import { Refusal } from '../../src/import/problems';
import { splitRange } from '../../src/import/ranges';
import { readRoster } from '../../src/rosters/intake';
import { loadAirportZones } from '../../src/zones/airports';
import { daysIn, rostersIn, sample } from './support';

const SEED = 20_300_204;
const zones = await loadAirportZones();

/** Either the server would take every roster, or the refusal is one written for the scheduler. */
async function outcomeOf(content: string | Uint8Array): Promise<'read' | 'refused'> {
  const rosters = await rostersIn(content).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    expect(error.message).toMatch(/^line \d+: |^The (file|workbook|sheets) /m);
    expect(error.message).not.toMatch(/undefined|NaN|\[object/);
  });
  for (const { from, to, days } of rosters ?? []) {
    for (const range of splitRange({ from, to })) {
      const own = days.filter(({ date }) => date >= range.from && date <= range.to);
      readRoster(RosterInput.parse({ ...range, days: own, issuedBy: 'Sato' }), 'C1001', zones);
    }
  }
  return rosters ? 'read' : 'refused';
}

async function fuzz(files: fc.Arbitrary<string | Uint8Array>, numRuns: number) {
  const seen = new Set<string>();
  await fc.assert(
    fc.asyncProperty(files, async (file) => void seen.add(await outcomeOf(file))),
    { seed: SEED, numRuns },
  );
  expect(seen).toEqual(new Set(['read', 'refused']));
}

test('mistyped cells give a roster that the server takes, or a clear refusal', async () => {
  const grid = readFileSync(sample('clean.csv'), 'utf8')
    .split(/\r?\n/)
    .map((line) => line.split(','));
  const pieces = [...'0123459:+-/. ",;\n翌時分ZL', '00', '24', '2030', '1970', '2099', '12-31', '01-01', 'PM', 'Feb'];
  const cell = fc.oneof(
    fc.constantFrom(...grid.flat()),
    fc.string({ unit: fc.constantFrom(...pieces), maxLength: 6 }),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const edits = fc.array(fc.tuple(fc.nat(5), fc.nat(14), cell, fc.boolean()), { minLength: 1, maxLength: 3 });
  const files = edits.map((list) => {
    const rows = structuredClone(grid);
    for (const [row, column, text, isAdded] of list) rows[row]![column] = (isAdded ? rows[row]![column] : '') + text;
    return rows.map((cells) => cells.join(',')).join('\n');
  });
  await fuzz(files, 1500);
});

test.each(['excel-japan.csv', 'typed.csv', 'workbook.xlsx'])('so do damaged bytes in %s', async (name) => {
  const bytes = readFileSync(sample(name));
  const edits = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { minLength: 1, maxLength: 2 });
  const files = edits.map((list) => Object.assign(Buffer.from(bytes), Object.fromEntries(list)));
  await fuzz(files, 200);
});

/** Writes days as a scheduler would, with no day marks unless asked, and without the importer's own arithmetic. */
function toCsv(days: DayInput[], zoneAt: (airport: string) => string, marksDays: boolean): string {
  const rows = days.flatMap(({ date, dutyCode, reportUtc, releaseUtc, jobs }) => {
    const [first] = jobs;
    if (!first) return `C1001,${date},${dutyCode}`;
    const dateAt = (instant: string, airport: string) => moment.tz(instant, zoneAt(airport)).format('YYYY-MM-DD');
    const rowDate = dateAt(reportUtc ?? first.startUtc, first.depAirport);
    function clock(instant: string | null | undefined | false, airport: string) {
      if (!instant) return '';
      const shift = daysBetween(rowDate, dateAt(instant, airport));
      const mark = marksDays ? `${shift < 0 ? '' : '+'}${shift}` : '';
      return moment.tz(instant, zoneAt(airport)).format('HH:mm') + mark;
    }
    return jobs.map((job) => {
      const [from, to] = [job.depAirport, job.arrAirport ?? job.depAirport];
      const [report, release] = [clock(job === first && reportUtc, from), clock(job === jobs.at(-1) && releaseUtc, to)];
      const flight = [job.jobCode, job.flightNo, from, clock(job.startUtc, from), to, clock(job.endUtc, to)];
      return ['C1001', rowDate, dutyCode, report, ...flight, release].join(',');
    });
  });
  return ['account,date,duty,report,job,flight,from,start,to,end,release', ...rows].join('\n');
}

const instantsOf = ({ date, reportUtc, releaseUtc, jobs }: DayInput) => [
  date,
  ...[reportUtc, ...jobs.flatMap(({ startUtc, endUtc }) => [startUtc, endUtc]), releaseUtc]
    .map((instant) => instant && Date.parse(instant) / MINUTE_MS)
    .map((minute) => minute ?? null),
];

test('a generated roster comes back with every instant, on any clock and across clock changes', async () => {
  const ZONE_AT = { local: (airport: string) => zones.get(airport)!, utc: () => 'UTC', jst: () => 'Asia/Tokyo' };
  const rosters = fc.record({
    kind: fc.constantFrom('pilot' as const, 'cabin' as const),
    times: fc.constantFrom('local' as const, 'utc' as const, 'jst' as const),
    from: fc.nat(1500).map((days) => addDays('2027-01-01', days)),
    marksDays: fc.boolean(),
    seed: fc.nat(),
  });
  await fc.assert(
    fc.asyncProperty(rosters, async ({ kind, times, from, marksDays, seed }) => {
      const days = generateDays(kind, { from, to: addDays(from, 60) }, seed);
      const read = await daysIn(toCsv(days, ZONE_AT[times], marksDays), { times }).catch((error: Error) => {
        // A departure in the hour that clocks repeat is rightly refused.
        fc.pre(!error.message.includes('occurs twice'));
        throw error;
      });
      expect(read.map(instantsOf)).toEqual(days.map(instantsOf));
    }),
    { seed: SEED, numRuns: 100 },
  );
});
