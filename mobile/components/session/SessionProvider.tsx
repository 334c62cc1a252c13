import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { SessionContext } from '@/hooks/useSession';
import { followEvents } from '@/services/events';
import { followMirrors } from '@/services/mirrors/followMirrors';
import type { Session } from '@/services/session/session';
import { RosterProvider } from './RosterProvider';

export function SessionProvider({ session, children }: { session: Session | null; children: ReactNode }) {
  useEffect(() => (session ? followEvents(session) : undefined), [session]);
  useEffect(() => (session ? followMirrors(session) : undefined), [session]);
  if (!session) return children;
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.cache}>
        <RosterProvider>{children}</RosterProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
