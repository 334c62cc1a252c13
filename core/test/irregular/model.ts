// The rules over again, as simply as they can be put: paint each minute of the roster, then count.
// It shares no code with the product, and must not, or the two would share their mistakes.
import type { DateRange, DutyDay, Job } from '../../src';
import type { IrregularRoster } from './rosters';
import { DAY, ROSTER_DAYS, cityOf, dayOf, minuteOf } from './world';

/** Leaves room for the last duty to run past the last date. */
export const MINUTES = (ROSTER_DAYS + 6) * DAY;

const minutesOf = (instants: (string | null)[]) => instants.filter(Boolean).map(minuteOf);
const workMarks = (duty: DutyDay) =>
  minutesOf([duty.reportUtc, duty.releaseUtc, ...duty.jobs.flatMap((job) => [job.startUtc, job.endUtc])]);

export const marksOf = (duty: DutyDay) => [...minutesOf([duty.pickupUtc]), ...workMarks(duty)];
export const timedDuties = (days: DutyDay[]) => days.filter((duty) => workMarks(duty).length > 0);
export const readyMinute = (duty: DutyDay) => Math.min(...marksOf(duty));
export const startMinute = (duty: DutyDay) => Math.min(...workMarks(duty));
export const endMinute = (duty: DutyDay) => Math.max(...workMarks(duty));

const tape = <Value>() => new Array<Value | undefined>(MINUTES);
const isOperated = (job: Job) => job.jobCode === 'FLT' && !job.deadhead;

export function modelOf({ person, days }: IrregularRoster) {
  const duties = timedDuties(days);
  const onDuty = tape<DutyDay>();
  const flying = tape<boolean>();
  const away = tape<boolean>();
  const stayCity = tape<string>();
  const marked = tape<boolean>();
  const homeOn = (date: string) =>
    cityOf(person.formerBases.find(({ through }) => date <= through)?.airport ?? person.baseAirport);

  for (const duty of duties) {
    onDuty.fill(duty, startMinute(duty), endMinute(duty));
    for (const minute of marksOf(duty)) marked[minute] = true;
    for (const job of duty.jobs.filter(isOperated)) flying.fill(true, minuteOf(job.startUtc), minuteOf(job.endUtc));
  }

  const placed = duties.filter(({ jobs }) => jobs.length > 0);
  placed.forEach((duty, index) => {
    const end = endMinute(duty);
    const isAway = (airport: string) => cityOf(airport) !== homeOn(duty.date);

    // Each job paints over those that began before it, to the end of the duty.
    away.fill(isAway(duty.jobs[0].depAirport), startMinute(duty), end);
    for (const job of duty.jobs) {
      away.fill(isAway(job.depAirport) || isAway(job.arrAirport), minuteOf(job.startUtc), end);
      away.fill(isAway(job.arrAirport), minuteOf(job.endUtc), end);
    }

    const published = person.publishedRanges.find(({ from, to }) => from <= duty.date && duty.date <= to);
    const next = placed[index + 1]?.date <= published.to ? placed[index + 1] : undefined;
    const restEnd = next ? startMinute(next) : (dayOf(published.to) + 1) * DAY;
    const homes = [homeOn(duty.date), homeOn(next?.date ?? published.to)];
    const endCity = cityOf(duty.jobs.at(-1).arrAirport);
    const nextCity = next ? cityOf(next.jobs[0].depAirport) : endCity;
    if (homes.includes(endCity) || homes.includes(nextCity)) return;
    away.fill(true, end, restEnd);
    if (endCity === nextCity) stayCity.fill(endCity, end, restEnd);
  });

  return {
    dutyAt: (minute: number) => onDuty[minute],
    isAwayAt: (minute: number) => away[minute] === true,
    /** A duty with no jobs does not break a stay. */
    stayCityAt: (minute: number) => stayCity[minute],

    nextMarkAfter(minute: number) {
      const found = marked.indexOf(true, minute + 1);
      return found < 0 ? undefined : found;
    },

    totals({ from, to }: DateRange) {
      const inside = days.filter(({ date }) => from <= date && date <= to);
      const legs = inside.flatMap(({ jobs }) => jobs).filter(isOperated);
      const totals = {
        dutyMin: 0,
        flightMin: 0,
        nightsAway: 0,
        landings: legs.filter((leg) => leg.depAirport !== leg.arrAirport).length,
        daysOff: inside.filter((day) => day.dutyCode === 'OFF').length,
      };
      for (let minute = 0; minute < MINUTES; minute++) {
        if (!onDuty[minute] || !inside.includes(onDuty[minute])) continue;
        totals.dutyMin++;
        if (flying[minute]) totals.flightMin++;
      }
      for (let day = dayOf(from); day <= dayOf(to); day++) if (away[(day + 1) * DAY - 1]) totals.nightsAway++;
      return totals;
    },
  };
}

export type Model = ReturnType<typeof modelOf>;

/**
 * Each proposed duty that needs the person at a minute when the approved roster left them free. `runsInto` is the first
 * approved duty that it overlaps: whoever kept to that one's time would be late.
 */
export function newStarts(approved: DutyDay[], proposed: DutyDay[]) {
  const needed = tape<DutyDay>();
  const span = (duty: DutyDay) => [Math.max(0, readyMinute(duty)), Math.max(endMinute(duty), readyMinute(duty) + 1)];
  for (const duty of timedDuties(approved)) needed.fill(duty, ...span(duty));
  return timedDuties(proposed)
    .filter((duty) => !needed[readyMinute(duty)])
    .map((duty) => ({ duty, minute: readyMinute(duty), runsInto: needed.slice(...span(duty)).find(Boolean) }));
}
