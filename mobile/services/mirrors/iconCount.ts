// The count of pending changes on the app's icon. While the app is closed, pushes set it.
import type { Alert, ScheduleChange } from '@crewsched/core';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { routes } from '@/constants/routes';
import { i18n } from '@/lib/i18n';
import { logError } from '@/lib/logError';
import { openChannel } from '../push/channels';
import { localDataOf, type LocalData } from '../push/localNotifications';
import { alertFromPayload } from '../push/payload';
import { SYNC_KEY, documentKey } from '../queries/roster';
import type { Session } from '../session/session';
import { onRosterNews } from './heldRoster';

const CHANNEL_ID = 'pending';

/** The server tags a change's push with this, so that push and the app's own notification take each other's place. */
const COUNT_TAG: Alert['type'] = 'schedule_change';

const pendingCount = (changes: ScheduleChange[]) => changes.filter(({ status }) => status === 'PENDING').length;

/**
 * An Android launcher counts notifications, so one silent notification carries the number. `setBadgeCountAsync` is of
 * no use there: with 0 it removes all of the app's notifications, and leaves any number that it has set.
 */
async function showOnAndroid(changes: ScheduleChange[]) {
  const count = pendingCount(changes);
  const shown = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request);
  const hasPush = shown.some(({ identifier, content }) => identifier === COUNT_TAG && !localDataOf(content.data).route);
  // A push that nobody has seen yet must not give way to a silent notification.
  if (hasPush && AppState.currentState === 'background') return;
  for (const { identifier, content } of shown) {
    const changeId = alertFromPayload(content.data)?.targetId;
    const isAnswered = changes.some(({ id, status }) => id === changeId && status === 'APPROVED');
    if (identifier === COUNT_TAG ? count === 0 : isAnswered) await Notifications.dismissNotificationAsync(identifier);
  }
  const title = i18n.t('iconCount.waiting', { count });
  if (count === 0 || shown.some(({ content }) => content.title === title)) return;
  await openChannel(CHANNEL_ID, { name: i18n.t('iconCount.channel'), importance: Notifications.AndroidImportance.LOW });
  await Notifications.scheduleNotificationAsync({
    identifier: COUNT_TAG,
    content: { title, badge: count, autoDismiss: false, data: { route: routes.changes } satisfies LocalData },
    trigger: { channelId: CHANNEL_ID },
  });
}

let showing: Promise<unknown> = Promise.resolve();

function showCount(changes: ScheduleChange[]) {
  const show = () =>
    Platform.OS === 'android' ? showOnAndroid(changes) : Notifications.setBadgeCountAsync(pendingCount(changes));
  showing = showing.then<unknown>(show).catch(logError);
  return showing;
}

export const clearIconCount = () => showCount([]);

/** Only what the server has just said is shown: the phone's copy may be older than the last push. Returns the way to stop. */
export function followIconCount(session: Session): () => void {
  const { cache, alerts } = session;

  function show() {
    const changes = cache.getQueryData(documentKey('changes'));
    if (changes) void showCount(changes);
  }

  function showIfSynced() {
    const { status, fetchStatus } = cache.getQueryState(SYNC_KEY) ?? {};
    if (status === 'success' && fetchStatus === 'idle') show();
  }

  const stops = [
    onRosterNews(session, show),
    // The first sync can finish before this is listening, or before the person has allowed a count.
    alerts.subscribe(({ pushStatus }, before) => pushStatus !== before.pushStatus && showIfSynced()),
  ];
  return () => stops.forEach((stop) => stop());
}
