import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/theme';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm, rowGap: space.md },
  figure: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.xs },
});

/** A month's totals, across a card. */
export function Figures({ figures }: { figures: { testID: string; name: string; value: string | number }[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ testID, name, value }) => (
        <View key={testID} accessible testID={testID} style={styles.figure}>
          <Text kind="subheading">{value}</Text>
          <Text kind="tiny" tone="muted">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}
