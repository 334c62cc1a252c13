import type { Generated } from 'kysely';
import type { PushPlatform } from '../push/sender';

export interface MessagingTables {
  attachments: {
    id: string;
    /** Null for the office. */
    uploader_id: string | null;
    name: string;
    mime_type: string;
    size_bytes: number;
    uploaded_ms: Generated<number>;
    /** When it goes, unless a message or notice has used it by then. */
    discard_ms: number | null;
  };
  attachment_chunks: { attachment_id: string; position: number; bytes: Buffer };
  notices: {
    id: string;
    /** The time of publication, then a number that orders notices of the same second. */
    sort_key: string;
    revision: number;
    /** When crew were first shown it, or it was last edited. Null while it waits, and once it is withdrawn. */
    shown_ms: number | null;
    /** Set while it waits for its date. */
    due_ms: number | null;
    folded_sender: string;
    folded_text: string;
    json: string;
  };
  notice_files: { notice_id: string; attachment_id: string };
  notice_reads: { account_id: string; notice_id: string; revision: number };
  conversations: {
    id: string;
    account_id: string;
    desk: string;
    /** Empty when there is none, since nulls would slip past the unique key. */
    topic_ref: string;
    /** JSON: the topic, or the subject from the Contact Guide. */
    topic: string;
    started_at: string;
    /** Higher for the conversation that was written in more recently. */
    activity: number;
    last_seq: Generated<number>;
    crew_read_seq: Generated<number>;
    staff_read_seq: Generated<number>;
    unread_count: Generated<number>;
  };
  messages: {
    id: string;
    conversation_id: string;
    seq: number;
    from_crew: number;
    client_id: string | null;
    attachment_id: string | null;
    folded_text: string;
    json: string;
  };
  /** Alerts not yet turned into pushes. A null `account_id` means everybody. */
  alerts: { id: string; account_id: string | null; alert: string; expires_ms: number };
  /** One alert on its way to one phone. */
  pushes: {
    id: string;
    alert_id: string;
    session_id: string;
    platform: PushPlatform;
    alert: string;
    expires_ms: number;
    due_ms: number;
    tries: Generated<number>;
  };
}
