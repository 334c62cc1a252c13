import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/theme';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, rowGap: space.md },
  whole: { marginHorizontal: -space.sm },
  figure: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.xs },
});

/** A month's totals, across a card. They wrap by halves, so that none is left alone on a line. */
export function Figures({ figures }: { figures: { testID: string; name: string; value: string | number }[] }) {
  const middle = Math.floor(figures.length / 2);
  return (
    <View style={[styles.row, styles.whole]}>
      {[figures.slice(0, middle), figures.slice(middle)].map((half, index) => (
        <View key={index} style={[styles.row, { flexGrow: half.length }]}>
          {half.map(({ testID, name, value }) => (
            <View key={testID} accessible testID={testID} style={styles.figure}>
              <Text kind="subheading">{value}</Text>
              <Text kind="tiny" tone="muted">
                {name}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
