// A duty abroad can fall on a JST date beyond its own file's rows. It belongs to the file that has its row's date.
// The API replaces a date whole, so where two files share one, the other file's duties are sent back as they are.
import {
  boundsOf,
  dateAt,
  dutiesIn,
  flightNumberKey,
  inRange,
  rosterContext,
  spanOf,
  stepOf,
  type CodeDefinition,
  type DateRange,
  type DayInput,
  type Duty,
  type DutyDay,
} from '@crewsched/core';
import { remark } from './output';
import type { DatedDuty } from './readers/dated-duty';
import { isTimed, leavesRowDate, type PersonRoster } from './readers/person-roster';
import { FIXED_OFFSETS, type RowDating, type TimeBasis } from './readers/read-roster';
import { onlyFillsDay } from './readers/stored-free-days';
import { freeCodeTest } from './readers/whole-day';

export interface SettledRoster extends DateRange {
  days: DayInput[];
}

type StoredDuty = Duty & { rowDate: string };

function withRowDates(days: DutyDay[], times: TimeBasis, codes: CodeDefinition[]): StoredDuty[] {
  const isFreeCode = freeCodeTest(codes);
  const working = days.filter((day) => !(isFreeCode(day.dutyCode) && onlyFillsDay(day)));
  return dutiesIn(working, rosterContext(codes)).map((duty) => {
    const { epochMs, offsetMin } = stepOf(duty.day, 'report') ?? duty.start;
    return { ...duty, rowDate: dateAt(epochMs, FIXED_OFFSETS[times] ?? offsetMin) };
  });
}

const flightNumbersOf = ({ jobs }: DayInput) =>
  jobs.flatMap(({ flightNo }) => (flightNo ? flightNumberKey(flightNo) : []));

/** Wider than core's `isSameFlight`: a file that sends a number again replaces its duty, however far it has moved. */
const sharesFlightNumber = (a: DayInput, b: DayInput) =>
  flightNumbersOf(a).some((flight) => flightNumbersOf(b).includes(flight));

function overlaps({ start, end }: Duty, day: DayInput): boolean {
  const bounds = boundsOf(day);
  if (!bounds) return false;
  return bounds.startMs === start.epochMs || (bounds.startMs < end.epochMs && start.epochMs < bounds.endMs);
}

/** Whether one of the file's duties takes the place of a stored one on its date, whichever file that came from. */
function takesPlaceOf(own: DatedDuty, stored: StoredDuty, { times, countsBack, leavesRowDates }: RowDating): boolean {
  const keepsToJstDates = countsBack && !leavesRowDates;
  const speaksForJstDate = isTimed(own) ? keepsToJstDates : own.countsBack || leavesRowDate(own);
  // A duty with no jobs is stored with no place, so its local date is not known.
  const isSameBareDuty =
    times === 'local' && own.day.dutyCode === stored.day.dutyCode && own.day.jobs.length + stored.day.jobs.length === 0;
  return speaksForJstDate || isSameBareDuty || sharesFlightNumber(own.day, stored.day) || overlaps(stored, own.day);
}

function isReplaced(stored: StoredDuty, roster: PersonRoster, dating: RowDating): boolean {
  const { date } = stored.day;
  const isCovered = inRange(stored.rowDate, roster.rowRange);
  const ownOn = (ownDate: string) => roster.duties.filter(({ day }) => day.date === ownDate);
  if (inRange(date, roster)) {
    return isCovered || ownOn(date).some((own) => takesPlaceOf(own, stored, dating));
  }
  // Just outside the range, it must be one that the file has retimed onto the edge, or has dropped.
  const isRetimed = ownOn(date < roster.from ? roster.from : roster.to).some(({ day }) =>
    sharesFlightNumber(day, stored.day),
  );
  return isCovered && (isRetimed || (stored.rowDate !== date && !dating.countsBack));
}

/** What to send, given the days that the server has from the date before the roster's range to the date after. */
export function settleEdges(
  roster: PersonRoster,
  storedDays: DutyDay[],
  dating: RowDating,
  codes: CodeDefinition[],
): SettledRoster {
  const { id } = roster.person;
  const stored = withRowDates(storedDays, dating.times, codes);
  const replaced = stored.filter((duty) => isReplaced(duty, roster, dating));
  const { from, to } = spanOf([roster.from, roster.to, ...replaced.map(({ day }) => day.date)]) ?? roster;
  const kept = stored.filter((duty) => inRange(duty.day.date, { from, to }) && !replaced.includes(duty));
  const displaced = roster.duties.filter((own) => !isTimed(own) && kept.some(({ day }) => day.date === own.day.date));

  for (const { day, rowDate, start } of replaced) {
    if (!inRange(day.date, roster)) {
      remark(`${id} no longer has the duty on ${day.date}, since the file covers ${rowDate}, when it starts.`);
    } else if (!inRange(rowDate, roster.rowRange) && !roster.duties.some((own) => own.startMs === start.epochMs)) {
      remark(`${id} has the file's duty on ${day.date} in place of the one that starts on ${rowDate}.`);
    }
  }
  for (const { day, rowDate } of kept) {
    remark(`${id} keeps the duty on ${day.date}. To replace it, include ${rowDate}, on which it starts.`);
  }
  for (const { line } of displaced.filter(({ day }) => day.stay ?? day.note)) {
    remark(`The hotel or note on line ${line} is not sent, since ${id} keeps another file's duty on that date.`);
  }
  const sent = [...roster.duties.filter((own) => !displaced.includes(own)), ...kept];
  return { from, to, days: sent.map(({ day }) => day) };
}
