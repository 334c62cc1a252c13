// A backup holds sessions and codes that have been ended since, and nothing in it tells which they are.
import { PASSWORD_ALERT } from '@crewsched/core';
import type { Trx } from '../../platform/database/database';
import { ApiError } from '../../platform/errors';
import type { Services } from '../../platform/resource';
import type { Session } from '../../platform/session';
import { queueAlert } from '../push/outbox';
import { getPerson } from './crew';
import { isRightPassword } from './passwords';
import { closeSockets } from './sessions';

/** Returns how many sessions now need the password. */
export async function suspendAccess(trx: Trx): Promise<number> {
  await trx.deleteFrom('activation_codes').execute();
  const sessions = await trx
    .updateTable('sessions')
    .set({ needs_password: 1 })
    .returning(['id', 'account_id'])
    .execute();
  closeSockets(trx, sessions);
  queueAlert(trx, 'everyone', PASSWORD_ALERT);
  return sessions.length;
}

/** A session that needs none is not checked, so a retry is safe and a stolen phone cannot test passwords here. */
export async function confirmPassword(services: Services, session: Session, password: string): Promise<void> {
  if (!session.needsPassword) return;
  const { database } = services;
  const isRight = await isRightPassword(
    services,
    await getPerson(database.db, session.accountId),
    'activation',
    password,
  );
  if (!isRight) throw new ApiError('WRONG_PASSWORD', 'Wrong password');
  await database.transact((trx) =>
    trx.updateTable('sessions').set({ needs_password: 0 }).where('id', '=', session.id).execute(),
  );
}
