import type { Alert } from '@crewsched/core';
import type { Audience } from '../../platform/database/broadcasts';
import type { Trx } from '../../platform/database/database';
import { sendFrame } from '../../platform/sockets/send-frame';
import { queueAlert } from './outbox';

/** Every alert goes through here, inside the transaction of the event that it announces. */
export function raiseAlert(trx: Trx, to: Audience, alert: Alert): void {
  sendFrame(trx, to, { type: 'alert', alert });
  queueAlert(trx, to, alert);
}
