import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, Text, Touchable, layout } from '@/components/ui';
import { monthLabel } from '@/lib/format';
import { PINNED_TEXT_SCALE, size, textScale, typeScale } from '@/theme';

/** On a narrower screen, or with larger text, the title is smaller, so that the header stays one line. */
const ROOM_FOR_LARGE_TITLE = 390;
const ROOM_BESIDE_BADGE = 350;
const CRAMPED_TEXT_SCALE = 1.2;
/** Such as 2030年10月. */
const WIDEST_MONTH_EMS = 6;

const styles = StyleSheet.create({ title: { gap: 0, flexShrink: 1 } });

interface Props {
  month: string;
  isBesideBadge: boolean;
  onPress(): void;
}

/** Takes the same room in every month. A header that wrapped in only some would shift the list as it scrolls. */
export function MonthTitle({ month, isBesideBadge, onPress }: Props) {
  const { t } = useTranslation();
  const room = useWindowDimensions().width / Math.min(textScale, PINNED_TEXT_SCALE);
  const isCramped = isBesideBadge && room < ROOM_BESIDE_BADGE;
  const kind = isCramped ? 'subheading' : room < ROOM_FOR_LARGE_TITLE ? 'heading' : 'title';
  const maxScale = isCramped ? CRAMPED_TEXT_SCALE : PINNED_TEXT_SCALE;
  const minWidth = WIDEST_MONTH_EMS * typeScale[kind].fontSize * Math.min(textScale, maxScale) + size.icon;
  return (
    <Touchable
      testID="month-in-view"
      accessibilityHint={t('schedule.pickMonth')}
      onPress={onPress}
      style={[layout.row, layout.tall, styles.title, { minWidth }]}
    >
      <Text kind={kind} maxScale={maxScale}>
        {monthLabel(t, month)}
      </Text>
      <Icon name="down" />
    </Touchable>
  );
}
