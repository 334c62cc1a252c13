import { normalizeIdentifier, overlaps } from '@crewsched/core';
import { PersonDays, PersonRange, PersonRanges, PersonRosterResult, PersonRosters } from '@crewsched/core/contract';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { answerItemByItem, checkedItemByItem, invalidItem } from '../../platform/http/long-lists';
import type { Resource } from '../../platform/resource';
import { getPeople } from '../accounts/people';
import { createPublisher, inGroups, previewOne } from './bulk';
import { rangeFault } from './ranges';
import { readLastSent } from './state';

export const DryRunQuery = z.strictObject({ dryRun: z.enum(['true', 'false']).optional() });

const Whose = PersonRange.pick({ accountId: true });

/** A field's path gives only the item's place in the list. */
function nameThePerson(error: FastifyError, { body }: FastifyRequest): never {
  const [issue] = error.validation ?? [];
  if (issue && Array.isArray(body)) {
    const { data } = Whose.safeParse(body[parseInt(issue.instancePath.slice(1))]);
    if (data) issue.message += ` (account ${data.accountId})`;
  }
  throw error;
}

/** The later one would undo the earlier, with a false alert each time that the call was sent. */
function refuseOverlaps(ranges: PersonRange[]): void {
  const sent = new Map<string, PersonRange[]>();
  for (const [index, range] of ranges.entries()) {
    const person = normalizeIdentifier(range.accountId);
    const earlier = sent.get(person) ?? [];
    const other = earlier.find((candidate) => overlaps(candidate, range));
    if (other) throw invalidItem([index], `overlaps the roster for ${other.from} to ${other.to}`);
    sent.set(person, [...earlier, range]);
  }
}

export const bulkRosters: Resource = {
  office(api, { database, now }) {
    const publishEach = createPublisher(database);
    api.setErrorHandler(nameThePerson);

    api.put(
      '/rosters',
      {
        schema: {
          summary: "Send many people's rosters, each stored whole or not at all",
          description:
            'The reply has a result for each roster, in order. One that is refused has `error`, and the others are ' +
            'stored. A person may come more than once, with ranges that do not overlap. With dryRun=true nothing is stored.',
          querystring: DryRunQuery,
          body: PersonRosters,
          response: { 200: z.array(PersonRosterResult) },
        },
        ...checkedItemByItem(PersonRosters),
      },
      async ({ query, body }, reply) => {
        refuseOverlaps(body);
        if (query.dryRun !== 'true') return publishEach(body);
        return answerItemByItem(reply, body, async (roster) => [await previewOne(database, roster, now())]);
      },
    );

    api.post(
      '/rosters/read',
      {
        schema: {
          summary: 'What the office last sent for many people, in the order asked',
          body: PersonRanges,
          response: { 200: z.array(PersonDays) },
        },
      },
      async ({ body }, reply) => {
        for (const [index, range] of body.entries()) {
          const fault = rangeFault(range);
          if (fault) throw invalidItem([index, 'to'], fault);
        }
        const groups = inGroups(await getPeople(database.db, body));
        return answerItemByItem(reply, groups, (group) => database.snapshot((db) => readLastSent(db, group)));
      },
    );
  },
};
