import { z } from 'zod';
import { AirportInput, name } from './primitives';

/** An airport, or one of the company's own places. */
export const Place = z.object({
  code: z.string().describe("An airport's IATA code, or the company's own"),
  zone: z.string(),
  name: z.string(),
  nameJa: z.string().nullable(),
  cityId: z.string().describe('The same for all the places of one city'),
  city: z.string(),
  cityJa: z.string().nullable(),
});
export type Place = z.infer<typeof Place>;

export const PlaceInput = z.object({
  code: AirportInput,
  zone: name(64),
  name: name(120),
  nameJa: name(120).nullish(),
  city: name(120).nullish(),
});
export type PlaceInput = z.infer<typeof PlaceInput>;
