import { createContext, use } from 'react';
import type { Session } from '@/services/session/session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('Only a signed-in screen has a session');
  return session;
}
