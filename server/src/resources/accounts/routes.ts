import { MINUTE_MS, leastBy, normalizeIdentifier } from '@crewsched/core';
import {
  ActivationReply,
  ActivationRequest,
  CrewInput,
  CrewRecord,
  CrewUser,
  Id,
  IssuedActivationCode,
} from '@crewsched/core/contract';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../../platform/errors';
import { createLimit } from '../../platform/http/limits';
import { sendTagged } from '../../platform/http/replies';
import { repeat } from '../../platform/repeat';
import type { Resource } from '../../platform/resource';
import { activate, hashCode, issueCode, signOutEverywhere } from './activation';
import { getPerson, lockPerson, readCrewUser, toCrewRecord } from './crew';
import { savePerson } from './save-person';
import { endSessions } from './sessions';

const ACTIVATION_FAILURES = { max: 10, timeWindow: 15 * MINUTE_MS };

/** Rejects with the longest wait, so that a try after it is not stopped by another limit. */
async function passAll(counts: Promise<void>[]): Promise<void> {
  const refusals = (await Promise.allSettled(counts)).filter((count) => count.status === 'rejected');
  const longest = leastBy(refusals, ({ reason }) =>
    reason instanceof ApiError ? -(reason.body.retryAfterSec ?? 0) : 0,
  );
  if (longest) throw longest.reason;
}

export const AccountParams = z.object({ accountId: Id });

export const accounts: Resource = {
  open(api, services) {
    const failuresBy = (key: (body: ActivationRequest, request: FastifyRequest) => string) =>
      createLimit(api, {
        ...ACTIVATION_FAILURES,
        keyGenerator: (request) => key(request.body as ActivationRequest, request),
      });
    // Neither count lets one person's typing, or a stranger's guessing, shut anybody else out.
    const guessLimits = [
      failuresBy(({ accountId }, { ip }) => `${normalizeIP(ip, 64)} ${normalizeIdentifier(accountId)}`),
      failuresBy(({ accountId, code }) => hashCode(accountId, code)),
    ];

    api.post(
      '/auth/activate',
      { schema: { summary: 'Sign in on a new phone', body: ActivationRequest, response: { 200: ActivationReply } } },
      async (request) => {
        const refund = () => Promise.all(guessLimits.map((limit) => limit.refund(request)));
        const attempt = passAll(guessLimits.map((limit) => limit.count(request))).then(() =>
          activate(services, request.body),
        );
        const reply = await attempt.catch(async (error: unknown) => {
          // A try that met an outage or a limit was no guess, and must not add to the wait.
          if (!(error instanceof ApiError && error.status === 401)) await refund();
          throw error;
        });
        await refund();
        services.presence.note(reply.user.id);
        return reply;
      },
    );
  },

  crew(api, { database }) {
    api.get(
      '/me',
      { schema: { summary: 'The signed-in person', response: { 200: CrewUser } } },
      async (request, reply) => sendTagged(reply, JSON.stringify(await readCrewUser(database.db, request.session.id))),
    );

    api.post(
      '/auth/sign-out',
      { schema: { summary: 'End this session, with its socket and pushes', response: { 204: z.undefined() } } },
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
