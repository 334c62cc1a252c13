import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/meanings';
import { joinFacts } from '@/lib/format';
import { PINNED_TEXT_SCALE, corner, size, space, useTints, type ToneName } from '@/theme';
import { layout } from './layout';
import { Text, URGENT } from './Text';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  /** A second line that says what to do. */
  hint?: string;
  tone: ToneName;
  icon: IconName;
  /** Makes the whole banner a button, with a chevron unless `actionLabel` names what it does. */
  onPress?(): void;
  actionLabel?: string;
  /** Has a screen reader announce it as it appears. An error in the danger tone is urgent by default. */
  urgent?: boolean;
  /** For one that stays on screen, whose text must leave room for the page. */
  pinned?: boolean;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.target,
    borderRadius: corner.input,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  hint: { width: '100%' },
  action: { textDecorationLine: 'underline' },
});

export function Banner({ text, hint, tone, icon, onPress, actionLabel, urgent, pinned = false }: Props) {
  const style = [layout.row, styles.banner, useTints()[tone]];
  const isUrgent = urgent ?? tone === 'danger';
  const maxScale = pinned ? PINNED_TEXT_SCALE : undefined;
  const content = (
    <>
      <Icon name={icon} tone={tone} size={size.iconSmall} />
      <View style={[layout.fill, layout.wrap, layout.spread]}>
        <Text kind="smallStrong" maxScale={maxScale} tone={tone} spokenDetail={hint} {...(isUrgent && URGENT)}>
          {text}
        </Text>
        {hint ? (
          <Text kind="small" maxScale={maxScale} style={styles.hint}>
            {hint}
          </Text>
        ) : null}
        {actionLabel ? (
          <Text kind="smallStrong" maxScale={maxScale} style={styles.action}>
            {actionLabel}
          </Text>
        ) : null}
      </View>
      {onPress && !actionLabel && <Icon name="forward" tone={tone} size={size.iconSmall} />}
    </>
  );
  return onPress ? (
    // A button takes no name from an alert inside it.
    <Touchable aria-label={joinFacts([text, hint, actionLabel], ' ')} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}
