import { MAX_WINDOW_DAYS, MAX_WINDOW_MONTHS, limitKey, type Measure, type Window } from '@crewsched/core';
import { HourLimit, Role } from '@crewsched/core/contract';
import { cellReader, readWith, requiredCellReader } from './cells';
import type { TableRow } from './grid';
import { Refusal } from './problems';
import type { Table, TableShape } from './table';
import { readUniqueRows } from './unique-rows';

const COLUMNS = {
  role: ['crew role', '職種'],
  measure: ['kind', 'type', '種別', '区分'],
  window: ['period', '期間'],
  max: ['maximum', 'max hours', 'maximum hours', 'limit', '上限', '上限時間'],
};
type LimitColumn = keyof typeof COLUMNS;
export const HOUR_LIMIT_TABLE: TableShape<LimitColumn> = { columns: COLUMNS, required: ['measure', 'window', 'max'] };

function readMeasure(text: string): Measure {
  if (/^(flight|block)( time)?$|^(乗務|飛行)(時間)?$/i.test(text)) return 'FLIGHT';
  if (/^duty( time)?$|^勤務(時間)?$/i.test(text)) return 'DUTY';
  throw new Refusal('is not flight or duty');
}

/** "A year" is left out: it can mean 365 days, 12 months or January to December. */
function readWindow(text: string): Window {
  const days = Number(/^(\d+) ?(d|days?|日間?)$/i.exec(text)?.[1]);
  const months = Number(/^(\d+) ?((calendar )?months?|[かヶカケ箇暦]月間?)$/i.exec(text)?.[1]);
  if (days >= 1 && days <= MAX_WINDOW_DAYS) return { days };
  if (months >= 1 && months <= MAX_WINDOW_MONTHS) return { months };
  throw new Refusal(
    `is not a window such as "28 days" or "3 months", of up to ${MAX_WINDOW_DAYS} days or ${MAX_WINDOW_MONTHS} months`,
  );
}

/** 100.30 could be 100:30 or 100:18, so a fraction is refused. */
function readMinutes(text: string): number {
  const [, hours, minutes = 0] =
    /^(\d{1,4}|\d,\d{3})(?::([0-5]\d)(?::00)?|\.00?)? ?(?:h|hrs?|hours?|時間)?$/i.exec(text) ?? [];
  if (!hours) throw new Refusal('is not a number of hours, such as 100 or 92:30');
  return Number(hours.replace(',', '')) * 60 + Number(minutes);
}

function readLimit(row: TableRow<LimitColumn>): HourLimit {
  const need = requiredCellReader(row);
  const subject = {
    role: cellReader(row)('role', (text) => readWith(Role, text)),
    measure: need('measure', readMeasure),
    ...need('window', readWindow),
  };
  return need('max', (text) => readWith(HourLimit, { ...subject, maxMin: readMinutes(text) }));
}

export const readHourLimitList = (table: Table<LimitColumn>) =>
  readUniqueRows(table, readLimit, (limit) => ({ key: limitKey(limit), name: 'this role, measure and window' }));
