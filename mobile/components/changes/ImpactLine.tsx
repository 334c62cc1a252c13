import { weightOf, type SummaryLine, type Weight } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/icons/meanings';
import { Icon, Text } from '@/components/ui';
import { sentenceFor, type Reader } from '@/lib/impactText';
import { size, space, textScale, typeScale, type ToneName } from '@/theme';
import { Unbroken } from './Unbroken';

const LOOKS: Record<Weight, [IconName, ToneName]> = {
  callOut: ['flight', 'danger'],
  sleep: ['night', 'warning'],
  dayOffLost: ['dayOff', 'danger'],
  earlierStart: ['time', 'danger'],
  place: ['place', 'danger'],
  passport: ['passport', 'danger'],
  slightlyEarlierStart: ['time', 'warning'],
  legs: ['flight', 'warning'],
  laterStart: ['time', 'warning'],
  laterEnd: ['time', 'warning'],
  overHours: ['warning', 'danger'],
  nearHours: ['warning', 'warning'],
  rest: ['rest', 'warning'],
  other: ['info', 'muted'],
  minor: ['info', 'muted'],
  totals: ['schedule', 'muted'],
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  icon: { height: typeScale.small.lineHeight * textScale, justifyContent: 'center' },
});

export function ImpactLine({ line, reader }: { line: SummaryLine; reader: Reader }) {
  const { t } = useTranslation();
  const weights = [line].flat().map(weightOf);
  const [icon, tone] = LOOKS[weights.find((weight) => weight !== 'minor') ?? 'minor'];
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} tone={tone} size={size.iconSmall} />
      </View>
      <Text kind="small" tone="muted">
        {sentenceFor(t, line, reader).map((part, place) =>
          place % 2 ? (
            <Text key={place} kind="smallStrong">
              <Unbroken text={part} />
            </Text>
          ) : (
            <Unbroken key={place} text={part} />
          ),
        )}
      </Text>
    </View>
  );
}
