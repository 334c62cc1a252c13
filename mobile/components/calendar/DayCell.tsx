import { weekdayOf, type ZoneMode } from '@crewsched/core';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useDate } from '@/hooks/useDate';
import { dateSentence } from '@/lib/dateText';
import { isBlank, type DateView } from '@/lib/rosterViews';
import { asSentences } from '@/lib/speech';
import { emsOf } from '@/lib/textWidth';
import { CELL_TEXT_SCALE, corner, size, space, themedStyles, useTints } from '@/theme';
import { describeCell } from './cellLines';

const useStyles = themedStyles((palette) => ({
  cell: { flex: 1, paddingBottom: space.hair },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', height: space.xl },
  number: {
    minWidth: size.iconLarge,
    borderRadius: corner.pill,
    overflow: 'hidden',
    textAlign: 'center',
  },
  holiday: { textDecorationLine: 'underline' },
  block: {
    flexGrow: 1,
    minHeight: space.huge,
    marginHorizontal: space.hair,
    paddingVertical: space.hair,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.cell,
  },
  joinsLeft: { marginLeft: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  joinsRight: { marginRight: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  pending: {
    position: 'absolute',
    inset: -space.hair,
    borderWidth: space.hair,
    borderStyle: 'dashed',
    borderRadius: corner.cell + space.hair,
    borderColor: palette.warning.ink,
  },
  lines: { textAlign: 'center', maxWidth: '100%' },
  lit: { color: palette.fill.tint },
  dash: { width: space.sm, height: 1, backgroundColor: palette.muted.ink },
}));

function Mark({ view: { pendingChange, updates, days } }: { view: DateView }) {
  if (pendingChange) return <Icon name="change" tone="warning" size={size.iconSmall} />;
  if (days.some(({ jobs }) => jobs.some(({ status }) => status?.cancelled || status?.divertedTo)))
    return <Icon name="warning" tone="danger" size={size.iconSmall} />;
  return updates && <Icon name="info" tone="info" size={size.iconSmall} />;
}

interface Props {
  date: string;
  mode: ZoneMode;
  isToday: boolean;
  /** The cell's width, in ems of its usual type. */
  roomEms: number;
  onPress(date: string): void;
}

export const DayCell = memo(function DayCell({ date, mode, isToday, roomEms, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tints = useTints();
  const { view, now } = useDate(date);
  // A turned month is painted first, and its cells' spoken sentences follow straight after.
  const isPainted = useDeferredValue(date) === date;
  const { facts, pendingChange, holiday, coverage } = view;
  const { lines, tone } = describeCell(t, view, mode);
  const dayOfMonth = Number(date.slice(8));
  const blankText = isBlank(view, mode) ? t(`blank.${coverage}`) : undefined;
  const sentence = isPainted && dateSentence(t, view, { mode, now, isToday, blankText });
  const isUnpublished = lines.length === 0 && coverage === 'unpublished';
  return (
    <Touchable
      testID={`cell-${date}`}
      // What is drawn comes first, so that a month is quick to hear and a cell can be named to voice control.
      aria-label={asSentences(t, [[dayOfMonth, ...lines.map(({ text }) => text)].join(' '), sentence])}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <View style={styles.head}>
        <Text
          kind="tag"
          maxScale={CELL_TEXT_SCALE}
          tone={isToday ? 'fill' : holiday || weekdayOf(date) === 0 ? 'danger' : isUnpublished ? 'muted' : undefined}
          style={[styles.number, isToday && tints.fill, holiday && styles.holiday]}
        >
          {dayOfMonth}
        </Text>
        <Mark view={view} />
      </View>
      <View
        style={[
          styles.block,
          !isUnpublished && tints[coverage === 'loading' ? 'muted' : tone],
          facts?.trip && !facts.trip.isFirst && styles.joinsLeft,
          facts?.trip && !facts.trip.isLast && styles.joinsRight,
        ]}
      >
        {lines.length > 0 ? (
          <Text kind="tiny" tone={tone} maxScale={CELL_TEXT_SCALE} style={styles.lines}>
            {lines.map(({ text, isTime }, index) => {
              const line = index > 0 ? `\n${text}` : text;
              const isLong = emsOf(text) > roomEms;
              const isLit = isTime && tone === 'flying';
              if (!isLong && !isLit) return line;
              return (
                <Text
                  key={index}
                  kind={isLong ? 'micro' : 'inherit'}
                  tone={tone}
                  maxScale={isLong ? 1 : CELL_TEXT_SCALE}
                  style={isLit && styles.lit}
                >
                  {line}
                </Text>
              );
            })}
          </Text>
        ) : (
          coverage === 'ready' && <View testID="no-duty" style={styles.dash} />
        )}
        {pendingChange && <View style={styles.pending} />}
      </View>
    </Touchable>
  );
});
