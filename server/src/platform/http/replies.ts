import type { FastifyReply } from 'fastify';
import type { Readable } from 'node:stream';
import { digest } from '../secrets';

type Json = string | Readable;

export const jsonList = (rows: { json: string }[]) => `[${rows.map(({ json }) => json).join()}]`;

/** Joins values that are already JSON. */
export function jsonObject(members: Record<string, string>): string {
  const entries = Object.entries(members).map(([name, json]) => `${JSON.stringify(name)}:${json}`);
  return `{${entries.join()}}`;
}

/** Adds to an object that is already JSON, and is not empty. */
export const withMember = (json: string, name: string, value: unknown) =>
  `${json.slice(0, -1)},${JSON.stringify(name)}:${JSON.stringify(value)}}`;

/** Sends text that is already JSON. */
export const sendJson = (reply: FastifyReply, json: Json) => reply.type('application/json; charset=utf-8').send(json);

/** Answers 304, with no read, if the caller already has this version. */
export async function sendVersioned(reply: FastifyReply, version: string, read: () => Json | Promise<Json>) {
  const etag = `"${version}"`;
  if (reply.request.headers['if-none-match']?.includes(etag)) return reply.header('etag', etag).code(304).send();
  const json = await read();
  return sendJson(reply.header('etag', etag), json);
}

/** For replies whose only version is their content. */
export const sendTagged = (reply: FastifyReply, json: string) => sendVersioned(reply, digest(json), () => json);
