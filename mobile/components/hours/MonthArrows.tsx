import { addMonths, monthOf, type DateRange } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text, layout } from '@/components/ui';
import { monthLabel } from '@/lib/format';
import { vibrateFor } from '@/services/haptics';
import { PINNED_TEXT_SCALE } from '@/theme';

interface Props {
  month: string;
  span: DateRange;
  onMonth(month: string): void;
}

export function MonthArrows({ month, span, onMonth }: Props) {
  const { t } = useTranslation();
  function turn(step: number) {
    vibrateFor('choice');
    onMonth(addMonths(month, step));
  }
  return (
    <>
      <View style={layout.target}>
        {month > monthOf(span.from) && (
          <IconButton bare icon="back" label={t('schedule.previousMonth')} onPress={() => turn(-1)} />
        )}
      </View>
      <Text kind="subheading" aria-live="polite" maxScale={PINNED_TEXT_SCALE}>
        {monthLabel(t, month)}
      </Text>
      <View style={layout.target}>
        {month < monthOf(span.to) && (
          <IconButton bare icon="forward" label={t('schedule.nextMonth')} onPress={() => turn(1)} />
        )}
      </View>
    </>
  );
}
