import type { Alert } from '@crewsched/core';
import type { Trx } from '../database/database';
import { queueAlert } from '../push/outbox';
import { sendFrame, type Audience } from './broadcasts';

/** Every alert goes through here, inside the transaction of the event that it announces. */
export async function raiseAlert(trx: Trx, to: Audience, alert: Alert): Promise<void> {
  sendFrame(trx, to, { type: 'alert', alert });
  await queueAlert(trx, to, alert);
}
