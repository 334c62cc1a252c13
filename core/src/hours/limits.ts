import type { HourLimit } from '../contract';
import { normalizeIdentifier } from '../inputs';

export type Measure = HourLimit['measure'];

/** A run of dates, or of calendar months. */
export type Window = Pick<HourLimit, 'days' | 'months'>;

export const windowKey = ({ days, months }: Window) => (days ? `${days}d` : `${months}m`);

/** Letter case, character width and spacing do not matter. */
const roleKey = (role: HourLimit['role']) => normalizeIdentifier(role ?? '').replace(/\s/g, '');

/** Two limits with one key would give a person two maximums for the same thing. */
export const limitKey = (limit: HourLimit) => `${limit.measure} ${windowKey(limit)} ${roleKey(limit.role)}`;

/** A role's own maximum takes the place of everybody's for the same measure and window. */
export function limitsOfRole(limits: HourLimit[], role: string | null): HourLimit[] {
  const keys = new Set(limits.map(limitKey));
  return limits.filter(
    (limit) => roleKey(limit.role) === roleKey(role) || (!limit.role && !keys.has(limitKey({ ...limit, role }))),
  );
}
