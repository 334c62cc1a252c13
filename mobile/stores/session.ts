import { create } from 'zustand';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  /** False until the device has been read. */
  restored: boolean;
  session: Session | null;
  /** True when the server, not the person, ended the last session. */
  expired: boolean;
}

export const useAccount = create<SessionState>(() => ({ restored: false, session: null, expired: false }));

export const currentSession = () => useAccount.getState().session;
