// The phone's copy of the roster.
import { addMonths, inRange, monthOf, type DutyDay, type SyncReply } from '@crewsched/core';
import type { LastSeen } from './unseenUpdates';

export const SYNCED_DOCUMENTS = ['me', 'codes', 'places', 'holidays', 'contacts', 'flights', 'changes'] as const;

export const DOCUMENT_NAMES = [...SYNCED_DOCUMENTS, 'lastSeen'] as const;

export interface Documents extends Required<Pick<SyncReply, (typeof SYNCED_DOCUMENTS)[number]>> {
  lastSeen: LastSeen;
}

/** From `keptFrom` on, the phone has been told of every month. Those that it does not list hold no days. */
interface Extent {
  keptFrom: string;
  filledMonths: string[];
}

export interface SyncState extends Extent {
  cursor?: string;
  syncedAt?: number;
}

export const NEVER_SYNCED: SyncState = { keptFrom: '9999-12', filledMonths: [] };

export type Months = Record<string, DutyDay[] | undefined>;

export interface Roster extends Partial<Documents> {
  extent: Extent;
  months: Months;
  /** Months whose download failed, as against those still on their way. */
  failedMonths: string[];
}

export const NO_ROSTER: Roster = { extent: NEVER_SYNCED, months: {}, failedMonths: [] };

export const NO_DAYS: DutyDay[] = [];

export const withNeighbours = (month: string) => [-1, 0, 1].map((offset) => addMonths(month, offset));

export const isKnownEmpty = ({ keptFrom, filledMonths }: Extent, month: string) =>
  month >= keptFrom && !filledMonths.includes(month);

/** Undefined while the month is not loaded. */
export const daysOfMonth = ({ months, extent }: Roster, month: string) =>
  months[month] ?? (isKnownEmpty(extent, month) ? NO_DAYS : undefined);

export type Coverage = 'ready' | 'unpublished' | 'loading' | 'notDownloaded';

/** Why a date with no duty has none: a blank must never be mistaken for a day off. */
export function coverageOf(roster: Roster, date: string): Coverage {
  if (roster.me && !roster.me.publishedRanges.some((range) => inRange(date, range))) return 'unpublished';
  if (daysOfMonth(roster, monthOf(date))) return 'ready';
  return roster.failedMonths.includes(monthOf(date)) ? 'notDownloaded' : 'loading';
}
