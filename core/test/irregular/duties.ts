import fc from 'fast-check';
import type { DutyDraft, JobDraft } from './drafts';
import { AIRPORT_CODES, cityOf, offsetOf, twinOf } from './world';

export const oneIn = (times: number) => fc.nat(times - 1).map((draw) => draw === times - 1);
export const minutesBetween = (min: number, max: number) =>
  fc.integer({ min: min / 5, max: max / 5 }).map((steps) => steps * 5);

interface Setting {
  here: string;
  /** In another city than `here`. */
  there: string;
  alternate: string;
  length: number;
  leg(ordinal: number, from: string, to: string, start: number): JobDraft;
}

const onGround = (code: string, at: string, start: number, end: number) => ({ code, from: at, to: at, start, end });

/** The jobs of each kind of duty. Its report, if it has one, is at minute 0. */
const SHAPES = {
  oneWay: ({ here, there, leg }) => [leg(1, here, there, 60)],
  outAndBack({ here, there, leg }) {
    const out = leg(1, here, there, 60);
    return [out, leg(2, there, here, out.end + 50)];
  },
  threeLegs({ here, there, alternate, leg }) {
    const out = leg(1, here, there, 60);
    const back = leg(2, there, here, out.end + 45);
    return [out, back, leg(3, here, alternate, back.end + 180)];
  },
  deadheadOut({ here, there, leg }) {
    const out = { ...leg(1, here, there, 40), code: 'DH' };
    return [out, leg(2, there, twinOf(here), out.end + 90)];
  },
  diversion({ here, there, alternate, leg }) {
    const diverted = leg(1, here, alternate, 60);
    return [diverted, leg(1, alternate, there, diverted.end + 75)];
  },
  returnToRamp: ({ here, there, leg }) => [{ ...leg(1, here, here, 60), end: 75 }, leg(1, here, there, 160)],
  standby: ({ here, length }) => [onGround('SBY', here, 0, length)],
  standbyWithMeeting: ({ here, length }) => [onGround('SBY', here, 0, length), onGround('MTG', here, 30, 90)],
  standbyThenReport: ({ here, there, length, leg }) => [onGround('SBY', here, -length, -60), leg(1, here, there, 60)],
  standbyUnderFlight({ here, there, leg }) {
    const out = leg(1, here, there, 60);
    return [onGround('SBY', here, -120, out.end + 90), out];
  },
  taxiThenReport: ({ here, there, leg }) => [
    { code: 'TAXI', from: here, to: twinOf(here), start: -100, end: -10 },
    leg(1, twinOf(here), there, 60),
  ],
  meetingElsewhere({ here, there, alternate, leg }) {
    const out = leg(1, here, there, 60);
    return [out, onGround('MTG', alternate, out.end + 180, out.end + 240)];
  },
  simulator: ({ here, length }) => [onGround('SIM', here, 30, length)],
  noJobs: () => [],
} satisfies Record<string, (setting: Setting) => JobDraft[]>;

export const dutyPlans = fc.record({
  shape: fc.constantFrom(...(Object.keys(SHAPES) as (keyof typeof SHAPES)[]), 'oneWay', 'oneWay', 'standby'),
  destination: fc.nat(99),
  alternate: fc.nat(99),
  headsHome: fc.boolean(),
  length: minutesBetween(120, 600),
  pickupLead: minutesBetween(20, 150),
  hasPickup: oneIn(3),
  lacksReport: oneIn(4),
  lacksRelease: oneIn(4),
  tripId: fc.constantFrom(undefined, undefined, 'T1', 'T2'),
  hotel: fc.constantFrom(undefined, undefined, 'Harbour Hotel'),
});
export type DutyPlan = typeof dutyPlans extends fc.Arbitrary<infer Plan> ? Plan : never;

export function airportOutside(cities: string[], draw: number) {
  const others = AIRPORT_CODES.filter((code) => !cities.includes(cityOf(code)));
  return others[draw % others.length];
}

/** A duty that begins `here`, around minute 0. A route keeps its flight numbers from day to day, as real ones do. */
export function draftDuty(plan: DutyPlan, key: string, here: string, base: string): DutyDraft {
  const goesHome = plan.headsHome && cityOf(here) !== cityOf(base);
  const there = goesHome ? base : airportOutside([cityOf(here)], plan.destination);
  const jobs: JobDraft[] = SHAPES[plan.shape]({
    here,
    there,
    alternate: airportOutside([here, there].map(cityOf), plan.alternate),
    length: plan.length,
    leg: (ordinal, from, to, start) => ({
      code: 'FLT',
      flightNo: `CS${AIRPORT_CODES.indexOf(there) + 10}${ordinal}`,
      from,
      to,
      start,
      end: start + (offsetOf(from) === offsetOf(to) ? 95 : 240 + plan.length),
    }),
  });
  const lacksReport = plan.lacksReport && jobs.length > 0;
  const groundCode = jobs[0]?.code === 'SBY' ? 'SBY' : 'TRN';
  const end = jobs.length > 0 ? Math.max(...jobs.map((job) => job.end)) + 30 : plan.length;
  return {
    key,
    code: jobs.some((job) => job.flightNo) ? 'DOM' : groundCode,
    tripId: plan.tripId,
    pickup: plan.hasPickup ? (lacksReport ? jobs[0].start : 0) - plan.pickupLead : undefined,
    report: lacksReport ? undefined : 0,
    release: plan.lacksRelease ? undefined : end,
    jobs,
    hotel: plan.hotel,
  };
}
