import fc from 'fast-check';
import type { CrewUser, DutyDay } from '../../src';
import { clash, draftDay, firstMinute, inOrder, lastMinute, shiftDuty, writeDuty, type DutyDraft } from './drafts';
import { airportOutside, draftDuty, dutyPlans, minutesBetween, oneIn } from './duties';
import { DAY, ROSTER_DAYS, cityOf, dateOf, dayAt, twinOf } from './world';

export type Person = Pick<CrewUser, 'baseAirport' | 'formerBases' | 'publishedRanges'>;

export interface IrregularRoster {
  person: Person;
  days: DutyDay[];
}

const sometimes = <Value>(times: number, values: fc.Arbitrary<Value>) =>
  fc.tuple(oneIn(times), values).map(([happens, value]) => (happens ? value : undefined));

const middleDays = fc.integer({ min: 2, max: ROSTER_DAYS - 4 });
const range = (from: number, to: number) => ({ from: dateOf(from), to: dateOf(to) });

const people: fc.Arbitrary<Person> = fc
  .record({ gapFrom: sometimes(4, middleDays), lastDayInTokyo: sometimes(5, middleDays) })
  .map(({ gapFrom, lastDayInTokyo }) => ({
    baseAirport: lastDayInTokyo ? 'ITM' : 'HND',
    formerBases: lastDayInTokyo ? [{ airport: 'HND', through: dateOf(lastDayInTokyo) }] : [],
    publishedRanges: gapFrom
      ? [range(0, gapFrom - 1), range(gapFrom + 2, ROSTER_DAYS - 1)]
      : [range(0, ROSTER_DAYS - 1)],
  }));

/** The moments of a duty that may be put on a midnight. */
const EDGES = {
  start: firstMinute,
  end: lastMinute,
  firstJobStart: (duty: DutyDraft) => duty.jobs[0]?.start ?? firstMinute(duty),
  lastJobEnd: (duty: DutyDraft) => duty.jobs.at(-1)?.end ?? lastMinute(duty),
};

const steps = fc.record({
  plan: dutyPlans,
  rest: fc.oneof(minutesBetween(0, 300), minutesBetween(480, 1200), minutesBetween(DAY, 3 * DAY)),
  followsAtOnce: oneIn(20),
  atMidnight: sometimes(5, fc.constantFrom(...(Object.keys(EDGES) as (keyof typeof EDGES)[]))),
  begins: sometimes(4, fc.constantFrom('atTwin', 'atTwin', 'atBase', 'elsewhere')),
});

/** What to put on each date that is left with no duty. */
const fillers = fc.array(fc.constantFrom(undefined, undefined, undefined, 'OFF', 'OFF', 'OFF', 'AL', 'TRN'), {
  minLength: ROSTER_DAYS,
  maxLength: ROSTER_DAYS,
});

export const baseOnDay = (person: Person, day: number) =>
  person.formerBases.find(({ through }) => dateOf(day) <= through)?.airport ?? person.baseAirport;

export const isPublished = (person: Person, day: number) =>
  person.publishedRanges.some(({ from, to }) => from <= dateOf(day) && dateOf(day) <= to);

export const rosterDrafts = fc
  .record({ person: people, steps: fc.array(steps, { minLength: 2, maxLength: 12 }), fillers })
  .map(({ person, steps, fillers }) => {
    const duties: DutyDraft[] = [];
    let freeFrom = 0;
    let lastSeenAt = 'HND';
    for (const { plan, rest, followsAtOnce, atMidnight, begins } of steps) {
      const readyAt = followsAtOnce ? freeFrom : freeFrom + rest;
      const base = baseOnDay(person, dayAt(readyAt));
      const unusualStarts = {
        atTwin: twinOf(lastSeenAt),
        atBase: base,
        elsewhere: airportOutside([cityOf(lastSeenAt)], plan.alternate),
      };
      const drafted = draftDuty(plan, `duty-${duties.length}`, unusualStarts[begins] ?? lastSeenAt, base);
      const rested = shiftDuty(drafted, readyAt - firstMinute(drafted));
      const duty = atMidnight ? shiftDuty(rested, DAY - (EDGES[atMidnight](rested) % DAY)) : rested;
      duties.push(duty);
      freeFrom = Math.max(lastMinute(duty), firstMinute(duty) + 240);
      lastSeenAt = duty.jobs.at(-1)?.to ?? lastSeenAt;
    }
    const untimed = fillers
      .flatMap((code, day) => (code ? { key: `day-${day}`, code, day, jobs: [] } : []))
      .filter((filler) => !duties.some((duty) => clash(duty, filler)));
    return { person, drafts: inOrder([...duties, ...untimed]).filter((duty) => isPublished(person, draftDay(duty))) };
  });

export const writeDays = (drafts: DutyDraft[], person: Person, idPrefix = '') =>
  inOrder(drafts).map((duty) => writeDuty(duty, idPrefix + duty.key, baseOnDay(person, draftDay(duty))));

export const irregularRosters: fc.Arbitrary<IrregularRoster> = fc.noBias(
  rosterDrafts.map(({ person, drafts }) => ({ person, days: writeDays(drafts, person) })),
);
