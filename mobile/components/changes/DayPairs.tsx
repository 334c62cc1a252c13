import { releaseOf, reportOf, type DayComparison, type DayField, type DutyDay, type ZoneMode } from '@crewsched/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CodeChip } from '@/components/schedule/CodeChip';
import { Text, layout } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { fullDate, timeOnDate } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useZoneMode } from '@/stores/preferences';
import { space } from '@/theme';
import { Cell, Pair, SIDES, Value, marks, type Side } from './cells';
import { JobPair } from './JobPair';

const styles = StyleSheet.create({ day: { gap: space.xs, paddingBottom: space.lg } });

const timeText =
  (key: 'duty.reportAt' | 'duty.releaseAt', momentOf: typeof reportOf) => (day: DutyDay, mode: ZoneMode) => {
    const moment = momentOf(day);
    return moment && t(key, { time: timeOnDate(moment, mode, day.date) });
  };

const FIELD_TEXT: Record<Exclude<DayField, 'dutyCode'>, (day: DutyDay, mode: ZoneMode) => string | null> = {
  reportUtc: timeText('duty.reportAt', reportOf),
  releaseUtc: timeText('duty.releaseAt', releaseOf),
  passportRequired: (day) => t(day.passportRequired ? 'duty.passport' : 'compare.noPassport'),
  mealProvided: (day) => t(day.mealProvided ? 'duty.meal' : 'compare.noMeal'),
  tripId: (day) => t('compare.trip', { value: day.tripId ?? t('compare.none') }),
};

interface FieldProps {
  day: DayComparison;
  field: keyof typeof FIELD_TEXT;
  side: Side;
}

function FieldText({ day, field, side }: FieldProps) {
  const mode = useZoneMode();
  const version = day[side];
  const text = version && FIELD_TEXT[field](version, mode);
  if (!text) return null;
  const differs = day.fields.includes(field);
  return (
    <Text kind={differs ? 'smallStrong' : 'small'} accessibilityLabel={`${t(`compare.${side}`)}: ${text}`}>
      <Value side={side} differs={differs}>
        {text}
      </Value>
    </Text>
  );
}

export const DayPairs = memo(function DayPairs({ day }: { day: DayComparison }) {
  useText();
  const mode = useZoneMode();
  const { date, fields, rows } = day;
  const toneOf = (...shown: DayField[]) => (shown.some((field) => fields.includes(field)) ? 'warning' : 'muted');
  const lastFields = (['releaseUtc', 'passportRequired', 'mealProvided', 'tripId'] as const).filter(
    (field) => fields.includes(field) || (field === 'releaseUtc' && day.after?.releaseUtc),
  );
  const hasLastCell = (version?: DutyDay) =>
    version &&
    (version.releaseUtc !== null ||
      version.jobs.length > 0 ||
      version.passportRequired ||
      version.mealProvided ||
      version.tripId !== null);
  return (
    <View testID={`compare-${date}`} style={styles.day}>
      <Text kind="subheading" role="heading" aria-level={2}>
        {fullDate(date)}
      </Text>
      <Pair>
        {SIDES.map((side) => {
          const version = day[side];
          return version ? (
            <Cell key={side} tone={toneOf('dutyCode', 'reportUtc')}>
              <View style={layout.wrap}>
                <CodeChip
                  kind="DUTY"
                  code={version.dutyCode}
                  textStyle={fields.includes('dutyCode') ? marks[side] : undefined}
                />
                <FieldText day={day} field="reportUtc" side={side} />
              </View>
            </Cell>
          ) : (
            <Cell key={side}>
              <Text kind="small" tone="muted">
                {t('blank.ready')}
              </Text>
            </Cell>
          );
        })}
      </Pair>
      {rows.map((row, index) => (
        <JobPair key={index} row={row} date={date} mode={mode} />
      ))}
      {lastFields.length > 0 && (
        <Pair>
          {SIDES.map((side) =>
            hasLastCell(day[side]) ? (
              <Cell key={side} tone={toneOf(...lastFields)}>
                {lastFields.map((field) => (
                  <FieldText key={field} day={day} field={field} side={side} />
                ))}
              </Cell>
            ) : (
              <Cell key={side} />
            ),
          )}
        </Pair>
      )}
    </View>
  );
});
