import { View } from 'react-native';
import { PINNED_TEXT_SCALE, corner, space, themedSheet } from '@/theme';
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

const useSheet = themedSheet((palette) => ({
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
  const sheet = useSheet();
  return (
    <View role="group" aria-label={label} style={sheet.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          aria-label={labelOf(option)}
          aria-pressed={option === value}
          accessibilityState={{ selected: option === value }}
          onPress={() => onChange(option)}
          style={[layout.target, sheet.option]}
        >
          <View style={[sheet.pill, option === value && sheet.chosen]}>
            <Text kind="smallStrong" maxScale={PINNED_TEXT_SCALE} tone={option === value ? 'accent' : 'muted'}>
              {labelOf(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
