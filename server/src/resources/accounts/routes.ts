import { MINUTE_MS, normalizeIdentifier } from '@crewsched/core';
import {
  ActivationReply,
  ActivationRequest,
  CrewInput,
  CrewRecord,
  CrewUser,
  Id,
  IssuedActivationCode,
  PasswordConfirmation,
} from '@crewsched/core/contract';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { sendTagged } from '../../platform/http/replies';
import { repeat } from '../../platform/repeat';
import type { Resource } from '../../platform/resource';
import { activate, hashCode, issueCode, signOutEverywhere } from './activation';
import { getPerson, lockPerson, readCrewUser, toCrewRecord } from './crew';
import { limitGuesses } from './guesses';
import { confirmPassword } from './restored-sessions';
import { savePerson } from './save-person';
import { endSessions } from './sessions';

const ACTIVATION_GUESSES = 10;
/** Fewer, since no code stands in front of the password. */
const CONFIRMATION_GUESSES = 5;

export const AccountParams = z.object({ accountId: Id });

export const accounts: Resource = {
  open(api, services) {
    const sent = ({ body }: FastifyRequest) => body as ActivationRequest;
    // Neither count lets one person's typing, or a stranger's guessing, shut anybody else out.
    const asGuess = limitGuesses(api, ACTIVATION_GUESSES, [
      (request) => `${normalizeIP(request.ip, 64)} ${normalizeIdentifier(sent(request).accountId)}`,
      (request) => hashCode(sent(request).accountId, sent(request).code),
    ]);

    api.post(
      '/auth/activate',
      { schema: { summary: 'Sign in on a new phone', body: ActivationRequest, response: { 200: ActivationReply } } },
      async (request) => {
        const reply = await asGuess(request, () => activate(services, request.body));
        services.presence.note(reply.user.id);
        return reply;
      },
    );
  },

  crew(api, services) {
    const { database } = services;
    // By session, so that guessing on a lost phone does not shut out its owner's other one.
    const asGuess = limitGuesses(api, CONFIRMATION_GUESSES, [({ session }) => session.id]);

    api.get(
      '/me',
      { schema: { summary: 'The signed-in person', response: { 200: CrewUser } } },
      async (request, reply) => sendTagged(reply, JSON.stringify(await readCrewUser(database.db, request.session.id))),
    );

    api.post(
      '/auth/confirm-password',
      {
        config: { beforePassword: true },
        schema: {
          summary: 'Give the account password, which a session must do once after a restore',
          description: 'Until then, every other call but sign-out gets 428 PASSWORD_REQUIRED. 403 if it is wrong.',
          body: PasswordConfirmation,
          response: { 204: z.undefined() },
        },
      },
      async (request, reply) => {
        await asGuess(request, () => confirmPassword(services, request.session, request.body.password));
        return reply.code(204).send();
      },
    );

    api.post(
      '/auth/sign-out',
      {
        config: { beforePassword: true },
        schema: { summary: 'End this session, with its socket and pushes', response: { 204: z.undefined() } },
      },
      async ({ session }, reply) => {
        await database.transact((trx) => endSessions(trx, (eb) => eb('id', '=', session.id)));
        return reply.code(204).send();
      },
    );
  },

  office(api, services) {
    const { database, options } = services;

    api.get(
      '/crew',
      { schema: { summary: 'Everybody, by account ID', response: { 200: z.array(CrewRecord) } } },
      async () => (await database.db.selectFrom('crew').selectAll().orderBy('folded_id').execute()).map(toCrewRecord),
    );

    api.get(
      '/crew/:accountId',
      { schema: { summary: 'One person', params: AccountParams, response: { 200: CrewRecord } } },
      async ({ params }) => toCrewRecord(await getPerson(database.db, params.accountId)),
    );

    api.put(
      '/crew/:accountId',
      {
        schema: {
          summary: 'Add, update or deactivate a person',
          params: AccountParams,
          body: CrewInput,
          response: { 200: CrewRecord },
        },
      },
      ({ params, body }) => savePerson(services, params.accountId, body),
    );

    api.post(
      '/crew/:accountId/activation-codes',
      {
        schema: {
          summary: "Issue a single-use activation code, which voids the person's earlier one",
          params: AccountParams,
          response: { 200: IssuedActivationCode },
        },
      },
      ({ params }) => database.transact((trx) => issueCode(trx, params.accountId, options.reusableCodes)),
    );

    api.post(
      '/crew/:accountId/sign-out',
      {
        schema: {
          summary: "End all of a person's sessions, and void their activation code",
          params: AccountParams,
          response: { 200: CrewRecord },
        },
      },
      ({ params }) =>
        database.transact(async (trx) => {
          const person = await lockPerson(trx, params.accountId);
          await signOutEverywhere(trx, person.id);
          return toCrewRecord(person);
        }),
    );
  },

  start({ database, log }) {
    const removeExpired = () =>
      database.transact(async (trx) => {
        await endSessions(trx, (eb) => eb('expires_ms', '<=', trx.now));
        await trx.deleteFrom('activation_codes').where('expires_ms', '<=', trx.now).execute();
      });
    return repeat(removeExpired, MINUTE_MS, log);
  },
};
