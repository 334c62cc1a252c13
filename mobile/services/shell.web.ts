import { logError } from '@/lib/logError';

/** Lets the web build launch with no network, as an installed app does. */
export function keepShellOffline(): void {
  // A browser that refuses, as in a private window, still runs the app while online.
  if (!__DEV__ && 'serviceWorker' in navigator) navigator.serviceWorker.register('/sw.js').catch(logError);
}

export function announceLanguage(language: string): void {
  document.documentElement.lang = language;
}
