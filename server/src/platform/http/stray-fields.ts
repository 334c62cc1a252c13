// Validation drops a field that it does not know, so a misspelt `active` or `reportUtc` would pass as left out.
import {
  CrewInput,
  CrewRecord,
  CrewUser,
  DayInput,
  DutyDay,
  Flight,
  FlightInput,
  Message,
  Notice,
  NoticeInput,
  OfficeConversation,
  OfficeConversationRequest,
  Place,
  PlaceInput,
  StaffMessageInput,
} from '@crewsched/core/contract';
import { z } from 'zod';

/** The forms in which the server returns each thing. An office may send one back, and its other fields are ignored. */
const RETURNED_AS = new Map<z.core.$ZodType, z.ZodObject[]>([
  [CrewInput, [CrewRecord, CrewUser]],
  [DayInput, [DutyDay]],
  [FlightInput, [Flight]],
  [NoticeInput, [Notice]],
  [OfficeConversationRequest, [OfficeConversation]],
  [PlaceInput, [Place]],
  [StaffMessageInput, [Message]],
]);

/** The fields of an object, or of a list's objects, each with its own. Undefined where no object is expected. */
type Fields = Map<string, Fields> | undefined;

function objectsIn(schema: z.core.$ZodType): z.ZodObject[] {
  if (schema instanceof z.ZodObject) return [schema, ...(RETURNED_AS.get(schema) ?? [])];
  if (schema instanceof z.ZodUnion) return schema.options.flatMap(objectsIn);
  if (schema instanceof z.ZodPipe) return objectsIn(schema.in);
  // Lists, and whatever is optional, nullable or has a default.
  return 'unwrap' in schema ? objectsIn((schema as z.ZodOptional).unwrap()) : [];
}

function fieldsOf(schemas: z.core.$ZodType[]): Fields {
  const shapes = schemas.flatMap(objectsIn).map(({ shape }): z.core.$ZodShape => shape);
  if (shapes.length === 0) return undefined;
  const names = shapes.flatMap((shape) => Object.keys(shape));
  return new Map(names.map((name) => [name, fieldsOf(shapes.flatMap((shape) => shape[name] ?? []))]));
}

function findStray(value: unknown, fields: Fields): string[] | undefined {
  if (!fields || typeof value !== 'object' || value === null) return undefined;
  if (Array.isArray(value)) {
    for (const [index, item] of value.entries()) {
      // No body has a list of lists, so validation refuses one, however deep it goes.
      const path = Array.isArray(item) ? undefined : findStray(item, fields);
      if (path) return [String(index), ...path];
    }
    return undefined;
  }
  for (const name in value) {
    const path = fields.has(name) ? findStray((value as Record<string, unknown>)[name], fields.get(name)) : [];
    if (path) return [name, ...path];
  }
  return undefined;
}

/** What it returns gives the path of the first field in a value that the server neither takes nor returns. */
export function strayFieldFinder(schema: z.ZodType): (value: unknown) => string[] | undefined {
  const fields = fieldsOf([schema]);
  return (value) => findStray(value, fields);
}
