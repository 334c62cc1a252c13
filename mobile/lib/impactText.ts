import { hoursAndMinutes, type Impact } from '@crewsched/core';
import { dayLabel, durationLabel, fullDate } from './format';
import { t } from './i18n';

/** The part between `STRESS` marks is the one to take in first. */
export const STRESS = '*';

/** A day of the month alone would be ambiguous in a change that crosses a month's end. */
export const dateNamer = (fromDate: string, toDate: string) =>
  fromDate.slice(0, 7) === toDate.slice(0, 7) ? dayLabel : fullDate;

export function impactText(impact: Impact, nameDate: (date: string) => string): string {
  const date = 'date' in impact ? nameDate(impact.date) : '';
  if ('minutes' in impact) {
    return t(`impact.${impact.kind}${impact.byJob ? 'ByJob' : ''}`, { date, length: durationLabel(impact.minutes) });
  }
  if ('count' in impact) return t(`impact.${impact.kind}`, { value: impact.count });
  if (!('before' in impact)) return t(`impact.${impact.kind}`, { date });
  const show = impact.kind === 'flightTime' ? hoursAndMinutes : durationLabel;
  const [before, after] = [impact.before, impact.after].map((value) =>
    typeof value === 'string' ? value : show(value),
  );
  return t(`impact.${impact.kind}`, { date, before, after });
}
