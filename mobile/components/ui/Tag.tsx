import { StyleSheet, View, type TextStyle } from 'react-native';
import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/meanings';
import { corner, size, space, textScale, useTints, type ToneName } from '@/theme';
import { Text } from './Text';

const BADGE_TEXT_SCALE = 1.3;

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: space.xs,
    borderRadius: corner.card,
    paddingHorizontal: space.sm + space.hair,
    paddingVertical: space.xs,
  },
  count: {
    minWidth: size.icon * Math.min(textScale, BADGE_TEXT_SCALE),
    borderRadius: corner.pill,
    paddingHorizontal: space.xs,
    paddingVertical: space.hair,
    alignItems: 'center',
  },
});

interface TagProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
  textStyle?: TextStyle;
  maxScale?: number;
}

export function Tag({ label, tone = 'muted', icon, textStyle, maxScale }: TagProps) {
  return (
    <View style={[styles.tag, useTints()[tone]]}>
      {icon && <Icon name={icon} tone={tone} size={size.iconSmall} />}
      <Text kind="tag" tone={tone} maxScale={maxScale} style={textStyle}>
        {label}
      </Text>
    </View>
  );
}

interface CountBadgeProps {
  /** Or a mark that calls for attention. */
  count: number | '!';
  tone?: ToneName;
  testID?: string;
}

/** A number in a disc, or nothing at 0. */
export function CountBadge({ count, tone = 'alarm', testID }: CountBadgeProps) {
  const tints = useTints();
  if (count === 0) return null;
  return (
    <View testID={testID} style={[styles.count, tints[tone]]}>
      <Text kind="tag" tone={tone} maxScale={BADGE_TEXT_SCALE}>
        {count}
      </Text>
    </View>
  );
}
