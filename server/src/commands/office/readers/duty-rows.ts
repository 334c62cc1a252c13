// Decides which of a date's rows make up each duty.
import { MAX_DUTIES_PER_DATE, MAX_JOBS_PER_DAY } from '@crewsched/core';
import type { FileClock } from './instants';
import { LineRefusal } from './problems';
import { MAX_WAIT_MS, layOut, leadsToReport, timetableOf, type Timetable } from './timetable';
import { timesDiffer, timesOf, type DutyRows, type WrittenRow } from './written-duty';

const MAX_ROWS_PER_DATE = MAX_DUTIES_PER_DATE * MAX_JOBS_PER_DAY;

const lettersOf = (code: string) => code.toUpperCase().replace(/[\p{P} ]/gu, '');

/** "int" or "INT." under "INT" is a slip to be refused, and must not cut the duty in two. */
const areAlike = (a: string, b: string) => a === b || lettersOf(a) === lettersOf(b);

/** Across the date line, a date's second report can be at the same clock time as its first, a whole rest later. */
function reportsAgain(rows: DutyRows, row: WrittenRow, clock: FileClock): boolean {
  const [above, continued] = layOut(timesOf([...rows, row]), clock).jobs.slice(-2);
  if (!row.job || !above || !continued || continued.start.epochMs - above.end.epochMs <= MAX_WAIT_MS) return false;
  const reportMs = layOut(timesOf([row]), clock).report?.epochMs ?? -Infinity;
  return reportMs - above.end.epochMs > MAX_WAIT_MS && Math.abs(continued.start.epochMs - reportMs) <= MAX_WAIT_MS;
}

/** Another code, report or release begins another duty. So does a first report that the jobs above do not lead to. */
function continues(rows: DutyRows, row: WrittenRow, clock: FileClock): boolean {
  const { report, release, jobs } = timesOf(rows);
  if (!areAlike(row.dutyCode, rows[0].dutyCode)) return false;
  if (timesDiffer(report, row.report) || timesDiffer(release, row.release)) return false;
  if (row.report && report && reportsAgain(rows, row, clock)) return false;
  const reportsAfterJobs = row.report && !report && jobs.length > 0;
  return !reportsAfterJobs || leadsToReport(layOut(timesOf([...rows, row]), clock));
}

function isReleasedPromptly({ release, times }: Timetable): boolean {
  const before = times.at(-2);
  if (!release || !before) return false;
  return release.epochMs >= before.epochMs && release.epochMs - before.epochMs <= MAX_WAIT_MS;
}

/** A release may stand on any row of its duty. But one that fits only before the jobs under it ends the duty there. */
function splitAtRelease(rows: DutyRows, clock: FileClock): [DutyRows] | [DutyRows, DutyRows] {
  const releaseIndex = rows.findLastIndex(({ release }) => release);
  const nextIndex = rows.findIndex(({ job, report }, index) => index > releaseIndex && (job ?? report));
  const next = rows[nextIndex];
  if (releaseIndex < 0 || !next) return [rows];

  const above: DutyRows = [rows[0], ...rows.slice(1, nextIndex)];
  const isPrompt = (some: DutyRows) => isReleasedPromptly(timetableOf(timesOf(some), clock));
  return isPrompt(above) && !isPrompt(rows) ? [above, [next, ...rows.slice(nextIndex + 1)]] : [rows];
}

export function groupIntoDuties(rowsOfDate: WrittenRow[], clock: FileClock): DutyRows[] {
  const excess = rowsOfDate[MAX_ROWS_PER_DATE];
  if (excess)
    throw new LineRefusal(excess.line, `this person has over ${MAX_ROWS_PER_DATE} rows for ${excess.rowDate}`);

  const duties: DutyRows[] = [];
  function addToLast(row: WrittenRow): boolean {
    const last = duties.at(-1);
    if (!last || !continues(last, row, clock)) return false;
    last.push(row);
    return true;
  }
  const closeLast = () => duties.push(...duties.splice(-1).flatMap((last) => splitAtRelease(last, clock)));

  for (const row of rowsOfDate) {
    if (addToLast(row)) continue;
    // Rows that are cut from the duty above may be the standby or first leg of this one.
    closeLast();
    if (!addToLast(row)) duties.push([row]);
  }
  closeLast();
  return duties;
}
