import type { ServerFrame } from '@crewsched/core';
import type { Trx } from '../database/database';

export type Audience = { accountId: string } | 'everyone';

export type Broadcast = { to: Audience; frame: ServerFrame } | { to: { accountId: string }; endedSession: string };

/** Sends a frame to the audience's open sockets, on every server, once the transaction commits. */
export function sendFrame(trx: Trx, to: Audience, frame: ServerFrame): void {
  trx.broadcasts.push({ to, frame });
}
