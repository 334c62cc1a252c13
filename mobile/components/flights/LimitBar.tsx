import { limitLevel } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, layout } from '@/components/ui';
import { corner, space, themedStyles, usePalette } from '@/theme';
import { LIMIT_TONES, LimitTag } from './LimitTag';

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
  const fill = level === 'over' ? palette.danger.ink : level === 'warning' ? palette.amber : palette.fill.tint;

  function figures() {
    if (planned && maximum) return `${show(planned)} / ${show(maximum)}`;
    if (planned) return t('flight.noMaximum', { planned: show(planned) });
    return maximum ? t('flight.noPlan', { maximum: show(maximum) }) : t('flight.notGiven');
  }

  return (
    <View accessible testID={`limit-${name}`} style={layout.tightStack}>
      <View style={[layout.wrap, layout.spread]}>
        <Text>{t(`flight.${name}`)}</Text>
        <Text kind={level === 'none' ? 'body' : 'subheading'} tone={LIMIT_TONES[level]}>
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
                backgroundColor: fill,
              },
            ]}
          />
        </View>
      )}
      <LimitTag planned={planned} maximum={maximum} />
    </View>
  );
}
