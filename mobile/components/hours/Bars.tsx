import { limitLevel } from '@crewsched/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { Text, layout } from '@/components/ui';
import { monthLabel, shortDate } from '@/lib/format';
import { useToday } from '@/stores/clock';
import { CELL_TEXT_SCALE, space, themedStyles } from '@/theme';
import type { Bar, Plot } from './plots';

const PLOT_HEIGHT = 104;
const DASHES = 40;
/** The share of the axis that the label at each end may take. */
const END_LABEL = 0.3;

const useStyles = themedStyles((palette) => ({
  // A touch is measured from the view that it lands on, which must be the whole plot.
  plot: { height: PLOT_HEIGHT, flexDirection: 'row', pointerEvents: 'box-only', userSelect: 'none' },
  column: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  bar: { width: '72%', minHeight: space.hair, borderTopLeftRadius: space.xs, borderTopRightRadius: space.xs },
  flown: { backgroundColor: palette.fill.tint },
  planned: { backgroundColor: palette.outline },
  warning: { backgroundColor: palette.amber },
  over: { backgroundColor: palette.danger.ink },
  partial: { opacity: 0.45 },
  pointer: {
    position: 'absolute',
    bottom: -space.xs - space.hair,
    width: '100%',
    height: space.xs,
    borderRadius: space.hair,
    backgroundColor: palette.text,
  },
  // iOS draws no dashed border on one side alone.
  maximum: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', gap: space.xs },
  dash: { flex: 1, height: 1, backgroundColor: palette.text },
  axis: { marginTop: space.sm },
  now: { position: 'absolute', width: '100%', flexDirection: 'row' },
}));

interface Props {
  plot: Plot;
  /** The window that ends today, or this month. */
  present: Bar | undefined;
  picked: Bar;
  onPick(bar: Bar): void;
}

/** A bar for each window. The card says in words what matters in them, so a screen reader passes them by. */
export function Bars({ plot: { bars, peak, maxMin, window }, present, picked, onPick }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const [width, setWidth] = useState(0);
  const heightOf = (minutes: number) => `${(minutes / Math.max(peak.minutes, maxMin, 1)) * 100}%` as const;
  const nowAt = present ? (bars.indexOf(present) + 0.5) / bars.length : undefined;
  const isClearOfNow = (edge: number) => nowAt === undefined || Math.abs(nowAt - edge) > END_LABEL;

  function colourOf({ minutes, to }: Bar) {
    const level = limitLevel(minutes, maxMin);
    return styles[level === 'warning' || level === 'over' ? level : to < today ? 'flown' : 'planned'];
  }
  function pickAt({ nativeEvent }: GestureResponderEvent) {
    const bar = bars[Math.floor((nativeEvent.locationX / width) * bars.length)];
    if (bar) onPick(bar);
  }
  return (
    <View aria-hidden>
      <View
        testID="bars"
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderMove={pickAt}
        onResponderRelease={pickAt}
      >
        {bars.map((bar) => (
          <View key={bar.to} style={styles.column}>
            <View
              style={[styles.bar, colourOf(bar), !bar.isWhole && styles.partial, { height: heightOf(bar.minutes) }]}
            />
            {bar === picked && <View style={styles.pointer} />}
          </View>
        ))}
        {maxMin > 0 && (
          <View style={[styles.maximum, { bottom: heightOf(maxMin) }]}>
            {Array.from({ length: DASHES }, (_, index) => (
              <View key={index} style={styles.dash} />
            ))}
          </View>
        )}
      </View>
      <View style={[layout.row, layout.spread, styles.axis]}>
        {[bars[0], bars.at(-1)].map((bar, edge) => (
          <Text key={edge} kind="label" tone="muted" maxScale={CELL_TEXT_SCALE}>
            {bar && isClearOfNow(edge) && (window.days ? shortDate : monthLabel)(t, bar.to)}
          </Text>
        ))}
        {nowAt !== undefined && (
          <View style={styles.now}>
            <View style={{ flex: nowAt }} />
            <Text kind="label" maxScale={CELL_TEXT_SCALE}>
              {t(window.days ? 'hours.today' : 'hours.thisMonth')}
            </Text>
            <View style={{ flex: 1 - nowAt }} />
          </View>
        )}
      </View>
    </View>
  );
}
