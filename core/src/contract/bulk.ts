import { z } from 'zod';
import { RosterPreview } from './office';
import { ApiErrorBody, Id } from './primitives';
import { DateRange, DutyDay, RosterInput, RosterOutcome } from './roster';

export const MAX_ROSTERS_PER_CALL = 200;

const oneCall = <Item extends z.ZodType>(item: Item) =>
  z.array(item).max(MAX_ROSTERS_PER_CALL, `has over ${MAX_ROSTERS_PER_CALL} rosters`);

const WHOSE = { accountId: Id };

export const PersonRosterInput = RosterInput.extend(WHOSE);
export type PersonRosterInput = z.infer<typeof PersonRosterInput>;
export const PersonRosters = oneCall(PersonRosterInput);

export const PersonRosterResult = z.union([
  RosterPreview.extend(WHOSE),
  RosterOutcome.extend(WHOSE),
  z.object({ ...WHOSE, error: ApiErrorBody.describe('Why nothing of this roster was stored') }),
]);
export type PersonRosterResult = z.infer<typeof PersonRosterResult>;

export const PersonRange = DateRange.extend(WHOSE);
export type PersonRange = z.infer<typeof PersonRange>;
export const PersonRanges = oneCall(PersonRange);

export const PersonDays = z.object({ ...WHOSE, days: z.array(DutyDay) });
export type PersonDays = z.infer<typeof PersonDays>;
