import { z } from 'zod';
import { AirportInput, Instant, InstantInput, IsoDate, OffsetMin, name, text } from './primitives';

const Count = z.int().min(0).max(10_000).default(0);

/** The latest word on a flight. Each one replaces the one before, whole. */
export const FlightStatus = z.object({
  asOf: Instant,
  etdUtc: Instant.nullable(),
  etaUtc: Instant.nullable(),
  atdUtc: Instant.nullable(),
  ataUtc: Instant.nullable(),
  cancelled: z.boolean(),
  divertedTo: z.string().nullable(),
  departureOffsetMin: OffsetMin.nullable().describe('Of the actual time, else the estimated one'),
  arrivalOffsetMin: OffsetMin.nullable().describe('The same, at the airport of a diversion if there is one'),
});
export type FlightStatus = z.infer<typeof FlightStatus>;

/** A status apart from any job or record, and so with no airports to give it offsets. */
export const StatusReport = FlightStatus.omit({ departureOffsetMin: true, arrivalOffsetMin: true });
export type StatusReport = z.infer<typeof StatusReport>;

/** Strict, since a misspelt time would read as a flight on schedule. */
export const FlightStatusInput = z.strictObject({
  asOf: InstantInput.describe('When this was so. A status older than the stored one is ignored'),
  etdUtc: InstantInput.nullish(),
  etaUtc: InstantInput.nullish(),
  atdUtc: InstantInput.nullish(),
  ataUtc: InstantInput.nullish(),
  cancelled: z.boolean().nullish(),
  divertedTo: AirportInput.nullish(),
  departureOffsetMin: OffsetMin.nullish().describe('Ignored: the server works it out'),
  arrivalOffsetMin: OffsetMin.nullish().describe('Ignored: the server works it out'),
});
export type FlightStatusInput = z.infer<typeof FlightStatusInput>;

export const FlightInput = z.object({
  flightNo: name(12),
  aircraftType: name(24),
  opDate: IsoDate,
  depAirport: AirportInput,
  arrAirport: AirportInput,
  stdUtc: InstantInput,
  staUtc: InstantInput,
  crew: z
    .array(z.object({ name: name(120), position: name(40), qualifications: z.array(name(60)).max(30).default([]) }))
    .max(60)
    .default([]),
  jumpSeat: z
    .array(z.object({ name: name(120), affiliation: text(120) }))
    .max(20)
    .default([]),
  memo: text(10_000).nullable().default(null),
  links: z
    .array(z.object({ label: name(120), url: z.url({ protocol: /^https$/, error: 'must be an https URL' }).max(2000) }))
    .max(30)
    .default([]),
  plannedFdpMin: Count,
  maxFdpMin: Count.describe('0 means that none was given'),
  plannedLandings: Count,
  maxLandings: Count.describe('0 means that none was given'),
});
export type FlightInput = z.input<typeof FlightInput>;

export const Flight = FlightInput.extend({
  id: z.string(),
  stdUtc: Instant,
  staUtc: Instant,
  stdOffsetMin: OffsetMin,
  staOffsetMin: OffsetMin,
  status: FlightStatus.optional().describe('Absent until the office sends one'),
});
export type Flight = z.infer<typeof Flight>;
