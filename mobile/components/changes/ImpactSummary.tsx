import type { Impact } from '@crewsched/core';
import { useState } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/icons/meanings';
import { Button, Card, Icon, SectionTitle, Text, layout } from '@/components/ui';
import { t } from '@/lib/i18n';
import { STRESS, impactText } from '@/lib/impactText';
import type { ToneName } from '@/theme';

const LOOKS: Record<Impact['kind'], [IconName, ToneName]> = {
  reportEarlier: ['time', 'danger'],
  reportLater: ['time', 'warning'],
  reportPlace: ['place', 'danger'],
  dayOffLost: ['dayOff', 'danger'],
  dutyAdded: ['schedule', 'danger'],
  dayOffGained: ['schedule', 'good'],
  dutyRemoved: ['dayOff', 'warning'],
  releaseLater: ['time', 'warning'],
  releaseEarlier: ['time', 'muted'],
  moreNightsAway: ['night', 'warning'],
  fewerNightsAway: ['night', 'muted'],
  passportNeeded: ['passport', 'danger'],
  restBefore: ['rest', 'warning'],
  restAfter: ['rest', 'warning'],
  flightTime: ['flight', 'muted'],
};

const SHOWN_AT_FIRST = 8;

export function ImpactSummary({ impacts, nameDate }: { impacts: Impact[]; nameDate(date: string): string }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? impacts : impacts.slice(0, SHOWN_AT_FIRST);
  return (
    <Card testID="impact">
      <SectionTitle>{t('impact.title')}</SectionTitle>
      {impacts.length === 0 && <Text>{t('impact.none')}</Text>}
      {shown.map((impact, index) => (
        <View key={index} style={layout.row}>
          <Icon name={LOOKS[impact.kind][0]} tone={LOOKS[impact.kind][1]} />
          <Text tone="muted">
            {impactText(impact, nameDate)
              .split(STRESS)
              .map((part, place) =>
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
      ))}
      {shown.length < impacts.length && (
        <Button
          kind="quiet"
          label={t('impact.showMore', { value: impacts.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
