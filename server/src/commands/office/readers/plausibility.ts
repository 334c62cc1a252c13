// Refuses the times of a duty that are more likely a slip than meant.
import { HOUR_MS, jstDate } from '@crewsched/core';
import { durationText, refuseTime, type ResolvedTime } from './instants';
import { quote } from './problems';
import { MAX_WAIT_MS, type Timetable } from './timetable';

/** A time that is a little before the one above it would otherwise slip to the next day unnoticed. */
const MAX_INFERRED_OVERNIGHT_WAIT_MS = 12 * HOUR_MS;
/** A longer wait that ends on another JST date is a night's rest, and the next job is the next day's duty. */
const MAX_INFERRED_BREAK_MS = 8 * HOUR_MS;
const MAX_LEG_MS = 20 * HOUR_MS;

/** Offices date such a duty by its report or by its start, and the wrong guess would move it by a day. */
function checkReportDay(report: ResolvedTime, first: ResolvedTime) {
  if (!report.rolledOver || !first.isInferred) return;
  throw refuseTime(
    report.cell,
    `would be on the day after start ${quote(first.cell.text)} on line ${first.cell.line}, so the row's date could be that of either. Give the rows the report's date, and add -1 to that start`,
  );
}

function checkStep(time: ResolvedTime, previous: ResolvedTime, first: ResolvedTime, endsFlight: boolean) {
  const { cell } = time;
  const elapsed = time.epochMs - previous.epochMs;
  const after = () =>
    `would be ${durationText(elapsed)} after ${previous.cell.column} ${quote(previous.cell.text)}, which looks like a typo`;
  const advice = 'If it is right, add its day, such as +0 or +1';
  if (elapsed < 0) {
    throw refuseTime(
      cell,
      `is before the ${previous.cell.column} time on line ${previous.cell.line}. Days such as +1 count from the row's date`,
    );
  } else if (cell.column === 'end') {
    if (elapsed > MAX_LEG_MS && endsFlight) throw refuseTime(cell, `${after()}: no leg is over 20 hours`);
    if (elapsed > MAX_LEG_MS && time.isInferred) {
      throw refuseTime(cell, `${after()}. ${advice}. For a free day, load its code in the group OFF or LEAVE`);
    }
    if (elapsed === 0)
      throw refuseTime(cell, 'is the same moment as the start. For a whole day, add its day, such as +1');
  } else if (!time.isInferred) {
    return;
  } else if (previous.cell.column === 'report' && cell.column === 'start') {
    if (elapsed > MAX_WAIT_MS) throw refuseTime(cell, `${after()}. ${advice}`);
  } else if (time.rolledOver && elapsed > MAX_INFERRED_OVERNIGHT_WAIT_MS) {
    throw refuseTime(cell, `${after()}, or rows out of order. ${advice}`);
  } else if (cell.column === 'start' && elapsed > MAX_INFERRED_BREAK_MS && !time.rolledOver) {
    const date = jstDate(time.epochMs);
    if (date === jstDate(first.epochMs)) return;
    throw refuseTime(
      cell,
      `is on ${date} in Japan, ${durationText(elapsed)} after the job before. If it starts a new duty, give it a report time, or date its row ${date} and add -1. If not, add +0`,
    );
  }
}

export function checkPlausible({ times, jobs, report }: Timetable): void {
  const [first] = times;
  const flightEnds = jobs.filter(({ written }) => written.flightNo).map(({ end }) => end);
  for (const [index, time] of times.entries()) {
    const previous = times[index - 1];
    if (time.fault) throw refuseTime(time.cell, time.fault);
    if (!first || !previous) continue;
    if (time === report) checkReportDay(time, first);
    else checkStep(time, previous, first, flightEnds.includes(time));
  }
}
