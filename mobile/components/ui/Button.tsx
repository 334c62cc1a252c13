import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/meanings';
import { corner, size, space, themedStyles, usePalette, type ToneName } from '@/theme';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: 'primary' | 'secondary' | 'quiet';
  icon?: IconName;
  /** Shows a spinner, and ignores further presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const useStyles = themedStyles((palette) => ({
  base: {
    justifyContent: 'center',
    borderRadius: corner.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  primary: { minHeight: size.control, backgroundColor: palette.accent.ink },
  secondary: { minHeight: size.control, borderWidth: 1, borderColor: palette.outline },
  quiet: { minHeight: size.target },
}));

const LABEL_TONES = { primary: 'onAccent', secondary: undefined, quiet: 'accent' } as const;

export function Button({ label, onPress, kind = 'primary', icon, busy = false, style }: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={[layout.row, styles.base, styles[kind], style]}
    >
      {busy ? (
        <ActivityIndicator aria-label={label} color={kind === 'primary' ? palette.onAccent : palette.accent.ink} />
      ) : (
        icon && <Icon name={icon} tone="accent" />
      )}
      <Text kind="strong" tone={LABEL_TONES[kind]} style={layout.centered}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: ToneName;
  /** Shows a spinner. The button still works, so that a stuck request can be replaced. */
  busy?: boolean;
}

export function IconButton({ icon, label, onPress, tone = 'muted', busy = false }: IconButtonProps) {
  const palette = usePalette();
  return (
    <Touchable aria-label={label} aria-busy={busy} onPress={onPress} style={layout.target}>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone].ink} />
      ) : (
        <Icon name={icon} tone={tone} size={size.iconLarge} />
      )}
    </Touchable>
  );
}
