// Random sends, looks, approvals, follow-ups, flight news and passing days against the real server, beside a model of
// what was last sent.
import { DAY_MS, MINUTE_MS, addDays, datesIn, inRange, jstDate, toInstant } from '@crewsched/core';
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
const dueDates = fc.option(fc.constantFrom(...DATES), { freq: 2 });
const steps = fc.array(
  fc.oneof(
    {
      weight: 8,
      arbitrary: fc.record({
        start: fc.nat(DATES.length - 1),
        picks: fc.array(picks, { minLength: 1, maxLength: 6 }),
        due: dueDates,
      }),
    },
    { weight: 1, arbitrary: fc.record({ approve: fc.nat() }) },
    { weight: 2, arbitrary: fc.record({ see: fc.nat(3) }) },
    { weight: 1, arbitrary: fc.record({ remind: fc.nat(), due: dueDates }) },
    { weight: 1, arbitrary: fc.record({ record: fc.nat() }) },
    { weight: 1, arbitrary: fc.record({ newsOn: fc.constantFrom(...DATES), cancelled: fc.boolean() }) },
    { weight: 1, arbitrary: fc.record({ wait: fc.integer({ min: 1, max: 3 }) }) },
  ),
  { minLength: 35, maxLength: 35 },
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
const ALTERS_LATER = ['status', 'approvedAt', 'supersededBy', 'seenAt', 'recordedAt', 'lastRead', 'respondBy'];
const asIssued = (item) =>
  JSON.parse(JSON.stringify(item), (key, value) => (ALTERS_LATER.includes(key) ? undefined : value));
const deadlineOf = ({ due }) => due && jst(due, '18:00');

/** `changes` is all of a person's, and `told` what each was given when it was sent, seen or reminded of. */
function expectInherited(change, changes, told) {
  const replacedBy = ({ id }) => changes.filter(({ supersededBy }) => supersededBy === id);
  const lineOf = (heir) => [heir, ...replacedBy(heir).flatMap(lineOf)];
  const line = lineOf(change).map(({ id }) => told.get(id));
  const reasons = change.reasons.map(({ reason }) => reason);
  expect(reasons).toEqual(line.map(({ reason }) => reason).sort());
  expect([null, ...line.flatMap(({ deadlines }) => deadlines)]).toContain(change.respondBy);
  expect(change.seenAt).toBe(told.get(change.id).seenAt ?? null);

  const nearestRead = (heir) => replacedBy(heir).flatMap((old) => (old.seenAt ? [old] : nearestRead(old)));
  const read = nearestRead(change).sort((a, b) => a.seenAt.localeCompare(b.seenAt));
  const readOn = (date) => read.findLast((old) => inRange(date, rangeOf(old)));
  expect(change.lastRead?.ranges.flatMap(datesIn) ?? []).toEqual(DATES.filter(readOn));
  expect(gists((date) => on(change.lastRead?.days ?? [], date))).toEqual(
    gists((date) => on(readOn(date)?.after ?? [], date)),
  );
}

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('the approved roster plus the pending changes is always what the office last sent', async () => {
  const seen = new Set();
  // Flights are shared, so their news outlasts a run.
  const news = new Map();
  let newsCount = 0;

  async function run(script) {
    server.clock.set(jst(addDays(WINDOW.from, -1), '00:30'));
    const crew = await server.addCrew();
    const desk = rosterDesk(server.office, crew);
    const sent = new Map();
    const issued = new Map();
    const told = new Map();
    let changes = [];
    let approved = [];
    let pending = [];

    for (const step of script) {
      // The dates on which the schedule may differ after this step.
      let mayDiffer = [];
      server.clock.advance('wait' in step ? step.wait * DAY_MS : MINUTE_MS);
      const now = toInstant(server.clock.now());
      if ('approve' in step && pending.length > 0) {
        mayDiffer = datesIn(rangeOf(await ok(desk.approve(pending[step.approve % pending.length].id))));
      }
      if ('see' in step && changes.length > 0) {
        // It was read as it arrived, though the server may hear of that only after it has been replaced.
        const { id, issuedAt, supersededBy } = changes[step.see % changes.length];
        await desk.see(id, issuedAt);
        told.get(id).seenAt = issuedAt;
        if (supersededBy) seen.add('seen late');
      }
      if ('remind' in step && pending.length > 0) {
        const change = pending[step.remind % pending.length];
        const reminded = await ok(desk.remind(change.id, { respondBy: deadlineOf(step) }));
        expect(reminded).toEqual({ ...change, respondBy: deadlineOf(step) ?? change.respondBy });
        told.get(change.id).deadlines.push(deadlineOf(step));
        seen.add('reminded');
      }
      if ('record' in step && pending.length > 0) {
        const change = pending[step.record % pending.length];
        // The clock stays in the small hours, when no duty of the day has ended, and the last of yesterday may not have.
        const jobs = [...change.before, ...change.after].flatMap((day) => day.jobs);
        const isOver = change.toDate < jstDate(now) && jobs.every(({ endUtc }) => endUtc <= now);
        expect((await desk.record(change.id)).status).toBe(isOver ? 200 : 409);
        if (isOver) mayDiffer = datesIn(rangeOf(change));
        seen.add(isOver ? 'recorded' : 'not over');
      }
      if ('newsOn' in step) {
        const flightId = `CS053-${step.newsOn.replaceAll('-', '')}-HND`;
        const asOf = jst('2027-01-01', '00:00', (newsCount += 1));
        await ok(server.office.put(`/flights/${flightId}/status`, { asOf, cancelled: step.cancelled }));
        news.set(flightId, asOf);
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
        const fields = { from: dates[0], to: dates.at(-1), reason: now, respondBy: deadlineOf(step) };
        const args = [dates.flatMap((date) => sent.get(date)), fields];

        const preview = await desk.preview(...args);
        const outcome = await desk.send(...args);
        expect(preview).toMatchObject({ ...outcome, changeId: null });
        expect(await desk.send(...args)).toEqual({ published: 0, changeId: null, superseded: [] });
        if (outcome.changeId) told.set(outcome.changeId, { reason: now, deadlines: [fields.respondBy] });
        if (outcome.superseded.length > 0) seen.add(outcome.changeId ? 'replaced' : 'withdrawn');
        if (outcome.superseded.length > 1) seen.add('merged');
        for (const { date } of preview.corrections) seen.add(isOver(date) ? 'corrected' : 'informed');
      }

      const previous = approved;
      const previouslyPending = pending;
      changes = await ok(crew.get('/changes?limit=200'));
      approved = await desk.schedule(WINDOW);
      pending = changes.filter(({ status }) => status === 'PENDING');

      const covering = (date) => pending.filter((change) => inRange(date, rangeOf(change)));
      expect(DATES.filter((date) => covering(date).length > 1)).toEqual([]);
      expect(gists((date) => on(covering(date)[0]?.after ?? approved, date))).toEqual(gists((date) => sent.get(date)));

      const others = (days) => days.filter(({ date }) => !mayDiffer.includes(date));
      expect(asIssued(others(approved))).toEqual(asIssued(others(previous)));

      const liveJobs = [...approved, ...pending.flatMap(({ after }) => after)].flatMap(({ jobs }) => jobs);
      expect(liveJobs.map(({ status }) => status?.asOf)).toEqual(liveJobs.map(({ flightId }) => news.get(flightId)));
      if (liveJobs.some(({ status }) => status)) seen.add('news');

      for (const { id } of previouslyPending) {
        const change = changes.find((other) => other.id === id);
        if (change.status !== 'SUPERSEDED') continue;
        const heir = pending.find((live) => askedDates(live).some((date) => askedDates(change).includes(date)));
        expect(change).toMatchObject({ supersededBy: heir?.id ?? null, recordedAt: 'picks' in step ? null : now });
      }

      for (const change of pending) {
        expect(change.before).toEqual(approved.filter(({ date }) => inRange(date, rangeOf(change))));
        expect([askedDates(change).at(0), askedDates(change).at(-1)]).toEqual([change.fromDate, change.toDate]);
        const otherTrips = pending.filter((other) => other !== change).flatMap(tripsOf);
        expect(tripsOf(change).filter((trip) => otherTrips.includes(trip))).toEqual([]);
      }
      for (const change of changes) {
        expect(asIssued(change)).toEqual(issued.get(change.id) ?? asIssued(change));
        issued.set(change.id, asIssued(change));
        expectInherited(change, changes, told);
        if (change.lastRead) seen.add('read before');
      }
    }
    const lastSent = await desk.lastSent(WINDOW);
    expect(gists((date) => on(lastSent, date))).toEqual(gists((date) => sent.get(date)));
  }

  await fc.assert(fc.asyncProperty(steps, run), { seed: 2027, numRuns: 9, endOnFailure: true });
  expect([...seen].sort().join(', ')).toBe(
    'corrected, informed, merged, news, not over, read before, recorded, reminded, replaced, seen late, withdrawn',
  );
}, 180_000);
