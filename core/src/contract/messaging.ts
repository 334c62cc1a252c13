import { z } from 'zod';
import { MAX_MESSAGE_LENGTH } from '../inputs';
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
  attachments: z.array(Attachment),
  read: z.boolean(),
});
export type Notice = z.infer<typeof Notice>;

export const NoticeInput = z.object({
  senderName: name(120),
  title: name(200),
  body: text(50_000),
  publishedAt: InstantInput.optional(),
  attachments: z
    .array(z.object({ id: Id }))
    .max(20)
    .default([]),
});
export type NoticeInput = z.input<typeof NoticeInput>;

export const NoticeSearch = Paging.extend({
  from: IsoDate.optional(),
  to: IsoDate.optional(),
  q: text(200).optional(),
  sender: text(120).optional(),
});
export type NoticeSearch = z.infer<typeof NoticeSearch>;

export const ContactCategory = z.object({ id: Id, label: name(120), desk: name(120), hours: text(200) });
export type ContactCategory = z.infer<typeof ContactCategory>;

export const Conversation = z.object({
  id: z.string(),
  contactDesk: z.string(),
  topicRef: z.string().nullable().describe('The id of the change or notice that the conversation is about'),
  unreadCount: z.int(),
  lastMessageAt: Instant,
});
export type Conversation = z.infer<typeof Conversation>;

export const ConversationRequest = z
  .object({ categoryId: Id.optional(), desk: name(120).optional(), topicRef: Id.nullish() })
  .refine(({ categoryId, desk }) => Boolean(categoryId ?? desk), {
    path: ['desk'],
    error: 'or categoryId is required',
  });
export type ConversationRequest = z.infer<typeof ConversationRequest>;

export const Message = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  fromCrew: z.boolean(),
  clientId: z.string().nullable(),
  text: z.string().nullable(),
  attachment: Attachment.nullable(),
  sentAt: Instant,
  readByPeer: z.boolean(),
});
export type Message = z.infer<typeof Message>;

export const MessageContent = z.object({
  text: name(MAX_MESSAGE_LENGTH).nullish(),
  attachmentId: Id.nullish(),
  clientId: Id.optional().describe('Chosen by the sender. A repeat with the same one stores nothing new'),
});

export const DeviceRegistration = z.object({
  token: name(4096).nullable(),
  platform: z.enum(['ios', 'android']).optional(),
  language: z.enum(['en', 'ja']).optional(),
});
export type DeviceRegistration = z.infer<typeof DeviceRegistration>;
