import { isNearLimit, limitLevel } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag, layout } from '@/components/ui';

export const LIMIT_TONES = { none: 'muted', normal: 'plain', warning: 'warning', over: 'danger' } as const;

/** Says in words what a figure's warning colour means. */
export function LimitTag({ planned, maximum }: { planned: number; maximum: number }) {
  const { t } = useTranslation();
  if (!isNearLimit(planned, maximum)) return null;
  const verdict = planned > maximum ? 'over' : planned === maximum ? 'at' : 'near';
  return (
    <View style={layout.row}>
      <Tag tone={LIMIT_TONES[limitLevel(planned, maximum)]} icon="warning" label={t(`flight.${verdict}Limit`)} />
    </View>
  );
}
