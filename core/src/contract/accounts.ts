import { z } from 'zod';
import { isActivationCode } from '../inputs';
import { AirportInput, Id, Instant, IsoDate, Password, name } from './primitives';

export const CrewUser = z.object({
  id: z.string().describe('The company account ID'),
  employeeNo: z.string(),
  displayName: z.string(),
  baseAirport: z.string(),
  activatedAt: Instant,
  pushToken: z.string().nullable(),
  publishedFrom: IsoDate.nullable(),
  publishedThrough: IsoDate.nullable(),
  publishedRanges: z
    .array(z.object({ from: IsoDate, to: IsoDate }))
    .describe('Every published run of dates, in order. There is more than one where the office left a gap'),
});
export type CrewUser = z.infer<typeof CrewUser>;

export const ActivationRequest = z.object({
  accountId: Id,
  password: Password,
  code: z.string().max(64).refine(isActivationCode, 'must be 8 letters or digits'),
});
export type ActivationRequest = z.infer<typeof ActivationRequest>;

export const ActivationReply = z.object({ token: z.string(), user: CrewUser });
export type ActivationReply = z.infer<typeof ActivationReply>;

export const CrewInput = z.object({
  employeeNo: name(40),
  displayName: name(120),
  baseAirport: AirportInput,
  password: Password.optional(),
  crewPassword: Password.optional(),
  active: z.boolean().optional(),
});
export type CrewInput = z.infer<typeof CrewInput>;

export const IssuedActivationCode = z.object({ code: z.string(), expiresAt: Instant });
export type IssuedActivationCode = z.infer<typeof IssuedActivationCode>;
