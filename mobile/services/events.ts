// The only place where socket, push, network and foreground events reach the cache.
import { MINUTE_MS, type Alert } from '@crewsched/core';
import { QueryObserver, focusManager } from '@tanstack/react-query';
import debounce from 'es-toolkit/compat/debounce';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { routeOfAlert } from '@/constants/routes';
import { asksForPassword } from '@/lib/apiError';
import { i18n } from '@/lib/i18n';
import { logError } from '@/lib/logError';
import { onEachMinute, tickClock, trueNow } from '@/stores/clock';
import type { SocketEvent } from './chatSocket';
import { onNetworkEvent } from './network';
import { followOpenAttempts } from './openAttempts';
import { pushGateway } from './push/gateway';
import { alertFromPayload } from './push/payload';
import { CONVERSATIONS_KEY, loadConversations } from './queries/conversations';
import { deviceQuery, registerDevice } from './queries/device';
import { reportLooks, restoreSeen } from './queries/looks';
import { THREADS_KEY, noteStaffRead, receiveMessage } from './queries/messages';
import { NOTICES_KEY, forgetNotice } from './queries/notices';
import { readAfresh } from './queries/pages';
import { keepReadingPlace, reportReceipts } from './queries/receipts';
import { needsPassword, recoveryQuery } from './queries/recovery';
import { reloadMessaging } from './queries/reloadMessaging';
import { SYNC_KEY } from './queries/roster';
import { heldCursor, syncNext, syncNow, syncQuery, syncSettled } from './queries/sync';
import { UNREAD_KEY, countNotice, unreadQuery } from './queries/unread';
import { settleUnconfirmed } from './sending';
import type { Session } from './session/session';

const STALE_AFTER_MS = 5 * MINUTE_MS;

/** The socket and the vendor both report each alert, and the vendor may be this much later. */
const ECHO_MS = 30_000;

/** News for everybody, such as a code's explanation, must not bring every phone at once. */
const SHARED_NEWS_SPREAD_MS = 10_000;

/** A message that was on the line as it dropped may still be reaching the server. */
const STRAGGLER_MS = 2000;

/** Acts on the first of a run of events at once, and on the rest together. */
const inBursts = (act: () => unknown) => debounce(act, 1000, { leading: true, maxWait: 5000 });

/** Keeps a session's data current. Returns the way to stop. */
export function followEvents(session: Session): () => void {
  const { alerts, cache, socket } = session;
  const heardAt = new Map<string, number>();

  const syncState = () => cache.getQueryState(SYNC_KEY);
  const hasFailed = () => syncState()?.status === 'error';
  const isStale = () => hasFailed() || Math.abs(trueNow() - (syncState()?.data?.syncedAt ?? 0)) > STALE_AFTER_MS;

  const syncRoster = inBursts(() => syncNext(session));
  const syncShared = debounce(syncRoster, Math.random() * SHARED_NEWS_SPREAD_MS);
  const readConversations = inBursts(() => loadConversations(session));
  const readNotices = inBursts(() => readAfresh(session, NOTICES_KEY));
  const readMessaging = inBursts(() =>
    [UNREAD_KEY, CONVERSATIONS_KEY, THREADS_KEY, NOTICES_KEY].map((key) => readAfresh(session, key)),
  );
  const settleSends = debounce(() => settleUnconfirmed(session).catch(logError), STRAGGLER_MS);
  // With no network there is neither a token nor a server. The next catch-up tries again.
  const register = () => void registerDevice(session).catch(logError);

  function catchUpMessaging() {
    if (needsPassword(session)) return;
    readMessaging();
    reportReceipts(session).catch(logError);
    settleSends();
    register();
  }

  function catchUpOn({ type }: Alert) {
    if (type === 'notice' || type === 'chat') readMessaging();
    else syncRoster();
  }

  const nameOf = ({ type, targetId }: Alert) => `${type} ${targetId}`;

  async function syncUnlessAt(cursor: string) {
    await syncSettled(session);
    if (hasFailed() || cursor !== heldCursor(session)) syncRoster();
  }

  /** A sync is what notes it. */
  function onPasswordAsked() {
    if (!needsPassword(session)) syncRoster();
  }

  let wantsSocket = false;
  /** Until it has had the password, the server would refuse every socket. */
  function openOrCloseSocket() {
    const wasWanted = wantsSocket;
    wantsSocket = !needsPassword(session);
    if (!wantsSocket) socket.close();
    else if (!wasWanted) socket.open(session.token);
  }

  function onNotice(amending: Promise<void>) {
    amending.catch(logError);
    readNotices();
  }

  function onAlert(alert: Alert) {
    heardAt.set(nameOf(alert), Date.now());
    alerts.show(alert);
    if (alert.type === 'notice' && alert.targetId) onNotice(countNotice(session, { id: alert.targetId, revision: 0 }));
    // A chat message comes in frames of its own.
    else if (alert.type !== 'chat') catchUpOn(alert);
  }

  /** As against one that has yet to connect for the first time. */
  let isSocketDown = false;

  function onSocketEvent(event: SocketEvent) {
    switch (event.type) {
      case 'ready':
        isSocketDown = false;
        void syncUnlessAt(event.cursor);
        return catchUpMessaging();
      case 'blocked':
        isSocketDown = true;
        return catchUpMessaging();
      // A sync finds out whether the phone is offline.
      case 'dropped':
        isSocketDown = true;
        settleSends();
        return syncRoster();
      // The server answers frames in order, so any earlier message has had its answer.
      case 'pong':
        return settleSends();
      case 'error':
        return event.code === 'PASSWORD_REQUIRED' && onPasswordAsked();
      case 'roster_updated':
        return event.shared ? syncShared() : syncRoster();
      case 'alert':
        // A later server may send a kind that this app has no words for.
        return alertFromPayload(event.alert) ? onAlert(event.alert) : syncRoster();
      case 'notice_revised':
        return onNotice(countNotice(session, event));
      case 'notice_withdrawn':
        return onNotice(forgetNotice(session, event.id));
      case 'message':
      case 'ack':
        receiveMessage(session, event.message);
        return readConversations();
      case 'unread_count':
        return keepReadingPlace(session, event).catch(logError);
      case 'read_receipt':
        return noteStaffRead(session, event.conversationId, event.upToSeq).catch(logError);
    }
  }

  function onPush(alert: Alert) {
    if (Date.now() - (heardAt.get(nameOf(alert)) ?? 0) < ECHO_MS) return;
    socket.nudge();
    catchUpOn(alert);
    alerts.show(alert);
  }

  function onPushTapped(alert: Alert) {
    alerts.dismiss(alert);
    catchUpOn(alert);
    router.navigate(routeOfAlert(alert));
  }

  const reconnect = inBursts(() => {
    socket.nudge();
    return syncNow(session);
  });

  function onNetwork(hasChanged: boolean) {
    if (hasChanged) reconnect();
    else if (hasFailed()) syncRoster();
  }

  function onForeground() {
    tickClock();
    socket.nudge();
    catchUpMessaging();
    if (isStale()) void syncNow(session);
  }

  /** Some networks block sockets, and an app left open there must still learn what is new. */
  function onMinute() {
    if (AppState.currentState !== 'active' || cache.isFetching({ queryKey: SYNC_KEY })) return;
    if (isStale()) syncRoster();
    else if (isSocketDown) catchUpMessaging();
  }

  /** It shows that the line is there for what was read offline, or is still to be reloaded. */
  function onSynced() {
    reportLooks(session).catch(logError);
    reloadMessaging(session).catch(logError);
    if (isSocketDown) catchUpMessaging();
    else reportReceipts(session).catch(logError);
  }

  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') onForeground();
    if (state === 'background') session.disk.prune().catch(logError);
  });
  const stops = [
    socket.subscribe(onSocketEvent),
    pushGateway.onReceive(onPush),
    pushGateway.onTap(onPushTapped),
    onNetworkEvent(onNetwork),
    onEachMinute(onMinute),
    followOpenAttempts(session),
    new QueryObserver(cache, { ...syncQuery(session), enabled: false }).subscribe(({ isSuccess, isFetching }) => {
      if (isSuccess && !isFetching) onSynced();
    }),
    // Followed even with no tab bar on screen, since a frame's amendment would make an old copy pass for current.
    new QueryObserver(cache, unreadQuery(session)).subscribe(() => undefined),
    new QueryObserver(cache, recoveryQuery).subscribe(openOrCloseSocket),
    cache.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'error' && asksForPassword(event.action.error))
        onPasswordAsked();
    }),
    new QueryObserver(cache, deviceQuery).subscribe(({ data }) => data === null && register()),
    ...[syncRoster, syncShared, readConversations, readNotices, readMessaging, settleSends, reconnect].map(
      ({ cancel }) => cancel,
    ),
  ];
  i18n.on('languageChanged', register);
  openOrCloseSocket();
  register();
  restoreSeen(session).catch(logError);

  return () => {
    for (const stop of stops) stop();
    appState.remove();
    focusManager.setFocused(undefined);
    i18n.off('languageChanged', register);
    socket.close();
  };
}
