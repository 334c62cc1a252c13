// A server that was put back from a backup may know less than the phone did. Such dates are in doubt until staff send
// them again, since a duty that seems to have gone, or moved later, may well stand.
import {
  anythingDiffers,
  changeCovers,
  contentDiffers,
  datesIn,
  monthOf,
  monthRange,
  type DutyDay,
  type ScheduleChange,
} from '@crewsched/core';
import { isComing, isPublished, onDate, type Copy, type LastSeen } from './unseenUpdates';

export interface Doubt {
  /** The approved days, as the person last knew them. */
  approved: DutyDay[];
  /** What staff were asking, with any pending change. */
  asked: DutyDay[];
  /** What the restored server asks. Null where it has not published the date. */
  restored: DutyDay[] | null;
}

export type Doubts = Record<string, Doubt>;

const pendingOn = ({ changes }: Copy, date: string) =>
  changes.find((change) => change.status === 'PENDING' && changeCovers(change, date));

/** Null for a date that is not published, and undefined if its month is not loaded. */
function askedOn(copy: Copy, date: string): DutyDay[] | null | undefined {
  if (!isPublished(copy, date)) return null;
  const days = pendingOn(copy, date)?.after ?? copy.months[monthOf(date)];
  return days && onDate(days, date);
}

/** Changes that were issued or settled after the phone last heard. On their dates, it is the phone that is behind. */
function laterChanges(held: ScheduleChange[], fresh: ScheduleChange[]): ScheduleChange[] {
  return fresh.filter(({ id, status, issuedAt }) => {
    const known = held.find((change) => change.id === id);
    return known ? known.status === 'PENDING' && status !== 'PENDING' : held.every((old) => old.issuedAt <= issuedAt);
  });
}

/** For the first sync after a restore. What an earlier restore left in doubt is still the best that the phone knows. */
export function findDoubts(earlier: Doubts, held: Copy & { lastSeen: LastSeen }, fresh: Copy): Doubts {
  const later = laterChanges(held.changes, fresh.changes);
  const doubts: Doubts = {};
  for (const [month, days = []] of Object.entries(held.months)) {
    for (const date of datesIn(monthRange(month))) {
      const asked = earlier[date]?.asked ?? askedOn(held, date);
      const restored = askedOn(fresh, date);
      if (!asked || restored === undefined || later.some((change) => changeCovers(change, date))) continue;
      const approved = earlier[date]?.approved ?? held.lastSeen[date] ?? onDate(days, date);
      if (!restored || contentDiffers(asked, restored)) doubts[date] = { approved, asked, restored };
    }
  }
  return doubts;
}

/**
 * A doubt ends once its date is over, or staff have sent it again. To the server a lost date is then simply new, and
 * needs no approval, so `updates` has those that differ from what the person knew.
 */
export function settleDoubts(doubts: Doubts, fresh: Copy, now: number) {
  const left: Doubts = {};
  const updates: LastSeen = {};
  for (const [date, doubt] of Object.entries(doubts)) {
    const { approved, asked, restored } = doubt;
    const days = askedOn(fresh, date);
    if (!isComing(date, [...asked, ...(days ?? [])], now)) continue;
    if (!days || (restored && !contentDiffers(restored, days))) left[date] = doubt;
    else if (!restored) {
      const published = onDate(fresh.months[monthOf(date)] ?? [], date);
      const versions = pendingOn(fresh, date) ? [approved] : [approved, asked];
      const known = versions.find((version) => anythingDiffers(version, published));
      if (known) updates[date] = known;
    }
  }
  return { left, updates };
}
