import { z } from 'zod';
import { MAX_PAGE_SIZE } from '../inputs';

const MIN_YEAR = '1970';
const MAX_YEAR = '2100';
const inSupportedYears = (text: string) => text >= MIN_YEAR && text < MAX_YEAR;
const yearsMessage = `must lie between ${MIN_YEAR} and ${MAX_YEAR}`;

/** PostgreSQL cannot store NUL, and a lone surrogate does not survive UTF-8. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export const text = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), 'holds a character that is not text');

export const name = (maxLength: number) => text(maxLength).trim().min(1, 'is required');

export const Id = name(100);
export const Code = name(24);
export const Password = z.string().min(1, 'is required').max(256);

export const IsoDate = z.iso.date('must be a date as YYYY-MM-DD').refine(inSupportedYears, yearsMessage);

/** An instant as a caller may write it. Replies always use UTC, to the second: 2027-02-10T01:00:00Z. */
export const InstantInput = z
  .union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
    'must be an ISO 8601 instant with Z or an offset',
  )
  .refine(inSupportedYears, yearsMessage);
export const Instant = z.iso.datetime();

export const AirportInput = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9]{3,5}$/, "must be an airport's IATA or ICAO code, or a company place's 3 to 5 letters or digits");

export const OffsetMin = z.int().describe('Minutes east of UTC at that place and instant');

export const IdParams = z.object({ id: Id });

export const Paging = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
  before: Id.optional().describe('The id of the last item of the page before'),
});

export const ApiErrorBody = z.object({
  code: z.string(),
  message: z.string(),
  triesLeft: z.int().optional().describe('With WRONG_PASSWORD'),
  retryAfterSec: z.int().optional().describe('With LOCKED, and with the wrong password that began the lockout'),
});
export type ApiErrorBody = z.infer<typeof ApiErrorBody>;
