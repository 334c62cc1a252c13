import { View } from 'react-native';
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
    borderRadius: corner.sheet,
    backgroundColor: palette.muted.tint,
  },
  option: { padding: space.hair, alignItems: 'stretch' },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md - space.hair,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: palette.accent.tint, borderColor: palette.accent.ink },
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
          onPress={() => onChange(option)}
          style={[layout.target, styles.option]}
        >
          <View style={[styles.pill, option === value && styles.chosen]}>
            <Text kind="smallStrong" maxScale={PINNED_TEXT_SCALE} tone={option === value ? 'accent' : 'muted'}>
              {labelOf(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
