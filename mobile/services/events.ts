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
import { CONVERSATIONS_KEY } from './queries/conversations';
import { deviceQuery, registerDevice } from './queries/device';
import { reportLooks, restoreSeen } from './queries/looks';
import { THREADS_KEY, noteStaffRead, receiveMessage } from './queries/messages';
import { NOTICES_KEY } from './queries/notices';
import { readAfresh } from './queries/pages';
import { needsPassword, recoveryQuery } from './queries/recovery';
import { reloadMessaging } from './queries/reloadMessaging';
import { SYNC_KEY } from './queries/roster';
import { heldCursor, syncNext, syncNow, syncQuery, syncSettled } from './queries/sync';
import type { Session } from './session/session';

const STALE_AFTER_MS = 5 * MINUTE_MS;

/** The socket and the vendor both report each alert, and the vendor may be this much later. */
const ECHO_MS = 30_000;

/** News for everybody, such as a code's explanation, must not bring every phone at once. */
const SHARED_NEWS_SPREAD_MS = 10_000;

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
  const readConversations = inBursts(() => readAfresh(session, CONVERSATIONS_KEY));
  const readNotices = inBursts(() => readAfresh(session, NOTICES_KEY));
  const readThreads = inBursts(() => readAfresh(session, THREADS_KEY));
  // With no network there is neither a token nor a server. The next catch-up tries again.
  const register = () => void registerDevice(session).catch(logError);

  function catchUpMessaging() {
    if (needsPassword(session)) return;
    readConversations();
    readThreads();
    readNotices();
    register();
  }

  function catchUpOn({ type }: Alert) {
    if (type === 'schedule_change' || type === 'flight_memo' || type === 'flight_status') return syncRoster();
    if (type === 'notice') return readNotices();
    readThreads();
    return readConversations();
  }

  const nameOf = ({ type, targetId }: Alert) => `${type} ${targetId}`;

  function showBanner(alert: Alert) {
    const isInFront = alert.type === 'chat' && alert.targetId === alerts.getState().conversationOnScreen;
    if (!isInFront) alerts.setState({ banner: alert });
  }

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

  function onSocketEvent(event: SocketEvent) {
    switch (event.type) {
      case 'ready':
        void syncUnlessAt(event.cursor);
        return catchUpMessaging();
      case 'blocked':
        return catchUpMessaging();
      // A sync finds out whether the phone is offline.
      case 'dropped':
        return syncRoster();
      case 'error':
        return event.code === 'PASSWORD_REQUIRED' && onPasswordAsked();
      case 'roster_updated':
        return event.shared ? syncShared() : syncRoster();
      case 'alert':
        // A later server may send a kind that this app has no words for.
        if (!alertFromPayload(event.alert)) return syncRoster();
        heardAt.set(nameOf(event.alert), Date.now());
        // A chat message comes in frames of its own.
        if (event.alert.type !== 'chat') catchUpOn(event.alert);
        return showBanner(event.alert);
      case 'message':
      case 'ack':
        receiveMessage(session, event.message);
        return readConversations();
      case 'unread_count':
        return readConversations();
      case 'read_receipt':
        return noteStaffRead(session, event.conversationId, event.upToSeq);
    }
  }

  function onPush(alert: Alert) {
    if (Date.now() - (heardAt.get(nameOf(alert)) ?? 0) < ECHO_MS) return;
    socket.nudge();
    catchUpOn(alert);
    showBanner(alert);
  }

  function onPushTapped(alert: Alert) {
    alerts.setState({ banner: null });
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
    if (AppState.currentState !== 'active' || !isStale() || cache.isFetching({ queryKey: SYNC_KEY })) return;
    syncRoster();
    if (!socket.isReady()) catchUpMessaging();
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
    // A sync that gets through shows that the line is there for what was read offline, or is still to be reloaded.
    new QueryObserver(cache, { ...syncQuery(session), enabled: false }).subscribe(({ isSuccess, isFetching }) => {
      if (!isSuccess || isFetching) return;
      reportLooks(session).catch(logError);
      reloadMessaging(session).catch(logError);
    }),
    new QueryObserver(cache, recoveryQuery).subscribe(openOrCloseSocket),
    cache.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'error' && asksForPassword(event.action.error))
        onPasswordAsked();
    }),
    new QueryObserver(cache, deviceQuery).subscribe(({ data }) => data === null && register()),
    ...[syncRoster, syncShared, readConversations, readNotices, readThreads, reconnect].map(({ cancel }) => cancel),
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
