import { releaseOf, reportOf, weekdayOf, type DutyDay, type ZoneMode } from '@crewsched/core';
import { router } from 'expo-router';
import { Platform, View } from 'react-native';
import { Banner, Card, Icon, Tag, Text, layout } from '@/components/ui';
import { routes } from '@/constants/routes';
import { arrivalLabel, dateSentence, proposalLabel, tripLabel } from '@/lib/dateText';
import { dayLabel, joinFacts, timeOnDate } from '@/lib/format';
import { currentLanguage, t } from '@/lib/i18n';
import { isBlank, type DateView } from '@/stores/rosterViews';
import { space, themedSheet } from '@/theme';
import { CodeChip } from './CodeChip';
import { JobLine } from './JobLine';

const useSheet = themedSheet((palette) => ({
  card: { paddingVertical: space.xs, paddingHorizontal: space.md, gap: 0 },
  blank: { backgroundColor: palette.page, boxShadow: 'none', borderStyle: 'dashed' },
  today: { borderColor: palette.accent.ink, borderStyle: 'solid' },
  line: { paddingBottom: space.xs },
  pending: { paddingBottom: space.sm, paddingTop: space.xs },
}));

const FLAGS = [
  ['passportRequired', 'passport'],
  ['mealProvided', 'meal'],
  ['hasMemo', 'memo'],
] as const;

const IS_WEB = Platform.OS === 'web';

function ReportAndRelease({ day, mode }: { day: DutyDay; mode: ZoneMode }) {
  const sheet = useSheet();
  const [report, release] = [reportOf(day), releaseOf(day)];
  if (!report && !release) return null;
  return (
    <View style={[layout.wrap, layout.spread, sheet.line]}>
      {report && <Text kind="strong">{t('duty.reportAt', { time: timeOnDate(report, mode, day.date) })}</Text>}
      {release && (
        <Text kind="small" tone="muted">
          {t('duty.releaseAt', { time: timeOnDate(release, mode, day.date) })}
        </Text>
      )}
    </View>
  );
}

interface Props {
  date: string;
  view: DateView;
  mode: ZoneMode;
  isToday: boolean;
}

export function DayCard({ date, view, mode, isToday }: Props) {
  const sheet = useSheet();
  const { day, facts, proposal, holiday, coverage } = view;
  const blankText = isBlank(view) ? t(`blank.${coverage}`) : undefined;
  const sentence = dateSentence(date, view, mode, isToday, blankText);
  const arrival = arrivalLabel(facts, mode, date);
  const notes = joinFacts([isToday && t('schedule.today'), tripLabel(facts), holiday?.[currentLanguage()], blankText]);
  return (
    // On a phone a labelled container would hide its buttons, so there the date carries the sentence.
    <Card
      testID={blankText && !proposal ? `blank-${date}` : `day-${date}`}
      role={IS_WEB ? 'article' : undefined}
      aria-label={IS_WEB ? sentence : undefined}
      style={[sheet.card, blankText !== undefined && sheet.blank, isToday && sheet.today]}
    >
      <View style={layout.row}>
        <View style={[layout.wrap, layout.tall, layout.fill]}>
          <Text
            kind="subheading"
            role="heading"
            aria-level={2}
            aria-label={IS_WEB ? undefined : sentence}
            tone={holiday || weekdayOf(date) === 0 ? 'danger' : undefined}
          >
            {dayLabel(date)}
          </Text>
          {day && <CodeChip kind="DUTY" code={day.dutyCode} />}
          {facts?.stayAt ? <Tag icon="rest" label={t('duty.stayAt', { airport: facts.stayAt })} /> : null}
          {notes ? (
            <Text kind="small" tone={isToday ? 'accent' : 'muted'}>
              {notes}
            </Text>
          ) : null}
        </View>
        {FLAGS.map(([field, name]) => day?.[field] && <Icon key={name} name={name} label={t(`duty.${name}`)} />)}
      </View>
      {arrival ? (
        <Text kind="small" tone="muted" style={sheet.line}>
          {arrival}
        </Text>
      ) : null}
      {day && <ReportAndRelease day={day} mode={mode} />}
      {day?.jobs.map((job, index) => (
        <JobLine key={index} job={job} date={date} mode={mode} />
      ))}
      {proposal && (
        <View style={sheet.pending}>
          <Banner
            tone="warning"
            icon="change"
            text={proposalLabel(view, mode) ?? ''}
            onPress={() => router.push(routes.change(proposal.changeId))}
          />
        </View>
      )}
    </Card>
  );
}
