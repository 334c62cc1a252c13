import { hoursAndMinutes, limitKey, limitLevel, monthOf, windowKey } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { LIMIT_TONES } from '@/components/flights/LimitTag';
import { Banner } from '@/components/ui';
import { useMonthsIn, useRoster } from '@/hooks/useRoster';
import { windowEnd, windowLabel } from '@/lib/hourText';
import { selectPeaksAhead, selectReachAhead } from '@/lib/hourViews';
import { useToday } from '@/stores/clock';
import type { Plot } from './plots';

export interface HoursPlace {
  month: string;
  windowKey?: string;
}

/** Leads to each maximum that the person is coming near, unless a plot on screen already gives that figure. */
export function PeaksAhead({ plots, onGoTo }: { plots: Plot[]; onGoTo(place: HoursPlace): void }) {
  const { t } = useTranslation();
  const roster = useRoster();
  const today = useToday();
  useMonthsIn(selectReachAhead(roster, today));
  return selectPeaksAhead(roster, today)
    .filter(
      ({ limit, peak }) =>
        !plots.some(
          (plot) => plot.measure === limit.measure && plot.peak.from === peak.from && plot.peak.to === peak.to,
        ),
    )
    .map(({ limit, peak }) => (
      <Banner
        key={limitKey(limit)}
        tone={LIMIT_TONES[limitLevel(peak.minutes, limit.maxMin)]}
        icon="warning"
        text={t('hours.peakAhead', {
          measure: t(`hours.measure.${limit.measure}`),
          window: windowLabel(t, limit),
          end: windowEnd(t, limit, peak, today),
          total: hoursAndMinutes(peak.minutes),
          maximum: hoursAndMinutes(limit.maxMin),
        })}
        onPress={() => onGoTo({ month: monthOf(peak.to), windowKey: windowKey(limit) })}
      />
    ));
}
