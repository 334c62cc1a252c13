// When and where the person must turn up, and when and where they finish.
import { onBothSides, type Comparison } from '../comparison';
import { dutyGroup, type RosterContext } from '../context';
import { minutesBetween } from '../dates';
import { daysByDate } from '../days';
import { callsOf, closingJob, freeDayAmong, type Duty, type Step } from '../duty';
import { groupBy, leastBy } from '../lists';
import type { Sides } from '../pairing';
import { isCalledFrom, isWaiting, callOutStepOf } from '../standby';
import { between, during, numbered, type Impact, type NumberedDuty } from './impact';

const stepOfKind = ({ steps }: Duty, kind: Step['kind']) => steps.find((step) => step.kind === kind);

/** A new duty, with what the old roster had in its place. */
interface Subject extends NumberedDuty {
  former?: Duty;
  /** Set for the first duty of a date on which work now begins earlier. */
  earlierByMin?: number;
}

function callOutOf({ duty, ordinal, former }: Subject, standbys: Duty[], context: RosterContext) {
  const summons = callOutStepOf(duty, context);
  if (!summons) return undefined;
  const standby = former ?? standbys.find((candidate) => isCalledFrom(candidate, summons));
  if (!standby || !isWaiting(standby, context)) return undefined;
  const calls = [summons, ...callsOf(duty).filter((call) => duty.steps.indexOf(call) > duty.steps.indexOf(summons))];
  const timing = between([duty.day.date, standby.day.date], summons.epochMs, duty.end.epochMs, standby.end.epochMs);
  return { kind: 'callOut', calls, standby, duty, ordinal, ...timing } satisfies Impact;
}

/** Be-ready is compared with be-ready and end with end, whatever supplies each. `told` are steps already given. */
function timeImpacts(
  { duty, ordinal, earlierByMin }: Subject,
  former: Duty,
  told: Step[],
  context: RosterContext,
): Impact[] {
  const impacts: Impact[] = [];
  const dates = [duty.day.date, former.day.date];
  const compared: Sides<Step>[] = [];
  function compare(edge: 'start' | 'end', before: Step, after: Step) {
    const minutes = minutesBetween(before.utc, after.utc);
    if (!minutes || told.includes(after) || compared.some((pair) => pair.before === before && pair.after === after))
      return;
    compared.push({ before, after });
    const advancesDate = after === duty.ready && earlierByMin !== undefined;
    const timing = between(dates, before.epochMs, after.epochMs);
    impacts.push({ kind: 'shift', edge, before, after, minutes, advancesDate, duty, ordinal, ...timing });
  }
  const state = (kind: 'newCall' | 'pickupRemoved' | 'reportRemoved', step: Step, gone = step) =>
    impacts.push({ kind, step, duty, ordinal, ...between(dates, step.epochMs, gone.epochMs) });

  // Losing a pick-up, or the report before a flight, frees nobody to set out later.
  const departure = duty.steps.find(({ job }) => job?.flightId);
  const lostPickup = duty.day.pickupUtc ? undefined : stepOfKind(former, 'pickup');
  const lostReport = duty.day.reportUtc ? undefined : stepOfKind(former, 'report');
  if (lostPickup) state('pickupRemoved', stepOfKind(duty, 'report') ?? duty.start, lostPickup);
  if (lostReport && departure) state('reportRemoved', departure, lostReport);
  function compareWithFirst(formerSteps: Step[], after: Step) {
    const isLost = (step: Step) => step === lostPickup || (step === lostReport && after === departure);
    const before = formerSteps.find((step) => !isLost(step) || after.epochMs < step.epochMs);
    if (before && before.kind !== 'release') compare('start', before, after);
  }
  compareWithFirst(former.steps, duty.ready);

  // After standby, the time that matters is when the person must leave it.
  const summons = callOutStepOf(duty, context);
  const formerSummons = callOutStepOf(former, context);
  if (summons && formerSummons && summons !== duty.ready) {
    const isComparable = summons.kind === formerSummons.kind || summons.epochMs < formerSummons.epochMs;
    if (isComparable) compare('start', formerSummons, summons);
  }

  for (const kind of ['pickup', 'report'] as const) {
    const before = stepOfKind(former, kind);
    const after = stepOfKind(duty, kind);
    if (before && after) compare('start', before, after);
    else if (after && !told.includes(after) && !compared.some((pair) => pair.after === after)) state('newCall', after);
  }
  if (duty.start.job && duty.start !== duty.ready) {
    compareWithFirst(
      former.steps.filter(({ kind }) => kind !== 'pickup'),
      duty.start,
    );
  }
  // With only a report, a duty has no known end.
  if (former.end !== former.start && duty.end !== duty.start) compare('end', former.end, duty.end);
  else if (duty.end !== duty.start) state('newCall', duty.end);
  return impacts;
}

/** A duty with no jobs has no place. A new one sends the person nowhere, and an old one had them at `formerPlace`. */
function placeImpacts({ duty, ordinal }: Subject, former: Duty, formerPlace: string): Impact[] {
  function differing(kind: 'startPlace' | 'endPlace', step: Step, airports: (string | null | undefined)[]): Impact[] {
    const before = airports[0] ?? formerPlace;
    const after = airports[1];
    const timing = between([duty.day.date], step.epochMs, kind === 'startPlace' ? former.start.epochMs : step.epochMs);
    return after && after !== before ? [{ kind, step, before, after, duty, ordinal, ...timing }] : [];
  }
  const meeting = onBothSides((side) => {
    const version = side === 'before' ? former : duty;
    return stepOfKind(version, 'report') ?? version.start;
  });
  const ofMeeting = differing('startPlace', meeting.after, [meeting.before.airport, meeting.after.airport]);
  const isStartTold = ofMeeting.length > 0 && duty.start.airport === meeting.after.airport;
  const ofStart = isStartTold ? [] : differing('startPlace', duty.start, [former.start.airport, duty.start.airport]);
  const endAirports = [former, duty].map(({ day }) => closingJob(day.jobs)?.arrAirport);
  return [...ofStart, ...ofMeeting, ...differing('endPlace', duty.end, endAirports)];
}

export function dutyImpacts({ change, duties, jobs, whereabouts }: Comparison, context: RosterContext): Impact[] {
  const onDate = onBothSides((side) => groupBy(whereabouts[side].duties, ({ day }) => day.date));
  const formerDays = daysByDate(change.before);
  const standbys = whereabouts.before.duties.filter((duty) => isWaiting(duty, context));

  function subjectOf(duty: Duty, former?: Duty): Subject {
    const siblings = onDate.after.get(duty.day.date) ?? [];
    const first = onBothSides((side) => leastBy(onDate[side].get(duty.day.date) ?? [], ({ ready }) => ready.epochMs));
    const advance = first.before && first.after === duty ? minutesBetween(duty.ready.utc, first.before.ready.utc) : 0;
    return { ...numbered(duty, siblings), former, earlierByMin: advance > 0 ? advance : undefined };
  }

  function addition({ duty, ordinal, earlierByMin }: Subject): Impact {
    const freeDay = (ordinal ?? 1) === 1 ? freeDayAmong(formerDays.get(duty.day.date) ?? [], context) : undefined;
    const replaces = freeDay && (dutyGroup(freeDay, context) === 'LEAVE' ? 'LEAVE' : 'OFF');
    return { kind: 'dutyAdded', duty, ordinal, earlierByMin, replaces, ...during(duty) };
  }

  const withWorkLeft = new Set(jobs.pairs.map(({ before }) => before.day));
  return [
    ...duties.pairs.flatMap(({ before, after }) => {
      const subject = subjectOf(after, before);
      const callOut = callOutOf(subject, standbys, context);
      const formerPlace = whereabouts.before.at(before.start.epochMs).airport ?? context.baseOn(before.day.date);
      return [
        ...(callOut ? [callOut] : []),
        ...timeImpacts(subject, before, callOut?.calls ?? [], context),
        ...placeImpacts(subject, before, formerPlace),
      ];
    }),
    ...duties.added.flatMap((duty) => {
      const subject = subjectOf(duty);
      const callOut = callOutOf(subject, standbys, context);
      // A call-out says nothing of work that comes before it.
      return [...(callOut ? [callOut] : []), ...(callOut?.calls.includes(duty.ready) ? [] : [addition(subject)])];
    }),
    ...duties.removed.map((duty): Impact => ({
      kind: withWorkLeft.has(duty.day) ? 'dutyMerged' : 'dutyRemoved',
      duty,
      ...during(duty),
    })),
  ];
}
