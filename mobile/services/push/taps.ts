import * as Notifications from 'expo-notifications';
import { usePreferences } from '@/stores/preferences';

const TAPS_REMEMBERED = 50;

/** The tap that launches the app can be reported twice, and Android reports it again each time it revives the app. */
function noteTap({ request, date }: Notifications.Notification): { isRepeat: boolean } {
  // The app's own notifications use an identifier again.
  const tap = `${request.identifier} ${date}`;
  const { followedTaps } = usePreferences.getState();
  const others = followedTaps.filter((other) => other !== tap);
  usePreferences.setState({ followedTaps: [...others, tap].slice(-TAPS_REMEMBERED) });
  return { isRepeat: followedTaps.includes(tap) };
}

/** Gives the target of each tap that has one, once. Returns the way to stop. */
export function onNotificationTap<Target>(
  targetOf: (data: unknown) => Target | null,
  listener: (target: Target) => void,
): () => void {
  function follow({ notification }: Notifications.NotificationResponse) {
    const target = targetOf(notification.request.content.data);
    if (!target) return;
    Notifications.clearLastNotificationResponse();
    if (!noteTap(notification).isRepeat) listener(target);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  const launchTap = Notifications.getLastNotificationResponse();
  if (launchTap) follow(launchTap);
  return () => subscription.remove();
}
