import { QueryClientContext } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { SPEECH_DELAY_MS } from '@/constants/speech';

const Told = createContext<Set<string> | null>(null);

/** Remembers which failures a page has announced. */
export function ToldFailures({ children }: { children: ReactNode }) {
  const [told] = useState(() => new Set<string>());
  return <Told value={told}>{children}</Told>;
}

/**
 * A failed query tries again every few seconds, and its failure is drawn anew each time. That is news only the first
 * time, and after `forget`, when the person has asked for the try.
 */
export function useFailureNews(error: unknown, text: string) {
  const told = use(Told);
  const queries = use(QueryClientContext)?.getQueryCache();
  const [subject] = useState(() =>
    [queries?.getAll().find(({ state }) => state.error === error)?.queryHash, text].join(),
  );
  const [isNews] = useState(() => !told?.has(subject));
  const isInFront = useIsFocused();
  useEffect(() => {
    if (!isNews || !isInFront) return;
    // One that goes sooner has not been said.
    const timer = setTimeout(() => told?.add(subject), SPEECH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [told, subject, isNews, isInFront]);
  return { isNews, forget: () => told?.delete(subject) };
}
