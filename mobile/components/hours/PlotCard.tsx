import { hoursAndMinutes, isNearLimit, limitLevel, windowEndingOn } from '@crewsched/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMIT_TONES, LimitTag } from '@/components/flights/LimitTag';
import { Card, CardFooter, Text, layout } from '@/components/ui';
import { windowEnd, windowLabel, windowSpan } from '@/lib/hourText';
import { useToday } from '@/stores/clock';
import { Bars } from './Bars';
import type { Bar, Plot } from './plots';

export function PlotCard({ plot }: { plot: Plot }) {
  const { t } = useTranslation();
  const today = useToday();
  const [touched, setTouched] = useState<Bar>();
  const { measure, window, maxMin, bars, peak } = plot;
  const todaysEnd = windowEndingOn(today, window).to;
  const present = bars.find(({ to }) => to === todaysEnd);
  const picked = bars.find(({ from, to }) => from === touched?.from && to === touched.to) ?? present ?? peak;

  const toneOf = ({ minutes }: Bar) =>
    isNearLimit(minutes, maxMin) ? LIMIT_TONES[limitLevel(minutes, maxMin)] : undefined;
  const words = { measure: t(`hours.measure.${measure}`), window: windowLabel(t, window) };
  const highest = t(window.days ? 'hours.highestOn' : 'hours.highestIn', { end: windowEnd(t, window, peak, today) });
  const total = hoursAndMinutes(picked.minutes);
  return (
    <Card testID={`hours-${measure}`}>
      <View style={[layout.wrap, layout.spread]}>
        <Text kind="label" tone="muted" role="heading" aria-level={2}>
          {t('hours.plotTitle', words)}
        </Text>
        <LimitTag planned={peak.minutes} maximum={maxMin} />
      </View>
      <View accessible testID="peak" style={[layout.wrap, layout.baseline]}>
        {!peak.isWhole && <Text kind="small">{t('hours.atLeast')}</Text>}
        <Text kind="hero" tone={toneOf(peak)}>
          {hoursAndMinutes(peak.minutes)}
        </Text>
        <Text kind="small">
          {maxMin ? t('hours.ofMaximum', { maximum: hoursAndMinutes(maxMin), highest }) : highest}
        </Text>
      </View>
      <Bars plot={plot} present={present} picked={picked} onPick={setTouched} />
      <CardFooter>
        <Text kind="small" tone="muted" style={layout.grow}>
          {picked.to === today && window.days ? t('hours.toToday', words) : windowSpan(t, window, picked, today)}
        </Text>
        <Text testID="picked" kind="strong" tone={toneOf(picked)} style={layout.figures}>
          {picked.isWhole ? total : t('hours.partial', { total })}
        </Text>
      </CardFooter>
    </Card>
  );
}
