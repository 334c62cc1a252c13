import { useSyncExternalStore } from 'react';
import { currentLanguage, i18n, t } from '@/lib/i18n';

function subscribe(onChange: () => void) {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

export const useLanguage = () => useSyncExternalStore(subscribe, currentLanguage);

/** Returns `t`, and redraws the component when the language changes. */
export function useText() {
  useLanguage();
  return t;
}
