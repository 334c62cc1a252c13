// Days off, codes, the passport, hotels and notes.
import { onBothSides, type Comparison, type DateComparison, type Side } from '../comparison';
import { dutyGroup, type RosterContext } from '../context';
import type { DutyDay } from '../contract';
import { jstDate } from '../dates';
import { daysByDate, withChanges } from '../days';
import { asDuty, freeDayAmong, type Duty } from '../duty';
import { groupBy } from '../lists';
import { lastDateOf } from '../timeline';
import { between, during, throughout, type Impact } from './impact';

const daysOn = ({ duties }: DateComparison, side: Side) => duties.flatMap((line) => line[side] ?? []);

/** Each new duty, with the one that it carries on. */
const newDuties = ({ duties }: Comparison): { before?: Duty; after: Duty }[] => [
  ...duties.pairs,
  ...duties.added.map((after) => ({ after })),
];

/** `told` are the impacts found so far, since a new duty itself says which day off it takes. */
export function freeDayImpacts({ dates }: Comparison, told: Impact[], context: RosterContext): Impact[] {
  const taken = new Set(told.flatMap((impact) => (impact.kind === 'dutyAdded' && impact.replaces ? impact.dates : [])));
  function kindOf(compared: DateComparison) {
    const { before, after } = onBothSides((side) => freeDayAmong(daysOn(compared, side), context));
    const isLeave = (day: DutyDay) => dutyGroup(day, context) === 'LEAVE';
    if (after && !before) return isLeave(after) ? 'leaveGained' : 'dayOffGained';
    if (before && !after && !taken.has(compared.date)) return isLeave(before) ? 'leaveLost' : 'dayOffLost';
    return undefined;
  }
  return [...groupBy(dates, kindOf)].flatMap(([kind, group]) =>
    kind ? { kind, ...throughout(group.map(({ date }) => date)) } : [],
  );
}

/** A duty that now ends after a day off has begun, or needs the person before one is over. */
export function shortenedDayOffImpacts(comparison: Comparison, roster: DutyDay[], context: RosterContext): Impact[] {
  const days = daysByDate(withChanges(roster, [comparison.change]));
  const edgesOf = (duty: Duty) => [
    { step: duty.ready, date: jstDate(duty.ready.epochMs) },
    { step: duty.end, date: lastDateOf(duty) },
  ];
  return newDuties(comparison).flatMap(({ before, after: duty }) =>
    edgesOf(duty)
      .filter(({ date }) => date !== duty.day.date && freeDayAmong(days.get(date) ?? [], context))
      .filter(({ date }) => !before || !edgesOf(before).some((edge) => edge.date === date))
      .map(({ step, date }): Impact => ({
        kind: 'intoDayOff',
        step,
        duty,
        ...between([date, duty.day.date], step.epochMs),
      })),
  );
}

export function passportImpacts(comparison: Comparison): Impact[] {
  const timings = newDuties(comparison)
    .filter(({ before, after }) => after.day.passportRequired && !before?.day.passportRequired)
    .map(({ after }) => during(after));
  const dates = timings.flatMap((timing) => timing.dates).sort();
  const epochs = timings.flatMap(({ fromMs, untilMs }) => [fromMs, untilMs]);
  return timings.length ? [{ kind: 'passportNeeded', ...between(dates, ...epochs) }] : [];
}

export const wordingImpacts = ({ dates }: Comparison, context: RosterContext): Impact[] =>
  dates
    .flatMap(({ duties, facts }) => duties.map((duty) => ({ ...duty, facts })))
    .flatMap(({ before, after: day, fields, facts }) => {
      if (!day || fields.length === 0) return [];
      const duty = asDuty(day, context);
      const timing = duty ? during(duty) : throughout([day.date]);
      const impacts: Impact[] = [];
      if (before && fields.includes('dutyCode') && !asDuty(before, context) === !duty) {
        impacts.push({ kind: 'code', before: before.dutyCode, after: day.dutyCode, ...timing });
      }
      if (fields.includes('stay') && day.stay) impacts.push({ kind: 'hotel', day, ...timing });
      if (fields.includes('note') && day.note) impacts.push({ kind: 'note', day, ...timing });
      // Where the stay itself goes, it goes without saying that its hotel does.
      const stillStays = facts.after?.duties?.[day.id]?.stayAfter;
      if (before?.stay && !day.stay && stillStays) impacts.push({ kind: 'hotelRemoved', day: before, ...timing });
      if (before?.note && !day.note) impacts.push({ kind: 'noteRemoved', day: before, ...timing });
      return impacts;
    });
