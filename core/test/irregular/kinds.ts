// Read from the finished roster, and not from the generator's intentions.
import type { DutyDay, Job } from '../../src';
import { endMinute, startMinute, timedDuties, type Model } from './model';
import type { IrregularRoster } from './rosters';
import { DAY, cityOf, dayOf, minuteOf } from './world';

const someDuty =
  (holds: (duty: DutyDay) => unknown) =>
  ({ days }: IrregularRoster) =>
    timedDuties(days).some(holds);

const someNeighbours = <Item>(items: Item[], holds: (earlier: Item, later: Item) => unknown) =>
  items.slice(1).some((later, index) => holds(items[index], later));

const someJobs = (holds: (earlier: Job, later: Job) => unknown) => someDuty(({ jobs }) => someNeighbours(jobs, holds));

const someRest =
  (holds: (earlier: DutyDay, later: DutyDay) => unknown) =>
  ({ days }: IrregularRoster) =>
    someNeighbours(timedDuties(days), holds);

const someHandover = (holds: (endedAt: string, beginsAt: string) => boolean) =>
  someRest((a, b) => a.jobs[0] && b.jobs[0] && holds(a.jobs.at(-1).arrAirport, b.jobs[0].depAirport));

const beforeReport = (code: string) =>
  someDuty(({ jobs, reportUtc }) => jobs.some((job) => job.jobCode === code && job.startUtc < reportUtc));

export const IRREGULAR_KINDS: Record<string, (roster: IrregularRoster, model: Model) => boolean> = {
  'a missing report': someDuty((duty) => !duty.reportUtc),
  'a missing release': someDuty((duty) => !duty.releaseUtc),
  'a duty with no jobs': someDuty((duty) => duty.jobs.length === 0),
  'a pick-up': someDuty((duty) => duty.pickupUtc),
  'a pick-up on the date before': someDuty((duty) => minuteOf(duty.pickupUtc) < dayOf(duty.date) * DAY),
  'a pick-up after the start': someDuty((duty) => minuteOf(duty.pickupUtc) > startMinute(duty)),
  'standby before the report': beforeReport('SBY'),
  'a taxi before the report': beforeReport('TAXI'),
  'a meeting inside a standby': someJobs((a, b) => b.jobCode === 'MTG' && b.endUtc < a.endUtc),
  'standby left running under a flight': someJobs((a, b) => b.flightNo && b.endUtc < a.endUtc),
  'a deadhead': someDuty(({ jobs }) => jobs.some((job) => job.flightNo && job.deadhead)),
  'a diversion': someJobs((a, b) => a.flightNo && a.flightNo === b.flightNo && a.depAirport !== b.depAirport),
  'a return to the ramp': someJobs((a, b) => a.flightNo && a.flightNo === b.flightNo && a.depAirport === a.arrAirport),
  'a leg over the date line': someDuty(({ jobs }) =>
    jobs.some((job) => Math.abs(job.startOffsetMin - job.endOffsetMin) > 16 * 60),
  ),
  'several duties on a date': someRest((a, b) => a.date === b.date),
  'a duty that begins as another ends': someRest((a, b) => endMinute(a) === startMinute(b)),
  'a duty that begins at midnight': someDuty((duty) => startMinute(duty) % DAY === 0),
  'a duty that ends at midnight': someDuty((duty) => endMinute(duty) % DAY === 0),
  'two airports of one city': someHandover((a, b) => a !== b && cityOf(a) === cityOf(b)),
  'a next duty in another city': someHandover((a, b) => cityOf(a) !== cityOf(b)),
  'a day off during a stay': ({ days }, { stayCityAt }) =>
    days.some((day) => day.dutyCode === 'OFF' && stayCityAt(dayOf(day.date) * DAY)),
  'a duty with no jobs during a stay': ({ days }, { stayCityAt }) =>
    timedDuties(days).some((duty) => duty.jobs.length === 0 && stayCityAt(startMinute(duty))),
  'a published range that ends mid-trip': ({ person }, { stayCityAt }) =>
    person.publishedRanges.some(({ to }) => stayCityAt((dayOf(to) + 1) * DAY - 1)),
  'a gap in the published range': ({ person, days }) => days.some((day) => day.date >= person.publishedRanges[1]?.from),
  'a base transfer': ({ person, days }) => days.some((day) => day.date > person.formerBases[0]?.through),
};
