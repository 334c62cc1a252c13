// What a transaction tells every server on the database once it commits.
import type { ServerFrame } from '@crewsched/core';

export type Audience = { accountId: string } | 'everyone';

export type Broadcast = { to: Audience; frame: ServerFrame } | { to: { accountId: string }; endedSession: string };

export interface BroadcastListener {
  receive(broadcast: Broadcast): void;
  /** Broadcasts may be missed from now until `isListening` is true again. */
  interrupted?(): void;
}
