import type { ChangeStatus } from '@crewsched/core';
import type { Generated } from 'kysely';
import type { MessagingTables } from './messaging-tables';

// Dates and instants are ISO text, `_ms` columns are epoch milliseconds, and flags are 0 or 1, on both databases.
// A `json` column holds the API's own form of the row, so that a read passes it through unparsed.
export interface Tables extends MessagingTables {
  migrations: { name: string };
  settings: { name: string; value: string };
  /** One row. Each is a random token, replaced when that shared document alters. */
  document_versions: { codes: string; places: string; contacts: string; hour_limits: string };
  counters: { name: string; value: number };
  crew: {
    id: string;
    /** The id without letter case or character width. */
    folded_id: string;
    employee_no: string;
    display_name: string;
    base_airport: string;
    role: string | null;
    active: Generated<number>;
    password_hash: string | null;
    crew_password_hash: string | null;
    activated_at: string | null;
    /** A random token, replaced whenever the person's record, days, changes or flights alter. */
    revision: string;
    /** A JSON list of date ranges. */
    published_ranges: Generated<string>;
    /** A JSON list of bases, each with its last date. */
    former_bases: Generated<string>;
    /** A JSON list of every place that the person's days or changes have named. */
    place_codes: Generated<string>;
    wrong_passwords: Generated<number>;
    locked_until_ms: Generated<number>;
  };
  closed_attempts: { account_id: string; id: string; wrong_password: number; closed_ms: number };
  activation_codes: {
    code_hash: string;
    account_id: string;
    expires_ms: number;
    /** The hash of the retry key that it was used with. */
    spent_by: string | null;
  };
  sessions: {
    id: string;
    token_hash: string;
    account_id: string;
    expires_ms: number;
    /** Set by a restore, until the session has given the account password. */
    needs_password: Generated<number>;
    push_token: string | null;
    push_platform: 'ios' | 'android' | null;
    push_language: 'en' | 'ja' | null;
    push_registered_ms: Generated<number>;
  };
  /** When any of a person's phones was last in touch. Apart from `crew`, whose rows are locks. */
  presence: { account_id: string; online_ms: number };
  /** The approved roster. `position` orders the duties of a date. */
  days: { account_id: string; date: string; position: number; json: string };
  changes: {
    id: string;
    seq: number;
    account_id: string;
    status: ChangeStatus;
    superseded_by: string | null;
    /** A JSON object of the dates that have a deadline. Null where the change's own holds for all of them. */
    deadlines: string | null;
    json: string;
  };
  /** `flight_key` is the id without the spelling of its flight number. */
  flights: { id: string; flight_key: string; has_memo: number; arrives_at: string; json: string };
  /** The latest status as the office sent it, and the one that crew were last alerted to. */
  flight_statuses: { flight_key: string; json: string; diversion_zone: string | null; alerted_json: string | null };
  /** Which flights a person's days name. `change_id` is empty for the approved roster. */
  flight_links: { account_id: string; change_id: string; date: string; flight_key: string };
  /** What each of a person's latest revisions altered. */
  alterations: { account_id: string; position: number; from_revision: string; to_revision: string; summary: string };
  events: { seq: number; json: string };
}
