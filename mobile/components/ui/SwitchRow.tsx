import { StyleSheet, Switch, View } from 'react-native';
import { vibrateFor } from '@/services/haptics';
import { usePalette } from '@/theme';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });

/** The whole row is the target, and a screen reader's one stop. */
export function SwitchRow({ label, value, onChange }: Props) {
  const palette = usePalette();
  function toggle() {
    vibrateFor('choice');
    onChange(!value);
  }
  return (
    <Touchable role="switch" aria-label={label} aria-checked={value} onPress={toggle} style={[layout.row, layout.tall]}>
      <Text kind="strong" style={layout.fill}>
        {label}
      </Text>
      <View aria-hidden style={styles.picture}>
        <Switch
          value={value}
          trackColor={{ true: palette.fill.tint, false: palette.outline }}
          ios_backgroundColor={value ? palette.fill.tint : palette.outline}
          thumbColor={value ? palette.text : undefined}
        />
      </View>
    </Touchable>
  );
}
