import {
  areDaysOver,
  impactsSinceRead,
  isWithdrawn,
  monthsIn,
  rangeAround,
  rangeOf,
  readingsBehind,
  spanSinceRead,
  summarizeSinceRead,
  type Looks,
  type ScheduleChange,
  type Summary,
  type SummaryLine,
} from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { weakMapMemoize } from 'reselect';
import { useMonthsAround, useRoster } from '@/hooks/useRoster';
import { plainSentence, type Reader } from '@/lib/impactText';
import { daysOfMonth, type Roster } from '@/lib/roster';
import { selectContext, selectDays, selectPending } from '@/lib/rosterViews';
import { useNow } from '@/stores/clock';
import { useReader } from './useChange';
import { useSeen } from './useSeen';

export interface SinceRead {
  seenAt: string;
  headline: string;
  summary: Summary;
  reader: Reader;
}

const selectSinceRead = weakMapMemoize((roster: Roster, change: ScheduleChange, looks: Looks) => {
  const readings = readingsBehind(change, roster.changes ?? [], looks);
  const seenAt = readings.at(-1)?.seenAt;
  if (!seenAt) return undefined;
  const span = spanSinceRead(change, readings);
  const days = selectDays(roster, monthsIn(rangeAround(span)));
  return {
    seenAt,
    span,
    impacts: impactsSinceRead(change, readings, days, selectPending(roster), selectContext(roster)),
    // Without it, the duties that it holds would read as removed.
    missingMonth: monthsIn(rangeOf(span)).find((month) => !daysOfMonth(roster, month)),
  };
});

/** What differs from the version that the person read. Undefined if they read none, or nothing is left to act on. */
export function useSinceRead(change: ScheduleChange, own: Summary): SinceRead | undefined {
  const { t } = useTranslation();
  const roster = useRoster();
  const now = useNow();
  const { looks } = useSeen();
  const matters =
    change.status === 'PENDING' || (isWithdrawn(change) && !areDaysOver(change, now, selectContext(roster)));
  const since = matters ? selectSinceRead(roster, change, looks) : undefined;
  const reader = useReader(since?.span ?? change, now);
  useMonthsAround(since?.missingMonth);
  if (!since || since.missingMonth) return undefined;
  const wordsOf = (line?: SummaryLine) => plainSentence(t, line, reader);
  const told = change.status === 'PENDING' ? [own.lead, ...own.neverFolded].map(wordsOf) : [];
  const summary = summarizeSinceRead(since.impacts, now, (line) => told.includes(wordsOf(line)));
  return { seenAt: since.seenAt, headline: summary.lead ? wordsOf(summary.lead) : t('since.same'), summary, reader };
}
