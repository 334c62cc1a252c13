import { isDate, monthOf } from '@crewsched/core';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useToday } from '@/stores/clock';
import { usePreferences } from '@/stores/preferences';

/** Where the schedule is: the date last jumped to, and the month in view since. */
export function useSchedulePlace() {
  const today = useToday();
  const view = usePreferences((preferences) => preferences.view);
  const { date: asked } = useLocalSearchParams<{ date?: string }>();
  const linked = typeof asked === 'string' && isDate(asked) ? asked : undefined;
  const [jump, setJump] = useState({ date: linked ?? today, count: 0 });
  const [month, setMonth] = useState(monthOf(jump.date));
  const [seen, setSeen] = useState({ linked, today, view });

  const showDate = useCallback((date: string) => {
    setJump(({ count }) => ({ date, count: count + 1 }));
    setMonth(monthOf(date));
  }, []);

  if (seen.linked !== linked || seen.today !== today || seen.view !== view) {
    setSeen({ linked, today, view });
    const isAtJump = month === monthOf(jump.date);
    if (linked && linked !== seen.linked) showDate(linked);
    // An app left open overnight, or whose clock was just corrected, moves on to the new today.
    else if (today !== seen.today && jump.date === seen.today && isAtJump) showDate(today);
    else if (view !== seen.view && !isAtJump) showDate(month === monthOf(today) ? today : `${month}-01`);
  }

  return { view, jump, month, setMonth, showDate };
}
