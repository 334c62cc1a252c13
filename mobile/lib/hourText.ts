import { monthOf, type DateRange, type Window } from '@crewsched/core';
import type { TFunction } from 'i18next';
import { monthLabel, rangeLabel } from './format';

/** 28 days */
export function windowLabel(t: TFunction, { days, months }: Window): string {
  const value = days ?? months;
  return t(`hours.${days ? 'day' : 'month'}${value === 1 ? '' : 's'}`, { value });
}

/** The dates of a window of days, or the months of a window of months. */
export const windowSpan = (t: TFunction, window: Window, { from, to }: DateRange, today: string) =>
  window.days
    ? rangeLabel(t, from, to, today)
    : [...new Set([from, to].map(monthOf))].map((month) => monthLabel(t, month)).join(' – ');

/** A window goes by its last date or month. */
export const windowEnd = (t: TFunction, window: Window, { to }: DateRange, today: string) =>
  windowSpan(t, window, { from: to, to }, today);
