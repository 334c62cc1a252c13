import { expect, test } from 'vitest';
import {
  datesAlteredBy,
  headlinesFor,
  leadOf,
  nextCallWith,
  outlookAt,
  reviewChange,
  rosterContext,
  summarize,
  weightOf,
  type DutyDay,
  type Impact,
  type Step,
} from '../../src';
import {
  CODES,
  EDIT_NAMES,
  PLACES,
  marksOf,
  minuteOf,
  msAt,
  newStarts,
  originOf,
  readyMinute,
  sampleChanges,
  timedDuties,
} from '.';
import { describeDays } from './describe';

const reviewed = sampleChanges(1200).map((sample) => {
  const context = rosterContext(CODES, sample.person, PLACES);
  return {
    ...sample,
    context,
    now: Date.parse(sample.change.issuedAt),
    impacts: reviewChange(sample.change, sample.days, [], context).impacts,
    starts: newStarts(sample.days, sample.proposed),
  };
});
type Reviewed = (typeof reviewed)[number];

/** Checks each case that `casesIn` finds, and that it finds enough for the check to mean something. */
function expectAll<Case>(casesIn: (sample: Reviewed) => Case[], holds: (found: Case, sample: Reviewed) => boolean) {
  const cases = reviewed.flatMap((sample) => casesIn(sample).map((found) => ({ found, sample })));
  const failures = cases
    .filter(({ found, sample }) => !holds(found, sample))
    .map(({ sample: { edits, change, impacts } }) =>
      [edits, describeDays(change.before), describeDays(change.after), impacts.map(({ kind }) => kind)].join('\n'),
    )
    .sort((a, b) => a.length - b.length);
  expect(failures.length, `The shortest failure:\n${failures[0]}\n`).toBe(0);
  expect(cases.length).toBeGreaterThanOrEqual(10);
}

/** The times at which a line tells the person to turn up. */
function callsIn(impact: Impact): Step[] {
  if (impact.kind === 'callOut') return impact.calls;
  if (impact.kind === 'dutyAdded') return [impact.duty.ready];
  if (impact.kind === 'shift') return impact.edge === 'start' ? [impact.after] : [];
  return ['newCall', 'pickupRemoved', 'reportRemoved'].includes(impact.kind) ? [impact['step']] : [];
}

const gives = (minute: number) => (impact: Impact) => callsIn(impact).some(({ epochMs }) => epochMs === msAt(minute));
const about = (duty: DutyDay, impacts: Impact[]) => impacts.filter((one) => 'duty' in one && one.duty.day === duty);
const isLaterStart = (impact: Impact) => impact.kind === 'shift' && impact.edge === 'start' && impact.minutes > 0;
const WARNINGS = ['callOut', 'dayOffLost', 'earlierStart', 'slightlyEarlierStart'];

/** Leaves out a start that may as truly be read as a duty of the hours before it, put back. */
function earlierStarts({ starts, days, change }: Reviewed) {
  const isKept = (old: DutyDay) => change.after.some((duty) => String(marksOf(duty)) === String(marksOf(old)));
  const vacated = timedDuties(change.before)
    .filter((old) => !isKept(old))
    .map(readyMinute);
  const wasLater = (origin: DutyDay | undefined, minute: number) => origin && readyMinute(origin) > minute;
  return starts
    .filter(({ duty, minute, runsInto }) => runsInto || wasLater(originOf(duty, days), minute))
    .filter(({ minute }) => !vacated.some((old) => old < minute && minute - old < 36 * 60));
}

/** Where a date's work begins earlier than it did, whichever duty it came from. */
const earlierDates = ({ starts, days, proposed }: Reviewed) =>
  starts.filter(({ duty, minute }) => {
    const firstIn = (side: DutyDay[]) => Math.min(...side.filter(({ date }) => date === duty.date).flatMap(marksOf));
    return minute === firstIn(proposed) && minute < firstIn(days) && firstIn(days) < Infinity;
  });

/** The duty on each side, where a change alters one and no other. */
function soleEdit({ change: { before, after } }: Reviewed) {
  const isSole = before.length === 1 && after.length === 1 && timedDuties(after).length === 1;
  return isSole && originOf(after[0], before) ? [{ before: before[0], after: after[0] }] : [];
}

test.each(EDIT_NAMES)('the generator makes the edit %s', (name) => {
  expect(reviewed.filter(({ edits }) => edits.includes(name)).length).toBeGreaterThanOrEqual(10);
});

test('each new start is in the summary', () => {
  expectAll(
    ({ starts }) => starts,
    ({ minute }, { impacts, now }) => {
      const { lead, lines } = summarize(impacts, now);
      return [lead, ...lines.flat()].some(gives(minute));
    },
  );
});

test('an earlier start is never called later', () => {
  expectAll(earlierStarts, ({ minute }, { impacts }) => !impacts.filter(gives(minute)).some(isLaterStart));
});

test("an earlier start weighs as one, and is on its date's marker", () => {
  expectAll(
    (sample) => [...earlierStarts(sample), ...earlierDates(sample)],
    ({ duty, minute }, { impacts, now }) =>
      headlinesFor(duty.date, impacts, now)
        .filter(gives(minute))
        .some((line) => WARNINGS.includes(weightOf(line))),
  );
});

test('a new start is on the top panel and the approval sheet just before it', () => {
  expectAll(
    ({ starts }) => starts,
    ({ minute }, { change, days, context }) => {
      const now = msAt(minute - 1);
      const { approved, proposed } = outlookAt(now, days, [change], context);
      const shown = [proposed ? proposed.upcoming : approved, nextCallWith([change], now, days, context)];
      return shown.every((upcoming) => upcoming?.step.epochMs === msAt(minute));
    },
  );
});

test('a be-ready time that moves is given with the true difference', () => {
  const keepsItsCalls = ({ before, after }) =>
    ['pickupUtc', 'reportUtc'].every((field) => after[field] || !before[field]);
  expectAll(
    (sample) =>
      soleEdit(sample)
        .filter(keepsItsCalls)
        .filter(({ before, after }) => readyMinute(before) !== readyMinute(after)),
    ({ before, after }, { impacts }) =>
      impacts
        .filter(gives(readyMinute(after)))
        .some((impact) =>
          impact.kind === 'shift'
            ? impact.minutes === readyMinute(after) - readyMinute(before)
            : ['callOut', 'dutyAdded'].includes(impact.kind),
        ),
  );
});

test.each(['pickupUtc', 'reportUtc'])('a %s that is new or has moved is given', (field) => {
  expectAll(
    ({ days, proposed }) => proposed.filter((duty) => duty[field] && !days.some((old) => old[field] === duty[field])),
    (duty, { impacts }) =>
      about(duty, impacts).some((impact) => impact.kind === 'dutyAdded' || gives(minuteOf(duty[field]))(impact)),
  );
});

test.each(['pickupRemoved', 'reportRemoved'])(
  '%s before a flight is said as such, and not as a later start',
  (kind) => {
    const isBeforeFlight = ({ jobs, reportUtc }: DutyDay) => jobs.find((job) => job.startUtc >= reportUtc)?.flightNo;
    expectAll(
      (sample) =>
        sample.edits.every((edit) => edit === kind)
          ? [sample.change.before.filter(({ reportUtc }) => reportUtc)].filter((days) => days.every(isBeforeFlight))
          : [],
      (_days, { impacts }) => impacts.some((impact) => impact.kind === kind) && !impacts.some(isLaterStart),
    );
  },
);

test('a call-out leads, however it is sent', () => {
  expectAll(
    ({ edits }) => (edits.length === 1 && edits[0].startsWith('callOut') ? edits : []),
    (edit, { impacts, now }) =>
      leadOf(impacts, now).kind === 'callOut' ||
      // A flight on the date before, or long after, simply takes the standby's place.
      (edit === 'callOutInPlaceOfStandby' && impacts.some(({ kind }) => kind === 'dutyAdded')),
  );
});

test('another place to begin is on the marker', () => {
  expectAll(
    (sample) =>
      soleEdit(sample).filter(
        ({ before, after }) =>
          before.jobs[0] && after.jobs[0] && before.jobs[0].depAirport !== after.jobs[0].depAirport,
      ),
    ({ after }, { impacts, now }) =>
      headlinesFor(after.date, impacts, now).some(
        (impact) =>
          impact.kind === 'dutyAdded' || (impact.kind === 'startPlace' && impact.after === after.jobs[0].depAirport),
      ),
  );
});

test('no line sends the person to an airport that their duty does not touch', () => {
  expectAll(
    ({ impacts }) => impacts.filter((impact) => impact.kind === 'startPlace' || impact.kind === 'endPlace'),
    ({ duty, after }: any) => duty.day.jobs.some((job) => job.depAirport === after || job.arrAirport === after),
  );
});

test('every content difference yields an impact that names its date, and a lead', () => {
  expectAll(
    ({ change }) => datesAlteredBy(change),
    (date, { impacts, now }) => headlinesFor(date, impacts, now).length > 0 && leadOf(impacts, now) !== undefined,
  );
});
