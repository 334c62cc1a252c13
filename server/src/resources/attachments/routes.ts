import { ATTACHMENT_TYPES, HOUR_MS } from '@crewsched/core';
import { Attachment, IdParams } from '@crewsched/core/contract';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { repeat } from '../../platform/repeat';
import type { Api, Resource, Services } from '../../platform/resource';
import { UPLOAD_ALLOWANCE_MB } from './allowance';
import { createDownloads } from './content';
import { discardUnusedUploads } from './store';
import { UPLOAD_LIMITS, receiveUpload } from './upload';

/** As RFC 8187 has it, which also keeps the name from ending the header or its parameter. */
const encodeName = (name: string) =>
  encodeURIComponent(name).replace(/['()*]/g, (char) => `%${char.charCodeAt(0).toString(16).toUpperCase()}`);

const routesFor = (callerOf: (request: FastifyRequest) => string | null) => async (api: Api, services: Services) => {
  const download = createDownloads(services.database);
  await api.register(multipart, { limits: UPLOAD_LIMITS });

  api.post(
    '/attachments',
    {
      schema: {
        summary: 'Upload a JPEG, PNG, HEIC or PDF of up to 20 MB',
        description:
          'A multipart form with the part `file`, and optionally a field `name` that overrides its file name. ' +
          'An upload that no message or notice uses within 7 days is discarded. ' +
          `A member of crew gets 429 past ${UPLOAD_ALLOWANCE_MB} MB in 24 hours.`,
        consumes: ['multipart/form-data'],
        response: { 200: Attachment },
      },
    },
    (request) => receiveUpload(services, request, callerOf(request)),
  );

  api.get(
    '/attachments/:id',
    { schema: { summary: "A file's content", params: IdParams, produces: ATTACHMENT_TYPES }, compress: false },
    async (request, reply) => {
      const { attachment, content } = await download(request.params.id, callerOf(request));
      reply.type(attachment.mimeType).headers({
        'content-length': attachment.sizeBytes,
        'content-disposition': `attachment; filename*=UTF-8''${encodeName(attachment.name)}`,
      });
      return content;
    },
  );
};

export const attachments: Resource = {
  crew: routesFor(({ session }) => session.accountId),
  office: routesFor(() => null),
  start: ({ database, now, log }) => repeat(() => discardUnusedUploads(database, now()), HOUR_MS, log),
};
