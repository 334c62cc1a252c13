import type { ServerFrame } from '@crewsched/core';
import type { Audience } from '../database/broadcasts';
import type { Trx } from '../database/database';

/** Sends a frame to the audience's open sockets, on every server, once the transaction commits. */
export function sendFrame(trx: Trx, to: Audience, frame: ServerFrame): void {
  trx.broadcasts.push({ to, frame });
}
