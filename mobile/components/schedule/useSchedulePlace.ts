import { isDate, monthOf } from '@crewsched/core';
import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';
import { usePresent } from '@/hooks/usePresent';
import { usePreferences, useZoneMode } from '@/stores/preferences';

/** The date that a link asks for. It is forgotten on leaving the screen, so that the same link moves the schedule again. */
function useLinkedDate() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const navigation = useNavigation<{ setParams(params: { date?: string }): void }>();
  useFocusEffect(useCallback(() => () => navigation.setParams({ date: undefined }), [navigation]));
  return typeof date === 'string' && isDate(date) ? date : undefined;
}

/** Where the schedule is: the date last jumped to, and the month in view since. */
export function useSchedulePlace() {
  const opening = usePresent((present) => present.opening);
  const view = usePreferences((preferences) => preferences.view);
  const mode = useZoneMode();
  const linked = useLinkedDate();
  const [jump, setJump] = useState({ date: linked ?? opening, count: 0, isAtToday: !linked });
  const [month, setMonth] = useState(monthOf(jump.date));
  const [seen, setSeen] = useState({ linked, opening, view, mode });

  function showDate(date: string) {
    setJump(({ count }) => ({ date, count: count + 1, isAtToday: date === opening }));
    setMonth(monthOf(date));
  }

  if (seen.linked !== linked || seen.opening !== opening || seen.view !== view || seen.mode !== mode) {
    setSeen({ linked, opening, view, mode });
    const isAtJump = month === monthOf(jump.date);
    if (linked && linked !== seen.linked) showDate(linked);
    // An app left open overnight, or whose clock was just corrected, moves on to the new today.
    else if (opening !== seen.opening && mode === seen.mode && jump.isAtToday && isAtJump) showDate(opening);
    else if (view !== seen.view && (!isAtJump || jump.isAtToday))
      showDate(month === monthOf(opening) ? opening : `${month}-01`);
  }

  return { view, jump, month, setMonth, showDate };
}
