// The drawing of a day at a glance. Shape says what a job is, and colour how it differs, as the rows below say in words.
import {
  shiftMarker,
  type GlanceAxis,
  type GlanceBar,
  type GlanceBlock,
  type Interval,
  type Side,
  type ZoneMode,
} from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { Text, layout } from '@/components/ui';
import { corner, size, space, textScale, themedStyles, typeScale, usePalette } from '@/theme';
import { VERDICT_TONES } from './cells';

/** The rows below give every fact at full size. */
const MAX_SCALE = 1.15;
const SCALE = Math.min(textScale, MAX_SCALE);

const BAR_HEIGHT = typeScale.code.lineHeight * SCALE;
const LETTER_WIDTH = typeScale.code.fontSize * 0.6 * SCALE;
/** Room for "BEFORE". */
const NAME_WIDTH = space.huge * SCALE + space.xs;

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { width: NAME_WIDTH },
  track: { flex: 1, minHeight: BAR_HEIGHT, justifyContent: 'center' },
  rail: { borderTopWidth: 1, borderColor: palette.line },
  idle: { borderRadius: corner.cell, borderWidth: 1, borderColor: palette.line, borderStyle: 'dashed' },
  span: { position: 'absolute', top: 0, bottom: 0, minWidth: space.xs, alignItems: 'center', justifyContent: 'center' },
  duty: { borderRadius: corner.pill, backgroundColor: palette.muted.tint },
  leg: { borderRadius: corner.pill },
  deadhead: { borderRadius: corner.pill, borderWidth: 1 },
  standby: { borderRadius: space.xs, borderWidth: 1, borderStyle: 'dashed' },
  ground: { borderRadius: space.xs },
  ticks: { flex: 1, flexDirection: 'row' },
  firstTick: { flex: 1 },
  tick: { flex: 2, alignItems: 'center' },
  lastTick: { flex: 1, alignItems: 'flex-end' },
  tickText: { width: space.huge },
}));

const shareOf = (ms: number, axis: Interval) => ms / (axis.untilMs - axis.fromMs);

const placeOn = (axis: Interval, { fromMs, untilMs }: Interval) =>
  ({
    left: `${100 * shareOf(fromMs - axis.fromMs, axis)}%`,
    width: `${100 * shareOf(untilMs - fromMs, axis)}%`,
  }) as const;

function Block({ block, axis, trackWidth }: { block: GlanceBlock; axis: Interval; trackWidth: number }) {
  const styles = useStyles();
  const { job, work, verdict, fromMs, untilMs } = block;
  const { ink, tint } = usePalette()[VERDICT_TONES[verdict]];
  const isHollow = work === 'deadhead' || work === 'standby';
  const name = work === 'leg' || work === 'deadhead' ? job.arrAirport : job.jobCode;
  const hasRoom = shareOf(untilMs - fromMs, axis) * trackWidth >= name.length * LETTER_WIDTH + space.sm;
  return (
    <View
      testID={`block-${work}`}
      style={[
        styles.span,
        styles[work],
        placeOn(axis, block),
        { backgroundColor: isHollow ? tint : ink, borderColor: ink },
      ]}
    >
      {hasRoom && (
        <Text kind="code" maxScale={MAX_SCALE} style={{ color: isHollow ? ink : tint, flexShrink: 0 }}>
          {name}
        </Text>
      )}
    </View>
  );
}

interface BarProps {
  side: Side;
  bar: GlanceBar;
  axis?: GlanceAxis;
  /** Written along a bar that has nothing on it. */
  idleLabel?: string;
}

export function Bar({ side, bar: { duties, blocks }, axis, idleLabel }: BarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const trackWidth = Math.min(useWindowDimensions().width, size.column) - 4 * space.lg - NAME_WIDTH;
  return (
    <View style={styles.row}>
      <Text kind="label" tone="muted" maxScale={MAX_SCALE} style={styles.name}>
        {t(`compare.${side}`)}
      </Text>
      {axis && duties.length > 0 ? (
        <View testID={`bar-${side}`} style={styles.track}>
          <View style={styles.rail} />
          {duties.map((duty, index) => (
            <View key={index} style={[styles.span, styles.duty, placeOn(axis, duty)]} />
          ))}
          {blocks.map((block, index) => (
            <Block key={index} block={block} axis={axis} trackWidth={trackWidth} />
          ))}
        </View>
      ) : (
        <View testID={`bar-${side}`} style={[styles.track, styles.idle]}>
          <Text kind="tiny" tone="muted" maxScale={MAX_SCALE} style={layout.centered}>
            {idleLabel}
          </Text>
        </View>
      )}
    </View>
  );
}

const TICK_ALIGNMENTS = { firstTick: 'left', tick: 'center', lastTick: 'right' } as const;

export function Axis({ axis: { ticks, clock }, mode }: { axis: GlanceAxis; mode: ZoneMode }) {
  const styles = useStyles();
  return (
    <View testID="axis" style={styles.row}>
      <Text kind="code" tone="muted" maxScale={MAX_SCALE} style={styles.name}>
        {(mode === 'LCL' && clock.airport) || mode}
      </Text>
      <View style={styles.ticks}>
        {ticks.map(({ time, dayShift }, index) => {
          const place = index === 0 ? 'firstTick' : index === ticks.length - 1 ? 'lastTick' : 'tick';
          return (
            <View key={index} style={styles[place]}>
              <Text
                kind="code"
                tone="muted"
                maxScale={MAX_SCALE}
                style={[styles.tickText, { textAlign: TICK_ALIGNMENTS[place] }]}
              >
                {time.slice(0, 2) + shiftMarker(dayShift)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}
