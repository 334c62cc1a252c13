import { z } from 'zod';
import { MAX_JOBS_PER_DAY, MAX_RANGE_DAYS } from '../inputs';
import { AirportInput, Code, Id, Instant, InstantInput, IsoDate, OffsetMin, name, text } from './primitives';

export const Job = z.object({
  id: z.string(),
  jobCode: z.string(),
  flightId: z.string().nullable(),
  flightNo: z.string().nullable(),
  aircraftType: z.string().nullable(),
  depAirport: z.string(),
  arrAirport: z.string().describe('The same as depAirport for a job on the ground'),
  deadhead: z.boolean(),
  startUtc: Instant,
  endUtc: Instant,
  depTz: z.string(),
  arrTz: z.string(),
  startOffsetMin: OffsetMin,
  endOffsetMin: OffsetMin,
});
export type Job = z.infer<typeof Job>;

export const DutyDay = z.object({
  id: z.string(),
  userId: z.string(),
  date: IsoDate.describe('The JST date of the report, else of the first job'),
  dutyCode: z.string(),
  tripId: z.string().nullable(),
  reportUtc: Instant.nullable(),
  reportOffsetMin: OffsetMin.nullable().describe("At the first job's airport, else at the base"),
  releaseUtc: Instant.nullable(),
  releaseOffsetMin: OffsetMin.nullable().describe("At the last job's airport, else at the base"),
  jobs: z.array(Job).describe('In order of start'),
  passportRequired: z.boolean(),
  mealProvided: z.boolean(),
  hasMemo: z.boolean(),
  version: z.int(),
});
export type DutyDay = z.infer<typeof DutyDay>;

export const DateRange = z.object({ from: IsoDate, to: IsoDate });
export type DateRange = z.infer<typeof DateRange>;

export const CodeDefinition = z.object({
  code: Code,
  kind: z.enum(['JOB', 'DUTY']),
  description: text(4000),
  group: z.enum(['FLIGHT', 'STANDBY', 'GROUND', 'OFF', 'LEAVE', 'OTHER']).default('OTHER'),
});
export type CodeDefinition = z.infer<typeof CodeDefinition>;
export type CodeGroup = CodeDefinition['group'];

export const Holiday = z.object({ date: IsoDate, en: z.string(), ja: z.string() });
export type Holiday = z.infer<typeof Holiday>;

export const JobInput = z.object({
  jobCode: Code,
  flightId: Id.nullish(),
  flightNo: name(12).nullish(),
  aircraftType: name(24).nullish(),
  depAirport: AirportInput,
  arrAirport: AirportInput.nullish(),
  deadhead: z.boolean().optional(),
  startUtc: InstantInput,
  endUtc: InstantInput,
  depTz: name(64).nullish(),
  arrTz: name(64).nullish(),
});
export type JobInput = z.infer<typeof JobInput>;

export const DayInput = z.object({
  date: IsoDate,
  dutyCode: Code,
  tripId: Id.nullish(),
  reportUtc: InstantInput.nullish(),
  releaseUtc: InstantInput.nullish(),
  passportRequired: z.boolean().optional(),
  mealProvided: z.boolean().optional(),
  jobs: z.array(JobInput).max(MAX_JOBS_PER_DAY),
});
export type DayInput = z.infer<typeof DayInput>;

export const RosterInput = DateRange.extend({
  days: z.array(DayInput).max(MAX_RANGE_DAYS),
  issuedBy: name(120),
  desk: name(120).nullish(),
  reason: text(1000).nullish(),
  respondBy: InstantInput.nullish(),
});
export type RosterInput = z.infer<typeof RosterInput>;

export const RosterOutcome = z.object({
  published: z.int().describe('How many days went straight in'),
  changeId: z.string().nullable(),
  superseded: z.array(z.string()),
});
export type RosterOutcome = z.infer<typeof RosterOutcome>;
