// Lists that take too long to check or to send in one go. Other requests are served between their items.
import type { FastifyReply, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { z } from 'zod';

/** In the form of a failed validation, so that the reply spells out the path as it does for any other field. */
export function invalidItem(path: PropertyKey[], message: string): Error {
  const validation = [{ instancePath: `/${path.join('/')}`, message }];
  return Object.assign(new Error(message), { validation, validationContext: 'body' });
}

/** Options for a route whose body is `list`. The handler runs only if every item is valid. */
export function checkedItemByItem(list: z.ZodArray<z.ZodType>) {
  const outline = list.clone({ ...list.def, element: z.unknown() });
  const checkOutline: FastifySchemaCompiler<unknown> = (part) =>
    validatorCompiler({ ...part, schema: part.httpPart === 'body' ? outline : (part.schema as z.ZodType) });

  async function checkItems({ body }: FastifyRequest) {
    const items = body as unknown[];
    for (const [index, item] of items.entries()) {
      await setImmediate();
      const { data, error } = list.element.safeParse(item);
      const [issue] = error?.issues ?? [];
      if (issue) throw invalidItem([index, ...issue.path], issue.message);
      items[index] = data;
    }
  }
  return { validatorCompiler: checkOutline, preHandler: checkItems };
}

/** Each piece is made as the caller takes the one before. By then the status may have gone, so a fault cuts the line. */
export function streamOf(reply: FastifyReply, pieces: AsyncIterable<string>): Readable {
  async function* untilFault() {
    try {
      yield* pieces;
    } catch (err) {
      // A caller who hangs up ends the stream with an error too.
      if (!reply.raw.destroyed) reply.log.error({ err }, 'a request failed');
      reply.raw.destroy();
    }
  }
  return Readable.from(untilFault(), { objectMode: false });
}

/**
 * Each item has one answer or more. A handler that returns this ends at once, so a slow caller keeps no place among the
 * office's writes.
 */
export function answerItemByItem<Item, Answer>(
  reply: FastifyReply,
  items: Item[],
  answer: (item: Item) => Promise<Answer[]>,
) {
  async function* pieces() {
    yield '[';
    for (const [index, item] of items.entries()) {
      await setImmediate();
      yield (index > 0 ? ',' : '') + JSON.stringify(await answer(item)).slice(1, -1);
    }
    yield ']';
  }
  reply.type('application/json; charset=utf-8');
  // Typed as what the caller gets, so that the compiler still holds it to the contract.
  return streamOf(reply, pieces()) as unknown as Answer[];
}
