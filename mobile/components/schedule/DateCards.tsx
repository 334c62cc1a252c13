import type { ZoneMode } from '@crewsched/core';
import { Fragment, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { dateSentence } from '@/lib/dateText';
import { isBlank, type DateView } from '@/lib/rosterViews';
import { space } from '@/theme';
import { DayCard } from './DayCard';
import { RestLine } from './RestLine';

const IS_WEB = Platform.OS === 'web';

const styles = StyleSheet.create({ cards: { gap: space.sm } });

interface Props {
  view: DateView;
  mode: ZoneMode;
  now: number;
  isToday: boolean;
}

/** A card for each of a date's duties, with the rest before it. */
export function DateCards({ view, mode, now, isToday }: Props) {
  const { t } = useTranslation();
  // A spoken time names its own zone, so it stays true while a new zone is painted first.
  const spokenMode = useDeferredValue(mode);
  const { date, days, facts, pendingChange, updates, coverage } = view;
  const blankText = isBlank(view) ? t(`blank.${coverage}`) : undefined;
  const sentence = dateSentence(t, view, { mode: spokenMode, now, isToday, blankText });
  const occasion = { mode, now, isToday, blankText };
  const [firstRest, ...laterRests] = days.map(({ id }) => facts?.duties?.[id]?.restBefore);
  return (
    <>
      <RestLine rest={firstRest} />
      {/* On a phone a labelled container would hide its buttons, so there the date carries the sentence. */}
      <View
        testID={blankText && !pendingChange && !updates ? `blank-${date}` : `day-${date}`}
        role={IS_WEB ? 'article' : undefined}
        aria-label={IS_WEB ? sentence : undefined}
        style={styles.cards}
      >
        <DayCard view={view} index={0} headingLabel={IS_WEB ? undefined : sentence} {...occasion} />
        {laterRests.map((rest, earlier) => (
          <Fragment key={earlier}>
            <RestLine rest={rest} />
            <DayCard view={view} index={earlier + 1} {...occasion} />
          </Fragment>
        ))}
      </View>
    </>
  );
}
