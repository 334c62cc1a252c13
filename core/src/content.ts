import type { DutyDay, Job } from './contract';

/** What staff decide about a job or a day. Ids, versions, offsets, job order and hasMemo are not content. */
export const JOB_FIELDS = [
  'startUtc',
  'endUtc',
  'jobCode',
  'flightNo',
  'flightId',
  'aircraftType',
  'depAirport',
  'arrAirport',
  'deadhead',
  'depTz',
  'arrTz',
] as const satisfies (keyof Job)[];
export type JobField = (typeof JOB_FIELDS)[number];

export const DAY_FIELDS = [
  'dutyCode',
  'tripId',
  'reportUtc',
  'releaseUtc',
  'passportRequired',
  'mealProvided',
] as const satisfies (keyof DutyDay)[];
export type DayField = (typeof DAY_FIELDS)[number];

const INSTANT_FIELDS = new Set<string>(['startUtc', 'endUtc', 'reportUtc', 'releaseUtc']);

function contentValue<Item>(item: Item, field: keyof Item & string): unknown {
  const value = item[field];
  return typeof value === 'string' && INSTANT_FIELDS.has(field) ? Date.parse(value) : value;
}

export const differingFields = <Item, Field extends keyof Item & string>(fields: readonly Field[], a: Item, b: Item) =>
  fields.filter((field) => contentValue(a, field) !== contentValue(b, field));

export const jobContent = (job: Job) => JSON.stringify(JOB_FIELDS.map((field) => contentValue(job, field)));

/** Equal for two days exactly when their content is equal. A blank date has the empty string. */
export const dayContent = (day: DutyDay | undefined) =>
  day
    ? JSON.stringify(DAY_FIELDS.map((field) => contentValue(day, field))) + day.jobs.map(jobContent).sort().join()
    : '';
