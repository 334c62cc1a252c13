import { monthOf, type DutyDay } from '@crewsched/core';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState, type ReactNode } from 'react';
import { AskForMonths, RosterContext } from '@/hooks/useRoster';
import { useSession } from '@/hooks/useSession';
import {
  DOCUMENT_NAMES,
  firstRecentMonth,
  isKnownEmpty,
  withNeighbours,
  type Documents,
  type Months,
  type Roster,
} from '@/lib/roster';
import { monthQuery } from '@/services/queries/months';
import { documentQuery } from '@/services/queries/roster';
import { useToday } from '@/stores/clock';

/** The three before this one, and over a year ahead. Others are read from the disk when they are looked at. */
const MONTHS_READ_UNASKED = 18;

const DOCUMENT_QUERIES = DOCUMENT_NAMES.map(documentQuery);

const byName = (results: UseQueryResult[]): Partial<Documents> =>
  Object.fromEntries(DOCUMENT_NAMES.map((name, index) => [name, results[index]?.data]));

/** A month that is only on its way is left out, so that asking for one redraws nothing. */
function byMonth(watched: string[], results: UseQueryResult<DutyDay[]>[]) {
  const months: Months = {};
  const failedMonths: string[] = [];
  for (const [index, month] of watched.entries()) {
    const { data, errorUpdateCount } = results[index] ?? {};
    if (data) months[month] = data;
    // It stays failed while it is tried again, so that its rows do not flicker.
    else if (errorUpdateCount) failedMonths.push(month);
  }
  return { months, failedMonths };
}

/** Reads the roster's queries once for every screen, so that a month of cells does not watch them once each. */
export function RosterProvider({ children }: { children: ReactNode }) {
  const session = useSession();
  const today = useToday();
  const documents = useQueries({ queries: DOCUMENT_QUERIES, combine: byName });
  const { extent } = documents;

  const ahead = (extent?.filledMonths ?? [])
    .filter((month) => month >= firstRecentMonth(today))
    .slice(0, MONTHS_READ_UNASKED);
  const unasked = [...new Set([...withNeighbours(monthOf(today)), ...ahead])];
  // Months are only added at the end, so each keeps its place among the results. None is dropped: the list keeps every
  // row that it has passed, and would shift if those went back to placeholders.
  const [watched, setWatched] = useState(unasked);
  const askFor = useCallback((months: string[]) => {
    setWatched((held) => (months.every((month) => held.includes(month)) ? held : [...new Set([...held, ...months])]));
  }, []);
  if (unasked.some((month) => !watched.includes(month))) askFor(unasked);

  const firstMonth = monthOf(documents.me?.publishedFrom ?? '');
  const loaded = useQueries({
    queries: watched.map((month) => ({
      ...monthQuery(session, month),
      enabled: month >= firstMonth && !isKnownEmpty(extent, month),
    })),
    combine: (results) => byMonth(watched, results),
  });
  const roster: Roster = { ...documents, ...loaded };
  return (
    <AskForMonths value={askFor}>
      <RosterContext value={roster}>{children}</RosterContext>
    </AskForMonths>
  );
}
