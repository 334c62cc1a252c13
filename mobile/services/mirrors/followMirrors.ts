// What the app keeps current outside itself: reminders, the phone's calendar and the count on its icon.
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { currentWording, usePreferences } from '@/stores/preferences';
import { localDataOf } from '../push/localNotifications';
import { onNotificationTap } from '../push/taps';
import type { Session } from '../session/session';
import { clearIconCount, followIconCount } from './iconCount';
import { phoneCalendar } from './phoneCalendar';
import { announceRemindersStopped, reminders } from './reminders';

/** Returns the way to stop. */
export function followMirrors(session: Session): () => void {
  const stops = [
    reminders.follow(session),
    phoneCalendar.follow(session),
    followIconCount(session),
    onNotificationTap((data) => localDataOf(data).route ?? null, router.navigate),
  ];
  return () => stops.forEach((stop) => stop());
}

export async function clearMirrors(): Promise<void> {
  const hadReminders = usePreferences.getState().filledMirrors.includes('reminders');
  // The server can end a session while nobody is looking.
  const isUnseen = AppState.currentState === 'background';
  await Promise.all([reminders.erase(), phoneCalendar.erase(), clearIconCount()]);
  if (hadReminders && isUnseen) await announceRemindersStopped(currentWording());
}
