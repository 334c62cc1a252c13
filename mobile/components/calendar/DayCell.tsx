import { asDuty, clockText, dutyGroup, jobEnd, readClock, weekdayOf, type ZoneMode } from '@crewsched/core';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useDate } from '@/hooks/useDate';
import { useText } from '@/hooks/useText';
import { carriedJob, dateSentence } from '@/lib/dateText';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { asSentences } from '@/lib/speech';
import { isBlank, type DateView } from '@/stores/rosterViews';
import { corner, groupTones, size, space, themedSheet, usePalette } from '@/theme';

/** Seven columns leave no room to grow. The day's card has the same facts at full size. */
const MAX_SCALE = 1.15;

const useSheet = themedSheet((palette) => ({
  cell: { flex: 1, paddingBottom: space.xs },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', height: space.xl },
  number: {
    minWidth: size.icon,
    paddingHorizontal: space.hair,
    borderRadius: corner.pill,
    overflow: 'hidden',
    textAlign: 'center',
  },
  today: { backgroundColor: palette.accent.ink },
  holiday: { textDecorationLine: 'underline' },
  block: {
    flexGrow: 1,
    minHeight: space.xxl + space.xs,
    marginHorizontal: space.hair,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.button,
  },
  joinsLeft: { marginLeft: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  joinsRight: { marginRight: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  pending: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.warning.ink },
  line: { textAlign: 'center', maxWidth: '100%' },
}));

function linesOf(date: string, view: DateView, mode: ZoneMode): [string?, string?] {
  const { day, facts, context } = view;
  const duty = asDuty(day, context);
  const arrival = carriedJob(facts);
  if (day) return [day.dutyCode, duty && clockText(readClock(duty.start, mode, date))];
  if (facts?.stayAt) return [facts.stayAt, t('duty.stay')];
  if (arrival) return [`→${arrival.arrAirport}`, clockText(readClock(jobEnd(arrival), mode, date))];
  return [view.coverage === 'notDownloaded' ? '?' : undefined];
}

interface Props {
  date: string;
  mode: ZoneMode;
  isToday: boolean;
  onPress(date: string): void;
}

export const DayCell = memo(function DayCell({ date, mode, isToday, onPress }: Props) {
  useText();
  const sheet = useSheet();
  const palette = usePalette();
  const view = useDate(date);
  const { day, facts, proposal, holiday, context, coverage } = view;
  const source = day ?? facts?.carriedOver;
  const tone = groupTones[source ? dutyGroup(source, context) : facts?.stayAt ? 'FLIGHT' : 'OTHER'];
  const [code, time] = linesOf(date, view, mode);
  const dayOfMonth = Number(date.slice(8));
  const sentence = dateSentence(date, view, mode, isToday, isBlank(view) ? t(`blank.${coverage}`) : undefined);
  return (
    <Touchable
      testID={`cell-${date}`}
      // What is drawn comes first, so that a month is quick to hear and a cell can be named to voice control.
      aria-label={asSentences([joinFacts([String(dayOfMonth), code, time], ' '), sentence])}
      onPress={() => onPress(date)}
      style={sheet.cell}
    >
      <View style={sheet.head}>
        <Text
          kind="smallStrong"
          maxScale={MAX_SCALE}
          tone={isToday ? 'onAccent' : holiday || weekdayOf(date) === 0 ? 'danger' : undefined}
          style={[sheet.number, isToday && sheet.today, holiday && sheet.holiday]}
        >
          {dayOfMonth}
        </Text>
        {proposal && <Icon name="change" tone="warning" size={size.iconSmall} />}
      </View>
      <View
        style={[
          sheet.block,
          (code !== undefined || coverage === 'loading') && { backgroundColor: palette[tone].tint },
          facts?.trip && !facts.trip.isFirst && sheet.joinsLeft,
          facts?.trip && !facts.trip.isLast && sheet.joinsRight,
          proposal && sheet.pending,
        ]}
      >
        <Text kind="tiny" tone={tone} maxScale={MAX_SCALE} style={sheet.line}>
          {time ? `${code}\n${time}` : code}
        </Text>
      </View>
    </Touchable>
  );
});
