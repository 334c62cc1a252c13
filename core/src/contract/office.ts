import { z } from 'zod';
import { CrewUser } from './accounts';
import { ChangeStatus, ScheduleChange } from './changes';
import { Conversation, Message } from './messaging';
import { Id, Instant, InstantInput, IsoDate, Paging, name } from './primitives';
import { DutyDay, RosterOutcome } from './roster';

export const CrewRecord = z.object({
  id: z.string().describe('The company account ID, as first sent'),
  employeeNo: z.string(),
  displayName: z.string(),
  baseAirport: z.string(),
  formerBases: CrewUser.shape.formerBases,
  role: z.string().nullable(),
  active: z.boolean(),
  activatedAt: Instant.nullable(),
});
export type CrewRecord = z.infer<typeof CrewRecord>;

export const RosterPreview = RosterOutcome.extend({
  changeId: z.null().describe('A dry run issues no change. See `change`'),
  publishedDays: z.array(DutyDay).describe('Days on dates never published before, which would go straight in'),
  corrections: z
    .array(z.object({ date: IsoDate, before: DutyDay.nullable(), after: DutyDay.nullable() }))
    .describe('Days that are over, or differ only in hotel or note, which would be corrected in place. One a duty'),
  change: z
    .object({ fromDate: IsoDate, toDate: IsoDate, before: z.array(DutyDay), after: z.array(DutyDay) })
    .nullable()
    .describe('What the person would be asked to approve'),
});
export type RosterPreview = z.infer<typeof RosterPreview>;

export const OfficeChangeQuery = z.object({
  status: ChangeStatus.optional(),
  limit: z.coerce.number().int().min(1).optional().describe('Without it, every match is sent'),
  before: Id.optional().describe('The id of the last change of the page before'),
});

export const OfficeChange = ScheduleChange.extend({
  lastOnlineAt: Instant.nullable().describe("When any of the person's phones was last in touch, to two minutes"),
});
export type OfficeChange = z.infer<typeof OfficeChange>;

/** Strict, since a misspelt deadline would alert the person and move nothing. */
export const ReminderRequest = z.strictObject({
  respondBy: InstantInput.nullish().describe('A new deadline, earlier or later. If left out, the old one stands'),
});

export const OfficeConversation = Conversation.extend({ accountId: z.string() });
export type OfficeConversation = z.infer<typeof OfficeConversation>;

export const OfficeConversationRequest = z.object({
  accountId: Id,
  desk: name(120),
  topicRef: Id.nullish().describe("The id of a notice, or of one of the person's changes, for it to quote"),
});

export const OfficeConversationQuery = Paging.extend({ accountId: Id.optional(), desk: name(120).optional() });
export type OfficeConversationQuery = z.infer<typeof OfficeConversationQuery>;

const EventHeader = z.object({
  seq: z.int().describe('Rises with each event'),
  at: Instant,
  accountId: z.string(),
});

export const OfficeEvent = z.discriminatedUnion('type', [
  EventHeader.extend({ type: z.literal('change_approved'), changeId: z.string(), fromDate: IsoDate, toDate: IsoDate }),
  EventHeader.extend({
    type: z.literal('crew_message'),
    conversation: Conversation.pick({ id: true, contactDesk: true, topicRef: true, category: true }),
    message: Message,
  }),
]);
export type OfficeEvent = z.infer<typeof OfficeEvent>;

export const EventQuery = z.object({
  after: z.coerce.number().int().min(0).default(0).describe('The seq of the last event already handled'),
  limit: z.coerce.number().int().min(1).max(1000).default(200),
});
