import { CodeDefinition } from '@crewsched/core/contract';
import { z } from 'zod';
import { readDocumentJson, saveDocument } from '../../platform/database/documents';
import { invalidField } from '../../platform/errors';
import { sendTagged } from '../../platform/http/replies';
import type { Api, Resource, Services } from '../../platform/resource';

const Codes = z.array(CodeDefinition).max(5000);

function addCodeList(api: Api, { database: { db } }: Services) {
  api.get(
    '/codes',
    { schema: { summary: 'What each job and duty code means', response: { 200: Codes } } },
    async (_request, reply) => sendTagged(reply, await readDocumentJson(db, 'codes')),
  );
}

export const codes: Resource = {
  crew: addCodeList,

  office(api, services) {
    addCodeList(api, services);
    api.put(
      '/codes',
      { schema: { summary: 'Replace every code definition', body: Codes, response: { 200: Codes } } },
      async ({ body }) => {
        const seen = new Set<string>();
        for (const [index, { kind, code }] of body.entries()) {
          if (seen.has(`${kind} ${code}`)) {
            throw invalidField(`[${index}].code`, `${code} appears twice as a ${kind} code`);
          }
          seen.add(`${kind} ${code}`);
        }
        await services.database.transact((trx) => saveDocument(trx, 'codes', body));
        return body;
      },
    );
  },
};
