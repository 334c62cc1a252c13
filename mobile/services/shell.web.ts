import { logError } from '@/lib/logError';
import type { Scheme } from '@/theme';

/** Lets the web build launch with no network, as an installed app does. */
export function keepShellOffline(): void {
  // A browser that refuses, as in a private window, still runs the app while online.
  if (!__DEV__ && 'serviceWorker' in navigator) navigator.serviceWorker.register('/sw.js').catch(logError);
}

export function announceLanguage(language: string): void {
  document.documentElement.lang = language;
}

/** The page's ground, scroll bars and date pickers all follow this. */
export function announceAppearance(appearance: Scheme | 'system'): void {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}

/** A phone's browser gives its own bars this colour. */
export function paintGround(color: string): void {
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', color);
}
