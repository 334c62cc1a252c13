import {
  TIME_CATEGORIES,
  csvRow,
  hoursAndMinutes,
  keptAsText,
  minutesIn,
  type DateRange,
  type TimeEntry,
} from '@crewsched/core';
import type { TFunction } from 'i18next';
import { jobName } from '@/lib/stepText';

/** Without it, Excel takes the file for Shift_JIS. */
const BYTE_ORDER_MARK = '\uFEFF';

const inUtc = (instant: string) => instant.slice(0, 16).replace('T', ' ');

const COLUMNS = {
  date: ({ day }) => day.date,
  dutyCode: ({ day }) => keptAsText(day.dutyCode),
  category: ({ category }, t) => t(`hours.category.${category}`),
  job: ({ job }) => (job ? keptAsText(jobName(job)) : ''),
  from: ({ job }) => keptAsText(job?.depAirport ?? ''),
  to: ({ job }) => keptAsText(job?.arrAirport ?? ''),
  start: ({ startUtc }) => inUtc(startUtc),
  end: ({ endUtc }) => inUtc(endUtc),
  basis: ({ basis }, t) => t(`hours.basis.${basis}`),
} satisfies Record<string, (entry: TimeEntry, t: TFunction) => string>;

/** A row for each entry, with its length in its category's column, so that each of those adds up to the last row. */
export function statementFile(t: TFunction, entries: TimeEntry[], unpublished: DateRange[]): string {
  const names = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];
  const ranges = unpublished.map(({ from, to }) => `${from} – ${to}`).join(t('common.comma'));
  const total = ranges ? t('hours.file.partialTotal', { ranges }) : t('hours.file.total');
  const rows = [
    [...names.map((name) => t(`hours.file.${name}`)), ...TIME_CATEGORIES.map((one) => t(`hours.measure.${one}`))],
    ...entries.map((entry) => [
      ...names.map((name) => COLUMNS[name](entry, t)),
      ...TIME_CATEGORIES.map((one) => (one === entry.category ? hoursAndMinutes(entry.minutes) : '')),
    ]),
    [
      ...names.map((_, index) => (index === 0 ? total : '')),
      ...TIME_CATEGORIES.map((one) => hoursAndMinutes(minutesIn(entries, one))),
    ],
  ];
  return BYTE_ORDER_MARK + rows.map((cells) => `${csvRow(cells)}\r\n`).join('');
}
