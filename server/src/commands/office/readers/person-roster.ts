// Puts one person's duties on JST dates, and works out the range of dates that the file speaks for.
import {
  baseOn,
  compareText,
  daysBetween,
  groupBy,
  inRange,
  spanOf,
  type CrewRecord,
  type DateRange,
} from '@crewsched/core';
import { byJstDate, dutiesOfRowDate, type DatedDuty } from './dated-duty';
import type { FileClock } from './instants';
import type { Problems } from './problems';
import type { FreeCodeTest } from './whole-day';
import { joinInformation, type WrittenRow } from './written-duty';

/** One mistyped year would otherwise blank every date up to it. */
const MAX_GAP_DAYS = 300;

export interface PersonRoster extends DateRange {
  person: CrewRecord;
  /** By date, and then in order of start. */
  duties: DatedDuty[];
  /** The row dates that the file speaks for. Abroad, they can differ from the JST range. */
  rowRange: DateRange;
}

export interface FileRules extends Omit<FileClock, 'base'> {
  wanted: Partial<DateRange>;
  isFreeCode: FreeCodeTest;
}

export const isTimed = ({ startMs }: DatedDuty) => startMs !== undefined;

export const leavesRowDate = ({ day, rowDate }: DatedDuty) => day.date !== rowDate;

const inOrder = (a: DatedDuty, b: DatedDuty) =>
  compareText(a.day.date, b.day.date) || (a.startMs ?? 0) - (b.startMs ?? 0);

/** A day with no times needs its date to itself. It gives way to a duty from another row date, which takes its words. */
function shareDate(duties: DatedDuty[], problems: Problems): DatedDuty[] {
  const timed = duties.filter(isTimed);
  const untimed = duties.filter((duty) => !isTimed(duty));
  const [free] = untimed;
  const heir = timed.at(-1);
  const rival = heir ? timed.find((duty) => !leavesRowDate(duty)) : untimed[1];
  if (free && rival) {
    problems.add(
      Math.max(free.line, rival.line),
      `this duty and the one on line ${Math.min(free.line, rival.line)} both fall on ${free.day.date} in Japan time. Duties share a date only if each has a report or a job`,
    );
    return timed;
  }
  if (!free || !heir) return duties;
  const rows = [heir, ...untimed].map(({ line, day }) => ({ line, note: day.note, ...day.stay }));
  const information = problems.attempt(free.line, () => joinInformation(rows));
  return timed.with(-1, { ...heir, day: { ...heir.day, ...information } });
}

function checkGaps(duties: DatedDuty[], problems: Problems) {
  for (const [index, { day, line }] of duties.entries()) {
    const earlier = duties[index - 1];
    const gap = earlier ? daysBetween(earlier.day.date, day.date) : 0;
    if (gap <= MAX_GAP_DAYS) continue;
    problems.add(
      line,
      `${day.date} is ${gap} days after ${earlier?.day.date} on line ${earlier?.line}, and the dates between would be made blank. Check the year, or set --from and --to`,
    );
  }
}

function checkAssumedBase(duties: DatedDuty[], person: CrewRecord, problems: Problems) {
  let awayAt: string | undefined;
  for (const { day, line, assumesBase } of duties) {
    const base = baseOn(person, day.date);
    if (assumesBase && awayAt && awayAt !== base) {
      problems.add(line, `"from" is needed: the job before ended at ${awayAt}, not at the base ${base}`);
    } else {
      const lastAirport = day.jobs.at(-1)?.arrAirport ?? awayAt;
      awayAt = lastAirport === base ? undefined : lastAirport;
    }
  }
}

/** The API looks for overlaps only within a date. */
function checkOverlapsAcrossDates(duties: DatedDuty[], problems: Problems) {
  let latest: { endUtc: string; date: string; line: number } | undefined;
  for (const { day, line } of duties) {
    const [first] = day.jobs;
    if (first && latest && latest.date !== day.date && first.startUtc < latest.endUtc) {
      problems.add(line, `this duty's first job starts before the last job of the duty on line ${latest.line} ends`);
    }
    for (const { endUtc } of day.jobs) {
      if (!latest || endUtc > latest.endUtc) latest = { endUtc, date: day.date, line };
    }
  }
}

/** Gives undefined for a person with nothing in the wanted range, unless both of its ends were given. */
export function toPersonRoster(
  person: CrewRecord,
  rows: WrittenRow[],
  { wanted, isFreeCode, findPlace, fixedOffsetMin }: FileRules,
  problems: Problems,
): PersonRoster | undefined {
  const clockOn = (rowDate: string) => ({ findPlace, fixedOffsetMin, base: baseOn(person, rowDate) });
  const all = [...groupBy(rows, ({ rowDate }) => rowDate)]
    .flatMap(([rowDate, rowsOfDate]) => dutiesOfRowDate(rowsOfDate, clockOn(rowDate), isFreeCode, problems))
    .sort(inOrder);
  checkAssumedBase(all, person, problems);

  const limits = { from: wanted.from ?? '0', to: wanted.to ?? '9' };
  const isWanted = ({ day, rowDate }: DatedDuty) => inRange(day.date, limits) || inRange(rowDate, limits);
  const duties = [...byJstDate(all).values()].flatMap((ofDate) => shareDate(ofDate, problems)).filter(isWanted);
  if (!wanted.from || !wanted.to) checkGaps(duties, problems);
  checkOverlapsAcrossDates(duties, problems);

  const givenEnds = [wanted.from, wanted.to].filter((date) => date !== undefined);
  const range = spanOf([...givenEnds, ...duties.map(({ day }) => day.date)]);
  const rowRange = spanOf([...givenEnds, ...all.map(({ rowDate }) => rowDate).filter((date) => inRange(date, limits))]);
  if (!range || !rowRange || (duties.length === 0 && givenEnds.length < 2)) return undefined;
  return { person, ...range, duties, rowRange };
}
