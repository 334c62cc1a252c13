// Turns the rows of one date into the days that the API takes.
import { boundsOf, groupBy, jstDate, toInstant, type DayInput, type JobInput } from '@crewsched/core';
import { groupIntoDuties } from './duty-rows';
import { refuseTime, type FileClock, type ResolvedTime } from './instants';
import { resolvePickup } from './pickup';
import { checkPlausible } from './plausibility';
import type { Problems } from './problems';
import { statedAirport, timetableOf, type TimedJob, type Timetable } from './timetable';
import { wholeFreeDate, type FreeCodeTest } from './whole-day';
import { joinRows, type WrittenDuty, type WrittenRow } from './written-duty';

export interface DatedDuty {
  day: DayInput;
  /** Undefined for a day with no report and no job. */
  startMs?: number;
  line: number;
  jobLines: number[];
  rowDate: string;
  /** It has times, and no row says where. */
  assumesBase: boolean;
  /** Its report, or else its first job, is marked as on the day before the row's date. */
  countsBack: boolean;
  /** A free day that was written with times. */
  isWholeDay: boolean;
}

export const byJstDate = (duties: DatedDuty[]) => groupBy(duties, ({ day }) => day.date);

const NO_TIMES: Timetable = { jobs: [], jobsBeforeReport: 0, times: [] };

const instantOrNull = (time?: ResolvedTime) => (time ? toInstant(time.epochMs) : null);

const firstTimeCell = ({ report, jobs }: WrittenDuty) => report ?? jobs[0]?.start;

const toJobInput = ({ written, start, end }: TimedJob): JobInput => ({
  jobCode: written.jobCode,
  flightNo: written.flightNo,
  aircraftType: written.aircraftType,
  depAirport: start.airport,
  arrAirport: end.airport,
  place: written.place,
  startUtc: toInstant(start.epochMs),
  endUtc: toInstant(end.epochMs),
  deadhead: written.deadhead,
});

function toDatedDuty(duty: WrittenDuty, clock: FileClock, isFreeCode: FreeCodeTest): DatedDuty {
  const { line, rowDate } = duty;
  const freeDate = wholeFreeDate(duty, clock, isFreeCode);
  const timetable = freeDate ? NO_TIMES : timetableOf(duty, clock);
  checkPlausible(timetable);
  const datedBy = timetable.report ?? timetable.jobs[0]?.start;
  const day = {
    date: datedBy ? jstDate(datedBy.epochMs) : (freeDate ?? rowDate),
    dutyCode: duty.dutyCode,
    tripId: duty.tripId ?? null,
    pickupUtc: instantOrNull(duty.pickup && resolvePickup(duty.pickup, timetable, clock, rowDate)),
    reportUtc: instantOrNull(timetable.report),
    releaseUtc: instantOrNull(timetable.release),
    passportRequired: duty.passportRequired,
    mealProvided: duty.mealProvided,
    stay: duty.stay,
    note: duty.note,
    jobs: timetable.jobs.map(toJobInput),
  };
  return {
    day,
    startMs: boundsOf(day)?.startMs,
    line,
    jobLines: duty.jobs.map((job) => job.line),
    rowDate,
    assumesBase: timetable.times.length > 0 && !statedAirport(duty),
    countsBack: firstTimeCell(duty)?.time.dayShift === -1,
    isWholeDay: freeDate !== undefined,
  };
}

/** A row that seems to come before the duty above it may be meant to follow it, after midnight. */
function checkDutyOrder(written: WrittenDuty, { day, startMs }: DatedDuty, above?: DatedDuty) {
  const cell = firstTimeCell(written);
  if (!cell || startMs === undefined || above?.startMs === undefined || startMs >= above.startMs) return;
  const hasDayMark = cell.time.dayShift !== undefined || cell.time.date !== undefined;
  if (hasDayMark || (written.hasOwnDate && (written.report || day.date !== above.day.date))) return;
  throw refuseTime(
    cell,
    `begins another duty, which would start before the one on line ${above.line}. Put the rows in order of time, or add its day, such as +0 or +1`,
  );
}

export function dutiesOfRowDate(rows: WrittenRow[], clock: FileClock, isFreeCode: FreeCodeTest, problems: Problems) {
  const duties: DatedDuty[] = [];
  for (const dutyRows of problems.attempt(rows[0]?.line ?? 0, () => groupIntoDuties(rows, clock)) ?? []) {
    problems.attempt(dutyRows[0].line, () => {
      const written = joinRows(dutyRows);
      const duty = toDatedDuty(written, clock, isFreeCode);
      checkDutyOrder(written, duty, duties.at(-1));
      duties.push(duty);
    });
  }
  return duties;
}
