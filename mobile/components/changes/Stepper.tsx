import type { DateComparison } from '@crewsched/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text, layout } from '@/components/ui';
import { vibrateFor } from '@/services/haptics';
import { PINNED_TEXT_SCALE, space, themedStyles } from '@/theme';
import { MonthMap } from './MonthMap';

const useStyles = themedStyles((palette) => ({
  bar: { paddingTop: space.sm, borderTopWidth: 1, borderColor: palette.line },
}));

interface Props {
  /** Those that differ. */
  days: DateComparison[];
  step: number;
  onStep(step: number): void;
}

/** Moves through a long change, a day at a time or by its month map. */
export function Stepper({ days, step, onStep }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [showsMap, setShowsMap] = useState(false);
  function go(wanted: number) {
    vibrateFor('choice');
    setShowsMap(false);
    onStep(wanted);
  }
  return (
    <View style={[layout.row, layout.gutter, styles.bar]}>
      <IconButton icon="schedule" label={t('compare.map')} onPress={() => setShowsMap(true)} />
      <Text kind="smallStrong" maxScale={PINNED_TEXT_SCALE} aria-live="polite" style={layout.fill}>
        {step < 0
          ? t('compare.differingDays', { value: days.length })
          : t('compare.step', { step: step + 1, value: days.length })}
      </Text>
      <IconButton icon="up" label={t('compare.previous')} onPress={() => go(step - 1)} />
      <IconButton icon="down" label={t('compare.next')} onPress={() => go(step + 1)} />
      {showsMap && <MonthMap days={days} step={step} onPick={go} onClose={() => setShowsMap(false)} />}
    </View>
  );
}
