import { z } from 'zod';
import { MAX_DUTIES_PER_DATE, MAX_JOBS_PER_DAY, MAX_RANGE_DAYS } from '../inputs';
import { FlightStatus } from './flights';
import { AirportInput, Code, Id, Instant, InstantInput, IsoDate, OffsetMin, name, text } from './primitives';

export const Job = z.object({
  id: z.string(),
  jobCode: z.string(),
  flightId: z.string().nullable(),
  flightNo: z.string().nullable(),
  aircraftType: z.string().nullable(),
  depAirport: z.string(),
  arrAirport: z.string().describe('The same as depAirport for a job on the ground'),
  place: z.string().nullable().describe('A venue, in words'),
  deadhead: z.boolean(),
  startUtc: Instant,
  endUtc: Instant,
  depTz: z.string(),
  arrTz: z.string(),
  startOffsetMin: OffsetMin,
  endOffsetMin: OffsetMin,
  status: FlightStatus.optional().describe('Absent until the office sends one for the flight'),
});
export type Job = z.infer<typeof Job>;

export const Lodging = z.object({ hotel: z.string(), phone: z.string().nullable(), address: z.string().nullable() });
export type Lodging = z.infer<typeof Lodging>;

/** One duty, or one free day. A date may hold several duties, in order of start. */
export const DutyDay = z.object({
  id: z.string(),
  userId: z.string(),
  date: IsoDate.describe('The JST date of the report, else of the first job'),
  dutyCode: z.string(),
  tripId: z.string().nullable(),
  pickupUtc: Instant.nullable(),
  pickupOffsetMin: OffsetMin.nullable().describe('Where the next job begins. With no jobs, at the base'),
  reportUtc: Instant.nullable(),
  reportOffsetMin: OffsetMin.nullable().describe('Where the next job begins. With no jobs, at the base'),
  releaseUtc: Instant.nullable(),
  releaseOffsetMin: OffsetMin.nullable().describe('Where the duty ends. With no jobs, at the base'),
  jobs: z.array(Job).describe('In order of start'),
  passportRequired: z.boolean(),
  mealProvided: z.boolean(),
  stay: Lodging.nullable().describe('The hotel of the stay that follows'),
  note: z.string().nullable(),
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
  flightNo: name(24).nullish().describe("A flight's number, or a train's name"),
  aircraftType: name(24).nullish(),
  depAirport: AirportInput,
  arrAirport: AirportInput.nullish(),
  place: text(200).nullish().describe('A venue, in words'),
  deadhead: z.boolean().optional().describe('If left out, true for the job codes DH, DHD, D/H and 便乗'),
  startUtc: InstantInput,
  endUtc: InstantInput,
  depTz: name(64).nullish(),
  arrTz: name(64).nullish(),
});
export type JobInput = z.infer<typeof JobInput>;

export const LodgingInput = z.object({ hotel: name(200), phone: text(60).nullish(), address: text(300).nullish() });

export const DayInput = z.object({
  date: IsoDate,
  dutyCode: Code,
  tripId: Id.nullish(),
  pickupUtc: InstantInput.nullish(),
  reportUtc: InstantInput.nullish(),
  releaseUtc: InstantInput.nullish(),
  passportRequired: z.boolean().optional(),
  mealProvided: z.boolean().optional(),
  stay: LodgingInput.nullish().describe('The hotel of the stay that follows'),
  note: text(1000).nullish(),
  jobs: z.array(JobInput).max(MAX_JOBS_PER_DAY),
});
export type DayInput = z.infer<typeof DayInput>;

export const RosterInput = DateRange.extend({
  days: z.array(DayInput).max(MAX_RANGE_DAYS * MAX_DUTIES_PER_DATE),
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
