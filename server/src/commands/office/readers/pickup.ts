// A pick-up is counted back from the report or job that it leads to, on that one's clock.
import { DAY_MS, HOUR_MS, leastBy } from '@crewsched/core';
import { durationText, resolveTime, refuseTime, type FileClock, type ResolvedTime } from './instants';
import { quote } from './problems';
import type { Timetable } from './timetable';
import type { TimeCell } from './written-duty';

/** A pick-up that is a little after the report would otherwise slip to the day before unnoticed. */
const MAX_INFERRED_LEAD_MS = 4 * HOUR_MS;

/** The report and the jobs before it. With no report, the jobs down to the pick-up's own row. */
function timesAfterPickup(cell: TimeCell, { report, jobs, jobsBeforeReport }: Timetable): ResolvedTime[] {
  const starts = jobs.map(({ start }) => start);
  if (report) return [...starts.slice(0, jobsBeforeReport), report];
  return starts.filter((start, index) => index === 0 || start.cell.line <= cell.line);
}

const named = ({ cell }: ResolvedTime) => `${cell.column} ${quote(cell.text)} on line ${cell.line}`;

export function resolvePickup(cell: TimeCell, timetable: Timetable, clock: FileClock, rowDate: string): ResolvedTime {
  const targets = timesAfterPickup(cell, timetable);
  const lastTarget = targets.at(-1);
  if (!lastTarget) throw refuseTime(cell, 'needs a report or a job to follow it');

  const readings = targets.flatMap((target, index) => {
    const firstWithin = (spanMs: number) => resolveTime(cell, target.airport, clock, rowDate, target.epochMs - spanMs);
    // When the clocks go forward, 24 hours hold some clock times twice.
    const near = firstWithin(DAY_MS / 2);
    const pickup = near.epochMs <= target.epochMs ? near : firstWithin(DAY_MS);
    const leadMs = target.epochMs - pickup.epochMs;
    const comesNext = leadMs >= 0 && pickup.epochMs > (targets[index - 1]?.epochMs ?? -Infinity);
    return comesNext ? { pickup, target, leadMs } : [];
  });
  const sound = readings.filter(({ pickup }) => !pickup.fault);
  const [likely, rival] = sound.filter(({ leadMs }) => leadMs <= MAX_INFERRED_LEAD_MS);
  if (likely && rival) {
    throw refuseTime(cell, `fits both ${named(likely.target)} and ${named(rival.target)}. Add its UTC offset`);
  }
  const nearest = likely ?? leastBy(readings, ({ leadMs }) => leadMs);
  if (!nearest) throw refuseTime(cell, `is after ${named(lastTarget)}. Days such as -1 count from the row's date`);

  const { pickup, target, leadMs } = nearest;
  if (pickup.fault) throw refuseTime(cell, pickup.fault);
  if (pickup.isInferred && !likely) {
    throw refuseTime(
      cell,
      `would be ${durationText(leadMs)} before ${named(target)}, which looks like a typo. If it is right, add its day, such as +0 or -1`,
    );
  }
  return pickup;
}
