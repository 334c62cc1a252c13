// Random sends, approvals and passing days against the real server, beside a model of one fact: what was last sent.
import { DAY_MS, addDays, datesIn, inRange, jstDate } from '@crewsched/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dayOff, dutyOn, flyingDay, jst, leg, ok, rosterDesk, startTestServer } from './support';

const WINDOW = { from: '2027-02-01', to: '2027-02-14' };
const DATES = datesIn(WINDOW);

const tripOn = (date, length) => `T${length}-${Math.floor(DATES.indexOf(date) / length)}`;
const lateFlight = (date, time) => ({ date, dutyCode: 'INT', jobs: [leg(date, time, { flightNo: 'CS106' })] });
const VARIANTS = {
  blank: () => [],
  off: dayOff,
  flying: flyingDay,
  early: (date) => flyingDay(date, '07:00'),
  shortTrip: (date) => flyingDay(date, '10:00', { tripId: tripOn(date, 2) }),
  longTrip: (date) => flyingDay(date, '12:00', { tripId: tripOn(date, 5) }),
  twoDuties: (date) => [flyingDay(date), dutyOn(date, 'TRN, SIM HND 20:00 HND 22:00')],
  withHotel: (date) => flyingDay(date, '10:00', { stay: { hotel: 'Bay' } }),
  beforeMidnight: (date) => lateFlight(date, '23:30'),
  afterMidnight: (date) => lateFlight(date, '00:40'),
};

const picks = fc.constantFrom(
  'asSent',
  'asSent',
  'asApproved',
  'asApproved',
  'asApproved',
  'renoted',
  ...Object.keys(VARIANTS),
);
const steps = fc.array(
  fc.oneof(
    {
      weight: 6,
      arbitrary: fc.record({ start: fc.nat(DATES.length - 1), picks: fc.array(picks, { minLength: 1, maxLength: 6 }) }),
    },
    { weight: 2, arbitrary: fc.record({ approve: fc.nat() }) },
    { weight: 1, arbitrary: fc.record({ wait: fc.integer({ min: 1, max: 3 }) }) },
  ),
  { minLength: 25, maxLength: 25 },
);

const content = (days) => days.map((day) => [day.dutyCode, day.tripId, day.jobs.map((job) => job.startUtc)]).join(';');
const gist = (days = []) => content(days) + days.map((day) => [day.stay?.hotel, day.note]).join(';');
const on = (days, date) => days.filter((day) => day.date === date);
const gists = (dayOn) => DATES.map((date) => gist(dayOn(date)));
const rangeOf = (change) => ({ from: change.fromDate, to: change.toDate });
const askedDates = (change) =>
  datesIn(rangeOf(change)).filter((date) => content(on(change.before, date)) !== content(on(change.after, date)));
const tripsOf = (change) =>
  askedDates(change).flatMap((date) =>
    [...on(change.before, date), ...on(change.after, date)].flatMap((day) => day.tripId ?? []),
  );
const asIssued = ({ status: _status, approvedAt: _at, supersededBy: _by, ...content }) => content;

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('the approved roster plus the pending changes is always what the office last sent', async () => {
  const seen = new Set();

  async function run(script) {
    server.clock.set(jst(addDays(WINDOW.from, -1), '00:30'));
    const crew = await server.addCrew();
    const desk = rosterDesk(server.office, crew);
    const sent = new Map();
    const issued = new Map();
    let approved = [];
    let pending = [];

    for (const step of script) {
      // The dates on which the schedule may differ after this step.
      let mayDiffer = [];
      if ('wait' in step) server.clock.advance(step.wait * DAY_MS);
      if ('approve' in step && pending.length > 0) {
        mayDiffer = datesIn(rangeOf(await ok(desk.approve(pending[step.approve % pending.length].id))));
      }
      if ('picks' in step) {
        const dates = DATES.slice(step.start, step.start + step.picks.length);
        const neverSent = dates.filter((date) => !sent.has(date));
        const variants = {
          ...VARIANTS,
          asSent: (date) => sent.get(date) ?? [],
          asApproved: (date) => on(approved, date),
          renoted: (date) => (sent.get(date) ?? []).map((day) => ({ ...day, note: `${day.note ?? ''}!` })),
        };
        dates.forEach((date, index) => sent.set(date, [variants[step.picks[index]](date)].flat()));
        const isOver = (date) => date < jstDate(server.clock.now());
        const isOnlyInformed = (date) => content(sent.get(date)) === content(on(approved, date));
        mayDiffer = dates.filter((date) => neverSent.includes(date) || isOver(date) || isOnlyInformed(date));
        const args = [dates.flatMap((date) => sent.get(date)), { from: dates[0], to: dates.at(-1) }];

        const preview = await desk.preview(...args);
        const outcome = await desk.send(...args);
        expect(preview).toMatchObject({ ...outcome, changeId: null });
        expect(await desk.send(...args)).toEqual({ published: 0, changeId: null, superseded: [] });
        if (outcome.superseded.length > 0) seen.add(outcome.changeId ? 'replaced' : 'withdrawn');
        if (outcome.superseded.length > 1) seen.add('merged');
        for (const { date } of preview.corrections) seen.add(isOver(date) ? 'corrected' : 'informed');
      }

      const previous = approved;
      const changes = await ok(crew.get('/changes?limit=200'));
      approved = await desk.schedule(WINDOW);
      pending = changes.filter(({ status }) => status === 'PENDING');

      const covering = (date) => pending.filter((change) => inRange(date, rangeOf(change)));
      expect(DATES.filter((date) => covering(date).length > 1)).toEqual([]);
      expect(gists((date) => on(covering(date)[0]?.after ?? approved, date))).toEqual(gists((date) => sent.get(date)));

      const others = (days) => days.filter(({ date }) => !mayDiffer.includes(date));
      expect(others(approved)).toEqual(others(previous));

      for (const change of pending) {
        expect(change.before).toEqual(approved.filter(({ date }) => inRange(date, rangeOf(change))));
        expect([askedDates(change).at(0), askedDates(change).at(-1)]).toEqual([change.fromDate, change.toDate]);
        const otherTrips = pending.filter((other) => other !== change).flatMap(tripsOf);
        expect(tripsOf(change).filter((trip) => otherTrips.includes(trip))).toEqual([]);
      }
      for (const change of changes) {
        expect(asIssued(change)).toEqual(issued.get(change.id) ?? asIssued(change));
        issued.set(change.id, asIssued(change));
      }
    }
    const lastSent = await desk.lastSent(WINDOW);
    expect(gists((date) => on(lastSent, date))).toEqual(gists((date) => sent.get(date)));
  }

  await fc.assert(fc.asyncProperty(steps, run), { seed: 2027, numRuns: 12, endOnFailure: true });
  expect([...seen].sort()).toEqual(['corrected', 'informed', 'merged', 'replaced', 'withdrawn']);
}, 180_000);
