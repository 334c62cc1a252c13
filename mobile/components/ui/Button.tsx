import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/meanings';
import { PINNED_TEXT_SCALE, corner, size, space, themedStyles, usePalette, type ToneName } from '@/theme';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: 'primary' | 'secondary' | 'quiet';
  icon?: IconName;
  /** Smaller, for a header or the inside of a card. */
  compact?: boolean;
  /** Shows a spinner, and ignores further presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const useStyles = themedStyles((palette) => ({
  base: {
    justifyContent: 'center',
    borderRadius: corner.pill,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  primary: { minHeight: size.control, backgroundColor: palette.fill.tint },
  secondary: { minHeight: size.control, backgroundColor: palette.muted.tint },
  quiet: { minHeight: size.target },
  compact: { minHeight: size.target },
  disc: { borderRadius: corner.pill, backgroundColor: palette.card },
  filled: { backgroundColor: palette.fill.tint },
}));

const LABEL_TONES = { primary: 'fill', secondary: 'plain', quiet: 'accent' } as const;

export function Button({ label, onPress, kind = 'primary', icon, compact = false, busy = false, style }: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = LABEL_TONES[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={[layout.row, styles.base, styles[kind], compact && styles.compact, style]}
    >
      {busy ? (
        <ActivityIndicator aria-label={label} color={palette[tone].ink} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text
        kind={kind === 'quiet' || compact ? 'strong' : 'subheading'}
        tone={tone}
        maxScale={compact ? PINNED_TEXT_SCALE : undefined}
        style={layout.centered}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `fill` makes the disc lime, for a main action. */
  tone?: ToneName;
  /** Leaves out the disc, for a button inside a field, a banner or a card. */
  bare?: boolean;
  /** Shows a spinner. The button still works, so that a stuck request can be replaced. */
  busy?: boolean;
}

export function IconButton({ icon, label, onPress, tone = 'plain', bare = false, busy = false }: IconButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      style={[layout.target, !bare && styles.disc, tone === 'fill' && styles.filled]}
    >
      {busy ? <ActivityIndicator aria-hidden color={palette[tone].ink} /> : <Icon name={icon} tone={tone} />}
    </Touchable>
  );
}
