// A cursor names the version of everything that a sync sends. None is a counter, which could repeat after a restore.
import { isDate, jstDate } from '@crewsched/core';
import type { DocumentVersions } from '../../platform/database/documents';
import { airportTable } from '../../platform/places/airport-table';
import { holidaysAround } from '../reference/holidays';

const PARTS = ['revision', 'today', 'codes', 'places', 'contacts', 'hourLimits', 'holidays', 'airports'] as const;
const WELL_FORMED = new RegExp(`^[\\w-]+(\\.[\\w-]+){${PARTS.length - 1}}$`);

export type Cursor = Record<(typeof PARTS)[number], string>;

export function cursorAt(now: number, stored: DocumentVersions & { revision: string }): Cursor {
  const { revision, codes, places, contacts } = stored;
  const today = jstDate(now);
  return {
    revision,
    today,
    codes,
    places,
    contacts,
    hourLimits: stored.hour_limits,
    holidays: holidaysAround(today).version,
    airports: airportTable().version,
  };
}

export const formatCursor = (cursor: Cursor) => PARTS.map((part) => cursor[part]).join('.');

export function parseCursor(text: string): Cursor | undefined {
  if (!WELL_FORMED.test(text)) return undefined;
  const values = text.split('.');
  const cursor = Object.fromEntries(PARTS.map((part, index) => [part, values[index]])) as Cursor;
  return isDate(cursor.today) ? cursor : undefined;
}
