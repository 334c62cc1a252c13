import { z } from 'zod';
import { isActivationCode } from '../inputs';
import { HourLimit, Role } from './hours';
import { AirportInput, Id, Instant, IsoDate, Password, name } from './primitives';

export const FormerBase = z.object({ airport: z.string(), through: IsoDate });
export type FormerBase = z.infer<typeof FormerBase>;

export const CrewUser = z.object({
  id: z.string().describe('The company account ID'),
  employeeNo: z.string(),
  displayName: z.string(),
  baseAirport: z.string(),
  formerBases: z.array(FormerBase).describe('Each earlier base with its last date, oldest first'),
  role: z.string().nullable(),
  hourLimits: z.array(HourLimit).describe('Those that hold for this role'),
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
  retryKey: Id.min(16)
    .optional()
    .describe(
      'A random secret that the phone makes up. With the same one, it can use the code again after a lost reply',
    ),
});
export type ActivationRequest = z.infer<typeof ActivationRequest>;

export const ActivationReply = z.object({ token: z.string(), user: CrewUser });
export type ActivationReply = z.infer<typeof ActivationReply>;

export const PasswordConfirmation = z.object({ password: Password.describe('The one that activation takes') });

export const CrewInput = z.object({
  employeeNo: name(40),
  displayName: name(120),
  baseAirport: AirportInput,
  baseFrom: IsoDate.optional().describe('The first date at this base. If left out, a transfer counts from today'),
  role: Role.nullish().describe('Picks the hour limits. If left out, the stored one stands. Null removes it'),
  password: Password.optional(),
  crewPassword: Password.optional(),
  active: z.boolean().optional(),
});
export type CrewInput = z.infer<typeof CrewInput>;

export const IssuedActivationCode = z.object({ code: z.string(), expiresAt: Instant });
export type IssuedActivationCode = z.infer<typeof IssuedActivationCode>;
