import {
  asDuty,
  clockText,
  dutyGroup,
  readClock,
  travels,
  weekdayOf,
  type Duty,
  type Moment,
  type ZoneMode,
} from '@crewsched/core';
import type { TFunction } from 'i18next';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useDate } from '@/hooks/useDate';
import { carriedStep, dateSentence } from '@/lib/dateText';
import { joinFacts } from '@/lib/format';
import { isBlank, type DateView } from '@/lib/rosterViews';
import { asSentences } from '@/lib/speech';
import { corner, groupTones, size, space, themedStyles, useTints } from '@/theme';

/** Seven columns leave no room to grow. The day's card has the same facts at full size. */
const MAX_SCALE = 1.15;

const useStyles = themedStyles((palette) => ({
  cell: { flex: 1, paddingBottom: space.xs },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', height: space.xl },
  number: {
    minWidth: size.icon,
    paddingHorizontal: space.hair,
    borderRadius: corner.pill,
    overflow: 'hidden',
    textAlign: 'center',
  },
  today: { backgroundColor: palette.fill.tint },
  holiday: { textDecorationLine: 'underline' },
  block: {
    flexGrow: 1,
    minHeight: space.xxl + space.xs,
    marginHorizontal: space.hair,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.cell,
  },
  joinsLeft: { marginLeft: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  joinsRight: { marginRight: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  pending: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.warning.ink },
  line: { textAlign: 'center', maxWidth: '100%' },
}));

function linesOf(t: TFunction, { date, days, facts, coverage }: DateView, duties: Duty[], mode: ZoneMode) {
  const time = (moment: Moment) => clockText(readClock(moment, mode, date));
  const [first] = duties;
  if (first) return [first.day.dutyCode, time(first.ready), duties.length > 1 && `×${duties.length}`];

  const early = facts?.beginsEarly && `${time(facts.beginsEarly.ready)}→`;
  const carried = carriedStep(facts, date);
  if (days[0]) return [days[0].dutyCode, facts?.stay?.airport, carried && `→${time(carried)}`, early];
  if (facts?.stay) return [facts.stay.airport, t('duty.stay'), early];
  if (carried?.job && travels(carried.job)) return [`→${carried.airport}`, time(carried), early];
  return [carried && `→${time(carried)}`, early, coverage === 'notDownloaded' && '?'];
}

interface Props {
  date: string;
  mode: ZoneMode;
  isToday: boolean;
  onPress(date: string): void;
}

export const DayCell = memo(function DayCell({ date, mode, isToday, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tints = useTints();
  const { view, now } = useDate(date);
  // A turned month is painted first, and its cells' spoken sentences follow straight after.
  const isPainted = useDeferredValue(date) === date;
  const { days, facts, pendingChange, updates, holiday, context, coverage } = view;
  const duties = days.flatMap((day) => asDuty(day, context) ?? []);
  const source = duties[0]?.day ?? days[0] ?? (facts?.carriedOver ?? facts?.beginsEarly)?.day;
  const tone = groupTones[source ? dutyGroup(source, context) : facts?.stay ? 'FLIGHT' : 'OTHER'];
  const lines = linesOf(t, view, duties, mode).filter((line) => typeof line === 'string');
  const dayOfMonth = Number(date.slice(8));
  const blankText = isBlank(view) ? t(`blank.${coverage}`) : undefined;
  const sentence = isPainted && dateSentence(t, view, { mode, now, isToday, blankText });
  return (
    <Touchable
      testID={`cell-${date}`}
      // What is drawn comes first, so that a month is quick to hear and a cell can be named to voice control.
      aria-label={asSentences(t, [joinFacts([String(dayOfMonth), ...lines], ' '), sentence])}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <View style={styles.head}>
        <Text
          kind="smallStrong"
          maxScale={MAX_SCALE}
          tone={isToday ? 'fill' : holiday || weekdayOf(date) === 0 ? 'danger' : undefined}
          style={[styles.number, isToday && styles.today, holiday && styles.holiday]}
        >
          {dayOfMonth}
        </Text>
        {pendingChange ? (
          <Icon name="change" tone="warning" size={size.iconSmall} />
        ) : (
          updates && <Icon name="info" tone="info" size={size.iconSmall} />
        )}
      </View>
      <View
        style={[
          styles.block,
          (lines.length > 0 || coverage === 'loading') && tints[tone],
          facts?.trip && !facts.trip.isFirst && styles.joinsLeft,
          facts?.trip && !facts.trip.isLast && styles.joinsRight,
          pendingChange && styles.pending,
        ]}
      >
        <Text kind="tiny" tone={tone} maxScale={MAX_SCALE} style={styles.line}>
          {lines.join('\n')}
        </Text>
      </View>
    </Touchable>
  );
});
