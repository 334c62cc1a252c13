import { z } from 'zod';
import { MAX_WINDOW_DAYS, MAX_WINDOW_MONTHS } from '../inputs';
import { name } from './primitives';

const DAY_MIN = 24 * 60;
const LONGEST_MONTH_DAYS = 31;

export const Role = name(60);

export const HourLimit = z
  .object({
    role: Role.nullish().describe('With none, it holds for everybody whose role has no maximum for the same window'),
    measure: z.enum(['FLIGHT', 'DUTY']),
    days: z.int().min(1).max(MAX_WINDOW_DAYS).nullish().describe('Any run of this many dates'),
    months: z.int().min(1).max(MAX_WINDOW_MONTHS).nullish().describe('Any run of this many calendar months'),
    maxMin: z.int().min(0).describe('With 0, the window is shown with no maximum'),
  })
  .refine(({ days, months }) => !days !== !months, { path: ['days'], error: 'or months is required, and not both' })
  .refine(({ days, months, maxMin }) => maxMin <= (days ?? (months ?? Infinity) * LONGEST_MONTH_DAYS) * DAY_MIN, {
    path: ['maxMin'],
    error: 'is longer than its window',
  });
export type HourLimit = z.infer<typeof HourLimit>;

export const HourLimits = z.array(HourLimit).max(500);
