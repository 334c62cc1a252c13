import {
  DAY_MS,
  normalizeIdentifier,
  toInstant,
  type ActivationReply,
  type ActivationRequest,
  type IssuedActivationCode,
} from '@crewsched/core';
import type { ExpressionBuilder } from 'kysely';
import type { Trx } from '../../platform/database/database';
import type { Tables } from '../../platform/database/tables';
import { ApiError, invalidField } from '../../platform/errors';
import type { Services } from '../../platform/resource';
import { digest, readableCode } from '../../platform/secrets';
import { findPerson, lockPerson, readCrewUser } from './crew';
import { isRightPassword } from './passwords';
import { endSessions, startSession } from './sessions';

const CODE_LENGTH = 8;
const CODE_LIFE_MS = 14 * DAY_MS;
const REUSABLE_CODE_LIFE_MS = 3650 * DAY_MS;

export const hashCode = (accountId: string, code: string) =>
  digest(`${normalizeIdentifier(accountId)} ${normalizeIdentifier(code)}`);

const refusal = () => new ApiError('ACTIVATION_FAILED', 'Activation code invalid or expired');

const voidCodes = (trx: Trx, accountId: string) =>
  trx.deleteFrom('activation_codes').where('account_id', '=', accountId).execute();

/** Codes go too, since one may be in the mail on a lost phone. The person's row must be locked. */
export async function signOutEverywhere(trx: Trx, accountId: string): Promise<void> {
  await voidCodes(trx, accountId);
  await endSessions(trx, (eb) => eb('account_id', '=', accountId));
}

export async function issueCode(trx: Trx, accountId: string, reusable = false): Promise<IssuedActivationCode> {
  const person = await lockPerson(trx, accountId);
  if (!person.active) throw invalidField('accountId', `${person.id} is deactivated`);
  const code = readableCode(CODE_LENGTH);
  const expiresMs = trx.now + (reusable ? REUSABLE_CODE_LIFE_MS : CODE_LIFE_MS);
  if (!reusable) await voidCodes(trx, person.id);
  await trx
    .insertInto('activation_codes')
    .values({ account_id: person.id, code_hash: hashCode(person.id, code), expires_ms: expiresMs })
    .execute();
  return { code, expiresAt: toInstant(expiresMs) };
}

export async function activate(services: Services, request: ActivationRequest): Promise<ActivationReply> {
  const { database, options, now } = services;
  const person = await findPerson(database.db, request.accountId);
  const spentBy = request.retryKey && digest(request.retryKey);
  const isUsable = (eb: ExpressionBuilder<Tables, 'activation_codes'>) =>
    eb
      .and({ account_id: person?.id ?? '', code_hash: hashCode(request.accountId, request.code) })
      .and('expires_ms', '>', now())
      .and(eb('spent_by', 'is', null).or('spent_by', '=', spentBy ?? ''));
  // The code comes first, so that a stranger can neither test passwords nor make the server hash them.
  const issued = await database.db
    .selectFrom('activation_codes')
    .select('code_hash')
    .where(isUsable)
    .executeTakeFirst();
  if (!person || !issued) throw refusal();
  if (!(await isRightPassword(services, person, 'activation', request.password))) throw refusal();

  return database.transact(async (trx) => {
    const { active, activated_at, password_hash } = await lockPerson(trx, person.id);
    // The password may have been changed while it was being checked.
    if (!active || password_hash !== person.password_hash) throw refusal();
    if (!options.reusableCodes) {
      const spending = spentBy
        ? trx.updateTable('activation_codes').set({ spent_by: spentBy }).where(isUsable).returning('code_hash')
        : trx.deleteFrom('activation_codes').where(isUsable).returning('code_hash');
      if (!(await spending.executeTakeFirst())) throw refusal();
    }
    if (!activated_at) {
      await trx
        .updateTable('crew')
        .set({ activated_at: toInstant(trx.now) })
        .where('id', '=', person.id)
        .execute();
    }
    const session = await startSession(trx, person.id);
    return { token: session.token, user: await readCrewUser(trx, session.id) };
  });
}
