import { weekdayOf, type ZoneMode } from '@crewsched/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text, layout } from '@/components/ui';
import { idleStay, spillLabels, tripLabel } from '@/lib/dateText';
import { dayLabel, joinFacts } from '@/lib/format';
import { languageOf } from '@/lib/i18n';
import type { DateView } from '@/lib/rosterViews';
import { space, themedStyles } from '@/theme';
import { CardRemark, StayRemark } from './CardRemark';
import { CodeChip } from './CodeChip';
import { DateMarkers } from './DateMarkers';
import { DutyLines } from './DutyLines';

const useStyles = themedStyles((palette) => ({
  card: { paddingVertical: space.xs, paddingHorizontal: space.md, gap: 0 },
  blank: { backgroundColor: palette.page, boxShadow: 'none', borderStyle: 'dashed' },
  today: { borderColor: palette.accent.ink, borderStyle: 'solid' },
  line: { paddingBottom: space.xs },
}));

const FLAGS = [
  ['passportRequired', 'passport'],
  ['mealProvided', 'meal'],
  ['hasMemo', 'memo'],
] as const;

interface Props {
  view: DateView;
  /** Which of the date's duties. A blank date has one card too. */
  index: number;
  mode: ZoneMode;
  now: number;
  isToday: boolean;
  blankText?: string;
  /** What a screen reader says for the heading. */
  headingLabel?: string;
}

/** What concerns the whole date goes at the top of its first card, or the foot of its last. */
export function DayCard({ view, index, mode, now, isToday, blankText, headingLabel }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { date, days, facts, holiday, context, pendingChange, updates } = view;
  const day = days[index];
  const own = day && facts?.duties?.[day.id];
  const isFirst = index === 0;
  const isLast = index >= days.length - 1;
  const stay = own?.stayAfter ?? idleStay(facts);
  const lodging = day?.stay ?? stay?.arrival.day.stay ?? null;
  const { ending, beginning } = spillLabels(t, facts, mode, date);
  const notes = joinFacts([
    isToday && t('schedule.today'),
    days.length > 1 && t('duty.ofDate', { ordinal: index + 1, value: days.length }),
    tripLabel(t, (own ?? facts)?.trip),
    isFirst && holiday?.[languageOf(t)],
    blankText,
  ]);
  return (
    <Card style={[styles.card, blankText !== undefined && styles.blank, isToday && styles.today]}>
      <View style={layout.row}>
        <View style={[layout.wrap, layout.tall, layout.fill]}>
          <Text
            kind="subheading"
            role="heading"
            aria-level={2}
            aria-label={headingLabel}
            tone={holiday || weekdayOf(date) === 0 ? 'danger' : undefined}
          >
            {dayLabel(t, date)}
          </Text>
          {day && <CodeChip kind="DUTY" code={day.dutyCode} />}
          {notes ? (
            <Text kind="small" tone={isToday ? 'accent' : 'muted'}>
              {notes}
            </Text>
          ) : null}
        </View>
        {FLAGS.map(([field, name]) => day?.[field] && <Icon key={name} name={name} label={t(`duty.${name}`)} />)}
      </View>
      {isFirst && ending ? (
        <Text kind="small" tone="muted" style={styles.line}>
          {ending}
        </Text>
      ) : null}
      {day && <DutyLines day={day} mode={mode} />}
      {(stay || lodging) && <StayRemark stay={stay} lodging={lodging} context={context} />}
      {day?.note ? (
        <CardRemark icon="info">
          <Text selectable kind="small">
            {day.note}
          </Text>
        </CardRemark>
      ) : null}
      {isLast && beginning ? (
        <Text kind="strong" style={styles.line}>
          {beginning}
        </Text>
      ) : null}
      {isLast && (pendingChange || updates) && <DateMarkers view={view} mode={mode} now={now} />}
    </Card>
  );
}
