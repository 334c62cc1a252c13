import { readClock, stepsOf, type DutyDay, type ZoneMode } from '@crewsched/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, layout } from '@/components/ui';
import { usePresent } from '@/hooks/usePresent';
import { dayLabel, namedFrom } from '@/lib/format';
import { cityName } from '@/lib/placeText';
import type { DateView } from '@/lib/rosterViews';
import { corner, space, themedStyles } from '@/theme';
import { DutySteps } from './DutySteps';
import { Hotel } from './Hotel';

const useStyles = themedStyles((palette) => ({
  slim: { paddingHorizontal: space.lg },
  card: {
    paddingHorizontal: space.lg - space.hair,
    paddingVertical: space.hair,
    borderRadius: corner.card,
    borderWidth: space.hair,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  current: { borderColor: palette.text },
  line: { paddingBottom: space.sm },
  lead: { paddingBottom: space.xs },
}));

/** A card stays under its date in Japan, so where the local date is another, it says which in words. */
function LocalStart({ day, view: { context } }: Required<Pick<Props, 'day' | 'view'>>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = usePresent((present) => present.today);
  const [ready] = stepsOf(day);
  const date = ready && readClock(ready, 'LCL').date;
  if (!ready || !date || date === day.date) return null;
  const city = cityName(t, ready.airport ?? context.baseOn(day.date), context);
  return (
    <Text kind="smallStrong" tone="accent" style={styles.lead}>
      {t('duty.startsOn', { day: namedFrom(t, today, date, dayLabel), city })}
    </Text>
  );
}

interface Props {
  view: DateView;
  /** Absent on a date with nothing of its own. */
  day?: DutyDay;
  mode: ZoneMode;
  restAfter?: string;
  head: ReactNode;
  foot: ReactNode;
}

/** A card for a duty, and a slim row for anything else. */
export function DayEntry({ view, day, mode, restAfter, head, foot }: Props) {
  const styles = useStyles();
  const duty = day && view.facts?.duties?.[day.id];
  const isCurrent = usePresent((present) => day !== undefined && present.duty?.day.id === day.id);
  return (
    <View style={[duty ? styles.card : styles.slim, isCurrent && styles.current]}>
      {head}
      {day && duty && mode === 'LCL' && <LocalStart day={day} view={view} />}
      {day && <DutySteps day={day} mode={mode} context={view.context} afterwards={restAfter} />}
      {/* The office can book a hotel at the base too, or another one for a day off. */}
      {day?.stay && !duty?.stayAfter && (
        <View style={styles.line}>
          <Hotel lodging={day.stay} />
        </View>
      )}
      {day?.note ? (
        <View style={[layout.row, styles.line]}>
          <Icon name="info" />
          <Text selectable kind="small">
            {day.note}
          </Text>
        </View>
      ) : null}
      {foot}
    </View>
  );
}
