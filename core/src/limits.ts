export type LimitLevel = 'none' | 'normal' | 'warning' | 'over';

/** Warns from 90% of the maximum, in whole numbers so that no rounding moves the edge. A maximum of 0 was not given. */
export function limitLevel(planned: number, maximum: number): LimitLevel {
  if (maximum === 0) return 'none';
  if (planned > maximum) return 'over';
  return planned * 10 >= maximum * 9 ? 'warning' : 'normal';
}

/** At 90% of the maximum or more. */
export const isNearLimit = (planned: number, maximum: number) =>
  ['warning', 'over'].includes(limitLevel(planned, maximum));
