import { draftDay, firstMinute, hasTimes, lastMinute, shiftDuty, shiftJob, type DutyDraft } from './drafts';
import { airportOutside, draftDuty, type DutyPlan } from './duties';
import { DAY, cityOf, twinOf } from './world';

export interface Draws {
  sign: number;
  /** From a quarter of an hour to eight hours. */
  minutes: number;
  timeOfDay: number;
  plan: DutyPlan;
}

/** What takes the place of a duty and of the one after it, or nothing if the edit does not suit them. */
type Edit = (duty: DutyDraft, next: DutyDraft | undefined, draws: Draws) => (DutyDraft | undefined)[] | false;

const single =
  (edit: (duty: DutyDraft, draws: Draws) => DutyDraft | DutyDraft[] | false): Edit =>
  (duty, next, draws) => {
    const edited = edit(duty, draws);
    return edited && [edited, next].flat();
  };

const hasJobs = (duty?: DutyDraft) => Boolean(duty?.jobs.length);
const isStandby = (duty: DutyDraft) => duty.jobs.length === 1 && duty.jobs[0].code === 'SBY';
const reportOrFirstJob = (duty: DutyDraft) => duty.report ?? duty.jobs[0].start;

function newDuty(beside: DutyDraft, plan: DutyPlan, reportAt: number) {
  return shiftDuty(draftDuty(plan, `${beside.key}-new`, beside.jobs[0]?.from ?? 'HND', 'HND'), reportAt);
}

const onSameDate = (duty: DutyDraft, { plan, timeOfDay }: Draws) =>
  newDuty(duty, plan, draftDay(duty) * DAY + timeOfDay);

function calledFlight(standby: DutyDraft, plan: DutyPlan, afterMinutes: number) {
  const shape = plan.headsHome ? 'outAndBack' : 'oneWay';
  return newDuty(standby, { ...plan, shape, lacksReport: false }, standby.jobs[0].start + afterMinutes);
}

const cutShort = ({ jobs: [standby] }: DutyDraft, minutes: number) => ({
  ...standby,
  end: Math.min(standby.end, standby.start + Math.max(10, minutes - 90)),
});

/** Reports an hour and a half after the call. */
const flightAfterCall = (standby: DutyDraft, plan: DutyPlan, minutes: number) =>
  calledFlight(standby, plan, cutShort(standby, minutes).end + 90 - standby.jobs[0].start);

/** What a back office does to a roster. */
export const EDITS = {
  smallShift: single((duty, { sign, minutes }) => hasTimes(duty) && shiftDuty(duty, sign * (5 + (minutes % 10)))),
  largeShift: single((duty, { sign, minutes }) => hasTimes(duty) && shiftDuty(duty, sign * minutes)),
  shiftAcrossMidnight: single((duty) => {
    if (!hasTimes(duty)) return false;
    const timeOfDay = reportOrFirstJob(duty) % DAY;
    return shiftDuty(duty, timeOfDay < DAY / 2 ? -timeOfDay - 30 : DAY - timeOfDay + 30);
  }),
  jobsDelayed: single((duty, { minutes }) => {
    return hasJobs(duty) && { ...shiftDuty(duty, minutes), pickup: duty.pickup, report: duty.report };
  }),
  callOutInPlaceOfStandby: single(
    (duty, { plan, sign, minutes }) =>
      isStandby(duty) && { ...calledFlight(duty, plan, sign * minutes), key: duty.key },
  ),
  callOutAfterStandby: single((duty, { plan, minutes }) => {
    if (!isStandby(duty)) return false;
    const called = flightAfterCall(duty, plan, minutes);
    return { ...called, key: duty.key, jobs: [cutShort(duty, minutes), ...called.jobs] };
  }),
  callOutUnderStandby: single((duty, { plan, minutes }) => {
    if (!isStandby(duty)) return false;
    const called = flightAfterCall(duty, plan, minutes);
    return { ...called, key: duty.key, release: undefined, jobs: [...duty.jobs, ...called.jobs] };
  }),
  callOutAsSecondDuty: single(
    (duty, { plan, minutes }) =>
      isStandby(duty) && [
        { ...duty, release: undefined, jobs: [cutShort(duty, minutes)] },
        flightAfterCall(duty, plan, minutes),
      ],
  ),
  split: single((duty, { minutes }) => {
    const [first, ...others] = duty.jobs;
    if (!first?.flightNo || others.length === 0) return false;
    const later = shiftDuty({ ...duty, jobs: others }, minutes + 60);
    return [
      { ...duty, jobs: [first], release: first.end + 20 },
      { ...later, key: `${duty.key}-new`, pickup: undefined, report: later.jobs[0].start - 45 },
    ];
  }),
  merge: (duty, next) =>
    hasJobs(duty) &&
    hasJobs(next) &&
    firstMinute(next) - lastMinute(duty) <= 600 && [
      { ...duty, release: next.release, jobs: [...duty.jobs, ...next.jobs] },
    ],
  dutyAdded: single((duty, draws) => hasTimes(duty) && [duty, onSameDate(duty, draws)]),
  dutyReplaced: single(onSameDate),
  dutyRemoved: single(() => []),
  dayOffGiven: single(
    (duty) => duty.code !== 'OFF' && { key: `${duty.key}-new`, code: 'OFF', day: draftDay(duty), jobs: [] },
  ),
  pickupSet: single(
    (duty, { plan }) => hasTimes(duty) && { ...duty, pickup: reportOrFirstJob(duty) - plan.pickupLead },
  ),
  pickupRemoved: single((duty) => duty.pickup !== undefined && { ...duty, pickup: undefined }),
  reportSet: single((duty, { plan }) => {
    const report = duty.jobs.find((job) => job.flightNo)?.start - plan.pickupLead;
    return report > (duty.pickup ?? -Infinity) && { ...duty, report };
  }),
  reportRemoved: single((duty) => duty.report !== undefined && hasJobs(duty) && { ...duty, report: undefined }),
  releaseSet: single((duty, { minutes }) => hasTimes(duty) && { ...duty, release: lastMinute(duty) + minutes }),
  standbyPutFirst: single((duty, { minutes }) => {
    if (!hasJobs(duty)) return false;
    const { from } = duty.jobs[0];
    const standby = shiftJob({ code: 'SBY', from, to: from, start: -minutes, end: 0 }, firstMinute(duty));
    return { ...duty, jobs: [standby, ...duty.jobs] };
  }),
  firstJobRemoved: single((duty) => duty.jobs.length > 1 && { ...duty, jobs: duty.jobs.slice(1) }),
  otherAirport: single((duty) => {
    const [first, ...others] = duty.jobs;
    if (!first || twinOf(first.from) === first.from) return false;
    const to = first.flightNo ? first.to : twinOf(first.to);
    return { ...duty, jobs: [{ ...first, from: twinOf(first.from), to }, ...others] };
  }),
  diversion: single((duty, { plan }) => {
    const index = duty.jobs.findIndex((job) => job.flightNo);
    if (index < 0) return false;
    const leg = duty.jobs[index];
    const to = airportOutside([leg.from, leg.to].map(cityOf), plan.alternate);
    return { ...duty, jobs: [...duty.jobs.slice(0, index), { ...leg, to }] };
  }),
  madeDeadhead: single(
    (duty) => duty.jobs[0]?.code === 'FLT' && { ...duty, jobs: duty.jobs.with(0, { ...duty.jobs[0], code: 'DH' }) },
  ),
  mealSwitched: single((duty) => hasTimes(duty) && { ...duty, meal: !duty.meal }),
} satisfies Record<string, Edit>;

export type EditName = keyof typeof EDITS;
export const EDIT_NAMES = Object.keys(EDITS) as EditName[];
