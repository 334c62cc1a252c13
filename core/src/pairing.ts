// Decides which job and which duty of the old roster each one of the new carries on. Position plays no part.
import { differingJobFields, jobContent, type JobField } from './content';
import type { DutyDay, Job } from './contract';
import { HOUR_MS, addDays } from './dates';
import type { Duty } from './duty';
import { SAME_FLIGHT_WITHIN_MS, flightKey, flightNumberKey, givenFlightId, goesElsewhere } from './jobs';
import { compareText, groupBy } from './lists';

export interface DatedJob {
  job: Job;
  day: DutyDay;
  date: string;
  startMs: number;
}

export interface Sides<Item> {
  before: Item;
  after: Item;
}

export interface JobPair extends Sides<DatedJob> {
  fields: JobField[];
}

interface PairingRule {
  /** Jobs with the same key are candidates. Null leaves a job out. */
  key(job: Job, date: string): string | null;
  maxGapMs: number;
}

/** Work that moves further than this, onto another date, is other work. */
const SLIP_MS = 6 * HOUR_MS;

/** A delay past local midnight gives a flight the next day's generated id, so its number is the surer sign. */
const SAME_FLIGHT_RULES: PairingRule[] = [
  { key: givenFlightId, maxGapMs: Infinity },
  {
    key: (job) => job.flightNo && `${flightNumberKey(job.flightNo)} ${job.depAirport}`,
    maxGapMs: SAME_FLIGHT_WITHIN_MS,
  },
  { key: (job) => job.flightId && flightKey(job.flightId), maxGapMs: Infinity },
];

const workOf = (job: Job) => `${job.depAirport} ${job.arrAirport} ${job.jobCode}`;

/** From the surest sign that two jobs are the same one to the weakest. */
const RULES: PairingRule[] = [
  ...SAME_FLIGHT_RULES,
  { key: workOf, maxGapMs: SLIP_MS },
  { key: (job, date) => `${date} ${workOf(job)}`, maxGapMs: Infinity },
];

export const isSameFlight = (a: Job, b: Job) =>
  SAME_FLIGHT_RULES.some(
    ({ key, maxGapMs }) =>
      key(a, '') !== null &&
      key(a, '') === key(b, '') &&
      Math.abs(Date.parse(a.startUtc) - Date.parse(b.startUtc)) <= maxGapMs,
  );

const fingerprint = ({ job, date }: DatedJob) => date + jobContent(job);

const datedJobs = (days: DutyDay[]) =>
  days
    .flatMap((day) => day.jobs.map((job) => ({ job, day, date: day.date, startMs: Date.parse(job.startUtc) })))
    .sort((a, b) => a.startMs - b.startMs || compareText(fingerprint(a), fingerprint(b)));

/** Both lists are in order of start, so a sliding window keeps a daily flight from costing the square of its days. */
function candidatePairs(befores: DatedJob[], afters: DatedJob[], maxGapMs: number): JobPair[] {
  const pairs: JobPair[] = [];
  let windowStart = 0;
  for (const before of befores) {
    for (let index = windowStart, after; (after = afters[index]); index++) {
      if (after.startMs > before.startMs + maxGapMs) break;
      if (after.startMs < before.startMs - maxGapMs) windowStart = index + 1;
      else pairs.push({ before, after, fields: differingJobFields(before.job, after.job) });
    }
  }
  return pairs;
}

/** A flight is carried on by the leg that goes somewhere, and not by its return to the ramp. */
const turnsBack = ({ before, after }: JobPair) => Number(goesElsewhere(before.job) !== goesElsewhere(after.job));
const startGap = ({ before, after }: JobPair) => Math.abs(before.startMs - after.startMs);
const differenceCount = ({ before, after, fields }: JobPair) => fields.length + Number(before.date !== after.date);
const tieBreakKey = ({ before, after }: JobPair) => [fingerprint(before), fingerprint(after)].sort().join();

/** The nearest start wins. Ties break in a way that neither the input's order nor swapping the sides can alter. */
const closestFirst = (a: JobPair, b: JobPair) =>
  turnsBack(a) - turnsBack(b) ||
  startGap(a) - startGap(b) ||
  differenceCount(a) - differenceCount(b) ||
  compareText(tieBreakKey(a), tieBreakKey(b));

/** Takes each candidate in turn, unless one of its sides is already paired. */
function takePairs<Item, Pair extends Sides<Item>>(candidates: Pair[], unpaired: Sides<Set<Item>>): Pair[] {
  return candidates.filter(
    ({ before, after }) => unpaired.after.has(after) && unpaired.before.delete(before) && unpaired.after.delete(after),
  );
}

export function pairJobs(days: Sides<DutyDay[]>) {
  const unpaired = { before: new Set(datedJobs(days.before)), after: new Set(datedJobs(days.after)) };
  const pairs = RULES.flatMap(({ key, maxGapMs }) => {
    const keyOf = ({ job, date }: DatedJob) => key(job, date);
    const afters = groupBy(unpaired.after, keyOf);
    return [...groupBy(unpaired.before, keyOf)].flatMap(([shared, befores]) =>
      shared ? takePairs(candidatePairs(befores, afters.get(shared) ?? [], maxGapMs).sort(closestFirst), unpaired) : [],
    );
  });
  return { pairs, removed: [...unpaired.before], added: [...unpaired.after] };
}

const dutyGap = ({ before, after }: Sides<Duty>) => Math.abs(before.start.epochMs - after.start.epochMs);
const firstStart = ({ before, after }: Sides<Duty>) => Math.min(before.start.epochMs, after.start.epochMs);

/**
 * Duties pair by the jobs that they share, and then by nearest start. How many they share does not count: the later
 * half of a split duty would otherwise read as the whole duty starting later.
 */
export function pairDuties(duties: Sides<Duty[]>, jobPairs: JobPair[]): Sides<Duty>[] {
  const unpaired = { before: new Set(duties.before), after: new Set(duties.after) };
  const take = (candidates: Sides<Duty>[]) =>
    takePairs(
      candidates.sort((a, b) => dutyGap(a) - dutyGap(b) || firstStart(a) - firstStart(b)),
      unpaired,
    );

  const dutyOf = (side: Duty[]) => new Map(side.map((duty) => [duty.day, duty]));
  const befores = dutyOf(duties.before);
  const afters = dutyOf(duties.after);
  const sharingJobs = jobPairs.flatMap((pair) => {
    const before = befores.get(pair.before.day);
    const after = afters.get(pair.after.day);
    return before && after ? { before, after } : [];
  });

  const aftersByDate = groupBy(duties.after, ({ day }) => day.date);
  const nearby = (before: Duty) =>
    [-1, 0, 1]
      .flatMap((offset) => aftersByDate.get(addDays(before.day.date, offset)) ?? [])
      .map((after) => ({ before, after }))
      .filter((pair) => pair.after.day.date === before.day.date || dutyGap(pair) <= SLIP_MS);
  return [...take(sharingJobs), ...take([...unpaired.before].flatMap(nearby))];
}
