import { addDays, datesIn, inRange, nearestIn, type DateRange } from '@crewsched/core';

const GAP_KINDS = ['noDuties', 'unpublished', 'notDownloaded'] as const;

/** Placeholders fill the screen while the opening date is on its way. */
const SCREENFUL_OF_DAYS = 7;

/** A run of dates with nothing to show. */
export interface Gap extends DateRange {
  kind: (typeof GAP_KINDS)[number];
}

export type RowKind = Gap['kind'] | 'withJobs' | 'withoutJobs' | 'loading';

/** One date, or a whole gap. */
export interface ScheduleRow extends DateRange {
  /** `loadingEarlier` tops the list, and stands for all that has yet to arrive above it. */
  kind: RowKind | 'loadingEarlier';
  /** Its date nearest to the opening one. When a gap is filled, that date takes its place on screen. */
  key: string;
}

export interface RosterOutline {
  span: DateRange;
  kindOf(date: string): RowKind;
}

/** The dates that the list holds, and how many rows it has ready beyond them. */
export interface RowWindow extends DateRange {
  rowsAbove: number;
  rowsBelow: number;
}

export const isGapKind = (kind: ScheduleRow['kind']): kind is Gap['kind'] => GAP_KINDS.some((gap) => gap === kind);

/** Takes gaps whole, and stops at a date that is still loading, so that rows are added at their true height. */
function dateRowsAway({ span, kindOf }: RosterOutline, start: string, step: 1 | -1, rowCount: number) {
  let date = nearestIn(span, start);
  let kind = kindOf(date);
  let rowsLeft = rowCount;
  while (kind !== 'loading') {
    const next = addDays(date, step);
    if (!inRange(next, span)) break;
    const nextKind = kindOf(next);
    if (nextKind !== kind || !isGapKind(kind)) rowsLeft -= 1;
    if (rowsLeft < 0) break;
    date = next;
    kind = nextKind;
  }
  return date;
}

export function buildRows(outline: RosterOutline, held: RowWindow, openAt: string): ScheduleRow[] {
  const opening = nearestIn(outline.span, openAt);
  const screenEnd = addDays(opening, SCREENFUL_OF_DAYS);
  const from = dateRowsAway(outline, held.from, -1, held.rowsAbove);
  const to = dateRowsAway(outline, held.to > screenEnd ? held.to : screenEnd, 1, held.rowsBelow);
  const rows: Omit<ScheduleRow, 'key'>[] = [];
  for (const date of datesIn({ from, to })) {
    const kind = outline.kindOf(date);
    const previous = rows.at(-1);
    if (previous?.kind === kind && isGapKind(kind)) previous.to = date;
    else rows.push({ kind: kind === 'loading' && date < held.from ? 'loadingEarlier' : kind, from: date, to: date });
  }
  // A link may lie beyond what is known to be published, so its key waits on the nearest row.
  return rows.map((row) => ({ ...row, key: inRange(opening, row) ? openAt : nearestIn(row, opening) }));
}
