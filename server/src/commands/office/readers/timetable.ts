// Puts a duty's times in order, and finds where among its jobs the report comes.
import { HOUR_MS } from '@crewsched/core';
import { resolveTime, refuseTime, type FileClock, type ResolvedTime } from './instants';
import type { DutyTimes, TimeCell, WrittenJob } from './written-duty';

/** The longest that a report or release is taken to be from the work next to it. */
export const MAX_WAIT_MS = 6 * HOUR_MS;
/** A report this near the job on its own row is for that job, whatever else it would fit. */
const USUAL_WAIT_MS = 3 * HOUR_MS;

export interface TimedJob {
  written: WrittenJob;
  start: ResolvedTime;
  end: ResolvedTime;
}

export interface Timetable {
  report?: ResolvedTime;
  jobs: TimedJob[];
  release?: ResolvedTime;
  jobsBeforeReport: number;
  /** All of the above, in the order in which they were read. */
  times: ResolvedTime[];
}

export const statedAirport = ({ jobs: [first], airport }: DutyTimes) => (first ? (first.from ?? first.to) : airport);

const isOperatedFlight = ({ flightNo, deadhead }: WrittenJob) => flightNo !== undefined && !deadhead;

/** Standby may be left running after a call-out, but nobody reports in the middle of a journey. */
const freeToReportFrom = ({ start, end }: TimedJob) => (start.airport === end.airport ? start : end).epochMs;

const jobsAboveReport = ({ jobs, report }: DutyTimes) => jobs.filter(({ line }) => report && line < report.line).length;

/** One reading of a duty, however unlikely. */
export function layOut(duty: DutyTimes, clock: FileClock, jobsBeforeReport = jobsAboveReport(duty)): Timetable {
  const times: ResolvedTime[] = [];
  const here = () => times.at(-1)?.airport ?? statedAirport(duty) ?? clock.base;
  function add(time: ResolvedTime): ResolvedTime {
    times.push(time);
    return time;
  }
  const addNext = (cell: TimeCell, airport = here()) =>
    add(resolveTime(cell, airport, clock, duty.rowDate, times.at(-1)?.epochMs));
  const addJob = (written: WrittenJob): TimedJob => ({
    written,
    start: addNext(written.start, written.from),
    end: addNext(written.end, written.to),
  });
  function addReport(cell: TimeCell, jobBefore?: TimedJob): ResolvedTime {
    const airport = duty.jobs[jobsBeforeReport]?.from ?? here();
    const onRowDate = resolveTime(cell, airport, clock, duty.rowDate);
    if (!jobBefore || onRowDate.epochMs >= freeToReportFrom(jobBefore)) return add(onRowDate);
    return add({ ...resolveTime(cell, airport, clock, duty.rowDate, freeToReportFrom(jobBefore)), rolledOver: true });
  }

  const earlier = duty.jobs.slice(0, jobsBeforeReport).map(addJob);
  const report = duty.report && addReport(duty.report, earlier.at(-1));
  const later = duty.jobs.slice(jobsBeforeReport).map(addJob);
  const release = duty.release && addNext(duty.release);
  return { report, jobs: [...earlier, ...later], release, jobsBeforeReport, times };
}

/** Whether the jobs before the report are standby, ground work or positioning, with no rest between them and it. */
export function leadsToReport({ report, jobs, jobsBeforeReport }: Timetable): boolean {
  const earlier = jobs.slice(0, jobsBeforeReport);
  const last = earlier.at(-1);
  if (!report || !last || earlier.some(({ written }) => isOperatedFlight(written))) return false;
  return report.epochMs >= freeToReportFrom(last) && report.epochMs - last.end.epochMs <= MAX_WAIT_MS;
}

/** From the report to the next job. Infinite where the report cannot be that job's. */
function waitAfterReport({ report, jobs, jobsBeforeReport }: Timetable): number {
  const start = jobs[jobsBeforeReport]?.start;
  if (!report || !start) return 0;
  const wait = start.epochMs - report.epochMs;
  return wait < 0 || (wait > MAX_WAIT_MS && start.isInferred) ? Infinity : wait;
}

/** Offices write the report on the first row or on every row, even where standby or a taxi comes before it. */
export function timetableOf(duty: DutyTimes, clock: FileClock): Timetable {
  const asWritten = layOut(duty, clock);
  const wait = asWritten.report?.fault ? Infinity : waitAfterReport(asWritten);
  if (!duty.report || wait <= USUAL_WAIT_MS) return asWritten;

  for (const [index, job] of duty.jobs.entries()) {
    if (index <= asWritten.jobsBeforeReport) continue;
    const later = layOut(duty, clock, index);
    if (!leadsToReport(later) || waitAfterReport(later) >= wait) continue;
    if (wait === Infinity) return later;
    throw refuseTime(
      duty.report,
      `fits both this row's job and the one on line ${job.line}. Move it to that line, or give it a UTC offset and this row's start a day such as +0 or +1`,
    );
  }
  return asWritten;
}
