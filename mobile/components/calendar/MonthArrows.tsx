import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text, layout } from '@/components/ui';
import { vibrateFor } from '@/services/haptics';

interface Props {
  name: string;
  isFirst?: boolean;
  isLast?: boolean;
  onTurn(step: 1 | -1): void;
}

export function MonthArrows({ name, isFirst = false, isLast = false, onTurn }: Props) {
  const { t } = useTranslation();
  function turn(step: 1 | -1) {
    vibrateFor('choice');
    onTurn(step);
  }
  return (
    <View style={[layout.row, layout.spread]}>
      <View style={layout.target}>
        {!isFirst && <IconButton bare icon="back" label={t('schedule.previousMonth')} onPress={() => turn(-1)} />}
      </View>
      <Text kind="subheading" role="heading" aria-level={2} aria-live="polite">
        {name}
      </Text>
      <View style={layout.target}>
        {!isLast && <IconButton bare icon="forward" label={t('schedule.nextMonth')} onPress={() => turn(1)} />}
      </View>
    </View>
  );
}
