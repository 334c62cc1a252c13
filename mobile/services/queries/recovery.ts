// How far the phone has got in catching up with a server that was put back from a backup. It outlives a restart.
import type { ConversationRequest } from '@crewsched/core';
import { queryOptions, skipToken } from '@tanstack/react-query';
import type { Doubts } from '@/lib/rollback';
import type { Session } from '../session/session';
import { conversationsQuery, requestFor } from './conversations';

export interface Recovery {
  /** What comes next, in this order. Null once all three are done. */
  step: 'password' | 'roster' | 'messaging' | null;
  /** How to start each conversation again, by its id, should the server have lost it. */
  conversations: Record<string, ConversationRequest | undefined>;
  doubts: Doubts;
  /** The person has said that they checked those dates with staff. */
  areDoubtsChecked: boolean;
}

export const NO_RECOVERY: Recovery = { step: null, conversations: {}, doubts: {}, areDoubtsChecked: false };

export const recoveryQuery = queryOptions<Recovery>({ queryKey: ['recovery'], queryFn: skipToken });

export const heldRecovery = ({ cache }: Session) => cache.getQueryData(recoveryQuery.queryKey) ?? NO_RECOVERY;

export const needsPassword = (session: Session) => heldRecovery(session).step === 'password';

/** A sync that gets through shows that the password was taken, even if the reply to that was lost. */
export const awaitsRoster = ({ step }: Recovery) => step === 'password' || step === 'roster';

export function alterRecovery(session: Session, altered: Partial<Recovery>): void {
  session.cache.setQueryData(recoveryQuery.queryKey, { ...heldRecovery(session), ...altered });
}

export function beginRecovery(session: Session): void {
  if (needsPassword(session)) return;
  const listed = session.cache.getQueryData(conversationsQuery(session).queryKey)?.pages.flat() ?? [];
  const conversations = { ...heldRecovery(session).conversations };
  for (const conversation of listed) conversations[conversation.id] = requestFor(conversation);
  alterRecovery(session, { step: 'password', conversations });
}
