import { weightOf, type Summary, type SummaryLine, type Weight } from '@crewsched/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '@/components/icons/meanings';
import { Button, Card, Icon, SectionTitle, Text, layout } from '@/components/ui';
import { plainSentence, sentenceFor, type Reader } from '@/lib/impactText';
import type { ToneName } from '@/theme';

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
  rest: ['rest', 'warning'],
  other: ['info', 'muted'],
  minor: ['info', 'muted'],
  totals: ['schedule', 'muted'],
};

function Line({ line, reader }: { line: SummaryLine; reader: Reader }) {
  const { t } = useTranslation();
  const weights = [line].flat().map(weightOf);
  const [icon, tone] = LOOKS[weights.find((weight) => weight !== 'minor') ?? 'minor'];
  return (
    <View style={layout.row}>
      <Icon name={icon} tone={tone} />
      <Text tone="muted">
        {sentenceFor(t, line, reader).map((part, place) =>
          place % 2 ? (
            <Text key={place} kind="strong">
              {part}
            </Text>
          ) : (
            part
          ),
        )}
      </Text>
    </View>
  );
}

export function ImpactSummary({ summary, reader }: { summary: Summary; reader: Reader }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? summary.lines : summary.shown;
  const hidden = summary.lines.length - shown.length;
  return (
    <Card testID="impact">
      <SectionTitle>{t('impact.title')}</SectionTitle>
      <Text testID="lead" kind="heading">
        {plainSentence(t, summary.lead, reader)}
      </Text>
      {shown.map((line, index) => (
        <Line key={index} line={line} reader={reader} />
      ))}
      {hidden > 0 && (
        <Button kind="quiet" label={t('impact.showMore', { value: hidden })} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}
