// Answers "is this different?" for the server and for the comparison alike.
import type { DayInput, DutyDay, Job, JobInput, Lodging } from './contract';
import { flightNumberKey, givenFlightId } from './jobs';

/**
 * Content needs approval. Information goes straight in when nothing else differs. The server works out the rest.
 * A field that is added to the contract does not compile until it has a class here.
 */
type FieldClass = 'content' | 'information' | 'derived';

const JOB_CLASSES = {
  startUtc: 'content',
  endUtc: 'content',
  jobCode: 'content',
  flightNo: 'content',
  flightId: 'content',
  aircraftType: 'content',
  depAirport: 'content',
  arrAirport: 'content',
  place: 'content',
  deadhead: 'content',
  depTz: 'content',
  arrTz: 'content',
  id: 'derived',
  startOffsetMin: 'derived',
  endOffsetMin: 'derived',
  status: 'derived',
} as const satisfies Record<keyof Job | keyof JobInput, Exclude<FieldClass, 'information'>>;

const DAY_CLASSES = {
  date: 'content',
  jobs: 'content',
  dutyCode: 'content',
  tripId: 'content',
  pickupUtc: 'content',
  reportUtc: 'content',
  releaseUtc: 'content',
  passportRequired: 'content',
  mealProvided: 'content',
  stay: 'information',
  note: 'information',
  id: 'derived',
  userId: 'derived',
  pickupOffsetMin: 'derived',
  reportOffsetMin: 'derived',
  releaseOffsetMin: 'derived',
  hasMemo: 'derived',
  version: 'derived',
} as const satisfies Record<keyof DutyDay | keyof DayInput, FieldClass>;

type UnderivedField<Classes> = {
  [Field in keyof Classes]: Classes[Field] extends 'derived' ? never : Field;
}[keyof Classes];

export type JobField = UnderivedField<typeof JOB_CLASSES>;
/** Days are compared date by date, and their jobs one by one. */
export type DayField = Exclude<UnderivedField<typeof DAY_CLASSES>, 'date' | 'jobs'>;

const fieldsClassed = <Field extends string>(classes: Record<Field, FieldClass>, wanted: FieldClass) =>
  (Object.keys(classes) as Field[]).filter((field) => classes[field] === wanted && !['date', 'jobs'].includes(field));

export const JOB_FIELDS = fieldsClassed<JobField>(JOB_CLASSES, 'content');
const DAY_CONTENT = fieldsClassed<DayField>(DAY_CLASSES, 'content');
export const DAY_FIELDS = [...DAY_CONTENT, ...fieldsClassed<DayField>(DAY_CLASSES, 'information')];

/** A value with its spelling taken out. */
type ComparableValue = string | number | boolean | null;

function comparableJobValue(job: Job, field: JobField): ComparableValue {
  if (field === 'startUtc' || field === 'endUtc') return Date.parse(job[field]);
  if (field === 'flightNo') return job.flightNo && flightNumberKey(job.flightNo);
  if (field === 'flightId') return givenFlightId(job);
  // Two names for one clock are no difference.
  if (field === 'depTz') return job.startOffsetMin;
  if (field === 'arrTz') return job.endOffsetMin;
  return job[field];
}

const comparableLodging = ({ hotel, phone, address }: Lodging) =>
  JSON.stringify({ hotel, phone, address } satisfies Required<Lodging>);

function comparableDayValue(day: DutyDay, field: DayField): ComparableValue {
  if (field === 'stay') return day.stay && comparableLodging(day.stay);
  const value = day[field];
  return typeof value === 'string' && field.endsWith('Utc') ? Date.parse(value) : value;
}

export const differingJobFields = (a: Job, b: Job) =>
  JOB_FIELDS.filter((field) => a[field] !== b[field] && comparableJobValue(a, field) !== comparableJobValue(b, field));

/** Against a side that lacks the day, every field that is set differs. */
export const differingDayFields = (a: DutyDay | undefined, b: DutyDay | undefined) =>
  DAY_FIELDS.filter((field) =>
    a && b ? comparableDayValue(a, field) !== comparableDayValue(b, field) : (a ?? b)?.[field],
  );

export const jobContent = (job: Job) => JSON.stringify(JOB_FIELDS.map((field) => comparableJobValue(job, field)));

const fingerprint = (days: DutyDay[], fields: DayField[]) =>
  days
    .map(
      (day) =>
        JSON.stringify(fields.map((field) => comparableDayValue(day, field))) + day.jobs.map(jobContent).sort().join(),
    )
    .sort()
    .join();

/** Whether two versions of one date differ in anything that needs approval. A blank date has no days. */
export const contentDiffers = (a: DutyDay[], b: DutyDay[]) =>
  a !== b && fingerprint(a, DAY_CONTENT) !== fingerprint(b, DAY_CONTENT);

/** Whether they differ in content or in information. */
export const anythingDiffers = (a: DutyDay[], b: DutyDay[]) =>
  a !== b && fingerprint(a, DAY_FIELDS) !== fingerprint(b, DAY_FIELDS);
