// Apart from the rest of a review, since it needs up to a year of the roster on each side.
import type { RosterContext } from '../context';
import type { DateRange, HourLimit } from '../contract';
import { changeCovers, rangeOf, type ChangeContent } from '../days';
import { statementOf, type TimeEntry } from '../hours/statement';
import { endsCounting, peakOf, rollingTotals } from '../hours/windows';
import { isNearLimit, limitLevel } from '../limits';
import { throughout, type Impact } from './impact';

export interface HoursAround {
  /** Of the approved roster. */
  entries: TimeEntry[];
  limits: HourLimit[];
  /** Whether every date is published, and among `entries`. */
  isCounted(range: DateRange): boolean;
}

/** For each maximum, the highest of the windows that the change raises, if that is at 90% or more. */
export function hourImpacts(
  change: ChangeContent,
  { entries, limits, isCounted }: HoursAround,
  others: ChangeContent[],
  context: RosterContext,
): Impact[] {
  const applying = (base: TimeEntry[], applied: ChangeContent) => [
    ...base.filter(({ day }) => !changeCovers(applied, day.date)),
    ...statementOf(applied.after, context),
  ];
  const withOthers = others.reduce(applying, entries);
  const timing = { ...throughout([change.fromDate, change.toDate]), dates: [] };

  function impactOn(limit: HourLimit, base: TimeEntry[]) {
    const totalsOf = (side: TimeEntry[]) =>
      rollingTotals(side, limit.measure, limit, endsCounting(rangeOf(change), limit));
    const former = totalsOf(base);
    const raised = totalsOf(applying(base, change))
      .map((total, index) => ({ ...total, before: former[index]?.minutes ?? 0 }))
      .filter(({ minutes, before }) => minutes > before);
    const peak = peakOf(raised);
    if (!peak || !isNearLimit(peak.minutes, limit.maxMin)) return undefined;
    const { before, minutes: after, ...range } = peak;
    const level = limitLevel(after, limit.maxMin);
    return { kind: 'hours' as const, limit, range, before, after, level, isWhole: isCounted(range), ...timing };
  }

  return limits.flatMap((limit) => {
    const alone = impactOn(limit, entries);
    const together = others.length > 0 ? impactOn(limit, withOthers) : undefined;
    const isWorseTogether = together && (!alone || (together.level === 'over' && alone.level !== 'over'));
    return [...(alone ? [alone] : []), ...(isWorseTogether ? [{ ...together, needsOthers: true }] : [])];
  });
}
