import type { PushAlert } from '@crewsched/core';

export type PushPlatform = 'ios' | 'android';
export type PushLanguage = 'en' | 'ja';

export interface Push {
  token: string;
  language: PushLanguage;
  alert: PushAlert;
  /** The alert goes in place of a change's, and is as urgent. */
  standsForChange?: boolean;
  /** The person's pending changes as the push leaves, for the app's icon. */
  pendingCount?: number;
  /** Epoch milliseconds after which the vendor should stop trying to reach the phone. */
  expiresAt: number;
  /** The same on every try of one push, so that a repeat replaces the first on the lock screen. */
  collapseId: string;
}

export type PushOutcome =
  | { kind: 'sent' }
  /** The app is no longer on that phone, or was not at `atMs`. */
  | { kind: 'unregistered'; atMs?: number }
  /** The vendor will never take this push to this token. */
  | { kind: 'refused'; reason: string }
  | { kind: 'retry'; reason: string; afterMs?: number };

export interface PushSender {
  send(push: Push): Promise<PushOutcome>;
  close(): Promise<void>;
}

export const SEND_TIMEOUT_MS = 10_000;

/** A 400 or 413 is about the push or its token. Anything else may pass, a key that the operator must replace included. */
export const outcomeOfFailure = (status: number | undefined, reason: string): PushOutcome => ({
  kind: status === 400 || status === 413 ? 'refused' : 'retry',
  reason,
});
