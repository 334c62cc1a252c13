import type { Stay, ZoneMode } from '@crewsched/core';
import { Fragment, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { usePresent } from '@/hooks/usePresent';
import { dateSentence, idleStay, spillLabels } from '@/lib/dateText';
import { cardTime } from '@/lib/format';
import { stayLabel } from '@/lib/placeText';
import { isBlank, type DateView } from '@/lib/rosterViews';
import { space } from '@/theme';
import { DateHeading } from './DateHeading';
import { DateMarkers } from './DateMarkers';
import { DayEntry } from './DayEntry';
import { RestLine, restText } from './RestLine';
import { StayCard } from './StayCard';

const IS_WEB = Platform.OS === 'web';

const styles = StyleSheet.create({ entries: { gap: space.sm }, line: { paddingBottom: space.sm } });

interface Props {
  view: DateView;
  mode: ZoneMode;
  now: number;
  /** A stay whose card is not after the duty that arrives, but at the top of the date where the list opens. */
  movedStay?: Stay;
}

/** All of one date: its duties or its free day, and the stays and rests between them. */
export function DateCards({ view, mode, now, movedStay }: Props) {
  const { t } = useTranslation();
  // A spoken time names its own zone, so it stays true while a new zone is painted first.
  const spokenMode = useDeferredValue(mode);
  const { date, days, facts, context, pendingChange, updates, coverage } = view;
  const isToday = usePresent(({ today }) => today === date);
  const isOpening = usePresent(({ opening }) => opening === date);
  const blankText = isBlank(view, mode) ? t(`blank.${coverage}`) : undefined;
  const sentence = dateSentence(t, view, { mode: spokenMode, now, isToday, blankText });
  const { ending, beginning } = spillLabels(t, facts, mode, date, (_, ...reading) => cardTime(...reading));
  const idle = idleStay(facts);
  return (
    // On a phone a labelled container would hide its buttons, so there the date carries the sentence.
    <View
      testID={blankText && !pendingChange && !updates ? `blank-${date}` : `day-${date}`}
      role={IS_WEB ? 'article' : undefined}
      aria-label={IS_WEB ? sentence : undefined}
      style={styles.entries}
    >
      {isOpening && movedStay && <StayCard stay={movedStay} context={context} />}
      {(days.length ? days : [undefined]).map((day, index) => {
        const isFirst = index === 0;
        const isLast = index >= days.length - 1;
        const { restAfter, stayAfter } = (day && facts?.duties?.[day.id]) ?? {};
        const restStandsOut = restAfter && (!isLast || restAfter.minutes < 0);
        const head = (
          <>
            <DateHeading
              view={view}
              day={day}
              isToday={isToday}
              remark={blankText ?? (idle && stayLabel(t, idle, context))}
              spoken={isFirst && !IS_WEB ? sentence : undefined}
            />
            {isFirst && ending ? (
              <Text kind="small" tone="muted" style={styles.line}>
                {ending}
              </Text>
            ) : null}
          </>
        );
        const foot = isLast && (
          <>
            {beginning ? (
              <Text kind="strong" style={styles.line}>
                {beginning}
              </Text>
            ) : null}
            {(pendingChange || updates) && <DateMarkers view={view} mode={mode} now={now} />}
          </>
        );
        return (
          <Fragment key={index}>
            <DayEntry
              view={view}
              day={day}
              mode={mode}
              restAfter={restAfter && !restStandsOut ? restText(t, restAfter) : undefined}
              head={head}
              foot={foot}
            />
            {restStandsOut && <RestLine rest={restAfter} />}
            {stayAfter && day?.id !== movedStay?.arrival.day.id && <StayCard stay={stayAfter} context={context} />}
          </Fragment>
        );
      })}
    </View>
  );
}
