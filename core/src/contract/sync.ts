import { z } from 'zod';
import { CrewUser } from './accounts';
import { ScheduleChange } from './changes';
import { Flight } from './flights';
import { ContactCategory } from './messaging';
import { Place } from './places';
import { CodeDefinition, DateRange, DutyDay, Holiday } from './roster';

export const SyncQuery = z.object({ since: z.string().optional().describe('The cursor of the last reply') });

/** What has altered since a cursor. A part that has not is left out. Applying a reply twice does no harm. */
export const SyncReply = z.object({
  cursor: z.string(),
  whole: z.literal(true).optional().describe('The cursor was missing or unknown, so every part is here, in full'),
  me: CrewUser.optional(),
  codes: z.array(CodeDefinition).optional(),
  places: z.array(Place).optional(),
  holidays: z.array(Holiday).optional(),
  contacts: z.array(ContactCategory).optional(),
  ranges: z.array(DateRange).optional().describe('The dates that `days` replace. One of them with no day is blank'),
  days: z.array(DutyDay).optional(),
  changes: z.array(ScheduleChange).optional().describe('Those that are new or altered, newest first'),
  flights: z
    .array(Flight)
    .optional()
    .describe('Those of the coming fortnight that are new to it or altered. They replace any with the same flight key'),
});
export type SyncReply = z.infer<typeof SyncReply>;
