import { MINUTE_MS } from '@crewsched/core';
import { AppState } from 'react-native';
import { tickClock, trueNow } from '@/stores/clock';
import { useRoster, useSync } from '@/stores/roster';
import { chatSocket, type SocketEvent } from './chatSocket';
import { onNetworkChange } from './network';
import { refreshRoster } from './rosterSync';

const STALE_AFTER_MS = 5 * MINUTE_MS;

/** Long enough for the cached roster to be drawn before the network's work begins. */
const CACHE_FIRST_MS = 150;

const isStale = () =>
  useSync.getState().failure !== null || Math.abs(trueNow() - (useRoster.getState().updatedAt ?? 0)) > STALE_AFTER_MS;

/** `ready` catches up on what was missed, and `dropped` finds out whether the phone is offline. */
const callsForRefresh = (event: SocketEvent) =>
  event.type === 'alert'
    ? event.alert.type === 'schedule_change' || event.alert.type === 'flight_memo'
    : event.type === 'ready' || event.type === 'dropped' || event.type === 'roster_updated';

/** Keeps the roster and the clock current while a session lasts. Returns the way to stop. */
export function startLiveUpdates(token: string): () => void {
  let minuteTimer: ReturnType<typeof setTimeout>;
  function scheduleMinute() {
    minuteTimer = setTimeout(
      () => {
        tickClock();
        scheduleMinute();
        // Some networks block sockets, and an app left open there must still learn of changes.
        if (AppState.currentState === 'active' && isStale()) void refreshRoster();
      },
      MINUTE_MS - (trueNow() % MINUTE_MS),
    );
  }

  const stopSocketEvents = chatSocket.subscribe((event) => {
    if (callsForRefresh(event)) void refreshRoster();
  });
  const stopNetworkEvents = onNetworkChange(() => {
    chatSocket.nudge();
    void refreshRoster();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    tickClock();
    chatSocket.nudge();
    if (isStale()) void refreshRoster();
  });

  tickClock();
  scheduleMinute();
  const launchTimer = setTimeout(
    () => {
      void refreshRoster();
      chatSocket.open(token);
    },
    useRoster.getState().updatedAt ? CACHE_FIRST_MS : 0,
  );

  return () => {
    clearTimeout(launchTimer);
    clearTimeout(minuteTimer);
    stopSocketEvents();
    stopNetworkEvents();
    foreground.remove();
    chatSocket.close();
  };
}
