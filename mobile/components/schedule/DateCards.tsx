import type { DutyDay, Stay } from '@crewsched/core';
import { Fragment, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { usePresent } from '@/hooks/usePresent';
import { dateSentence, idleStay } from '@/lib/dateText';
import { stayLabel } from '@/lib/placeText';
import { isBlank, type DateView } from '@/lib/rosterViews';
import { useZoneMode } from '@/stores/preferences';
import { space } from '@/theme';
import { DateHeading } from './DateHeading';
import { DayEntry } from './DayEntry';
import { RestLine, restText } from './RestLine';
import { StayCard } from './StayCard';

const IS_WEB = Platform.OS === 'web';

const styles = StyleSheet.create({ entries: { gap: space.sm } });

const factsOfDuty = ({ facts }: DateView, day?: DutyDay) => (day && facts?.duties?.[day.id]) ?? {};

interface Props {
  view: DateView;
  now: number;
  /** A stay whose card is not after the duty that arrives, but at the top of the date where the list opens. */
  movedStay?: Stay;
}

/**
 * All of one date: its duties or its free day, and the stays and rests between them.
 * Each time on it reads the zone for itself, so that another zone redraws no whole card.
 */
export function DateCards({ view, now, movedStay }: Props) {
  const { t } = useTranslation();
  // A spoken time names its own zone, so it stays true while a new zone is painted first.
  const spokenMode = useDeferredValue(useZoneMode());
  const { date, days, facts, context, pendingChange, updates, coverage } = view;
  const isToday = usePresent(({ today }) => today === date);
  const isOpening = usePresent(({ opening }) => opening === date);
  const blankText = isBlank(view, spokenMode) ? t(`blank.${coverage}`) : undefined;
  const sentence = dateSentence(t, view, { mode: spokenMode, now, isToday, blankText });
  const idle = idleStay(facts);
  const remark = idle ? stayLabel(t, idle, context) : blankText;
  const spokenHeading = IS_WEB ? undefined : sentence;
  const movedId = movedStay?.arrival.day.id;
  return (
    // On a phone a labelled container would hide its buttons, so there the date carries the sentence.
    <View
      testID={blankText && !pendingChange && !updates ? `blank-${date}` : `day-${date}`}
      role={IS_WEB ? 'article' : undefined}
      aria-label={IS_WEB ? sentence : undefined}
      style={styles.entries}
    >
      {isOpening && movedStay && <StayCard stay={movedStay} context={context} />}
      {(days.length ? days : [undefined]).map((day, turn) => {
        const { restAfter, stayAfter } = factsOfDuty(view, day);
        const restStandsOut = restAfter && (turn < days.length - 1 || restAfter.minutes < 0);
        return (
          <Fragment key={turn}>
            <DayEntry
              view={view}
              turn={turn}
              restAfter={restAfter && !restStandsOut ? restText(t, restAfter) : undefined}
            >
              <DateHeading
                view={view}
                day={day}
                isToday={isToday}
                remark={remark}
                spoken={turn === 0 ? spokenHeading : undefined}
              />
            </DayEntry>
            {restStandsOut && <RestLine rest={restAfter} />}
            {stayAfter && stayAfter.arrival.day.id !== movedId && <StayCard stay={stayAfter} context={context} />}
          </Fragment>
        );
      })}
    </View>
  );
}
