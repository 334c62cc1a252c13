import { limitLevel } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag, Text, layout } from '@/components/ui';
import { corner, space, themedStyles, usePalette } from '@/theme';

const TONES = { none: 'muted', normal: 'accent', warning: 'warning', over: 'danger' } as const;

const useStyles = themedStyles((palette) => ({
  track: { height: space.sm, borderRadius: corner.pill, backgroundColor: palette.line, overflow: 'hidden' },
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
  const level = limitLevel(planned, maximum);
  const tone = TONES[level];
  const isHigh = level === 'warning' || level === 'over';
  const verdict = level === 'over' ? 'over' : planned === maximum ? 'at' : 'near';
  return (
    <View accessible testID={`limit-${name}`} style={layout.tightStack}>
      <View style={[layout.wrap, layout.spread]}>
        <Text>{t(`flight.${name}`)}</Text>
        <Text kind="strong" tone={isHigh ? tone : undefined}>
          {level === 'none' ? t('flight.noMaximum', { planned: show(planned) }) : `${show(planned)} / ${show(maximum)}`}
        </Text>
      </View>
      {level !== 'none' && (
        <View style={styles.track}>
          <View
            style={[
              layout.fill,
              { width: `${Math.min(planned / maximum, 1) * 100}%`, backgroundColor: palette[tone].ink },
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
