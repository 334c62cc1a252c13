import type { Alert } from '@crewsched/core';
import { router } from 'expo-router';
import { routes } from '@/constants/routes';
import { dismissBanner, useAlerts } from '@/stores/alerts';
import { useChat } from '@/stores/chat';
import { refreshConversations } from './chat/conversations';
import { chatSocket } from './chatSocket';
import { refreshNotices } from './notices';
import { pushGateway } from './push/gateway';
import { refreshRoster } from './rosterSync';

/** A push is a hint to fetch, never the data. Each screen goes on to its list if the server has no such target. */
const TARGETS = {
  // With no target, it announces newly published dates.
  schedule_change: { refresh: refreshRoster, screen: routes.change, untargeted: routes.schedule },
  flight_memo: { refresh: refreshRoster, screen: routes.flight, untargeted: routes.schedule },
  chat: { refresh: refreshConversations, screen: routes.conversation, untargeted: routes.chat },
  notice: { refresh: refreshNotices, screen: routes.notice, untargeted: routes.notices },
};

/** The socket and the vendor both report each event, and the vendor may be this much later. */
const ECHO_MS = 30_000;

function catchUpOn({ type }: Alert) {
  void TARGETS[type].refresh();
  chatSocket.nudge();
}

export function openAlert(alert: Alert) {
  const { screen, untargeted } = TARGETS[alert.type];
  dismissBanner();
  catchUpOn(alert);
  router.navigate(alert.targetId ? screen(alert.targetId) : untargeted);
}

function showBanner(alert: Alert) {
  if (alert.type === 'chat' && alert.targetId === useChat.getState().onScreenId) return;
  useAlerts.setState({ banner: alert });
}

/** Shows a banner for each alert that comes while the app is open. Returns the way to stop. */
export function startBanners(): () => void {
  const heardAt = new Map<string, number>();
  const keyOf = ({ type, targetId }: Alert) => `${type} ${targetId}`;

  const stopSocketAlerts = chatSocket.subscribe((event) => {
    if (event.type !== 'alert') return;
    heardAt.set(keyOf(event.alert), Date.now());
    showBanner(event.alert);
  });
  const stopPushes = pushGateway.onReceive((alert) => {
    if (Date.now() - (heardAt.get(keyOf(alert)) ?? 0) < ECHO_MS) return;
    catchUpOn(alert);
    showBanner(alert);
  });

  return () => {
    stopSocketAlerts();
    stopPushes();
    dismissBanner();
  };
}
