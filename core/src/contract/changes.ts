import { z } from 'zod';
import { Instant, InstantInput, IsoDate } from './primitives';
import { DateRange, DutyDay } from './roster';

export const ChangeStatus = z.enum(['PENDING', 'APPROVED', 'SUPERSEDED']);
export type ChangeStatus = z.infer<typeof ChangeStatus>;

/** One roster that the office sent. */
export const ChangeReason = z.object({ issuedAt: Instant, issuedBy: z.string(), reason: z.string().nullable() });
export type ChangeReason = z.infer<typeof ChangeReason>;

/** What staff were asking in the replaced changes that the person last had on screen. */
export const LastRead = z.object({
  seenAt: Instant,
  ranges: z.array(DateRange).describe('The dates that those changes covered, in order'),
  days: z.array(DutyDay).describe('What they proposed on those dates, by date'),
});
export type LastRead = z.infer<typeof LastRead>;

export const ScheduleChange = z.object({
  id: z.string(),
  userId: z.string(),
  issuedBy: z.string(),
  issuedAt: Instant,
  desk: z.string().nullable(),
  reason: z.string().nullable(),
  reasons: z.array(ChangeReason).describe('Every send that led to this change, oldest first. Its own is last'),
  respondBy: Instant.nullable(),
  fromDate: IsoDate,
  toDate: IsoDate,
  before: z.array(DutyDay).describe('Every approved day in the range when the change was issued, by date'),
  after: z.array(DutyDay).describe('Every day in the range once it is approved, by date'),
  status: ChangeStatus,
  approvedAt: Instant.nullable(),
  supersededBy: z.string().nullable().describe('Null on a superseded change means that staff withdrew or recorded it'),
  seenAt: Instant.nullable().describe('When the person first had it on screen'),
  recordedAt: Instant.nullable().describe('When staff recorded it as flown, which is not an approval'),
  lastRead: LastRead.nullable().describe('Null if the person read none of the changes that this one replaces'),
});
export type ScheduleChange = z.infer<typeof ScheduleChange>;

export const SeenRequest = z.object({
  seenAt: InstantInput.nullish().describe("For a look that happened offline. Held between the change's issue and now"),
});
export type SeenRequest = z.infer<typeof SeenRequest>;
