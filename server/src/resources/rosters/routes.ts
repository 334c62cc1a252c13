import { DateRange, DutyDay, RosterInput, RosterOutcome, RosterPreview } from '@crewsched/core/contract';
import { z } from 'zod';
import { onlyItem } from '../../platform/database/batches';
import { sendVersioned } from '../../platform/http/replies';
import type { Resource } from '../../platform/resource';
import { getPeople } from '../accounts/people';
import { AccountParams } from '../accounts/routes';
import { DryRunQuery } from './bulk-routes';
import { previewRoster, publishRoster } from './publish';
import { checkRange } from './ranges';
import { readLastSent } from './state';
import { prepareScheduleRead } from './store';

const Days = z.array(DutyDay);

export const rosters: Resource = {
  crew(api, { database }) {
    const readSchedule = prepareScheduleRead(database);

    api.get(
      '/schedule',
      { schema: { summary: 'The approved roster, by date', querystring: DateRange, response: { 200: Days } } },
      ({ session, query }, reply) => {
        checkRange(query);
        return sendVersioned(reply, session.revision, () => readSchedule(session.accountId, query));
      },
    );
  },

  office(api, { database, now }) {
    api.put(
      '/crew/:accountId/roster',
      {
        schema: {
          summary: 'Send the roster wanted for a range of dates',
          description:
            'With dryRun=true nothing is stored, and the reply also holds the days that the person would see.',
          params: AccountParams,
          querystring: DryRunQuery,
          body: RosterInput,
          response: { 200: z.union([RosterPreview, RosterOutcome]) },
        },
      },
      ({ params: { accountId }, query, body }) =>
        query.dryRun === 'true'
          ? database.snapshot((db) => previewRoster(db, { ...body, accountId }, now()))
          : database.transact((trx) => publishRoster(trx, accountId, body)),
    );

    api.get(
      '/crew/:accountId/roster',
      {
        schema: {
          summary: 'What the office last sent: the approved roster with the pending changes applied',
          params: AccountParams,
          querystring: DateRange,
          response: { 200: Days },
        },
      },
      async ({ params, query }) => {
        checkRange(query);
        const ranges = await getPeople(database.db, [{ ...params, ...query }]);
        return onlyItem(await database.snapshot((db) => readLastSent(db, ranges))).days;
      },
    );
  },
};
