import type { CrewUser } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spotlight, Text, layout } from '@/components/ui';
import { PINNED_TEXT_SCALE, space } from '@/theme';

const styles = StyleSheet.create({ facts: { columnGap: space.xl, rowGap: space.sm } });

/** Who is signed in. */
export function IdentityCard({ person }: { person: CrewUser }) {
  const { t } = useTranslation();
  const facts = [
    [t('settings.account'), person.id],
    [t('settings.employeeNo'), person.employeeNo],
    [t('settings.base'), person.baseAirport],
  ];
  return (
    <Spotlight style={layout.stack}>
      <Text kind="title" tone="accent" maxScale={PINNED_TEXT_SCALE}>
        {person.displayName}
      </Text>
      <View style={[layout.wrap, styles.facts]}>
        {facts.map(([label, value]) => (
          <View key={label} accessible style={layout.shrink}>
            <Text kind="label" tone="muted">
              {label}
            </Text>
            <Text kind="subheading">{value}</Text>
          </View>
        ))}
      </View>
    </Spotlight>
  );
}
