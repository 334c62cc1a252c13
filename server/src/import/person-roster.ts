// Puts one person's duties on JST dates, and works out the range of dates that the file speaks for.
import { daysBetween, inRange, type CrewRecord, type DateRange, type DayInput } from '@crewsched/core';
import { spanOf } from '../rosters/ranges';
import { resolveDuty, type FileClock } from './instants';
import type { Problems } from './problems';
import type { WrittenDuty } from './roster-rows';

/** One mistyped year would otherwise blank every date up to it. */
const MAX_GAP_DAYS = 300;

export interface PersonRoster extends DateRange {
  person: CrewRecord;
  days: DayInput[];
  /** The line on which each date's duty starts. */
  lines: Map<string, number>;
  /** The row dates that the file speaks for. Abroad, they can differ from the JST range. */
  rowRange: DateRange;
  /** Some duty starts on the day before its row's date, so a row's date does not tell when its duty starts. */
  countsBack: boolean;
}

interface DatedDuty {
  day: DayInput;
  line: number;
  rowDate: string;
}

const byDate = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

function resolveAll(duties: WrittenDuty[], base: string, clock: FileClock, problems: Problems): DatedDuty[] {
  let lastAirport = base;
  return duties
    .toSorted((a, b) => byDate(a.rowDate, b.rowDate))
    .flatMap((duty) => {
      const day = problems.attempt(duty.line, () => resolveDuty(duty, { base, lastAirport }, clock));
      lastAirport = day?.jobs.at(-1)?.arrAirport ?? lastAirport;
      return day ? [{ day, line: duty.line, rowDate: duty.rowDate }] : [];
    });
}

const displaces = (duty: DatedDuty, other: DatedDuty) =>
  duty.rowDate !== duty.day.date && duty.day.jobs.length > 0 && other.day.jobs.length === 0;

function onePerDate(duties: DatedDuty[], problems: Problems): DatedDuty[] {
  const kept = new Map<string, DatedDuty>();
  for (const duty of duties) {
    const other = kept.get(duty.day.date);
    if (!other || displaces(duty, other)) kept.set(duty.day.date, duty);
    else if (!displaces(other, duty)) {
      problems.add(
        duty.line,
        `this duty and the one on line ${other.line} both fall on ${duty.day.date} in Japan time. A date holds one duty, with one code, one release, and one report on its first row`,
      );
    }
  }
  return [...kept.values()].sort((a, b) => byDate(a.day.date, b.day.date));
}

function checkSequence(duties: DatedDuty[], isRangeGiven: boolean, problems: Problems) {
  let lastJob: { endUtc: string; line: number } | undefined;
  for (const [index, { day, line }] of duties.entries()) {
    const earlier = duties[index - 1];
    const gap = earlier ? daysBetween(earlier.day.date, day.date) : 0;
    if (gap > MAX_GAP_DAYS && !isRangeGiven) {
      problems.add(
        line,
        `${day.date} is ${gap} days after ${earlier?.day.date} on line ${earlier?.line}, and the dates between would be made blank. Check the year, or set --from and --to`,
      );
    }
    const [first, last] = [day.jobs[0], day.jobs.at(-1)];
    if (!first || !last) continue;
    if (lastJob && first.startUtc < lastJob.endUtc)
      problems.add(line, `this duty's first job starts before the last job of the duty on line ${lastJob.line} ends`);
    lastJob = { endUtc: last.endUtc, line };
  }
}

/** Gives undefined for a person with nothing in the wanted range, unless both of its ends were given. */
export function toPersonRoster(
  person: CrewRecord,
  written: WrittenDuty[],
  wanted: Partial<DateRange>,
  clock: FileClock,
  problems: Problems,
): Omit<PersonRoster, 'countsBack'> | undefined {
  const all = resolveAll(written, person.baseAirport, clock, problems);
  const limits = { from: wanted.from ?? '0', to: wanted.to ?? '9' };
  const duties = onePerDate(all, problems).filter(
    ({ day, rowDate }) => inRange(day.date, limits) || inRange(rowDate, limits),
  );
  checkSequence(duties, Boolean(wanted.from && wanted.to), problems);

  const givenEnds = [wanted.from, wanted.to].filter((date) => date !== undefined);
  const range = spanOf([...givenEnds, ...duties.map(({ day }) => day.date)]);
  const rowRange = spanOf([...givenEnds, ...all.map(({ rowDate }) => rowDate).filter((date) => inRange(date, limits))]);
  if (!range || !rowRange || (duties.length === 0 && givenEnds.length < 2)) return undefined;
  return {
    person,
    ...range,
    days: duties.map(({ day }) => day),
    lines: new Map(duties.map(({ day, line }) => [day.date, line])),
    rowRange,
  };
}
