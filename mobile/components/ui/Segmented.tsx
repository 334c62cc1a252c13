import { View } from 'react-native';
import { vibrateFor } from '@/services/haptics';
import { PINNED_TEXT_SCALE, corner, space, themedStyles } from '@/theme';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf(value: Value): string;
  value: Value;
  onChange(value: Value): void;
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: corner.input,
    backgroundColor: palette.muted.tint,
  },
  // The border is the track's margin around the chosen option, and part of the target.
  option: {
    flexGrow: 1,
    paddingHorizontal: space.sm,
    borderRadius: corner.input,
    borderWidth: 3,
    borderColor: palette.muted.tint,
  },
  chosen: { backgroundColor: palette.solid.tint },
}));

export function Segmented<Value extends string>({ label, options, labelOf, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          aria-label={labelOf(option)}
          aria-pressed={option === value}
          accessibilityState={{ selected: option === value }}
          onPress={() => {
            vibrateFor('choice');
            onChange(option);
          }}
          style={[layout.target, styles.option, option === value && styles.chosen]}
        >
          <Text kind="smallStrong" maxScale={PINNED_TEXT_SCALE} tone={option === value ? 'solid' : undefined}>
            {labelOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
