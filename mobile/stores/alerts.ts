import { kindOfAlert, type Alert } from '@crewsched/core';
import { createStore } from 'zustand';

/** `unavailable` is a place with no push at all, such as a browser, where no system setting would help. */
export type PushStatus = 'on' | 'off' | 'unavailable';

interface AlertState {
  /** The weightiest first. */
  banners: Alert[];
  /** It shows its new messages by itself, so they need no banner. */
  conversationOnScreen: string | null;
  /** Undefined until the system has been asked. */
  pushStatus?: PushStatus;
}

const BY_WEIGHT = ['schedule_change', 'flight_status', 'chat', 'flight_memo', 'schedule_published', 'notice'];

const rankOf = (alert: Alert) => BY_WEIGHT.indexOf(kindOfAlert(alert));

export function createAlerts() {
  const store = createStore<AlertState>(() => ({ banners: [], conversationOnScreen: null }));

  /** It takes the place only of one that reads the same. */
  function show(alert: Alert) {
    const { banners, conversationOnScreen } = store.getState();
    if (alert.type === 'chat' && conversationOnScreen && alert.targetId === conversationOnScreen) return;
    const others = banners.filter((other) => rankOf(other) !== rankOf(alert));
    store.setState({ banners: [...others, alert].sort((a, b) => rankOf(a) - rankOf(b)) });
  }

  const dismiss = ({ type, targetId }: Alert) =>
    store.setState(({ banners }) => ({
      banners: banners.filter((alert) => alert.type !== type || alert.targetId !== targetId),
    }));

  /** Returns the way to leave it. */
  function enterConversation(id: string) {
    dismiss({ type: 'chat', targetId: id });
    store.setState({ conversationOnScreen: id });
    return () =>
      store.setState((state) => (state.conversationOnScreen === id ? { conversationOnScreen: null } : state));
  }

  return { ...store, show, dismiss, enterConversation };
}
