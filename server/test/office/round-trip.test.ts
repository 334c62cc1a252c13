// Rosters are written as a scheduler would, without the importer's own arithmetic, and must come back unaltered.
import { MINUTE_MS, addDays, daysBetween, toInstant, type DayInput, type JobInput } from '@crewsched/core';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { generateDays } from '../../src/commands/demo/generate';
import { placeFinder } from '../../src/platform/places/directory';
import { daysIn } from './support';

const SEED = 20_300_204;
const findPlace = placeFinder([]);
const ZONE_AT = { local: (airport: string) => findPlace(airport)!.zone, utc: () => 'UTC', jst: () => 'Asia/Tokyo' };

const minutes = (min: number, max: number) => fc.integer({ min: min / 5, max: max / 5 }).map((count) => count * 5);
const sometimes = <Value>(arbitrary: fc.Arbitrary<Value>) => fc.option(arbitrary, { freq: 2, nil: undefined });
const airports = fc.constantFrom('HND', 'CTS', 'BKK', 'DEL', 'LHR', 'JFK', 'LAX', 'HNL', 'SYD', 'AKL');

const dutyPlans = fc.record({
  restMin: fc.oneof(minutes(365, 600), minutes(600, 3000)),
  dutyCode: fc.constantFrom('DOM', 'INT'),
  opening: fc.constantFrom('report', 'report', 'standby', 'taxi'),
  openingMin: minutes(30, 300),
  pickupLeadMin: sometimes(minutes(15, 120)),
  legs: fc.array(fc.record({ to: airports, lengthMin: fc.oneof(minutes(40, 120), minutes(120, 800)) }), {
    minLength: 1,
    maxLength: 3,
  }),
  hasRelease: fc.boolean(),
});
const styles = fc.record({
  times: fc.constantFrom('local', 'utc', 'jst'),
  marksDays: fc.boolean(),
  reportOn: fc.constantFrom('its own row', 'the first row', 'every row'),
});
type Generated<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

function toDays(firstDate: string, plans: Generated<typeof dutyPlans>[]): DayInput[] {
  let now = Date.parse(firstDate);
  let here = 'HND';
  let flights = 0;
  const after = (wait: number) => toInstant((now += wait * MINUTE_MS));
  function job(jobCode: string, waitMin: number, lengthMin: number, to = here): JobInput {
    const depAirport = here;
    here = to;
    return { jobCode, depAirport, arrAirport: to, startUtc: after(waitMin), endUtc: after(lengthMin) };
  }

  return plans.map(({ restMin, dutyCode, opening, openingMin, pickupLeadMin, legs, hasRelease }) => {
    after(restMin);
    const standby = opening === 'standby' ? [job('HSB', 0, openingMin)] : [];
    const pickupUtc = pickupLeadMin ? after(0) : null;
    after(pickupLeadMin ?? 30);
    const taxi = opening === 'taxi' ? [job('TAXI', 0, openingMin, here === 'HND' ? 'NRT' : here)] : [];
    const reportUtc = after(0);
    const flown = legs.map(({ to, lengthMin }) => ({ ...job('FLT', 60, lengthMin, to), flightNo: `CS${++flights}` }));
    return {
      date: moment.tz(reportUtc, 'Asia/Tokyo').format('YYYY-MM-DD'),
      dutyCode,
      pickupUtc,
      reportUtc,
      releaseUtc: hasRelease ? after(30) : null,
      jobs: [...standby, ...taxi, ...flown],
    };
  });
}

function toRows(day: DayInput, style: Generated<typeof styles>, previous?: DayInput): string[] {
  const { dutyCode, pickupUtc, reportUtc, releaseUtc, jobs } = day;
  const [firstJob] = jobs;
  if (!firstJob) return [`C1001,${day.date},${dutyCode}`];
  const datedBy = reportUtc ?? firstJob.startUtc;
  const wall = (instant: string, airport: string) => moment.tz(instant, ZONE_AT[style.times](airport));
  const jobAfter = (instant: string) => jobs.find(({ startUtc }) => Date.parse(startUtc) >= Date.parse(instant))!;
  const reportJob = jobAfter(datedBy);
  const lastJob = jobs.at(-1)!;
  const rowDate = wall(datedBy, reportJob.depAirport).format('YYYY-MM-DD');
  function clock(instant: string, airport: string, opensDuty = false) {
    const shift = daysBetween(rowDate, wall(instant, airport).format('YYYY-MM-DD'));
    const isMarked = style.marksDays || (opensDuty && shift !== 0);
    return wall(instant, airport).format('HH:mm') + (isMarked ? `${shift < 0 ? '' : '+'}${shift}` : '');
  }
  // With no release or other code above it, only the report can show where a duty begins.
  const runsOn = previous?.dutyCode === dutyCode && !previous.releaseUtc;
  const reportRowJob = style.reportOn === 'its own row' && !runsOn ? reportJob : firstJob;

  return jobs.map((job, index) => {
    const hasReport = style.reportOn === 'every row' || job === reportRowJob;
    const hasRelease = style.reportOn === 'every row' || job === lastJob;
    return [
      'C1001',
      rowDate,
      dutyCode,
      hasReport && pickupUtc ? clock(pickupUtc, jobAfter(pickupUtc).depAirport) : '',
      hasReport && reportUtc ? clock(reportUtc, reportJob.depAirport) : '',
      job.jobCode,
      job.flightNo,
      job.depAirport,
      clock(job.startUtc, job.depAirport, index === 0 && job !== reportJob),
      job.arrAirport,
      clock(job.endUtc, job.arrAirport ?? job.depAirport),
      hasRelease && releaseUtc ? clock(releaseUtc, lastJob.arrAirport ?? lastJob.depAirport) : '',
    ].join(',');
  });
}

const instantsOf = ({ date, pickupUtc, reportUtc, releaseUtc, jobs }: DayInput) => [
  date,
  ...[pickupUtc, reportUtc, ...jobs.flatMap(({ startUtc, endUtc }) => [startUtc, endUtc]), releaseUtc].map((instant) =>
    instant ? toInstant(Date.parse(instant)) : null,
  ),
];

async function expectRoundTrips(rosters: fc.Arbitrary<DayInput[]>, numRuns: number) {
  const header = 'account,date,duty,pickup,report,job,flight,from,start,to,end,release';
  const comesBack = fc.asyncProperty(rosters, styles, async (days, style) => {
    const content = [header, ...days.flatMap((day, index) => toRows(day, style, days[index - 1]))].join('\n');
    const read = await daysIn(content, style).catch((error: Error) => {
      // A time in the hour that clocks repeat is rightly refused.
      fc.pre(!error.message.includes('occurs twice'));
      throw new Error(`${error.message}\n${content}`);
    });
    expect(read.map(instantsOf), content).toEqual(days.map(instantsOf));
  });
  await fc.assert(comesBack, { seed: SEED, numRuns, endOnFailure: true });
}

const firstDates = fc.nat(1500).map((days) => addDays('2027-01-01', days));

test("the demo's rosters come back with every instant, on any clock and across clock changes", () => {
  const rosters = fc
    .tuple(fc.constantFrom('pilot', 'cabin'), firstDates, fc.nat())
    .map(([kind, from, seed]) => generateDays(kind, { from, to: addDays(from, 60) }, seed));
  return expectRoundTrips(rosters, 100);
});

test('so do rosters with several duties on a date, pick-ups, and work before the report', () => {
  const rosters = fc
    .tuple(firstDates, fc.array(dutyPlans, { minLength: 8 }))
    .map(([firstDate, plans]) => toDays(firstDate, plans))
    .filter((days) => new Set(days.map(({ date }) => date)).size < days.length);
  return expectRoundTrips(rosters, 200);
});
