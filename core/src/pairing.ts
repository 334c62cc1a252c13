import { JOB_FIELDS, differingFields, jobContent, type JobField } from './content';
import type { DutyDay, Job } from './contract';
import { HOUR_MS } from './dates';

export interface DatedJob {
  job: Job;
  date: string;
  startMs: number;
}

export interface JobPair {
  before: DatedJob;
  after: DatedJob;
  fields: JobField[];
}

interface PairingRule {
  /** Jobs with the same key are candidates. Null leaves a job out. */
  key(item: DatedJob): string | null;
  maxGapMs: number;
}

/** How far a flight number's start may move before it is another day's flight. */
export const SAME_FLIGHT_WITHIN_MS = 12 * HOUR_MS;

/** From the surest sign that two jobs are the same one to the weakest. */
const RULES: PairingRule[] = [
  { key: ({ job }) => job.flightId, maxGapMs: Infinity },
  { key: ({ job }) => job.flightNo && `${job.flightNo} ${job.depAirport}`, maxGapMs: SAME_FLIGHT_WITHIN_MS },
  { key: ({ job, date }) => `${date} ${job.depAirport} ${job.arrAirport} ${job.jobCode}`, maxGapMs: Infinity },
];

const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);
const fingerprint = ({ job, date }: DatedJob) => date + jobContent(job);

const datedJobs = (days: DutyDay[]) =>
  days
    .flatMap(({ date, jobs }) => jobs.map((job) => ({ job, date, startMs: Date.parse(job.startUtc) })))
    .sort((a, b) => a.startMs - b.startMs || compareText(fingerprint(a), fingerprint(b)));

function groupByKey(items: Set<DatedJob>, rule: PairingRule): Map<string, DatedJob[]> {
  const groups = new Map<string, DatedJob[]>();
  for (const item of items) {
    const key = rule.key(item);
    if (key && !groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** Both lists are in order of start, so a sliding window keeps a daily flight from costing the square of its days. */
function candidatePairs(befores: DatedJob[], afters: DatedJob[], maxGapMs: number): JobPair[] {
  const pairs: JobPair[] = [];
  let windowStart = 0;
  for (const before of befores) {
    for (let index = windowStart, after; (after = afters[index]); index++) {
      if (after.startMs > before.startMs + maxGapMs) break;
      if (after.startMs < before.startMs - maxGapMs) windowStart = index + 1;
      else pairs.push({ before, after, fields: differingFields(JOB_FIELDS, before.job, after.job) });
    }
  }
  return pairs;
}

const startGap = ({ before, after }: JobPair) => Math.abs(before.startMs - after.startMs);
const unlikeness = ({ before, after, fields }: JobPair) => fields.length + Number(before.date !== after.date);
const sidelessKey = ({ before, after }: JobPair) => [fingerprint(before), fingerprint(after)].sort().join();

/** The nearest start wins. Ties break in a way that neither the input's order nor swapping the sides can alter. */
const closestFirst = (a: JobPair, b: JobPair) =>
  startGap(a) - startGap(b) || unlikeness(a) - unlikeness(b) || compareText(sidelessKey(a), sidelessKey(b));

/** Pairs jobs by identity over the whole change, never by position. */
export function pairJobs(beforeDays: DutyDay[], afterDays: DutyDay[]) {
  const removed = new Set(datedJobs(beforeDays));
  const added = new Set(datedJobs(afterDays));
  const pairs: JobPair[] = [];
  for (const rule of RULES) {
    const afterGroups = groupByKey(added, rule);
    for (const [key, befores] of groupByKey(removed, rule)) {
      for (const pair of candidatePairs(befores, afterGroups.get(key) ?? [], rule.maxGapMs).sort(closestFirst)) {
        if (!removed.has(pair.before) || !added.has(pair.after)) continue;
        removed.delete(pair.before);
        added.delete(pair.after);
        pairs.push(pair);
      }
    }
  }
  return { pairs, removed: [...removed], added: [...added] };
}
