import { DAY_MS, HOUR_MS, MINUTE_MS, travels, type DutyDay, type Job } from '@crewsched/core';
import type { DatedDuty } from './dated-duty';
import type { PersonRoster } from './person-roster';

/** A day may end at 23:59, and the clocks may change in it. */
const DAY_LENGTH_TOLERANCE_MS = HOUR_MS + MINUTE_MS;

const lastsAllDay = (startUtc?: string | null, endUtc?: string | null) =>
  Math.abs(Date.parse(endUtc ?? '') - Date.parse(startUtc ?? '') - DAY_MS) <= DAY_LENGTH_TOLERANCE_MS;

export function onlyFillsDay({ dutyCode, pickupUtc, reportUtc, releaseUtc, jobs }: DutyDay): boolean {
  const isFiller = (job: Job) => job.jobCode === dutyCode && !travels(job) && lastsAllDay(job.startUtc, job.endUtc);
  return (
    !pickupUtc && jobs.every(isFiller) && lastsAllDay(reportUtc ?? jobs[0]?.startUtc, releaseUtc ?? jobs[0]?.endUtc)
  );
}

function asStored(duty: DatedDuty, storedDays: DutyDay[]): DatedDuty {
  const { date, dutyCode } = duty.day;
  const stored = storedDays.find((day) => day.date === date && day.dutyCode === dutyCode && onlyFillsDay(day));
  if (!stored) return duty;
  const { reportUtc, releaseUtc, jobs } = stored;
  return { ...duty, day: { ...duty.day, reportUtc, releaseUtc, jobs } };
}

/** A free day that is stored with its all-day times keeps them, or crew would have to approve their loss. */
export const withStoredFreeDays = (roster: PersonRoster, storedDays: DutyDay[]): PersonRoster => ({
  ...roster,
  duties: roster.duties.map((duty) => (duty.isWholeDay ? asStored(duty, storedDays) : duty)),
});
