import { z } from 'zod';
import { MessageContent, MessageReceipt, type Message, type ReadingPlace } from './messaging';
import { Id } from './primitives';

export interface Alert {
  type: 'schedule_change' | 'flight_memo' | 'flight_status' | 'chat' | 'notice';
  /** Null on a schedule_change means that new dates were published, with nothing to approve. */
  targetId: string | null;
}

export const ClientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string().max(200) }),
  z.object({ type: z.literal('ping') }),
  MessageContent.extend({ type: z.literal('send'), conversationId: Id }),
  MessageReceipt.extend({ type: z.literal('read'), conversationId: Id }),
]);
export type ClientFrame = z.infer<typeof ClientFrame>;

export type ServerFrame =
  /** A phone that holds this cursor need not sync. Any later alteration brings a frame, which may overtake this one. */
  | { type: 'ready'; cursor: string }
  | { type: 'pong' }
  | { type: 'alert'; alert: Alert }
  /** A sync has something new that needs no alert. With `shared`, every phone is hearing this at once. */
  | { type: 'roster_updated'; shared?: true }
  | { type: 'ack'; clientId: string | null; message: Message }
  | { type: 'message'; message: Message }
  | { type: 'read_receipt'; conversationId: string; upTo: string; upToSeq: number }
  | ({ type: 'unread_count' } & ReadingPlace)
  | { type: 'notice_revised'; id: string; revision: number }
  | { type: 'notice_withdrawn'; id: string }
  | { type: 'error'; code: string; message: string; clientId?: string };
