import { beginningOn } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { DateCards } from '@/components/schedule/DateCards';
import { StayCard } from '@/components/schedule/StayCard';
import { Sheet, Skeleton } from '@/components/ui';
import { useDate } from '@/hooks/useDate';
import { fullDate } from '@/lib/format';
import { useZoneMode } from '@/stores/preferences';

function OneDate({ date, isFirst }: { date: string; isFirst: boolean }) {
  const { view, now } = useDate(date);
  if (view.coverage === 'loading') return <Skeleton />;
  return (
    <>
      {isFirst && view.facts?.stay && <StayCard stay={view.facts.stay} context={view.context} />}
      <DateCards view={view} now={now} />
    </>
  );
}

/** A date's cards, with the stay that runs into it and any other date's duty that begins on it. */
export function DateSheet({ date, onClose }: { date: string; onClose(): void }) {
  const { t } = useTranslation();
  const beginning = beginningOn(useDate(date).view.facts, useZoneMode());
  const dates = beginning ? [date, beginning.day.date].sort() : [date];
  return (
    <Sheet title={fullDate(t, date)} onClose={onClose}>
      {dates.map((shown, index) => (
        <OneDate key={shown} date={shown} isFirst={index === 0} />
      ))}
    </Sheet>
  );
}
