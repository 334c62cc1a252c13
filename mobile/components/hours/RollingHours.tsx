import { groupBy, type Window } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { Banner, Text } from '@/components/ui';
import { useMonthsIn, useRoster } from '@/hooks/useRoster';
import { joinFacts, rangesLabel } from '@/lib/format';
import { selectPending } from '@/lib/rosterViews';
import { useToday } from '@/stores/clock';
import { PeaksAhead, type HoursPlace } from './PeaksAhead';
import { PlotCard } from './PlotCard';
import { plotsAround } from './plots';

const GAP_LOOKS = {
  unpublished: { tone: 'muted', icon: 'info' },
  loading: { tone: 'muted', icon: 'refresh' },
  notDownloaded: { tone: 'warning', icon: 'offline' },
} as const;

interface Props {
  month: string;
  window: Window;
  onGoTo(place: HoursPlace): void;
}

/** Flight and duty time in each window around a month, with whatever the figures leave out. */
export function RollingHours({ month, window, onGoTo }: Props) {
  const { t } = useTranslation();
  const roster = useRoster();
  const today = useToday();
  const { reach, uncovered, plots } = plotsAround(roster, month, window);
  useMonthsIn(reach);
  return (
    <>
      <PeaksAhead plots={plots} onGoTo={onGoTo} />
      {[...groupBy(uncovered, ({ kind }) => kind)].map(([kind, ranges]) => (
        <Banner
          key={kind}
          {...GAP_LOOKS[kind]}
          text={t(`hours.notCounted.${kind}`, { ranges: rangesLabel(t, ranges, today) })}
        />
      ))}
      {plots.map((plot) => (
        <PlotCard key={plot.measure} plot={plot} />
      ))}
      <Text kind="small" tone="muted">
        {joinFacts(
          [
            t('hours.legend'),
            t(plots.some(({ maxMin }) => maxMin) ? 'hours.companySets' : 'hours.noMaximum'),
            selectPending(roster).length > 0 && t('hours.pendingLeftOut'),
          ],
          t('duration.separator'),
        )}
      </Text>
    </>
  );
}
