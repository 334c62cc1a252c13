import { normalizeIdentifier, type CrewInput } from '@crewsched/core';
import { invalidField } from '../../platform/errors';
import { readPlaces, requirePlace } from '../../platform/places/directory';
import type { Services } from '../../platform/resource';
import { refreshOffsets } from '../rosters/refresh';
import { noteAlteration } from '../sync/alterations';
import { signOutEverywhere } from './activation';
import { basesBefore } from './bases';
import { findPerson, newRevision, toCrewRecord } from './crew';
import { hashPassword, isRightPassword } from './passwords';
import { endSessions } from './sessions';

const SHOWN_COLUMNS = ['display_name', 'employee_no', 'role'] as const;

/** The stored hash if it is of this password, so that the hash differs only when the password really does. */
async function accountPasswordHash(services: Services, accountId: string, password: string) {
  const person = await findPerson(services.database.db, accountId);
  const isSame = person && (await isRightPassword(services, person, 'activation', password));
  return isSame ? person.password_hash : hashPassword(password);
}

/** A password, role or `active` that is left out keeps its stored value. */
export async function savePerson(services: Services, accountId: string, input: CrewInput) {
  const { database, options } = services;
  const baseAirport = requirePlace(await readPlaces(database.db), input.baseAirport, 'baseAirport').code;
  if (options.crewSystem && (input.password ?? input.crewPassword)) {
    throw invalidField(input.password ? 'password' : 'crewPassword', 'is not kept, since the crew system checks it');
  }
  const values = {
    employee_no: input.employeeNo,
    display_name: input.displayName,
    base_airport: baseAirport,
    role: input.role,
    active: input.active === undefined ? undefined : Number(input.active),
    password_hash: input.password && (await accountPasswordHash(services, accountId, input.password)),
    crew_password_hash: input.crewPassword && (await hashPassword(input.crewPassword)),
  };
  return database.transact(async (trx) => {
    // With two unique columns, PostgreSQL's upsert can fail when two requests add the same person at once.
    await trx.lock(`account ${normalizeIdentifier(accountId)}`, 'exclusive');
    const earlier = await findPerson(trx, accountId);
    const history = earlier && JSON.stringify(basesBefore(earlier, { ...input, baseAirport }, trx.now));
    const person = await trx
      .insertInto('crew')
      .values({ id: accountId, folded_id: normalizeIdentifier(accountId), revision: newRevision(), ...values })
      .onConflict((conflict) => conflict.column('folded_id').doUpdateSet({ ...values, former_bases: history }))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (!person.active) await signOutEverywhere(trx, person.id);
    const hasNewPassword = earlier?.password_hash && earlier.password_hash !== person.password_hash;
    if (hasNewPassword) await endSessions(trx, (eb) => eb('account_id', '=', person.id));
    const isAltered = earlier && SHOWN_COLUMNS.some((column) => earlier[column] !== person[column]);
    if (isAltered) noteAlteration(trx, person.id, { documents: ['me'] });
    const hasMoved = earlier && (earlier.base_airport !== baseAirport || earlier.former_bases !== history);
    if (hasMoved) {
      noteAlteration(trx, person.id, { documents: ['me', 'places'] });
      // A report with no job is at the base, so its local time follows a move.
      await refreshOffsets(trx, person);
    }
    return toCrewRecord(person);
  });
}
