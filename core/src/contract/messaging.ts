import { z } from 'zod';
import { MAX_MESSAGE_LENGTH, MAX_SEARCH_LENGTH, MAX_UNREAD_NOTICES, NOTICE_NEWS_DAYS, isOrderedRange } from '../inputs';
import { Id, Instant, InstantInput, IsoDate, Paging, name, text } from './primitives';

export const Attachment = z.object({
  id: z.string(),
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  url: z.string().describe('A path on this server, fetched with the bearer token'),
});
export type Attachment = z.infer<typeof Attachment>;

export const Notice = z.object({
  id: z.string(),
  senderName: z.string(),
  title: z.string(),
  body: z.string(),
  publishedAt: Instant,
  editedAt: Instant.optional().describe('When staff last altered what crew had been shown, if they have'),
  attachments: z.array(Attachment),
  revision: z.int().describe('Rises whenever it has to be read again'),
  read: z.boolean(),
});
export type Notice = z.infer<typeof Notice>;

export const NoticeInput = z.object({
  senderName: name(120),
  title: name(200),
  body: text(50_000),
  publishedAt: InstantInput.optional().describe('Crew get it no earlier than this'),
  attachments: z
    .array(z.object({ id: Id }))
    .max(20)
    .default([]),
});
export type NoticeInput = z.input<typeof NoticeInput>;

export const NoticeReceipt = z.object({
  revision: z.int().optional().describe('The one that was on screen. Any but the present one leaves it unread'),
});

export const NoticeSearch = Paging.extend({
  from: IsoDate.optional(),
  to: IsoDate.optional(),
  q: text(MAX_SEARCH_LENGTH).optional().describe("Words of the title, body or files' names"),
  sender: text(MAX_SEARCH_LENGTH).optional().describe("Words of the sender's name"),
}).refine(isOrderedRange, { path: ['from'], error: 'must be on or before to' });
export type NoticeSearch = z.infer<typeof NoticeSearch>;

export const ContactCategory = z.object({ id: Id, label: name(120), desk: name(120), hours: text(200) });
export type ContactCategory = z.infer<typeof ContactCategory>;

export const Message = z.object({
  id: z.string(),
  conversationId: z.string(),
  seq: z.int().describe('Its place in the conversation, from 1 and with no gaps'),
  senderId: z.string(),
  fromCrew: z.boolean(),
  clientId: z.string().nullable(),
  text: z.string().nullable(),
  attachment: Attachment.nullable(),
  sentAt: Instant,
  readByPeer: z.boolean().describe('Whether the side that did not send it has read it'),
});
export type Message = z.infer<typeof Message>;

export const MessageContent = z.object({
  text: name(MAX_MESSAGE_LENGTH).nullish(),
  attachmentId: Id.nullish(),
  clientId: Id.optional().describe('Chosen by the sender. A repeat with the same one stores nothing new'),
});
export type MessageContent = z.infer<typeof MessageContent>;

export const StaffMessageInput = MessageContent.extend({
  senderId: name(120).optional().describe('Shown to the crew member. The desk, unless given'),
});
export type StaffMessageInput = z.infer<typeof StaffMessageInput>;

export const StaffReadInput = z.object({ upTo: Id.optional().describe('A message id. The newest, unless given') });

export const MessageReceipt = z.object({ upTo: Id.describe('A message id') });

export const MessageSearch = Paging.extend({
  q: text(MAX_SEARCH_LENGTH).optional().describe("Words of the text or the file's name"),
  beforeSeq: z.coerce.number().int().min(1).optional().describe('Only messages with a lower seq'),
});
export type MessageSearch = z.infer<typeof MessageSearch>;

export const Topic = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('change'), fromDate: IsoDate, toDate: IsoDate }),
  z.object({ kind: z.literal('notice'), title: z.string() }),
]);
export type Topic = z.infer<typeof Topic>;

export const ReadingPlace = z.object({
  conversationId: z.string(),
  unreadCount: z.int().describe("Staff's messages that the crew member has not read"),
  readSeq: z.int().describe('The crew member has read every message up to this one'),
  lastSeq: z.int(),
});
export type ReadingPlace = z.infer<typeof ReadingPlace>;

export const Unread = z.object({
  notices: z
    .array(Notice.pick({ id: true, revision: true }))
    .describe(`Those published or edited in the last ${NOTICE_NEWS_DAYS} days, and at most ${MAX_UNREAD_NOTICES}`),
  chats: z.array(ReadingPlace),
});
export type Unread = z.infer<typeof Unread>;

export const Conversation = z.object({
  id: z.string(),
  contactDesk: z.string(),
  topicRef: z.string().nullable().describe('The id of the change or notice that the conversation is about'),
  topic: Topic.nullable().describe('What topicRef named when the conversation began'),
  category: ContactCategory.pick({ id: true, label: true })
    .optional()
    .describe('The subject picked in the Contact Guide, where the desk has several'),
  ...ReadingPlace.pick({ unreadCount: true, readSeq: true }).shape,
  lastMessageAt: Instant.describe('When the conversation began, until it has a message'),
  lastMessage: Message.nullable(),
});
export type Conversation = z.infer<typeof Conversation>;

export const ConversationRequest = z
  .object({
    categoryId: Id.optional(),
    desk: name(120).optional(),
    topicRef: Id.nullish(),
    draft: z.boolean().optional().describe('Keeps a new one out of every list until it has a message'),
  })
  .refine(({ categoryId, desk }) => Boolean(categoryId ?? desk), {
    path: ['desk'],
    error: 'or categoryId is required',
  });
export type ConversationRequest = z.infer<typeof ConversationRequest>;

export const DeviceRegistration = z.object({
  token: name(1024).nullable().describe("The phone's APNs or FCM token. Null stops pushes to this phone"),
  platform: z.enum(['ios', 'android']).optional().describe('Without it the token is kept, but nothing is sent'),
  language: z.enum(['en', 'ja']).optional().describe('Of the lock-screen text. English, unless given'),
});
export type DeviceRegistration = z.infer<typeof DeviceRegistration>;
