import { z } from 'zod';
import { Instant, IsoDate } from './primitives';
import { DutyDay } from './roster';

export const ChangeStatus = z.enum(['PENDING', 'APPROVED', 'SUPERSEDED']);
export type ChangeStatus = z.infer<typeof ChangeStatus>;

export const ScheduleChange = z.object({
  id: z.string(),
  userId: z.string(),
  issuedBy: z.string(),
  issuedAt: Instant,
  desk: z.string().nullable(),
  reason: z.string().nullable(),
  respondBy: Instant.nullable(),
  fromDate: IsoDate,
  toDate: IsoDate,
  before: z.array(DutyDay).describe('Every approved day in the range when the change was issued, by date'),
  after: z.array(DutyDay).describe('Every day in the range once it is approved, by date'),
  status: ChangeStatus,
  approvedAt: Instant.nullable(),
  supersededBy: z.string().nullable().describe('Null on a superseded change means that staff withdrew it'),
});
export type ScheduleChange = z.infer<typeof ScheduleChange>;
