import { weekdayOf, type DutyDay } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Tag, Text, layout } from '@/components/ui';
import { tripLabel } from '@/lib/dateText';
import { dayLabel, joinFacts } from '@/lib/format';
import { languageOf } from '@/lib/i18n';
import type { DateView } from '@/lib/rosterViews';
import { size, space } from '@/theme';
import { CodeChip } from './CodeChip';

const FLAGS = [
  ['passportRequired', 'passport'],
  ['mealProvided', 'meal'],
  ['hasMemo', 'memo'],
] as const;

const styles = StyleSheet.create({
  // The icons stay beside the date when the remarks take a second line.
  heading: { alignItems: 'flex-start' },
  // Wide enough for most dates, so that the codes stand in a column.
  date: { minWidth: size.control + space.sm, paddingVertical: space.xs },
});

interface Props {
  view: DateView;
  /** Absent on a date with nothing of its own. */
  day?: DutyDay;
  isToday: boolean;
  remark?: string;
  /** What a screen reader says for the date. */
  spoken?: string;
}

export function DateHeading({ view: { date, days, facts, holiday }, day, isToday, remark, spoken }: Props) {
  const { t } = useTranslation();
  const turn = day ? days.indexOf(day) : 0;
  const flags = FLAGS.filter(([field]) => day?.[field]);
  const remarks = joinFacts([
    remark,
    days.length > 1 && t('duty.ofDate', { ordinal: turn + 1, value: days.length }),
    tripLabel(t, ((day && facts?.duties?.[day.id]) ?? facts)?.trip),
    turn === 0 && holiday?.[languageOf(t)],
  ]);
  return (
    <View style={[layout.row, styles.heading]}>
      <View style={[layout.wrap, layout.tall, layout.fill]}>
        <Text
          kind="subheading"
          role="heading"
          aria-level={2}
          aria-label={spoken}
          tone={holiday || weekdayOf(date) === 0 ? 'danger' : undefined}
          style={styles.date}
        >
          {dayLabel(t, date)}
        </Text>
        {day && <CodeChip kind="DUTY" code={day.dutyCode} />}
        {isToday && turn === 0 && <Tag tone="fill" label={t('schedule.today')} />}
        {remarks ? (
          <Text kind="small" tone="muted">
            {remarks}
          </Text>
        ) : null}
      </View>
      {flags.length > 0 && (
        <View style={[layout.row, layout.tall]}>
          {flags.map(([, name]) => (
            <Icon key={name} name={name} label={t(`duty.${name}`)} />
          ))}
        </View>
      )}
    </View>
  );
}
