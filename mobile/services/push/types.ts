import type { Alert } from '@crewsched/core';
import type { PushStatus } from '@/stores/alerts';

export type AlertListener = (alert: Alert) => void;

export interface PushGateway {
  /** Asks for permission, at most once a launch. Null means that this device cannot be reached. */
  register(): Promise<string | null>;
  status(): Promise<PushStatus>;
  /** Pushes that arrive while the app is open. Returns a function that stops listening. */
  onReceive(listener: AlertListener): () => void;
  /** Each tap is given once, the one that launched the app included, however late the listener comes. */
  onTap(listener: AlertListener): () => void;
  openSystemSettings(): Promise<void>;
  /** Gives up the token, and removes the notifications already delivered. */
  unregister(): Promise<void>;
}
