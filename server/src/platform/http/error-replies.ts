import { isDate } from '@crewsched/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, dayKey, internalError, invalidField, notFound } from '../errors';
import { sendJson } from './replies';

const valueAt = (holder: unknown, key: string) => (Object(holder) as Record<string, unknown>)[key];

function itemName(list: unknown[], index: number): string {
  const date = valueAt(list[index], 'date');
  if (typeof date !== 'string' || !isDate(date)) return String(index);
  return dayKey(date, list.slice(0, index).filter((other) => valueAt(other, 'date') === date).length);
}

/** Spells out a path into the request, such as `days[2027-02-10].jobs[0].endUtc`. A day goes by its date. */
function fieldName(instancePath: string, input: unknown): string {
  let name = '';
  let value = input;
  for (const key of instancePath.split('/').filter(Boolean)) {
    name += Array.isArray(value) ? `[${itemName(value, Number(key))}]` : `${name && '.'}${key}`;
    value = valueAt(value, key);
  }
  return name;
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = fieldName(issue.instancePath, error.validationContext === 'body' ? request.body : undefined);
    return invalidField(field || String(error.validationContext), issue.message ?? 'is invalid');
  }
  const { statusCode = 500 } = error;
  if (statusCode === 404) return notFound('Path');
  if (statusCode === 413) return new ApiError('TOO_LARGE', error.message);
  if (statusCode === 415) {
    return new ApiError('UNSUPPORTED_TYPE', 'Content-Type must be application/json, or multipart/form-data for a file');
  }
  if (statusCode < 500) return new ApiError('INVALID_REQUEST', error.message);
  request.log.error({ err: error }, 'a request failed');
  return internalError();
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body } = toApiError(error, request);
  if (body.retryAfterSec !== undefined) reply.header('retry-after', body.retryAfterSec);
  sendJson(reply.code(status).header('cache-control', 'no-store'), JSON.stringify(body));
}
