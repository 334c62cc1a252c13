import { limitLevel } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag, Text, layout } from '@/components/ui';
import { corner, space, themedStyles, usePalette } from '@/theme';

const TONES = { none: 'muted', normal: 'accent', warning: 'warning', over: 'danger' } as const;

const useStyles = themedStyles((palette) => ({
  track: { height: space.sm, borderRadius: corner.pill, backgroundColor: palette.muted.tint },
  bar: { flex: 1, borderRadius: corner.pill },
}));

interface Props {
  name: 'dutyTime' | 'landings';
  planned: number;
  maximum: number;
  show(value: number): string;
}

export function LimitBar({ name, planned, maximum, show }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  // The API gives 0 for a figure that the office left out.
  const level = planned ? limitLevel(planned, maximum) : 'none';
  const tone = TONES[level];
  const isHigh = level === 'warning' || level === 'over';
  const verdict = level === 'over' ? 'over' : planned === maximum ? 'at' : 'near';

  function figures() {
    if (planned && maximum) return `${show(planned)} / ${show(maximum)}`;
    if (planned) return t('flight.noMaximum', { planned: show(planned) });
    return maximum ? t('flight.noPlan', { maximum: show(maximum) }) : t('flight.notGiven');
  }

  return (
    <View accessible testID={`limit-${name}`} style={layout.tightStack}>
      <View style={[layout.wrap, layout.spread]}>
        <Text>{t(`flight.${name}`)}</Text>
        <Text kind={level === 'none' ? 'body' : 'subheading'} tone={level === 'normal' ? undefined : tone}>
          {figures()}
        </Text>
      </View>
      {level !== 'none' && (
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              {
                width: `${Math.min(planned / maximum, 1) * 100}%`,
                backgroundColor: isHigh ? palette[tone].ink : palette.fill.tint,
              },
            ]}
          />
        </View>
      )}
      {isHigh && (
        <View style={layout.row}>
          <Tag tone={tone} icon="warning" label={t(`flight.${verdict}Limit`)} />
        </View>
      )}
    </View>
  );
}
