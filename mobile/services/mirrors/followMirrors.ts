// What the app keeps current outside itself: reminders, the phone's calendar and the count on its icon.
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/stores/toast';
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

/** The server can end a session, even while nobody is looking. So the person is told what that has done. */
export async function clearMirrors(): Promise<void> {
  const hadReminders = reminders.isFilled();
  const isUnseen = AppState.currentState === 'background';
  await Promise.all([reminders.erase(), phoneCalendar.erase(), clearIconCount()]);
  if (phoneCalendar.isFilled()) showToast(i18n.t('phoneCalendar.leftBehind'));
  else if (hadReminders) showToast(i18n.t('reminders.stopped'));
  if (hadReminders && isUnseen) await announceRemindersStopped(i18n.t);
}
