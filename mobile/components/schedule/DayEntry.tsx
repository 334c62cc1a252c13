import { readClock, stepsOf, type DutyDay, type RosterContext } from '@crewsched/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, layout } from '@/components/ui';
import { usePresent } from '@/hooks/usePresent';
import { spillLabels } from '@/lib/dateText';
import { cardTime, dayLabel, namedFrom } from '@/lib/format';
import { cityName } from '@/lib/placeText';
import type { DateView } from '@/lib/rosterViews';
import { useZoneMode } from '@/stores/preferences';
import { corner, space, themedStyles } from '@/theme';
import { DateMarkers } from './DateMarkers';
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
function LocalStart({ day, context }: { day: DutyDay; context: RosterContext }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLocal = useZoneMode() === 'LCL';
  const today = usePresent((present) => present.today);
  const [ready] = isLocal ? stepsOf(day) : [];
  const date = ready && readClock(ready, 'LCL').date;
  if (!ready || !date || date === day.date) return null;
  const city = cityName(t, ready.airport ?? context.baseOn(day.date), context);
  return (
    <Text kind="smallStrong" tone="accent" style={styles.lead}>
      {t('duty.startsOn', { day: namedFrom(t, today, date, dayLabel), city })}
    </Text>
  );
}

/** How another date's duty ends on this one, or begins on it. */
function Spill({ view: { facts, date }, part }: { view: DateView; part: 'ending' | 'beginning' }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = spillLabels(t, facts, useZoneMode(), date, (_, step, mode) => cardTime(step, mode, date))[part];
  return text ? (
    <Text
      kind={part === 'ending' ? 'small' : 'strong'}
      tone={part === 'ending' ? 'muted' : 'plain'}
      style={styles.line}
    >
      {text}
    </Text>
  ) : null;
}

interface Props {
  view: DateView;
  /** Which of the date's duties. A date with none has one entry too. */
  turn: number;
  restAfter?: string;
  /** Its heading. */
  children: ReactNode;
}

/** A card for a duty, and a slim row for anything else. What concerns the whole date goes on its first or last entry. */
export function DayEntry({ view, turn, restAfter, children }: Props) {
  const styles = useStyles();
  const { days, facts = {}, context, pendingChange, updates } = view;
  const day = days[turn];
  const duty = day && facts.duties?.[day.id];
  const isLast = turn >= days.length - 1;
  const isCurrent = usePresent((present) => day !== undefined && present.duty?.day.id === day.id);
  return (
    <View style={[duty ? styles.card : styles.slim, isCurrent && styles.current]}>
      {children}
      {/* Above the times that it would alter, since a card can be taller than the screen. */}
      {turn === 0 && pendingChange && <DateMarkers view={view} />}
      {turn === 0 && facts.carriedOver && <Spill view={view} part="ending" />}
      {day && duty && <LocalStart day={day} context={context} />}
      {day && <DutySteps day={day} context={context} afterwards={restAfter} />}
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
      {isLast && (facts.beginsEarly ?? facts.beginsLocally) && <Spill view={view} part="beginning" />}
      {isLast && !pendingChange && updates && <DateMarkers view={view} />}
    </View>
  );
}
