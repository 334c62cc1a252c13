// Whether news of a flight is worth waking its crew for. Pure.
import { DAY_MS, MINUTE_MS, type Job, type StatusReport } from '@crewsched/core';

const ALERTING_MOVE_MS = 15 * MINUTE_MS;
const ALERTING_WITHIN_MS = 2 * DAY_MS;

type Schedule = Pick<Job, 'startUtc' | 'endUtc'>;

/** Crew who hear only of a late departure expect to arrive as late. */
function expectedTimes({ startUtc, endUtc }: Schedule, report?: StatusReport) {
  const departure = Date.parse(report?.atdUtc ?? report?.etdUtc ?? startUtc);
  const arrival = report?.ataUtc ?? report?.etaUtc;
  return { departure, arrival: arrival ? Date.parse(arrival) : departure + Date.parse(endUtc) - Date.parse(startUtc) };
}

function isNear(schedule: Schedule, report: StatusReport, now: number): boolean {
  const times = [expectedTimes(schedule), expectedTimes(schedule, report)].flatMap((ends) => Object.values(ends));
  return Math.min(...times) - ALERTING_WITHIN_MS <= now && now <= Math.max(...times) + ALERTING_WITHIN_MS;
}

/** Only what is still ahead can move. An actual time tells crew nothing, since they were there. */
function hasMoved(schedule: Schedule, report: StatusReport, alerted: StatusReport | undefined, now: number): boolean {
  const told = expectedTimes(schedule, alerted);
  const latest = expectedTimes(schedule, report);
  const movedAt = (end: keyof typeof told) =>
    Math.abs(latest[end] - told[end]) >= ALERTING_MOVE_MS && Math.max(latest[end], told[end]) > now;
  if (report.ataUtc) return false;
  if (report.atdUtc) return report.etaUtc !== null && movedAt('arrival');
  return movedAt('departure') || movedAt('arrival');
}

/** Measured from the status that crew were last alerted to, else from the schedule, so that small delays add up. */
export function deservesAlert(
  schedule: Schedule,
  report: StatusReport,
  alerted: StatusReport | undefined,
  now: number,
): boolean {
  if (!isNear(schedule, report, now)) return false;
  if (report.cancelled !== (alerted?.cancelled ?? false)) return true;
  if (report.cancelled) return false;
  return report.divertedTo !== (alerted?.divertedTo ?? null) || hasMoved(schedule, report, alerted, now);
}
